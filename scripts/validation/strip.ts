import { ENGINES } from '@/core/catalog/engines';
import { CAR_ENGINE_IDS, type CarEngineId } from '@/core/catalog/ids';
import { QUARTER_MILES, TIMES_TO_100 } from '@/core/drag/reference';
import { factoryPassOf } from '@/core/figures';

import { percent, table } from './table';

function row(engineId: CarEngineId): string[] {
  const gearboxId = ENGINES[engineId].defaultGearboxId;
  const [quarter, sprint] = (['quarter', '0-100'] as const).map(
    (event) => factoryPassOf({ engineId, gearboxId, event })!.times,
  );
  const against = (value: number, reference?: number): string =>
    reference ? `${reference} (${percent(value / reference - 1)})` : '';
  return [
    `\`${engineId}\``,
    quarter.elapsedS.toFixed(2),
    against(quarter.elapsedS, QUARTER_MILES[engineId]?.elapsedS),
    quarter.trapSpeedKmh!.toFixed(0),
    against(quarter.trapSpeedKmh!, QUARTER_MILES[engineId]?.trapSpeedKmh),
    sprint.elapsedS.toFixed(2),
    TIMES_TO_100[engineId]?.join('–') ?? '',
  ];
}

export default function strip(): string {
  return [
    '## Drag strip',
    "The factory driver's passes, with each car's own gearbox. The references are second-hand magazine tests with 0.3 s of rollout added back, or ranges round makers' claims. Each car's grip was chosen with them in view.",
    table(
      ['Engine', 'Quarter mile, s', 'Reference', 'Trap, km/h', 'Reference', '0–100 km/h, s', 'Reference'],
      CAR_ENGINE_IDS.map(row),
    ),
  ].join('\n\n');
}
