import { toPosition } from '@storm/core/geo/geometry';
import { clusterStrikes, type StrikeCluster } from '@storm/core/lightning/clusters';
import { STRIKE_LIFETIME_MS, type LightningStrike } from '@storm/core/lightning/strike';
import { MINUTE } from '@storm/core/time';
import { geoJsonSource, NO_OVERLAY } from '@storm/map-style/overlay';
import type { Expression, Overlay, OverlayLayer, Source } from '@storm/map-style/overlay';
import { lightningStrings } from '@storm/strings/lightning';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { selectOnMap, useMapSelection } from '@/features/map-state/selection.ts';
import { useShowsPresent } from '@/features/radar/shows-present.ts';
import { useStrings } from '@/ui/wording.ts';
import { useLightning } from './lightning.ts';

/** The same in both schemes, since they lie on the radar's colours and not on the land. */
export const STRIKE_COLORS = { other: '#FFFFFF', positive: '#FF7AD9', edge: '#14181C' };

/** Up to each zoom, strikes are gathered in squares of this size. Past the last, each is drawn by itself. */
const CLUSTERS = [
  { belowZoom: 5, degrees: 0.8 },
  { belowZoom: 6, degrees: 0.4 },
  { belowZoom: 7, degrees: 0.2 },
  { belowZoom: 8, degrees: 0.08 },
];
const SINGLE_FROM_ZOOM = CLUSTERS.at(-1)!.belowZoom;

/** Minutes since 1970 are small enough for the map's arithmetic. */
const minuteOf = (time: number): number => Math.floor(time / MINUTE);

function sourceOf(strikes: readonly LightningStrike[]): Source {
  const feature = ({ newest, count, ...point }: StrikeCluster, fromZoom: number, belowZoom: number) => ({
    geometry: { type: 'Point' as const, coordinates: toPosition(point) },
    properties: {
      id: newest.id,
      isPositive: newest.polarity === 'positive',
      minute: minuteOf(Date.parse(newest.time)),
      count,
      fromZoom,
      belowZoom,
    },
  });
  return geoJsonSource([
    ...CLUSTERS.flatMap(({ belowZoom, degrees }, band) =>
      clusterStrikes(strikes, degrees).map((each) =>
        feature(each, CLUSTERS[band - 1]?.belowZoom ?? 0, belowZoom),
      ),
    ),
    ...strikes.map((newest) => feature({ ...newest, count: 1, newest }, SINGLE_FROM_ZOOM, 99)),
  ]);
}

const AT_THIS_ZOOM: Expression[] = [
  ['>=', ['zoom'], ['get', 'fromZoom']],
  ['<', ['zoom'], ['get', 'belowZoom']],
];

function layerOf(kind: 'other' | 'positive', nowMinute: number): OverlayLayer {
  const age: Expression = ['-', nowMinute, ['get', 'minute']];
  const lifetime = STRIKE_LIFETIME_MS / MINUTE;
  const opacity: Expression = ['interpolate', ['linear'], age, 2, 1, 10, 0.55, lifetime, 0.2];
  const isPositive = kind === 'positive';
  return {
    id: `lightning-${kind}`,
    source: 'lightning',
    level: 'marks',
    pressable: true,
    type: 'symbol',
    filter: ['all', ['==', ['get', 'isPositive'], isPositive], ...AT_THIS_ZOOM, ['<=', age, lifetime]],
    layout: {
      'icon-image': isPositive ? 'plus' : 'bolt',
      'icon-size': ['step', ['get', 'count'], 0.5, 5, 0.6, 25, 0.72],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      'symbol-sort-key': ['get', 'minute'],
    },
    paint: {
      'icon-color': STRIKE_COLORS[kind],
      'icon-halo-color': STRIKE_COLORS.edge,
      'icon-halo-width': 1,
      'icon-opacity': opacity,
    },
  };
}

/** A ring around the strike whose sheet is open. */
const markOf = (id: string): OverlayLayer => ({
  id: 'lightning-mark',
  source: 'lightning',
  level: 'marks',
  type: 'circle',
  filter: ['all', ['==', ['get', 'id'], id], ...AT_THIS_ZOOM],
  paint: {
    'circle-radius': 13,
    'circle-color': STRIKE_COLORS.edge,
    'circle-stroke-color': STRIKE_COLORS.other,
    'circle-stroke-width': 2.5,
  },
});

/** Strikes that fade with age. A positive one is a plus sign, and any other a bolt. Clusters are larger. */
export function useLightningOverlay(): Overlay {
  const enabled = useLayerShown('lightning');
  const isPresent = useShowsPresent();
  const strikes = useLightning({ enabled }).data?.strikes;
  const minute = minuteOf(useNow());
  const [{ title }, selection] = [useStrings(lightningStrings), useMapSelection()];
  const markedId = selection?.kind === 'strike' ? selection.id : undefined;
  const source = useMemo(() => enabled && strikes && sourceOf(strikes), [enabled, strikes]);
  return useMemo(() => {
    if (!source || !isPresent) return NO_OVERLAY;
    return {
      sources: { lightning: source },
      layers: [
        ...(markedId ? [markOf(markedId)] : []),
        layerOf('other', minute),
        layerOf('positive', minute),
      ],
      yields: true,
      nameOf: () => title,
      onPress: ([hit]) => selectOnMap({ kind: 'strike', id: String(hit!.id), properties: hit }),
    };
  }, [source, minute, isPresent, markedId, title]);
}
