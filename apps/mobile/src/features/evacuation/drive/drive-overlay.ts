import { toPosition, type Position } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { mainLegs, milestonesOf, type Itinerary } from '@storm/core/roads/itinerary';
import { milestoneAt } from '@storm/core/roads/milestones';
import type { Scheme } from '@storm/design/tokens';
import { closureMarks } from '@storm/map-style/layers/closures';
import { inksFor, labelPaint } from '@storm/map-style/layers/look';
import { geoJsonSource, type Overlay } from '@storm/map-style/overlay';

const ID = 'evac-drive';

const pointAt = (point: LatLon) => ({ type: 'Point' as const, coordinates: toPosition(point) });

/** The highways as a solid line with their names. The local streets at each end, which we do not know, are dotted. */
export function driveOverlay(scheme: Scheme, itinerary: Itinerary, from: LatLon, to: LatLon): Overlay {
  const { route, halo } = inksFor(scheme);
  const { line, legs, closures } = itinerary;
  const milestones = milestonesOf(itinerary, from, to);
  const streets: Position[][] = legs.length
    ? [
        [toPosition(from), line.coordinates[0]!],
        [line.coordinates.at(-1)!, toPosition(to)],
      ]
    : [[toPosition(from), toPosition(to)]];
  const names = mainLegs(itinerary).map(({ road, alongKm, km }) => ({
    geometry: pointAt(milestoneAt(milestones, alongKm + km / 2)),
    properties: { name: road },
  }));
  const stroke = {
    type: 'line',
    level: 'lines',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  const marks = closureMarks(`${ID}-closures`, closures, scheme);
  return {
    sources: {
      [ID]: geoJsonSource(legs.length ? [{ geometry: line }] : []),
      [`${ID}-streets`]: geoJsonSource([{ geometry: { type: 'MultiLineString', coordinates: streets } }]),
      [`${ID}-names`]: geoJsonSource(names),
      [`${ID}-end`]: geoJsonSource([{ geometry: pointAt(to) }]),
      [marks.layer.id]: marks.source,
    },
    layers: [
      { ...stroke, id: `${ID}-casing`, source: ID, paint: { 'line-color': halo, 'line-width': 8 } },
      { ...stroke, id: `${ID}-line`, source: ID, paint: { 'line-color': route, 'line-width': 4.5 } },
      {
        ...stroke,
        id: `${ID}-streets`,
        source: `${ID}-streets`,
        paint: { 'line-color': route, 'line-width': 3, 'line-dasharray': [0.1, 2] },
      },
      {
        id: `${ID}-names`,
        source: `${ID}-names`,
        type: 'symbol',
        level: 'marks',
        layout: { 'text-field': ['get', 'name'], 'text-size': 14 },
        paint: { ...labelPaint(scheme), 'text-color': route, 'text-halo-width': 3 },
      },
      {
        id: `${ID}-end`,
        source: `${ID}-end`,
        type: 'symbol',
        level: 'marks',
        layout: { 'icon-image': 'diamond', 'icon-allow-overlap': true },
        paint: { 'icon-color': route, 'icon-halo-color': halo, 'icon-halo-width': 1.5 },
      },
      marks.layer,
    ],
  };
}
