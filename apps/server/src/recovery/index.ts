import { isDeepStrictEqual } from 'node:util';
import { ORDERS_KEPT_MS } from '@storm/core/orders/fold';
import { isToLeave } from '@storm/core/orders/standing';
import { kindOf } from '@storm/core/orders/summary';
import type { CountyRecovery, PublicNotice } from '@storm/core/recovery/public-notice';
import { floorTo, MINUTE, SECOND, toInstant } from '@storm/core/time';
import { COUNTIES, type County } from '@storm/florida/counties';
import type { Alerts } from '../alerts/index.ts';
import type { Orders } from '../orders/index.ts';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import type { FollowsStaff } from '../runtime/staff-records.ts';
import { ignoreOutage } from '../runtime/store/unavailable.ts';
import type { Storms } from '../storms/index.ts';
import { countyNotices, type PlacedNotice } from './county-notices.ts';
import { STORM_END_MIGRATIONS, StormEnds } from './storm-ends.ts';

export type RecoveryRecords = { 'public-notice': PlacedNotice & { author: string } };

/** The one owner of public notices, and of when a storm left each county. It answers from memory. */
export interface Recovery extends FollowsStaff<RecoveryRecords> {
  /** The same array until something in it changes. */
  all(): readonly CountyRecovery[];
}

type Uses = { alerts: Alerts; storms: Storms; orders: Orders };

export async function serveRecovery(
  { clock, jobs, store }: Context,
  { alerts, storms, orders }: Uses,
): Promise<Recovery> {
  const ends = new StormEnds(await store.tables('recovery', STORM_END_MIGRATIONS));
  const fromCounties = derived(countyNotices);
  let fromStaff: PlacedNotice[] = [];
  let latest: CountyRecovery[] = [];

  /**
   * A server that first starts after a storm has seen no warning end. With no storm ahead, a county that had ordered
   * people out shows it by keeping them out, or by letting them all back.
   */
  function toldOfEnd(county: County, notices: PublicNotice[]): number | undefined {
    const own = orders
      .all()
      .filter(({ counties, isIncident }) => counties.includes(county.name) && !isIncident);
    if (!own.some(({ directives }) => directives.some(isToLeave))) return undefined;
    const isKnown = alerts.freshness().state === 'fresh' && storms.freshness().state === 'fresh';
    if (!isKnown || storms.at(county).some(({ impact }) => impact?.prepareBy)) return undefined;
    const isAllLifted = kindOf(own[0]!) === 'lift' && !orders.standingIn(county.name).length;
    const word =
      notices.findLast(({ reentry }) => reentry === 'closed') ?? (isAllLifted ? own[0] : undefined);
    return word && Date.parse(word.issuedAt);
  }

  function recoveryOf(county: County, placed: PlacedNotice[], now: number): CountyRecovery | [] {
    const notices = placed
      .filter(({ counties, notice }) => counties.includes(county.name) && now < Date.parse(notice.endsAt))
      .map(({ notice }) => notice)
      .sort((a, b) => b.issuedAt.localeCompare(a.issuedAt));
    const warnedAt = ends.lastWarnedAt(county.name) ?? -Infinity;
    const endedAt = ends.isWarned(county.name)
      ? undefined
      : now < warnedAt + ORDERS_KEPT_MS
        ? warnedAt
        : toldOfEnd(county, notices);
    if (!endedAt && !notices.length) return [];
    return { county: county.name, stormEndedAt: endedAt ? toInstant(endedAt) : null, notices };
  }

  const allOf = derived((..._inputs: unknown[]) => {
    ends.note(alerts.active(), clock.now());
    const placed = [...fromCounties(orders.received()), ...fromStaff];
    const all = COUNTIES.flatMap((county) => recoveryOf(county, placed, clock.now()));
    if (!isDeepStrictEqual(all, latest)) latest = all;
    return latest;
  });
  const all = (): readonly CountyRecovery[] =>
    allOf(
      alerts.active(),
      alerts.freshness().state,
      storms.all(),
      storms.freshness().state,
      orders.received(),
      orders.all(),
      fromStaff,
      floorTo(clock.now(), 10 * SECOND),
    );

  await ends.sync().catch(ignoreOutage);
  alerts.onChange(() => ends.note(alerts.active(), clock.now()));
  jobs.every('storm-ends', MINUTE, () => {
    ends.note(alerts.active(), clock.now());
    return ends.sync();
  });
  alerts.followRecovery(all);

  return { all, readStaffRecords: (records) => void (fromStaff = records.all('public-notice')) };
}
