import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

export interface Sound {
  /** How much has played. A stalled stream reports no error, so this is the only sign of one. */
  seconds(): number;
  /** Paused from outside the app: the lock screen, headphones or a phone call. */
  isHeld(): boolean;
  /** Starts another address on the same player, which keeps its place on the lock screen. */
  replace(url: string): void;
  close(): void;
}

export interface SoundRequest {
  url: string;
  /** For the lock screen. */
  title: string;
  artist: string;
  live: boolean;
  onEnd: (cause: 'finished' | 'failed') => void;
}

if (Platform.OS === 'web') {
  // expo-audio drops the promise of the browser's play(). The same failures reach `onEnd` as a status.
  addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && /play\(\)|source/i.test(event.reason.message))
      event.preventDefault();
  });
}

/** A browser plays nothing until the page has been touched. */
export function mayStartUnasked(): boolean {
  return Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive === true;
}

export function playSound({ url, title, artist, live, onEnd }: SoundRequest): Sound {
  // Without this mode the sound still plays, only not in the background.
  setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  }).catch(() => {});
  const player = createAudioPlayer({ uri: url });
  const statuses = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error || didJustFinish) onEnd(error ? 'failed' : 'finished');
  });
  // Android ends background playback after a few minutes unless the lock screen shows it.
  player.setActiveForLockScreen(true, { title, artist }, { isLiveStream: live });
  player.play();
  return {
    seconds: () => player.currentTime,
    isHeld: () => player.paused && !player.isBuffering && player.currentTime > 0,
    replace(uri) {
      player.replace({ uri });
      // A player that has failed is not playing, so it would not go on by itself.
      player.play();
    },
    close() {
      statuses.remove();
      player.pause();
      player.clearLockScreenControls();
      // On a phone, `remove` only takes it off the module's list.
      player.remove();
      player.release();
    },
  };
}
