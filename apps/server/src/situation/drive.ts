import { byUrgency } from '@storm/core/alerts/alert';
import {
  alongTheWay,
  CORRIDOR_KM,
  corridorBetween,
  type DriveReport,
  type Milestone,
} from '@storm/core/situation/drive';
import { combineFreshness } from '@storm/core/freshness';
import { boundsAround } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { AlertBrief } from '@storm/core/situation/facts';
import { situationOf } from '@storm/core/situation/situation';
import type { ActiveAlert } from '../alerts/index.ts';
import { derived } from '../runtime/derived.ts';
import { BoxIndex } from '../zones/box-index.ts';
import { isWithin } from '../zones/outline-distance.ts';
import { factsAt, type Subjects } from './facts.ts';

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

export function driveBetween(subjects: Subjects, start: LatLon, end: LatLon): DriveReport {
  const {
    clock,
    alerts,
    evac: { layers },
  } = subjects;
  const corridor = corridorBetween(start, end);
  const [weather, roads] = [alerts.freshnessAt(...corridor), layers.roadsFreshness()];
  const there = factsAt(subjects, end);
  const { order } = situationOf(there, { isGeneralArea: false, household: {} }, clock.now());
  return {
    destination: { ...there, hasOrder: order.decidedBy !== undefined },
    alerts: alertsAlong(corridor, alerts.active()),
    closures: alongTheWay(
      corridor,
      layers.roadEvents().filter(({ kind }) => kind === 'closure'),
    ),
    sources: {
      alerts: weather.state,
      orders: alerts.freshness('emergency_mgmt').state,
      closures: roads.state,
    },
    freshness: combineFreshness([weather, roads]),
  };
}
