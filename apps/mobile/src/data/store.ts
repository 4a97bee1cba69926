// All that the app asks of its database. In a browser this runs in a worker, so only plain values go in and out.
import { database, type Entry } from './database.ts';

type Awaitable<Value> = Value | Promise<Value>;

interface SavedChange {
  /** Where to keep a copy of the entry before it is written over, if it needs one. */
  asideKey(entry: Entry, revision: string): Awaitable<string | undefined>;
  /** May be called again, if another browser tab wrote meanwhile. */
  changed(entry?: Entry): Awaitable<Entry>;
}

let told: Awaitable<void>;

export const store = {
  /** Resolves once `listener` has had the saved values. It gets them again at each change, from any browser tab. */
  async watchSaved(listener: (entries: Entry[]) => Awaitable<void>): Promise<void> {
    const all = (await database()).saved.find();
    await new Promise<void>((resolve, error) =>
      all.$.subscribe({
        next: (documents) => resolve((told = listener(documents.map((document) => document.toJSON())))),
        error,
      }),
    );
  },

  /** Resolves once the listener knows of the change. */
  async changeSaved(key: string, change: SavedChange): Promise<void> {
    const { saved } = await database();
    const document = await saved.findOne(key).exec();
    const asideKey = document && (await change.asideKey(document.toJSON(), document.revision));
    if (asideKey) await saved.upsert({ ...document.toJSON(), key: asideKey });
    await (document
      ? document.modify(async (entry) => ({ ...entry, ...(await change.changed(entry)) }))
      : saved.insert(await change.changed()));
    await saved.find().exec();
    await told;
  },

  async replies(): Promise<Entry[]> {
    return (await (await database()).cache.find().exec()).map((document) => document.toJSON());
  },

  async putReply(entry: Entry): Promise<void> {
    await (await database()).cache.incrementalUpsert(entry);
  },

  async removeReplies(keys: string[]): Promise<void> {
    const { cache } = await database();
    await cache.bulkRemove(keys);
    // RxDB only marks documents as removed.
    await cache.storageInstance.cleanup(0);
  },
};

export type Store = typeof store;
