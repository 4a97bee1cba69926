import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readBulletin, readIssueTime } from './bulletin.ts';
import { readTrack } from './forecast-advisory.ts';
import { readConeKmz, readConeZip, readPeakSurge, readSurgeAlerts } from './nhc-maps.worker.ts';
import { readStormList } from './storm-list.ts';

test.each([
  ['400 AM CDT Wed Oct 09 2024', '2024-10-09T09:00:00.000Z'],
  ['1200 AM EDT Thu Oct 10 2024', '2024-10-10T04:00:00.000Z'],
  ['1230 PM AST Thu Oct 3 2024', '2024-10-03T16:30:00.000Z'],
  ['1100 PM HST Tue Dec 31 2024', '2025-01-01T09:00:00.000Z'],
  ['0900 UTC WED OCT 09 2024', '2024-10-09T09:00:00.000Z'],
])('"%s" is %s', (line, instant) => {
  expect(readIssueTime(line)).toBe(instant);
});

test('an unknown time zone is not guessed', () => {
  expect(() => readIssueTime('400 AM XYZ Wed Oct 09 2024')).toThrow(/date line/);
});

const FORECAST = `ZCZC MIATCMAT1 ALL
TTAA00 KNHC DDHHMM

HURRICANE TEST SPECIAL FORECAST/ADVISORY NUMBER
4...CORRECTED
NWS NATIONAL HURRICANE CENTER MIAMI FL       AL212030
2100 UTC TUE DEC 31 2030

HURRICANE CENTER LOCATED NEAR 44.5N   5.4W AT 31/2100Z
MAX SUSTAINED WINDS  70 KT WITH GUSTS TO  85 KT.
64 KT....... 25NE  20SE   0SW  15NW.
34 KT.......100NE 100SE 100SW 110NW.
4 M SEAS....150NE 150SE 360SW 360NW.

REPEAT...CENTER LOCATED NEAR 44.5N   5.4W AT 31/2100Z
AT 31/1800Z CENTER WAS LOCATED NEAR 43.8N   5.9W

FORECAST VALID 01/0600Z 45.9N    .5W...POST-TROPICAL
MAX WIND  45 KT...GUSTS  55 KT.

FORECAST VALID 01/1800Z 46.0N   2.5E...DISSIPATED
MAX WIND  20 KT...GUSTS  30 KT.

FORECAST VALID 02/0600Z...ABSORBED BY OTHER

$$`;

test('a forecast rolls over the year, crosses Greenwich and stops where the storm does', () => {
  const bulletin = readBulletin(FORECAST);
  const none = [0, 0, 0, 0];
  expect(bulletin).toMatchObject({ kind: 'forecast', stormId: 'al212030', advisory: '4' });
  expect(readTrack(bulletin)).toMatchObject([
    {
      time: '2030-12-31T21:00:00.000Z',
      lon: -5.4,
      radiiNm: { 34: [100, 100, 100, 110], 50: null, 64: [25, 20, 0, 15] },
    },
    {
      time: '2031-01-01T06:00:00.000Z',
      lon: -0.5,
      isPostTropical: true,
      radiiNm: { 34: null, 50: none, 64: none },
    },
    { time: '2031-01-01T18:00:00.000Z', lon: 2.5, windKt: 20 },
  ]);
});

test.each([
  ['cut off', FORECAST.slice(0, FORECAST.indexOf('FORECAST VALID 01/18')), /cut off/],
  ['garbled', FORECAST.replace('45.9N', '4?N'), /cannot read/],
  ['out of order', FORECAST.replace('01/1800Z', '01/0300Z'), /back in time/],
])('a forecast that is %s is refused whole', (_, text, reason) => {
  expect(() => readTrack(readBulletin(text))).toThrow(reason);
});

test('links are mended, and followed only to NOAA', () => {
  const linkOf = (url) => {
    const storm = { id: 'al012030', intensity: '50', latitudeNumeric: 20, longitudeNumeric: -60 };
    const activeStorms = [
      { ...storm, lastUpdate: '2030-06-01T00:00:00Z', publicAdvisory: { advNum: '007a', url } },
    ];
    return readStormList({ activeStorms }, expect.fail).storms[0].publicAdvisory;
  };
  expect(linkOf('https:/www.nhc.noaa.gov/a')).toMatchObject({
    advNum: '7A',
    url: 'https://www.nhc.noaa.gov/a',
  });
  for (const url of ['https://www.nhc.noaa.gov.example/a', 'http://www.nhc.noaa.gov/a', '', null]) {
    expect(linkOf(url).url).toBeNull();
  }
});

test('a zip bomb is refused, also when it understates its size', async () => {
  const bomb = (name) => Buffer.from(zipSync({ [name]: new Uint8Array(9 * 2 ** 20) }, { level: 1 }));
  await expect(readConeZip(bomb('a_5day_pgn.shp'))).rejects.toThrow(/unpacks to over/);
  const liar = bomb('doc.kml');
  liar.writeUInt32LE(100, liar.lastIndexOf('PK\x01\x02') + 24);
  expect(() => readConeKmz({ cone: liar })).toThrow(/XML is broken/);
});

const SQUARE = '-82,27 -82,28 -81,28 -81,27 -82,27';
const area = (name, ring = SQUARE) =>
  `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${ring}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;
const kml = (title, ...placemarks) => ({
  bytes: strToU8(
    `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${title}</name>${placemarks.join('')}</Document></kml>`,
  ),
  stormId: 'al012030',
  advisory: '3',
});
const PEAK = 'Peak Storm Surge Forecast: AL012030, adv: 002A';

test("peak surge is labelled by the file's own advisory, and a sliver survives", () => {
  const file = kml(PEAK, area('Bay...10-15 ft'), area('Creek...Up to 2 ft', '-82,27 -82,27 -82,27 -82,27'));
  expect(readPeakSurge(file)).toMatchObject([
    { name: 'Bay', advisory: '2A', lowFt: 10, highFt: 15 },
    { name: 'Creek', lowFt: 2, highFt: 2 },
  ]);
});

test.each([
  ['another product', kml('Forecast Track', area('Bay...1-3 ft')), /not this storm/],
  ['another storm', kml(PEAK.replace('AL01', 'AL02'), area('Bay...1-3 ft')), /not this storm/],
  ['a stretch without a height', kml(PEAK, area('Bay')), /no surge height/],
])('peak surge that is %s is refused', (_, file, reason) => {
  expect(() => readPeakSurge(file)).toThrow(reason);
});

test('a surge area counts only when it says whether it is a watch or a warning', () => {
  const file = kml(
    'Surge',
    area('Storm Surge Warning'),
    area('Storm Surge Watch'),
    area('Watch/Warning'),
    area('Land'),
  );
  expect(readSurgeAlerts(file).map(({ level }) => level)).toEqual(['warning', 'watch']);
});
