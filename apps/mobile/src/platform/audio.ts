import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { onUnplugged } from './headphones.ts';

export type Flow = 'flowing' | 'stalled';

export interface Sound {
  /** How much has played. A stalled stream reports no error, and in a browser this is the only sign of one. */
  seconds(): number;
  /** Paused from outside the app: the lock screen, headphones or a phone call. */
  isHeld(): boolean;
  /** It has played, and now waits for data. */
  isStalled(): boolean;
  /** Starts another address on the same player, which keeps its place on the lock screen. */
  replace(url: string): void;
  /** Puts a line on the lock screen in place of the artist. Undefined takes it off. */
  tell(note: string | undefined): void;
  close(): void;
}

export interface SoundRequest {
  url: string;
  /** For the lock screen. */
  title: string;
  artist: string;
  live: boolean;
  onEnd: (cause: 'finished' | 'failed') => void;
  /** A phone's player calls this also behind the lock screen, where no timer runs. */
  onFlow?: (flow: Flow) => void;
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

/** Without this mode a sound stops in the background, and an iPhone's silent switch mutes it. */
export function claimSpeaker(): Promise<void> {
  return setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  }).catch(() => {});
}

export function playSound({ url, title, artist, live, onEnd, onFlow }: SoundRequest): Sound {
  void claimSpeaker();
  // Otherwise iOS ends the app's session a moment after this player stops, which cuts off the sound that follows it.
  const player = createAudioPlayer({ uri: url }, { keepAudioSessionActive: true });
  let flow: Flow | undefined;
  let [isUnplugged, isClosed] = [false, false];

  const statuses = player.addListener(
    'playbackStatusUpdate',
    ({ error, didJustFinish, playing, isBuffering }) => {
      if (error || didJustFinish) return onEnd(error ? 'failed' : 'finished');
      // Android says `playing` while it buffers. Buffering before the first sound is no stall.
      const next = isBuffering ? flow && 'stalled' : playing ? 'flowing' : undefined;
      if (next === flow) return;
      flow = next;
      if (flow === 'flowing') isUnplugged = false;
      if (flow) onFlow?.(flow);
    },
  );
  const stopWatchingHeadphones = onUnplugged(() => {
    isUnplugged = true;
    player.pause();
  });

  function play(): void {
    try {
      player.play();
    } catch {
      // iOS refuses during a call. The caller hears of it as of any failure, once it holds the sound.
      void Promise.resolve().then(() => isClosed || onEnd('failed'));
    }
  }

  // Android ends background playback after a few minutes unless the lock screen shows it.
  player.setActiveForLockScreen(true, { title, artist }, { isLiveStream: live });
  play();
  return {
    seconds: () => player.currentTime,
    isHeld: () => isUnplugged || (player.paused && !player.isBuffering && player.currentTime > 0),
    isStalled: () => flow === 'stalled',
    replace(uri) {
      flow = undefined;
      player.replace({ uri });
      // A player that has failed is not playing, so it would not go on by itself.
      if (!isUnplugged) play();
    },
    tell: (note) => player.updateLockScreenMetadata({ title, artist: note ?? artist }),
    close() {
      isClosed = true;
      statuses.remove();
      stopWatchingHeadphones();
      player.pause();
      player.clearLockScreenControls();
      // On a phone, `remove` only takes it off the module's list.
      player.remove();
      player.release();
    },
  };
}
