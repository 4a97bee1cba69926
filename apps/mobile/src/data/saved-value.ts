import { atom, getDefaultStore, type Atom } from 'jotai';
import pLimit from 'p-limit';
import type { z } from 'zod';
import { database, type Entry } from './database.ts';

const entriesAtom = atom<ReadonlyMap<string, Entry>>(new Map());
/** Changes that storage would not take. They stand in for what is stored until they are written. */
const heldAtom = atom<ReadonlyMap<string, Entry>>(new Map());

/** The last save that failed, so that the user can be told. A change that `isHeld` lasts while the app is open. */
export const failedSaveAtom = atom<{ isHeld: boolean } | undefined>(undefined);

let hasLoaded = false;

/** False when storage would not open. Saved values then read as on a first start, whatever the user had. */
export const areSavedValuesLoaded = (): boolean => hasLoaded;

/** Resolves once saved values can be read. They then follow the database, other browser tabs included. */
export async function loadSavedValues(): Promise<void> {
  const all = (await database()).saved.find();
  await new Promise<void>((loaded, error) =>
    all.$.subscribe({
      next(documents) {
        getDefaultStore().set(entriesAtom, new Map(documents.map((entry) => [entry.key, entry.toJSON()])));
        hasLoaded = true;
        loaded();
      },
      error,
    }),
  );
}

export interface SavedValue<Value> {
  atom: Atom<Value>;
  get(): Value;
  /** Each resolves to false if the change was not valid. The user is told of every failed save. */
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

const inTurn = pLimit(1);

async function write(key: string, changed: (entry?: Entry) => Entry): Promise<void> {
  const { saved } = await database();
  const document = await saved.findOne(key).exec();
  await (document ? document.modify((entry) => ({ ...entry, ...changed(entry) })) : saved.insert(changed()));
  await saved.find().exec();
  getDefaultStore().set(heldAtom, (held) =>
    held.has(key) ? new Map([...held].filter(([other]) => other !== key)) : held,
  );
}

/** Tries the held changes again. The user already knows that they are not saved, so a failure is silent. */
export function saveHeldValues(): Promise<void> {
  return inTurn(async () => {
    for (const [key, entry] of getDefaultStore().get(heldAtom)) await write(key, () => entry);
  }).catch(() => {});
}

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
    const store = getDefaultStore();
    const changed = (entry: Partial<Entry> = {}): Entry => ({
      key,
      json: JSON.stringify(schema.parse(change(read(store.get(heldAtom).get(key) ?? entry)))),
      stamp: upgrades.length,
    });
    await write(key, changed).catch(() => {
      // With a full disk, a place must still get its warnings for as long as the app is open.
      const entry = changed(store.get(entriesAtom).get(key));
      store.set(heldAtom, (held) => new Map(held).set(key, entry));
      store.set(failedSaveAtom, { isHeld: true });
    });
  }

  const update = (change: (value: Value) => Value): Promise<boolean> =>
    inTurn(() => save(change)).then(
      () => true,
      () => {
        getDefaultStore().set(failedSaveAtom, { isHeld: false });
        return false;
      },
    );

  const entryAtom = atom((get) => get(heldAtom).get(key) ?? get(entriesAtom).get(key));
  const jsonAtom = atom((get) => get(entryAtom)?.json);
  const stampAtom = atom((get) => get(entryAtom)?.stamp);
  const valueAtom = atom((get) => read({ json: get(jsonAtom), stamp: get(stampAtom) }));
  return {
    atom: valueAtom,
    get: () => getDefaultStore().get(valueAtom),
    set: (value) => update(() => value),
    update,
  };
}
