// Apple keeps one push for an iPhone that is offline, and a later one takes its place.
import type { Pushable } from './decision.ts';
import { soundsAsWarning, Tone } from './kinds.ts';

/** A test only sounds like a warning. An ending outranks a watch, because it has to replace its own warning. */
const TONE_BY_KIND: Partial<Record<NonNullable<Pushable['kind']>, Tone>> = { test: 'quiet', ended: 'watch' };

const toneOf = ({ kind, tone }: Pushable): Tone => (kind && TONE_BY_KIND[kind]) ?? tone;

/**
 * Whether a push must leave the waiting place to something that is still in effect. A warning never does: nobody
 * knows whether the earlier one still waits, and if it came yesterday the new one would be lost for nothing.
 */
export function givesWayTo(push: Pushable, standing: Pushable): boolean {
  const tone = toneOf(push);
  return !soundsAsWarning(tone) && Tone.options.indexOf(tone) < Tone.options.indexOf(standing.tone);
}

export const isWarning = (push: Pushable): boolean => soundsAsWarning(toneOf(push));
