import { circleAround } from '@storm/core/cells/path';
import { travel } from '@storm/core/geo/point';
import { siteById } from '@storm/core/radar/sites';
import { nmdFile, nstFile, probSevereFile } from '../src/cells/drill/formats.ts';
import { probSevereDayPrefix } from '../src/cells/probsevere/source.ts';
import { stamp } from '../src/formats/s3-listing.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };

/** Serves a bucket on a test mirror, and returns its files by key for the test to change. */
export function serveBucket(mirror, name) {
  const files = new Map();
  const root = `${name}.s3.amazonaws.com/`;
  mirror.serve(root, ({ address, query }, response) => {
    if (address !== root) return files.get(address.slice(root.length)) ?? response.writeHead(404).end();
    const keys = [...files.keys()].filter((key) => key.startsWith(query.get('prefix'))).sort();
    const contents = keys.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('');
    return `<ListBucketResult><IsTruncated>false</IsTruncated>${contents}</ListBucketResult>`;
  });
  return files;
}

/** A plain storm of radius 5 km, `km` west of Tampa and heading for it at 50 km/h. */
export function stormWestOfTampa(km, changes = {}) {
  const centre = travel(TAMPA, 270, km);
  return {
    number: 1,
    ...centre,
    outline: circleAround(centre, 5),
    motion: { headingDegrees: 90, speedKt: 27 },
    maxDbz: 48,
    hailInches: 0,
    flashesPerMinute: 2,
    chances: { severe: 2, hail: 0, wind: 2, tornado: 0 },
    rotation: null,
    ...changes,
  };
}

export function serveTrackers(mirror) {
  const [mrms, level3] = [serveBucket(mirror, 'noaa-mrms-pds'), serveBucket(mirror, 'unidata-nexrad-level3')];
  return {
    mrms,
    level3,
    probSevere(time, storms) {
      const key = `${probSevereDayPrefix(time)}${stamp(time, 'hhmmss')}.json`;
      mrms.set(key, probSevereFile(storms, time));
      return key;
    },
    radar(site, time, storms) {
      const when = stamp(time, 'YYYY_MM_DD_hh_mm_ss');
      level3.set(`${site}_NST_${when}`, nstFile(siteById(site), storms, time));
      level3.set(`${site}_NMD_${when}`, nmdFile(siteById(site), storms, time));
    },
  };
}

/** Seeded damage: the file cut short, or a few of its bytes overwritten. */
export function* mutationsOf(file, count, seed = 1) {
  const below = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
  for (let round = 0; round < count; round++) {
    const copy = Buffer.from(file);
    // Half of the rounds aim at the start, where the headers are.
    const reach = round % 2 ? copy.length : Math.ceil(copy.length / 16);
    for (let left = 1 + below(12); left > 0; left--) copy[below(reach)] = [0, 255, below(256)][below(3)];
    yield round % 5 ? copy : file.subarray(0, below(file.length));
  }
}
