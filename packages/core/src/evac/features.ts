import { z } from 'zod';
import { Line, Point } from '../geo/geometry.ts';
import { LatLon } from '../geo/point.ts';
import { Instant } from '../time.ts';

/** `unknown` is the usual state: nobody has announced the shelter, or reported a closure on the route. */
export const FeatureStatus = z.enum(['open', 'closed', 'unknown']);
export type FeatureStatus = z.infer<typeof FeatureStatus>;

const EvacFeature = z.object({
  id: z.string(),
  name: z.string(),
  status: FeatureStatus,
  updatedAt: Instant.describe('When its status was last confirmed, or else when its layer last changed'),
  note: z.string().optional().describe("The storm center's own words"),
  setBy: z.string().optional().describe('Who at the storm center set its status'),
});

/** One site, however many buildings it has. A flag that is absent is not known. */
export const Shelter = EvacFeature.extend({
  kind: z.literal('shelter'),
  geometry: Point,
  statusBy: z.enum(['state', 'fema', 'storm_center']).optional(),
  address: z.string().optional(),
  zoneLetter: z.string().optional().describe('The evacuation zone that the shelter itself stands in'),
  takesPets: z.literal(true).optional(),
  specialNeeds: z.literal(true).optional(),
  isAlsoGeneral: z.literal(true).optional().describe('A special needs site that takes everyone else too'),
  isApproximate: z.literal(true).optional().describe('The point is only its town, so go by the address'),
  isFull: z.literal(true).optional().describe('A list says so, or counts as many people as places'),
  isOrderedOut: z.literal(true).optional().describe('An order to leave covers the shelter itself'),
  inventoryYear: z.int().optional().describe("Of the state's inventory, for a site that no live list has"),
});
export type Shelter = z.infer<typeof Shelter>;

export const RoadEvent = LatLon.extend({
  id: z.string(),
  /** A closure shuts the road. A blocked lane or ramp is not one. */
  kind: z.enum(['closure', 'crash', 'congestion', 'construction', 'other']),
  road: z.string().nullable(),
  direction: z.string().nullable(),
  county: z.string().nullable(),
  description: z.string(),
  updatedAt: Instant,
}).meta({ id: 'RoadEvent' });
export type RoadEvent = z.infer<typeof RoadEvent>;

/** One road within one county. Its geometry is the stretch nearest to whoever asked. */
export const Route = EvacFeature.extend({
  kind: z.literal('route'),
  geometry: Line,
  county: z.string().nullable(),
  closure: RoadEvent.optional().describe('The nearest closure that lies on it'),
});
export type Route = z.infer<typeof Route>;

export const NearShelter = Shelter.extend({ distanceKm: z.number() }).meta({ id: 'Shelter' });
export type NearShelter = z.infer<typeof NearShelter>;

export const NearRoute = Route.extend({ distanceKm: z.number() }).meta({ id: 'Route' });
export type NearRoute = z.infer<typeof NearRoute>;

/** To 10 m: further digits would only make replies larger. */
export const roundKm = (km: number): number => Math.round(km * 100) / 100;

export const nearestFirst = (a: { distanceKm: number }, b: { distanceKm: number }): number =>
  a.distanceKm - b.distanceKm;
