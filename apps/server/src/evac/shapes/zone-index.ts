import { compareZones } from '@storm/core/evac/zones';
import {
  boundsAround,
  boundsOf,
  contains,
  crossesEastOf,
  edgesIn,
  edgesMeet,
  nearestOn,
  toLatLon,
  type Area,
  type Bounds,
  type Edge,
  type Position,
} from '@storm/core/geo/geometry';
import { HALF_CELL_DEGREES, isRounded, type LatLon } from '@storm/core/geo/point';
import { pointsBeside } from '@storm/core/geo/probes';
import type Flatbush from 'flatbush';
import type { ShapeRow } from '../fdem/shapes.ts';
import { STEPS_PER_DEGREE } from '../fdem/steps.ts';
import { bandAt, bandsOf, type Bands } from './bands.ts';
import { inSteps, packShapes, treeOf, type Shapes } from './shapes.ts';

export type Zone = Pick<ShapeRow, 'name' | 'county'>;

/** Its labels are in the order of leaving, so the lowest one wins where zones overlap. */
export type ZoneShapes = Shapes<Zone> & Bands & { countiesWithGaps: Zone['county'][] };

export function packZones(eachRow: () => Iterable<ShapeRow>): ZoneShapes {
  const keyOf = ({ name, county }: Zone): string => `${county}|${name}`;
  const zones = new Map<string, Zone>();
  const gaps = new Set<Zone['county']>();
  for (const { name, county, parts } of eachRow()) {
    if (parts.length) zones.set(keyOf({ name, county }), { name, county });
    else gaps.add(county);
  }
  const labels = [...zones.values()].sort((a, b) => compareZones(a.name, b.name));
  const places = new Map(labels.map((zone, place) => [keyOf(zone), place]));
  const shapes = packShapes(labels, function* () {
    for (const row of eachRow())
      for (const paths of row.parts) yield { label: places.get(keyOf(row))!, paths };
  });
  return { ...shapes, ...bandsOf(shapes), countiesWithGaps: [...gaps] };
}

function cellAround({ lat, lon }: LatLon): Area {
  const [west, east] = [lon - HALF_CELL_DEGREES, lon + HALF_CELL_DEGREES];
  const [south, north] = [lat - HALF_CELL_DEGREES, lat + HALF_CELL_DEGREES];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
      ],
    ],
  };
}

const middleOf = ([west, south, east, north]: Bounds): LatLon => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

/** A city can hold 100,000 edges of one zone. This many, from all over, show the zone and what lies beside it. */
const MOST_EDGES_PER_ZONE = 128;

function spreadOf(edges: Edge[]): Edge[] {
  const stride = Math.ceil(edges.length / MOST_EDGES_PER_ZONE);
  return edges.filter((_, index) => index % stride === 0);
}

/** Answers from the zones' full geometry. */
export class ZoneIndex {
  readonly shapes: ZoneShapes;
  /** Those whose every zone is here. */
  readonly counties: ReadonlySet<string | null>;
  readonly #tree: Flatbush;
  readonly #overAreas = new WeakMap<Area, Zone[]>();

  constructor(shapes: ZoneShapes) {
    this.shapes = shapes;
    this.counties = new Set(
      shapes.labels.map(({ county }) => county).filter((county) => !shapes.countiesWithGaps.includes(county)),
    );
    this.#tree = treeOf(shapes);
  }

  /** The zone that counts at exactly this point. */
  zoneAt(point: LatLon): Zone | undefined {
    return this.shapes.labels[this.#labelAt(point)];
  }

  /** A place's zones, first to leave first. A rounded point has all that count somewhere in its cell. */
  zonesAt(point: LatLon): Zone[] {
    if (isRounded(point)) return this.#zonesIn(cellAround(point));
    const zone = this.zoneAt(point);
    return zone ? [zone] : [];
  }

  /** The zones that count somewhere in a convex area such as a town's, first to leave first. */
  zonesOver(area: Area): Zone[] {
    if (!this.#overAreas.has(area)) this.#overAreas.set(area, this.#zonesIn(area));
    return this.#overAreas.get(area)!;
  }

  /** The first to leave of the zones whose outline comes within `km`. */
  zoneCloseTo(point: LatLon, km: number): Zone | undefined {
    const { labels, labelOf } = this.shapes;
    const box = inSteps(boundsAround(point, km));
    let first = labels.length;
    for (const shape of this.#tree.search(...box)) {
      if (labelOf[shape]! >= first) continue;
      const outline = { type: 'MultiLineString' as const, coordinates: this.#edgesIn(shape, ...box) };
      if (nearestOn(outline, point).distanceKm <= km) first = labelOf[shape]!;
    }
    return labels[first];
  }

  /** One past the last label where there is no zone. */
  #labelAt({ lat, lon }: LatLon): number {
    const { labels, labelOf } = this.shapes;
    const x = lon * STEPS_PER_DEGREE;
    const y = lat * STEPS_PER_DEGREE;
    let first = labels.length;
    for (const shape of this.#tree.search(x, y, x, y)) {
      if (labelOf[shape]! < first && this.#contains(shape, x, y)) first = labelOf[shape]!;
    }
    return first;
  }

  /** The zone changes only across an outline, so looking beside each one finds even the thinnest strip. */
  #zonesIn(area: Area): Zone[] {
    const { labels, labelOf } = this.shapes;
    const bounds = boundsOf(area);
    const [box, border] = [inSteps(bounds), edgesIn(area, bounds)];
    const isInArea = (edge: Edge): boolean =>
      contains(area, toLatLon(edge[0])) || border.some((side) => edgesMeet(edge, side));
    const [x, y] = [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];
    const outlines = new Map<number, Edge[]>();
    let beneath = labels.length;
    for (const shape of this.#tree.search(...box)) {
      const [label, edges] = [labelOf[shape]!, this.#edgesIn(shape, ...box).filter(isInArea)];
      if (edges.length) outlines.set(label, outlines.get(label)?.concat(edges) ?? edges);
      else if (label < beneath && this.#contains(shape, x, y)) beneath = label;
    }

    // A zone that holds the whole area hides every later one.
    const showing = [...outlines].filter(([label]) => label < beneath);
    const edges = showing.flatMap(([, own]) => spreadOf(own));
    const found = new Set<number>();
    const cutters = [...border, ...edges];
    for (const edge of edges) {
      for (const point of pointsBeside(edge, cutters)) {
        if (contains(area, point)) found.add(this.#labelAt(point));
      }
      if ((!labels[beneath] || found.has(beneath)) && showing.every(([label]) => found.has(label))) break;
    }
    // An outline that only grazes the area has no side within it.
    if (!found.size) found.add(this.#labelAt(middleOf(bounds)));
    return [...found].sort((a, b) => a - b).flatMap((label) => labels[label] ?? []);
  }

  #bandAt(shape: number, y: number): number {
    const { boxes, firstBands } = this.shapes;
    return firstBands[shape]! + bandAt(boxes, shape, firstBands[shape + 1]! - firstBands[shape]!, y);
  }

  /** The even-odd rule, which has an answer for outlines that cross themselves too. */
  #contains(shape: number, x: number, y: number): boolean {
    const { coords, bandStarts, runs } = this.shapes;
    const band = this.#bandAt(shape, y);
    let inside = false;
    for (let run = bandStarts[band]!; run < bandStarts[band + 1]!; run += 2) {
      for (let i = runs[run]!, end = runs[run + 1]!; i < end; i += 2) {
        if (crossesEastOf(x, y, coords[i]!, coords[i + 1]!, coords[i + 2]!, coords[i + 3]!)) inside = !inside;
      }
    }
    return inside;
  }

  #edgesIn(shape: number, west: number, south: number, east: number, north: number): Edge[] {
    const { coords, bandStarts, runs } = this.shapes;
    const positionAt = (i: number): Position => [
      coords[i]! / STEPS_PER_DEGREE,
      coords[i + 1]! / STEPS_PER_DEGREE,
    ];
    const edges: Edge[] = [];
    const end = bandStarts[this.#bandAt(shape, north) + 1]!;
    for (let run = bandStarts[this.#bandAt(shape, south)]!; run < end; run += 2) {
      for (let i = runs[run]!; i < runs[run + 1]!; i += 2) {
        if (Math.max(coords[i]!, coords[i + 2]!) < west || Math.min(coords[i]!, coords[i + 2]!) > east)
          continue;
        edges.push([positionAt(i), positionAt(i + 2)]);
      }
    }
    return edges;
  }
}
