import { z } from 'zod';

import { radialSchema, turbofanSchema } from './aircraft/schema';
import type { EngineDef } from './engines';
import { manifoldOf } from './piston/consistency';
import { carEngineSchema, type PistonDef, pistonShape } from './piston/schema';

type Changes = Partial<PistonDef>;

const SCHEMAS = { car: carEngineSchema, radial: radialSchema };
const FIXED_FIELDS = ['id', 'kind', 'carId', 'defaultGearboxId'];
const pistonChanges = z.object(pistonShape).partial();

/** A field that cannot take the value given. The message is one line, and begins with the field's name. */
export class OverrideError extends Error {}

function parse<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new OverrideError(`${issue.path.join('.')}: ${issue.message}`);
}

const numbersUpTo = (count: number): number[] => Array.from({ length: count }, (_, i) => i + 1);

/** Deals the cylinders out to `hands` groups in turn, as most makers number a vee. */
function deal(cylinders: number[], hands: number): number[][] {
  return numbersUpTo(hands).map((hand) => cylinders.filter((_, i) => i % hands === hand - 1));
}

/** Another count of cylinders in the same layout, firing evenly and from each bank in turn. */
function withCylinders(engine: PistonDef, cylinders: number, layout: PistonDef['layout']): Changes {
  const all = numbersUpTo(cylinders);
  const bankCount = { inline: 1, vee: 2, flat: 2, radial: cylinders }[layout];
  const collectorCount =
    layout === 'radial' ? engine.collectors.length : Math.max(bankCount, engine.collectors.length);
  return {
    banks: deal(all, bankCount),
    collectors: deal(all, Math.min(collectorCount, cylinders)),
    firingOrder: bankCount === 2 ? all : deal(all, 2).flat(),
    crankAngles: all.map((cylinder) => (720 * (cylinder - 1)) / cylinders),
  };
}

/** The engine with `changes`, and with whatever follows from them that they do not state themselves. */
function derive(engine: PistonDef, changes: Changes): PistonDef {
  const { cylinders = engine.cylinders, layout = engine.layout, strokeMm = engine.strokeMm } = changes;
  const recounted = cylinders !== engine.cylinders;
  const rodMm = strokeMm === engine.strokeMm ? engine.rodMm : (engine.rodMm * strokeMm) / engine.strokeMm;
  const next = { ...engine, rodMm, ...(recounted && withCylinders(engine, cylinders, layout)), ...changes };

  if (changes.crankAngles && !changes.firingOrder) {
    next.firingOrder = numbersUpTo(cylinders).sort(
      (a, b) => next.crankAngles[a - 1] - next.crankAngles[b - 1],
    );
  } else if (!changes.crankAngles && next.firingOrder.length === cylinders) {
    // The crank keeps its firing intervals, and the cylinders take them in the new order.
    const angles = [...next.crankAngles].sort((a, b) => a - b);
    next.crankAngles = numbersUpTo(cylinders).map(
      (cylinder) => angles[next.firingOrder.indexOf(cylinder)] ?? 0,
    );
  }
  if (!changes.manifold) next.manifold = manifoldOf(next.collectors);
  else if (!changes.collectors && changes.manifold !== manifoldOf(next.collectors)) {
    const halves = next.banks.length === 2 ? next.banks : deal(next.firingOrder, 2);
    next.collectors = { stacks: [], single: [numbersUpTo(cylinders)], dual: halves }[changes.manifold];
  }
  return next;
}

/** Changes fields of an engine's definition, and validates the result. Throws an `OverrideError`. */
export function overrideEngine<Engine extends EngineDef>(
  engine: Engine,
  changes: Record<string, unknown>,
): Engine {
  for (const field of Object.keys(changes)) {
    if (!Object.hasOwn(engine, field)) throw new OverrideError(`${field}: ${engine.id} has no such field`);
    if (FIXED_FIELDS.includes(field)) throw new OverrideError(`${field}: cannot be changed`);
  }
  if (engine.kind === 'turbofan') return parse(turbofanSchema, { ...engine, ...changes }) as Engine;
  const derived = derive(engine, parse(pistonChanges, changes));
  return parse<EngineDef>(SCHEMAS[engine.kind], { ...derived, ...changes }) as Engine;
}
