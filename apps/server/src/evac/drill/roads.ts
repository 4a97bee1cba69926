import { nearestOn, pathsOf, toLatLon, toPosition, type Position } from '@storm/core/geo/geometry';
import { MINUTE } from '@storm/core/time';
import { baseMapFeatures } from '@storm/florida/base-map';
import { countyAt } from '@storm/florida/county-outlines';
import type { Feature, MultiLineString } from 'geojson';
import type { Scene } from '../../drill/scene.ts';
import type { Stage } from '../../drill/stages.ts';

/** The base map's numbered highways, a row for each segment as in the state's layer. */
export function routeRows(): Feature<MultiLineString>[] {
  return baseMapFeatures().flatMap(({ geometry, properties }) => {
    if ((properties.kind !== 'highway' && properties.kind !== 'road') || !properties.name) return [];
    const segments = pathsOf(geometry).flatMap((path) =>
      path.slice(1).map((end, index) => [path[index]!, end]),
    );
    return segments.flatMap((segment): Feature<MultiLineString> | [] => {
      const [county, next] = segment.map((position) => countyAt(toLatLon(position)));
      if (!county || !next) return [];
      return {
        type: 'Feature',
        geometry: { type: 'MultiLineString', coordinates: [segment] },
        properties: { NAME: properties.name, NAMELSAD: `${county.name} County` },
      };
    });
  });
}

const EVENTS = [
  [
    'I-275',
    27.62,
    -82.655,
    'Pinellas',
    'closure',
    'Sunshine Skyway Bridge closed in both directions for high winds.',
  ],
  [
    'US 41',
    26.94,
    -82.055,
    'Charlotte',
    'closure',
    'US 41 closed at the Peace River for water over the road.',
  ],
  ['I-4', 28.034, -82.142, 'Hillsborough', 'crash', 'Crash on I-4 East near Plant City. Right lane blocked.'],
  ['I-75', 29.187, -82.185, 'Marion', 'congestion', 'Heavy evacuation traffic on I-75 North at Ocala.'],
] as const;

/** Roads jam while people leave, and close from the first wind until they may return. */
const LASTS: Record<(typeof EVENTS)[number][4], [from: Stage, until: Stage]> = {
  closure: ['outer-bands', 'return'],
  crash: ['orders', 'landfall'],
  congestion: ['orders', 'landfall'],
};

/** Rows of the transportation department's event layer, each moved onto its road. */
export function eventRows(routes: Feature<MultiLineString>[], scene: Scene): Feature[] {
  return EVENTS.flatMap(([highway, lat, lon, county, type, description], index): Feature | [] => {
    const [from, until] = LASTS[type];
    if (!scene.hasReached(from) || scene.hasReached(until)) return [];
    const paths = routes
      .filter(({ properties }) => properties?.NAME === highway)
      .flatMap(({ geometry }) => geometry.coordinates);
    const { point } = nearestOn(
      { type: 'MultiLineString', coordinates: paths as Position[][] },
      { lat, lon },
    );
    const datalastupdatedat = scene.timeOf(from) - (index + 1) * 12 * MINUTE;
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toPosition(point) },
      properties: {
        id: index + 1,
        descriptionen: `DRILL: ${description}`,
        type,
        status: 'active',
        county,
        highway,
        datalastupdatedat,
      },
    };
  });
}
