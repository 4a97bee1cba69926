// Which frames the map holds. A frame whose tiles are missing is blank, and blank looks like no rain, so the
// picture before it stays until the map says that it has drawn everything, and none of it failed.
import { stepsAfter, type Frame, type Step, type Timeline } from '@storm/core/radar/timeline';

/** All of the past loop, or a few seconds of the forecast. */
const FRAMES_AHEAD = 12;

/** A frame whose tiles the map has asked for. */
export interface FrameLoad {
  frame: Frame;
  retries: number;
  /** The tiles of a `late` frame may still come. A `broken` one has lost some. */
  state: 'coming' | 'ready' | 'late' | 'broken';
}

export interface FrameLoads {
  held: FrameLoad[];
  /** The one at the cursor. */
  wanted: FrameLoad | undefined;
  /** The one that the map shows. */
  seen: FrameLoad | undefined;
}

/** The frames that there are, and the one that is wanted. */
export type Reel = { timeline: Timeline; step: Step | undefined } | 'being-renewed';

/** What has become of the frame that is wanted. Only a `loaded` one may be given an age. */
export type FrameStatus =
  | { state: 'loaded' | 'loading' }
  | {
      state: 'failed';
      /** The time of the whole picture that stays on the map meanwhile, if there is one. */
      showsTime: string | undefined;
    };

export const NOTHING_HELD: FrameLoads = { held: [], wanted: undefined, seen: undefined };

/** No renderer can be told to ask for failed tiles again, but each asks for those of a new source. */
export const sourceIdOf = ({ frame: { layer, model, tileUrlTemplate }, retries }: FrameLoad): string =>
  `radar-${model === 'nowcast' ? model : layer}-${tileUrlTemplate.split('/')[3]}-${retries}`;

export const needsRetry = ({ state }: FrameLoad): boolean => state === 'late' || state === 'broken';

const isOnFirstTry = ({ state, retries }: FrameLoad): boolean => state === 'coming' && !retries;

/** The wanted frame loads first and alone. Others are held only while `browsing`, or a pan would fetch them all. */
export function nextLoading(before: FrameLoads, reel: Reel | undefined, browsing: boolean): FrameLoads {
  // An old picture must not pass for now meanwhile, but the new list may well end with it.
  if (reel === 'being-renewed') return { ...NOTHING_HELD, held: before.seen ? [before.seen] : before.held };
  if (!reel?.step) return NOTHING_HELD;
  const { timeline, step } = reel;
  const known = new Map(before.held.map((load) => [load.frame.tileUrlTemplate, load]));
  const loadOf = (frame: Frame): FrameLoad =>
    known.get(frame.tileUrlTemplate) ?? { frame, retries: 0, state: 'coming' };

  const [wanted, last] = [loadOf(step.frame), before.seen && loadOf(before.seen.frame)];
  const seen = wanted.state !== 'ready' && last?.state === 'ready' ? last : wanted;
  // After a jump along the bar, the frames that were on their way are no longer worth waiting for.
  const kept = before.held.filter((load) => before.held.includes(wanted) || !isOnFirstTry(load));
  const ahead = wanted.state === 'ready' ? stepsAfter(timeline, step, FRAMES_AHEAD) : [];
  const others = timeline.steps.flatMap((other) => {
    const load = loadOf(other.frame);
    return browsing && other !== step && (ahead.includes(other) || kept.includes(load)) ? [load] : [];
  });
  return { held: [...new Set([seen, wanted, ...others])], wanted, seen };
}

/** What can happen to a frame. Each gives back the same object when it changes nothing. */
export const EVENTS = {
  settled: (load) => (load.state === 'coming' || load.state === 'late' ? { ...load, state: 'ready' } : load),
  failed: (load) => (load.state === 'broken' ? load : { ...load, state: 'broken' }),
  timedOut: (load) => (load.state === 'coming' ? { ...load, state: 'late' } : load),
  retried: (load) => (needsRetry(load) ? { ...load, retries: load.retries + 1, state: 'coming' } : load),
} satisfies Record<string, (load: FrameLoad) => FrameLoad>;

/** A frame that has failed stays so through its retries, until one of them works. */
export function frameStatusOf({ wanted, seen }: FrameLoads): FrameStatus {
  if (!wanted || wanted.state === 'ready') return { state: 'loaded' };
  if (isOnFirstTry(wanted)) return { state: 'loading' };
  return { state: 'failed', showsTime: seen === wanted ? undefined : seen?.frame.validTime };
}
