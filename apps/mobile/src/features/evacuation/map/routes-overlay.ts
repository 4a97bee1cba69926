import type { Route } from '@storm/core/evac/features';
import type { ClosuresReply } from '@storm/core/evac/map-data';
import { stretchesIn, type EvacPack } from '@storm/core/situation/offline-pack';
import type { Scheme } from '@storm/design/tokens';
import { closureMarks } from '@storm/map-style/layers/closures';
import { tileSource } from '@storm/map-style/layers/evac-tiles';
import { byZoom, inksFor, labelPaint } from '@storm/map-style/layers/look';
import { geoJsonSource, type Expression, type Overlay } from '@storm/map-style/overlay';
import { SERVER_URL } from '@/data/api.ts';
import { selectOnMap } from '@/features/map-state/selection.ts';

export interface RoutesState {
  /** Drawn instead of the server's tiles. */
  pack: EvacPack | undefined;
  closed: ClosuresReply | undefined;
  /** The active place's own routes, which are also closed by a closure just over the county line. */
  nearby: readonly Route[] | undefined;
  selectedId: string | undefined;
}

export function routesOverlay(
  scheme: Scheme,
  { pack, closed, nearby = [], selectedId }: RoutesState,
): Overlay {
  const { route, shut, halo } = inksFor(scheme);
  const id = pack ? 'evac-saved-routes' : 'evac-routes';
  const from = { source: id, ...(!pack && { 'source-layer': 'routes' }), level: 'lines' as const };
  const saved =
    pack &&
    stretchesIn(pack).map(({ road, path }) => ({
      geometry: { type: 'LineString' as const, coordinates: path },
      properties: { ...road },
    }));
  const closedIds = new Set(
    [...(closed?.routes ?? []), ...nearby].flatMap(({ id, status }) => (status === 'closed' ? id : [])),
  );
  const isClosed: Expression = ['match', ['get', 'id'], ['none', ...closedIds], true, false];
  const width = (far: number, near: number): Expression => {
    const widened = (points: number): Expression => [
      'case',
      ['==', ['get', 'id'], selectedId ?? ''],
      points + 4,
      points,
    ];
    return byZoom(widened(far), widened(near));
  };
  const round = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const marks = closureMarks('evac-closures', closed?.closures ?? [], scheme);
  return {
    sources: {
      [id]: saved ? geoJsonSource(saved) : tileSource(SERVER_URL, 'routes'),
      [marks.layer.id]: marks.source,
    },
    layers: [
      {
        ...from,
        id: `${id}-casing`,
        type: 'line',
        pressable: true,
        layout: round,
        paint: { 'line-color': halo, 'line-width': width(2.5, 8) },
      },
      {
        ...from,
        id: `${id}-line`,
        type: 'line',
        filter: ['!', isClosed],
        layout: round,
        paint: { 'line-color': route, 'line-width': width(1.2, 4.5) },
      },
      {
        ...from,
        id: `${id}-closed`,
        type: 'line',
        filter: isClosed,
        paint: { 'line-color': shut, 'line-width': width(2, 4.5), 'line-dasharray': [1.5, 1] },
      },
      {
        ...from,
        id: `${id}-names`,
        type: 'symbol',
        minzoom: 9,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-size': 12,
          'text-offset': [0, -1.1],
        },
        paint: labelPaint(scheme),
      },
      { ...marks.layer, pressable: true },
    ],
    onPress(hits, point) {
      const hit = hits.find(({ name }) => name) ?? hits[0]!;
      selectOnMap({ kind: 'route', id: String(hit.id), properties: { ...hit, ...point } });
    },
  };
}
