import type { Situation } from './situation.ts';

/** What a phone can do about a situation with one press. */
export type NextStep = 'call-911' | 'read-alert' | 'find-zone' | 'call-for-ride' | 'go' | 'go-back' | 'plan';

/** Undefined where the next step is to read the words that follow the answer. */
export function nextStepOf(situation: Situation, hasDestination: boolean): NextStep | undefined {
  const { action, level, zone, household, goingBack, isTooLateToDrive, reasons } = situation;
  if (isTooLateToDrive && action !== 'take-cover') return 'call-911';
  // A flash flood warning, say, is no time to be sent out on the road.
  if (reasons[0] === 'alert' && (level === 'warning' || level === 'emergency')) return 'read-alert';
  if (goingBack) return goingBack.answer === 'yes' && hasDestination ? 'go-back' : undefined;
  if (action === 'not-covered' || action === 'read-update' || reasons[0] === 'shelter-order')
    return undefined;
  if (!zone && action !== 'leave') return 'find-zone';
  if (action === 'read-order') return undefined;
  const mayLeave = ['leave', 'consider-leaving', 'prepare-to-leave'].includes(action);
  if (!mayLeave) return 'plan';
  return household.hasCar === false ? 'call-for-ride' : 'go';
}
