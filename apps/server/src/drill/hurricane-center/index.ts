import type { DrillPart } from '../scene.ts';

export const playHurricaneCenter: DrillPart = () => {};
