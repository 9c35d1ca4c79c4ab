import { DEV_CLIENT, startProvider } from './provider.mjs';

const PROVIDER_PORT = 8792;
/** Where `npm start` and the browser tests serve the app. */
const APP_PORTS = [8081, 8790];

process.env.OIDC_ISSUER = await startProvider(PROVIDER_PORT, APP_PORTS);
process.env.OIDC_AUDIENCE = DEV_CLIENT;
console.log(`The sign-in provider is at ${process.env.OIDC_ISSUER}`);
await import('@/api/server/main');
