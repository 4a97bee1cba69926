import { toPosition } from '@storm/core/geo/geometry';
import { isHighWater, rankOf, type FloodCategory } from '@storm/core/water/flood';
import type { GaugeMark } from '@storm/core/water/gauges';
import { COLORS, type Scheme, type Tone } from '@storm/design/tokens';
import type { waterStrings } from '@storm/strings/water';
import { geoJsonSource, type Expression, type Overlay } from '../overlay.ts';
import { captionOf, inksFor, labelPaint, selectionRing } from './look.ts';

const ID = 'gauges';

/** Low water gets no green: it is no all-clear. */
export const FLOOD_TONES: Record<FloodCategory, Tone> = {
  unknown: 'unknown',
  no_flooding: 'plain',
  action: 'watch',
  minor: 'work',
  moderate: 'warning',
  major: 'emergency',
};

type Words = (typeof waterStrings)['en'];

/** "Minor flooding", or that it is forecast. */
export const gaugeStatus = ({ category, observedCategory }: GaugeMark, words: Words): string =>
  category === observedCategory
    ? words.categories[category]
    : words.river.forecast(words.categories[category]);

/** High water is a named triangle at every zoom. A low gauge is a dot, and one that says nothing is a hollow ring. */
export function gaugesOverlay(
  scheme: Scheme,
  {
    gauges,
    words,
    selectedId,
  }: { gauges: readonly GaugeMark[]; words: Words; selectedId: string | undefined },
): Overlay {
  const [{ signs, link, outline, ink }, { halo }] = [COLORS[scheme], inksFor(scheme)];
  const features = gauges.map((gauge) => ({
    geometry: { type: 'Point' as const, coordinates: toPosition(gauge) },
    properties: {
      id: gauge.id,
      rank: rankOf(gauge.category),
      isHigh: isHighWater(gauge.category),
      color: signs[FLOOD_TONES[gauge.category]].face,
      name: gauge.name,
      status: gaugeStatus(gauge, words),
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
      selectionRing(ID, selectedId, scheme),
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
        layout: { ...captionOf('status', 1.3), 'symbol-sort-key': ['-', ['get', 'rank']] },
        paint: labelPaint(scheme),
      },
    ],
    nameOf: ([hit]) => String(hit!.name),
  };
}
