import { HOUR, toInstant } from '@storm/core/time';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { queryClient } from '@/data/query-client.ts';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { plotTide } from './tide-plot.ts';

const inHours = (hours) => toInstant(Date.parse(NOW) + hours * HOUR);

const TIDE = {
  id: '8726674',
  station: 'East Bay',
  lat: 27.92,
  lon: -82.42,
  distanceKm: 4.8,
  time: inHours(0),
  feetAboveHighTide: 2.1,
  feetAbovePredicted: 2.6,
  trend: 'rising',
  floodsAtFeet: 2,
  floodLevels: { minor: 2, moderate: 3.5, major: 5 },
  observed: { start: inHours(-2), stepMinutes: 30, feet: [0.5, 1, null, 1.8, 2.1] },
  predicted: { start: inHours(-1), stepMinutes: 30, feet: [-1, -0.8, -0.5, 0] },
  highTides: [{ time: inHours(8), feet: 0.2 }],
};
const RIVER = {
  id: 'TPAF1',
  name: 'Hillsborough River',
  kind: 'river',
  lat: 28.05,
  lon: -82.36,
  distanceKm: 14.8,
  time: inHours(-0.5),
  stageFeet: 9.4,
  category: 'minor',
  observedCategory: 'no_flooding',
  crest: { time: inHours(20), stageFeet: 12, category: 'minor' },
  floodStageFeet: 11,
  impact: { stageFeet: 11.5, statement: 'Water covers the boat ramp.' },
};
const ROUTES = {
  '/water': {
    tide: TIDE,
    silentTideGauge: null,
    rivers: [RIVER],
    rain: { until: inHours(-1), inches: 3.24, lastHourInches: 0, hoursKnown: 24 },
    isCovered: true,
    isCoastal: true,
    sources: { tides: 'fresh', rivers: 'fresh', rain: 'fresh' },
    freshness: FRESH,
  },
  '/water/gauges': { tides: [TIDE], rivers: [RIVER], freshness: FRESH },
};

test('the chart leaves a gap open, and shows the flood levels reached and the next', () => {
  const plot = plotTide(TIDE, Date.parse(NOW), { width: 420, height: 100 });
  expect(plot.observed.map((run) => run.map(({ feet }) => feet))).toEqual([
    [0.5, 1],
    [1.8, 2.1],
  ]);
  expect(plot.floods.map(({ name }) => name)).toEqual(['minor', 'moderate']);
  expect(plotTide(TIDE, Date.parse(inHours(30)), { width: 420, height: 100 })).toBeUndefined();
});

test('the water is told in words, and a river opens on the map with what it floods', async () => {
  await openApp('/nearby', { routes: ROUTES });
  await screen.findByText('2.1 ft above normal high tide, rising');
  expect(
    screen.getByLabelText(/^Tide chart. Highest measured: 2.1 ft above normal high tide, 4:50 PM/),
  ).toBeTruthy();
  for (const text of ['Thu 12:50 AM', 'Minor flooding forecast', '3.2 in'])
    expect(screen.getByText(text)).toBeTruthy();
  fireEvent.press(screen.getByText('Hillsborough River'));
  await screen.findByText('At 11.5 ft: Water covers the boat ramp.');
});

test('offline hours later, the reading is dated and the tide table still serves', async () => {
  const { routes } = await openApp('/nearby', { routes: ROUTES });
  await screen.findByText('2.1 ft above normal high tide, rising');
  for (const path of Object.keys(routes)) delete routes[path];
  jest.setSystemTime(new Date(inHours(3)));
  await act(async () => {
    void queryClient.invalidateQueries();
    await jest.advanceTimersByTimeAsync(31_000);
  });
  await screen.findByText(
    /^Last reading \(4:50 PM\): 2.1 ft above normal high tide. The water may be higher now./,
  );
  expect(screen.queryByText('2.1 ft above normal high tide, rising')).toBeNull();
  expect(screen.getByText('Thu 12:50 AM')).toBeTruthy();
});
