import { UNAVAILABLE } from '@storm/core/freshness';
import { HOUR, MINUTE, toInstant } from '@storm/core/time';
import { forecastStrings } from '@storm/strings/forecast';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { getDefaultStore } from 'jotai';
import { fetchFailureAtom } from '@/data/fetch-failure.ts';
import { selectOnMap } from '@/features/map-state/selection.ts';
import { forecastOf } from '../../../../../packages/core/test/forecast.mjs';
import { alertOf, statusOf } from '../../../test/alerts.mjs';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { ORLANDO, TAMPA } from '../../../test/places.mjs';

const START = Date.parse(NOW);
const radar = (dbz) => ({
  national: { dbz: null, validTime: NOW },
  local: null,
  nowcast: Array.from({ length: 12 }, (_, step) => ({
    dbz: step < 3 ? null : dbz,
    validTime: toInstant(START + (step + 1) * 5 * MINUTE),
  })),
  freshness: FRESH,
});
const wet = { sky: 'storms', rainChance: 70, rainInches: 0.25, mayThunder: true };
const STORMY = forecastOf(START, {
  hours: { 0: wet, 1: wet, 2: wet, 22: { feelsLikeF: 107 } },
  periods: { 0: wet, 6: wet },
  severe: { risk: 'slight', tornadoChance: 5 },
});
const DANGERS = /^(Severe storms possible|Dangerous|Freeze)/;

test('a stormy afternoon: the first line, the dangers, hours that can be read out, and the days', async () => {
  const beach = alertOf('Rip Current Statement');
  await openApp('/nearby', {
    routes: { '/forecast': STORMY, '/radar/point': radar(35), '/status': statusOf([TAMPA, beach]) },
  });
  await screen.findByRole('heading', { name: 'Rain in about 20 minutes, ending by 7 PM' });
  for (const words of [
    'Storms again Saturday',
    'Level 2 of 5',
    'Dangerous heat: feels like 107°',
    'Dangerous rip currents',
  ])
    expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /^(\w+ )?\d+ [AP]M: 80°/ })).toHaveLength(48);
  expect(
    screen.getByRole('img', { name: /^4 PM: 80°\. Storms\. 70% chance of rain\. Rain 0\.25 in\./ }),
  ).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Rain' }));
  expect(screen.getAllByText('0.25')).toHaveLength(3);
  fireEvent.press(screen.getByText('Saturday'));
  expect(screen.getByText('Sunrise 7:30 AM, sunset 7:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Sunny, with a high near 88.')).toBeOnTheScreen();
});

test('a quiet day has no dangers, and the map asks for each place’s forecast once in 25 minutes', async () => {
  const { requests } = await openApp('/nearby', {
    places: [TAMPA, ORLANDO],
    routes: { '/forecast': forecastOf(START), '/radar/point': radar(null) },
  });
  await screen.findAllByText('Little or no rain through Tuesday night');
  expect(screen.queryByText(DANGERS)).toBeNull();
  expect(screen.queryByText(/Could not check the outlook/)).toBeNull();
  const asked = () =>
    requests.filter(({ path }) => path === '/forecast').map(({ query }) => query.get('lat'));
  await act(() => jest.advanceTimersByTimeAsync(5000));
  jest.setSystemTime(START + 19 * MINUTE);
  await act(() => jest.advanceTimersByTimeAsync(6 * MINUTE));
  await waitFor(() => expect(asked()).toEqual(['27.95', '28.54']));
});

test('offline the next day, the saved forecast shows what is still ahead, with its age', async () => {
  const { routes } = await openApp('/nearby', { routes: { '/forecast': STORMY } });
  await screen.findByText('Level 2 of 5');
  for (const path of Object.keys(routes)) delete routes[path];
  jest.setSystemTime(START + 19 * HOUR);
  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE));
  expect(screen.getByText(/^Forecast from 21 hr ago/)).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /M: 80°/ })).toHaveLength(29);
  expect(screen.queryByText('Thursday')).toBeNull();
  expect(screen.queryByText('Level 2 of 5')).toBeNull();
  expect(screen.getByText(/Could not check the outlook for severe storms/)).toBeOnTheScreen();
});

test('just after the towers go down, the line still has the dry hour, and says its age', async () => {
  // An earlier test has left the sheet open.
  selectOnMap(null);
  const { routes } = await openApp('/', { routes: { '/radar/point': radar(null) } });
  await screen.findByText('No rain expected within the hour');
  for (const path of Object.keys(routes)) delete routes[path];
  await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE));
  expect(screen.getByRole('button', { name: /^Forecast: / })).toHaveTextContent(
    /^No rain expected within the hour\. Radar from [45] min ago\.$/,
  );
});

test('with no forecast the sheet says so, and promises no dry week', async () => {
  const none = {
    issuedAt: null,
    days: [],
    severe: null,
    freshness: { state: 'unavailable', checkedAt: null },
  };
  await openApp('/nearby', {
    saved: { language: 'es' },
    routes: { '/forecast': { ...forecastOf(START, none), hours: [] }, '/radar/point': radar(null) },
  });
  expect(await screen.findByText('No se pudo obtener el pronóstico')).toBeOnTheScreen();
  expect(screen.queryByText(/Poca o ninguna lluvia/)).toBeNull();
});

test('a stale forecast says so in its sheet, and raises no toast', async () => {
  const stale = forecastOf(START, { freshness: { ...FRESH, state: 'stale' } });
  const [store, failures] = [getDefaultStore(), []];
  store.sub(fetchFailureAtom, () => failures.push(store.get(fetchFailureAtom).route));
  await openApp('/nearby', { routes: { '/forecast': stale, '/radar/point': radar(null) } });
  await screen.findByText(/^Forecast from [12] hr ago/);
  expect(failures).not.toContain('/forecast');
});

test('that a place has no forecast is an answer, and is not asked for again', async () => {
  const none = { issuedAt: null, days: [], isCovered: false, freshness: UNAVAILABLE };
  const { requests } = await openApp('/nearby', {
    routes: { '/forecast': { ...forecastOf(START, none), hours: [] }, '/radar/point': radar(null) },
  });
  await screen.findByText(forecastStrings.en.notCovered);
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(MINUTE / 2));
  expect(requests.filter(({ path }) => path === '/forecast')).toHaveLength(1);
});
