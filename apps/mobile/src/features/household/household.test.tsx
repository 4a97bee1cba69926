import { fireEventAsync } from '@testing-library/react-native';
import { phone } from 'expo-notifications';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { savedPlaces } from '@/data/saved-places.ts';
import { order, shelter } from '../../../../../packages/core/test/evac.mjs';
import { evacOf, statusWith } from '../../../test/alerts.mjs';
import { NOW, openApp } from '../../../test/app.tsx';
import { ORLANDO, SIESTA_KEY } from '../../../test/places.mjs';

const PATIENTLY = { timeout: 60_000, interval: 250 };
const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));
const households = () => savedPlaces.get().map(({ household }) => household);

beforeEach(() => phone.reset({ permission: 'granted' }));

test('onboarding keeps the answers for the place that is picked afterwards', async () => {
  await openApp('/', { places: [] });
  for (const name of ['Use my location', 'Not now', 'Answer without an address']) await press(name);
  await press('Apartment', 'radio');
  await fireEventAsync.changeText(screen.getByLabelText(/^Floor/), '0');
  expect(screen.getByText(/^Give a floor from 1 to 120/)).toBeOnTheScreen();
  await fireEventAsync.changeText(screen.getByLabelText(/^Floor/), '12');
  await press('Done');
  await fireEventAsync.changeText(await screen.findByLabelText('City or ZIP code'), 'pensacola');
  await press('Pensacola');
  await waitFor(() => expect(households()).toEqual([{ home: 'apartment', floor: 12 }]));
});

test('the household changes the answer, the time to allow and the first shelter, and only its kind of home is sent', async () => {
  const directives = [{ action: 'mandatory', home: 'mobile', deadline: '2024-10-10T12:00:00.000Z' }];
  const shelters = [
    shelter('School 1', [-82.5, 27.3], { distanceKm: 1 }),
    shelter('School 2', [-82.5, 27.3], { distanceKm: 2, specialNeeds: true }),
  ];
  const { requests } = await openApp('/evacuation', {
    places: [SIESTA_KEY],
    routes: {
      '/status': statusWith({ orders: [order({ directives })] }),
      '/evac': evacOf({ shelters }),
      '/devices/config': { providers: ['expo'], webPushKey: 'key' },
      '/devices': { phoneCode: 'AAAA-BBBB-CCCC', updatedAt: NOW },
    },
  });
  await screen.findByRole('heading', { name: 'Evacuation order for others nearby' });
  await press(/Your household/);
  await press('Mobile home or RV', 'radio');
  await press('More: Pets');
  await press(/medical device/, 'switch');
  await press('No', 'radio');
  await press('Done');

  expect(await screen.findByRole('heading', { name: 'Leave by Thu 8 AM EDT' })).toBeOnTheScreen();
  expect(screen.getByText(/^Allow about 13 hours/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^School \d/)[0]).toHaveTextContent('School 2');

  expect(households()).toEqual([{ home: 'mobile', pets: 1, medicalPower: true, hasCar: false }]);
  const registered = () => requests.findLast(({ path }) => path === '/devices')?.body.locations[0];
  await waitFor(() => expect(registered()?.home).toBe('mobile'), PATIENTLY);
  const sent = JSON.stringify(requests.map(({ query, body }) => [String(query), body]));
  expect(sent).not.toMatch(/household|pets|medical|hasCar|people|infants|floor/i);
  expect(JSON.stringify(requests.filter(({ path }) => path !== '/devices'))).not.toContain('mobile');
});

test("a kit's household from release 0.1.0 is the home's, and the two then change together", async () => {
  const household = { people: 3, infants: 0, pets: 2, medicalPower: false };
  await openApp('/places/household/orlando', { places: [SIESTA_KEY, ORLANDO], saved: { household } });
  await press('House', 'radio');
  await waitFor(() => expect(households()).toEqual([household, { home: 'house' }]));
  act(() => router.replace('/prepare/kit'));
  await screen.findByText(/people and pets of Siesta Key/);
  await press('More: Pets');
  await waitFor(() => expect(households()[0]).toEqual({ ...household, pets: 3 }));
});
