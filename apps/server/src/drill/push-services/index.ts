import type { DrillPart } from '../scene.ts';

export const playPushServices: DrillPart = () => {};
