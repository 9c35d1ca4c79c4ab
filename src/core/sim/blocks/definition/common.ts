/**
 * The definition block is doubles. Each file in this folder lays out one section of it: common from 0,
 * piston 16, car 1024, turbofan 1280 and radial 1792.
 */
export const DEFINITION_LENGTH: i32 = 2048;

export enum Def {
  Kind,
  Seed,
}

export enum MachineKind {
  Car,
  Radial,
  Turbofan,
}
