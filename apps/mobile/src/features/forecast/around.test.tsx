import { circleAround } from '@storm/core/cells/path';
import { travel } from '@storm/core/geo/point';
import { MINUTE, toInstant } from '@storm/core/time';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { returnToPlace } from '@/features/map-state/selection.ts';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { TAMPA } from '../../../test/places.mjs';

const inMinutes = (minutes) => toInstant(Date.parse(NOW) + minutes * MINUTE);
const strike = (id, km, polarity) => ({
  id,
  ...travel(TAMPA, 225, km),
  time: NOW,
  polarity,
  cloudToGround: true,
});
const review = {
  author: 'Duty forecaster',
  editedAt: NOW,
  note: 'Turning toward the bay.',
  correctedTrack: true,
};
const centre = travel(TAMPA, 270, 22);

const weather = (freshness = FRESH) => ({
  '/radar/point': {
    national: { dbz: null, validTime: NOW },
    local: null,
    nowcast: [null, null, null, 48, 45].map((dbz, step) => ({ dbz, validTime: inMinutes(5 * step + 5) })),
    freshness,
  },
  '/lightning': {
    strikes: [strike('a', 30, 'positive'), strike('b', 9.7, 'negative')],
    provider: 'baron',
    freshness,
  },
  '/cells': {
    cells: [
      {
        id: 'ps-1',
        otherIds: [],
        trackedBy: ['ProbSevere'],
        observedAt: NOW,
        ...centre,
        outline: circleAround(centre, 5),
        motion: { headingDegrees: 90, speedKt: 27 },
        maxDbz: 60,
        hailInches: 1,
        flashesPerMinute: 12,
        chances: null,
        rotation: null,
        reviews: [review],
      },
    ],
    dismissed: [{ ...travel(TAMPA, 0, 16), review: { ...review, note: null, correctedTrack: false } }],
    freshness,
  },
});

test('the map in words says what is near, which way it moves, when it arrives and who edited it', async () => {
  await openApp('/nearby', { routes: weather() });
  for (const words of [
    'Heavy rain in about 20 minutes',
    'Lightning 6 mi southwest',
    'Strong storm 14 mi west',
    'Moving east at 31 mph',
    'Reaches Tampa in about 20 minutes',
    'Turning toward the bay.',
    'Track corrected by a meteorologist.',
    'False echo removed, 10 mi north',
  ]) {
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
  expect(screen.getAllByText(/^Duty forecaster, storm center, \d+:50 /)).toHaveLength(2);
  fireEvent.press(screen.getByText('Strong storm 14 mi west'));
  expect(await screen.findByRole('heading', { name: 'In its path' })).toBeOnTheScreen();
});

test('sources that are down never read as a quiet sky', async () => {
  const freshness = { ...FRESH, state: 'stale' };
  await openApp('/nearby', {
    routes: {
      '/radar/point': { national: { dbz: null, validTime: NOW }, local: null, nowcast: [], freshness },
      '/lightning': { strikes: [], provider: 'glm', freshness },
      '/cells': { cells: [], dismissed: [], freshness },
    },
  });
  for (const subject of ['rain', 'lightning', 'storms']) {
    expect(await screen.findByText(`Could not check for ${subject}`)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/^No (rain|lightning|storm)/)).toBeNull();
});

test('the map fetches ordinary cells only from the zoom that draws them', async () => {
  // An earlier test has zoomed the map in on a cell.
  returnToPlace();
  const { requests } = await openApp('/', { routes: weather() });
  const asked = () =>
    new Set(requests.filter(({ path }) => path === '/cells').map(({ query }) => String(query)));
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  const map = await screen.findByLabelText('Weather map around Tampa');
  expect(asked()).toEqual(new Set(['only=strong']));
  fireEvent(map, 'regionDidChange', { nativeEvent: { center: [TAMPA.lon, TAMPA.lat], zoom: 7 } });
  await waitFor(() => expect(asked()).toEqual(new Set(['only=strong', ''])));
});

test('lightning that can no longer be renewed says so on the map, until it has all faded', async () => {
  const { routes } = await openApp('/', { routes: weather() });
  await screen.findByRole('button', { name: /^Forecast: .*Lightning 6 mi southwest/ });
  expect(screen.queryByText(/^Lightning only up to/)).toBeNull();
  delete routes['/lightning'];
  const skipTo = async (minutes) => {
    jest.setSystemTime(new Date(inMinutes(minutes)));
    routes['/info'] = { ...routes['/info'], now: inMinutes(minutes) };
    await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE + 100));
  };
  await skipTo(10);
  expect(screen.getByText(/^Lightning only up to \d+:50/)).toBeOnTheScreen();
  await skipTo(31);
  expect(screen.queryByText(/^Lightning only up to/)).toBeNull();
  expect(screen.getByText(/^Could not check.*Lightning/)).toBeOnTheScreen();
});

test('Acceptance 8: positive strikes get a marker of their own', async () => {
  await openApp('/', { routes: weather() });
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  const iconOf = async (layer) =>
    (await screen.findByTestId(layer, {}, { timeout: 30_000 })).props.layout['icon-image'];
  expect([await iconOf('lightning-positive'), await iconOf('lightning-other')]).toEqual(['plus', 'bolt']);
  expect(screen.getByTestId('lightning-positive').props.filter).toContainEqual([
    '==',
    ['get', 'isPositive'],
    true,
  ]);
  const positive = screen
    .getByTestId('lightning')
    .props.data.features.filter(({ properties }) => properties.isPositive);
  expect(new Set(positive.map(({ properties }) => properties.id))).toEqual(new Set(['a']));
});
