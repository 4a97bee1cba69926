import { boundsOf, type Point } from '@storm/core/geo/geometry';
import { chanceLevel, type OutlookArea } from '@storm/core/storms/tropics';
import { CHANCE_PLATES, markOfArea } from '@storm/map-style/layers/storm-look';
import { geoJsonSource, type Overlay } from '@storm/map-style/overlay';
import { useMemo } from 'react';
import { useColors } from '@/ui/theme.ts';

function featuresOf({ geometry, position, chance7Day }: OutlookArea, index: number) {
  if (!geometry) return [];
  const [west, south, east, north] = boundsOf(geometry);
  const middle: Point = { type: 'Point', coordinates: [(west + east) / 2, (south + north) / 2] };
  const look = CHANCE_PLATES[chanceLevel(chance7Day)];
  const words = { letter: markOfArea(index), label: chance7Day === null ? '' : `${chance7Day}%` };
  return [
    { geometry, properties: { ...look } },
    { geometry: position ?? middle, properties: { ...look, ...words } },
  ];
}

/** The areas where a storm may form, lettered as in their list. Only the letters take a press: an area can cover Florida. */
export function useOutlookOverlay(areas: readonly OutlookArea[]): Overlay {
  const { ink, surface } = useColors();
  return useMemo((): Overlay => {
    const source = 'storm-outlook';
    const mark = { source, level: 'marks', filter: ['has', 'letter'] } satisfies Partial<
      Overlay['layers'][0]
    >;
    return {
      sources: { [source]: geoJsonSource(areas.flatMap(featuresOf)) },
      layers: [
        {
          id: 'storm-outlook-area',
          source,
          level: 'ground',
          type: 'fill',
          paint: {
            'fill-color': ['get', 'face'],
            'fill-opacity': ['interpolate', ['linear'], ['zoom'], 4.5, 0.3, 6.3, 0],
          },
        },
        {
          id: 'storm-outlook-edge',
          source,
          level: 'lines',
          type: 'line',
          // Close in, a dashed edge would pass for a watch.
          maxzoom: 6.3,
          paint: { 'line-color': ['get', 'face'], 'line-width': 2, 'line-dasharray': [2, 1.2] },
        },
        {
          ...mark,
          id: 'storm-outlook-mark',
          pressable: true,
          type: 'circle',
          paint: {
            'circle-radius': 9,
            'circle-color': ['get', 'face'],
            'circle-stroke-color': surface,
            'circle-stroke-width': 1.5,
          },
        },
        {
          ...mark,
          id: 'storm-outlook-letter',
          type: 'symbol',
          layout: { 'text-field': ['get', 'letter'], 'text-size': 12, 'text-allow-overlap': true },
          paint: { 'text-color': ['get', 'ink'] },
        },
        {
          ...mark,
          id: 'storm-outlook-chance',
          type: 'symbol',
          layout: {
            'text-field': ['get', 'label'],
            'text-size': 13,
            'text-anchor': 'top',
            'text-offset': [0, 0.9],
            'text-allow-overlap': true,
          },
          paint: { 'text-color': ink, 'text-halo-color': surface, 'text-halo-width': 1.5 },
        },
      ],
    };
  }, [areas, ink, surface]);
}
