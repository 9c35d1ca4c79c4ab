/** A car and its gearbox. catalog/cars/schema.ts explains each. */
export enum CarField {
  /** A `GearboxKind`. */
  GearboxKind = 1024,
  GearCount,
  MassKg,
  DrivenShare,
  /** The load that the driven tyres gain for each newton that accelerates the car. */
  LoadTransfer,
  WheelRadiusM,
  DragAreaM2,
  Grip,
}

/** Turns of the gearbox input for each of the wheels, from first gear up. */
export const OVERALL_RATIOS: i32 = 1040;

export enum GearboxKind {
  Manual,
  Sequential,
  DualClutch,
  Automatic,
}
