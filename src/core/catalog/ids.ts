export const CAR_ENGINE_IDS = [
  'vtwin45',
  'inline3',
  'inline4',
  'inline5',
  'inline6',
  'flat4',
  'v8cross',
  'v8flat',
  'v10',
  'v12',
  'v16',
] as const;
export type CarEngineId = (typeof CAR_ENGINE_IDS)[number];

export const ENGINE_IDS = [...CAR_ENGINE_IDS, 'airliner', 'fighter', 'radial9'] as const;
export type EngineId = (typeof ENGINE_IDS)[number];

export const GEARBOX_TYPES = ['manual6', 'manual5', 'dct7', 'auto8', 'seq6'] as const;
export type GearboxType = (typeof GEARBOX_TYPES)[number];
