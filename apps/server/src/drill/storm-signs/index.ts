import type { DrillPart } from '../scene.ts';

export const playStormSigns: DrillPart = () => {};
