import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import Provider from 'oidc-provider';

export const DEV_CLIENT = 'engine-physics';

const LOGIN_PAGE = `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Sign in</title>
<form method="post" style="font:16px sans-serif;margin:2em"><h1>Development sign-in</h1>
<p><label>Any name <input name="login" required autofocus></label> <button>Sign in</button></p></form>`;

/** A real OpenID Connect provider on loopback, which lets anyone in under any name. Returns its issuer. */
export async function startProvider(port: number, appPorts: number[]): Promise<string> {
  const issuer = `http://127.0.0.1:${port}`;
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: DEV_CLIENT,
        token_endpoint_auth_method: 'none',
        redirect_uris: appPorts.flatMap((app) =>
          ['localhost', '127.0.0.1'].map((host) => `http://${host}:${app}/signed-in`),
        ),
      },
    ],
    clientBasedCORS: () => true,
    cookies: { keys: [randomBytes(16).toString('hex')] },
    jwks: {
      keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })],
    },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    renderError: (context, { error }) => void Object.assign(context, { type: 'text', body: error }),
  });
  const logIn = async (request: IncomingMessage, response: ServerResponse): Promise<void> => {
    if (request.method !== 'POST')
      return void response.setHeader('content-type', 'text/html').end(LOGIN_PAGE);
    const accountId = new URLSearchParams(await text(request)).get('login') ?? '';
    const grant = new provider.Grant({ accountId, clientId: DEV_CLIENT });
    grant.addOIDCScope('openid');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  };
  const answer = provider.callback();
  const server = createServer((request, response) =>
    request.url?.startsWith('/interaction/')
      ? logIn(request, response).catch(() => response.writeHead(400).end('Start the sign-in again'))
      : answer(request, response),
  );
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  return issuer;
}
