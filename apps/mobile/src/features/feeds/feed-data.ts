import { FeedReply, FeedSource, MOST_FEED_ITEMS, type FeedItem } from '@storm/core/feeds/item';
import type { SavedLocation } from '@storm/core/places/place';
import { MINUTE } from '@storm/core/time';
import { callServer, pointQuery } from '@/data/api.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { keepServerData, type ServerQuery } from '@/data/server-data.ts';
import { readMarks } from '@/data/weather-memory.ts';

export const PAGE_SIZE = 15;
const DEPENDS_ON_PLACE: FeedSource[] = ['nws_office', 'transport', 'emergency_mgmt'];

export function feedQuery(
  source: FeedSource,
  place: SavedLocation | undefined,
  limit = PAGE_SIZE,
): ServerQuery<FeedReply> {
  const local = DEPENDS_ON_PLACE.includes(source) ? place : undefined;
  return {
    path: `/feeds?source=${source}${local ? `&${pointQuery(local)}` : ''}&limit=${limit}`,
    schema: FeedReply,
    refreshMs: 5 * MINUTE,
    cacheAs: `feed ${source} ${local?.id ?? ''}`,
  };
}

const KEEP_EVERY_MS = 30 * MINUTE;

/** Saves every source's first page, so that Feeds has something to show offline without ever having been opened. */
export function keepFeeds(): void {
  const place = savedPlaces.get().find(({ isActive }) => isActive);
  for (const source of FeedSource.options)
    void keepServerData({ ...feedQuery(source, place), refreshMs: KEEP_EVERY_MS });
}

/** Twice what the screen can show of all sources. */
const MOST_READ_MARKS = 2 * FeedSource.options.length * MOST_FEED_ITEMS;

/** A correction, a retraction or a road's closing makes an item unread again. */
export function markOf({ id, correctedAt, retraction, closed }: FeedItem): string {
  return [id, retraction?.at ?? correctedAt, closed && 'closed'].filter(Boolean).join(' ');
}

export function markRead(items: FeedItem[]): void {
  void readMarks.update((marks) => [...new Set([...marks, ...items.map(markOf)])].slice(-MOST_READ_MARKS));
}

/** Marks what is at hand at once, and then the pages that have not been shown, if the server can be reached. */
export async function markFeedRead(
  source: FeedSource,
  place: SavedLocation | undefined,
  { items, total }: FeedReply,
): Promise<void> {
  markRead(items);
  if (items.length >= total) return;
  const whole = await callServer(feedQuery(source, place, MOST_FEED_ITEMS)).catch(() => undefined);
  // What has come out since the list was shown is still news.
  const newest = Math.max(...items.map(({ publishedAt }) => Date.parse(publishedAt)));
  const isByTime = source !== 'transport';
  markRead(whole?.items.filter(({ publishedAt }) => !isByTime || Date.parse(publishedAt) <= newest) ?? []);
}
