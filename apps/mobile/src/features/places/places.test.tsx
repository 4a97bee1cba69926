import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { savedPlaces } from '@/data/saved-places.ts';
import { StormMap } from '@/map/storm-map.tsx';
import { FRESH, openApp } from '../../../test/app.tsx';
import { ORLANDO, PENSACOLA, TAMPA } from '../../../test/places.mjs';
import { moveGpsPlace } from './gps-place.ts';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 29.6516, longitude: -82.3248 } }),
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const answerLocation = (granted) => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

async function showMap() {
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  return (await screen.findByTestId('maplibre-Camera')).props.initialViewState;
}

test('Acceptance 2: with location denied a city must be picked, and the map centres on it', async () => {
  answerLocation(false);
  await openApp('/', { places: [] });
  await press('Use my location');
  await press('Not now');
  await press('Skip');
  fireEvent.changeText(await screen.findByLabelText('City or ZIP code'), 'pensacola');
  await press('Pensacola');

  const [lon, lat] = (await showMap()).center;
  expect([lat.toFixed(2), lon.toFixed(2)]).toEqual(['30.42', '-87.22']);
  expect(savedPlaces.get()).toMatchObject([
    { name: 'Pensacola', kind: 'city', timeZone: 'America/Chicago', isActive: true },
  ]);
});

test('the GPS place keeps its id as it moves, also out of Florida', async () => {
  answerLocation(true);
  await openApp('/places/add');
  await press(/^Use my location/);
  await waitFor(() => expect(savedPlaces.get()).toHaveLength(2));
  const { id, name, county } = savedPlaces.get()[1];
  expect([name, county]).toEqual(['Near Gainesville', 'Alachua']);

  await act(() => moveGpsPlace({ lat: 30.83, lon: -83.28 }));
  expect(savedPlaces.get()[1]).toMatchObject({ id, name: 'My location', county: null, lat: 30.83 });
});

test('Acceptance 5: an eleventh place is refused with a message', async () => {
  const others = Array.from({ length: 9 }, (_, index) => ({
    ...ORLANDO,
    id: `${index}`,
    name: `Place ${index}`,
  }));
  await openApp('/places/add', { places: [TAMPA, ...others] });
  await press('Miami');
  expect(await screen.findByText('You can save up to 10 places. Remove one first.')).toBeOnTheScreen();
  expect(savedPlaces.get()).toHaveLength(10);
});

test('a geocoder that is down is not taken for "no such address"', async () => {
  const { routes } = await openApp('/places/add', {
    routes: { '/addresses': { matches: [], freshness: { state: 'unavailable', checkedAt: null } } },
  });
  fireEvent.changeText(await screen.findByLabelText('City, ZIP code or street address'), '1 Elm St, Tampa');
  await press(/^Look up this address/);
  expect(await screen.findByText(/^Could not look up the address/)).toBeOnTheScreen();

  routes['/addresses'] = { matches: [], freshness: FRESH };
  await press(/^Look up this address/);
  expect(await screen.findByText(/^No such address was found/)).toBeOnTheScreen();
});

test('"Pick a city instead" leads to the city search, and the questions follow', async () => {
  await openApp('/', { places: [] });
  await press('Pick a city instead');
  fireEvent.changeText(await screen.findByLabelText('City or ZIP code'), 'Kisimee');
  await press('Kissimmee');
  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

test("Enter looks an address up, and its pin loses the street's name when it is moved off it", async () => {
  const match = { address: '100 Example St, Anna Maria', lat: 27.53115, lon: -82.73343 };
  await openApp('/places/add', { routes: { '/addresses': { matches: [match], freshness: FRESH } } });
  const field = await screen.findByLabelText('City, ZIP code or street address');
  fireEvent.changeText(field, '100 Example St');
  fireEvent(field, 'submitEditing');
  await press(match.address);
  await screen.findByDisplayValue('Address in Anna Maria');
  const moveTo = (lat) =>
    act(() => screen.UNSAFE_getByType(StormMap).props.onMoved({ centre: { ...match, lat }, zoom: 13 }));

  await moveTo(match.lat - 0.0002);
  expect(screen.getByText(match.address)).toBeOnTheScreen();
  await moveTo(match.lat - 0.003);
  expect(screen.queryByText(match.address)).toBeNull();
  await press('Save this place');
  await waitFor(() => expect(savedPlaces.get()).toHaveLength(2));
  expect(savedPlaces.get()[1]).toMatchObject({ kind: 'pin', name: 'Pin near Anna Maria' });
  expect(savedPlaces.get()[1].streetAddress).toBeUndefined();
});

test('Undo brings back every removed place, in order, with the same one active', async () => {
  await openApp('/settings', { places: [TAMPA, ORLANDO, PENSACOLA] });
  const before = savedPlaces.get();
  await press('Remove Tampa');
  await screen.findByText('Removed Tampa');
  await press('Remove Orlando');
  await screen.findByText('Removed Orlando and 1 more');
  await press('Undo');
  await waitFor(() => expect(savedPlaces.get()).toEqual(before));
});
