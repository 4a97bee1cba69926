import { contains, boundsOf, pathsOf, type Position } from '@storm/core/geo/geometry';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@storm/core/geo/point';
import { COUNTIES, type County } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import type { Feature } from 'geojson';

const ZONED_COUNTIES = COUNTIES.filter(({ name }) =>
  [
    'Citrus',
    'Hernando',
    'Pasco',
    'Pinellas',
    'Hillsborough',
    'Manatee',
    'Sarasota',
    'Charlotte',
    'Lee',
  ].includes(name),
);

/** How far inland each made-up zone reaches. */
const REACH_KM = { A: 1.3, B: 2.4, C: 3.6, D: 5, E: 6.5 };
const ROW_DEGREES = 0.002;
const SHORE_EVERY_DEGREES = 0.003;

type Span = [west: number, east: number];
type Edge = [Position, Position];

const edgesOf = (county: County): Edge[] =>
  pathsOf(outlineOf(county)).flatMap((ring) => ring.slice(1).map((end, index): Edge => [ring[index]!, end]));

/** Points along those edges of a county that have no county on one side. */
function shoreOf(county: County): Position[] {
  const neighbours = COUNTIES.filter(
    ({ lat, lon }) => Math.hypot(lat - county.lat, lon - county.lon) < 1.2,
  ).map(outlineOf);
  const isWater = (lon: number, lat: number): boolean =>
    !neighbours.some((outline) => contains(outline, { lat, lon }));
  return edgesOf(county).flatMap(([[x, y], [endX, endY]]) => {
    const [dx, dy] = [endX - x, endY - y];
    const length = Math.hypot(dx, dy);
    const hasWaterBeside = [1, -1].some((side) =>
      isWater(
        x + dx / 2 - (side * dy * ROW_DEGREES) / length,
        y + dy / 2 + (side * dx * ROW_DEGREES) / length,
      ),
    );
    const count = hasWaterBeside ? Math.ceil(length / SHORE_EVERY_DEGREES) : 0;
    return Array.from({ length: count }, (_, step): Position => [
      x + (dx * step) / count,
      y + (dy * step) / count,
    ]);
  });
}

function landAt(lat: number, edges: Edge[]): Span[] {
  const crossings = edges
    .filter(([a, b]) => a[1] > lat !== b[1] > lat)
    .map(([a, b]) => a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]))
    .sort((a, b) => a - b);
  return crossings.flatMap((west, index): Span[] => (index % 2 ? [] : [[west, crossings[index + 1]!]]));
}

/** The parts of a line of latitude that lie within `km` of the shore. */
function nearShoreAt(lat: number, shore: Position[], km: number): Span[] {
  const reach = km / KM_PER_DEGREE;
  const chords = shore
    .filter(([, y]) => Math.abs(y - lat) < reach)
    .map(([x, y]): Span => {
      const half = Math.sqrt(reach ** 2 - (y - lat) ** 2) / Math.cos(lat * RADIANS_PER_DEGREE);
      return [x - half, x + half];
    })
    .sort((a, b) => a[0] - b[0]);
  const merged: Span[] = [];
  for (const chord of chords) {
    const last = merged.at(-1);
    if (last && chord[0] <= last[1]) last[1] = Math.max(last[1], chord[1]);
    else merged.push(chord);
  }
  return merged;
}

const common = (these: Span[], those: Span[]): Span[] =>
  these
    .flatMap((a) => those.map((b): Span => [Math.max(a[0], b[0]), Math.min(a[1], b[1])]))
    .filter(([west, east]) => west < east);

function gapsIn(spans: Span[]): Span[] {
  return [...spans, [180, 180]].map(([west], index): Span => [spans[index - 1]?.[1] ?? -180, west!]);
}

/** Stacks the spans of successive rows into polygons. */
function stacked(rows: Span[][], south: number): Position[][][] {
  type Stack = { top: Span; left: Position[]; right: Position[] };
  const stacks: Stack[] = [];
  let open: Stack[] = [];
  rows.forEach((spans, row) => {
    const [bottom, top] = [south + row * ROW_DEGREES, south + (row + 1) * ROW_DEGREES];
    const below = new Set(open);
    open = spans.map((span) => {
      const stack = open.find((other) => common([other.top], [span]).length && below.delete(other)) ?? {
        top: span,
        left: [],
        right: [],
      };
      if (!stack.left.length) stacks.push(stack);
      stack.top = span;
      stack.left.push([span[0], bottom], [span[0], top]);
      stack.right.push([span[1], bottom], [span[1], top]);
      return stack;
    });
  });
  return stacks.map(({ left, right }) => [[...right, ...left.reverse(), right[0]!]]);
}

/** Bands that follow the shore, as rows of the state's zone layer. They are nobody's real zones. */
export function zoneRows(): Feature[] {
  const shore = ZONED_COUNTIES.flatMap(shoreOf);
  return ZONED_COUNTIES.flatMap((county) => {
    const [[, south, , north], edges] = [boundsOf(outlineOf(county)), edgesOf(county)];
    const rows = Array.from({ length: Math.ceil((north - south) / ROW_DEGREES) }, (_, row) => {
      const lat = south + (row + 0.5) * ROW_DEGREES;
      const close = shore.filter(([, y]) => Math.abs(y - lat) * KM_PER_DEGREE < REACH_KM.E);
      return {
        land: landAt(lat, edges),
        reaches: Object.values(REACH_KM).map((km) => nearShoreAt(lat, close, km)),
      };
    });
    return Object.keys(REACH_KM).map((EZone, zone): Feature => {
      const spans = rows.map(({ land, reaches }) =>
        common(common(land, reaches[zone]!), gapsIn(reaches[zone - 1] ?? [])),
      );
      const properties = { EZone, County_Nam: county.name.toUpperCase() };
      return {
        type: 'Feature',
        properties,
        geometry: { type: 'MultiPolygon', coordinates: stacked(spans, south) },
      };
    });
  });
}
