import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { FallenRain } from './rain.ts';
import { NearbyRiver, RiverGauge } from './river.ts';
import { Tide, TideGauge } from './tide.ts';

const State = Freshness.shape.state;

export const WaterReply = z.object({
  tide: Tide.nullable().describe('Null inland, and when no gauge in reach has a reading or a tide table'),
  silentTideGauge: TideGauge.nullable().describe(
    'The nearest gauge, when it is passed over for having no reading',
  ),
  rivers: z.array(NearbyRiver),
  rain: FallenRain.nullable(),
  isCovered: z.boolean().describe('False outside Florida, whose gauges are the only ones read'),
  isCoastal: z.boolean().describe('In a county on the coast, or near a tide gauge'),
  sources: z.object({ tides: State, rivers: State, rain: State }),
  freshness: Freshness.describe('Of the tides and the rivers'),
});
export type WaterReply = z.infer<typeof WaterReply>;

export const GaugesReply = z.object({
  tides: z.array(TideGauge),
  rivers: z.array(RiverGauge),
  freshness: Freshness,
});
export type GaugesReply = z.infer<typeof GaugesReply>;
