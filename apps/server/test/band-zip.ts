// Writes the hurricane center's zip of wind chances: a polygon shapefile for each speed, with one text field.
import { zipSync } from 'fflate';

const bigEndian = (...numbers) => Buffer.from(Int32Array.from(numbers).buffer).swap32();
const integers = (...numbers) => Buffer.from(Int32Array.from(numbers).buffer);
const doubles = (numbers) => Buffer.from(Float64Array.from(numbers).buffer);
const POLYGON = 5;

/** A shapefile tells a hole by its running counterclockwise. */
function wound(ring, isHole) {
  const turn = ring.slice(1).reduce((sum, [x, y], at) => sum + (x - ring[at][0]) * (y + ring[at][1]), 0);
  return turn < 0 === isHole ? ring : ring.toReversed();
}

function shp(features) {
  const records = features.map(({ geometry: { type, coordinates } }, index) => {
    const polygons = type === 'Polygon' ? [coordinates] : coordinates;
    const rings = polygons.flatMap((own) => own.map((ring, at) => wound(ring, at > 0)));
    const starts = rings.map((_, at) => rings.slice(0, at).flat().length);
    const body = Buffer.concat([
      integers(POLYGON),
      doubles([-180, -90, 180, 90]),
      integers(rings.length, rings.flat().length, ...starts),
      doubles(rings.flat(2)),
    ]);
    return Buffer.concat([bigEndian(index + 1, body.length / 2), body]);
  });
  const body = Buffer.concat(records);
  const header = [bigEndian(9994, 0, 0, 0, 0, 0, 50 + body.length / 2), integers(1000, POLYGON)];
  return Buffer.concat([...header, doubles([-180, -90, 180, 90, 0, 0, 0, 0]), body]);
}

function dbf(features) {
  const WIDTH = 10;
  const header = Buffer.alloc(65);
  header[0] = 3;
  header.writeUInt32LE(features.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + WIDTH, 10);
  header.write('PERCENTAGE\0C', 32);
  header[48] = WIDTH;
  header[64] = 0x0d;
  const rows = features.map(({ properties }) => ` ${properties.PERCENTAGE.padEnd(WIDTH)}`);
  return Buffer.concat([header, Buffer.from(`${rows.join('')}\x1a`)]);
}

/** `layers` has GeoJSON features by knots, and `cycle` is such as "2024100912". */
export function bandZip(cycle, layers) {
  const files = Object.entries(layers).flatMap(([kt, features]) => [
    [`${cycle}_wsp${kt}knt120hr_5km.shp`, shp(features)],
    [`${cycle}_wsp${kt}knt120hr_5km.dbf`, dbf(features)],
  ]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}
