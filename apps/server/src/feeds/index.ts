import {
  FeedReply,
  FeedSource,
  MOST_FEED_ITEMS,
  type FeedItem,
  type StormCenterUpdate,
} from '@storm/core/feeds/item';
import type { UpdateFinder } from '@storm/core/feeds/place-update';
import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import { SECOND, toInstant } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import type { Alerts } from '../alerts/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Context } from '../runtime/context.ts';
import { areSame } from '../runtime/derived.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { numberParam, OptionalPointQuery, pointOf } from '../runtime/http/query.ts';
import type { Watched } from '../runtime/polling/source.ts';
import { readEnv } from '../runtime/settings.ts';
import type { FollowsStaff } from '../runtime/staff-records.ts';
import type { Storms } from '../storms/index.ts';
import { countyFeed, CountyFeedList } from './county-feeds/index.ts';
import { newestFirst, type FeedView } from './feed.ts';
import { officeProducts, OFFICES, type Office } from './office-products/index.ts';
import { latestUpdates, toFeedUpdate, type UpdateRecords } from './staff.ts';
import { StandingUpdates } from './standing-updates.ts';
import { emergencyView, hurricaneCenterView, mergedView, officeView, transportView } from './views.ts';

export interface Feeds extends FollowsStaff<UpdateRecords> {
  updateFinder(): UpdateFinder;
}

const FeedQuery = OptionalPointQuery.extend({
  source: FeedSource.optional(),
  offset: numberParam(0, 10_000).optional(),
  limit: numberParam(1, MOST_FEED_ITEMS).optional(),
});
const PAGE_SIZE = 50;

export async function serveFeeds(
  { api, env, clock, sources }: Context,
  { alerts, storms, evac }: { alerts: Alerts; storms: Storms; evac: Evac },
): Promise<Feeds> {
  const { COUNTY_FEEDS = [] } = readEnv(env, { COUNTY_FEEDS: CountyFeedList.optional() });
  const counties: Watched<FeedItem[]>[] = [];
  for (const feed of COUNTY_FEEDS) counties.push(await sources.watch(countyFeed(feed)));
  const offices = new Map<string, Watched<FeedItem[]>>();
  for (const office of Object.keys(OFFICES))
    offices.set(office, await sources.watch(officeProducts(office as Office)));

  const standing = new StandingUpdates();
  let updates: StormCenterUpdate[] | undefined;
  let ownFreshness = { at: -Infinity, freshness: UNAVAILABLE };

  /** Our own updates have no outside source to fall behind. */
  function freshNow(): Freshness {
    const now = clock.now();
    if (now - ownFreshness.at > 30 * SECOND)
      ownFreshness = { at: now, freshness: { state: 'fresh', checkedAt: toInstant(now) } };
    return ownFreshness.freshness;
  }

  const views: Record<FeedSource, (point: LatLon | undefined) => FeedView> = {
    nws_office: (point) => officeView(offices, point && alerts.jurisdictionAt(point).office),
    nhc: () => hurricaneCenterView(storms),
    transport: (point) => transportView(evac, point),
    emergency_mgmt: (point) => emergencyView(alerts, counties, point),
    storm_center: () => ({
      area: 'all',
      inputs: [updates],
      items: () =>
        newestFirst((updates ?? []).map((update) => ({ ...update, source: 'storm_center', url: null }))),
      freshness: updates ? freshNow() : UNAVAILABLE,
    }),
  };

  const pages = new LRUCache<string, { inputs: unknown[]; reply: PreparedReply }>({
    maxSize: 24 * 2 ** 20,
    sizeCalculation: ({ reply }) => reply.size,
  });

  const schema = {
    summary: 'Items of one feed, or of all',
    querystring: FeedQuery,
    response: { 200: FeedReply },
  };
  api.get('/feeds', { schema }, ({ query }, reply) => {
    const { source, offset = 0, limit = PAGE_SIZE } = query;
    const point = pointOf(query);
    const view = source
      ? views[source](point)
      : mergedView(Object.values(views).map((viewAt) => viewAt(point)));
    const key = `${source} ${view.area} ${offset} ${limit}`;
    let page = pages.get(key);
    if (!page || !areSame(page.inputs, view.inputs)) {
      const items = view.items();
      page = {
        inputs: view.inputs,
        reply: new PreparedReply({ items: items.slice(offset, offset + limit), total: items.length }),
      };
      pages.set(key, page);
    }
    return page.reply.send(reply, view.freshness);
  });

  const updateFinder = (): UpdateFinder => standing.finderAt(clock.now());
  alerts.followUpdates(updateFinder);

  return {
    updateFinder,
    readStaffRecords(records) {
      const latest = latestUpdates(records);
      updates = latest.map(toFeedUpdate);
      standing.replace(latest, clock.now());
    },
  };
}
