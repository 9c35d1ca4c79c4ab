import { z } from 'zod';

import { ENGINE_IDS, type EngineId } from './ids';

export const LOOK_OPTIONS = {
  coverColor: ['red', 'blue', 'yellow', 'green', 'black', 'silver'],
  coverShape: ['ribbed', 'smooth', 'twin'],
  intake: ['plenum', 'trumpets', 'filter'],
  headerAlloy: ['stainless', 'titanium', 'inconel'],
} as const;

export const lookSchema = z.object({
  engineId: z.enum(ENGINE_IDS),
  coverColor: z.enum(LOOK_OPTIONS.coverColor),
  coverShape: z.enum(LOOK_OPTIONS.coverShape),
  intake: z.enum(LOOK_OPTIONS.intake),
  headerAlloy: z.enum(LOOK_OPTIONS.headerAlloy),
});
export type EngineLook = z.infer<typeof lookSchema>;

export const COVER_COLORS = {
  red: '#B81C14',
  blue: '#1650B4',
  yellow: '#E0A410',
  green: '#17693E',
  black: '#1E2024',
  silver: '#B4BAC2',
};
export const ALLOY_COLORS = { stainless: '#C9C6BE', titanium: '#7D8FB8', inconel: '#B98A4E' };

type Choices = [
  EngineLook['coverColor'],
  EngineLook['coverShape'],
  EngineLook['intake'],
  EngineLook['headerAlloy'],
];

const DEFAULTS: Record<EngineId, Choices> = {
  vtwin45: ['silver', 'smooth', 'filter', 'stainless'],
  inline3: ['green', 'smooth', 'plenum', 'stainless'],
  inline4: ['red', 'twin', 'trumpets', 'inconel'],
  inline5: ['yellow', 'ribbed', 'plenum', 'stainless'],
  inline6: ['blue', 'ribbed', 'trumpets', 'stainless'],
  flat4: ['blue', 'smooth', 'plenum', 'inconel'],
  v8cross: ['red', 'ribbed', 'filter', 'stainless'],
  v8flat: ['red', 'twin', 'plenum', 'titanium'],
  v10: ['black', 'twin', 'trumpets', 'titanium'],
  v12: ['yellow', 'twin', 'trumpets', 'inconel'],
  v16: ['silver', 'ribbed', 'plenum', 'inconel'],
  airliner: ['blue', 'smooth', 'plenum', 'stainless'],
  fighter: ['black', 'ribbed', 'plenum', 'titanium'],
  radial9: ['yellow', 'smooth', 'plenum', 'inconel'],
};

export function defaultLook(engineId: EngineId): EngineLook {
  const [coverColor, coverShape, intake, headerAlloy] = DEFAULTS[engineId];
  return { engineId, coverColor, coverShape, intake, headerAlloy };
}
