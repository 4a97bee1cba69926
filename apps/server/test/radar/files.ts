import { gzipSync } from 'node:zlib';
import { levelOfDbz } from '@storm/core/radar/levels';
import { siteById } from '@storm/core/radar/sites';
import { stamp } from '../../src/formats/s3-listing.ts';
import { GRIB_PARAMETERS, packDbz, writeGrib, writeScan } from '../../src/radar/drill/formats.ts';
import { compositeDayPrefix } from '../../src/radar/mrms/bucket.ts';

export const RAINY = { lat: 27.95, lon: -82.46 };
export const DRY = { lat: 29.5, lon: -82.5 };
export const UNSEEN = { lat: 27.5, lon: -85.5 };

/** Florida in tenths of a degree: `dbz` around Tampa, no coverage west of 85 W, and dry elsewhere. */
function field(dbz) {
  const [width, height] = [80, 70];
  const packed = Uint16Array.from({ length: width * height }, (_, at) => {
    const [row, col] = [Math.floor(at / width), at % width];
    return packDbz(col < 20 ? -999 : Math.abs(row - 30) < 5 && Math.abs(col - 45) < 5 ? dbz : -99);
  });
  return { north: 31, west: -87, stepDegrees: 0.1, width, height, packed };
}

export const mosaicKey = (time) => `${compositeDayPrefix(time)}${stamp(time, 'hhmmss')}.grib2.gz`;
export const mosaicFile = (run, dbz = 40) =>
  gzipSync(writeGrib(field(dbz), { parameter: GRIB_PARAMETERS.mrms, run }));
export const forecastFile = (run, validAt) =>
  writeGrib(field(30), { parameter: GRIB_PARAMETERS.model, run, validAt });

export const scanKey = (site, time, product = 'N0B') =>
  `${site}_${product}_${stamp(time, 'YYYY_MM_DD_hh_mm_ss')}`;
/** The same echo in every direction, out to 50 km. */
export function scanFile(site, scannedAt, product = 'N0B', level = levelOfDbz(33)) {
  return writeScan({
    site: siteById(site),
    product,
    scannedAt,
    gates: 200,
    raw: new Uint8Array(36 * 200).fill(level),
  });
}

/** Serves a bucket from the map that it returns, 50 keys to a page. */
export function serveBucket(mirror, name) {
  const [host, files] = [`${name}.s3.amazonaws.com/`, new Map()];
  mirror.serve(host, ({ address, query, headers }, response) => {
    const key = address.slice(host.length);
    if (key) return response.writeHead(!files.has(key) ? 404 : headers.range ? 206 : 200).end(files.get(key));
    const after = query.get('continuation-token') ?? query.get('start-after') ?? '';
    const keys = [...files.keys()]
      .filter((each) => each.startsWith(query.get('prefix')) && each > after)
      .sort();
    const more = keys.length > 50 ? `<NextContinuationToken>${keys[49]}</NextContinuationToken>` : '';
    const contents = keys.slice(0, 50).map((each) => `<Contents><Key>${each}</Key></Contents>`);
    return `<ListBucketResult><IsTruncated>${Boolean(more)}</IsTruncated>${more}${contents.join('')}</ListBucketResult>`;
  });
  return files;
}

/** Repeatable damage: cut short, or with a few bytes changed, mostly in the headers where sizes are. */
export function* mutationsOf(file, count, seed = 1) {
  const below = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
  while (count--) {
    const copy = Buffer.from(file);
    for (let changes = 1 + below(3); changes > 0; changes--) {
      copy[below(below(4) ? Math.min(260, copy.length) : copy.length)] = [0, 127, 128, 255, below(256)][
        below(5)
      ];
    }
    yield below(8) ? copy : copy.subarray(0, below(copy.length));
  }
}

/** How many of the damaged files were refused. Any other must give a whole grid of bounded size. */
export async function refusalsOf(decode, mutations) {
  let refused = 0;
  for (const file of mutations) {
    const grid = await Promise.resolve(file)
      .then(decode)
      .catch((error) => error);
    if (grid instanceof TypeError) throw grid;
    if (grid instanceof Error) refused++;
    else if (grid.levels.length !== grid.width * grid.height || grid.levels.length > 34e6)
      throw new Error('A broken grid');
  }
  return refused;
}
