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

  constructor(x: f64, y: f64, z: f64, earSpacingM: f64, fullScalePa: f64, cornerHz: f64) {
    this.x = x;
    this.y = y;
    this.z = z;
    this.earSpacingM = earSpacingM;
    this.fullScalePa = fullScalePa;
    this.cornerHz = cornerHz;
  }
}

const HEAD_M: f64 = 0.18;
const OPEN_AIR_HZ: f64 = 9000.0;

/** In the order of `Listen`. */
export function listeningPositions(): Position[] {
  return [
    new Position(-0.4, 1.1, 0.2, HEAD_M, 0.8, 300.0),
    new Position(0.3, 1.3, -1.4, HEAD_M, 1.5, OPEN_AIR_HZ),
    new Position(1.0, 1.5, -4.5, HEAD_M, 0.5, OPEN_AIR_HZ),
    new Position(1.3, 0.7, 2.7, HEAD_M, 0.5, OPEN_AIR_HZ),
    new Position(0.75, 0.3, 2.35, 0.0, 400.0, OPEN_AIR_HZ),
  ];
}
