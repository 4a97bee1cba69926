import { atom, getDefaultStore, type Atom } from 'jotai';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Entry } from './database.ts';
import { openStore } from './open-store';
import { salvage, upgrade, type Salvaged } from './salvage.ts';

const entriesAtom = atom<ReadonlyMap<string, Entry>>(new Map());
/** Changes that storage would not take. They stand in for what is stored until they are written. */
const heldAtom = atom<ReadonlyMap<string, Entry>>(new Map());

/** The last save that failed, so that the user can be told. A change that `isHeld` lasts while the app is open. */
export const failedSaveAtom = atom<{ isHeld: boolean } | undefined>(undefined);

export const hasUnsavedChanges = (): boolean => getDefaultStore().get(heldAtom).size > 0;

let hasLoaded = false;

/** False when storage would not open. Saved values then read as on a first start, whatever the user had. */
export const areSavedValuesLoaded = (): boolean => hasLoaded;

/** Resolves once saved values can be read. They then follow the database, other browser tabs included. */
export function loadSavedValues(): Promise<void> {
  return openStore().watchSaved((entries) => {
    getDefaultStore().set(entriesAtom, new Map(entries.map((entry) => [entry.key, entry])));
    hasLoaded = true;
  });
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

type Reader<Value = unknown> = (entry: Partial<Entry>) => Salvaged<Value>;

/** By key. A value has one from when its module is first used. */
const readers = new Map<string, Reader>();
const readerCountAtom = atom(0);

/** Before a value that could not be read whole is written over, it is copied to `KEY/aside/REVISION` for good. */
const ASIDE = '/aside/';

const inTurn = pLimit(1);

async function write(key: string, changed: (entry?: Entry) => Entry): Promise<void> {
  await openStore().changeSaved(key, {
    asideKey: (entry, revision) =>
      readers.get(key)!(entry).lost.length ? key + ASIDE + revision : undefined,
    changed,
  });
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
  const read: Reader<Value> = ({ json, stamp }) => {
    if (json === undefined) return { value: initial, lost: [] };
    try {
      const upgraded = upgrade(JSON.parse(json), upgrades.slice(stamp));
      const { value, lost } = salvage(upgraded.value, schema, initial);
      return { value, lost: [...upgraded.lost, ...lost] };
    } catch {
      return { value: initial, lost: [json] };
    }
  };
  readers.set(key, read);
  // Not at once, because a module's first use can be in the middle of a render.
  void Promise.resolve().then(() => getDefaultStore().set(readerCountAtom, readers.size));

  async function save(change: (value: Value) => Value): Promise<void> {
    const store = getDefaultStore();
    const changed = (entry: Partial<Entry> = {}): Entry => ({
      key,
      json: JSON.stringify(schema.parse(change(read(store.get(heldAtom).get(key) ?? entry).value))),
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
  const valueAtom = atom((get) => read({ json: get(jsonAtom), stamp: get(stampAtom) }).value);
  return {
    atom: valueAtom,
    get: () => getDefaultStore().get(valueAtom),
    set: (value) => update(() => value),
    update,
  };
}

/** The stored texts whose loss the user has been told of. */
const acknowledged = savedValue<string[]>({ key: 'unread-seen', schema: z.array(z.string()), initial: [] });

/** A stored value that could not be read whole. */
export interface Unread {
  key: string;
  json: string;
  /** Of the records that had to go, such as places. */
  names: string[];
}

const Named = z.union([
  z.object({ name: z.string() }).transform(({ name }) => name),
  z.object({ label: z.string() }).transform(({ label }) => label),
]);

/** What the user has yet to be told of, whether it is still in its place or has been set aside. */
export const unreadAtom = atom((get): Unread[] => {
  get(readerCountAtom);
  const seen = get(acknowledged.atom);
  return [...get(entriesAtom).values()].flatMap((entry) => {
    const key = entry.key.split(ASIDE)[0]!;
    const lost = seen.includes(entry.json) ? [] : (readers.get(key)?.(entry).lost ?? []);
    const names = lost.flatMap((part) => Named.safeParse(part).data ?? []);
    return lost.length ? [{ key, json: entry.json, names }] : [];
  });
});

export function acknowledgeUnread(unread: Unread[]): Promise<boolean> {
  return acknowledged.update((seen) => [...seen, ...unread.map(({ json }) => json)]);
}
