import { PistonField } from '../blocks/definition/piston';
import { lagShare, TWO_PI } from '../math';
import { BLOCK_STEPS } from '../piston/interval';
import { SUBNORMAL_GUARD } from '../sound/resonator';
import { STEP_S } from '../timing';
import { Echo } from './echo';

/** What is left of a wave that the silencer sends back to the catalyst, when it comes again. */
const CATALYST_ECHO: f64 = -0.25;
/** What the open end sends back of a low note. The vortices that it sheds take the rest. */
const OPEN_END_ECHO: f64 = -0.45;
/** The open end lets out the notes above this. */
const OPEN_END_HZ: f64 = 1800.0;
/** A metre of full packing takes up the notes above this. */
const PACKING_HZ_M: f64 = 250.0;
/** The resistance of the resonator's neck, and its reactance at the tuned note, over the pipe's impedance. */
const NECK_RESISTANCE: f64 = 0.16;
const NECK_REACTANCE: f64 = 0.16;

/** A Helmholtz resonator, an expansion chamber lined with packing, and the tailpipe. Waves scatter at each change of area. */
export class Silencer {
  private readonly inlet: Echo;
  private readonly chamber: Echo;
  private readonly tailpipe: Echo;
  /** What a wave in the chamber sends back on meeting either pipe. */
  private readonly reflection: f64;
  private readonly packing: f64;
  private readonly openEnd: f64 = lagShare(STEP_S, 1.0 / (TWO_PI * OPEN_END_HZ));
  private readonly tuningRad: f64;
  /** The flow in the resonator's neck, times the pipe's impedance, and the pressure behind it. */
  private neckPa: f64 = 0.0;
  private cavityPa: f64 = 0.0;
  private packedPa: f64 = 0.0;
  private mouthPa: f64 = 0.0;

  constructor(definition: Float64Array) {
    const lengthM: f64 = definition[PistonField.SilencerM];
    const areaRatio: f64 = definition[PistonField.SilencerAreaRatio];
    const packedM: f64 = lengthM * definition[PistonField.SilencerPacking];
    this.inlet = new Echo(definition[PistonField.MidPipeM]);
    this.chamber = new Echo(lengthM);
    this.tailpipe = new Echo(definition[PistonField.TailpipeM]);
    this.tuningRad = TWO_PI * STEP_S * definition[PistonField.ResonatorHz];
    this.reflection = (areaRatio - 1.0) / (areaRatio + 1.0);
    this.packing = lagShare(STEP_S, packedM / (TWO_PI * PACKING_HZ_M));
  }

  /** Turns a block of the arriving wave into the flow from the tailpipe, times the pipe's impedance. */
  pass(wavePa: Float64Array, soundMS: f64): void {
    this.resonate(wavePa);
    const inletPa: Float64Array = this.inlet.listen(soundMS);
    const chamberPa: Float64Array = this.chamber.listen(soundMS);
    const tailpipePa: Float64Array = this.tailpipe.listen(soundMS);
    const reflection: f64 = this.reflection;
    let packedPa: f64 = this.packedPa;
    let mouthPa: f64 = this.mouthPa;
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const arrivingPa: f64 = wavePa[i] + CATALYST_ECHO * inletPa[i] + SUBNORMAL_GUARD;
      const frontPa: f64 = reflection * (chamberPa[i] - arrivingPa);
      inletPa[i] = chamberPa[i] + frontPa;
      packedPa += this.packing * (arrivingPa + frontPa - packedPa);
      const rearPa: f64 = reflection * (packedPa - tailpipePa[i]);
      chamberPa[i] = tailpipePa[i] + rearPa;
      const leavingPa: f64 = packedPa + rearPa;
      mouthPa += this.openEnd * (OPEN_END_ECHO * leavingPa - mouthPa);
      tailpipePa[i] = mouthPa;
      wavePa[i] = leavingPa - mouthPa;
    }
    this.packedPa = packedPa;
    this.mouthPa = mouthPa;
    this.inlet.send(inletPa);
    this.chamber.send(chamberPa);
    this.tailpipe.send(tailpipePa);
  }

  /** Half of the flow into a side branch comes out of the wave that passes it. */
  private resonate(wavePa: Float64Array): void {
    const mobility: f64 = this.tuningRad / NECK_REACTANCE;
    const stiffness: f64 = this.tuningRad * NECK_REACTANCE;
    let neckPa: f64 = this.neckPa;
    let cavityPa: f64 = this.cavityPa + SUBNORMAL_GUARD;
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const passingPa: f64 = wavePa[i] - 0.5 * neckPa;
      neckPa += mobility * (passingPa - NECK_RESISTANCE * neckPa - cavityPa);
      cavityPa += stiffness * neckPa;
      wavePa[i] = passingPa;
    }
    this.neckPa = neckPa;
    this.cavityPa = cavityPa;
  }
}
