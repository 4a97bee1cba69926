import { database, type Entry } from './database.ts';

/** Enough for every screen of ten places. The reply that is longest out of date goes first. */
const MOST_REPLIES = 160;

const replies = new Map<string, Entry>();

export async function loadReplyCache(): Promise<void> {
  const documents = await (await database()).cache.find().exec();
  for (const entry of documents.sort((a, b) => a.stamp - b.stamp)) replies.set(entry.key, entry.toJSON());
}

export function cachedReply(key: string): Entry | undefined {
  return replies.get(key);
}

/** A reply that cannot be stored is still shown, so a full disk is no error here. */
export async function cacheReply(entry: Entry): Promise<void> {
  replies.delete(entry.key);
  replies.set(entry.key, entry);
  try {
    await (await database()).cache.incrementalUpsert(entry);
    await forget([...replies.keys()].slice(0, -MOST_REPLIES));
  } catch {}
}

export function forgetReplies(): Promise<void> {
  return forget([...replies.keys()]);
}

async function forget(keys: string[]): Promise<void> {
  if (!keys.length) return;
  for (const key of keys) replies.delete(key);
  const { cache } = await database();
  await cache.bulkRemove(keys);
  // RxDB only marks documents as removed.
  await cache.storageInstance.cleanup(0);
}
