import { FeedSource, MOST_FEED_ITEMS, type FeedItem, type FeedReply } from '@storm/core/feeds/item';
import { latestOf } from '@storm/core/feeds/latest';
import { combineFreshness } from '@storm/core/freshness';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useNow } from '@/data/clock.ts';
import { useActivePlace } from '@/data/saved-places.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { readMarks } from '@/data/weather-memory.ts';
import { feedQuery, markFeedRead, markOf, PAGE_SIZE } from './feed-data.ts';

/** `latest` draws on all the sources. */
export type FeedTab = 'latest' | FeedSource;
export const FEED_TABS: FeedTab[] = ['latest', ...FeedSource.options];

export interface Feed {
  reply: ServerData<unknown>;
  items: FeedItem[];
  unread: FeedItem[];
  /** Absent when all is shown. */
  showMore?: () => void;
  markAllRead: () => void;
}

type Page = Omit<Feed, 'unread'>;

function useSource(source: FeedSource): Page {
  const place = useActivePlace();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const reply = useServerData<FeedReply>(feedQuery(source, place, limit));
  const { items = [], total = 0 } = reply.data ?? {};
  const hasMore = items.length < Math.min(total, MOST_FEED_ITEMS);
  return {
    reply,
    items,
    showMore: hasMore ? () => setLimit(Math.min(limit + 2 * PAGE_SIZE, MOST_FEED_ITEMS)) : undefined,
    markAllRead: () => void (reply.data && markFeedRead(source, place, reply.data)),
  };
}

/** As current as the least current of them. */
function combined(replies: ServerData<unknown>[]): ServerData<unknown> {
  const isAny = (state: 'offline' | 'busy' | 'unanswered' | 'loading'): boolean =>
    replies.some((reply) => reply[state]);
  return {
    data: replies.find(({ data }) => data)?.data,
    freshness: combineFreshness(
      replies.filter(({ data, loading }) => data || !loading).map(({ freshness }) => freshness),
    ),
    offline: isAny('offline'),
    busy: isAny('busy'),
    unanswered: isAny('unanswered'),
    loading: isAny('loading'),
    isLive: replies.every(({ isLive }) => isLive),
    refresh: () => Promise.all(replies.map((reply) => reply.refresh())),
  };
}

export function useFeeds(): Record<FeedTab, Feed> {
  const sources: Record<FeedSource, Page> = {
    nws_office: useSource('nws_office'),
    nhc: useSource('nhc'),
    transport: useSource('transport'),
    storm_center: useSource('storm_center'),
    emergency_mgmt: useSource('emergency_mgmt'),
  };
  const pages = Object.values(sources);
  const latest: Page = {
    reply: combined(pages.map(({ reply }) => reply)),
    items: latestOf(
      pages.flatMap(({ items }) => items),
      useNow(),
    ),
    markAllRead: () => pages.forEach((page) => page.markAllRead()),
  };
  const marks = new Set(useAtomValue(readMarks.atom));
  const withUnread = (page: Page): Feed => ({
    ...page,
    unread: page.items.filter((item) => !marks.has(markOf(item))),
  });
  return Object.fromEntries(
    Object.entries({ latest, ...sources }).map(([tab, page]) => [tab, withUnread(page)]),
  ) as Record<FeedTab, Feed>;
}
