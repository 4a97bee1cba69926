import { contains } from '@storm/core/geo/geometry';
import { StormsReply } from '@storm/core/storms/storm';
import { WindBandsReply } from '@storm/core/storms/wind-bands';
import { chanceBand } from '@storm/strings/storm-wording';
import { expect, test } from 'vitest';
import { bandZip } from '../../../test/band-zip.ts';
import { NHC, serverWithCenter } from '../../../test/hurricane-center.ts';
import { recordedJson, recording } from '../../../test/recordings.ts';

// The recording is GeoJSON that was made from the center's shapefiles, so it is packed again.
const LAYERS = Object.fromEntries(
  [34, 50, 64].map((kt) => [
    kt,
    recordedJson(`forecast/nhc/2024100912_wsp${kt}knt120hr_5km.geojson.gz`).features,
  ]),
);

async function miltonAt18A() {
  const server = await serverWithCenter();
  const { mirror, clock, sources } = server;
  clock.set(Date.parse('2024-10-09T18:10Z'));
  mirror.serve(`${NHC}/CurrentStorms.json`, recordedJson('nhc/milton-2024/018A.CurrentStorms.json'));
  mirror.serve(`${NHC}/index-at.xml`, recording('nhc/milton-2024/018A.index-at.xml'));
  mirror.serve(`${NHC}/gis/forecast/archive/2024100912_wsp_120hr5km.zip`, bandZip('2024100912', LAYERS));
  for (const id of ['nhc-storms', 'nhc-wind-bands']) await sources.poll(id);
  return server;
}

test("Tampa's bands at advisory 18 are Milton's and not Leslie's, and its exact figures lead", async () => {
  const { json, get } = await miltonAt18A();
  const percent = { 34: { from: 90, to: 100 }, 50: { from: 60, to: 70 }, 64: { from: 30, to: 40 } };
  const bands = { advisory: '18', issuedAt: '2024-10-09T15:00:00.000Z', percent, isShared: false };
  expect(WindBandsReply.parse(await json('/storms/chances?lat=27.95&lon=-82.46')).storms).toEqual([
    { stormId: 'al142024', bands },
  ]);
  const [milton, leslie] = StormsReply.parse(await json('/storms?lat=27.95&lon=-82.46')).storms;
  expect(milton.impact.bands).toEqual(bands);
  expect(leslie.impact.bands).toBeNull();

  const page = async (point) => (await get(`/text?${point}&lang=en`)).body;
  expect(await page('lat=27.95&lon=-82.46')).toContain('(Tampa): 39 mph 99%, 58 mph 67%, 74 mph 36%');
  const sebring = await page('lat=27.5&lon=-81.44');
  expect(sebring).toMatch(/Official wind chances: 39 mph (over 90|\d0–\d0)%, 58 mph \d0–\d0%, 74 mph /);
});

test('all over Florida, a place has the bands that the recording draws there', async () => {
  const { json } = await miltonAt18A();
  const seen = new Set();
  for (let lat = 24.513; lat < 31; lat += 0.4) {
    for (let lon = -87.507; lon < -80; lon += 0.6) {
      const [{ bands }] = (await json(`/storms/chances?lat=${lat}&lon=${lon}`)).storms;
      for (const kt of [34, 50, 64]) {
        const drawn = LAYERS[kt].find(({ geometry }) => contains(geometry, { lat, lon }));
        const label = drawn?.properties.PERCENTAGE ?? '<5%';
        const words = label.replace('<', 'under ').replace('>', 'over ').replace('-', '–');
        expect(chanceBand(bands.percent[kt], 'en'), `${kt} kt at ${lat}, ${lon}`).toBe(words);
        seen.add(label);
      }
    }
  }
  expect(seen.size).toBe(11);
});
