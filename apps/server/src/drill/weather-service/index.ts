import type { DrillPart } from '../scene.ts';

export const playWeatherService: DrillPart = () => {};
