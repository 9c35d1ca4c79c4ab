import { writeFileSync } from 'node:fs';

import { loadRigFactory } from '@/api/engine/node';
import { measureFigures } from '@/core/run/measure-figures';

writeFileSync('generated/figures.json', JSON.stringify(measureFigures(loadRigFactory('build/kernel.wasm'))));
