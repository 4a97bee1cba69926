// The hurricane on each product's own grid.
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, travel, type LatLon } from '@storm/core/geo/point';
import { levelOfDbz, levelOfVelocity } from '@storm/core/radar/levels';
import { packDbz, type Field, type Scan } from './formats.ts';
import { RAIN_REACH_KM, type Hurricane } from './hurricane.ts';
import { noise } from './noise.ts';

type Area = Omit<Field, 'packed'>;

/** The drill's mosaic is a disc around Florida, with no coverage beyond it. */
const MOSAIC: Area = { north: 35, west: -92.5, stepDegrees: 0.01, width: 1800, height: 1600 };
const MODEL: Area = { north: 39, west: -94, stepDegrees: 0.04, width: 650, height: 525 };
const WEAKEST_DBZ = 3;
const RADIALS = 720;
const GATE_KM = 0.25;
const GATES = { N0B: 1600, N0G: 1200 };

function paintRain(field: Field, { centre, dbzAt }: Hurricane): Field {
  const { north, west, stepDegrees: step, width, height, packed } = field;
  for (let row = 0; row < height; row++) {
    const lat = north - (row + 0.5) * step;
    if (Math.abs(lat - centre.lat) * KM_PER_DEGREE > RAIN_REACH_KM) continue;
    for (let col = 0; col < width; col++) {
      const dbz = dbzAt(lat, west + (col + 0.5) * step);
      if (dbz >= WEAKEST_DBZ) packed[row * width + col] = packDbz(Math.round(2 * dbz) / 2);
    }
  }
  return field;
}

export function mosaicOf(hurricane: Hurricane): Field {
  const { width, height } = MOSAIC;
  const packed = new Uint16Array(width * height).fill(packDbz(-999));
  for (let row = 0; row < height; row++) {
    const half = Math.round((width / 2) * Math.sqrt(1 - ((2 * row) / height - 1) ** 2));
    packed.fill(packDbz(-99), (row + 0.5) * width - half, (row + 0.5) * width + half);
  }
  return paintRain({ ...MOSAIC, packed }, hurricane);
}

export function forecastOf(hurricane: Hurricane): Field {
  return paintRain(
    { ...MODEL, packed: new Uint16Array(MODEL.width * MODEL.height).fill(packDbz(-10)) },
    hurricane,
  );
}

/** Reads the mosaic of the same moment, which is far quicker than working the storm out again for each gate. */
export function scanOf(
  { centre, windAt }: Hurricane,
  { north, west, stepDegrees, width, packed }: Field,
  site: LatLon,
  product: Scan['product'],
): Pick<Scan, 'gates' | 'raw'> {
  const gates = GATES[product];
  const raw = new Uint8Array(RADIALS * gates);
  const kmEast = KM_PER_DEGREE * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const winds = Float32Array.from({ length: 2 * RAIN_REACH_KM }, (_, km) => windAt(km + 0.5));
  const zero = packDbz(0);
  for (let radial = 0; radial < RADIALS; radial++) {
    const azimuth = ((radial + 0.5) * 360) / RADIALS;
    const end = travel(site, azimuth, gates * GATE_KM);
    const [towardEast, towardNorth] = [
      Math.sin(azimuth * RADIANS_PER_DEGREE),
      Math.cos(azimuth * RADIANS_PER_DEGREE),
    ];
    for (let gate = 8; gate < gates; gate++) {
      const lat = site.lat + ((end.lat - site.lat) * gate) / gates;
      const lon = site.lon + ((end.lon - site.lon) * gate) / gates;
      const tenths =
        packed[(((north - lat) / stepDegrees) | 0) * width + (((lon - west) / stepDegrees) | 0)]! - zero;
      if (tenths <= 0) continue;
      const grain = noise(radial, gate / 2);
      const x = (lon - centre.lon) * kmEast;
      const y = (lat - centre.lat) * KM_PER_DEGREE;
      const km = Math.sqrt(x * x + y * y) + 0.01;
      raw[radial * gates + gate] =
        product === 'N0B'
          ? levelOfDbz(tenths / 10 + 2 * grain)
          : levelOfVelocity((winds[km | 0]! * (x * towardNorth - y * towardEast)) / km + 1.5 * grain);
    }
  }
  return { gates, raw };
}
