import { byUrgency } from '@storm/core/alerts/alert';
import {
  AlertBrief,
  alongTheWay,
  CORRIDOR_KM,
  corridorBetween,
  type DriveReport,
  type Milestone,
} from '@storm/core/evac/drive';
import { standingOrders } from '@storm/core/evac/plain-answer';
import { combineFreshness } from '@storm/core/freshness';
import { boundsAround } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { countyAt } from '@storm/florida/county-outlines';
import type { ActiveAlert } from '../alerts/index.ts';
import { derived } from '../derived.ts';
import { BoxIndex } from '../zones/box-index.ts';
import { isWithin } from '../zones/outline-distance.ts';
import { ordersAt, zoneAt, type Facts } from './reporter.ts';

const mattersOnTheRoad = ({ alert }: ActiveAlert): boolean =>
  alert.level !== 'advisory' && !['marine', 'rip-current', 'fire-weather'].includes(alert.hazard);

const roadAlertsOf = derived(
  (active: readonly ActiveAlert[]) => new BoxIndex(active.filter(mattersOnTheRoad), ({ bounds }) => bounds),
);

/** Each event once, at the first milestone from which it is within reach. */
function alertsAlong(corridor: Milestone[], active: readonly ActiveAlert[]): DriveReport['alerts'] {
  const met = new Map<string, { entry: ActiveAlert; alongKm: number }>();
  for (const milestone of corridor) {
    for (const entry of roadAlertsOf(active).touching(boundsAround(milestone, CORRIDOR_KM))) {
      if (met.has(entry.alert.eventKey)) continue;
      if (!entry.areas.some((area) => isWithin(CORRIDOR_KM, area, milestone))) continue;
      met.set(entry.alert.eventKey, { entry, alongKm: Math.round(milestone.alongKm) });
    }
  }
  return [...met.values()]
    .sort((a, b) => byUrgency(a.entry.alert, b.entry.alert))
    .map(({ entry, alongKm }) => ({ ...AlertBrief.parse(entry.alert), alongKm }));
}

export function driveBetween(facts: Facts, start: LatLon, end: LatLon): DriveReport {
  const { clock, layers, surge } = facts;
  const corridor = corridorBetween(start, end);
  const [county, alerts] = [countyAt(end), facts.alerts.at(end)];
  const zone = zoneAt(facts, end, county);
  const [weather, roads] = [facts.alerts.freshnessAt(...corridor), layers.roadsFreshness()];
  const orders = standingOrders(ordersAt(facts, end, county), zone.zoneLetter ?? undefined, clock.now());
  return {
    destination: {
      county: county?.name ?? null,
      zone,
      surge: surge.answerAt(end, { alerts, zone }, clock.now()),
      alerts: alerts.map((alert) => AlertBrief.parse(alert)),
      hasOrder: orders.some(({ lifts }) => !lifts),
    },
    alerts: alertsAlong(corridor, facts.alerts.active()),
    closures: alongTheWay(
      corridor,
      layers.roadEvents().filter(({ kind }) => kind === 'closure'),
    ),
    sources: {
      alerts: weather.state,
      orders: facts.alerts.freshness('emergency_mgmt').state,
      closures: roads.state,
    },
    freshness: combineFreshness([weather, roads]),
  };
}
