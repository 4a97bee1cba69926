import {
  cursorAt,
  loopOf,
  stepsAfter,
  type Direction,
  type Step,
  type Timeline,
} from '@storm/core/radar/timeline';
import { SECOND } from '@storm/core/time';
import { useFocusEffect } from 'expo-router';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { cursorAtom } from '@/features/map-state/time-shown.ts';
import { browsingAtom, frameStatusAtom, playingAtom } from './radar-view.ts';

/** The rest at the end of a loop marks where it ends. */
const FRAME_MS = { past: 280, future: 340, last: 900 };
const BROWSING_ENDS_AFTER_MS = 30 * SECOND;

export interface Playback {
  direction: Direction;
  playing: boolean;
  /** A loop needs two frames. */
  canPlay: boolean;
  toggle(): void;
  /** Stops at this step. */
  seek(step: Step): void;
}

export function usePlayback(timeline: Timeline, step: Step | undefined): Playback {
  const [cursor, setCursor] = useAtom(cursorAtom);
  const [wantsPlaying, setPlaying] = useAtom(playingAtom);
  const setBrowsing = useSetAtom(browsingAtom);
  // A frame that failed is passed over, or one bad frame would stop the loop for good.
  const waiting = useAtomValue(frameStatusAtom).state === 'loading';
  const direction = cursor?.direction ?? 'past';
  const loop = loopOf(timeline, direction);
  const canPlay = loop.length >= 2;
  const playing = wantsPlaying && canPlay;

  const show = (next: Step): void => setCursor(cursorAt(timeline, next));

  const advance = useEffectEvent(() => stepsAfter(timeline, step!, 1).forEach(show));
  const waitMs = step === loop.at(-1) ? FRAME_MS.last : FRAME_MS[direction];
  useEffect(() => {
    if (waiting) return undefined;
    const timer = playing
      ? setTimeout(() => advance(), waitMs)
      : setTimeout(() => setBrowsing(false), BROWSING_ENDS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [playing, waiting, step?.validAt, waitMs, setBrowsing]);

  // Whoever comes back to the map must not take an old frame or a forecast for the present.
  useFocusEffect(
    useCallback(() => {
      function reset(): void {
        setPlaying(false);
        setBrowsing(false);
        setCursor(null);
      }
      const watching = AppState.addEventListener('change', (state) => state === 'background' && reset());
      return () => {
        watching.remove();
        reset();
      };
    }, [setPlaying, setBrowsing, setCursor]),
  );

  return {
    direction,
    playing,
    canPlay,
    toggle() {
      setBrowsing(true);
      setPlaying(!playing);
    },
    seek(next) {
      setBrowsing(true);
      setPlaying(false);
      show(next);
    },
  };
}
