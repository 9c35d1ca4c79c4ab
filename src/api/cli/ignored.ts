import { gearboxOf, shiftsItself } from '@/core/catalog/cars/cars';
import type { RigOptions } from '@/core/run/rig';

import { report } from './print';

/** Whether a machine has each control that only some have, by its name in a script or on the command line. */
function controlsOf({ engine, gearbox }: RigOptions): Record<string, boolean> {
  const car = engine.kind === 'car';
  const radial = engine.kind === 'radial';
  const clutch = car && !shiftsItself(gearboxOf(engine.carId, gearbox).type);
  return {
    brake: car,
    shiftUp: car,
    shiftDown: car,
    driveMode: car,
    '--drive-mode': car,
    clutch,
    '--clutch-mode': clutch,
    holdRpm: car || radial,
    afterburner: engine.kind === 'turbofan' && engine.afterburnerK > 0,
    prop: radial,
    mixture: radial,
    magnetos: radial,
  };
}

export function warnIgnored(subject: string, names: string[]): void {
  if (names.length > 0) report(`warning: ${subject} ignores ${names.join(', ')}`);
}

/** Names the controls that were used and that the machine lacks. They are no error, so that one script serves many engines. */
export function warnLacking(machine: RigOptions, used: string[]): void {
  const { engine, gearbox } = machine;
  const controls = controlsOf(machine);
  warnIgnored(
    engine.kind === 'car' ? `${engine.id} with ${gearboxOf(engine.carId, gearbox).type}` : engine.id,
    Object.keys(controls).filter((name) => !controls[name] && used.includes(name)),
  );
}
