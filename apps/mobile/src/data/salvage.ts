import type { z } from 'zod';

export interface Salvaged<Value> {
  value: Value;
  /** The records and fields that had to go. */
  lost: unknown[];
}

type Path = readonly PropertyKey[];

const isContainer = (value: unknown): value is Record<PropertyKey, unknown> =>
  typeof value === 'object' && value !== null;

const partAt = (whole: unknown, path: Path): unknown =>
  path.reduce((part, key) => (isContainer(part) ? part[key] : undefined), whole);

/** A copy with `part` at the path. Undefined takes the record or field out. */
function withPart(whole: unknown, [key, ...rest]: Path, part: unknown): unknown {
  if (key === undefined) return part;
  const inner = withPart(partAt(whole, [key]), rest, part);
  const kept = inner === undefined ? [] : [inner];
  if (Array.isArray(whole)) return whole.flatMap((other, index) => (index === key ? kept : [other]));
  const { [key]: _, ...others } = whole as Record<PropertyKey, unknown>;
  return inner === undefined ? others : { ...others, [key]: inner };
}

/**
 * As much of a stored value as fits its schema. A bad field takes its initial value if it has one, and is otherwise
 * left out. A record that cannot do without that field goes with it.
 */
export function salvage<Value>(stored: unknown, schema: z.ZodType<Value>, initial: Value): Salvaged<Value> {
  const lost: unknown[] = [];
  const initialAt = (path: Path): unknown =>
    path.some((key) => typeof key === 'number') ? undefined : partAt(initial, path);
  for (let rest = stored; ;) {
    const result = schema.safeParse(rest);
    if (result.success) return { value: result.data, lost };
    let { path } = result.error.issues[0]!;
    while (path.length && partAt(rest, path) === initialAt(path)) path = path.slice(0, -1);
    lost.push(partAt(rest, path));
    if (!path.length) return { value: initial, lost };
    rest = withPart(rest, path, initialAt(path));
  }
}

/** Runs the steps that bring an older value up to date. In a list, a record that trips one costs only itself. */
export function upgrade(older: unknown, steps: ((older: never) => unknown)[]): Salvaged<unknown> {
  const upgraded = (value: unknown): unknown => steps.reduce((before, step) => step(before as never), value);
  try {
    return { value: upgraded(older), lost: [] };
  } catch (error) {
    if (!Array.isArray(older)) throw error;
    const lost = older.filter((record) => {
      try {
        upgraded([record]);
        return false;
      } catch {
        return true;
      }
    });
    return { value: upgraded(older.filter((record) => !lost.includes(record))), lost };
  }
}
