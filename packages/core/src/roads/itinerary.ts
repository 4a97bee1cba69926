// What a drive comes to. Screens that only show one import this, and stay free of the graph.
import { z } from 'zod';
import { RoadEvent } from '../evac/features.ts';
import { Position, toPosition } from '../geo/geometry.ts';
import type { LatLon } from '../geo/point.ts';
import { milestonesAlong, type Milestone } from './milestones.ts';
import { HEADINGS } from './ways.ts';

export const AlongKm = z.number().describe('From the start');

export const Leg = z.object({
  road: z.string(),
  heading: z.enum(HEADINGS).describe("As on the road's signs"),
  alongKm: AlongKm,
  km: z.number(),
});
export type Leg = z.infer<typeof Leg>;

export const MetClosure = RoadEvent.extend({
  alongKm: AlongKm,
  effect: z
    .enum(['blocks', 'avoided', 'near'])
    .default('near')
    .describe(
      'It shuts the drive and no highway goes round, or the drive goes round it, or it is on a road nearby',
    ),
});
export type MetClosure = z.infer<typeof MetClosure>;

export const Itinerary = z.object({
  roads: z
    .array(z.string())
    .describe('The highways in order, such as I-75. Empty for a trip on local streets.'),
  legs: z.array(Leg).describe('The same, with their directions and lengths'),
  line: z
    .object({ type: z.literal('LineString'), coordinates: z.array(Position) })
    .describe('From the highway nearest to the start to the one nearest to the end'),
  distanceKm: z.number(),
  offHighwayKm: z.number().describe('The part of it before and after `line`, in a straight line'),
  hours: z.number().describe('In usual traffic'),
  closures: z.array(MetClosure).describe('In Florida only'),
});
export type Itinerary = z.infer<typeof Itinerary>;

/** The roads to name where there is room for only a line: those of ten miles, or of a tenth of the drive. */
export function mainLegs({ legs, distanceKm }: Pick<Itinerary, 'legs' | 'distanceKm'>): Leg[] {
  return legs
    .filter(({ km }) => km >= Math.min(16, distanceKm / 10))
    .filter(({ road }, at, long) => road !== long[at - 1]?.road);
}

const MILESTONE_KM = 2;

export function milestonesOf({ line }: Pick<Itinerary, 'line'>, start: LatLon, end: LatLon): Milestone[] {
  return milestonesAlong([toPosition(start), ...line.coordinates, toPosition(end)], MILESTONE_KM);
}
