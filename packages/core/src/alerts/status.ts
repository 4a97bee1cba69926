import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { Area, Line, type Bounds } from '../geo/geometry.ts';
import { Instant } from '../time.ts';
import { WarningAlert } from './alert.ts';

export const IsPartial = z
  .boolean()
  .describe(
    'An alert may be missing here: an outline outside Florida is still being fetched, or a record could not be read',
  );
export const IsCovered = z
  .boolean()
  .describe('False where no source warns, as abroad. An empty list then says nothing.');

export const AlertsReply = z.object({
  alerts: z.array(WarningAlert),
  partial: IsPartial.optional(),
  isCovered: IsCovered.optional(),
  freshness: Freshness,
});
export type AlertsReply = z.infer<typeof AlertsReply>;

export const EndReason = z.enum(['cancelled', 'expired', 'upgraded']);
export type EndReason = z.infer<typeof EndReason>;

export const EventReply = z.object({
  alert: WarningAlert.nullable().describe('Null when the event is no longer in effect'),
  ending: z.object({ event: z.string(), reason: EndReason, endedAt: Instant }).nullable(),
  freshness: Freshness,
});
export type EventReply = z.infer<typeof EventReply>;

/** An alert as the map draws it, without its text. */
export const AlertShape = WarningAlert.pick({
  id: true,
  eventKey: true,
  event: true,
  hazard: true,
  level: true,
  damageThreat: true,
  threat: true,
  sent: true,
  onset: true,
  expires: true,
  untilFurtherNotice: true,
}).extend({
  geometry: Area,
  edge: Line.nullable().describe(
    'Its share of the line around the whole event. Null when that is all its outline.',
  ),
});
export type AlertShape = z.infer<typeof AlertShape>;

export const ShapeScope = z.enum(['florida', 'nation']);
export type ShapeScope = z.infer<typeof ShapeScope>;

/** What a phone shows around Florida. Shapes beyond it are sent only to a map that has gone there. */
export const NEAR_FLORIDA: Bounds = [-92, 20, -76, 36];

export const ShapesReply = z.object({ shapes: z.array(AlertShape), freshness: Freshness });
export type ShapesReply = z.infer<typeof ShapesReply>;
