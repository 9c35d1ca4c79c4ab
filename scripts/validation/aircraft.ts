import { AIRCRAFT_CHECKS } from '@/core/run/aircraft-checks';
import type { RigFactory } from '@/core/run/rig';

import { table } from './table';

const figure = (value: number): string => String(Number(value.toPrecision(4)));

export default function aircraft(createRig: RigFactory): string {
  return [
    '## Aircraft engines',
    'They are modelled on the CFM56-7B26, the F100-PW-229 and the R-1340, and were calibrated to these figures. "Typical" is unconfirmed.',
    ...Object.entries(AIRCRAFT_CHECKS).flatMap(([id, measure]) => [
      `### \`${id}\``,
      table(
        ['Figure', 'Simulated', 'Accepted', 'Basis'],
        measure(createRig).map(({ name, simulated, least, most, basis }) => [
          name,
          figure(simulated),
          `${figure(least)}–${figure(most)}`,
          basis,
        ]),
      ),
    ]),
  ].join('\n\n');
}
