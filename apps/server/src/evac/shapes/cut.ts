import { positionIn, type Tile } from '@storm/core/geo/tile';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { TILE_ZOOMS, type TileLayer } from '@storm/core/evac/map-data';
import { PACK_STEPS_PER_DEGREE, type EvacPack } from '@storm/core/situation/offline-pack';
import { encodePath } from '@storm/core/evac/path-codec';
import type { Road } from '@storm/core/evac/routes';
import { zoneRank } from '@storm/core/evac/zones';
import type { Area, Bounds, Position } from '@storm/core/geo/geometry';
import type { Feature } from 'geojson';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { inSteps, treeOf, unpack, type Shapes } from './shapes.ts';
import type { Zone } from './zone-index.ts';

const EXTENT = 4096;

/** In units of `EXTENT`: how far past its edges a tile reaches, and how far an outline may stray. */
interface Cut {
  buffer: number;
  tolerance: number;
}

function boundsOf(tile: Tile, buffer: number): Bounds {
  const [west, north] = positionIn(tile, -buffer / EXTENT, -buffer / EXTENT);
  const [east, south] = positionIn(tile, 1 + buffer / EXTENT, 1 + buffer / EXTENT);
  return [west, south, east, north];
}

/** The shapes that touch a tile, clipped and simplified, each tagged with its label. The lowest label is last. */
function cut(
  shapes: Shapes<unknown>,
  type: 'Polygon' | 'MultiLineString',
  tile: Tile,
  how: Cut,
): LegacyFeature[] {
  const within = boundsOf(tile, how.buffer);
  // Thinned on the way out, or a tile of the whole state would unpack millions of positions.
  const finestDegrees = (how.tolerance * 360) / 2 ** tile.z / EXTENT;
  const features = treeOf(shapes)
    .search(...inSteps(within))
    .sort((a, b) => shapes.labelOf[b]! - shapes.labelOf[a]!)
    .flatMap((shape): Feature | [] => {
      const paths = unpack(shapes, shape, { finestDegrees, within });
      const least = type === 'Polygon' ? 4 : 2;
      if (paths[0]!.length < least) return [];
      const coordinates = paths.filter((path) => path.length >= least);
      return {
        type: 'Feature',
        geometry: { type, coordinates },
        properties: { label: shapes.labelOf[shape] },
      };
    });
  // geojson-vt leaves its last zoom unsimplified.
  const options = { ...how, extent: EXTENT, maxZoom: tile.z + 1, indexMaxZoom: 0 };
  return (
    new GeoJSONVT({ type: 'FeatureCollection', features }, options).getTile(tile.z, tile.x, tile.y)
      ?.features ?? []
  );
}

const labelOf = ({ tags }: LegacyFeature): number => tags!.label as number;

export type TileRequest = { tile: Tile } & (
  | { layer: Extract<TileLayer, 'zones'>; shapes: Shapes<Zone> }
  | { layer: Extract<TileLayer, 'routes'>; shapes: Shapes<Road> }
);

export function vectorTile({ layer, shapes, tile }: TileRequest): Uint8Array {
  // The last zoom is also drawn enlarged, down to single streets.
  const how = { buffer: 64, tolerance: tile.z === TILE_ZOOMS.max ? 1 : 5 };
  const features = cut(shapes, layer === 'zones' ? 'Polygon' : 'MultiLineString', tile, how).map(
    (feature) => {
      const { county, ...label } = shapes.labels[labelOf(feature)]!;
      const tags = {
        ...label,
        ...(county && { county }),
        ...(layer === 'zones' && { rank: zoneRank(label.name) }),
      };
      return { ...feature, tags };
    },
  );
  return fromGeojsonVt({ [layer]: { features } }, { version: 2, extent: EXTENT });
}

/** A pack is one tile of the last zoom and its eight neighbours: 13 km across, true to about 5 m. */
const PACK_CUT: Cut = { buffer: EXTENT, tolerance: 3 };

export function zonesForPack({
  shapes,
  tile,
}: {
  shapes: Shapes<Zone>;
  tile: Tile;
}): Pick<EvacPack, 'bounds' | 'zones'> {
  const encoded = (ring: [number, number][]): number[] =>
    encodePath(
      ring.map(([x, y]) => positionIn(tile, x / EXTENT, y / EXTENT)),
      PACK_STEPS_PER_DEGREE,
    );
  const zones = new Map<string, number[][][]>();
  for (const feature of cut(shapes, 'Polygon', tile, PACK_CUT).reverse()) {
    const { name } = shapes.labels[labelOf(feature)]!;
    if (!zones.has(name)) zones.set(name, []);
    if (feature.type === 3) zones.get(name)!.push(feature.geometry.map(encoded));
  }
  return {
    bounds: boundsOf(tile, PACK_CUT.buffer),
    zones: [...zones].map(([name, polygons]) => ({ name, polygons })),
  };
}

/** About 30 m. */
const AREA_FINEST_DEGREES = 0.0003;

/** The zones with these labels as one area. An island too small to be thinned keeps its whole outline. */
export function areaOfZones({ shapes, labels }: { shapes: Shapes<Zone>; labels: number[] }): Area {
  const coordinates: Position[][][] = [];
  shapes.labelOf.forEach((label, shape) => {
    if (!labels.includes(label)) return;
    const [outer, ...holes] = unpack(shapes, shape, { finestDegrees: AREA_FINEST_DEGREES });
    coordinates.push([
      outer!.length > 4 ? outer! : unpack(shapes, shape)[0]!,
      ...holes.filter((hole) => hole.length > 4),
    ]);
  });
  return { type: 'MultiPolygon', coordinates };
}
