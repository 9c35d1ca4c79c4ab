import {
  CLUTCH_MODES,
  type ClutchModeName,
  DRIVE_MODES,
  type DriveModeName,
  LISTEN_POSITIONS,
  type ListenPosition,
} from '@/core/choices';
import { Control, CONTROL_COUNT, Magnetos } from '@/core/sim/blocks/controls';

/** The controls that are settings rather than pedals and levers. */
export interface Preferences {
  clutchMode?: ClutchModeName;
  driveMode?: DriveModeName;
  listenPos?: ListenPosition;
}

/** The controls of a newly loaded engine: pedals up, neutral, fine pitch, rich mixture, both magnetos. */
export function initialControls({
  clutchMode = 'GUARD',
  driveMode = 'COMFORT',
  listenPos = 'exhaust',
}: Preferences): Float64Array {
  const controls = new Float64Array(CONTROL_COUNT);
  controls[Control.ClutchMode] = CLUTCH_MODES.indexOf(clutchMode);
  controls[Control.DriveMode] = DRIVE_MODES.indexOf(driveMode);
  controls[Control.Listen] = LISTEN_POSITIONS.indexOf(listenPos);
  controls[Control.Prop] = 1;
  controls[Control.Mixture] = 1;
  controls[Control.Magnetos] = Magnetos.Both;
  return controls;
}
