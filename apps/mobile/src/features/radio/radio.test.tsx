import { act, fireEvent, screen } from 'expo-router/testing-library';
import { queryClient } from '@/data/query-client.ts';
import { openApp } from '../../../test/app.tsx';
import { players } from '../../../test/audio.js';
import { ORLANDO, TAMPA } from '../../../test/places.mjs';
import { stopRadio } from './player.ts';

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: async () => ({ granted: false }) }));

const station = (callSign, { name, lat, lon }, frequencyMhz, parentId = null) => ({
  id: callSign.toLowerCase(),
  callSign,
  city: name,
  lat,
  lon,
  frequencyMhz,
  streamUrl: `https://radio.example/${parentId ?? callSign.toLowerCase()}`,
  spareStreamUrls: [],
  isRepeater: parentId !== null,
  parentId,
});
const stations = [
  station('WXYZ', TAMPA, 88.1, 'wmfe'),
  station('WMFE', ORLANDO, 90.7),
  station('WUSF', { ...TAMPA, lat: 28 }, 89.7),
];
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function listening() {
  stopRadio();
  players.length = 0;
  await openApp('/radio', {
    places: [ORLANDO, { ...TAMPA, kind: 'gps', isCurrentGps: true }],
    routes: { '/stations': { stations } },
  });
  await screen.findByText('Connecting');
  players[0].currentTime = 1;
  await wait(300);
}

test('Acceptance 1: the partner nearest the GPS place plays, never the repeater beside it', async () => {
  await listening();
  expect(screen.getByRole('heading', { name: 'WUSF 89.7 FM' })).toBeOnTheScreen();
  expect(screen.getByText('On air')).toBeOnTheScreen();
  expect(players[0].uri).toBe('https://radio.example/wusf');
  expect(players[0].setActiveForLockScreen).toHaveBeenCalledWith(true, expect.anything(), {
    isLiveStream: true,
  });
});

test('a lost stream is tried three more times, five seconds apart, and then the frequencies show', async () => {
  await listening();
  for (const tries of [1, 2, 3]) {
    await act(async () => players.at(-1).report({ error: 'gone' }));
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    await wait(4900);
    expect(players).toHaveLength(tries);
    await wait(100);
  }
  await act(async () => players[3].report({ didJustFinish: true }));
  await wait(60_000);
  expect(players).toHaveLength(4);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Tune to 88.1 FM')).toBeOnTheScreen();
  expect(screen.getByText(/162\.550 MHz \(Tampa Bay\)/)).toBeOnTheScreen();
});

test('silence is a lost stream, but a pause from the lock screen is left alone', async () => {
  await listening();
  players[0].paused = true;
  await wait(30_000);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  players[0].paused = false;
  await wait(6500);
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

test('a listener far from the playing station is offered the nearer one', async () => {
  await listening();
  fireEvent.press(screen.getByText('WMFE 90.7 FM'));
  fireEvent.press(await screen.findByText('Switch to WUSF in Tampa, which is nearer'));
  expect(players.map(({ uri }) => uri.slice(-4))).toEqual(['wusf', 'wmfe', 'wusf']);
});

test('offline, the saved stations stay, with their age', async () => {
  stopRadio();
  const { routes } = await openApp('/radio', { routes: { '/stations': { stations } } });
  await screen.findByText('WMFE 90.7 FM');
  delete routes['/stations'];
  void queryClient.refetchQueries();
  await wait(20_000);
  expect(screen.getByText(/^Updated \d+:\d\d [AP]M, offline$/)).toBeOnTheScreen();
  expect(screen.getByText('WMFE 90.7 FM')).toBeOnTheScreen();
});
