import { MINUTE } from '@storm/core/time';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { activatePlace } from '@/features/places/change-places.ts';
import { moveGpsPlace } from '@/features/places/gps-place.ts';
import { order, report, shelter, SURGE } from '../../../../../packages/core/test/evac.mjs';
import { alertOf, evacOf, statusOf, statusWith } from '../../../test/alerts.mjs';
import { openApp } from '../../../test/app.tsx';
import { locatedAt, SIESTA_KEY, TAMPA } from '../../../test/places.mjs';

const open = (facts, place = SIESTA_KEY) =>
  openApp('/evacuation', { places: [place], routes: { '/evac': report(facts) } });

test('Acceptance 11: a point inside the surge data reads "In surge area"', async () => {
  const winds = {
    stormName: 'Milton',
    mayHaveBegun: false,
    from: null,
    until: null,
    prepareBy: '2024-10-10T00:20:00.000Z',
  };
  const { requests } = await open({ surge: SURGE, orders: [order()], winds });
  expect(await screen.findByText('In surge area')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Leave by 8 PM EDT' })).toBeOnTheScreen();
  expect(screen.getByText('Sarasota County Emergency Management, issued 10:00 AM EDT')).toBeOnTheScreen();
  expect(screen.getByText('Milton: be gone by 8 PM EDT, ahead of its winds.')).toBeOnTheScreen();
  expect(String(requests.find(({ path }) => path === '/evac').query)).toBe('lat=27.268&lon=-82.545');
});

test("a city is asked for an address instead of being given its centre's zone", async () => {
  await open({}, { ...SIESTA_KEY, kind: 'city' });
  expect(await screen.findByRole('button', { name: 'Find my zone' })).toBeOnTheScreen();
  expect(screen.queryByText(/Zone A/)).toBeNull();
});

test("the nearest open shelter is always in view, and Directions goes to the phone's maps app", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const shelters = [1, 2, 3, 4, 5, 6].map((km) => shelter(`School ${km}`, [-82.5, 27.3], { distanceKm: km }));
  Object.assign(shelters[5], { status: 'open', statusBy: 'fema' });
  await open({ shelters });
  expect(await screen.findAllByText('Do not go until it is announced open')).toHaveLength(4);
  fireEvent.press(screen.getByRole('button', { name: 'Directions to School 6' }));
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=27.30000,-82.50000&dirflg=d'
      : 'geo:0,0?q=27.30000,-82.50000',
  );
  fireEvent.press(screen.getByRole('checkbox', { name: 'Open' }));
  expect(screen.getAllByRole('button', { name: /^Directions to School/ })).toHaveLength(1);
});

test('offline, an old "no surge forecast" becomes "Could not check" and the zone stays', async () => {
  const { routes } = await open({});
  await screen.findByText('No active surge forecast');
  delete routes['/evac'];
  jest.setSystemTime(new Date('2024-10-09T22:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.getByRole('heading', { name: 'Could not check' })).toBeOnTheScreen();
  expect(screen.queryByText('No active surge forecast')).toBeNull();
  expect(screen.getByText('Zone A')).toBeOnTheScreen();
});

test('low-data mode keeps the answer of a place that was never opened, and the stations, but no outlines', async () => {
  const { routes, requests } = await openApp('/settings', {
    places: [TAMPA, SIESTA_KEY],
    saved: { 'low-data': true },
    routes: {
      '/evac': evacOf(),
      '/stations': { stations: [] },
    },
  });
  const kept = () =>
    requests
      .map(({ path }) => path)
      .filter((path) => /^\/(evac|radar|stations)/.test(path))
      .sort();
  await waitFor(() => expect(kept()).toEqual(['/evac', '/evac', '/stations']), { timeout: 10_000 });
  for (let minute = 0; minute < 36; minute++) await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  expect(kept()).toEqual(['/evac', '/evac', '/stations']);

  delete routes['/evac'];
  await act(() => activatePlace(SIESTA_KEY.id));
  act(() => router.navigate('/evacuation'));
  expect(await screen.findByText('Zone A')).toBeOnTheScreen();
});

test('a rough fix is given no zone, until a precise one comes', async () => {
  await open({ zone: { result: 'outside', zoneLetter: null } }, locatedAt(SIESTA_KEY, { accuracyM: 3000 }));
  expect(await screen.findByRole('button', { name: 'Find my zone' })).toBeOnTheScreen();
  expect(screen.queryByText('Not in a zone')).toBeNull();
  await act(() => moveGpsPlace({ lat: SIESTA_KEY.lat, lon: SIESTA_KEY.lon, accuracyM: 12 }));
  expect(await screen.findByText('Not in a zone')).toBeOnTheScreen();
});

test("offline with no pack, a GPS place that moves keeps its county's order and the open shelters", async () => {
  const shelters = [shelter('Booker', [-82.5, 27.3], { distanceKm: 6, status: 'open', statusBy: 'fema' })];
  const { routes } = await open({ orders: [order()], shelters }, locatedAt(SIESTA_KEY));
  await screen.findAllByText('Booker');
  delete routes['/evac'];
  await act(() => moveGpsPlace({ lat: 27.28, lon: -82.53 }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Zones A and B must leave.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Directions to Booker' })).toBeOnTheScreen();
  expect(screen.getByText('Not known')).toBeOnTheScreen();
});

test('a saved answer takes in the dangers of alerts that came after it', async () => {
  const { routes } = await open({});
  await screen.findByText('No active surge forecast');
  delete routes['/evac'];
  const status = statusWith({ orders: [order({ text: 'Zone A must leave now.' })] }, [
    report().point,
    alertOf('Tornado Warning'),
    alertOf('Storm Surge Warning'),
  ]);
  const checkedAt = '2024-10-09T20:51:00.000Z';
  routes['/status'] = (request) => ({ ...status(request), freshness: { state: 'fresh', checkedAt } });
  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE));
  expect(screen.getByRole('heading', { name: 'Tornado Warning: take cover now' })).toBeOnTheScreen();
  expect(screen.getByText('In surge area')).toBeOnTheScreen();
  expect(screen.getByText(/Zone A must leave now/)).toBeOnTheScreen();
  expect(screen.getByText('Do not drive now. Take cover until the danger has passed.')).toBeOnTheScreen();
  expect(screen.queryByText(/too late to drive/)).toBeNull();
});

const BLOWING = { stormName: 'Milton', mayHaveBegun: true, from: null, until: null, prepareBy: null };
const RIDES = { county: 'Sarasota', transportPhone: '941-555-0100' };

test.each([
  ['it is too late to drive', { winds: BLOWING }, {}, 'Call 911', 'tel:911'],
  ['an order and a car', { orders: [order()] }, { hasCar: true }, 'Choose where to go', undefined],
  [
    'an order and no car',
    { orders: [order()], contacts: RIDES },
    { hasCar: false },
    'Call for a ride',
    'tel:9415550100',
  ],
  ['a quiet day', {}, {}, 'Make a family plan', undefined],
])(
  'with %s, the one action comes within twenty words of the answer',
  async (_, facts, household, label, url) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
    await open(facts, { ...SIESTA_KEY, household });
    await screen.findByText('Zone A');
    const [answer] = screen.getAllByRole('heading', { name: /^(Too late|Leave|No watches)/ });
    const texts = screen.getAllByText(/./);
    const between = texts.slice(texts.indexOf(answer), texts.indexOf(screen.getByText(label)));
    expect(between.flatMap(({ props }) => String(props.children).split(' ')).length).toBeLessThan(20);
    expect(between).toContain(answer);
    fireEvent.press(screen.getByRole('button', { name: label }));
    expect(openURL.mock.calls.flat()).toEqual(url ? [url] : []);
  },
);

test('without a car, the ride and the registry come before anywhere to go', async () => {
  await open({ orders: [order()], contacts: RIDES }, { ...SIESTA_KEY, household: { hasCar: false } });
  await screen.findByText('Zone A');
  const sections = screen.getAllByRole('heading', { name: /^(Without a car|Where to go|Shelters)$/ });
  expect(sections.map(({ props }) => props.children)).toEqual(['Without a car', 'Where to go', 'Shelters']);
});

test('under a flash flood warning the action is to read it, and not to take to the road', async () => {
  const routes = {
    '/evac': report({ surge: SURGE }),
    '/status': statusOf([report().point, alertOf('Flash Flood Warning')]),
  };
  await openApp('/evacuation', { places: [SIESTA_KEY], routes });
  expect(await screen.findByRole('button', { name: 'Read the warning' })).toBeOnTheScreen();
  expect(screen.queryByText('Choose where to go')).toBeNull();
});
