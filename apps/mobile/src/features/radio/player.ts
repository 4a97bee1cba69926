import type { Station } from '@storm/core/radio/station';
import { SECOND } from '@storm/core/time';
import { getNetworkStateAsync } from 'expo-network';
import { atom, getDefaultStore } from 'jotai';
import { playSound, type Sound } from '@/platform/audio';

export type PlayerState = 'connecting' | 'playing' | 'paused' | 'reconnecting' | 'no-connection';

/** Undefined while the radio is off. */
export const playerAtom = atom<{ station: Station; state: PlayerState } | undefined>(undefined);

const RETRIES = 3;
const RETRY_AFTER_MS = 5 * SECOND;
const CHECK_EVERY_MS = SECOND / 4;
/** Silence this long is a lost stream. A slow one may take longer to begin. */
const STALL_MS = { playing: 6 * SECOND, opening: 12 * SECOND };
/** A stream that has played this long has earned its retries back. */
const STEADY_SECONDS = 20;

let sound: Sound | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let volume = 1;

function silence(): void {
  clearTimeout(timer);
  sound?.close();
  sound = undefined;
}

function show(station: Station, state: PlayerState): void {
  getDefaultStore().set(playerAtom, (shown) =>
    shown?.station === station && shown.state === state ? shown : { station, state },
  );
}

function connect(station: Station, failures: number): void {
  silence();
  const addresses = [station.streamUrl, ...station.spareStreamUrls];
  const opened = (sound = playSound({
    url: addresses[failures % addresses.length]!,
    title: `${station.callSign} ${station.frequencyMhz.toFixed(1)} FM`,
    artist: station.city,
    live: true,
    onEnd: lose,
  }));
  opened.setVolume(volume);
  let [heardSeconds, silentMs] = [0, 0];

  function lose(): void {
    if (sound !== opened) return;
    silence();
    const inARow = heardSeconds >= STEADY_SECONDS ? 1 : failures + 1;
    if (inARow > RETRIES) return show(station, 'no-connection');
    show(station, 'reconnecting');
    const retry = (timer = setTimeout(() => connect(station, inARow), RETRY_AFTER_MS));
    // Offline, the FM frequency is needed at once. The retries go on in case the signal returns.
    getNetworkStateAsync().then(
      ({ isConnected }) => isConnected === false && timer === retry && show(station, 'no-connection'),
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
  timer = setTimeout(check, CHECK_EVERY_MS);
}

export function playStation(station: Station): void {
  show(station, 'connecting');
  connect(station, 0);
}

export function stopRadio(): void {
  silence();
  timer = undefined;
  getDefaultStore().set(playerAtom, undefined);
}

/** Turns the radio down while something is read aloud. */
export function duckRadio(ducked: boolean): void {
  volume = ducked ? 0.1 : 1;
  sound?.setVolume(volume);
}
