import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { UpdateFinder } from '@storm/core/feeds/place-update';
import type { LatLon } from '@storm/core/geo/point';
import type { Order } from '@storm/core/orders/order';
import type { CountyRecovery } from '@storm/core/recovery/public-notice';
import { isCovered } from '@storm/florida/coverage';
import type { Context } from '../runtime/context.ts';
import { openZones } from '../zones/index.ts';
import { codeOf } from '../zones/zone.ts';
import type { Alerts } from './alerts.ts';
import { doubted, watchFeeds } from './feeds.ts';
import type { Finding } from './replies.ts';
import { routeAlerts } from './routes.ts';
import { Snapshot, type Ledgers } from './snapshot.ts';
import { StaffEntries } from './staff.ts';

export type * from './alerts.ts';

const noUpdates: UpdateFinder = () => [];

export async function serveAlerts(context: Context): Promise<Alerts> {
  const { clock } = context;
  const zones = await openZones(context);
  const feeds = await watchFeeds(context);
  const staff = new StaffEntries(zones.sketch);
  const listeners: (() => unknown)[] = [];
  let orders: readonly Order[] = [];
  let readRecovery = (): readonly CountyRecovery[] => [];
  let readUpdates = (): UpdateFinder => noUpdates;
  let ended: ReadonlySet<string> = new Set();

  function ledgers(): Ledgers {
    return { ...feeds.ledgers(), staff: staff.all, ended };
  }

  let snapshot = new Snapshot(ledgers(), zones, clock.now());
  let isOutdated = false;

  function current(): Snapshot {
    if (isOutdated || !snapshot.isGoodAt(clock.now()))
      snapshot = new Snapshot(ledgers(), zones, clock.now(), snapshot);
    isOutdated = false;
    return snapshot;
  }

  /** Every read sees the change from the first line on. The pauses let requests in between the steps. */
  async function announce(): Promise<void> {
    isOutdated = true;
    await yieldToEventLoop();
    current();
    await yieldToEventLoop();
    await Promise.all(listeners.map((listener) => listener()));
  }

  async function takeNewMessages(): Promise<void> {
    // Nothing waits for outlines: when they come, they are announced in their turn.
    await Promise.all([announce(), yieldToEventLoop().then(() => zones.need(current().zonesNeeded))]);
  }

  function findAt(now: Snapshot, point: LatLon): Finding {
    const where = zones.locate(point);
    const [hits, isUnread] = [now.hitsAt(where), feeds.unreadArea('nws').holds(where)];
    // The outer marine zones reach a little beyond our map of what is covered.
    return {
      hits,
      isUnread,
      partial: isUnread || now.lacksOutlinesAt(where),
      isCovered: hits.length > 0 || isCovered(point),
    };
  }

  function isPartialAt(point: LatLon): boolean {
    const where = zones.locate(point);
    return current().lacksOutlinesAt(where) || feeds.unreadArea('nws').holds(where);
  }

  zones.onChange(announce);
  feeds.onChange(takeNewMessages);
  if (snapshot.zonesNeeded.length) await zones.need(snapshot.zonesNeeded);

  const alerts: Alerts = {
    at(point) {
      const now = current();
      return now.hitsAt(zones.locate(point)).map((hit) => now.alertOf(hit));
    },
    isPartialAt,
    isCoveredAt: (point) => isCovered(point) || findAt(current(), point).isCovered,
    freshnessAt: (...points) => doubted(feeds.freshness(), points.some(isPartialAt)),
    localFreshnessAt(...points) {
      const unread = feeds.unreadArea('emergency_mgmt');
      return doubted(
        feeds.freshness('emergency_mgmt'),
        !unread.isEmpty && points.some((point) => unread.holds(zones.locate(point))),
      );
    },
    floridaFreshness: (source) => doubted(feeds.freshness(source), feeds.unreadArea(source).touchesFlorida),
    active: () => current().active,
    endings: () => current().endings,
    freshness: feeds.freshness,
    isListedSince: feeds.isListedSince,
    isCatchingUp: feeds.isCatchingUp,
    isMissing: (eventKey) => current().missing.has(eventKey) && feeds.freshness().state === 'fresh',
    localGapUntil: feeds.localGapUntil,
    unread: feeds.unread,
    problems: feeds.problems,
    jurisdictionAt(point) {
      const where = zones.locate(point);
      const zone = where.zone('forecast') ?? undefined;
      return {
        county: where.county,
        forecastZone: zone && codeOf(zone),
        office: zone && zones.get(zone)?.outline?.office,
      };
    },
    onChange: (listener) => void listeners.push(listener),
    localMessages: () => current().local.all,
    async setOrders(given) {
      if (!isDeepStrictEqual(given.orders, orders)) orders = [...given.orders];
      const endsOthers = !isDeepStrictEqual(given.ended, ended);
      if (endsOthers) [ended, isOutdated] = [new Set(given.ended), true];
      if ((await staff.replace(given.entered)) || endsOthers) await announce();
    },
    followRecovery: (read) => void (readRecovery = read),
    followUpdates: (read) => void (readUpdates = read),
  };
  routeAlerts(context.api, {
    alerts,
    feeds,
    current,
    orders: () => orders,
    recovery: () => readRecovery(),
    updates: () => readUpdates(),
    findAt,
  });
  return alerts;
}
