import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { getDefaultStore } from 'jotai';
import { cursorAtom } from '@/features/map-state/time-shown.ts';
import { order } from '../../../../../packages/core/test/evac.mjs';
import { evacOf, statusWith } from '../../../test/alerts.mjs';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { PENSACOLA, SIESTA_KEY, TAMPA } from '../../../test/places.mjs';

const inHours = (hours) => new Date(Date.parse('2024-10-09T21:00Z') + hours * 3_600_000).toISOString();
const track = (lat, windKt) =>
  [0, 24, 48, 72].map((hours) => ({
    time: inHours(hours),
    lat,
    lon: -90.5 + hours / 6,
    windKt,
    isPostTropical: false,
    radiiNm: { 34: [40, 40, 40, 40], 50: [30, 30, 30, 30], 64: null },
  }));

const STORM = {
  id: 'al142024',
  name: 'Test',
  title: 'Hurricane Test',
  basin: 'atlantic',
  classification: 'HU',
  category: 3,
  windKt: 100,
  windMph: 115,
  pressureMb: 950,
  position: { lat: 27.9, lon: -90.5 },
  observedAt: inHours(0),
  movement: 'East at 10 mph',
  motion: { towardDegrees: 90, speedMph: 10 },
  advisory: '5',
  advisoryTime: inHours(0),
  advisoryText: 'The hurricane is\ngetting stronger.',
  headline: null,
  update: null,
  discussion: null,
  cone: null,
  conePolygon: null,
  coastalAlerts: [],
  forecast: { advisory: '5', issuedAt: inHours(0) },
  trackPoints: track(27.9, 100),
  previousForecast: { advisory: '4', issuedAt: inHours(-6), trackPoints: track(27.5, 85) },
  windChances: null,
  notes: [
    {
      stormId: 'al142024',
      text: 'Wobbling north.',
      author: 'Night shift',
      writtenAt: NOW,
      expiresAt: inHours(3),
    },
  ],
};

const open = (path, storms, freshness = FRESH, routes = {}) =>
  openApp(path, {
    places: [TAMPA, PENSACOLA],
    routes: { '/storms': { storms, outlook: null, freshness }, ...routes },
  });

test('Storm Detail gives the deadline, what changed and the note, and then another place', async () => {
  await open('/storm/al142024', [STORM]);
  expect(await screen.findByRole('heading', { name: 'Finish preparing by Thu 11 PM EDT' })).toBeOnTheScreen();
  expect(screen.getByText('15 mph stronger, 27 mi closer')).toBeOnTheScreen();
  expect(screen.getByText('Hurricane winds cannot be ruled out')).toBeOnTheScreen();
  expect(screen.getByText(/^Night shift, .*:50 /)).toBeOnTheScreen();
  expect(screen.getByText('The hurricane is getting stronger.')).toBeOnTheScreen();
  expect(screen.getByText(/^The cone could not be loaded/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Pensacola' }));
  expect(
    await screen.findByRole('heading', { name: 'Storm winds are not in this forecast' }),
  ).toBeOnTheScreen();
});

test('days ahead, one sign gives the deadline, with what could not be checked', async () => {
  const prepareBy = inHours(30);
  const winds = { stormName: 'Test', mayHaveBegun: false, from: inHours(44), until: inHours(52), prepareBy };
  await open('/storm/al142024', [STORM], FRESH, {
    '/status': statusWith({ localAlerts: 'unavailable' }),
    '/evac': evacOf({ winds, county: 'Hillsborough' }),
  });
  expect(await screen.findByText(/Could not check for evacuation orders/)).toBeOnTheScreen();
  expect(screen.getAllByText(/by Thu 11 PM EDT/)).toHaveLength(1);
});

test('the list of storms tells a place that is ordered out to leave, and not to finish preparing', async () => {
  const status = statusWith({ orders: [order()] }, [SIESTA_KEY]);
  await openApp('/storm', {
    places: [SIESTA_KEY, TAMPA],
    routes: {
      '/storms': { storms: [STORM], outlook: null, freshness: FRESH },
      '/status': status,
      '/evac': (request) =>
        evacOf(request.query.get('lat') === '27.95' && { county: 'Hillsborough' })(request),
    },
  });
  expect(await screen.findByText('Siesta Key: Leave now')).toBeOnTheScreen();
  expect(screen.getByText(/^Tampa: Finish preparing by/)).toBeOnTheScreen();
});

test('a storm without a forecast is not called harmless', async () => {
  await open('/storm/al142024', [{ ...STORM, forecast: null, trackPoints: [] }]);
  expect(await screen.findByRole('heading', { name: 'Could not read the forecast' })).toBeOnTheScreen();
});

test('an empty list that is not fresh is not a quiet Atlantic', async () => {
  await open('/storm', [], { state: 'stale', checkedAt: NOW });
  expect(await screen.findByText('Could not check for hurricanes')).toBeOnTheScreen();
  expect(screen.queryByText('No active storms in the Atlantic')).toBeNull();
});

const FORMING = {
  ...STORM,
  classification: 'TS',
  category: null,
  windKt: 35,
  windMph: 40,
  trackPoints: STORM.trackPoints.map((point, index) => ({ ...point, windKt: index ? 100 : 35 })),
};

// prettier-ignore
const arrivalMap = (firstHour) => ({
  advisory: '5',
  issuedAt: inHours(0),
  reach: { type: 'Polygon', coordinates: [[[-92, 26], [-78, 26], [-78, 29], [-92, 29], [-92, 26]]] },
  lines: [-84, -81].map((lon, index) => ({
    time: inHours(firstHour + 12 * index),
    geometry: { type: 'LineString', coordinates: [[lon, 26], [lon, 29]] },
  })),
});

test('Storm Detail leads with the strength on arrival, and says that its times are ours', async () => {
  await open('/storm/al142024', [FORMING]);
  expect(await screen.findByText('Forecast as it nears Tampa')).toBeOnTheScreen();
  expect(screen.getAllByText(/\d mph/)[0]).toHaveTextContent('Category 3, 115 mph');
  expect(screen.getByText(/^Our estimate from advisory 5/)).toBeOnTheScreen();
  expect(screen.queryByText('Official arrival of storm winds')).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: 'Pensacola' }));
  await screen.findByRole('heading', { name: 'Storm winds are not in this forecast' });
  expect(screen.getAllByText(/\d mph/)[0]).toHaveTextContent('40 mph');
  expect(screen.getByText(/^Forecast to reach Category 3, 115 mph/)).toBeOnTheScreen();
});

test("the center's arrival times are given as its own, and set the deadline when they are sooner", async () => {
  const arrivalMaps = { earliest: arrivalMap(27), mostLikely: arrivalMap(39) };
  await open('/storm/al142024', [{ ...FORMING, arrivalMaps }]);
  expect(await screen.findByText('Between Thu 8 PM and Fri 8 AM EDT')).toBeOnTheScreen();
  expect(
    screen.getByText(/hurricane center expects them between Fri 8 AM and Fri 8 PM EDT/),
  ).toBeOnTheScreen();
  expect(screen.getByText('The time to be ready is our estimate, from advisory 5')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Finish preparing by Thu 8 PM EDT' })).toBeOnTheScreen();
});

test('model tracks are not asked for until they are switched on, and an old run is not passed off', async () => {
  const cycle = { stormId: 'al142024', startsAt: inHours(-30), tracks: [] };
  const { requests } = await open('/storm/al142024', [STORM], FRESH, {
    '/storms/models': { storms: [cycle], freshness: FRESH },
  });
  const models = await screen.findByRole('switch', { name: /Model tracks/ });
  expect(requests.map(({ path }) => path)).not.toContain('/storms/models');
  fireEvent.press(models);
  expect(await screen.findByText('No recent model tracks could be loaded.')).toBeOnTheScreen();
  await waitFor(() => expect(requests.map(({ path }) => path)).toContain('/storms/models'));
});

const openTropics = (storms, tropics) =>
  open('/storm', storms, FRESH, {
    '/tropics': { issuedAt: inHours(-3), areas: [], freshness: FRESH, ...tropics },
  });

test('a quiet Atlantic is an answer, with its age', async () => {
  await openTropics([]);
  expect(await screen.findByRole('heading', { name: 'Nothing expected for 7 days' })).toBeOnTheScreen();
  expect(screen.getByText(/^National Hurricane Center, issued .*, 3 hr ago$/)).toBeOnTheScreen();
});

test('beside a storm, a quiet outlook speaks only of new ones', async () => {
  await openTropics([STORM]);
  expect(await screen.findByText('No new storm expected for 7 days')).toBeOnTheScreen();
});

test('a quiet outlook that could not be checked again is no answer', async () => {
  await openTropics([], { freshness: { state: 'stale', checkedAt: NOW } });
  expect(await screen.findByRole('heading', { name: 'The outlook could not be checked' })).toBeOnTheScreen();
});

test('an area gives its chances and text, and an unknown chance is not 0', async () => {
  const text = '1. Gulf: A low may form. Formation chance through 7 days...high...70 percent.';
  const area = { name: 'Gulf', chance2Day: null, chance7Day: 70, text, geometry: null, position: null };
  await openTropics([], { areas: [area] });
  expect(await screen.findByRole('heading', { name: '1 area to watch' })).toBeOnTheScreen();
  for (const words of ['High chance', 'Not known', '70%', 'A low may form.'])
    expect(screen.getByText(words)).toBeOnTheScreen();
});

test('on the map, the hurricane is where it will be at the time shown', async () => {
  await open('/', [STORM]);
  const centre = () =>
    screen.root
      .findAll(({ props }) => props.id === 'storm-bodies' && props.data)[0]
      ?.props.data.features.find(({ properties }) => properties.part === 'centre')?.geometry.coordinates;
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await screen.findByTestId('maplibre-Camera', {}, { timeout: 30_000 });
  await waitFor(() => expect(centre()).toEqual([-90.5, 27.9]));
  act(() => getDefaultStore().set(cursorAtom, { validAt: Date.parse(inHours(6)) }));
  await waitFor(() => expect(centre()).toEqual([-89.5, 27.9]));
});
