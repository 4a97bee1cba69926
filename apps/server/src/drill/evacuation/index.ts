import type { DrillPart } from '../scene.ts';

export const playEvacuation: DrillPart = () => {};
