import { cursorAt, stepsAfter, type Cursor, type Step } from '@storm/core/radar/timeline';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePicture, type Picture } from '../../map/pictures.ts';

/** It rests on the newest frame, so that a glance most often finds the present. */
const FRAME_MS = { past: 300, newest: 4000 };

export interface Loop {
  radar: Picture;
  satellite: Picture;
  /** The one whose frames the loop steps through. */
  lead: Picture;
  isPlaying: boolean;
  toggle: () => void;
  /** Stops at this step. */
  seek: (step: Step) => void;
}

export function useLoop(shown: { radar: boolean; satellite: boolean }): Loop {
  const [cursor, setCursor] = useState<Cursor | null>(null);
  const [isPlaying, setPlaying] = useState(() => !matchMedia('(prefers-reduced-motion: reduce)').matches);
  const wish = { cursor, isLooping: isPlaying || cursor !== null };
  const radar = usePicture('radar', { ...wish, isShown: shown.radar });
  const satellite = usePicture('satellite', { ...wish, isShown: shown.satellite });
  const lead = radar.step ? radar : satellite;
  const { timeline, step, isLoading } = lead;

  const show = (next: Step): void => setCursor(cursorAt(timeline, next));
  const advance = useEffectEvent(() => stepsAfter(timeline, step!, 1).forEach(show));
  const [time, frames] = [step?.validAt, timeline.steps.length];
  const waitMs = step === timeline.steps.at(-1) ? FRAME_MS.newest : FRAME_MS.past;
  useEffect(() => {
    const timer =
      isPlaying && !isLoading && time && frames > 1 ? setTimeout(() => advance(), waitMs) : undefined;
    return () => clearTimeout(timer);
  }, [isPlaying, isLoading, time, frames, waitMs]);

  return {
    radar,
    satellite,
    lead,
    isPlaying,
    toggle() {
      // A loop that is stopped shows the present, and goes on following it.
      if (isPlaying) setCursor(null);
      setPlaying(!isPlaying);
    },
    seek(next) {
      setPlaying(false);
      show(next);
    },
  };
}
