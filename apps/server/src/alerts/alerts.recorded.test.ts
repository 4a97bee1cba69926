import { readdirSync } from 'node:fs';
import { actionsOf } from '@storm/core/alerts/actions';
import { WarningAlert } from '@storm/core/alerts/alert';
import { contains } from '@storm/core/geo/geometry';
import { plainText, reflow } from '@storm/core/text/reflow';
import { HOUR } from '@storm/core/time';
import { TOWNS } from '@storm/florida/towns';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { expect, onTestFinished, test } from 'vitest';
import { recordedJson, recording, recordingPath, startUpstream } from '../../test/recordings.ts';
import { fakeClock, testServer } from '../../test/server.ts';
import { readIpawsFeed } from './ipaws/feed.ts';
import { readAlertList } from './nws/alert-list.ts';

const FILES = readdirSync(recordingPath('nws/alerts'));
const listNamed = (part) => recordedJson(`nws/alerts/${FILES.find((name) => name.includes(part))}`);
const readAll = (features) => readAlertList(Buffer.from(JSON.stringify({ features })));
const town = (name) => TOWNS.find((each) => each.name === name);
const TAMPA = { lat: 27.95, lon: -82.46 };

async function serverOn(list, sources = ['nws-alerts']) {
  const upstream = await startUpstream({ now: list?.updated });
  onTestFinished(upstream.close);
  if (list) upstream.setAlerts(list.features);
  const server = await testServer({ mirror: upstream.url, clock: fakeClock(list?.updated) });
  for (const source of sources) await server.sources.poll(source);
  return { ...server, upstream, eventsAt: (point) => server.alerts.at(point).map(({ event }) => event) };
}

test('Milton: each place gets its own alerts and no others', async () => {
  const { eventsAt, alerts, json, logs } = await serverOn(undefined, ['nws-alerts', 'nws-zones', 'ipaws']);
  const coastal = [
    'Storm Surge Warning',
    'Hurricane Warning',
    'Tornado Watch',
    'Flood Watch',
    'Tropical Cyclone Statement',
  ];
  expect(eventsAt(TAMPA)).toEqual(['Flash Flood Warning', ...coastal]);
  expect(eventsAt({ lat: 28.54, lon: -81.38 })).toEqual(coastal.slice(1));
  expect(eventsAt({ lat: 27.62, lon: -82.655 })).toEqual(expect.arrayContaining(coastal));
  expect(eventsAt(town('Key West'))).toEqual([
    'Tropical Storm Warning',
    'Coastal Flood Warning',
    'Tornado Watch',
    'Tropical Cyclone Statement',
  ]);
  expect(eventsAt(town('Lehigh Acres'))).not.toContain('Storm Surge Warning');
  expect(eventsAt(town('Anna Maria'))[0]).toBe('Evacuation Immediate');
  expect(alerts.at({ lat: 26.7, lon: -80.3 })[0]).toMatchObject({
    eventKey: 'KMFL.TO.W.0091.2024',
    level: 'emergency',
  });

  expect(alerts.at(TAMPA).at(-1).sent).toBe('2024-10-09T18:23:00.000Z');
  const hurricanes = [TAMPA, town('Plant City')].map((point) =>
    alerts.at(point).find(({ hazard }) => hazard === 'hurricane'),
  );
  expect(hurricanes.map(({ areaDesc, eventKey }) => `${areaDesc} ${eventKey}`)).toEqual([
    'Coastal Hillsborough HU.W.1014.2024',
    'Inland Hillsborough HU.W.1014.2024',
  ]);
  expect(actionsOf(hurricanes[0]).map(({ label }) => label)).toEqual([
    'WIND',
    'STORM SURGE',
    'FLOODING RAIN',
    'TORNADO',
  ]);

  const all = (await json('/alerts')).alerts.map((alert) => WarningAlert.parse(alert));
  const watches = all.filter(({ event }) => event === 'Tornado Watch');
  expect(watches.map(({ level, geometry }) => `${level} ${geometry.type}`)).toEqual(
    Array(5).fill('watch MultiPolygon'),
  );
  expect(watches.some(({ geometry }) => contains(geometry, TAMPA))).toBe(true);
  expect(all.indexOf(watches[0])).toBeGreaterThan(all.findLastIndex(({ level }) => level === 'warning'));
  const upcoming = all.find(({ eventKey }) => eventKey === 'KTBW.FL.W.0064.2024');
  expect(
    eventPeriod(upcoming, {
      language: 'en',
      timeZone: 'America/New_York',
      now: Date.parse('2024-10-09T20:50Z'),
    }),
  ).toBe('From Fri 1:24 AM EDT until further notice');
  expect(all.filter((alert) => eventName(alert, 'ht') === alert.event)).toEqual([]);
  expect(logs.flatMap(({ zone }) => zone ?? []).sort()).toEqual([
    'forecast/FLZ026',
    'forecast/FLZ033',
    'forecast/FLZ133',
  ]);
  expect(await json('/conditions?lat=27.34&lon=-82.53')).toMatchObject({ temperatureF: 75.2, windMph: 35.7 });
});

test('Milton: before any outline, the Skyway has its hurricane warning and Key West no surge warning', async () => {
  const { eventsAt } = await serverOn();
  expect(eventsAt({ lat: 27.62, lon: -82.655 })).toContain('Hurricane Warning');
  expect(eventsAt(town('Key West'))).not.toContain('Storm Surge Warning');
});

test('Milton: an hour into an outage the tornado warnings are gone and the rest remain', async () => {
  const { upstream, clock, sources, json } = await serverOn();
  upstream.fail('api.weather.gov', {
    status: 403,
    body: String(recording('nws/http/error-403-no-user-agent.html')),
  });
  clock.advance(HOUR);
  await sources.poll('nws-alerts');
  const { alerts, freshness } = await json('/alerts');
  const count = (name) => alerts.filter(({ event }) => event === name).length;
  expect([
    count('Tornado Warning'),
    count('Hurricane Warning'),
    count('Tornado Watch'),
    freshness.state,
  ]).toEqual([0, 51, 5, 'stale']);
});

test('Helene: a point in Georgia gets its warning, and no alert is hidden before its hazard ends', async () => {
  const list = listNamed('helene');
  const { json, alerts } = await serverOn(list);
  expect((await json('/alerts?lat=34.025&lon=-84.335')).alerts.map(({ eventKey }) => eventKey)).toContain(
    'KFFC.FL.W.0263.2024',
  );
  expect((await json('/alerts?lat=32.46&lon=-84.5')).alerts).toEqual([]);
  const shown = new Set(alerts.active().map(({ alert }) => alert.id));
  const isEnding = ({ parameters }) => /\.(CAN|EXP|UPG)\./.test(parameters.VTEC?.[0]);
  const overdue = list.features
    .map(({ properties }) => properties)
    .filter(
      (each) =>
        Date.parse(each.expires) < Date.parse(list.updated) &&
        Date.parse(each.ends) > Date.parse(list.updated) &&
        !isEnding(each),
    );
  expect(overdue.length).toBeGreaterThan(70);
  expect(overdue.filter(({ id }) => !shown.has(id))).toEqual([]);
  expect(list.features.filter(({ properties }) => isEnding(properties) && shown.has(properties.id))).toEqual(
    [],
  );
});

test('2023: replaced and cancelled messages that are still listed are not shown', async () => {
  const list = listNamed('2023-09-13');
  const { alerts } = await serverOn(list);
  const replaced = list.features
    .map(({ properties }) => properties.parameters.expiredReferences ?? [])
    .join();
  const dead = list.features
    .map(({ properties }) => properties)
    .filter(({ id, parameters }) => replaced.includes(`,${id},`) || parameters.VTEC?.[0].includes('.CAN.'));
  expect(dead.length).toBeGreaterThanOrEqual(28);
  const shown = alerts.active().map(({ alert }) => alert);
  expect(shown.filter(({ id }) => dead.some((each) => each.id === id))).toEqual([]);
  expect(shown.find(({ event }) => event === 'Fire Warning')).toMatchObject({
    severity: 'extreme',
    hazard: 'evacuation',
  });
});

/** Lists an event's messages one minute at a time, and notes what is in effect after each, and half an hour later. */
async function replay(name, note) {
  const chain = listNamed('history').features.filter(({ properties }) =>
    properties.parameters.VTEC?.[0].includes(name),
  );
  const times = [...new Set(chain.map(({ properties }) => Date.parse(properties.sent)))].sort(
    (a, b) => a - b,
  );
  const server = await serverOn({ features: [], updated: new Date(times[0]).toISOString() }, []);
  const notes = [];
  for (const time of times) {
    server.clock.set(time);
    server.upstream.setAlerts(chain.filter(({ properties }) => Date.parse(properties.sent) === time));
    await server.sources.poll('nws-alerts');
    notes.push(note(server.alerts));
  }
  server.clock.advance(HOUR / 2);
  return [...notes, note(server.alerts)];
}

test('five messages about one thunderstorm are one event, which outlasts word of its expiry', async () => {
  const key = 'KGLD.SV.W.0298.2025';
  const notes = await replay('KGLD.SV.W.0298', (alerts) => [
    ...alerts.active().map(({ alert }) => alert.eventKey),
    ...alerts.endings().map(({ reason }) => reason),
  ]);
  expect(notes).toEqual([[key], [key], [key], [key], [key], ['expired']]);
});

test('a damage tag raises the threat though the severity stays', async () => {
  expect(await replay('KTSA.SV.W.0430', (alerts) => alerts.active()[0]?.alert.threat)).toEqual([
    2,
    3,
    2,
    2,
    undefined,
  ]);
});

test('a cancel for one county leaves the polygon that it carries warned', async () => {
  const [kept, dropped] = [
    { lat: 37.3, lon: -101 },
    { lat: 37.5, lon: -101.3 },
  ];
  const notes = await replay('KDDC.SV.W.0235', (alerts) => [
    alerts.at(kept).length,
    alerts.at(dropped).length,
    alerts.endings().some((ending) => ending.appliesTo(kept)),
  ]);
  expect(notes).toEqual([
    [1, 1, false],
    [1, 0, false],
    [1, 0, false],
    [0, 0, true],
  ]);
});

test('every recorded list is read whole, and reflowing loses no word of it', () => {
  const words = (text) => text.match(/[a-z]{2,}/g)?.join(' ');
  for (const name of FILES.filter((file) => file.endsWith('.gz'))) {
    const list = recordedJson(`nws/alerts/${name}`);
    const features = list.features ?? list;
    const { messages, unread } = readAll(features);
    expect([name, unread, messages.length]).toEqual([
      name,
      [],
      features.filter(({ properties }) => properties.status === 'Actual').length,
    ]);
    for (const { alert } of messages)
      expect(words(plainText(reflow(alert.description)))).toBe(words(alert.description));
  }
});

test('flash flood emergencies are extreme, and a message that lifts an order keeps its headline', () => {
  const emergencies = readAll(listNamed('2024-05-09').features).messages.filter(
    ({ alert }) => alert.damageThreat === 'catastrophic',
  );
  expect([...new Set(emergencies.map(({ alert }) => `${eventName(alert, 'en')} ${alert.severity}`))]).toEqual(
    ['Flash Flood Emergency extreme'],
  );
  expect(readAll([listNamed('civil-emergency').payload]).messages).toMatchObject([
    {
      alert: { headline: 'SHELTER IN PLACE LIFTED', source: 'emergency_mgmt', severity: 'severe' },
      zones: ['county/MNC045'],
    },
  ]);
});

test("a real signed CAP message is read, as the weather service's and as a county's", () => {
  const xml = String(recording('florida/feeds/ipaws-cap-cancel-with-polygon.xml'));
  const read = (alert) => readIpawsFeed(Buffer.from(`<alerts>${alert}</alerts>`)).messages;
  const advisory = String(recording('florida/feeds/ipaws-cap-coastal-flood-fl.xml'));
  expect(readIpawsFeed(Buffer.from(`<alerts>${xml}${advisory}</alerts>`))).toMatchObject({
    messages: [],
    carried: [
      { series: { name: 'KTSA.SV.W.0059' }, ends: 'cancelled', zones: ['county/OKC111'] },
      {
        alert: { source: 'nws', expires: '2020-09-17T22:00:00.000Z' },
        zones: ['forecast/FLZ142', 'forecast/FLZ139'],
      },
    ],
  });
  const [{ alert, ends, references }] = read(
    xml.replace('<sender>w-nws.webmaster@noaa.gov', '<sender>em@county.example'),
  );
  expect([ends, references.length, alert.geometry.coordinates[0][0]]).toEqual([
    'cancelled',
    1,
    [-95.71, 35.55],
  ]);
});

test('a station that reports no wind gives none, and not calm', async () => {
  const server = await serverOn({ features: [], updated: '2024-02-23T19:00:00Z' }, []);
  server.upstream.clear('api.weather.gov/stations/');
  server.upstream.put(
    'api.weather.gov/stations/KTPA/observations',
    recording('nws/observations/list-KTCL-2024-02-23-null-wind.json'),
  );
  expect(await server.json('/conditions?lat=27.95&lon=-82.46')).toMatchObject({
    temperatureF: 70,
    windMph: null,
  });
});
