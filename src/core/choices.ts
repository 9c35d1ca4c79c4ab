// The names that users, stored records and scripts use for the kernel's enumerated controls.
// Each list is in the order of its enum in sim/blocks/controls.ts, so a name's index is its value.

export const DRIVE_MODES = ['COMFORT', 'ECO', 'SPORT'] as const;
export type DriveModeName = (typeof DRIVE_MODES)[number];

export const CLUTCH_MODES = ['OFF', 'LAUNCH', 'SHIFT', 'GUARD'] as const;
export type ClutchModeName = (typeof CLUTCH_MODES)[number];

export const LISTEN_POSITIONS = ['driver', 'bay', 'front', 'exhaust', 'mic'] as const;
export type ListenPosition = (typeof LISTEN_POSITIONS)[number];

export const MAGNETO_POSITIONS = ['OFF', 'L', 'R', 'BOTH'] as const;

/** These follow `DragEvent.None`, so a name's value is its index plus one. */
export const DRAG_EVENTS = ['quarter', '0-100'] as const;
export type DragEventName = (typeof DRAG_EVENTS)[number];
