import { HOUR, MINUTE } from '../time.ts';
import type { RadarFrame } from './frame.ts';
import { DOWN_AFTER_MS, FUTURE_HOURS, nearestInTime } from './loop.ts';

/** The two loops of the time bar: what radar saw, and what is forecast. */
export type Direction = 'past' | 'future';

/** A picture on the time bar. The satellite's are tiles like the radar's. */
export type Frame = Omit<RadarFrame, 'layer'> & { layer: RadarFrame['layer'] | 'satellite' };

export interface Step {
  frame: Frame;
  validAt: number;
  direction: Direction;
  /** Along the time bar, from 0 to 1. */
  position: number;
}

export interface Timeline {
  steps: Step[];
  /** Where the newest observed frame and the last step of the nowcast stand on the bar. */
  nowPosition: number;
  nowcastEndPosition: number | undefined;
  /** The age of the newest observed frame, when it is too old to be called now. */
  behindMs: number | undefined;
}

/** A step that the user chose. It is a time, not an index, so that it survives a refresh. */
export type Cursor = Pick<Step, 'validAt' | 'direction'>;

/** The bar is not to scale: the two hours around now would otherwise be a few pixels wide. */
const NOW_POSITION = 0.36;
const NOWCAST_END_POSITION = 0.56;

/** A working radar's newest picture is seldom older. */
const STILL_NOW_MS = 10 * MINUTE;

const timeOf = (frame: Frame): number => Date.parse(frame.validTime);

function spread(frames: Frame[], direction: Direction, positionOf: (index: number) => number): Step[] {
  return frames.map((frame, index) => ({
    frame,
    validAt: timeOf(frame),
    direction,
    position: positionOf(index),
  }));
}

/** One bar from an hour ago, through the nowcast, to 48 hours ahead. Missing frames take no room on it. */
export function buildTimeline(
  frames: { past: Frame[]; nowcast: Frame[]; hourly: Frame[] },
  now: number,
): Timeline {
  const { past } = frames;
  const ageMs = past.length ? now - timeOf(past.at(-1)!) : 0;
  // A nowcast ends an hour after the picture that it was made from.
  const isNowcastOld = now - (Math.max(...frames.nowcast.map(timeOf)) - HOUR) > DOWN_AFTER_MS;
  const nowcast = isNowcastOld ? [] : frames.nowcast.filter((frame) => timeOf(frame) > now);
  const nowcastEnd = Math.max(now, ...nowcast.map(timeOf));
  const hourly = frames.hourly.filter(
    (frame) => timeOf(frame) > nowcastEnd && Math.round((timeOf(frame) - now) / HOUR) <= FUTURE_HOURS,
  );
  const hourlyFrom = nowcast.length ? NOWCAST_END_POSITION : NOW_POSITION;
  return {
    steps: [
      ...spread(past, 'past', (index) => NOW_POSITION * (past.length > 1 ? index / (past.length - 1) : 1)),
      ...spread(
        nowcast,
        'future',
        (index) => NOW_POSITION + ((hourlyFrom - NOW_POSITION) * (index + 1)) / nowcast.length,
      ),
      ...spread(hourly, 'future', (index) => hourlyFrom + ((1 - hourlyFrom) * (index + 1)) / hourly.length),
    ],
    nowPosition: NOW_POSITION,
    nowcastEndPosition: nowcast.length ? NOWCAST_END_POSITION : undefined,
    behindMs: ageMs > STILL_NOW_MS ? ageMs : undefined,
  };
}

export function loopOf({ steps }: Timeline, direction: Direction): Step[] {
  return steps.filter((step) => step.direction === direction);
}

/** With no cursor, the newest observed frame. A forecast is never shown unless it was asked for. */
export function stepAt(timeline: Timeline, cursor: Cursor | null): Step | undefined {
  return cursor
    ? nearestInTime(loopOf(timeline, cursor.direction), cursor.validAt)
    : loopOf(timeline, 'past').at(-1);
}

/** The newest observed step takes none, so that it goes on following new frames. */
export function cursorAt(timeline: Timeline, step: Step): Cursor | null {
  return step === stepAt(timeline, null) ? null : { direction: step.direction, validAt: step.validAt };
}

export function stepNear({ steps }: Timeline, position: number): Step | undefined {
  const gaps = steps.map((step) => Math.abs(step.position - position));
  return steps[gaps.indexOf(Math.min(...gaps))];
}

/** Up to `count` steps that follow `step` as its loop plays, starting over at the end. */
export function stepsAfter(timeline: Timeline, step: Step, count: number): Step[] {
  const loop = loopOf(timeline, step.direction);
  const next = loop.indexOf(step) + 1;
  return [...loop.slice(next), ...loop.slice(0, next - 1)].slice(0, count);
}
