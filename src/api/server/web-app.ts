import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import serveStatic from 'serve-static';

/** Serves an exported web app on loopback, and returns its address. */
export async function serveWebApp(folder: string, port: number, signal?: AbortSignal): Promise<string> {
  const sendFile = serveStatic(folder, { redirect: false });
  const server = createServer((request, response) => {
    const notFound = (): void => void response.writeHead(404).end('Not found');
    // Every route is the one page. A missing file is still an error.
    sendFile(request, response, () =>
      request.headers.accept?.includes('text/html')
        ? sendFile(Object.assign(request, { url: '/index.html' }), response, notFound)
        : notFound(),
    );
  });
  await once(server.listen({ host: '127.0.0.1', port, signal }), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
