import { toneOf, TONES, type LevelTone } from '../alerts/tone.ts';
import type { Situation } from './situation.ts';

/** The sign that a situation wears, in the app and wherever the console shows what the app does. */
export function situationTone({ action, level, reasons, alert }: Situation): LevelTone | 'unknown' {
  if (alert && reasons[0] === 'alert') return toneOf(alert);
  return level ? TONES[level] : action === 'none' ? 'plain' : 'unknown';
}
