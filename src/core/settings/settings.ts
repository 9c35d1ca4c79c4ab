import { z } from 'zod';

import { ENGINE_IDS, GEARBOX_TYPES } from '@/core/catalog/ids';
import { CLUTCH_MODES, DRAG_EVENTS, DRIVE_MODES, LISTEN_POSITIONS } from '@/core/choices';

export const LANGUAGES = ['en', 'ko'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const DRIVE_SIDES = ['LHD', 'RHD'] as const;
export const LEVELS = ['Driver', 'Engineer', 'Lab'] as const;
export const FRAME_RATES = ['auto', '120', '60'] as const;
export const CLUSTER_IDS = ['analog', 'analog-display', 'race', 'tft'] as const;
export const LIGHTINGS = ['auto', 'day', 'night'] as const;

export const OPPONENTS = ['none', 'ghost', 'factory'] as const;

/** What a first launch takes from the device. */
export interface DeviceDefaults {
  language: (typeof LANGUAGES)[number];
  units: (typeof UNIT_SYSTEMS)[number];
}

/** A map in which an invalid entry is forgotten alone. */
const lenientMap = <Value>(value: z.ZodType<Value>): z.ZodType<Record<string, Value | undefined>> =>
  z.record(z.string(), value.optional().catch(undefined)).catch({});

const settingsSchema = z.object({
  language: z.enum(LANGUAGES).optional().catch(undefined),
  units: z.enum(UNIT_SYSTEMS).optional().catch(undefined),
  driveSide: z.enum(DRIVE_SIDES).catch('LHD'),
  level: z.enum(LEVELS).catch('Driver'),
  frameRate: z.enum(FRAME_RATES).catch('auto'),
  clusterId: z.enum(CLUSTER_IDS).catch('analog'),
  lighting: z.enum(LIGHTINGS).catch('auto'),
  clutchMode: z.enum(CLUTCH_MODES).catch('GUARD'),
  driveMode: z.enum(DRIVE_MODES).catch('COMFORT'),
  listenPos: z.enum(LISTEN_POSITIONS).catch('exhaust'),
  hapticsOn: z.boolean().catch(true),
  selectedEngineId: z.enum(ENGINE_IDS).catch('inline4'),
  fighterPanel: z.enum(['analog', 'glass']).catch('analog'),
  dragEvent: z.enum(DRAG_EVENTS).catch('quarter'),
  opponent: z.enum(OPPONENTS).catch('factory'),
  /** By engine id. */
  gearboxes: lenientMap(z.enum(GEARBOX_TYPES)),
  launchRpms: lenientMap(z.number().min(1000).max(12_000)),
});

export type Settings = Omit<z.infer<typeof settingsSchema>, keyof DeviceDefaults> & DeviceDefaults;

/** Reads stored settings. A missing or invalid value falls back to its default, and the rest stand. */
export function parseSettings(stored: unknown, device: DeviceDefaults): Settings {
  const settings = settingsSchema.safeParse(stored).data ?? settingsSchema.parse({});
  return {
    ...settings,
    language: settings.language ?? device.language,
    units: settings.units ?? device.units,
  };
}
