import { DAY } from '../time.ts';
import type { FeedItem } from './item.ts';

const NEWS_FOR_MS = 2 * DAY;

const changedAt = ({ publishedAt, correctedAt, retraction }: FeedItem): number =>
  Date.parse(retraction?.at ?? correctedAt ?? publishedAt);

/** A closed road, an alert and an update with time left to run are news for as long as they stand. */
function isNews(item: FeedItem, now: number): boolean {
  if (item.expiresAt && !item.retraction) return Date.parse(item.expiresAt) > now;
  return !!item.closed || !!item.level || now - changedAt(item) < NEWS_FOR_MS;
}

const isWarning = ({ level }: FeedItem): boolean => level === 'warning' || level === 'emergency';

/** Of all sources' items, those that are new and meant for the public: local warnings, and then the last to change. */
export function latestOf(items: readonly FeedItem[], now: number): FeedItem[] {
  return items
    .filter((item) => !item.isBackground && isNews(item, now))
    .sort((a, b) => Number(isWarning(b)) - Number(isWarning(a)) || changedAt(b) - changedAt(a));
}
