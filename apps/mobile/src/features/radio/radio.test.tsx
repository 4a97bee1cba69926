import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getDefaultStore } from 'jotai';
import { AppState } from 'react-native';
import { queryClient } from '@/data/query-client.ts';
import { NOW, openApp } from '../../../test/app.tsx';
import { players } from '../../../test/audio.js';
import { locatedAt, ORLANDO, TAMPA } from '../../../test/places.mjs';
import { stopRadio } from './player.ts';
import { pickedStationAtom } from './stations.ts';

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
    places: [ORLANDO, locatedAt(TAMPA, { locatedAt: NOW })],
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
    expect(players[0].replace).toHaveBeenCalledTimes(tries - 1);
    await wait(100);
  }
  await act(async () => players[0].report({ didJustFinish: true }));
  await wait(60_000);
  expect(players).toHaveLength(1);
  expect(players[0].replace).toHaveBeenCalledTimes(3);
  expect(players[0].release).toHaveBeenCalledTimes(1);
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
  await wait(300);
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

test('behind the lock screen, a lost stream is tried again on the same player without a timer', async () => {
  await listening();
  const before = AppState.currentState;
  AppState.currentState = 'background';
  for (const tries of [1, 2, 3, 4, 5]) {
    players[0].currentTime = 60;
    await act(async () => players[0].report({ error: 'gone' }));
    expect(players[0].replace).toHaveBeenCalledTimes(tries);
  }
  AppState.currentState = before;
  expect(players).toHaveLength(1);
  expect(players[0].release).not.toHaveBeenCalled();
});

test('with location taken away, the station is the nearest to the active place and not to an old fix', async () => {
  getDefaultStore().set(pickedStationAtom, undefined);
  stopRadio();
  await openApp('/radio', {
    places: [ORLANDO, locatedAt(TAMPA)],
    saved: { 'radio-plays-on-open': false },
    routes: { '/stations': { stations } },
  });
  await wait(11_000);
  expect(screen.getByRole('heading', { name: 'WMFE 90.7 FM' })).toBeOnTheScreen();
});
