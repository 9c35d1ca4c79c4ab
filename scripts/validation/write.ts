import { writeFileSync } from 'node:fs';

import { loadRigFactory } from '@/api/engine/node';

import aircraft from './aircraft';
import engines from './engines';
import strip from './strip';

const createRig = loadRigFactory('build/kernel.wasm');
const sections = [
  '# Validation',
  '`npm run validate` writes this page from the compiled kernel.',
  engines(createRig),
  aircraft(createRig),
  strip(),
];
writeFileSync('docs/validation.md', `${sections.join('\n\n')}\n`);
