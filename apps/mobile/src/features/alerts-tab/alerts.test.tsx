import { HOUR, SECOND } from '@storm/core/time';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { savedPlaces } from '@/data/saved-places.ts';
import { alertOf, evacOf, statusOf } from '../../../test/alerts.mjs';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { locatedAt, ORLANDO, PENSACOLA, TAMPA } from '../../../test/places.mjs';

const TORNADO = alertOf('Tornado Warning');
const HURRICANE = alertOf('Hurricane Warning', { untilFurtherNotice: true });

const under = (name) => within(screen.getByLabelText(name));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('Acceptance 3: a warning opens with its text and the radar together', async () => {
  const tileUrlTemplate = '/radar/tiles/latest/{z}/{x}/{y}.png';
  const frames = [
    { layer: 'national', validTime: NOW, tileUrlTemplate, provider: 'noaa', product: 'reflectivity' },
  ];
  const radar = { frames, nowcast: [], site: null, workingSites: [], freshness: FRESH };
  await openApp('/alerts', { routes: { '/status': statusOf([TAMPA, TORNADO]), '/radar': radar } });
  fireEvent.press(await screen.findByRole('button', { name: /Tornado Warning/ }));
  expect(await screen.findByText('A storm was near town.')).toBeOnTheScreen();
  expect(screen.getByText('Go indoors.')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
  await waitFor(
    () => expect(screen.UNSAFE_getByType('MapLibreRasterSource').props.tiles[0]).toContain(tileUrlTemplate),
    { timeout: 30_000 },
  );
});

test("Acceptance 4: a second city's warning is listed under that city", async () => {
  await openApp('/alerts', {
    places: [PENSACOLA],
    routes: { '/status': statusOf([ORLANDO, HURRICANE]), '/evac': evacOf() },
  });
  await screen.findByText('No watches or warnings');
  await act(() => savedPlaces.update((places) => [...places, ORLANDO]));
  expect(await under('Orlando').findByText('Hurricane Warning')).toBeOnTheScreen();
  expect(under('Pensacola').getByText('No watches or warnings')).toBeOnTheScreen();
});

test('offline, timed alerts leave, a hurricane warning stays, and no place reads as clear', async () => {
  const routes = { '/status': statusOf([TAMPA, TORNADO, HURRICANE]), '/evac': evacOf() };
  const server = await openApp('/alerts', { places: [TAMPA, PENSACOLA], routes });
  await screen.findByText('No watches or warnings');
  for (const route of ['/status', '/info', '/evac']) delete server.routes[route];
  jest.setSystemTime(Date.parse(NOW) + HOUR);
  await wait(40 * SECOND);
  expect(screen.getByText(/^Updated .*, offline$/)).toBeOnTheScreen();
  expect(under('Tampa').getByText('Hurricane Warning')).toBeOnTheScreen();
  expect(screen.queryByText('Tornado Warning')).toBeNull();
  expect(under('Pensacola').getByText('Last checked 3:50 PM.')).toBeOnTheScreen();

  // The saved answer was about other places.
  await act(() =>
    savedPlaces.update(([tampa]) => [
      { ...ORLANDO, isActive: true },
      { ...tampa, isActive: false },
    ]),
  );
  expect(await under('Orlando').findByText('Could not check')).toBeOnTheScreen();
  expect(under('Tampa').getByText('Hurricane Warning')).toBeOnTheScreen();
  expect(screen.queryByText('No watches or warnings')).toBeNull();
});

test('the banner shows a warning once, and again only when it gets worse', async () => {
  const server = await openApp('/settings', { routes: { '/status': statusOf([TAMPA, HURRICANE]) } });
  async function next(...alerts) {
    server.routes['/status'] = statusOf([TAMPA, ...alerts, HURRICANE]);
    await wait(31 * SECOND);
  }
  await wait(SECOND);
  await next(alertOf('Tornado Watch'));
  expect(screen.queryByText('New for Tampa')).toBeNull();
  await next(TORNADO);
  expect(screen.getByText('New for Tampa')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  await next({ ...TORNADO, id: 'update' });
  expect(screen.queryByText('Tornado Warning')).toBeNull();
  await next(alertOf('Tornado Warning', { damageThreat: 'catastrophic' }));
  expect(screen.getByText('Now more dangerous for Tampa')).toBeOnTheScreen();
  expect(screen.getByText('Tornado Emergency')).toBeOnTheScreen();
});

test('in low-data mode an alert is read with no request for outlines or radar', async () => {
  const routes = { '/status': statusOf([TAMPA, HURRICANE]) };
  const { requests } = await openApp('/alerts', { saved: { 'low-data': true }, routes });
  fireEvent.press(await screen.findByRole('button', { name: /Hurricane Warning/ }));
  expect(await screen.findByRole('button', { name: 'Show radar' })).toBeOnTheScreen();
  expect(requests.filter(({ path }) => /^\/(alerts|radar)/.test(path))).toEqual([]);
});

test('offline, a GPS place that travels keeps its warning, as being for where it was', async () => {
  const { routes } = await openApp('/alerts', {
    places: [locatedAt(TAMPA)],
    routes: { '/status': statusOf([TAMPA, HURRICANE]) },
  });
  await screen.findByText('Hurricane Warning');
  delete routes['/status'];
  await act(() => savedPlaces.update(([place]) => [{ ...place, lat: place.lat + 0.1 }]));
  await wait(SECOND);
  expect(screen.getByText('Hurricane Warning')).toBeOnTheScreen();
  expect(screen.getByText(/^For where you were/)).toBeOnTheScreen();
});

test('a clock that is put back does not make an old all-clear current', async () => {
  const { routes } = await openApp('/alerts', {
    routes: { '/status': statusOf([TAMPA]), '/evac': evacOf() },
  });
  await screen.findByText('No watches or warnings');
  for (const route of ['/status', '/info', '/evac']) delete routes[route];
  jest.setSystemTime(Date.parse(NOW) - HOUR);
  await wait(11 * SECOND);
  expect(screen.queryByText('No watches or warnings')).toBeNull();
  await wait(30 * SECOND);
  expect(screen.getByText(/^Updated .*, offline$/)).toBeOnTheScreen();
});
