import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { RadarFrame } from '../radar/frame.ts';

/** A cell is about 2.5 km wide over Florida, so deeper tiles hold no more detail. */
export const SATELLITE_MAX_ZOOM = 7;

const SatelliteFrame = RadarFrame.pick({ validTime: true, tileUrlTemplate: true }).meta({
  id: 'SatelliteFrame',
});

export const SatelliteReply = z.object({
  frames: z.array(SatelliteFrame).describe('The past hour in infrared, oldest first'),
  freshness: Freshness,
});
export type SatelliteReply = z.infer<typeof SatelliteReply>;
