import { travel } from '@storm/core/geo/point';
import { HOUR, MINUTE, toInstant } from '@storm/core/time';
import { KM_PER_MILE } from '@storm/core/units';
import { expect, test } from 'vitest';
import { pushServer, TAMPA, titles } from '../../../test/phones.ts';
import { staffRecords } from '../../../test/server.ts';
import { serveTrackers, stormWestOfTampa } from '../../../test/storm-signs.ts';

const HAIL = { chances: { severe: 60, hail: 50, wind: 10, tornado: 0 } };
const placeAt = (name, bearing, km) => [{ ...travel(TAMPA, bearing, km), id: name, name, isActive: true }];

async function start() {
  const server = await pushServer({ env: { BARON_KEY: 'key', BARON_SECRET: 'secret' } });
  const trackers = serveTrackers(server.mirror);
  return {
    ...server,
    async strikeAt({ lat, lon }, { minutesAgo = 1 } = {}) {
      const data = [{ coordinates: [lon, lat], time: toInstant(server.clock.now() - minutesAgo * MINUTE) }];
      server.mirror.serve('api.velocityweather.com', { lightning: { data } });
      await server.sources.poll('baron-lightning');
      await server.jobs.run('push-lightning');
      return server.delivered();
    },
    async track(...storms) {
      server.clock.advance(2 * MINUTE);
      trackers.probSevere(server.clock.now(), storms);
      await server.sources.poll('probsevere');
      await server.jobs.run('push-strong-storms');
      return server.delivered();
    },
  };
}

test('lightning reaches phones within 10 miles, in their language, and never as a warning', async () => {
  const server = await start();
  await server.register('near', placeAt('Near', 0, 9.8 * KM_PER_MILE));
  await server.register('cerca', placeAt('Cerca', 90, 4 * KM_PER_MILE), { language: 'es' });
  await server.register('far', placeAt('Far', 45, 10.2 * KM_PER_MILE));
  const prefs = [{ locationId: 'Off', source: 'radar', enabled: false, minSeverity: 'minor' }];
  await server.register('off', placeAt('Off', 0, 1), { prefs });

  expect(await server.strikeAt(TAMPA, { minutesAgo: 12 })).toEqual([]);
  const pushes = (await server.strikeAt(TAMPA)).sort((a, b) => a.phone.localeCompare(b.phone));
  expect(titles(pushes)).toEqual(['cerca: Rayos cerca de Cerca', 'near: Lightning near Near']);
  expect(pushes[1].body).toBe(
    'A flash was seen 10 mi south. Go indoors if you can. This is automatic, not an official alert.',
  );
  expect(pushes[1].channelId).not.toMatch(/warning|emergency/);
});

test.each([
  ['lightning', (server) => server.strikeAt(TAMPA)],
  ['a strong storm', (server) => server.track(stormWestOfTampa(10, HAIL))],
])('a phone that leaves %s while its push waits costs the others in its batch nothing', async (_, happen) => {
  const server = await start();
  await server.register('stays', placeAt('Home', 0, 1));
  await server.register('leaves', placeAt('Car', 0, 1));
  server.expo.before = (_pushes, response) => response.writeHead(503).end();
  await happen(server);
  await server.register('leaves', placeAt('Car', 0, 150));

  server.expo.before = () => undefined;
  await expect
    .poll(async () => (await server.delivered()).map(({ phone }) => phone), { timeout: 20_000 })
    .toEqual(['stays']);
});

test('an afternoon of lightning and storms is one push, and a whole day of them three', async () => {
  const server = await start();
  await server.register('ana', placeAt('Home', 0, 0));
  server.clock.set('2024-10-10T08:00:00Z');
  const counts = [];
  for (let hour = 0; hour < 20; hour++) {
    counts.push(
      [...(await server.strikeAt(TAMPA)), ...(await server.track(stormWestOfTampa(20, HAIL)))].length,
    );
    server.clock.advance(HOUR);
  }
  expect(counts.slice(0, 4)).toEqual([1, 0, 0, 0]);
  expect(counts.reduce((sum, count) => sum + count)).toBe(3);
});

test('a strong storm reaches only the phones that it is due at within 30 minutes', async () => {
  const server = await start();
  await server.register('ahead', placeAt('Tampa', 0, 0));
  await server.register('under', placeAt('Largo', 270, 21));
  await server.register('later', placeAt('Brandon', 90, 12));
  await server.register('beside', placeAt('Lutz', 0, 12));
  await server.register('behind', placeAt('Gulf', 270, 35));

  expect(await server.track(stormWestOfTampa(23))).toEqual([]);
  const pushes = await server.track(stormWestOfTampa(21, HAIL));
  expect(titles(pushes).sort()).toEqual([
    'ahead: Strong storm may reach Tampa in about 20 minutes',
    'under: Strong storm near Largo',
  ]);
  expect(pushes[0].body).toBe(
    'It may bring hail. Go indoors if you can. This is automatic, not an official alert.',
  );
});

test('a hidden storm is not pushed, and a corrected track decides who is', async () => {
  const server = await start();
  const storm = stormWestOfTampa(20, HAIL);
  await server.register('east', placeAt('Tampa', 0, 0));
  await server.register('north', [{ ...travel(storm, 0, 20), id: 'north', name: 'Odessa', isActive: true }]);
  const [editedAt, expiresAt] = [0, HOUR].map((ms) => toInstant(server.clock.now() + ms));
  const edit = { kind: 'cell', subjectId: 'ps-1', position: storm, author: 'Author', editedAt, expiresAt };

  await server.cells.readStaffRecords(staffRecords({ edit: [{ ...edit, hidden: true }] }));
  expect(await server.track(storm)).toEqual([]);
  await server.cells.readStaffRecords(
    staffRecords({ edit: [{ ...edit, motion: { headingDegrees: 0, speedKt: 27 } }] }),
  );
  expect((await server.track(storm)).map(({ phone }) => phone)).toEqual(['north']);
});
