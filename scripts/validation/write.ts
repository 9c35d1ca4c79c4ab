import { writeFileSync } from 'node:fs';

import { loadRigFactory } from '@/api/engine/node';

import engines from './engines';

writeFileSync(
  'docs/validation.md',
  `# Validation\n\n\`npm run validate\` writes this page from the compiled kernel.\n\n${engines(loadRigFactory('build/kernel.wasm'))}\n`,
);
