import { PistonField } from '../blocks/definition/piston';
import { soundSpeedMS } from '../piston/gas';
import { BLOCK_STEPS } from '../piston/interval';
import { Mouth } from '../sound/mouth';
import { SUBNORMAL_GUARD } from '../sound/resonator';
import { COUPLING_S, STEP_S } from '../timing';
import { Echo } from './echo';
import { MidPipe } from './mid-pipe';
import { ExhaustPort } from './port';
import { Silencer } from './silencer';

/** The collector's pipe ends in the catalyst's wider can, which sends back part of each wave inverted. */
const CAN_REFLECTION: f64 = -0.5;
const CAN_TRANSMISSION: f64 = 0.7;
/** The gas has cooled to about this share of its temperature by the silencer. The catalyst's mass slows any change. */
const COOLING: f64 = 0.7;
const WARMING_S: f64 = 2.0;
/** Changes slower than this are the stream itself, which carries the waves along. */
const STREAM_S: f64 = 0.02;

/** One collector's pipe, catalyst, mid pipe, silencer and tailpipe. */
export class Branch {
  private readonly port: ExhaustPort;
  private readonly mouth: Mouth;
  private readonly crossover: f64;
  private readonly downpipe: Echo;
  private readonly midPipe: MidPipe;
  private readonly silencer: Silencer;
  private readonly wavePa: Float64Array = new Float64Array(BLOCK_STEPS);
  private streamPa: f64 = 0.0;
  private gasK: f64;

  constructor(definition: Float64Array, port: ExhaustPort, mouth: Mouth) {
    this.port = port;
    this.mouth = mouth;
    this.crossover = definition[PistonField.Crossover];
    this.downpipe = new Echo(definition[PistonField.CollectorM]);
    this.midPipe = new MidPipe(definition[PistonField.MidPipeM]);
    this.silencer = new Silencer(definition);
    this.gasK = port.gasK;
  }

  /** `other` is the port that a balance pipe behind the catalysts joins this one to. */
  advance(firstStep: i32, other: ExhaustPort): void {
    const port: ExhaustPort = this.port;
    const wavePa: Float64Array = this.wavePa;
    const crossed: f64 = CAN_TRANSMISSION * this.crossover;
    let streamPa: f64 = this.streamPa + SUBNORMAL_GUARD;
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const pulsePa: f64 =
        (CAN_TRANSMISSION - crossed) * port.leavingPa[i] + crossed * other.leavingPa[i] - streamPa;
      streamPa += (STEP_S / STREAM_S) * pulsePa;
      wavePa[i] = pulsePa;
    }
    this.streamPa = streamPa;
    this.gasK += (COUPLING_S / WARMING_S) * (COOLING * port.gasK - this.gasK);
    const soundMS: f64 = soundSpeedMS(this.gasK);
    this.midPipe.steepen(wavePa);
    this.silencer.pass(wavePa, soundMS);
    this.mouth.radiate(firstStep, wavePa, port.areaM2 / soundMS, port.meanKgS);

    this.downpipe.send(port.leavingPa);
    const echoPa: Float64Array = this.downpipe.listen(port.impedance * port.areaM2);
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) port.returningPa[i] = CAN_REFLECTION * echoPa[i];
  }
}
