import { setImmediate as breathe } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Freshness } from '@storm/core/freshness';
import type { Order } from '@storm/core/orders/order';
import { MINUTE, toInstant } from '@storm/core/time';
import type { Context } from '../context.ts';
import { httpUrl, readEnv } from '../settings.ts';
import { IPAWS_RECENT, ipawsSource } from '../sources/ipaws/alerts.ts';
import { nwsAlertSource, type NwsAlerts } from '../sources/nws/alerts.ts';
import type { Watched } from '../sources/source.ts';
import { openZones } from '../zones/index.ts';
import { codeOf } from '../zones/zone.ts';
import type { Alerts } from './alerts.ts';
import type { Entry } from './ledger.ts';
import { routeAlerts } from './routes.ts';
import { Snapshot, type Ledgers } from './snapshot.ts';
import { StaffEntries } from './staff.ts';

export type * from './alerts.ts';

/** The national list is rebuilt every minute or so. One that stands still for this long is a stuck cache. */
const STUCK_AFTER_MS = 15 * MINUTE;

export async function serveAlerts(context: Context): Promise<Alerts> {
  const { clock, sources } = context;
  const { IPAWS_URL } = readEnv(context.env, { IPAWS_URL: httpUrl.default(IPAWS_RECENT) });
  // The thread outlives the wait between polls, so that no warning waits for one to start.
  const pool = context.workers<typeof import('./alerts.worker.ts')>('alerts', { idleMs: 2 * MINUTE });
  const zones = await openZones(context);
  const nws: Watched<NwsAlerts> = await sources.watch(
    nwsAlertSource(
      (reply) => pool.run('readAlertList', reply),
      () => ledgers().ipaws,
      context.settings.mode,
    ),
  );
  const ipaws: Watched<Entry[]> = await sources.watch(
    ipawsSource(
      IPAWS_URL,
      (reply) => pool.run('readIpawsFeed', reply),
      () => ledgers().nws,
    ),
  );
  const staff = new StaffEntries(zones.sketch);
  const listeners: (() => unknown)[] = [];
  let orders: readonly Order[] = [];
  let ended: ReadonlySet<string> = new Set();

  function ledgers(): Ledgers {
    return { nws: nws.value?.entries ?? [], ipaws: ipaws.value ?? [], staff: staff.all(), ended };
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
    await breathe();
    current();
    await breathe();
    await Promise.all(listeners.map((listener) => listener()));
  }

  async function takeNewMessages(): Promise<void> {
    // Nothing waits for outlines: when they come, they are announced in their turn.
    await Promise.all([announce(), breathe().then(() => zones.need(current().zonesNeeded))]);
  }

  function nwsFreshness(): Freshness {
    const { advancedAt = Infinity } = nws.value ?? {};
    const isStuck = clock.now() - advancedAt > STUCK_AFTER_MS && nws.freshness().state === 'fresh';
    return isStuck ? { state: 'stale', checkedAt: toInstant(advancedAt) } : nws.freshness();
  }

  zones.onChange(announce);
  nws.onChange(takeNewMessages);
  ipaws.onChange(takeNewMessages);
  if (snapshot.zonesNeeded.length) await zones.need(snapshot.zonesNeeded);

  const alerts: Alerts = {
    at(point) {
      const now = current();
      return now.hitsAt(point).map((hit) => now.alertOf(hit));
    },
    isPartialAt: (point) => current().isPartialAt(point),
    freshnessAt(...points) {
      const freshness = nwsFreshness();
      const isPartial =
        freshness.state !== 'unavailable' && points.some((point) => current().isPartialAt(point));
      // The time of the list's last check would let the answer pass for a current one.
      return isPartial ? { state: 'stale', checkedAt: null } : freshness;
    },
    active: () => current().active,
    endings: () => current().endings,
    ordersAt: (point) => current().ordersAt(point, clock.now()),
    freshness: (source = 'nws') => (source === 'nws' ? nwsFreshness() : ipaws.freshness()),
    isListedSince(time) {
      const { state, checkedAt } = nwsFreshness();
      return state === 'fresh' && checkedAt! >= time && (nws.value?.updated ?? Infinity) >= Date.parse(time);
    },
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
      if ((await staff.replace('orders', given.entered)) || endsOthers) await announce();
    },
    async setStaffAlerts(owner, given) {
      await staff.replace(owner, given);
      await announce();
    },
  };
  routeAlerts(context.api, current, () => orders, alerts);
  return alerts;
}
