import type { Frame } from '@/components/frames/scheduler';
import type { EngineDef } from '@/core/catalog/engines';
import {
  CYCLE_BINS,
  CYLINDER_READINGS,
  CYLINDER_STRIDE,
  CylinderSnap,
  PistonSnap,
  PistonTrace,
} from '@/core/sim/blocks/snapshot/piston';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';
import { RAD_PER_DEG, wrap } from '@/core/sim/math';

const PEAK_BURN_PER_BIN = 0.144;

/** Which of the traces' bins holds an angle after cylinder 1's firing top centre. */
export const binOf = (degrees: number, bins = CYCLE_BINS): number =>
  Math.floor((wrap(degrees, 720) * bins) / 720);

/** Remembers how far the valves were seen open at each angle, to show them there whenever the light flashes. */
export class Strobe {
  private readonly lifts = [new Float64Array(CYCLE_BINS), new Float64Array(CYCLE_BINS)];
  private frozen = new Float64Array(0);

  constructor(private readonly engine: EngineDef) {}

  watch(snapshot: Float64Array): void {
    if (this.engine.kind === 'turbofan') return;
    this.engine.crankAngles.forEach((firingDeg, i) => {
      const bin = binOf(snapshot[PistonSnap.CrankAngleRad] / RAD_PER_DEG - firingDeg);
      this.lifts.forEach(
        (lifts, side) =>
          (lifts[bin] = snapshot[CYLINDER_READINGS + i * CYLINDER_STRIDE + CylinderSnap.IntakeLift + side]),
      );
    });
  }

  /** The run as a light that flashes once a cycle, at this share of it, would show it. */
  freeze(frame: Frame, phase: number): Frame {
    const { snapshot } = frame;
    if (this.frozen.length !== snapshot.length) this.frozen = new Float64Array(snapshot.length);
    const { frozen, engine } = this;
    frozen.set(snapshot);
    frozen[TurbofanSnap.FanAngleRad] = 2 * Math.PI * phase;
    frozen[TurbofanSnap.FanRadS] = 0;
    frozen[PistonSnap.CrankAngleRad] = 4 * Math.PI * phase;
    frozen[PistonSnap.CrankRadS] = 0;
    (engine.kind === 'turbofan' ? [] : engine.crankAngles).forEach((firingDeg, i) => {
      const [at, degrees] = [CYLINDER_READINGS + i * CYLINDER_STRIDE, 720 * phase - firingDeg];
      const burnt = (offsetDeg: number): number =>
        snapshot[PistonTrace.BurntFraction + binOf(degrees + offsetDeg)];
      frozen[at + CylinderSnap.BurnRate] =
        (Math.max(burnt(0) - burnt(-4), 0) / PEAK_BURN_PER_BIN) * snapshot[at + CylinderSnap.CycleHeat];
      frozen[at + CylinderSnap.CycleHeat] = 0;
      this.lifts.forEach(
        (lifts, side) => (frozen[at + CylinderSnap.IntakeLift + side] = lifts[binOf(degrees)]),
      );
    });
    return { ...frame, snapshot: frozen };
  }
}
