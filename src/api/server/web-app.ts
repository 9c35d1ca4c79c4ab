import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

/** Serves an exported web app on loopback, and returns its address. */
export async function serveWebApp(folder: string, port: number): Promise<string> {
  const server = Fastify();
  await server.register(fastifyStatic, { root: path.resolve(folder) });
  // Every route is the one page. A missing file is still an error.
  server.setNotFoundHandler(({ headers }, reply) =>
    headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.code(404).send('Not found'),
  );
  return server.listen({ host: '127.0.0.1', port });
}
