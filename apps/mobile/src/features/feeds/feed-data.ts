import { FeedReply, type FeedItem, type FeedSource } from '@storm/core/feeds/item';
import type { SavedLocation } from '@storm/core/places/place';
import { MINUTE } from '@storm/core/time';
import { pointQuery } from '@/data/api.ts';
import type { ServerQuery } from '@/data/server-data.ts';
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

const MOST_READ_MARKS = 500;

/** A correction or a retraction makes an item unread again. */
export function markOf({ id, correctedAt, retraction }: FeedItem): string {
  return [id, retraction?.at ?? correctedAt].filter(Boolean).join(' ');
}

export function markRead(items: FeedItem[]): void {
  void readMarks.update((marks) => [...new Set([...marks, ...items.map(markOf)])].slice(-MOST_READ_MARKS));
}
