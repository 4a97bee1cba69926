import type { DrillPart } from '../scene.ts';

export const playRadioAndFeeds: DrillPart = () => {};
