import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nearerPartner, nearestPartner, nearestSignal } from '@storm/core/radio/station';
import { weatherRadioFor } from '@storm/core/radio/weather-radio';
import { COUNTIES } from '@storm/florida/counties';
import { expect, test } from 'vitest';
import { emptyStore, testContext } from '../../test/server.ts';
import { serveRadio } from './index.ts';
import { NETWORK_TABLE } from './network.ts';
import { readStationTable } from './station-table.ts';

const read = (text, encoding) => readStationTable(Buffer.from(text, encoding));
const stations = read(NETWORK_TABLE);
const CLEAN =
  'Call sign,MHz,City,Lat,Lon,Parent,Stream\nWAAA,89.7,Niño,27.9,-82.4,,https://a.example/live\nWBBB,90.1,Perry,30.1,-83.5,WAAA,\n';

test('the network has 13 partners, and a repeater of a repeater plays the partner', () => {
  expect(stations.filter((station) => !station.isRepeater)).toHaveLength(13);
  const [tavernier, miami] = ['W221AY', 'WLRN'].map((call) =>
    stations.find(({ callSign }) => callSign === call),
  );
  expect(tavernier).toMatchObject({ isRepeater: true, parentId: 'wlrn', streamUrl: miami.streamUrl });
});

test.each([
  ['Tampa, where two partners tie', 27.95, -82.46, 'WUSF', 89.7],
  ['Inverness, beside a repeater', 28.84, -82.33, 'WUFT', 90.1],
  ['Key West', 24.56, -81.78, 'WLRN', 100.5],
  ['Homestead, beyond the Tavernier translator', 25.33, -80.5, 'WLRN', 91.3],
])(
  '%s streams its nearest partner and tunes to its nearest signal',
  (_, lat, lon, callSign, frequencyMhz) => {
    expect(nearestPartner({ lat, lon }, stations).callSign).toBe(callSign);
    expect(nearestSignal({ lat, lon }, stations).frequencyMhz).toBe(frequencyMhz);
  },
);

test('a traveller is offered another partner only when it is clearly nearer', () => {
  const wmnf = stations.find(({ id }) => id === 'wmnf');
  expect(nearerPartner({ lat: 27.95, lon: -82.46 }, wmnf, stations)).toBeUndefined();
  expect(nearerPartner({ lat: 28.4, lon: -81.5 }, wmnf, stations).callSign).toBe('WMFE');
});

test('every county has a weather radio frequency', () => {
  expect(COUNTIES.filter(({ name }) => !weatherRadioFor(name).length)).toEqual([]);
  expect(weatherRadioFor('Gulf').map(({ frequency }) => frequency)).toEqual(['162.500', '162.550']);
});

test.each([
  ['a byte order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2')],
  ['tabs in UTF-16', `\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le'],
  ['a title and empty rows', `Our stations,,,\n\n${CLEAN.replaceAll('\n', '\n,,,,,,\n')}`],
  [
    'other case and spacing',
    CLEAN.replace('Call sign', ' CALL_SIGN').replace('WAAA', 'waaa-fm ').replace('89.7', '89.7 FM'),
  ],
])('a table with %s reads as the clean one', (_, text, encoding) => {
  expect(read(text, encoding)).toEqual(read(CLEAN));
});

test.each([
  [CLEAN.replace('-83.5', '83.5'), 'row 3: Lon "83.5" must be a number from -89 to -79'],
  [
    CLEAN.replace('https://a.example/live', 'javascript:play()'),
    'row 2: Stream "javascript:play()" must be an http(s) address',
  ],
  [CLEAN.replace(',WAAA,', ',WZZZ,'), 'row 3: the parent WZZZ is not in the table'],
  [CLEAN.replace(',,', ',WBBB,'), 'row 2: its parents lead in a circle'],
  [CLEAN.replace('WBBB', 'WAAA'), 'row 3: WAAA is already in row 2'],
  [CLEAN.replace('City', 'Town'), 'row 1 has no "city" column'],
  [CLEAN, 'is not UTF-8', 'latin1'],
])('a faulty table is refused with its row and cause (%#)', (text, message, encoding) => {
  expect(() => read(text, encoding)).toThrow(message);
});

test('an operator replaces the table without a restart, and a bad edit keeps the good one', async () => {
  const store = await emptyStore();
  const STATIONS_FILE = join(store.DATA_DIR, 'stations.csv');
  writeFileSync(STATIONS_FILE, NETWORK_TABLE);
  const context = await testContext({ store, env: { STATIONS_FILE } });
  await serveRadio(context);
  writeFileSync(STATIONS_FILE, CLEAN);
  await context.jobs.run('reload-stations');
  writeFileSync(STATIONS_FILE, 'oops');
  await expect(context.jobs.run('reload-stations')).rejects.toThrow('no row has the heading "Call sign"');
  const { stations: served } = (await context.api.inject('/stations')).json();
  expect(served.map(({ streamUrl }) => streamUrl)).toEqual(
    Array(2).fill('http://127.0.0.1:9/a.example/live'),
  );
});
