import { AIR_DENSITY_KG_M3, SOUND_SPEED_M_S } from '../atmosphere';
import { TurbofanField } from '../blocks/definition/turbofan';
import { Context } from '../context';
import { PI, smoothstep, toInt } from '../math';
import { Random } from '../random';
import { NoiseBand } from '../sound/noise-band';
import { JET_Z } from '../sound/positions';
import { Resonator } from '../sound/resonator';
import { Source } from '../sound/source';
import { Tone } from '../sound/tone';
import { STEPS_PER_TICK, TICK_S } from '../timing';
import { BuzzSaw } from './buzz-saw';
import { Cycle } from './cycle';
import { KEROSENE_J_KG } from './gas';
import { CHOKING_RATIO, Nozzle } from './nozzle';

const LIGHTHILL: f64 = 4.0e-5;
/** Above this multiple of the speed of sound, a jet's power grows as the cube of its speed, not the eighth power. */
const SATURATION_MACH: f64 = 1.9;
const PEAK_STROUHAL: f64 = 0.25;
// Pressures at 1 m.
const FAN_TONE_PA: f64 = 130.0;
const BUZZ_SAW_PA: f64 = 300.0;
const CORE_TONE_PA: f64 = 45.0;
/** An airliner's starter is an air turbine. A fighter's is a small gas turbine, and far louder. */
const AIR_STARTER_PA: f64 = 16.0;
const JET_FUEL_STARTER_PA: f64 = 60.0;
const RUMBLE_PA_PER_ROOT_W: f64 = 0.0035;
/** A change of heat release is a monopole: (γ − 1) / 4πc² for each watt a second. */
const THUMP_PA_PER_W_S: f64 = 2.75e-7;
const STARTER_BLADE_PASSES: f64 = 62.0;
const AFT_SHARE: f64 = 0.45;
const TURBINE_BLADES: f64 = 150.0;

/** Lighthill's law, as the pressure at 1 m. */
function mixingPa(nozzle: Nozzle): f64 {
  const mach: f64 = nozzle.velocityMS / SOUND_SPEED_M_S;
  const cube: f64 = mach * mach * mach;
  const over: f64 = mach / SATURATION_MACH;
  const law: f64 = (cube * cube * mach * mach) / (1.0 + over * over * over * over * over);
  const stiffnessPa: f64 = AIR_DENSITY_KG_M3 * SOUND_SPEED_M_S * SOUND_SPEED_M_S;
  return stiffnessPa * nozzle.diameterM() * Math.sqrt((LIGHTHILL * law) / (4.0 * PI));
}

/** What a turbofan radiates from its inlet and from its jet. */
export class JetSound {
  private readonly cycle: Cycle;
  private readonly definition: Float64Array;
  private readonly inlet: Source;
  private readonly jet: Source;
  private readonly random: Random;
  private readonly buzzSaw: BuzzSaw;
  private readonly fanTone: Tone = new Tone();
  private readonly fanOvertone: Tone = new Tone();
  private readonly aftTone: Tone = new Tone();
  private readonly coreTone: Tone = new Tone();
  private readonly turbineTone: Tone = new Tone();
  private readonly starterTone: Tone = new Tone();
  private readonly fanWakes: NoiseBand;
  private readonly aftWakes: NoiseBand;
  private readonly coreWakes: NoiseBand;
  private readonly coreJet: NoiseBand;
  private readonly fanJet: NoiseBand;
  private readonly shocks: NoiseBand;
  private readonly rumble: NoiseBand;
  private readonly pipe: Resonator = new Resonator(48.0, 1.5);
  private heatW: f64 = 0.0;
  private cracklePa: f64 = 0.0;
  private crackleMeanPa: f64 = 0.0;
  private gust: f64 = 0.0;

  constructor(context: Context, cycle: Cycle) {
    const random: Random = context.newRandom();
    this.cycle = cycle;
    this.definition = context.definition;
    this.random = random;
    this.inlet = context.field.addSource(0.0, 1.6, -1.8, -0.6);
    this.jet = context.field.addSource(0.0, 1.6, JET_Z, 0.6);
    this.buzzSaw = new BuzzSaw(
      cycle.low,
      toInt(context.definition[TurbofanField.FanBlades]),
      context.newRandom(),
    );
    this.fanWakes = new NoiseBand(random, 0.8);
    this.aftWakes = new NoiseBand(random, 0.6);
    this.coreWakes = new NoiseBand(random, 2.0);
    this.coreJet = new NoiseBand(random, 0.5);
    this.fanJet = new NoiseBand(random, 0.5);
    this.shocks = new NoiseBand(random, 1.6);
    this.rumble = new NoiseBand(random, 0.9);
  }

  tick(burningKgS: f64, afterburnerW: f64, starterAir: f64): void {
    // Large eddies, in the inflow and in the jet, make every level wander.
    this.gust += 0.02 * (2.2 * this.random.signed() - this.gust);
    this.radiateInlet(starterAir);
    this.radiateJet();
    this.radiateFlames(burningKgS * KEROSENE_J_KG + afterburnerW);
  }

  private radiateInlet(starterAir: f64): void {
    const cycle: Cycle = this.cycle;
    const samples: Float64Array = this.inlet.samples;
    const diameterM: f64 = this.definition[TurbofanField.FanDiameterM];
    const tipMS: f64 = 0.5 * diameterM * cycle.low.speedRadS;
    const axialMS: f64 = cycle.airKgS / (AIR_DENSITY_KG_M3 * 0.25 * PI * diameterM * diameterM);
    const mach: f64 = Math.sqrt(tipMS * tipMS + axialMS * axialMS) / SOUND_SPEED_M_S;
    const passingRadS: f64 = this.definition[TurbofanField.FanBlades] * cycle.low.speedRadS;
    const tonePa: f64 =
      FAN_TONE_PA * diameterM * Math.min(mach * Math.sqrt(mach), 1.0) * (1.0 + this.gust) * 0.5;
    this.fanTone.add(samples, passingRadS, tonePa);
    this.fanOvertone.add(samples, 2.0 * passingRadS, 0.35 * tonePa);
    this.fanWakes.add(samples, (1.3 * passingRadS) / (2.0 * PI), 0.35 * tonePa);
    // The fan is heard down the bypass duct too, but its shocks travel only forwards.
    this.aftTone.add(this.jet.samples, passingRadS, AFT_SHARE * tonePa);
    this.aftWakes.add(this.jet.samples, passingRadS / PI, 0.7 * AFT_SHARE * tonePa);
    this.buzzSaw.add(samples, 0.5 * BUZZ_SAW_PA * diameterM * smoothstep(1.0, 1.22, mach));

    const pace: f64 = cycle.high.pace();
    const coreRadS: f64 = this.definition[TurbofanField.CoreBlades] * cycle.high.speedRadS;
    const starterPa: f64 = starterAir * (cycle.mixed ? JET_FUEL_STARTER_PA : AIR_STARTER_PA);
    const corePa: f64 = CORE_TONE_PA * pace * Math.sqrt(pace) * (1.0 - this.gust);
    this.coreTone.add(samples, coreRadS, corePa);
    this.coreWakes.add(samples, (0.6 * coreRadS) / (2.0 * PI) + 900.0, 0.5 * corePa + 0.6 * starterPa);
    this.starterTone.add(
      samples,
      STARTER_BLADE_PASSES * cycle.high.speedRadS,
      starterPa * Math.min(10.0 * pace, 1.0),
    );
    this.turbineTone.add(this.jet.samples, TURBINE_BLADES * cycle.low.speedRadS, 0.35 * tonePa);
  }

  private radiateJet(): void {
    const nozzle: Nozzle = this.cycle.nozzle;
    const fanNozzle: Nozzle = this.cycle.fanNozzle;
    const samples: Float64Array = this.jet.samples;
    const roarPa: f64 = mixingPa(nozzle) * (1.0 + this.gust);
    this.coreJet.add(samples, (PEAK_STROUHAL * nozzle.velocityMS) / nozzle.diameterM(), roarPa);
    this.fanJet.add(
      samples,
      (PEAK_STROUHAL * fanNozzle.velocityMS) / fanNozzle.diameterM(),
      mixingPa(fanNozzle),
    );
    const underexpanded: f64 = smoothstep(CHOKING_RATIO, 3.2, nozzle.pressureRatio);
    // Eddies, carried at 0.7 of the jet's speed, sound as they pass each shock cell.
    const cellM: f64 = Math.max(nozzle.shockCellM(), 0.1);
    this.shocks.add(samples, (0.7 * nozzle.velocityMS) / cellM, 0.35 * underexpanded * roarPa);

    // Crackle is Mach waves that have steepened: sudden rises of pressure, each with a slow fall.
    const chance: f64 = 0.006 * underexpanded * smoothstep(550.0, 1100.0, nozzle.velocityMS);
    if (chance + Math.abs(this.crackleMeanPa) < 1e-9) return;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      const draw: f64 = this.random.unit();
      if (draw < chance) this.cracklePa += (3.2 * roarPa * draw * draw) / (chance * chance);
      this.cracklePa *= 0.88;
      this.crackleMeanPa += 0.02 * (this.cracklePa - this.crackleMeanPa);
      samples[i] += this.cracklePa - this.crackleMeanPa;
    }
  }

  private radiateFlames(heatW: f64): void {
    const samples: Float64Array = this.jet.samples;
    const changeW: f64 = 0.1 * (heatW - this.heatW);
    this.heatW = heatW + this.heatW < 1e-3 ? 0.0 : this.heatW + changeW;
    this.rumble.add(
      samples,
      330.0 - 240.0 * smoothstep(4.0e7, 2.0e8, heatW),
      RUMBLE_PA_PER_ROOT_W * Math.sqrt(this.heatW),
    );
    // The jet pipe rings in its lowest mode, which gathers that thump about tenfold.
    const thumpPa: f64 = (10.0 * THUMP_PA_PER_W_S * Math.max(changeW, 0.0)) / TICK_S;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) samples[i] += this.pipe.ring(thumpPa);
  }
}
