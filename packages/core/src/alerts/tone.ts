import { shownLevel, type AlertLevel, type WarningAlert } from './alert.ts';

/** The signs of LOOK.md that a level wears. */
export const TONES = {
  emergency: 'emergency',
  warning: 'warning',
  watch: 'watch',
  advisory: 'plain',
} as const;

export type LevelTone = (typeof TONES)[AlertLevel];

/** One hazard has one colour: on a sign, in a list, in the banner and on the map. */
export const toneOf = (alert: Pick<WarningAlert, 'level' | 'hazard'>): LevelTone => TONES[shownLevel(alert)];
