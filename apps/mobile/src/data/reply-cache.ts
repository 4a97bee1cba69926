import type { z } from 'zod';
import type { Entry } from './database.ts';
import { openStore } from './open-store';

/** Enough for every screen of ten places. The reply that is longest out of date goes first. */
const MOST_REPLIES = 160;

/**
 * Most refreshes bring the same reply with only a later `checkedAt`. Those times are stored apart, all in one
 * small document, so that a large reply is not written again every 30 seconds.
 */
interface Renewal {
  /** The stamp of the stored reply that it renews, and no other. */
  of: number;
  stamp: number;
  checks: string[];
}
const RENEWALS_KEY = 'renewals';
const CHECKS = /"checkedAt":"[^"]*"/g;

const replies = new Map<string, Entry>();
/** Each reply as the database holds it. */
const stored = new Map<string, Entry>();
const renewals = new Map<string, Renewal>();

function renewed(entry: Entry): Entry {
  const renewal = renewals.get(entry.key);
  if (renewal?.of !== entry.stamp) return entry;
  const checks = [...renewal.checks];
  return { ...entry, stamp: renewal.stamp, json: entry.json.replace(CHECKS, () => checks.shift()!) };
}

export async function loadReplyCache(): Promise<void> {
  for (const entry of await openStore().replies()) {
    if (entry.key !== RENEWALS_KEY) stored.set(entry.key, entry);
    else for (const [key, renewal] of JSON.parse(entry.json)) renewals.set(key, renewal);
  }
  const oldestFirst = [...stored.values()].map(renewed).sort((a, b) => a.stamp - b.stamp);
  for (const entry of oldestFirst) replies.set(entry.key, entry);
}

export function cachedReply(key: string): Entry | undefined {
  return replies.get(key);
}

const checked = new WeakMap<Entry, { schema: z.ZodType; reply: unknown }>();

/** Undefined unless the reply fits the schema. Checking a large one is slow, so it is done once. */
export function readReply<Reply>(key: string, schema: z.ZodType<Reply>): Reply | undefined {
  const entry = replies.get(key);
  if (!entry) return undefined;
  if (checked.get(entry)?.schema !== schema)
    checked.set(entry, { schema, reply: schema.safeParse(JSON.parse(entry.json)).data });
  return checked.get(entry)!.reply as Reply | undefined;
}

async function store(entry: Entry): Promise<void> {
  const { key, json, stamp } = entry;
  const before = stored.get(key);
  if (before?.json.replace(CHECKS, '') === json.replace(CHECKS, '')) {
    renewals.set(key, { of: before.stamp, stamp, checks: json.match(CHECKS) ?? [] });
    await openStore().putReply({ key: RENEWALS_KEY, json: JSON.stringify([...renewals]), stamp });
  } else {
    stored.delete(key);
    renewals.delete(key);
    await openStore().putReply(entry);
    stored.set(key, entry);
  }
}

/** A reply that cannot be stored is still shown, so a full disk is no error here. */
export async function cacheReply(entry: Entry): Promise<void> {
  replies.delete(entry.key);
  replies.set(entry.key, entry);
  try {
    await store(entry);
    await forget([...replies.keys()].slice(0, -MOST_REPLIES));
  } catch {}
}

export function forgetReplies(): Promise<void> {
  return forget([...replies.keys()]);
}

async function forget(keys: string[]): Promise<void> {
  if (!keys.length) return;
  for (const known of [replies, stored, renewals]) for (const key of keys) known.delete(key);
  await openStore().removeReplies(keys);
}
