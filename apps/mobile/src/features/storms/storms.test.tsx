import { fireEvent, screen } from 'expo-router/testing-library';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { PENSACOLA, TAMPA } from '../../../test/places.mjs';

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

const open = (path, storms, freshness = FRESH) =>
  openApp(path, { places: [TAMPA, PENSACOLA], routes: { '/storms': { storms, outlook: null, freshness } } });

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

test('a storm without a forecast is not called harmless', async () => {
  await open('/storm/al142024', [{ ...STORM, forecast: null, trackPoints: [] }]);
  expect(await screen.findByRole('heading', { name: 'Could not read the forecast' })).toBeOnTheScreen();
});

test('an empty list that is not fresh is not a quiet Atlantic', async () => {
  await open('/storm', [], { state: 'stale', checkedAt: NOW });
  expect(await screen.findByText('Could not check for hurricanes')).toBeOnTheScreen();
  expect(screen.queryByText('No active storms in the Atlantic')).toBeNull();
});
