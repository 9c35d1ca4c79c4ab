/** How a lever's travel, 0–1 from its back stop, is divided. */
export interface LeverKind {
  detents: number[];
  /** Where the afterburner's gate is, if it has one. */
  gate?: number;
}

export const CLIMB_DETENT = 0.88;
export const AFTERBURNER_GATE = 0.68;

export const LEVERS = {
  airliner: { detents: [0, CLIMB_DETENT, 1] },
  fighter: { detents: [0], gate: AFTERBURNER_GATE },
  plain: { detents: [] },
  mixture: { detents: [0] },
} satisfies Record<string, LeverKind>;

const DETENT_GRIP = 0.035;
/** The finger must go this much further than the gate before the lever follows. */
export const GATE_PUSH = 0.2;

/** Where a lever goes when the finger that took it at `from` has moved by `push`. */
export function leverAfter({ detents, gate }: LeverKind, from: number, push: number): number {
  'worklet';
  let travel = from + push;
  // There is no catch on the way back.
  if (gate !== undefined && from <= gate && travel > gate)
    travel = travel < gate + GATE_PUSH ? gate : travel - GATE_PUSH + DETENT_GRIP;
  for (const detent of detents) if (Math.abs(travel - detent) < DETENT_GRIP) travel = detent;
  return Math.min(Math.max(travel, 0), 1);
}

/** Whether a lever has just dropped into a detent, or met or passed the gate. */
export function clicks({ detents, gate }: LeverKind, from: number, to: number): boolean {
  'worklet';
  return (
    from !== to &&
    (detents.includes(to) || (gate !== undefined && Math.sign(from - gate) !== Math.sign(to - gate)))
  );
}
