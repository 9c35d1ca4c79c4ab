const { execFileSync } = require('node:child_process');

module.exports = () => {
  execFileSync(process.execPath, ['scripts/setup.mjs', 'cli'], { stdio: 'inherit' });
};
