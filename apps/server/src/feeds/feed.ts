import type { FeedItem } from '@storm/core/feeds/item';
import type { Freshness } from '@storm/core/freshness';

/** One tab's feed as it stands for one reader. Cheap to make: `items` runs only when `inputs` have changed. */
export interface FeedView {
  /** Readers with the same area get the same items. */
  area: string;
  /** What the items are made from, compared by identity. */
  inputs: unknown[];
  items(): FeedItem[];
  freshness: Freshness;
}

export function newestFirst(items: FeedItem[]): FeedItem[] {
  return items.toSorted((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

/** Of each series, such as one storm's advisories, only the newest is news. Items of no series are never. */
export function withBackground(
  items: FeedItem[],
  seriesOf: (item: FeedItem) => string | undefined,
): FeedItem[] {
  const seen = new Set<string | undefined>([undefined]);
  return newestFirst(items).map((item) => {
    const isBackground = seen.has(seriesOf(item));
    seen.add(seriesOf(item));
    return isBackground ? { ...item, isBackground } : item;
  });
}
