import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, makeRedirectUri } from 'expo-auth-session';
import { create } from 'zustand';

import { forgetSecret, keepSecret, readSecret } from '@/api/device/secret';

import { LeaderboardClient } from './client';
import { type Session, sessionReply } from './contract';

const KEY = 'leaderboard-session';
const ADDRESS = process.env.EXPO_PUBLIC_LEADERBOARD_URL;
const ISSUER = process.env.EXPO_PUBLIC_OIDC_ISSUER;
const CLIENT_ID = process.env.EXPO_PUBLIC_OIDC_CLIENT_ID;

export const useSession = create<Session | null>(() => null);

/** Null when this build has no server. */
export const leaderboard = ADDRESS
  ? new LeaderboardClient(ADDRESS, () => useSession.getState()?.token)
  : null;

export async function loadSession(): Promise<void> {
  useSession.setState(
    sessionReply.safeParse(JSON.parse((await readSecret(KEY)) ?? 'null')).data ?? null,
    true,
  );
}

/** The code flow with PKCE. It resolves with nothing changed if the user backs out. */
export async function signIn(): Promise<void> {
  if (!leaderboard || !ISSUER || !CLIENT_ID) throw new Error('This build has no sign-in provider');
  const discovery = await fetchDiscoveryAsync(ISSUER);
  const client = { clientId: CLIENT_ID, redirectUri: makeRedirectUri({ path: 'signed-in' }) };
  const request = new AuthRequest({ ...client, scopes: ['openid'], usePKCE: true });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw new Error('The provider refused the sign-in');
  if (result.type !== 'success') return;
  const { idToken } = await exchangeCodeAsync(
    { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier! } },
    discovery,
  );
  const session = await leaderboard.openSession(idToken ?? '');
  await keepSecret(KEY, JSON.stringify(session));
  useSession.setState(session, true);
}

export function signOut(): Promise<void> {
  useSession.setState(null, true);
  return forgetSecret(KEY);
}
