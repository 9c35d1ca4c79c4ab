// To prepare a git URL, npm runs `npm install` in a temporary clone, and passes --global on to it. That
// installs no dependencies, and leaves a link to the clone where the package is about to be unpacked.
// The link also displaces any dependencies unpacked there, which is why package.json bundles them.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';

const { env } = process;

export const isGlobalInstall =
  env.npm_lifecycle_event === 'prepare' &&
  (env.npm_config_global === 'true' || env.npm_config_location === 'global');

/** Puts back the empty folder that the link replaced, since the clone is deleted when the install ends. */
export function unlinkClone() {
  const library = process.platform === 'win32' ? '' : 'lib';
  const link = path.join(env.npm_config_global_prefix, library, 'node_modules', env.npm_package_name);
  if (!existsSync(link) || realpathSync(link) !== realpathSync('.')) return;
  unlinkSync(link);
  mkdirSync(link);
}
