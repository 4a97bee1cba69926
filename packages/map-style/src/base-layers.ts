import type { LineLayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { IS_HIGHWAY, IS_MAIN_ROAD, IS_STREET, type OnlineTiles } from './online-tiles.ts';
import type { Expression, Layer } from './overlay.ts';
import type { Palette } from './palette.ts';

export const BUNDLED_SOURCE = 'base';
export const ONLINE_SOURCE = 'base-online';

/** Further out, the bundled map is as good, so watching the weather costs no tiles. */
const ONLINE_FROM_ZOOM = 9;
/** The bundled coast stays under the online one while that loads, until its error of 200 m or so would show. */
const BUNDLED_COAST_TO_ZOOM = 11;

/** The base map in three sheets, for the weather to be slid between. */
export interface BaseLayers {
  fills: Layer[];
  lines: Layer[];
  names: Layer[];
}

/** Takes zooms and values by turns. */
const byZoom = (...stops: number[]): Expression =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as Expression;
const kindIs = (...kinds: string[]): Expression => ['match', ['get', 'kind'], kinds, true, false];

const WIDTHS = {
  coast: byZoom(3, 0.4, 7, 0.7, 11, 1),
  highway: byZoom(5, 0.4, 8, 1.1, 12, 2.4, 17, 9),
  road: byZoom(7, 0.4, 9, 0.9, 12, 1.8, 17, 9),
  street: byZoom(11, 0.4, 14, 1.4, 17, 7),
};

const stroke = (
  color: string,
  width: Expression,
): Pick<LineLayerSpecification, 'type' | 'layout' | 'paint'> => ({
  type: 'line',
  layout: { 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width },
});

type Lettering = Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'>;

const townNames = (palette: Palette, size: Expression, rank: Expression): Lettering => ({
  type: 'symbol',
  layout: {
    'text-field': ['get', 'name'],
    'text-size': size,
    'text-max-width': 8,
    'text-padding': 5,
    // A name steps aside for a marker on its town.
    'text-variable-anchor': ['center', 'bottom', 'top', 'left', 'right'],
    'text-radial-offset': 1.1,
    'symbol-sort-key': rank,
  },
  paint: { 'text-color': palette.townName, 'text-halo-color': palette.halo, 'text-halo-width': 1.3 },
});

const roadNames = (palette: Palette, name: Expression): Lettering => ({
  type: 'symbol',
  layout: { 'text-field': name, 'text-size': 11, 'symbol-placement': 'line', 'symbol-spacing': 380 },
  paint: { 'text-color': palette.roadName, 'text-halo-color': palette.halo, 'text-halo-width': 1.3 },
});

function bundledLayers(palette: Palette, givesWay: boolean): BaseLayers {
  const of = (...kinds: string[]) => ({ source: BUNDLED_SOURCE, filter: kindIs(...kinds) });
  const untilOnline = { maxzoom: givesWay ? ONLINE_FROM_ZOOM : 24 };
  const fill = (kind: string, color: string): Layer => ({
    id: `base-${kind}`,
    type: 'fill',
    ...of(kind),
    maxzoom: givesWay ? BUNDLED_COAST_TO_ZOOM : 24,
    paint: { 'fill-color': color },
  });
  // The first towns to be named stay the largest as the map is zoomed in.
  const sizeFrom = (zoom: number): Expression => ['case', ['<=', ['get', 'fromZoom'], zoom], 14, 12];
  return {
    fills: [fill('sea', palette.water), fill('land', palette.land), fill('lake', palette.water)],
    lines: [
      {
        id: 'base-counties',
        ...of('county'),
        minzoom: 6,
        maxzoom: 12,
        ...stroke(palette.county, byZoom(6, 0.6, 10, 1.2)),
      },
      { id: 'base-roads', ...of('road'), minzoom: 7.5, ...untilOnline, ...stroke(palette.road, WIDTHS.road) },
      {
        id: 'base-highways',
        ...of('highway'),
        minzoom: 5.5,
        ...untilOnline,
        ...stroke(palette.highway, WIDTHS.highway),
      },
      { id: 'base-states', ...of('state'), maxzoom: 12, ...stroke(palette.state, byZoom(3, 0.5, 8, 1.4)) },
      { id: 'base-coast', ...of('land', 'lake'), ...untilOnline, ...stroke(palette.coast, WIDTHS.coast) },
    ],
    names: [
      {
        id: 'base-road-names',
        ...of('highway', 'road'),
        minzoom: 8,
        ...untilOnline,
        ...roadNames(palette, ['get', 'name']),
      },
      {
        id: 'base-towns',
        source: BUNDLED_SOURCE,
        filter: ['all', kindIs('town'), ['<=', ['get', 'fromZoom'], ['zoom']]],
        ...untilOnline,
        ...townNames(palette, ['step', ['zoom'], 12, 6, sizeFrom(5), 9, sizeFrom(7)], ['get', 'rank']),
      },
    ],
  };
}

function onlineLayers(palette: Palette, { layers, isTown, townRank }: OnlineTiles): BaseLayers {
  const of = (layer: string, minzoom = ONLINE_FROM_ZOOM) => ({
    source: ONLINE_SOURCE,
    'source-layer': layer,
    minzoom,
  });
  return {
    fills: [
      { id: 'online-water', type: 'fill', ...of(layers.water), paint: { 'fill-color': palette.water } },
      {
        id: 'online-buildings',
        type: 'fill',
        ...of(layers.building, 14),
        paint: { 'fill-color': palette.building },
      },
    ],
    lines: [
      {
        id: 'online-streets',
        ...of(layers.road, 11),
        filter: IS_STREET,
        ...stroke(palette.road, WIDTHS.street),
      },
      { id: 'online-roads', ...of(layers.road), filter: IS_MAIN_ROAD, ...stroke(palette.road, WIDTHS.road) },
      {
        id: 'online-highways',
        ...of(layers.road),
        filter: IS_HIGHWAY,
        ...stroke(palette.highway, WIDTHS.highway),
      },
      { id: 'online-coast', ...of(layers.water), ...stroke(palette.county, WIDTHS.coast) },
    ],
    names: [
      {
        id: 'online-road-names',
        ...of(layers.roadName, 12),
        ...roadNames(palette, ['coalesce', ['get', 'name'], ['get', 'ref']]),
      },
      {
        id: 'online-towns',
        ...of(layers.town),
        filter: isTown,
        ...townNames(palette, byZoom(9, 12, 13, 15), townRank),
      },
    ],
  };
}

export function baseLayers(palette: Palette, online: OnlineTiles | undefined): BaseLayers {
  const bundled = bundledLayers(palette, online !== undefined);
  if (!online) return bundled;
  const detail = onlineLayers(palette, online);
  return {
    fills: [...bundled.fills, ...detail.fills],
    lines: [...bundled.lines, ...detail.lines],
    names: [...bundled.names, ...detail.names],
  };
}
