// Which frames the map holds. A frame whose tiles are still coming is blank, and blank looks like no rain, so the
// picture before it stays until the map says that it has drawn everything.
import type { RadarFrame } from '@storm/core/radar/frame';
import { stepsAfter } from '@storm/core/radar/timeline';
import type { RadarView } from './radar-view.ts';

/** All of the past loop, or a few seconds of the forecast. */
const FRAMES_AHEAD = 12;

export interface Loading {
  /** The map has asked for the tiles of these. */
  held: RadarFrame[];
  /** Those of them whose tiles have come. */
  ready: RadarFrame[];
  seen: RadarFrame | undefined;
  /** The frame at the cursor is not ready. */
  waiting: boolean;
}

export const NOTHING_HELD: Loading = { held: [], ready: [], seen: undefined, waiting: false };

const isAmong = (frames: readonly RadarFrame[], { tileUrlTemplate }: RadarFrame): boolean =>
  frames.some((frame) => frame.tileUrlTemplate === tileUrlTemplate);

/** The wanted frame loads first and alone. Others are held only while `browsing`, or a pan would fetch them all. */
export function nextLoading(before: Loading, view: RadarView, browsing: boolean): Loading {
  if (view.kind !== 'frames' || !view.step) return NOTHING_HELD;
  const { timeline, step } = view;
  const waiting = !isAmong(before.ready, step.frame);
  const seen = (waiting && before.seen) || step.frame;
  // After a jump along the bar, the frames that were on their way are no longer worth waiting for.
  const kept = isAmong(before.held, step.frame) ? before.held : before.ready;
  const ahead = waiting ? [] : stepsAfter(timeline, step, FRAMES_AHEAD);
  const others = timeline.steps.filter(
    (other) => browsing && (ahead.includes(other) || isAmong(kept, other.frame)),
  );
  const held = [seen, step.frame, ...others.map(({ frame }) => frame)];
  return { held, ready: before.ready.filter((frame) => isAmong(held, frame)), seen, waiting };
}

export const isSettled = ({ held, ready }: Loading): boolean => held.every((frame) => isAmong(ready, frame));
