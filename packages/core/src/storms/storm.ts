import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { Area, Line } from '../geo/geometry.ts';
import { LatLon } from '../geo/point.ts';
import { Instant } from '../time.ts';
import { StormImpact, WindChanceSite } from './impact.ts';

/** The hurricane center's codes. `PTC` is post-tropical, and `PC` a potential tropical cyclone. */
export const Classification = z.enum(['TD', 'TS', 'HU', 'STD', 'STS', 'PTC', 'PC', 'TY', 'unknown']);
export type Classification = z.infer<typeof Classification>;

/** How far a wind speed reaches to the northeast, southeast, southwest and northwest, in nautical miles. */
const Radii = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Radii = z.infer<typeof Radii>;

export const TrackPoint = LatLon.extend({
  time: Instant,
  windKt: z.number(),
  isPostTropical: z.boolean(),
  radiiNm: z
    .object({ 34: Radii.nullable(), 50: Radii.nullable(), 64: Radii.nullable() })
    .describe('By wind speed in knots. Null where the storm has such winds but their size is not forecast.'),
}).meta({ id: 'TrackPoint' });
export type TrackPoint = z.infer<typeof TrackPoint>;

export const PastPoint = LatLon.extend({ time: Instant, windMph: z.number().nullable() });
export type PastPoint = z.infer<typeof PastPoint>;

/** Products lag each other, so each names the advisory that it belongs to, such as "17" or "17A". */
const Edition = z.object({ advisory: z.string(), issuedAt: Instant });
export type Edition = z.infer<typeof Edition>;

export const ArrivalMap = Edition.extend({
  reach: Area.describe('Where the chance of tropical-storm winds is 5 percent or more'),
  lines: z.array(z.object({ time: Instant, geometry: Line })).describe('Earliest first'),
}).meta({ id: 'ArrivalMap' });
export type ArrivalMap = z.infer<typeof ArrivalMap>;

const ArrivalMaps = z.object({ earliest: ArrivalMap.nullable(), mostLikely: ArrivalMap.nullable() });

export const CoastalAlert = z.object({
  kind: z.enum(['hurricaneWarning', 'hurricaneWatch', 'tropicalStormWarning', 'tropicalStormWatch']),
  geometry: Line,
});
export type CoastalAlert = z.infer<typeof CoastalAlert>;

/** A storm center meteorologist's word on a storm. */
export const StormNote = z.object({
  stormId: z.string(),
  text: z.string(),
  author: z.string(),
  writtenAt: Instant,
  expiresAt: Instant,
});
export type StormNote = z.infer<typeof StormNote>;

export const Storm = z
  .object({
    id: z.string(),
    name: z.string(),
    title: z.string().describe('Such as "Hurricane Milton"'),
    basin: z.enum(['atlantic', 'pacific']),
    classification: Classification,
    category: z.number().nullable().describe('Null unless a hurricane'),
    windKt: z.number(),
    windMph: z.number(),
    pressureMb: z.number().nullable(),
    position: LatLon,
    observedAt: Instant.describe('Of position and wind, which can change between advisories'),
    movement: z.string(),
    motion: z
      .object({ towardDegrees: z.number(), speedMph: z.number() })
      .nullable()
      .describe('Null if stationary, or not known'),
    isStationary: z.boolean().optional(),
    advisory: z.string().nullable(),
    advisoryTime: Instant,
    advisoryText: z.string().describe('Empty if it could not be read'),
    headline: z.string().nullable(),
    update: z
      .object({ issuedAt: Instant, text: z.string() })
      .nullable()
      .describe('Issued since the advisory'),
    discussion: Edition.extend({ text: z.string(), keyMessages: z.array(z.string()) }).nullable(),
    cone: Edition.nullable().describe('The edition of conePolygon and coastalAlerts'),
    conePolygon: Area.nullable(),
    coastalAlerts: z.array(CoastalAlert),
    forecast: Edition.nullable().describe('The edition of trackPoints'),
    trackPoints: z.array(TrackPoint),
    pastTrack: z.array(PastPoint).default([]).describe('Oldest first. It lags the advisory.'),
    arrivalMaps: ArrivalMaps.nullable().default(null),
    previousForecast: Edition.extend({ trackPoints: z.array(TrackPoint) }).nullable(),
    windChances: Edition.extend({ sites: z.array(WindChanceSite) }).nullable(),
    notes: z.array(StormNote),
    impact: StormImpact.nullable().optional().describe('With a point. Null if the storm has no forecast.'),
  })
  .meta({ id: 'Storm' });
export type Storm = z.infer<typeof Storm>;

const FormationChance = z.object({ days: z.number(), percent: z.number() });

/** Where the hurricane center thinks that a storm may form in the Atlantic. */
export const Outlook = z.object({
  issuedAt: Instant,
  text: z.string(),
  disturbances: z.array(z.object({ name: z.string().nullable(), chances: z.array(FormationChance) })),
});
export type Outlook = z.infer<typeof Outlook>;

export const StormsReply = z.object({
  storms: z.array(Storm),
  outlook: Outlook.nullable(),
  freshness: Freshness,
});
export type StormsReply = z.infer<typeof StormsReply>;
