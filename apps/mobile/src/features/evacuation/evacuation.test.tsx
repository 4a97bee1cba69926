import { MINUTE } from '@storm/core/time';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { activatePlace } from '@/features/places/change-places.ts';
import { order, report, shelter, SURGE } from '../../../../../packages/core/test/evac.mjs';
import { openApp } from '../../../test/app.tsx';
import { SIESTA_KEY, TAMPA } from '../../../test/places.mjs';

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
  expect(screen.getByRole('heading', { name: 'Evacuation order for Zone A' })).toBeOnTheScreen();
  expect(screen.getByText('Sarasota County Emergency Management, issued 10:00 AM EDT')).toBeOnTheScreen();
  expect(screen.getByText('Milton: finish preparing, or be gone, by 8 PM EDT.')).toBeOnTheScreen();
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
  expect(screen.getAllByText(/^School \d/)).toHaveLength(1);
});

test('offline, an old "no surge forecast" becomes "Could not check" and the zone stays', async () => {
  const { routes } = await open({});
  await screen.findByText('No active surge forecast');
  delete routes['/evac'];
  jest.setSystemTime(new Date('2024-10-09T22:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.getByText('Could not check')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'You are in Zone A' })).toBeOnTheScreen();
});

test('low-data mode keeps the answer of a place that was never opened, and the stations, but no outlines', async () => {
  const { routes, requests } = await openApp('/settings', {
    places: [TAMPA, SIESTA_KEY],
    saved: { 'low-data': true },
    routes: {
      '/evac': ({ query }) => ({
        ...report({}),
        point: { lat: Number(query.get('lat')), lon: Number(query.get('lon')) },
      }),
      '/stations': { stations: [] },
    },
  });
  const kept = () =>
    requests
      .map(({ path }) => path)
      .filter((path) => /^\/(evac|radar|stations)/.test(path))
      .sort();
  await waitFor(() => expect(kept()).toEqual(['/evac', '/evac', '/stations']), { timeout: 10_000 });
  await act(() => jest.advanceTimersByTimeAsync(36 * MINUTE));
  expect(kept()).toEqual(['/evac', '/evac', '/stations']);

  delete routes['/evac'];
  await act(() => activatePlace(SIESTA_KEY.id));
  act(() => router.navigate('/evacuation'));
  expect(await screen.findByRole('heading', { name: 'You are in Zone A' })).toBeOnTheScreen();
});
