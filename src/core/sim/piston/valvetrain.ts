import { PistonField } from '../blocks/definition/piston';
import { approach, clamp, smoothstep } from '../math';
import { Random } from '../random';
import { TICK_S } from '../timing';

/** Past this lift over diameter, the port limits the flow and more lift adds nothing. */
const SATURATING_LIFT_RATIO: f64 = 0.34;
const OVERLAP_TOP_CENTRE_DEG: f64 = 360.0;
const PHASER_DEG_S: f64 = 200.0;
const SWITCH_HYSTERESIS: f64 = 0.96;
/** Cast ports, lash and a twisting camshaft make no two cylinders alike, which puts every half order in the sound. */
const PORT_TOLERANCE: f64 = 0.04;
const TIMING_TOLERANCE_DEG: f64 = 2.0;

/** One cam lobe and the valves that it works. Angles run from firing top centre. */
export class Lobe {
  opensDeg: f64 = 0.0;
  closesDeg: f64 = 1.0;
  /** 0–1 of the tallest lobe's lift. */
  height: f64 = 1.0;
  private perDeg: f64 = 1.0;
  private readonly fullAreaM2: f64;
  private readonly fullReach: f64;
  private readonly lateDeg: f64;

  /** `making` decides where within their tolerances this lobe and its port were made. */
  constructor(fullAreaM2: f64, liftRatio: f64, making: Random) {
    this.fullAreaM2 = fullAreaM2 * (1.0 + PORT_TOLERANCE * making.signed());
    this.lateDeg = TIMING_TOLERANCE_DEG * making.signed();
    this.fullReach = liftRatio / SATURATING_LIFT_RATIO;
  }

  time(centreDeg: f64, durationDeg: f64, height: f64): void {
    this.opensDeg = centreDeg + this.lateDeg - 0.5 * durationDeg;
    this.closesDeg = centreDeg + this.lateDeg + 0.5 * durationDeg;
    this.perDeg = 1.0 / durationDeg;
    this.height = height;
  }

  /** 0–1 of full lift: a quartic, which leaves and meets the seat at rest. */
  lift(angleDeg: f64): f64 {
    const x: f64 = (angleDeg - this.opensDeg) * this.perDeg;
    const arch: f64 = 4.0 * x * (1.0 - x);
    return arch > 0.0 ? this.height * arch * arch : 0.0;
  }

  /** The effective flow area, which grows with the curtain at first and then levels off. */
  areaM2(angleDeg: f64): f64 {
    const reach: f64 = this.fullReach * this.lift(angleDeg);
    return reach < 1.0 ? this.fullAreaM2 * reach * (2.0 - reach) : this.fullAreaM2;
  }
}

/** The camshafts, with their phasers and their second profile. A cylinder takes up a change while its valve is shut. */
export class Valvetrain {
  highCam: boolean = false;
  private readonly definition: Float64Array;
  private intakeAdvanceDeg: f64 = 0.0;
  private exhaustAdvanceDeg: f64;

  constructor(definition: Float64Array) {
    this.definition = definition;
    this.exhaustAdvanceDeg = definition[PistonField.ExhaustPhaserDeg];
  }

  /**
   * At idle the phasers park with the least overlap. Under load the intake advances, to shut before a
   * slow piston pushes the charge back, and returns as speed gives the charge momentum.
   */
  tick(rpm: f64, load: f64): void {
    const definition: Float64Array = this.definition;
    const idleRpm: f64 = definition[PistonField.IdleRpm];
    const redlineRpm: f64 = definition[PistonField.RedlineRpm];
    const working: f64 = smoothstep(0.4, 0.85, load) * smoothstep(idleRpm, 2.0 * idleRpm, rpm);
    const slow: f64 = clamp((redlineRpm - rpm) / (redlineRpm - definition[PistonField.PhaserRpm]), 0.0, 1.0);
    const intakeDeg: f64 = definition[PistonField.IntakePhaserDeg] * working * slow;
    const exhaustDeg: f64 = definition[PistonField.ExhaustPhaserDeg] * (1.0 - working);
    this.intakeAdvanceDeg = approach(this.intakeAdvanceDeg, intakeDeg, PHASER_DEG_S * TICK_S);
    this.exhaustAdvanceDeg = approach(this.exhaustAdvanceDeg, exhaustDeg, PHASER_DEG_S * TICK_S);
    const switchRpm: f64 = definition[PistonField.CamSwitchRpm];
    this.highCam = switchRpm > 0.0 && rpm > switchRpm * (this.highCam ? SWITCH_HYSTERESIS : 1.0);
  }

  timeIntake(lobe: Lobe): void {
    const centreDeg: f64 = this.definition[PistonField.IntakeCentreDeg] - this.intakeAdvanceDeg;
    this.timeLobe(lobe, centreDeg, this.definition[PistonField.IntakeDurationDeg]);
  }

  timeExhaust(lobe: Lobe): void {
    const centreDeg: f64 = -this.definition[PistonField.ExhaustCentreDeg] - this.exhaustAdvanceDeg;
    this.timeLobe(lobe, centreDeg, this.definition[PistonField.ExhaustDurationDeg]);
  }

  /** A shorter lobe is lower by the square, since the valve's acceleration is what limits it. */
  private timeLobe(lobe: Lobe, centreDeg: f64, durationDeg: f64): void {
    const lowCam: boolean = this.definition[PistonField.CamSwitchRpm] > 0.0 && !this.highCam;
    const share: f64 = lowCam ? this.definition[PistonField.LowCamShare] : 1.0;
    lobe.time(OVERLAP_TOP_CENTRE_DEG + centreDeg, durationDeg * share, share * share);
  }
}
