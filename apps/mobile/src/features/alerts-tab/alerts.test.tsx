import { HOUR, SECOND } from '@storm/core/time';
import { phone } from 'expo-notifications';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Share } from 'react-native';
import { savedPlaces } from '@/data/saved-places.ts';
import { Icon } from '@/ui/icon.tsx';
import { Sign, Tag } from '@/ui/sign.tsx';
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

const STORM = {
  id: 'al142024',
  name: 'Milton',
  title: 'Hurricane Milton',
  basin: 'atlantic',
  classification: 'HU',
  category: 3,
  windKt: 100,
  windMph: 115,
  position: { lat: 22, lon: -93 },
  movement: 'East at 10 mph',
  observedAt: NOW,
  advisoryTime: NOW,
  advisoryText: '',
  coastalAlerts: [],
  trackPoints: [],
  notes: [],
  pressureMb: null,
  motion: null,
  advisory: null,
  headline: null,
  update: null,
  discussion: null,
  cone: null,
  conePolygon: null,
  forecast: null,
  previousForecast: null,
  windChances: null,
};

const FAMILY = {
  places: [PENSACOLA, ORLANDO, TAMPA],
  routes: {
    '/status': statusOf([ORLANDO, HURRICANE, alertOf('Tornado Watch')], [TAMPA, TORNADO, HURRICANE]),
    '/evac': evacOf(),
  },
};

test('the worst place comes first, an event has one row for all its places, and the tab counts them', async () => {
  await openApp('/alerts', FAMILY);
  const row = await screen.findByRole('button', { name: 'Tampa, Orlando' });
  expect(row).toHaveTextContent(/^Hurricane Warning/);
  const names = screen
    .getAllByLabelText(/^(Tampa|Orlando|Pensacola)$/)
    .map(({ props }) => props['aria-label']);
  expect(names).toEqual(['Tampa', 'Orlando', 'Pensacola']);
  expect(screen.getAllByText('Until further notice')).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Alerts' }).props.accessibilityHint).toBe('2 places need attention');
  expect(screen.getByRole('button', { name: /^Tornado Watch/ })).not.toHaveTextContent(/Extreme/);
  expect(row).toHaveTextContent(/Extreme/);

  fireEvent.press(row);
  fireEvent.press(await screen.findByRole('tab', { name: 'Orlando' }));
  expect(await screen.findByText('In effect for Orlando')).toBeOnTheScreen();
});

test("a tornado warning's row has the colour of its sign", async () => {
  await openApp('/alerts', {
    places: [TAMPA, ORLANDO],
    routes: { '/status': statusOf([TAMPA, TORNADO], [ORLANDO, TORNADO]) },
  });
  await screen.findByText('Tampa, Orlando');
  expect([Sign, Tag].map((part) => screen.UNSAFE_getByType(part).props.tone)).toEqual([
    'emergency',
    'emergency',
  ]);
});

test('Share gives each place with what to do and its age, and a drill says so first', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp('/alerts', {
    ...FAMILY,
    routes: { ...FAMILY.routes, '/info': { mode: 'drill', now: NOW, reachesSources: true } },
  });
  await screen.findByText('No watches or warnings');
  await screen.findByText(/^DRILL/);
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(share.mock.lastCall[0].message.split('\n\n')).toEqual([
    'DRILL. This weather is made up.',
    expect.stringMatching(/^Tampa: Tornado Warning.*Take shelter now.* As of 4:50.PM EDT\.$/),
    expect.stringMatching(/^Orlando: Hurricane Warning\./),
    expect.stringMatching(/^Pensacola: No watches or warnings\. As of 3:50.PM CDT\.$/),
  ]);
});

test('a quiet place has a tick only while the Atlantic has no storm', async () => {
  const hasTick = () => screen.UNSAFE_getAllByType(Icon).some(({ props }) => props.glyph === CircleCheck);
  const storms = (...list) => ({ storms: list, outlook: null, freshness: FRESH });
  const { routes } = await openApp('/alerts', {
    routes: { '/status': statusOf([TAMPA]), '/evac': evacOf(), '/storms': storms() },
  });
  await waitFor(() => expect(hasTick()).toBe(true));
  routes['/storms'] = storms(STORM);
  await wait(125 * SECOND);
  expect(screen.getByText(/Milton/)).toBeOnTheScreen();
  expect(hasTick()).toBe(false);
});

test('it says when notifications are denied, and leads to the remedy', async () => {
  phone.reset({ permission: 'denied' });
  await openApp('/alerts', FAMILY);
  fireEvent.press(await screen.findByRole('button', { name: /^Notifications are off/ }, { timeout: 30_000 }));
  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('a warning that is trimmed away says that it no longer covers the place', async () => {
  const event = ({ query }) => ({ alert: query.has('lat') ? null : TORNADO, ending: null, freshness: FRESH });
  await openApp(`/alert/${TORNADO.eventKey}?place=${TAMPA.id}`, {
    routes: { '/status': statusOf([TAMPA]), '/alerts/event': event },
  });
  expect(
    await screen.findByText('It no longer covers Tampa, but is still in effect elsewhere.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/no longer listed/)).toBeNull();
});

test("a Creole reader gets a warning's steps in Creole, above the official English", async () => {
  await openApp(`/alert/${TORNADO.eventKey}`, {
    saved: { language: 'ht' },
    routes: { '/status': statusOf([TAMPA, TORNADO]) },
  });
  expect(await screen.findByText(/^Si ou nan yon kay mobil/)).toBeOnTheScreen();
  expect(screen.getByText('Go indoors.')).toBeOnTheScreen();
});
