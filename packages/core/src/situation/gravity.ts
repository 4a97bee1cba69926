import type { AlertLevel } from '../alerts/alert.ts';
import { RULES } from './rules.ts';
import type { Situation } from './situation.ts';

/** Not knowing is worse than an advisory. */
const LEVELS: (AlertLevel | 'unchecked' | undefined)[] = [
  'emergency',
  'warning',
  'watch',
  'unchecked',
  'advisory',
  undefined,
];

function levelRank({ level, action }: Situation): number {
  // Our own word may wear a warning's colour, but it yields to an official watch.
  if (action === 'read-update' && level === 'warning') return LEVELS.indexOf('watch');
  return LEVELS.indexOf(action === 'unchecked' ? action : level);
}

const ruleRank = (situation: Situation): number => RULES.findIndex(({ applies }) => applies(situation));

/** Sorts places' situations, the worst first. */
export function byGravity(a: Situation, b: Situation): number {
  return levelRank(a) - levelRank(b) || ruleRank(a) - ruleRank(b);
}

/** There is something to do, beyond minding an advisory. */
export const needsAttention = ({ level }: Situation): boolean => !!level && level !== 'advisory';
