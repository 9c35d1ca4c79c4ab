import { CAR_ENGINE_IDS, type CarEngineId } from '@/core/catalog/ids';
import { CAR_ENGINES } from '@/core/catalog/piston/engines';
import { overrideEngine } from '@/core/catalog/override';
import { ENGINE_REFERENCES, type ReferencePeak } from '@/core/catalog/piston/reference';
import { UNFITTED_ENGINES } from '@/core/catalog/piston/unfitted';
import {
  type CurvePeaks,
  curvePeaks,
  heldAt,
  idleSettlingS,
  imbalance,
  torqueChange,
} from '@/core/run/piston-checks';
import { pistonDyno } from '@/core/run/piston-dyno';
import type { RigFactory } from '@/core/run/rig';

import { percent, table } from './table';

function compare(value: number, rpm: number, reference: ReferencePeak): string[] {
  const credit = reference.source ? `[source](${reference.source})` : 'unconfirmed';
  return [
    `${value.toFixed(0)} at ${rpm}`,
    `${reference.value.toFixed(0)} at ${reference.rpm} (${credit})`,
    percent(value / reference.value - 1),
  ];
}

function peaksRow(id: CarEngineId, { torque, power }: CurvePeaks): string[] {
  const reference = ENGINE_REFERENCES[id];
  return [
    `\`${id}\``,
    reference.name,
    ...compare(torque.torqueNm, torque.rpm, reference.torqueNm),
    ...compare(power.powerKw, power.rpm, reference.powerKw),
  ];
}

function lawsRow(createRig: RigFactory, id: CarEngineId, { torque, leastFuelGKwh }: CurvePeaks): string[] {
  const engine = CAR_ENGINES[id];
  const { mass, energy } = imbalance(heldAt(createRig, engine, torque.rpm));
  return [
    `\`${id}\``,
    idleSettlingS(createRig, engine).toFixed(1),
    torque.peakPressureBar.toFixed(0),
    leastFuelGKwh.toFixed(0),
    percent(mass, 2),
    percent(energy, 2),
    percent(torqueChange(createRig, engine, { substeps: 2 }, torque.rpm), 2),
    percent(torqueChange(createRig, engine, { compressionRatio: engine.compressionRatio + 1 }, torque.rpm)),
  ];
}

function predictionRows(createRig: RigFactory): string[][] {
  return UNFITTED_ENGINES.map(({ name, nearest, changes, torqueNm }) => {
    const { torque } = curvePeaks(
      pistonDyno(createRig, overrideEngine(CAR_ENGINES[nearest], changes)).points,
    );
    const size = `${changes.boreMm} × ${changes.strokeMm} mm, ${changes.compressionRatio}:1`;
    return [
      name,
      `\`${nearest}\``,
      size,
      torque.torqueNm.toFixed(0),
      `${torqueNm}`,
      percent(torque.torqueNm / torqueNm - 1),
    ];
  });
}

/** The car engines against the real ones, as a Markdown section. */
export default function engines(createRig: RigFactory): string {
  const peaks = CAR_ENGINE_IDS.map((id) => ({
    id,
    curve: curvePeaks(pistonDyno(createRig, CAR_ENGINES[id]).points),
  }));
  return [
    '## Car engines',
    'Peaks of the full-throttle curve, with their speeds in rpm. Ports, cams, pipes and friction were calibrated to these ' +
      "figures, so they show that the model can match a real engine, not that it predicts one. A source is a page that quotes a maker's figure.",
    table(
      ['Engine', 'Modelled on', 'Torque, N·m', 'Reference', 'Error', 'Power, kW', 'Reference', 'Error'],
      peaks.map(({ id, curve }) => peaksRow(id, curve)),
    ),
    '### Laws and limits',
    'Idle is the time from START until the speed stays within 5% of its target. Fuel is the least on the full-throttle curve. ' +
      'The rest are taken at peak torque: the balances over one cycle, and the last two columns as changes of torque.',
    table(
      [
        'Engine',
        'Idle, s',
        'Peak pressure, bar',
        'Fuel, g/kWh',
        'Mass balance',
        'Energy balance',
        'Half the step',
        'Compression +1',
      ],
      peaks.map(({ id, curve }) => lawsRow(createRig, id, curve)),
    ),
    '### Prediction',
    'Engines that nothing was calibrated to, made by changing only the bore, stroke and compression of the nearest one. ' +
      'Their dimensions and reference torques are unconfirmed.',
    table(['Engine', 'From', 'Size', 'Torque, N·m', 'Reference', 'Error'], predictionRows(createRig)),
  ].join('\n\n');
}
