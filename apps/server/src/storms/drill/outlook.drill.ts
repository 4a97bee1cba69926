import { floorTo, HOUR } from '@storm/core/time';
import type { DrillPart } from '../../drill/scene.ts';
import { outlookKmz } from './outlook.ts';

export const play: DrillPart = (mirror, scene) => {
  mirror.get('/www.nhc.noaa.gov/xgtwo/gtwo_atl.kmz', () => outlookKmz(floorTo(scene.now(), 6 * HOUR)));
};
