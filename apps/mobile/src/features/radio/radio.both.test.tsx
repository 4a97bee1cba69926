import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import * as Speech from 'expo-speech';
import { AppState } from 'react-native';
import { queryClient } from '@/data/query-client.ts';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { players } from '../../../test/audio.js';
import { locatedAt, ORLANDO, TAMPA } from '../../../test/places.mjs';
import { stopRadio } from './player.ts';
import { pickedStation } from './stations.ts';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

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
  const server = await openApp('/radio', {
    places: [ORLANDO, locatedAt(TAMPA, { locatedAt: NOW })],
    routes: { '/stations': { stations } },
  });
  await screen.findByText('Connecting');
  players[0].currentTime = 1;
  await wait(300);
  return server;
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
  await wait(14_000);
  expect(players).toHaveLength(1);
  expect(players[0].replace).toHaveBeenCalledTimes(3);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Tune to 88.1 FM')).toBeOnTheScreen();
  expect(screen.getByText(/162\.550 MHz \(Tampa Bay\)/)).toBeOnTheScreen();
});

test('after a long outage the radio comes back by itself', async () => {
  await listening();
  await wait(180_000);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  players[0].replace.mockImplementation(() => (players[0].currentTime = 2));
  players[0].replace.mockClear();
  while (!players[0].replace.mock.calls.length && Date.now() < Date.parse(NOW) + 240_000) await wait(1000);
  await wait(300);
  expect(screen.getByText('On air')).toBeOnTheScreen();
});

test('one voice at a time: a clip and a reading each silence the other, and then the radio goes on', async () => {
  const { routes } = await listening();
  const update = {
    id: 'bands',
    source: 'storm_center',
    title: 'Bands',
    body: 'Stay in.',
    author: 'Ana',
    publishedAt: NOW,
    url: null,
    audioUrl: '/clips/1',
  };
  routes['/feeds'] = ({ query }) => {
    const items = query.get('source') === update.source ? [update] : [];
    return { items, total: items.length, freshness: FRESH };
  };
  const audible = () =>
    players.filter(({ release }) => !release.mock.calls.length).map(({ uri }) => uri.split('/').at(-1));
  await act(() => queryClient.invalidateQueries());
  act(() => router.navigate('/feeds?source=storm_center&item=bands'));

  fireEvent.press(await screen.findByRole('button', { name: 'Play recording' }));
  expect(audible()).toEqual(['1']);
  await act(async () => players.at(-1).report({ didJustFinish: true }));
  expect(audible()).toEqual(['wusf']);

  fireEvent.press(screen.getByRole('button', { name: 'Play recording' }));
  fireEvent.press(screen.getByRole('button', { name: 'Read aloud' }));
  expect(audible()).toEqual([]);
  await wait(0);
  await act(async () => Speech.speak.mock.lastCall[1].onDone());
  expect(audible()).toEqual(['wusf']);
});

test('the player shows on Prepare, and a picked station outlasts a restart', async () => {
  await listening();
  fireEvent.press(screen.getByText('WMFE 90.7 FM'));
  fireEvent.press(screen.getByRole('button', { name: 'Prepare' }));
  expect(await screen.findByText('WMFE 90.7 FM, Connecting')).toBeOnTheScreen();

  await wait(300);
  const saved = { 'radio-station': pickedStation.get() };
  screen.unmount();
  stopRadio();
  await openApp('/radio', { saved, routes: { '/stations': { stations } } });
  expect(await screen.findByRole('heading', { name: 'WMFE 90.7 FM' })).toBeOnTheScreen();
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
  stopRadio();
  await openApp('/radio', {
    places: [ORLANDO, locatedAt(TAMPA)],
    saved: { 'radio-plays-on-open': false },
    routes: { '/stations': { stations } },
  });
  await wait(11_000);
  expect(screen.getByRole('heading', { name: 'WMFE 90.7 FM' })).toBeOnTheScreen();
});
