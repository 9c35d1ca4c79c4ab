import { Def, MachineKind } from '../blocks/definition/common';

import { TurbofanField } from '../blocks/definition/turbofan';
import { toInt } from '../math';

/** A listener, in the axes of `Source`. */
export class Position {
  readonly x: f64;
  readonly y: f64;
  readonly z: f64;
  /** 0 for the microphone, which is also uncompressed. */
  readonly earSpacingM: f64;
  /** The pressure that a quiet sound would need to reach full scale. */
  readonly fullScalePa: f64;
  /** The panels of a cabin pass sound only below this, by the mass law. */
  readonly cornerHz: f64;
  /** The unit vector from the left ear to the right. */
  rightX: f64 = 1.0;
  rightZ: f64 = 0.0;

  constructor(x: f64, y: f64, z: f64, earSpacingM: f64, fullScalePa: f64, cornerHz: f64) {
    this.x = x;
    this.y = y;
    this.z = z;
    this.earSpacingM = earSpacingM;
    this.fullScalePa = fullScalePa;
    this.cornerHz = cornerHz;
  }

  /** Turns the head to a point. Sound from there reaches both ears at once, so one speaker plays it with no notches. */
  facing(x: f64, z: f64): Position {
    const distanceM: f64 = Math.sqrt((x - this.x) * (x - this.x) + (z - this.z) * (z - this.z));
    this.rightX = (this.z - z) / distanceM;
    this.rightZ = (x - this.x) / distanceM;
    return this;
  }
}

const HEAD_M: f64 = 0.18;
const OPEN_AIR_HZ: f64 = 9000.0;

export const ENGINE_Z: f64 = -1.3;
export const STACKS_Z: f64 = 0.3;
export const JET_Z: f64 = 4.0;
export const TAILPIPE_Y: f64 = 0.3;
export const TAILPIPE_Z: f64 = 2.0;

/** Where a car's tailpipe is, across the car. The last is the furthest right. */
export function tailpipeX(index: i32, count: i32): f64 {
  return 0.4 - (0.8 * ((count - 1 - index) as f64)) / Math.max((count - 1) as f64, 1.0);
}

function roundCar(): Position[] {
  // SAE J1492 puts the microphone 0.5 m from the outlet, at 45° to the flow.
  const offsetM: f64 = 0.5 * Math.sqrt(0.5);
  return [
    new Position(-0.4, 1.1, 0.2, HEAD_M, 0.8, 300.0),
    new Position(0.3, 1.3, -1.4, HEAD_M, 1.5, OPEN_AIR_HZ).facing(0.0, ENGINE_Z),
    new Position(1.0, 1.5, -4.5, HEAD_M, 0.5, OPEN_AIR_HZ).facing(0.0, ENGINE_Z),
    new Position(1.3, 0.7, 2.7, HEAD_M, 0.7, OPEN_AIR_HZ).facing(tailpipeX(0, 1), TAILPIPE_Z),
    new Position(tailpipeX(0, 1) + offsetM, TAILPIPE_Y, TAILPIPE_Z + offsetM, 0.0, 400.0, OPEN_AIR_HZ),
  ];
}

/** `scalePa` is about the pressure at the listener when the engine is loud. */
function roundAircraft(scalePa: f64, microphonePa: f64, exhaustZ: f64): Position[] {
  return [
    new Position(-0.3, 2.4, -4.0, HEAD_M, 1.2 * scalePa, 450.0),
    new Position(2.2, 1.6, -0.5, HEAD_M, 2.5 * scalePa, OPEN_AIR_HZ).facing(0.0, ENGINE_Z),
    new Position(2.5, 1.7, -7.0, HEAD_M, scalePa, OPEN_AIR_HZ).facing(0.0, ENGINE_Z),
    new Position(5.0, 1.7, 7.5, HEAD_M, scalePa, 6000.0).facing(0.0, exhaustZ),
    new Position(10.0, 1.2, 1.0, 0.0, microphonePa, OPEN_AIR_HZ),
  ];
}

/** In the order of `Listen`. */
export function listeningPositions(definition: Float64Array): Position[] {
  const kind: i32 = toInt(definition[Def.Kind]);
  if (kind === MachineKind.Turbofan)
    return definition[TurbofanField.AfterburnerK] > 0.0
      ? roundAircraft(110.0, 8000.0, JET_Z)
      : roundAircraft(50.0, 1600.0, JET_Z);
  return kind === MachineKind.Radial ? roundAircraft(1.4, 400.0, STACKS_Z) : roundCar();
}
