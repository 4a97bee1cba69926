import { gunzipSync } from 'node:zlib';
import { edgesMeet, pathsOf, toPosition } from '@storm/core/geo/geometry';
import { arrivalWindow } from '@storm/core/storms/arrival';
import { ModelsReply } from '@storm/core/storms/models';
import { StormsReply } from '@storm/core/storms/storm';
import { expect, onTestFinished, test } from 'vitest';
import { recording, startUpstream } from '../../../test/recordings.ts';
import { testServer } from '../../../test/server.ts';
import { kmz } from '../drill/kml.ts';
import { pastTrackOf, readDeck } from './deck.ts';
import { readArrivalKmz, readModelDeck } from './nhc-guidance.worker.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };
const file = (name) => recording(`forecast/nhc/${name}`);

test("Milton's past track has each time once", () => {
  const rows = readDeck(String(file('bal142024-at-018A.dat')));
  expect(rows).toHaveLength(48);
  expect(rows.at(-1)).toMatchObject({ lat: 25, lon: -84.8, windKt: 135, pressureMb: 920 });
  const track = pastTrackOf(rows);
  expect(track).toHaveLength(23);
  expect(track[0]).toEqual({ time: '2024-10-04T00:00:00.000Z', lat: 20.6, lon: -94.7, windMph: 30 });
  expect(track.at(-1)).toEqual({ time: '2024-10-09T12:00:00.000Z', lat: 25, lon: -84.8, windMph: 155 });
});

test("Milton's models leave out late runs, baselines and intensity aids", () => {
  const deck = file('aal142024-2024100912-excerpt.dat');
  const atHour24 = (id) =>
    readDeck(String(deck)).find(({ model, hoursAhead }) => model === id && hoursAhead === 24);
  expect(atHour24('OFCL')).toMatchObject({ lat: 28, lon: -81.1, windKt: 75 });
  expect(atHour24('HFAI')).toMatchObject({ lat: 27.8, lon: -80.3, windKt: 75 });
  expect(atHour24('TVCN').windKt).toBeNull();
  expect(atHour24('IVCN')).toBeUndefined();

  const { startsAt, tracks } = readModelDeck(deck);
  expect(startsAt).toBe('2024-10-09T12:00:00.000Z');
  expect(tracks.map(({ id }) => id)).toEqual(['TVCN', 'HCCA', 'HFAI', 'HFBI']);
  expect(tracks[2].points[2]).toEqual({ time: '2024-10-10T12:00:00.000Z', lat: 27.8, lon: -80.3 });
});

test('a whole deck of 2026 gives its newest cycle, or the one before while that is filling', () => {
  const deck = file('aep052026.dat.gz');
  const { startsAt, tracks } = readModelDeck(deck);
  expect(startsAt).toBe('2026-07-18T00:00:00.000Z');
  expect(tracks.map(({ id }) => id).join(' ')).toBe(
    'TVCN HCCA AVNI AEMI HFAI HFBI HWFI HMNI CTCI UKX2 CMC2 GDMI',
  );
  const text = String(deck[0] === 0x1f ? gunzipSync(deck) : deck);
  const filling = text.replace(/^.*2026071800, \d\d, (?!CARQ|AVNI).*\n/gm, '');
  expect(readModelDeck(Buffer.from(filling)).startsAt).toBe('2026-07-17T18:00:00.000Z');
});

const phil = () =>
  readArrivalKmz({
    bytes: kmz(String(file('AL682014_34_earliest_reasonable_toa_34.kml'))),
    stormId: 'al682014',
  });
const PHIL_CENTRE = { lat: 24, lon: -72 };

test('the arrival sample puts Tampa between Monday evening and Tuesday morning', () => {
  const map = phil();
  expect(map).toMatchObject({ advisory: '34', issuedAt: '2014-09-07T21:00:00.000Z' });
  expect(map.lines).toHaveLength(10);
  expect(arrivalWindow(map, TAMPA, PHIL_CENTRE)).toEqual({
    after: '2014-09-09T00:00:00.000Z',
    before: '2014-09-09T12:00:00.000Z',
  });
  expect(arrivalWindow(map, { lat: 36, lon: -76 }, PHIL_CENTRE)).toBeNull();
});

test('all over the sample, a place is past exactly the lines that lie between it and the storm', () => {
  const map = phil();
  let inside = 0;
  for (let lat = 23.013; lat < 34; lat += 0.2) {
    for (let lon = -98.007; lon < -70; lon += 0.2) {
      const window = arrivalWindow(map, { lat, lon }, PHIL_CENTRE);
      if (!window) continue;
      inside++;
      const way = [toPosition(PHIL_CENTRE), [lon, lat]];
      const passed = map.lines.filter(({ geometry }) => {
        const [path] = pathsOf(geometry);
        return path.filter((at, index) => index && edgesMeet(way, [path[index - 1], at])).length % 2;
      });
      expect(window, `${lat}, ${lon}`).toEqual({
        after: passed.at(-1)?.time ?? null,
        before: map.lines[passed.length]?.time ?? null,
      });
    }
  }
  expect(inside).toBeGreaterThan(4000);
});

test('on Milton, the routes carry the past track, the arrival times and the models', async () => {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const { sources, json } = await testServer({ mirror: upstream.url });
  for (const id of ['storms', 'past-tracks', 'earliest-arrival', 'likely-arrival', 'models'])
    await sources.poll(`nhc-${id}`);

  const [milton, leslie] = StormsReply.parse(await json('/storms?lat=27.95&lon=-82.46')).storms;
  expect(milton.pastTrack).toHaveLength(23);
  expect(milton.impact.chances.percent).toEqual({ 34: 99, 50: 67, 64: 36 });
  // The stand-in's lines are the sample's, 66 and 72 hours on.
  expect(milton.impact.arrival).toEqual({
    advisory: '18',
    earliest: { after: '2024-10-10T18:00:00.000Z', before: '2024-10-11T06:00:00.000Z' },
    mostLikely: { after: '2024-10-11T00:00:00.000Z', before: '2024-10-11T12:00:00.000Z' },
  });
  expect(leslie).toMatchObject({ pastTrack: [], arrivalMaps: null, impact: { arrival: null } });
  expect(ModelsReply.parse(await json('/storms/models'))).toMatchObject({
    storms: [{ stormId: 'al142024', tracks: { length: 4 } }],
    freshness: { state: 'fresh' },
  });
});
