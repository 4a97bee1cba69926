import { combineFreshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import type { DestinationFacts, DriveReport } from '@storm/core/situation/drive';
import type { ActiveAlert } from '../../alerts/index.ts';
import { derived } from '../../runtime/derived.ts';
import type { Subjects } from '../facts.ts';
import { RoadAlerts } from './road-alerts.ts';
import { routerFor } from './router.ts';

/** Outlines go missing by whole zones, which no drive crosses in fewer milestones than this. */
const MILESTONES_PER_CHECK = 5;

const roadAlertsOf = derived((active: readonly ActiveAlert[]) => new RoadAlerts(active));

export function driveBetween(subjects: Subjects, start: LatLon, destination: DestinationFacts): DriveReport {
  const {
    alerts,
    evac: { layers },
  } = subjects;
  const end = destination.point;
  const { itinerary, milestones } = routerFor(layers.routeStatuses()).drive(start, end);
  const weather = alerts.freshnessAt(end, ...milestones.filter((_, at) => at % MILESTONES_PER_CHECK === 0));
  const roads = layers.roadsFreshness();
  return {
    ...itinerary,
    destination,
    alerts: roadAlertsOf(alerts.active()).along(milestones),
    sources: {
      alerts: weather.state,
      orders: alerts.freshness('emergency_mgmt').state,
      closures: roads.state,
    },
    freshness: combineFreshness([weather, roads]),
  };
}
