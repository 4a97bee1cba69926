import type { StormWinds } from '@storm/core/evac/findings';
import { shelterCallsIn } from '@storm/core/evac/shelter-call';
import type { LatLon } from '@storm/core/geo/point';
import { AlertBrief, type Facts } from '@storm/core/situation/facts';
import { besideOrders } from '@storm/core/situation/known';
import { categoryToCome, couldAffect } from '@storm/core/storms/forecast-impact';
import type { Storm } from '@storm/core/storms/storm';
import type { Alerts } from '../alerts/index.ts';
import type { Counties } from '../counties/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Feeds } from '../feeds/index.ts';
import type { Orders } from '../orders/index.ts';
import type { Recovery } from '../recovery/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Storms } from '../storms/index.ts';

export interface Subjects {
  clock: Clock;
  alerts: Alerts;
  storms: Storms;
  evac: Evac;
  orders: Orders;
  recovery: Recovery;
  counties: Counties;
  feeds: Feeds;
}

const HURRICANE_KT = 64;

/** The winds that are here already, or else those that leave the least time. */
function firstWinds(storms: Storm[]): StormWinds | null {
  const coming = storms.flatMap(({ name, impact, trackPoints }): StormWinds | [] => {
    if (!impact || impact.phase === 'passed') return [];
    const { from = null, until = null } = impact.winds[34] ?? {};
    return {
      stormName: name,
      isHurricane: trackPoints.some(({ windKt }) => windKt >= HURRICANE_KT),
      category: categoryToCome(impact),
      mayHaveBegun: impact.phase === 'winds',
      from,
      until,
      prepareBy: impact.prepareBy,
    };
  });
  const byDeadline = coming
    .filter(({ prepareBy }) => prepareBy)
    .sort((a, b) => a.prepareBy!.localeCompare(b.prepareBy!));
  return coming.find(({ mayHaveBegun }) => mayHaveBegun) ?? byDeadline[0] ?? null;
}

export function factsAt(subjects: Subjects, point: LatLon): Facts {
  const { clock, alerts, storms, evac, orders, recovery } = subjects;
  const location = evac.locate(point);
  const { county, nearCounties, zone } = location;
  const isNear = (name: string): boolean => name === county || nearCounties.includes(name);
  const own = orders.all().filter(({ counties }) => counties.some(isNear));
  const all = alerts.at(point);
  const stormsThere = storms.at(point);
  const hasOldForecast = stormsThere.some(
    ({ impact }) => impact?.phase === 'outdated' && couldAffect(impact),
  );
  const others = besideOrders(all, own);
  return {
    ...location,
    isCovered: alerts.isCoveredAt(point),
    surge: evac.surge.answerAt(point, { alerts: all, zone }, clock.now()),
    alerts: others.map((alert) => AlertBrief.parse(alert)),
    shelterCalls: shelterCallsIn(others),
    orders: own,
    ordersMissingBefore: alerts.localGapUntil(),
    winds: firstWinds(stormsThere),
    recovery: recovery.all().filter((each) => isNear(each.county)),
    updates: subjects.feeds.updateFinder()(point),
    contacts: subjects.counties.all().get(county ?? '') ?? null,
    sources: {
      alerts: alerts.freshnessAt(point).state,
      orders: alerts.localFreshnessAt(point).state,
      storms: hasOldForecast ? 'stale' : storms.freshness().state,
    },
  };
}
