import type { StormCell } from '@storm/core/cells/cell';
import { centreAt, courseOf, TRACK_MS } from '@storm/core/cells/path';
import { isStrong, signsOf, type CellSign } from '@storm/core/cells/signs';
import { toPosition, type Geometry } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Language } from '@storm/core/language';
import type { Colors } from '@storm/design/tokens';
import { geoJsonSource, NO_OVERLAY } from '@storm/map-style/overlay';
import type { Expression, IconName, Overlay, OverlayLayer, Properties } from '@storm/map-style/overlay';
import { cellStrings } from '@storm/strings/cells';
import { formatClock } from '@storm/strings/format';
import { mapStrings } from '@storm/strings/map';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { language as chosenLanguage } from '@/data/preferences.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { selectOnMap, useMapSelection } from '@/features/map-state/selection.ts';
import { useShowsPresent } from '@/features/radar/shows-present.ts';
import { useColors } from '@/ui/theme.ts';
import { hasCellId, useCells } from './cells.ts';

type Part = 'outline' | 'track' | 'tick' | 'tip' | 'centre';

const SIGN_ICONS: Record<CellSign, IconName> = { rotation: 'tornado', hail: 'triangle', wind: 'diamond' };
/** Detail comes with zoom, so that a stormy afternoon does not bury the state in lines. */
const FROM_ZOOM = {
  selected: { centre: 0, track: 0, outline: 0 },
  strong: { centre: 5, track: 6, outline: 8 },
  ordinary: { centre: 7, track: 7, outline: 9 },
};

const pointAt = (point: LatLon): Geometry => ({ type: 'Point', coordinates: toPosition(point) });

function featuresOf(cell: StormCell, isSelected: boolean, language: Language) {
  const zooms = FROM_ZOOM[isSelected ? 'selected' : isStrong(cell) ? 'strong' : 'ordinary'];
  const feature = (part: Part, fromZoom: number, geometry: Geometry, more?: Properties) => ({
    geometry,
    properties: { id: cell.id, part, fromZoom, isSelected, ...more },
  });
  const signs = signsOf(cell);
  const features = [
    feature('outline', zooms.outline, cell.outline),
    feature('centre', zooms.centre, pointAt(cell), {
      icon: signs[0] ? SIGN_ICONS[signs[0]] : '',
      radius: signs[0] ? 10 : isStrong(cell) ? 7 : 4.5,
      label: signs[0] ? cellStrings[language].signs[signs[0]] : '',
    }),
  ];
  const course = courseOf(cell);
  if (!course) return features;
  const times = [1, 2, 3, 4].map((quarter) => Date.parse(cell.observedAt) + (quarter * TRACK_MS) / 4);
  const path = times.map((time) => centreAt(cell, time));
  return [
    ...features,
    feature('track', zooms.track, { type: 'LineString', coordinates: [cell, ...path].map(toPosition) }),
    ...path.map((point, at) =>
      feature(at === path.length - 1 ? 'tip' : 'tick', zooms.track, pointAt(point), {
        heading: course.headingDegrees,
        label: isSelected ? formatClock(times[at]!, {}) : '',
      }),
    ),
  ];
}

function layersFor({ ink, surface }: Colors): OverlayLayer[] {
  const of = (name: string, ...parts: Part[]) => ({
    id: `cells-${name}`,
    source: 'cells',
    level: 'marks' as const,
    filter: [
      'all',
      ['match', ['get', 'part'], parts, true, false],
      ['>=', ['zoom'], ['get', 'fromZoom']],
    ] as Expression,
  });
  const width = (usual: number): Expression => ['case', ['get', 'isSelected'], usual + 1.25, usual];
  return [
    {
      ...of('outline', 'outline'),
      level: 'lines',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': ink, 'line-width': width(1), 'line-opacity': 0.8 },
    },
    {
      ...of('track-edge', 'track'),
      level: 'lines',
      type: 'line',
      paint: { 'line-color': surface, 'line-width': width(3.5), 'line-opacity': 0.7 },
    },
    {
      ...of('track', 'track'),
      level: 'lines',
      type: 'line',
      paint: { 'line-color': ink, 'line-width': width(1.5) },
    },
    { ...of('tick', 'tick'), type: 'circle', paint: { 'circle-color': ink, 'circle-radius': width(2.25) } },
    {
      ...of('tip', 'tip'),
      type: 'symbol',
      layout: {
        'icon-image': 'arrow',
        'icon-size': 0.5,
        'icon-rotate': ['get', 'heading'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: { 'icon-color': ink, 'icon-halo-color': surface, 'icon-halo-width': 0.75 },
    },
    {
      ...of('mark', 'centre'),
      type: 'circle',
      paint: {
        'circle-radius': ['+', ['get', 'radius'], 6],
        'circle-opacity': 0,
        'circle-stroke-color': ink,
        'circle-stroke-width': ['case', ['get', 'isSelected'], 3, 0],
      },
    },
    {
      ...of('centre', 'centre'),
      pressable: true,
      type: 'circle',
      paint: {
        'circle-radius': ['get', 'radius'],
        'circle-color': ink,
        'circle-stroke-color': surface,
        'circle-stroke-width': width(1.5),
      },
    },
    {
      ...of('label', 'centre', 'tick', 'tip'),
      type: 'symbol',
      minzoom: 6.5,
      layout: {
        'text-field': ['get', 'label'],
        'text-size': 12,
        'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
        'text-radial-offset': ['case', ['==', ['get', 'part'], 'centre'], 1.3, 0.7],
        'text-max-width': 20,
      },
      paint: { 'text-color': ink, 'text-halo-color': surface, 'text-halo-width': 1.5 },
    },
    {
      ...of('sign', 'centre'),
      type: 'symbol',
      layout: { 'icon-image': ['get', 'icon'], 'icon-size': 0.55, 'icon-allow-overlap': true },
      paint: { 'icon-color': surface },
    },
  ];
}

/** The ordinary cells are fetched only while they can be drawn. The strong ones stay on the map meanwhile. */
function useCellsToDraw(enabled: boolean, drawsOrdinary: boolean): StormCell[] {
  const strong = useCells({ enabled, strongOnly: true });
  const all = useCells({ enabled: enabled && drawsOrdinary });
  const isAsNew =
    all.freshness.state === 'fresh' || (all.freshness.checkedAt ?? '') >= (strong.freshness.checkedAt ?? '');
  return drawsOrdinary && isAsNew ? all.cells : strong.cells;
}

/** Each storm with its worst sign, and its track with a mark every 15 minutes. */
export function useCellOverlay(zoom = 0): Overlay {
  const enabled = useLayerShown('cells');
  const isPresent = useShowsPresent();
  const [colors, language, selection] = [useColors(), useAtomValue(chosenLanguage.atom), useMapSelection()];
  const selectedId = selection?.kind === 'cell' ? selection.id : undefined;
  const drawsOrdinary = zoom >= FROM_ZOOM.ordinary.centre || selectedId !== undefined;
  const cells = useCellsToDraw(enabled, drawsOrdinary);
  return useMemo(() => {
    if (!enabled || !isPresent) return NO_OVERLAY;
    const features = cells.flatMap((cell) => featuresOf(cell, hasCellId(cell, selectedId), language));
    return {
      sources: { cells: geoJsonSource(features) },
      layers: layersFor(colors),
      yields: true,
      nameOf: () => mapStrings[language].sheets.cell,
      onPress: ([hit]) => selectOnMap({ kind: 'cell', id: String(hit!.id) }),
    };
  }, [enabled, isPresent, cells, selectedId, colors, language]);
}
