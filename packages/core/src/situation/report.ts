import { z } from 'zod';
import { NearRoute, NearShelter } from '../evac/features.ts';
import { Freshness } from '../freshness.ts';
import { OrderResult } from '../orders/answer.ts';
import { Order, OrderLevel } from '../orders/order.ts';
import { Facts, SourceState } from './facts.ts';

/** An order with a summary of its directives. The defaults show a copy saved without them as `unclear`. */
export const EvacuationOrder = Order.extend({
  lifts: z.boolean().describe('It announces the end of an order, and orders nothing'),
  zones: z
    .array(z.string())
    .describe('The zones that an order names, though it may cover more, or that a lift frees'),
  appliesTo: z
    .array(z.string())
    .optional()
    .describe('Of a lift: the ids of the orders that it ends, in its zones or, if it has none, wholly'),
  kind: OrderLevel.optional().describe('If the whole order is of one kind'),
  directives: Order.shape.directives.default([{ action: 'mandatory', isDoubtful: true }]),
  isIncident: Order.shape.isIncident.default(false),
  counties: Order.shape.counties.default([]),
  area: Order.shape.area.default(null),
  updates: Order.shape.updates.default([]),
  cancels: Order.shape.cancels.default(false),
  readBy: Order.shape.readBy.default('rules'),
});
export type EvacuationOrder = z.infer<typeof EvacuationOrder>;

/** The reply of `GET /evac`: the facts about a point, what they mean for one kind of home, and the ways out. */
export const EvacReport = Facts.extend({
  orders: z.array(EvacuationOrder).describe('Newest first. None listed does not mean that there is none.'),
  order: z.object({ result: OrderResult }).default({ result: 'unknown' }),
  mustShelter: z
    .boolean()
    .default(false)
    .describe('An official message tells this point to shelter in place, or that it is too late to leave'),
  routes: z.array(NearRoute),
  shelters: z.array(NearShelter).describe('Every open one in Florida, and the nearest of the others'),
  sources: Facts.shape.sources.extend({
    weather: SourceState.describe('Of `alerts` and `storms` together'),
    zones: SourceState,
    routes: SourceState,
    closures: SourceState,
    openShelters: SourceState,
  }),
  freshness: Freshness,
});
export type EvacReport = z.infer<typeof EvacReport>;
