import { RADIANS_PER_DEGREE, type LatLon } from '@storm/core/geo/point';

/** `first` is the centre of the first cell. A negative `latStep` means that rows run south. */
export interface LatLonProjection {
  kind: 'latlon';
  first: LatLon;
  latStep: number;
  lonStep: number;
}

/** A cone that touches a sphere along one parallel. Rows run north. */
interface LambertProjection {
  kind: 'lambert';
  first: LatLon;
  tangentLat: number;
  meridian: number;
  earthRadiusM: number;
  stepM: number;
}

/** One row for each radial, clockwise from north, and one column for each gate. */
interface PolarProjection {
  kind: 'polar';
  site: LatLon;
  radials: number;
  gateM: number;
}

/** What a GOES imager sees from above the equator. `x` and `y` are scan angles in radians, to the middle of a cell. */
export interface GeostationaryProjection {
  kind: 'geostationary';
  lon: number;
  /** Above the ellipsoid. */
  heightM: number;
  x: { first: number; step: number };
  y: { first: number; step: number };
}

export type Projection = LatLonProjection | LambertProjection | PolarProjection | GeostationaryProjection;

/** Fractional positions in a grid. Cell 0 spans from 0 up to 1. */
export interface Cells {
  cols: Float32Array;
  rows: Float32Array;
}

const columnAt = ({ first, lonStep }: LatLonProjection, lon: number): number =>
  ((lon - (first.lon - lonStep / 2) + 720) % 360) / lonStep;
const rowAt = ({ first, latStep }: LatLonProjection, lat: number): number =>
  (lat - first.lat) / latStep + 0.5;

function onLatLon(projection: LatLonProjection, lats: number[], lons: number[], cells: Cells): void {
  for (let x = 0; x < lons.length; x++) cells.cols[x] = columnAt(projection, lons[x]!);
  for (let y = 0; y < lats.length; y++) {
    if (y) cells.cols.copyWithin(y * lons.length, 0, lons.length);
    cells.rows.fill(rowAt(projection, lats[y]!), y * lons.length, (y + 1) * lons.length);
  }
}

function onLambert(projection: LambertProjection, lats: number[], lons: number[], cells: Cells): void {
  const { first, tangentLat, meridian, earthRadiusM, stepM } = projection;
  const cone = Math.sin(tangentLat * RADIANS_PER_DEGREE);
  const stretch = (lat: number): number => Math.tan((45 + lat / 2) * RADIANS_PER_DEGREE) ** cone;
  const scale = (earthRadiusM / stepM / Math.tan(tangentLat * RADIANS_PER_DEGREE)) * stretch(tangentLat);
  const angle = (lon: number): number => cone * (((lon - meridian + 540) % 360) - 180) * RADIANS_PER_DEGREE;
  const poleCol = 0.5 - (scale / stretch(first.lat)) * Math.sin(angle(first.lon));
  const poleRow = 0.5 + (scale / stretch(first.lat)) * Math.cos(angle(first.lon));
  const sines = lons.map((lon) => Math.sin(angle(lon)));
  const cosines = lons.map((lon) => Math.cos(angle(lon)));
  lats.forEach((lat, y) => {
    const fromPole = scale / stretch(lat);
    for (let x = 0, at = y * lons.length; x < lons.length; x++, at++) {
      cells.cols[at] = poleCol + fromPole * sines[x]!;
      cells.rows[at] = poleRow - fromPole * cosines[x]!;
    }
  });
}

const WGS84 = { radiusM: 6378137, eccentricitySquared: 0.00669438 };
const MEAN_RADIUS_M = 6371009;

/** How far a parallel is from the earth's axis and from the plane of the equator. */
function parallelAt(lat: number): { fromAxisM: number; heightM: number; sin: number; cos: number } {
  const [sin, cos] = [Math.sin(lat * RADIANS_PER_DEGREE), Math.cos(lat * RADIANS_PER_DEGREE)];
  const normalM = WGS84.radiusM / Math.sqrt(1 - WGS84.eccentricitySquared * sin * sin);
  return { fromAxisM: normalM * cos, heightM: normalM * (1 - WGS84.eccentricitySquared) * sin, sin, cos };
}

// On a sphere, a point at long range would land several gates from where it is.
function onPolar(
  { site, radials, gateM }: PolarProjection,
  lats: number[],
  lons: number[],
  cells: Cells,
): void {
  const origin = parallelAt(site.lat);
  const sines = lons.map((lon) => Math.sin((lon - site.lon) * RADIANS_PER_DEGREE));
  const cosines = lons.map((lon) => Math.cos((lon - site.lon) * RADIANS_PER_DEGREE));
  lats.forEach((lat, y) => {
    const { fromAxisM, heightM } = parallelAt(lat);
    const rise = heightM - origin.heightM;
    for (let x = 0, at = y * lons.length; x < lons.length; x++, at++) {
      const east = fromAxisM * sines[x]!;
      const outward = fromAxisM * cosines[x]! - origin.fromAxisM;
      const chord = Math.sqrt(east * east + outward * outward + rise * rise);
      const turns = Math.atan2(east, origin.cos * rise - origin.sin * outward) / (2 * Math.PI);
      cells.cols[at] = (chord * (1 + (chord * chord) / (24 * MEAN_RADIUS_M * MEAN_RADIUS_M))) / gateM;
      // A hair west of north must not round up to a radial that does not exist.
      cells.rows[at] = Math.min((turns < 0 ? turns + 1 : turns) * radials, radials - 0.001);
    }
  });
}

/** The position of a point that is behind the earth. */
export const OUT_OF_SIGHT = -10_000;

/** The whole earth spans 0.15 radians each way, within which this is true to a thousandth of a cell. */
function smallArctan(ratio: number): number {
  const square = ratio * ratio;
  return ratio * (1 - square * (1 / 3 - square * (1 / 5 - square / 7)));
}

function onGeostationary(
  projection: GeostationaryProjection,
  lats: number[],
  lons: number[],
  cells: Cells,
): void {
  const { x: across, y: down } = projection;
  const orbitM = WGS84.radiusM + projection.heightM;
  const horizonM = WGS84.radiusM ** 2 / orbitM;
  const sines = lons.map((lon) => Math.sin((lon - projection.lon) * RADIANS_PER_DEGREE));
  const cosines = lons.map((lon) => Math.cos((lon - projection.lon) * RADIANS_PER_DEGREE));
  lats.forEach((lat, y) => {
    const { fromAxisM, heightM: north } = parallelAt(lat);
    for (let x = 0, at = y * lons.length; x < lons.length; x++, at++) {
      const toward = fromAxisM * cosines[x]!;
      if (toward < horizonM) {
        cells.cols[at] = cells.rows[at] = OUT_OF_SIGHT;
        continue;
      }
      const depth = orbitM - toward;
      const eastward = smallArctan((fromAxisM * sines[x]!) / Math.sqrt(depth * depth + north * north));
      cells.cols[at] = (eastward - across.first) / across.step + 0.5;
      cells.rows[at] = (smallArctan(north / depth) - down.first) / down.step + 0.5;
    }
  });
}

/** Where each crossing of these parallels and meridians falls in a grid, one parallel after another. */
export function locate(projection: Projection, lats: number[], lons: number[], into: Cells): void {
  if (projection.kind === 'latlon') onLatLon(projection, lats, lons, into);
  else if (projection.kind === 'lambert') onLambert(projection, lats, lons, into);
  else if (projection.kind === 'geostationary') onGeostationary(projection, lats, lons, into);
  else onPolar(projection, lats, lons, into);
}

const oneCell: Cells = { cols: new Float32Array(1), rows: new Float32Array(1) };

/** The cell that holds a point. It may lie outside the grid. */
export function cellAt(projection: Projection, { lat, lon }: LatLon): { col: number; row: number } {
  if (projection.kind === 'latlon')
    return { col: Math.floor(columnAt(projection, lon)), row: Math.floor(rowAt(projection, lat)) };
  locate(projection, [lat], [lon], oneCell);
  return { col: Math.floor(oneCell.cols[0]!), row: Math.floor(oneCell.rows[0]!) };
}
