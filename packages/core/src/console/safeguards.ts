import { z } from 'zod';
import type { Mode } from '../server-info.ts';
import { MINUTE } from '../time.ts';
import type { Bulletin, Draft, Review } from './bulletin.ts';

/** Which pushes need a second person: none, those that need a typed confirmation, or all. */
export const ApprovalPolicy = z.enum(['off', 'critical', 'all'], { error: 'expected off, critical or all' });
export type ApprovalPolicy = z.infer<typeof ApprovalPolicy>;

/** The weather moves on, so a bulletin that has waited this long has to be submitted again. */
export const APPROVAL_WAIT_MS = 30 * MINUTE;

export interface Stakes {
  kind: Draft['kind'];
  isPushed: boolean;
  isExtreme: boolean;
  isStatewide: boolean;
}

function wordsFor({ kind, isExtreme, isStatewide }: Stakes): string[] {
  if (kind === 'order') return ['EVACUATE'];
  if (kind === 'lifting') return ['LIFT ORDER'];
  return [...(isExtreme ? ['EXTREME'] : []), ...(isStatewide ? ['STATEWIDE'] : [])];
}

export function safeguardsFor(
  stakes: Stakes,
  mode: Mode,
  policy: ApprovalPolicy,
): Pick<Review, 'phrase' | 'needsApprover'> {
  // Nothing may slow down taking back a false alarm.
  if (!stakes.isPushed || stakes.kind === 'retraction') return { phrase: null, needsApprover: false };
  const words = wordsFor(stakes);
  // The mode leads the phrase, so that fingers trained in a drill cannot confirm a live push.
  const phrase = words.length ? [mode.toUpperCase(), ...words].join(' ') : null;
  return { phrase, needsApprover: policy === 'all' || (policy === 'critical' && phrase !== null) };
}

export function confirms(typed: string, phrase: string | null): boolean {
  return phrase === null || typed.trim().replace(/\s+/g, ' ').toUpperCase() === phrase;
}

export function isWaiting({ state, submittedAt }: Bulletin, now: number): boolean {
  return state === 'waiting' && now < Date.parse(submittedAt) + APPROVAL_WAIT_MS;
}
