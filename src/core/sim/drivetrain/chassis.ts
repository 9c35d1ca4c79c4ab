import { AIR_DENSITY_KG_M3, GRAVITY_M_S2 } from '../atmosphere';
import { CarField } from '../blocks/definition/car';
import { approach, clamp } from '../math';
import { Shaft } from '../shaft';
import { COUPLING_S } from '../timing';
import { gripPerSlip } from './tyre';

export const OUTPUT_KG_M2: f64 = 0.25;
/** The share of the torque that the gears and joints lose. */
const GEAR_LOSS: f64 = 0.1;
const ROLLING_RESISTANCE: f64 = 0.012;
/** The half shafts and mounts, for each kilogram of the car. They give a shuffle of 3–8 Hz. */
const STIFFNESS_NM_RAD: f64 = 13.0;
const DAMPING_NMS_RAD: f64 = 0.13;
const BRAKING_G: f64 = 0.95;
/** Below this speed a slip ratio is taken of this speed, since the tread's own stretch then rules. */
const CRAWL_M_S: f64 = 4.0;
/** The body takes this long to pitch, and so to move its weight. */
const PITCH_S: f64 = 0.08;

/** Everything after the gears: the compliant shafts, the driven wheels, the tyres and the body. */
export class Chassis {
  /** The gearbox's output, referred to the wheels' speed. */
  readonly output: Shaft = new Shaft();
  readonly wheels: Shaft = new Shaft();
  readonly radiusM: f64;
  brake: f64 = 0.0;
  speedMS: f64 = 0.0;
  distanceM: f64 = 0.0;
  accelerationMS2: f64 = 0.0;
  /** How long the body has been moving; 0 at rest. */
  movingS: f64 = 0.0;
  slip: f64 = 0.0;
  /** How fast the tread slides over the road. */
  slidingMS: f64 = 0.0;
  private readonly definition: Float64Array;
  private readonly massKg: f64;
  private twistRad: f64 = 0.0;

  constructor(definition: Float64Array) {
    const radiusM: f64 = definition[CarField.WheelRadiusM];
    this.definition = definition;
    this.radiusM = radiusM;
    this.massKg = definition[CarField.MassKg];
    this.output.inertiaKgM2 = OUTPUT_KG_M2;
    // Wheels and tyres weigh about 3% of the load that they carry, taken at their full radius.
    this.wheels.inertiaKgM2 =
      0.03 * definition[CarField.MassKg] * definition[CarField.DrivenShare] * radiusM * radiusM;
  }

  /** The most torque at the gearbox's output that the tyres can take now. */
  tractionNm(): f64 {
    return (this.peakForceN() * this.radiusM) / (1.0 - GEAR_LOSS);
  }

  isAtRest(): boolean {
    return this.speedMS === 0.0 && Math.abs(this.wheels.speedRadS) < 1e-6;
  }

  kineticJ(): f64 {
    const wheelsRadS: f64 = this.wheels.speedRadS;
    return (
      0.5 * (this.massKg * this.speedMS * this.speedMS + this.wheels.inertiaKgM2 * wheelsRadS * wheelsRadS)
    );
  }

  /** Sets the car down at rest. */
  halt(): void {
    this.output.speedRadS = 0.0;
    this.wheels.speedRadS = 0.0;
    this.speedMS = 0.0;
    this.accelerationMS2 = 0.0;
    this.movingS = 0.0;
    this.twistRad = 0.0;
  }

  /** The first half of an interval, before the clutches act: the shafts pull on both their ends. */
  pull(): void {
    const windingRadS: f64 = this.output.speedRadS - this.wheels.speedRadS;
    const shaftNm: f64 = this.massKg * (STIFFNESS_NM_RAD * this.twistRad + DAMPING_NMS_RAD * windingRadS);
    this.output.accelerate(-shaftNm);
    this.output.rub((Math.abs(shaftNm) * GEAR_LOSS) / (1.0 - GEAR_LOSS));
    this.wheels.accelerate(shaftNm);
  }

  /** The second half: the tyres, the brakes and the air. */
  roll(): void {
    const massKg: f64 = this.massKg;
    const wheels: Shaft = this.wheels;
    const radiusM: f64 = this.radiusM;
    const beforeMS: f64 = this.speedMS;
    const holdingN: f64 = massKg * GRAVITY_M_S2 * (ROLLING_RESISTANCE + BRAKING_G * this.brake);
    const drivenHold: f64 = 0.7 * this.definition[CarField.DrivenShare];
    wheels.rub(drivenHold * holdingN * radiusM);

    // The tyre is too stiff to step explicitly, so its force is solved with the slip that it leaves.
    const slidingMS: f64 = wheels.speedRadS * radiusM - beforeMS;
    const referenceMS: f64 = Math.max(Math.abs(beforeMS), CRAWL_M_S);
    const stiffness: f64 = (this.peakForceN() * gripPerSlip(this.slip)) / referenceMS;
    const mobility: f64 = COUPLING_S * ((radiusM * radiusM) / wheels.inertiaKgM2 + 1.0 / massKg);
    const forceN: f64 = (stiffness * slidingMS) / (1.0 + stiffness * mobility);
    wheels.accelerate(-forceN * radiusM);
    this.slidingMS = slidingMS - forceN * mobility;
    this.slip = this.slidingMS / referenceMS;
    this.twistRad += (this.output.speedRadS - wheels.speedRadS) * COUPLING_S;

    const dragN: f64 = 0.5 * AIR_DENSITY_KG_M3 * this.definition[CarField.DragAreaM2] * beforeMS * beforeMS;
    const perN: f64 = COUPLING_S / massKg;
    this.speedMS = approach(beforeMS + forceN * perN, 0.0, (dragN + (1.0 - drivenHold) * holdingN) * perN);
    this.distanceM += 0.5 * (beforeMS + this.speedMS) * COUPLING_S;
    this.movingS = this.speedMS > 0.0 ? this.movingS + COUPLING_S : 0.0;
    this.accelerationMS2 += (this.speedMS - beforeMS - this.accelerationMS2 * COUPLING_S) / PITCH_S;
    if (this.speedMS === 0.0 && Math.abs(this.accelerationMS2) < 1e-6) this.accelerationMS2 = 0.0;
  }

  private peakForceN(): f64 {
    const definition: Float64Array = this.definition;
    const moved: f64 = (definition[CarField.LoadTransfer] * this.accelerationMS2) / GRAVITY_M_S2;
    const share: f64 = clamp(definition[CarField.DrivenShare] + moved, 0.1, 1.0);
    return definition[CarField.Grip] * share * this.massKg * GRAVITY_M_S2;
  }
}
