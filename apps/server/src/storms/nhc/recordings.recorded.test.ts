import { readdirSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { contains, distanceToKm, pathsOf } from '@storm/core/geo/geometry';
import { forecastImpact } from '@storm/core/storms/forecast-impact';
import { Storm } from '@storm/core/storms/storm';
import { describe, expect, test } from 'vitest';
import { recordedJson, recording, recordingPath } from '../../../test/recordings.ts';
import { reasonOf } from '../../runtime/polling/source.ts';
import { readBulletin, readFeed, readIssueTime, readPage } from './bulletin.ts';
import { toStorm } from './convert.ts';
import { readTrack } from './forecast-advisory.ts';
import { readConeKmz, readConeZip, readPeakSurge } from './nhc-maps.worker.ts';
import { readHeadline, readOutlook } from './public-texts.ts';
import { readStormList } from './storm-list.ts';
import { readWindChances } from './wind-chances.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };
const file = (name) =>
  name.endsWith('.gz') ? gunzipSync(recording(`nhc/${name}`)) : recording(`nhc/${name}`);
const refuse = (reason) => expect.fail(reason);
const feed = (name) => readFeed(String(file(name)), refuse);
const bulletin = (name, kind, stormId) =>
  feed(name).find((text) => text.kind === kind && text.stormId === stormId);

function stormsIn(name) {
  const { storms } = readStormList(JSON.parse(String(file(name))), refuse);
  return storms.map((listed) => Storm.parse(toStorm({ listed, texts: {}, maps: {} })));
}

function checkText(text) {
  if (!text) throw new Error('not a product that we use');
  if (text.kind !== 'outlook') expect(text.stormId).toMatch(/^[a-z]{2}\d{6}$/);
  if (text.kind !== 'outlook' && text.kind !== 'update') expect(text.advisory).toMatch(/^\d+[AB]?$/);
  if (text.kind === 'advisory') expect(readHeadline(text), text.title).toBeTruthy();
  if (text.kind === 'forecast') {
    const positions = text.text.match(/^(FORECAST|OUTLOOK) VALID \S+ +\d/gm) ?? [];
    expect(readTrack(text)).toHaveLength(positions.length + 1);
  }
  if (text.kind === 'outlook') {
    expect(readOutlook(text).disturbances).toHaveLength(text.text.split('through 48 hours').length - 1);
  }
}

function checkFeed(name) {
  const texts = feed(name);
  texts.forEach(checkText);
  expect(texts).toHaveLength(String(file(name)).match(/<pre>|Outlook<\/title>/g)?.length ?? 0);
}

const READERS = [
  [/\.xml$/, checkFeed],
  [/\.s?html$/, (name) => checkText(readPage(String(file(name))))],
  [/\.zip$/, (name) => readConeZip(file(name))],
  [/\.kmz$/, (name) => readConeKmz({ cone: file(name) })],
  [
    /\.kml(\.gz)?$/,
    (name) => readPeakSurge({ bytes: file(name), stormId: name.match(/\w\w\d{6}/)[0].toLowerCase() }),
  ],
  [/json(\.gz)?$/, stormsIn],
  [/./, (name) => checkText(readBulletin(String(file(name))))],
];

const REFUSALS = [
  [/truncated\.xml$/, /cut off/],
  [/(best_track\.zip|TRACK\.kmz|WW\.kmz|gtwo_atl\.kmz)$/, /holds no cone/],
  // Conversions and the GeoJSON service, which keeps expired features, are never read. Nor are alerts, here.
  [/(\.geojson|layers\.json|nws-alerts-.*)$/, /^activeStorms: /],
  [/(\.dat|headers\.txt|tcp-spanish\.txt|tcv-.*)$/, /not a product/],
];

test('every recording is read, or refused with a reason', async () => {
  const names = readdirSync(recordingPath('nhc'), { recursive: true }).filter(
    (name) => name.includes('.') && name !== 'SOURCES.tsv',
  );
  const surprises = [];
  for (const name of names) {
    const [, read] = READERS.find(([pattern]) => pattern.test(name));
    const [, expected = /^read$/] = REFUSALS.find(([pattern]) => pattern.test(name)) ?? [];
    const result = await (async () => read(name))().then(() => 'read', reasonOf);
    if (!expected.test(result)) surprises.push(`${name}: ${result}`);
  }
  expect(surprises).toEqual([]);
  expect(names.length).toBeGreaterThan(470);
});

describe('cases that broke other apps', () => {
  test('a forecast rolls over into the next month', () => {
    const forecast = bulletin('rss-odd/advisory-number-missing.xml', 'forecast', 'al152022');
    const times = readTrack(forecast).map(({ time }) => time);
    expect(forecast.advisory).toBe('1');
    expect(times).toContain('2022-11-01T06:00:00.000Z');
    expect(times).toEqual(times.toSorted());
  });

  test("times are read in the storm's own zone", () => {
    const { features } = recordedJson('nhc/mapserver/summary-05-forecast-points.geojson');
    expect(readIssueTime(features[0].properties.advdate)).toBe('2026-08-22T15:00:00.000Z');
    expect(bulletin('milton-2024/017.index-at.xml', 'advisory', 'al142024').issuedAt).toBe(
      '2024-10-09T09:00:00.000Z',
    );
  });

  test('a corrected or retransmitted product keeps its number', () => {
    expect(bulletin('rss-odd/corrected.xml', 'forecast', 'al042024')).toMatchObject({
      title: 'TROPICAL STORM DEBBY FORECAST/ADVISORY NUMBER 18...CORRECTED',
      advisory: '18',
    });
    expect(bulletin('ian-2022/024A.index-at.xml', 'forecast', 'al092022')).toMatchObject({
      title: 'HURRICANE IAN FORECAST/ADVISORY NUMBER 24...RETRANSMITTED',
      advisory: '24',
    });
  });

  test('the category comes from knots', () => {
    expect(stormsIn('milton-2024/017A.CurrentStorms.json')[1]).toMatchObject({ category: 4, windMph: 155 });
    expect(stormsIn('milton-2024/017.CurrentStorms.json')[1]).toMatchObject({ category: 5, windMph: 160 });
  });

  test('PTC is post-tropical and has no category, and PC is potential', () => {
    expect(stormsIn('current-storms-odd/post-tropical-PTC-75kt.json')).toMatchObject([
      { title: 'Post-Tropical Cyclone Melissa', windMph: 85, category: null },
    ]);
    expect(stormsIn('current-storms-odd/potential-cyclone-PC.json')[0].title).toBe(
      'Potential Tropical Cyclone Four',
    );
  });

  test('radii are nautical miles', () => {
    const [now] = readTrack(bulletin('milton-2024/017.index-at.xml', 'forecast', 'al142024'));
    const isReachedAtKm = (km) => {
      const place = { lat: now.lat + km / 111.195, lon: now.lon + 0.001 };
      return forecastImpact({ trackPoints: [now] }, place, Date.parse(now.time)).winds[34] !== null;
    };
    expect(now.radiiNm[34]).toEqual([100, 100, 100, 110]);
    expect([isReachedAtKm(185), isReachedAtKm(185.5)]).toEqual([true, false]);
  });

  test('storms mixed in one feed keep their own texts', () => {
    const advisoryOf = (id) => bulletin('milton-2024/017.index-at.xml', 'advisory', id).title;
    expect(advisoryOf('al142024')).toBe('Hurricane Milton Advisory Number 17');
    expect(advisoryOf('al132024')).toBe('Hurricane Leslie Advisory Number 28');
  });
});

test.each([
  ['empty-class-garbage-name', 1, { title: 'Tropical Cyclone AL04', windKt: 30 }],
  ['null-movement', 0, { movement: 'Stationary', motion: null }],
  ['east-longitude', 0, { basin: 'pacific', position: { lat: 26.3, lon: 179.3 } }],
  ['latitude-without-N', 0, { position: { lat: 21.6, lon: -97.2 }, advisory: '5A' }],
  ['null-public-advisory', 0, { name: 'Gordon', advisory: null, advisoryText: '' }],
  ['subtropical-null-links', 0, { title: 'Subtropical Storm Nicole', conePolygon: null }],
  ['handed-to-wpc', 0, { advisory: '19', movement: 'Northeast at 47 mph' }],
])('the odd list %s is read', (name, index, expected) => {
  expect(stormsIn(`current-storms-odd/${name}.json`)[index]).toMatchObject(expected);
});

describe("Milton's advisory 17", () => {
  const impactOf = (advisory, place) => {
    const trackPoints = readTrack(bulletin(`milton-2024/${advisory}.index-at.xml`, 'forecast', 'al142024'));
    return forecastImpact({ trackPoints }, place, Date.parse(trackPoints[0].time));
  };

  test('reaches Tampa as worked out separately', () => {
    const { closestApproach, winds } = impactOf('017', TAMPA);
    expect(closestApproach).toMatchObject({ time: '2024-10-10T07:58:00.000Z', when: 'ahead' });
    expect(closestApproach.distanceKm / 1.852).toBeCloseTo(27.4, 1);
    expect([winds[34].from, winds[50].from, winds[64].from]).toEqual([
      '2024-10-09T19:53:00.000Z',
      '2024-10-10T02:51:00.000Z',
      '2024-10-10T05:53:00.000Z',
    ]);
  });

  test('reaches Orlando without hurricane winds', () => {
    const { closestApproach, winds } = impactOf('017', { lat: 28.54, lon: -81.38 });
    expect(closestApproach.time).toBe('2024-10-10T14:34:00.000Z');
    expect(closestApproach.distanceKm / 1.852).toBeCloseTo(37.2, 1);
    expect([winds[34].from, winds[64]]).toEqual(['2024-10-10T00:13:00.000Z', null]);
  });

  test('advisory 8 cannot rule out hurricane winds in Tampa, though it gives them no size', () => {
    expect(impactOf('008', TAMPA).winds[64]).toMatchObject({ isForecast: false });
  });

  test('gives the official chances of the listed cities', () => {
    const sites = readWindChances(bulletin('milton-2024/017.index-at.xml', 'probabilities', 'al142024'));
    const percentAt = (name) => sites.find((site) => site.name === name).percent;
    expect(percentAt('Orlando')).toEqual({ 34: 87, 50: 47, 64: 18 });
    expect(percentAt('Miami')).toEqual({ 34: 14, 50: null, 64: null });
    expect(percentAt('Fort Myers')[34]).toBe(85);
  });

  test("has a cone within 600 m of the center's own, with Fort Myers outside it", async () => {
    const cone = await readConeZip(file('milton-2024/gis-rebuilt/al142024_5day_017.zip'));
    const [original] = recordedJson('nhc/milton-2024/gis-converted/al142024-017_5day_pgn.geojson').features;
    const strays = original.geometry.coordinates[0].map(([lon, lat]) =>
      distanceToKm(cone.polygon, { lat, lon }),
    );
    expect(Math.max(...strays)).toBeLessThan(0.6);
    expect(pathsOf(cone.polygon).flat().length).toBeLessThan(250);
    expect([contains(cone.polygon, TAMPA), contains(cone.polygon, { lat: 26.64, lon: -81.87 })]).toEqual([
      true,
      false,
    ]);
    expect(new Set(cone.coastalAlerts.map(({ kind }) => kind)).size).toBe(4);
  });

  test('has 10 to 15 feet of surge 0.9 km from downtown Tampa', () => {
    const peaks = readPeakSurge({
      bytes: file('milton-2024/surge/AL142024_PeakStormSurge_017adv.kml.gz'),
      stormId: 'al142024',
    });
    const bay = peaks.find(({ name }) => name === 'Tampa Bay');
    expect(peaks).toHaveLength(27);
    expect(bay).toMatchObject({ advisory: '17', lowFt: 10, highFt: 15 });
    expect(distanceToKm(bay.geometry, TAMPA)).toBeCloseTo(0.9, 1);
  });
});

test('the KMZ files give a cone and coastal alerts too', () => {
  const [cone, coasts] = ['EP012026_013adv_CONE', 'AL012026_001adv_WW'].map((name) =>
    file(`gis-originals/${name}.kmz`),
  );
  expect(readConeKmz({ cone, coasts })).toMatchObject({
    advisory: '13',
    issuedAt: '2026-06-05T21:00:00.000Z',
    coastalAlerts: [{ kind: 'tropicalStormWatch' }],
  });
});

test('the outlook names each disturbance, however many paragraphs it has', () => {
  expect(readOutlook(feed('rss-odd/no-storms.xml')[0]).disturbances).toEqual([
    {
      name: 'Northwestern Gulf of America (AL90)',
      chances: [
        { days: 2, percent: 60 },
        { days: 7, percent: 60 },
      ],
    },
  ]);
});
