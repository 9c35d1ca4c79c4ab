import { Snap } from '@/core/sim/blocks/snapshot/common';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { convert, type UnitSystem } from '@/core/units';

import { Instruments, reading } from './instruments';

type CarGauge =
  'rpm' | 'speed' | 'distance' | 'coolant' | 'oilTemperature' | 'oilPressure' | 'throttle' | 'power';

/** A car's cluster, in the driver's units. */
export class CarInstruments extends Instruments<CarGauge> {
  /** N, or the gear's number, after D or M on an automatic. */
  gear = 'N';
  lamps = { oil: true, slip: false };

  constructor(
    readonly units: UnitSystem,
    private readonly automatic: boolean,
  ) {
    super({
      rpm: { read: reading(Snap.Rpm), lagS: 0.04, step: 10 },
      speed: {
        read: (snapshot) => convert('speedKmh', snapshot[DriveSnap.SpeedKmh], units),
        lagS: 0.08,
        step: 1,
      },
      distance: {
        read: (snapshot) => convert('journeyKm', snapshot[DriveSnap.DistanceM] / 1000, units),
        step: 0.1,
      },
      coolant: { read: (snapshot) => convert('temperatureC', snapshot[PistonSnap.CoolantC], units), step: 1 },
      oilTemperature: { read: (snapshot) => convert('temperatureC', snapshot[Snap.OilC], units), step: 1 },
      oilPressure: {
        read: (snapshot) => convert('pressureKpa', snapshot[Snap.OilPressureKpa], units),
        lagS: 0.5,
        step: 1,
      },
      throttle: { read: reading(Snap.Throttle, 100), step: 1 },
      power: {
        read: (snapshot) => Math.max(convert('powerKw', snapshot[PistonSnap.PowerKw], units), 0),
        lagS: 0.15,
        step: 1,
      },
    });
  }

  update(snapshot: Float64Array): void {
    super.update(snapshot);
    const gear = snapshot[DriveSnap.Gear];
    const prefix = !this.automatic ? '' : snapshot[DriveSnap.ManualHold] === 1 ? 'M' : 'D';
    this.gear = gear === 0 ? 'N' : `${prefix}${gear}`;
    this.lamps.oil = snapshot[Snap.OilPressureKpa] < 40;
    this.lamps.slip = Math.abs(snapshot[DriveSnap.WheelSlip]) > 0.2;
  }

  signature(): string {
    return `${super.signature()},${this.gear},${this.lamps.oil}`;
  }
}
