import { CarField, GearboxKind, OVERALL_RATIOS } from '@/core/sim/blocks/definition/car';

import { wheelRadiusM } from './cars';
import type { Car, Gearbox } from './schema';

const KINDS = {
  manual6: GearboxKind.Manual,
  manual5: GearboxKind.Manual,
  dct7: GearboxKind.DualClutch,
  auto8: GearboxKind.Automatic,
  seq6: GearboxKind.Sequential,
};
const TRANSFER_SIGN = { FWD: -1, RWD: 1, AWD: 0 };

export function encodeCar(car: Car, gearbox: Gearbox, block: Float64Array): void {
  block[CarField.GearboxKind] = KINDS[gearbox.type];
  block[CarField.GearCount] = gearbox.ratios.length;
  block[CarField.MassKg] = car.massKg;
  block[CarField.DrivenShare] = car.drivenShare;
  block[CarField.LoadTransfer] = TRANSFER_SIGN[car.drive] * car.heightShare;
  block[CarField.WheelRadiusM] = wheelRadiusM(car);
  block[CarField.DragAreaM2] = car.dragAreaM2;
  block[CarField.Grip] = car.grip;
  block.set(
    gearbox.ratios.map((ratio) => ratio * gearbox.finalDrive),
    OVERALL_RATIOS,
  );
}
