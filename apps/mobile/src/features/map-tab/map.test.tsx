import { UNAVAILABLE } from '@storm/core/freshness';
import { MINUTE, SECOND } from '@storm/core/time';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getDefaultStore } from 'jotai';
import { database } from '@/data/database.ts';
import { fetchFailureAtom } from '@/data/fetch-failure.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { selectOnMap } from '@/features/map-state/selection.ts';
import { noteGpsAttempt } from '@/features/places/gps-state.ts';
import { evacOf, statusOf } from '../../../test/alerts.mjs';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { locatedAt, TAMPA } from '../../../test/places.mjs';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openMap(phone) {
  const server = await openApp('/', phone);
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await wait(SECOND);
  return server;
}

test('a surge layer that could not be checked says so, and one that is freshly empty does not', async () => {
  const sources = [];
  const store = getDefaultStore();
  store.sub(
    fetchFailureAtom,
    () => store.get(fetchFailureAtom).kind === 'source' && sources.push(store.get(fetchFailureAtom).route),
  );
  const { routes } = await openMap({
    saved: {
      'map-layers': { surge: true, warnings: false, lightning: false, cells: false, stormTracks: false },
    },
    routes: { '/evac/surge': { areas: [], freshness: UNAVAILABLE } },
  });
  expect(screen.getByText('Could not check: Storm surge')).toBeOnTheScreen();
  expect(sources).toEqual([]);
  for (let tries = 0; tries < 10; tries++) await wait(3 * SECOND);
  expect(sources).toContain('/evac/surge');

  routes['/evac/surge'] = { areas: [], freshness: FRESH };
  await wait(35 * SECOND);
  expect(screen.queryByText(/^Could not check:/)).toBeNull();
});

test('the zones layer says why it is empty in a county that has none', async () => {
  const zone = { result: 'unknown', zoneLetter: null, because: 'no-county-data' };
  await openMap({
    saved: { 'map-layers': { zones: true } },
    routes: { '/evac': evacOf({ county: 'Orange', zone }) },
  });
  expect(screen.getByText('The state maps no evacuation zones in this county')).toBeOnTheScreen();
});

test("warning areas and local officials' alerts that could not be checked are named", async () => {
  await openMap({
    saved: { 'map-layers': { lightning: false, cells: false, stormTracks: false } },
    routes: { '/status': (request) => ({ ...statusOf()(request), localAlerts: 'stale' }) },
  });
  expect(screen.getByText('Could not check: Warnings and watches, Local officials')).toBeOnTheScreen();
  act(() => router.navigate('/alerts'));
  expect(await screen.findByText(/Could not check for evacuation orders/)).toBeOnTheScreen();
});

test('a GPS place that has lost its fix is not shown as clear', async () => {
  await openMap({
    places: [{ ...locatedAt(TAMPA), locatedAt: '2024-10-09T19:00:00.000Z' }],
    routes: { '/status': statusOf(), '/evac': evacOf() },
  });
  await act(async () => noteGpsAttempt(true));
  expect(screen.queryByText('Could not check')).toBeNull();
  await act(async () => noteGpsAttempt(false));
  expect(screen.getByText('Could not check')).toBeOnTheScreen();
});

test('under a sheet, a map without radar still says so', async () => {
  await openMap();
  await act(async () => selectOnMap({ kind: 'places' }));
  expect(await screen.findByText('Radar unavailable. An empty map does not mean no rain.')).toBeOnTheScreen();
  await act(async () => selectOnMap(null));
});

test('a drive leaves one copy of the conditions, which is not shown far away or for long', async () => {
  const conditions = {
    temperatureF: 81,
    windMph: 9,
    gustMph: null,
    windFromDegrees: null,
    locationId: null,
    stationName: 'Tampa',
    observedAt: NOW,
    freshness: FRESH,
  };
  const { routes } = await openMap({ places: [locatedAt(TAMPA)], routes: { '/conditions': conditions } });
  async function driveNorth(degrees) {
    await act(() => savedPlaces.update(([place]) => [{ ...place, lat: place.lat + degrees }]));
    await wait(SECOND);
  }
  for (const degrees of [0.01, 0.01]) await driveNorth(degrees);
  const copies = await (await database()).cache.find().exec();
  expect(copies.map(({ key }) => key).filter((key) => key.includes('conditions'))).toEqual([
    'conditions gps',
  ]);

  delete routes['/conditions'];
  await driveNorth(0.01);
  expect(screen.getByText(/Wind 9 mph/)).toBeOnTheScreen();
  await driveNorth(0.5);
  expect(screen.getByText('No wind report')).toBeOnTheScreen();
  await driveNorth(-0.5);
  expect(screen.getByText(/Wind 9 mph/)).toBeOnTheScreen();
  delete routes['/info'];
  jest.setSystemTime(Date.parse(NOW) + 31 * MINUTE);
  await wait(20 * SECOND);
  expect(screen.getByText('No wind report')).toBeOnTheScreen();
});

test('low-data mode fetches lightning and cells only after "Load radar"', async () => {
  const { requests } = await openMap({ saved: { 'low-data': true } });
  const asked = () =>
    new Set(requests.map(({ path }) => path).filter((path) => /lightning|cells/.test(path)));
  await act(async () => selectOnMap({ kind: 'layers' }));
  await wait(SECOND);
  await act(async () => selectOnMap(null));
  act(() => router.push('/nearby'));
  await wait(SECOND);
  expect(asked()).toEqual(new Set());
  fireEvent.press(screen.getByRole('button', { name: 'Load radar' }));
  await wait(SECOND);
  expect(asked()).toEqual(new Set(['/lightning', '/cells']));
});
