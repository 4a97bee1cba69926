import { toInstant, HOUR, MINUTE } from '@storm/core/time';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { moveGpsPlace } from '@/features/places/gps-place.ts';
import { order, report, shelter, SURGE } from '../../../../../../packages/core/test/evac.mjs';
import { alertOf, evacOf, statusOf } from '../../../../test/alerts.mjs';
import { FRESH, NOW, openApp } from '../../../../test/app.tsx';
import { locatedAt, ORLANDO, SIESTA_KEY, TAMPA } from '../../../../test/places.mjs';

const inHours = (hours) => toInstant(Date.parse(NOW) + hours * HOUR);
const factsOf = (more) =>
  report({
    county: 'Orange',
    zone: { result: 'outside', zoneLetter: null },
    hasOrder: false,
    outlooks: [],
    ...more,
  });
const IN_CONE = {
  stormName: 'Milton',
  isInCone: true,
  winds: { isHurricaneForce: true, from: inHours(30.2), until: inHours(42) },
};

const driveOf = (there, more = {}) => ({
  roads: ['I-4'],
  legs: [{ road: 'I-4', heading: 'east', alongKm: 0, km: 135 }],
  line: { type: 'LineString', coordinates: [TAMPA, ORLANDO].map(({ lat, lon }) => [lon, lat]) },
  distanceKm: 135,
  offHighwayKm: 0,
  hours: 1.3,
  destination: factsOf(there),
  alerts: [],
  closures: [],
  sources: { alerts: 'fresh', orders: 'fresh', closures: 'fresh' },
  freshness: FRESH,
  ...more,
});

const closureOf = (road, lat, lon) => ({
  id: road,
  kind: 'closure',
  road,
  lat,
  lon,
  direction: null,
  county: null,
  description: `${road} is shut.`,
  updatedAt: NOW,
});

function openDrive(alerts, routes, there = {}) {
  const drive = driveOf({ alerts, ...there });
  return openApp('/drive', {
    saved: { 'drive-destination': { ...ORLANDO, isCityCentre: true } },
    routes: { '/evac/drive': drive, ...routes },
  });
}

test("the drive gives the destination's situation and the start's, and what it could not check", async () => {
  const sources = { ...report().sources, storms: 'stale' };
  await openDrive(
    [],
    { '/status': statusOf([TAMPA, alertOf('Flood Watch')]), '/evac': evacOf({ sources }) },
    { orders: [order({ counties: ['Orange'] })], hasOrder: true },
  );
  expect(await screen.findByText('Read the evacuation order')).toBeOnTheScreen();
  expect(screen.getByText('Zones A and B must leave.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Flood Watch' })).toHaveTextContent(
    /Could not check the hurricane forecast/,
  );
  expect(screen.getByText(/^Could not check for dangerous winds/)).toBeOnTheScreen();
});

test("the drive opens the destination's text of a warning that also covers home", async () => {
  const atHome = alertOf('Hurricane Warning', { id: 'home', description: 'For Tampa.' });
  const there = { ...atHome, id: 'there', description: 'For Orlando.' };
  await openDrive([there], {
    '/status': statusOf([TAMPA, atHome]),
    '/alerts/event': ({ query }) => ({
      alert: query.get('lat') === String(ORLANDO.lat) && query.get('id') === 'there' ? there : atHome,
      ending: null,
      freshness: FRESH,
    }),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Orlando' }));
  expect(await screen.findByText('For Orlando.')).toBeOnTheScreen();
});

test('a copy that stands in for a server with no data gives no all-clear for the drive', async () => {
  const { routes } = await openDrive([]);
  await screen.findByText('No watches or warnings');
  routes['/evac/drive'] = { ...routes['/evac/drive'], freshness: { state: 'unavailable', checkedAt: null } };
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.queryByText('No watches or warnings')).toBeNull();
  expect(screen.getByText('Could not check for warnings')).toBeOnTheScreen();
  expect(screen.queryByText(/No active surge forecast/)).toBeNull();
});

test('Orlando with no warning yet is said to be in the cone, and is not called safe', async () => {
  await openDrive([], {}, { outlooks: [IN_CONE] });
  expect(
    await screen.findByText(
      'In the cone of Milton. Storm winds from Thu 11 PM EDT, rising to hurricane force.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^No place is sure to be safe/)).toBeOnTheScreen();
});

test('a warning that ends before the car can get there comes after one that it will run into', async () => {
  const met = (event, minutes) => ({
    ...alertOf(event, { expires: toInstant(Date.parse(NOW) + minutes * MINUTE) }),
    alongKm: 100,
    untilKm: 110,
  });
  const alerts = [met('Tornado Warning', 20), met('Flood Warning', 300)];
  await openDrive([], { '/evac/drive': driveOf({}, { alerts }) });
  const rows = await screen.findAllByRole('button', { name: /^(Tornado|Flood) Warning/ });
  expect(rows[0]).toHaveTextContent(/^Flood Warning.*You could be there from 5:47 PM/);
  expect(rows[1]).toHaveTextContent(/^Tornado Warning.*Due to end before you get there/);
});

test('choosing one of the offers, which come nearest first, moves "Leave by" back by its drive', async () => {
  const winds = {
    stormName: 'Milton',
    mayHaveBegun: false,
    from: null,
    until: null,
    prepareBy: inHours(15.2),
  };
  const open = { status: 'open', statusBy: 'fema' };
  const shelters = [
    shelter('No Pets High', [-82.5, 27.3], { ...open, distanceKm: 5 }),
    shelter('Booker', [-82.4, 27.3], { ...open, distanceKm: 9, takesPets: true }),
  ];
  const towns = [
    { ...ORLANDO, escapes: 'water', distanceKm: 135, facts: factsOf({ outlooks: [IN_CONE] }) },
    { name: 'Valdosta, GA', lat: 30.83, lon: -83.28, escapes: 'winds', distanceKm: 470, facts: factsOf() },
  ];
  await openApp('/evacuation', {
    places: [{ ...SIESTA_KEY, household: { pets: 1 } }],
    routes: {
      '/evac': report({ orders: [order()], winds, shelters }),
      '/evac/destinations': { towns, freshness: FRESH },
      '/evac/drive': driveOf({ outlooks: [IN_CONE] }),
    },
  });
  await screen.findByRole('heading', { name: 'Leave by Thu 8 AM EDT' });
  await screen.findByText('Valdosta, GA');
  await waitFor(() => expect(screen.getAllByText(/^In the cone of Milton/)).toHaveLength(2));
  const offers = screen.getAllByRole('button', { name: /shelter that fits|Outside/ });
  expect(offers).toHaveLength(3);
  expect(offers[0]).toHaveTextContent(/^Booker.*In the cone of Milton/);
  expect(offers[1]).toHaveTextContent(/^OrlandoOutside known orders and surge.*In the cone of Milton.*84 mi/);
  expect(offers[2]).toHaveTextContent(
    /^Valdosta, GAOutside the likely winds too.*No storm’s winds are forecast/,
  );

  await act(async () => fireEvent.press(offers[1]));
  await screen.findByRole('heading', { name: 'To Orlando' });
  act(() => router.back());
  expect(await screen.findByRole('heading', { name: 'Leave by Thu 4 AM EDT' })).toBeOnTheScreen();
  expect(
    screen.getByText(/allows 4 hours for your drive, at 25 mph in evacuation traffic/),
  ).toBeOnTheScreen();
});

test('a shelter that was chosen and has since left the list is not gone to', async () => {
  await openApp('/drive', {
    saved: {
      'drive-destination': { name: 'Booker', lat: 28, lon: -82.4, isCityCentre: false, shelterId: 'Booker' },
    },
    routes: { '/evac': evacOf(), '/evac/drive': driveOf() },
  });
  expect(await screen.findByText('Do not go until it is announced open')).toBeOnTheScreen();
});

test('a destination in the surge area is given its warning, and no advice to leave it', async () => {
  await openDrive([alertOf('Storm Surge Warning')], {}, { surge: SURGE });
  expect(await screen.findByRole('button', { name: 'Orlando' })).toHaveTextContent(/Storm Surge Warning/);
  expect(screen.queryByText('Get ready to leave')).toBeNull();
});

const LOADS_THE_GRAPH = { timeout: 20_000 };

test('with no drive from the server, the phone finds the roads, and says that the only one is closed', async () => {
  const closures = [closureOf('US 1', 24.7, -81.18)];
  await openApp('/drive', {
    places: [{ ...TAMPA, name: 'Key West', lat: 24.555, lon: -81.78 }],
    saved: { 'drive-destination': { ...ORLANDO, isCityCentre: true } },
    routes: { '/evac/closures': { closures, routes: [], freshness: FRESH } },
  });
  expect(
    await screen.findByText('US 1 is closed, and no other highway goes around', {}, LOADS_THE_GRAPH),
  ).toBeOnTheScreen();
  expect(screen.getByText('US 1 north, Florida’s Turnpike north')).toBeOnTheScreen();
  expect(screen.getByText('Could not check for closures')).toBeOnTheScreen();
});

test('a phone that drives on with no signal is given the roads from where it is', async () => {
  const { routes } = await openApp('/drive', {
    places: [locatedAt(TAMPA)],
    saved: { 'drive-destination': { ...ORLANDO, isCityCentre: true } },
    routes: { '/evac/drive': driveOf() },
  });
  await screen.findByText(/^About 84 mi/);
  delete routes['/evac/drive'];
  await act(() => moveGpsPlace({ lat: 28.1, lon: -81.94 }));
  expect(await screen.findByText(/^About [45]\d mi/, {}, LOADS_THE_GRAPH)).toBeOnTheScreen();
  expect(screen.getByText(/Worked out on this phone/)).toBeOnTheScreen();
});
