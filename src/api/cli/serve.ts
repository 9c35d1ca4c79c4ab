import { existsSync } from 'node:fs';

import { serveWebApp } from '@/api/server/web-app';

import { InputError, wholeOption } from './input';

/** Serves the app in `folder`, and returns its address. */
export async function serve(folder: string, asked: string): Promise<string> {
  const port = wholeOption('--port', asked, 0, 65_535);
  if (!existsSync(folder)) throw new InputError('the app is not built here: use npm start, or name a verb');
  return serveWebApp(folder, port).catch(({ message }: Error) => {
    throw new InputError(`${message}: choose another port with serve --port N`);
  });
}
