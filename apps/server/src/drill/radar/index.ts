import type { DrillPart } from '../scene.ts';

export const playRadar: DrillPart = () => {};
