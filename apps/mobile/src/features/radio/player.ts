import type { Station } from '@storm/core/radio/station';
import { SECOND } from '@storm/core/time';
import { radioStrings } from '@storm/strings/radio';
import { getNetworkStateAsync } from 'expo-network';
import { getDefaultStore } from 'jotai';
import { AppState, Platform, type NativeEventSubscription } from 'react-native';
import { language } from '@/data/preferences.ts';
import { playSound, type Flow, type Sound } from '@/platform/audio';
import { playerAtom, type PlayerState } from './playing.ts';

const RETRIES = 3;
const RETRY_AFTER_MS = 5 * SECOND;
/** Once those are spent, the frequencies show and the stream is tried this often until it is back. */
const OUTAGE_RETRY_MS = 15 * SECOND;
const CHECK_EVERY_MS = SECOND / 4;
/** Silence this long is a lost stream. A slow one may take longer to begin. */
const STALL_MS = { playing: 6 * SECOND, opening: 12 * SECOND };
/** A stream that has played this long has earned its retries back. */
const STEADY_SECONDS = 20;

let sound: Sound | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let leaving: NativeEventSubscription | undefined;
/** The clip or the reading that has the speaker. */
let interruption: { stop(): void; isRadioWaiting: boolean } | undefined;

/**
 * Behind the lock screen Android stops timers, and iOS suspends an app that has gone silent. There a retry follows
 * each error or stall at once, and when those are spent the lock screen says so.
 */
const mayWait = (): boolean => Platform.OS === 'web' || AppState.currentState !== 'background';

function silence(): void {
  clearTimeout(timer);
  leaving?.remove();
  sound?.close();
  sound = timer = leaving = undefined;
}

function show(station: Station, state: PlayerState): void {
  getDefaultStore().set(playerAtom, (shown) =>
    shown?.station === station && shown.state === state ? shown : { station, state },
  );
}

function endInterruption(): void {
  const ended = interruption;
  interruption = undefined;
  ended?.stop();
}

/** One player serves every retry: a phone in the background may not open a new lock-screen session. */
export function playStation(station: Station): void {
  endInterruption();
  silence();
  show(station, 'connecting');
  const addresses = [station.streamUrl, ...station.spareStreamUrls];
  const frequency = station.frequencyMhz.toFixed(1);
  let [failures, heardSeconds, silentMs, isWaiting] = [0, 0, 0, false];
  const opened = (sound = playSound({
    url: station.streamUrl,
    title: `${station.callSign} ${frequency} FM`,
    artist: station.city,
    live: true,
    onEnd: lose,
    onFlow: follow,
  }));
  leaving = AppState.addEventListener('change', () => {
    if (mayWait()) return;
    if (isWaiting) retry();
    else if (opened.isStalled()) lose();
  });
  listen();

  function follow(flow: Flow): void {
    if (flow === 'stalled') return mayWait() ? undefined : lose();
    opened.tell(undefined);
    if (mayWait()) return;
    // A stream that was given up can come back by itself.
    listen();
    show(station, 'playing');
  }

  function listen(): void {
    clearTimeout(timer);
    [heardSeconds, silentMs, isWaiting] = [0, 0, false];
    timer = setTimeout(check, CHECK_EVERY_MS);
  }

  function retry(): void {
    opened.replace(addresses[failures % addresses.length]!);
    listen();
  }

  function lose(): void {
    if (sound !== opened || isWaiting) return;
    clearTimeout(timer);
    failures = Math.max(heardSeconds, opened.seconds()) >= STEADY_SECONDS ? 1 : failures + 1;
    if (failures > RETRIES) {
      isWaiting = true;
      timer = setTimeout(retry, OUTAGE_RETRY_MS);
      const t = radioStrings[language.get()];
      opened.tell(`${t.states['no-connection']}. ${t.tuneTo(frequency)}`);
      return show(station, 'no-connection');
    }
    show(station, 'reconnecting');
    if (!mayWait()) return retry();
    isWaiting = true;
    const wait = (timer = setTimeout(retry, RETRY_AFTER_MS));
    // Offline, the FM frequency is needed at once. The retries go on in case the signal returns.
    getNetworkStateAsync().then(
      ({ isConnected }) => isConnected === false && timer === wait && show(station, 'no-connection'),
      () => {},
    );
  }

  function check(): void {
    timer = setTimeout(check, CHECK_EVERY_MS);
    if (opened.seconds() > heardSeconds) {
      [heardSeconds, silentMs] = [opened.seconds(), 0];
      show(station, 'playing');
    } else if (opened.isHeld()) {
      show(station, 'paused');
    } else if ((silentMs += CHECK_EVERY_MS) >= STALL_MS[heardSeconds ? 'playing' : 'opening']) {
      lose();
    }
  }
}

export function stopRadio(): void {
  silence();
  getDefaultStore().set(playerAtom, undefined);
}

/**
 * Gives the speaker to another voice, which `stop` ends if yet another wants it.
 * Call the result when that voice is done, and the radio goes on if it was playing.
 */
export function interruptRadio(stop: () => void): () => void {
  const store = getDefaultStore();
  const player = store.get(playerAtom);
  const isRadioWaiting = !!player && (player.state !== 'paused' || !!interruption?.isRadioWaiting);
  endInterruption();
  const own = (interruption = { stop, isRadioWaiting });
  silence();
  if (player) show(player.station, 'paused');
  return () => {
    if (interruption !== own) return;
    interruption = undefined;
    const station = store.get(playerAtom)?.station;
    if (station && isRadioWaiting) playStation(station);
  };
}
