import type { DrillPart } from '../scene.ts';

export const playPlaces: DrillPart = () => {};
