import { execSync } from 'node:child_process';

const LOOPBACK = /\/\/(localhost|127(\.\d+){3}|\[::1\])([:/]|$)/i;

// A package never holds the stand-in store or a server on this machine, whatever the environment or a .env file says.
const env: NodeJS.ProcessEnv = { ...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_STORE: '' };
if ([env.EXPO_PUBLIC_LEADERBOARD_URL, env.EXPO_PUBLIC_OIDC_ISSUER].some((url = '') => LOOPBACK.test(url))) {
  console.error('The leaderboard is on this machine, so the package is built without one.');
  env.EXPO_PUBLIC_LEADERBOARD_URL = env.EXPO_PUBLIC_OIDC_ISSUER = env.EXPO_PUBLIC_OIDC_CLIENT_ID = '';
}
execSync('npm run -s expo -- export --clear --platform web --output-dir dist/web', { stdio: 'inherit', env });
