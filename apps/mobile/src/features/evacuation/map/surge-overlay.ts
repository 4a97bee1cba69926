import type { SurgeFeature } from '@storm/core/evac/map-data';
import type { Scheme } from '@storm/design/tokens';
import { byZoom, labelPaint, SURGE_COLORS } from '@storm/map-style/layers/look';
import { geoJsonSource, type Expression, type Overlay } from '@storm/map-style/overlay';
import { formatFeet } from '@storm/strings/evacuation-answer';
import { selectOnMap } from '@/features/map-state/selection.ts';

const ID = 'evac-surge';

const is = (product: SurgeFeature['product']): Expression => ['==', ['get', 'product'], product];
const COLOR: Expression = [
  'case',
  is('warning'),
  SURGE_COLORS.warning,
  is('watch'),
  SURGE_COLORS.watch,
  SURGE_COLORS.peak,
];

export function surgeOverlay(scheme: Scheme, areas: readonly SurgeFeature[]): Overlay {
  const features = areas.map(({ id, product, peak, geometry }) => ({
    geometry,
    properties: {
      id,
      product,
      isArea: geometry.type.endsWith('Polygon'),
      feet: peak ? formatFeet(peak) : '',
    },
  }));
  const edge = { source: ID, type: 'line', level: 'lines', layout: { 'line-join': 'round' } } as const;
  return {
    sources: { [ID]: geoJsonSource(features) },
    layers: [
      {
        id: `${ID}-fill`,
        source: ID,
        type: 'fill',
        level: 'radar',
        pressable: true,
        filter: ['==', ['get', 'isArea'], true],
        paint: { 'fill-color': COLOR, 'fill-opacity': 0.35 },
      },
      {
        ...edge,
        id: `${ID}-watch`,
        filter: is('watch'),
        paint: { 'line-color': COLOR, 'line-width': 1.5, 'line-dasharray': [3, 2] },
      },
      {
        ...edge,
        id: `${ID}-warning`,
        filter: is('warning'),
        paint: { 'line-color': COLOR, 'line-width': byZoom(0.8, 2) },
      },
      {
        ...edge,
        id: `${ID}-coast`,
        pressable: true,
        filter: ['==', ['get', 'isArea'], false],
        paint: { 'line-color': COLOR, 'line-width': byZoom(3, 8) },
      },
      {
        id: `${ID}-feet`,
        source: ID,
        type: 'symbol',
        level: 'marks',
        filter: is('peak'),
        layout: { 'text-field': ['get', 'feet'], 'text-size': 14, 'text-padding': 18 },
        paint: labelPaint(scheme),
      },
    ],
    onPress: (hits) => selectOnMap({ kind: 'surge', id: hits.map(({ id }) => id).join(' ') }),
  };
}
