import { compareZones } from '@storm/core/evac/zones';
import { boundsAround, crossesEastOf, nearestOn, type Position } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type Flatbush from 'flatbush';
import type { ShapeRow } from '../../sources/fdem/shapes.ts';
import { STEPS_PER_DEGREE } from '../../sources/fdem/steps.ts';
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

/** Answers from the zones' full geometry. */
export class ZoneIndex {
  readonly shapes: ZoneShapes;
  /** Those whose every zone is here. */
  readonly counties: ReadonlySet<string | null>;
  readonly #tree: Flatbush;

  constructor(shapes: ZoneShapes) {
    this.shapes = shapes;
    this.counties = new Set(
      shapes.labels.map(({ county }) => county).filter((county) => !shapes.countiesWithGaps.includes(county)),
    );
    this.#tree = treeOf(shapes);
  }

  zoneAt({ lat, lon }: LatLon): Zone | undefined {
    const { labels, labelOf } = this.shapes;
    const x = lon * STEPS_PER_DEGREE;
    const y = lat * STEPS_PER_DEGREE;
    let first = labels.length;
    for (const shape of this.#tree.search(x, y, x, y)) {
      if (labelOf[shape]! < first && this.#contains(shape, x, y)) first = labelOf[shape]!;
    }
    return labels[first];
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

  #edgesIn(shape: number, west: number, south: number, east: number, north: number): Position[][] {
    const { coords, bandStarts, runs } = this.shapes;
    const positionAt = (i: number): Position => [
      coords[i]! / STEPS_PER_DEGREE,
      coords[i + 1]! / STEPS_PER_DEGREE,
    ];
    const edges: Position[][] = [];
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
