import { createHash, randomBytes } from 'node:crypto';

import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { Session } from '@/api/leaderboard/contract';

import type { Database } from './database';
import { Refusal } from './refusal';

export interface Provider {
  issuer: string;
  audience: string;
  /** Its signing keys. By default they are found from the issuer's discovery document. */
  keys?: JWTVerifyGetKey;
}

const SESSION_MS = 30 * 24 * 3600 * 1000;
const QUALITIES =
  'Swift Bold Keen Calm Wild Sly Brisk Steady Lucky Fierce Nimble Quiet Bright Daring Rapid Sharp'.split(' ');
const PARTS =
  'Piston Cam Crank Valve Rotor Clutch Spark Gasket Header Turbine Flywheel Rocker Bearing Nozzle Spool Pinion'.split(
    ' ',
  );

const hash = (text: string): string => createHash('sha256').update(text).digest('hex');

/** A player is known only by a hash of who the provider says they are, and is shown under a name made from it. */
export function aliasOf(player: string): string {
  const part = (from: number, to: number): number => Number.parseInt(player.slice(from, to), 16);
  return `${QUALITIES[part(0, 1)]} ${PARTS[part(1, 2)]} ${1000 + (part(2, 8) % 9000)}`;
}

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(5000),
  });
  return createRemoteJWKSet(new URL(z.object({ jwks_uri: z.url() }).parse(await response.json()).jwks_uri));
}

export class Accounts {
  private keys: JWTVerifyGetKey | undefined;

  constructor(
    private readonly db: Database,
    private readonly provider: Provider | undefined,
  ) {
    this.keys = provider?.keys;
  }

  async openSession(idToken: string): Promise<Session> {
    const player = await this.verify(idToken);
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(Date.now() + SESSION_MS).toISOString();
    await this.db.deleteFrom('sessions').where('expires_at', '<', new Date().toISOString()).execute();
    await this.db
      .insertInto('sessions')
      .values({ token_hash: hash(token), player, expires_at: expiresAt })
      .execute();
    return { token, alias: aliasOf(player), expiresAt };
  }

  /** Undefined without a live session. */
  async playerOf(authorization = ''): Promise<string | undefined> {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    if (!token) return undefined;
    const session = await this.db
      .selectFrom('sessions')
      .select('player')
      .where('token_hash', '=', hash(token))
      .where('expires_at', '>', new Date().toISOString())
      .executeTakeFirst();
    return session?.player;
  }

  private async verify(idToken: string): Promise<string> {
    if (!this.provider) throw new Refusal(403, 'This server has no sign-in provider');
    const { issuer, audience } = this.provider;
    const keys: JWTVerifyGetKey = async (...token) => {
      try {
        return await (this.keys ??= await discoverKeys(issuer))(...token);
      } catch (error) {
        const unknownKey = [
          errors.JWKSNoMatchingKey,
          errors.JWKSMultipleMatchingKeys,
          errors.JOSENotSupported,
        ].some((kind) => error instanceof kind);
        throw unknownKey ? error : new Refusal(503, 'The sign-in provider could not be reached');
      }
    };
    const { payload } = await jwtVerify(idToken, keys, {
      issuer,
      audience,
      requiredClaims: ['sub', 'exp'],
    }).catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal(401, 'The ID token is not valid');
    });
    return hash(`${issuer}\n${payload.sub}`);
  }
}
