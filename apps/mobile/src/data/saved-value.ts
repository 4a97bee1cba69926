import { atom, getDefaultStore, type Atom } from 'jotai';
import type { z } from 'zod';
import { database, type Entry } from './database.ts';

const entriesAtom = atom<ReadonlyMap<string, Entry>>(new Map());

/** Counts the saves that failed, so that the user can be told. */
export const failedSavesAtom = atom(0);

/** Resolves once saved values can be read. They then follow the database, other browser tabs included. */
export async function loadSavedValues(): Promise<void> {
  const all = (await database()).saved.find();
  await new Promise<void>((loaded, error) =>
    all.$.subscribe({
      next(documents) {
        getDefaultStore().set(entriesAtom, new Map(documents.map((entry) => [entry.key, entry.toJSON()])));
        loaded();
      },
      error,
    }),
  );
}

export interface SavedValue<Value> {
  /** Changes only after a save has succeeded, unless storage would not open at all. */
  atom: Atom<Value>;
  get(): Value;
  /** Each resolves to false if the value stayed as it was. The user is told of every failed save. */
  set(value: Value): Promise<boolean>;
  update(change: (value: Value) => Value): Promise<boolean>;
}

export interface SavedValueRules<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initial: Value;
  /** One step for each change of shape since the first release, oldest first. Never edit or remove one. */
  upgrades?: ((older: never) => unknown)[];
}

let lastSave: Promise<unknown> = Promise.resolve();

/** Something of the user's, kept on the device. Each is one document, so a change is saved whole or not at all. */
export function savedValue<Value>({
  key,
  schema,
  initial,
  upgrades = [],
}: SavedValueRules<Value>): SavedValue<Value> {
  function read({ json, stamp }: Partial<Entry>): Value {
    if (json === undefined) return initial;
    const upgraded = upgrades.slice(stamp).reduce((value, step) => step(value as never), JSON.parse(json));
    const result = schema.safeParse(upgraded);
    return result.success ? result.data : initial;
  }

  async function save(change: (value: Value) => Value): Promise<void> {
    const changed = (entry: Partial<Entry>): Entry => ({
      key,
      json: JSON.stringify(schema.parse(change(read(entry)))),
      stamp: upgrades.length,
    });
    const saved = (await database().catch(() => undefined))?.saved;
    if (!saved) {
      // With storage blocked, a place must still get its warnings for as long as the app is open.
      getDefaultStore().set(entriesAtom, (all) => new Map(all).set(key, changed(all.get(key) ?? {})));
      return void noteFailure();
    }
    const document = await saved.findOne(key).exec();
    await (document
      ? document.modify((entry) => ({ ...entry, ...changed(entry) }))
      : saved.insert(changed({})));
    await saved.find().exec();
  }

  function update(change: (value: Value) => Value): Promise<boolean> {
    const outcome = lastSave.then(() => save(change)).then(() => true, noteFailure);
    lastSave = outcome;
    return outcome;
  }

  const jsonAtom = atom((get) => get(entriesAtom).get(key)?.json);
  const stampAtom = atom((get) => get(entriesAtom).get(key)?.stamp);
  const valueAtom = atom((get) => read({ json: get(jsonAtom), stamp: get(stampAtom) }));
  return {
    atom: valueAtom,
    get: () => getDefaultStore().get(valueAtom),
    set: (value) => update(() => value),
    update,
  };
}

function noteFailure(): false {
  getDefaultStore().set(failedSavesAtom, (count) => count + 1);
  return false;
}
