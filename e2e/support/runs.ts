import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

const { inline4 } = JSON.parse(readFileSync('generated/figures.json', 'utf8'));
const [{ times, trace }] = inline4.factoryPasses;

/** The stored records of a quarter mile in the inline four, made from the factory driver's. */
export function storedRun(changes = {}) {
  const run = {
    ...times,
    id: randomUUID(),
    engineId: 'inline4',
    gearboxId: 'manual6',
    event: 'quarter',
    startedAt: '2027-01-02T03:04:05.000Z',
    shifts: [1, 2, 3].map((gear) => ({ gear, rpm: 8770, optimalRpm: 8900, grade: 'good' })),
    foul: false,
    posted: 'no',
    physicsVersion: 1,
    opponent: { ...times, kind: 'factory' },
    ...changes,
  };
  return { [`run/${run.id}`]: run, [`ghost/${run.id}`]: trace };
}
