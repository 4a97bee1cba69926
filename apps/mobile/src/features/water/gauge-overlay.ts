import { toPosition } from '@storm/core/geo/geometry';
import { floorTo, MINUTE } from '@storm/core/time';
import { isHighWater, rankOf } from '@storm/core/water/flood';
import type { GaugesReply } from '@storm/core/water/reply';
import { riverAt } from '@storm/core/water/river';
import { tideCategory } from '@storm/core/water/tide';
import { COLORS, type Scheme } from '@storm/design/tokens';
import { geoJsonSource, NO_OVERLAY, type Expression, type Overlay } from '@storm/map-style/overlay';
import { PALETTES } from '@storm/map-style/palette';
import { waterStrings } from '@storm/strings/water';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { selectOnMap, useMapSelection } from '@/features/map-state/selection.ts';
import { useScheme } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { FLOOD_TONES } from './flood-tag.tsx';
import { useGauges } from './water-data.ts';

const ID = 'gauges';

interface Look {
  scheme: Scheme;
  words: (typeof waterStrings)['en'];
  selectedId: string;
  now: number;
}

/** High water is a named triangle at every zoom. A low gauge is a dot, and one that says nothing is a hollow ring. */
function gaugeOverlay({ tides, rivers }: GaugesReply, { scheme, words, selectedId, now }: Look): Overlay {
  const [{ signs, link, outline, ink }, { halo, townName }] = [COLORS[scheme], PALETTES[scheme]];
  const gauges = [
    ...tides.map((tide) => {
      const category = tideCategory(tide, now);
      return { ...tide, name: tide.station, category, observedCategory: category };
    }),
    ...rivers.map((river) => riverAt(river, now)),
  ];
  const features = gauges.map(({ id, name, category, observedCategory, ...point }) => ({
    geometry: { type: 'Point' as const, coordinates: toPosition(point) },
    properties: {
      id,
      rank: rankOf(category),
      isHigh: isHighWater(category),
      color: signs[FLOOD_TONES[category]].face,
      name,
      status:
        category === observedCategory
          ? words.categories[category]
          : words.river.forecast(words.categories[category]),
    },
  }));
  const [isHigh, isUnknown]: [Expression, Expression] = [
    ['==', ['get', 'isHigh'], true],
    ['==', ['get', 'rank'], rankOf('unknown')],
  ];
  const from = { source: ID, level: 'marks' as const };
  return {
    sources: { [ID]: geoJsonSource(features) },
    layers: [
      {
        ...from,
        id: `${ID}-selected`,
        type: 'circle',
        filter: ['==', ['get', 'id'], selectedId],
        paint: {
          'circle-radius': 19,
          'circle-color': halo,
          'circle-stroke-color': link,
          'circle-stroke-width': 3,
        },
      },
      {
        ...from,
        id: `${ID}-low`,
        type: 'circle',
        pressable: true,
        filter: ['!', isHigh],
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 5, 2.5, 9, 6],
          'circle-color': ['case', isUnknown, halo, link],
          'circle-stroke-color': ['case', isUnknown, outline, halo],
          'circle-stroke-width': 2,
        },
      },
      {
        ...from,
        id: `${ID}-high`,
        type: 'symbol',
        pressable: true,
        filter: isHigh,
        layout: {
          'icon-image': 'triangle',
          'icon-size': ['interpolate', ['linear'], ['zoom'], 5, 0.55, 9, 1],
          'icon-allow-overlap': true,
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: { 'icon-color': ['get', 'color'], 'icon-halo-color': ink, 'icon-halo-width': 1.5 },
      },
      {
        ...from,
        id: `${ID}-names`,
        type: 'symbol',
        minzoom: 7,
        filter: isHigh,
        layout: {
          'text-field': ['get', 'status'],
          'text-size': 12,
          'text-anchor': 'top',
          'text-offset': [0, 1.3],
          'symbol-sort-key': ['-', ['get', 'rank']],
        },
        paint: { 'text-color': townName, 'text-halo-color': halo, 'text-halo-width': 1.5 },
      },
    ],
    nameOf: ([hit]) => String(hit!.name),
    onPress: ([hit]) => selectOnMap({ kind: 'gauge', id: String(hit!.id) }),
  };
}

export function useGaugeOverlay(): Overlay {
  const shown = useLayerShown('gauges');
  const { data } = useGauges(shown);
  const [scheme, words, selection] = [useScheme(), useStrings(waterStrings), useMapSelection()];
  const selectedId = selection?.kind === 'gauge' ? selection.id : '';
  const now = floorTo(useNow(), 5 * MINUTE);
  return useMemo(
    () => (shown && data ? gaugeOverlay(data, { scheme, words, selectedId, now }) : NO_OVERLAY),
    [shown, data, scheme, words, selectedId, now],
  );
}
