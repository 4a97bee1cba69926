import { fireEventAsync, render, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { getDefaultStore } from 'jotai';
import { AppState, Platform } from 'react-native';
import { players, session } from '../../../test/audio.js';
import { playStation, stopRadio } from './player.ts';
import { playerAtom } from './playing.ts';
import { ReadAloud } from './read-aloud.tsx';

const mockUnplugListeners = new Set();
// modules/headphones, which only Android has.
jest.mock('expo', () => ({
  requireOptionalNativeModule: (name) =>
    name === 'Headphones' && require('react-native').Platform.OS === 'android'
      ? {
          addListener(event, listener) {
            if (event === 'unplugged') mockUnplugListeners.add(listener);
            return { remove: () => mockUnplugListeners.delete(listener) };
          },
        }
      : null,
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const WUSF = { callSign: 'WUSF', city: 'Tampa', frequencyMhz: 89.7, streamUrl: 'wusf', spareStreamUrls: [] };
const FLOWING = { playing: true, isBuffering: false };
const BUFFERING = { playing: Platform.OS === 'android', isBuffering: true };

const state = () => getDefaultStore().get(playerAtom).state;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const onlyOn = (platform) => (Platform.OS === platform ? test : () => {});

function lockScreen() {
  AppState.currentState = 'background';
  AppState.addEventListener.mock.lastCall[1]('background');
}

async function listening() {
  playStation(WUSF);
  const player = players.at(-1);
  player.currentTime = 60;
  player.report(FLOWING);
  await wait(300);
  return player;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  session.reset();
  players.length = 0;
  AppState.currentState = 'active';
});
afterEach(() => stopRadio());

test('a stall behind the lock screen opens the stream again with no timer, and then says what to tune to', async () => {
  const player = await listening();
  lockScreen();
  player.report(BUFFERING);
  // The new stream's first buffering is no stall.
  player.report(BUFFERING);
  expect([state(), player.replace.mock.calls.length]).toEqual(['reconnecting', 1]);

  for (let tries = 0; tries < 3; tries++) player.report({ error: 'Source error' });
  expect([state(), player.lockScreen.artist]).toEqual(['no-connection', 'No connection. Tune to 89.7 FM']);
  player.report(FLOWING);
  expect([state(), player.lockScreen.artist]).toEqual(['playing', 'Tampa']);
});

test('a stall that began just before the screen was locked is noticed too', async () => {
  const player = await listening();
  player.report(BUFFERING);
  expect(player.replace).not.toHaveBeenCalled();
  lockScreen();
  expect(player.replace).toHaveBeenCalledTimes(1);
});

onlyOn('android')(
  'unplugging headphones pauses the radio, and no retry starts it on the speaker',
  async () => {
    const player = await listening();
    player.report({ error: 'Source error' });
    for (const listener of mockUnplugListeners) listener();
    await wait(60_000);
    expect([state(), player.paused]).toEqual(['paused', true]);
    stopRadio();
    expect(mockUnplugListeners.size).toBe(0);
  },
);

onlyOn('ios')('the radio that a phone call refuses starts once the call is over', async () => {
  session.isInCall = true;
  playStation(WUSF);
  await wait(6000);
  expect(state()).toBe('reconnecting');
  session.isInCall = false;
  await wait(5000);
  expect(session.isActive).toBe(true);
});

onlyOn('ios')('a silenced iPhone reads aloud', async () => {
  const audible = [];
  Speech.speak.mockImplementation((sentence) => session.playsInSilentMode && audible.push(sentence));
  render(<ReadAloud text="Take cover. Stay inside." />);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Read aloud' }));
  expect(audible).toEqual(['Take cover.', 'Stay inside.']);
});

onlyOn('ios')('a station that is stopped does not cut off the one that follows it', async () => {
  await listening();
  playStation({ ...WUSF, streamUrl: 'wmfe' });
  await wait(200);
  expect(session.isActive).toBe(true);
});
