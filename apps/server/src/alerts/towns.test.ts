import { TOWNS } from '@storm/florida/towns';
import { expect, test } from 'vitest';
import { alertServer, feature } from '../../test/alerts.ts';
import { boxAround, pushServer, TAMPA, titles } from '../../test/phones.ts';

const { lat, lon } = TOWNS.find(({ name }) => name === 'Wellington');
const WELLINGTON = { id: 'city', name: 'Wellington', lat, lon };
const PIN = { id: 'pin', name: 'Home', lat: lat + 0.002, lon };
const OUTSKIRTS = { geometry: boxAround({ lat, lon: lon - 0.12 }), zones: ['FLC099'] };

test('a warning over part of a saved city is listed and pushed as such, at once and on catching up', async () => {
  const server = await pushServer();
  await server.register('ana', [WELLINGTON]);
  await server.register('pin', [PIN]);
  await server.delivered();
  const part = server.alert('TO.W', OUTSKIRTS);
  expect(titles(await server.issue([part]))).toEqual(['ana: Tornado Warning: part of Wellington']);
  await server.register('luis', [WELLINGTON], { language: 'es' });
  expect(titles(await server.delivered())).toEqual(['luis: Aviso de tornado: parte de Wellington']);

  expect((await server.json(`/alerts?lat=${lat}&lon=${lon}`)).alerts).toMatchObject([{ isPartOfTown: true }]);
  const event = await server.json(`/alerts/event?key=KTBW.TO.W.0001.2024&lat=${lat}&lon=${lon}`);
  expect(event.alert.isPartOfTown).toBe(true);
  expect((await server.post('/status', { locations: [WELLINGTON, PIN] })).json().locations).toMatchObject([
    { alerts: [0], partOfTown: [0], approximate: [] },
    { alerts: [], partOfTown: [] },
  ]);

  const whole = server.alert('TO.W', { ...OUTSKIRTS, number: 2, geometry: boxAround(WELLINGTON) });
  expect(titles(await server.issue([part, whole]))).toContain('ana: Tornado Warning: Wellington');
});

test('a marine warning off a city is not one for part of it', async () => {
  const server = await alertServer({ outlines: false });
  await server.list([feature({ ...OUTSKIRTS, event: 'Special Marine Warning', zones: ['AMZ610'] })]);
  expect(server.alerts.at(WELLINGTON)).toEqual([]);
});

test('a point that no source covers says so', async () => {
  const server = await alertServer({ outlines: false });
  await server.list([]);
  expect(await server.json('/alerts?lat=25.279&lon=-79.095')).toMatchObject({ alerts: [], isCovered: false });
  expect(await server.json('/alerts?lat=27.95&lon=-82.46')).toMatchObject({ alerts: [], isCovered: true });
  const { locations } = (
    await server.post('/status', { locations: [{ lat: 25.279, lon: -79.095 }, TAMPA] })
  ).json();
  expect(locations).toMatchObject([{ isCovered: false }, { isCovered: true }]);
});
