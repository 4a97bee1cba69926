import type { RoadEvent } from '@storm/core/evac/features';
import { toLatLon } from '@storm/core/geo/geometry';
import { isSameRoad } from '@storm/core/roads/closures';
import { Router } from '@storm/core/roads/router';
import { positionAt } from '@storm/core/roads/ways';
import { countyAt } from '@storm/florida/county-outlines';
import { highways } from '@storm/florida/highways';
import type { RouteStatuses } from '../../evac/route-statuses.ts';
import { derived } from '../../runtime/derived.ts';

/** Staff close a road in a whole county, so their closure stands on each of its stretches there. */
function staffClosures(statuses: RouteStatuses): RoadEvent[] {
  return statuses.closedByStaff().flatMap(({ id, name, county, note, updatedAt }) =>
    highways()
      .ways.filter(({ road }) => isSameRoad(road, name))
      .map((way) => toLatLon(positionAt(way, way.km / 2)))
      .filter((middle) => countyAt(middle)?.name === county)
      .map((middle) => ({
        ...middle,
        id,
        kind: 'closure',
        road: name,
        direction: null,
        county,
        description: `${name} is closed in ${county} County. ${note ?? ''}`.trim(),
        updatedAt,
      })),
  );
}

export const routerFor = derived(
  (statuses: RouteStatuses) =>
    new Router(highways(), [...statuses.standingClosures(), ...staffClosures(statuses)]),
);
