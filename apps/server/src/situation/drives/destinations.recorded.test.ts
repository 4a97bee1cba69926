import { DestinationsReply } from '@storm/core/situation/destinations';
import { DriveReport } from '@storm/core/situation/drive';
import { HOUR } from '@storm/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { startUpstream } from '../../../test/recordings.ts';
import { testServer } from '../../../test/server.ts';

const SIESTA_KEY = 'lat=27.27&lon=-82.55';

async function milton(...sources) {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const server = await testServer({ mirror: upstream.url });
  await Promise.all(sources.map((id) => server.sources.poll(id)));
  return server;
}

test('in Milton, Orlando is in the cone, and the towns offered are out of the surge, one of them out of the winds', async () => {
  const server = await milton('nws-zones', 'nws-alerts', 'ipaws', 'nhc-storms', 'fdem-zones');
  const { destination } = DriveReport.parse(
    await server.json(`/evac/drive?${SIESTA_KEY}&toLat=28.54&toLon=-81.38`),
  );
  expect(destination.outlooks).toMatchObject([{ stormName: 'Milton', isInCone: true }]);

  const { towns } = DestinationsReply.parse(await server.json(`/evac/destinations?${SIESTA_KEY}`));
  expect(towns.length).toBeGreaterThan(0);
  for (const { facts } of towns)
    expect(facts).toMatchObject({ surge: { result: 'outside' }, shelterCalls: [] });
  // Broward County is near as the crow flies, but the winds reach most of it before a car could at 25 mph.
  const arrivalAfter = (km) => server.clock.now() + (km / 40.2) * HOUR;
  const overtaken = towns.filter(
    ({ distanceKm, facts }) => Date.parse(facts.winds?.from) < arrivalAfter(distanceKm),
  );
  expect(overtaken.map(({ name }) => name)).toEqual([]);
  expect(towns.at(-1)).toMatchObject({ escapes: 'winds', facts: { outlooks: [] } });
});

test('with the hurricane center unread, no town is called outside the surge or the winds', async () => {
  const server = await milton('nws-zones', 'nws-alerts');
  expect((await server.json(`/evac/destinations?${SIESTA_KEY}`)).towns).toEqual([]);
});
