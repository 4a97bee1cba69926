import { HOUR } from '@storm/core/time';

/** When each stage of the drill begins, counted from landfall. */
export const STAGES = {
  'five-days': -120 * HOUR,
  watches: -48 * HOUR,
  orders: -30 * HOUR,
  'outer-bands': -13 * HOUR,
  landfall: 0,
  aftermath: 24 * HOUR,
  return: 54 * HOUR,
};
export type Stage = keyof typeof STAGES;
export const STAGE_NAMES = Object.keys(STAGES) as Stage[];

/** It has the most to show: rain on the radar, tornado warnings, orders and open shelters. */
export const USUAL_STAGE: Stage = 'outer-bands';

/** Three days after landfall, the drill starts over with a new storm. */
export const RUN_MS = 72 * HOUR - STAGES['five-days'];
