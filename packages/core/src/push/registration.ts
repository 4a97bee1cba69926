import { z } from 'zod';
import { Hazard } from '../alerts/alert.ts';
import { LatLon } from '../geo/point.ts';
import { Language } from '../language.ts';
import { HomeKind } from '../places/household.ts';
import { MOST_SAVED_LOCATIONS } from '../places/place.ts';
import { Instant } from '../time.ts';
import { TimeZone } from '../time-zone.ts';
import { PushSource } from './kinds.ts';
import { PushMessage } from './message.ts';
import { NotificationPref, type PlaceRules } from './preferences.ts';

/** A mailbox is read from the server by the app. It stands in for a push service in a drill or a replay. */
export const ProviderName = z.enum(['expo', 'fcm', 'apns', 'webpush', 'mailbox']);
export type ProviderName = z.infer<typeof ProviderName>;

const ONE_LINE = [/^\P{Cc}*$/u, 'expected no control characters'] as const;

const PushToken = z
  .string()
  .trim()
  .regex(...ONE_LINE)
  .min(1)
  .max(2048)
  .describe('ExponentPushToken[...], or fcm:, apns: or webpush: and then the token or subscription');

export const LONGEST_PLACE_NAME = 80;

const DeviceLocation = LatLon.extend({
  id: z
    .string()
    .min(1)
    .max(64)
    .regex(...ONE_LINE),
  name: z
    .string()
    .overwrite((name) => name.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .min(1)
    .max(LONGEST_PLACE_NAME),
  timeZone: TimeZone.optional(),
  home: HomeKind.nullish().describe('Without it, an order for mobile homes sounds here'),
  isCurrentGps: z.boolean().optional(),
  isActive: z.boolean().optional().describe('With no GPS or active place, the first one counts as active'),
});
type DeviceLocation = z.infer<typeof DeviceLocation>;

const MOST_LOCATIONS = MOST_SAVED_LOCATIONS + 1;

export const Registration = z
  .object({
    pushToken: PushToken,
    previousToken: PushToken.optional().describe(
      'The token that this one replaces. The phone is then not told again what it has been told.',
    ),
    locations: z.array(DeviceLocation).max(MOST_LOCATIONS),
    prefs: z
      .array(NotificationPref)
      .max(MOST_LOCATIONS * PushSource.options.length)
      .nullish()
      .transform((prefs) => prefs ?? []),
    language: Language.default('en'),
    timeZone: TimeZone.optional().describe("The phone's. Without it, quiet hours follow each place's."),
    mutedHazards: z.array(Hazard).max(Hazard.options.length).default([]),
    wakeForWarnings: z.boolean().default(false),
    morningSummary: z
      .boolean()
      .optional()
      .describe("A silent push with the day's forecast, from 7 AM at the GPS or active place"),
  })
  .superRefine(({ locations, prefs }, context) => {
    const refuse = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    if (locations.filter(({ isCurrentGps }) => !isCurrentGps).length > MOST_SAVED_LOCATIONS) {
      refuse(['locations'], `expected at most ${MOST_SAVED_LOCATIONS} places besides the GPS place`);
    }
    const ids = locations.map(({ id }) => id);
    const repeated = ids.findIndex((id, index) => ids.indexOf(id) < index);
    if (repeated >= 0) refuse(['locations', repeated, 'id'], 'another location has this id');
    const stray = prefs.findIndex(({ locationId }) => !ids.includes(locationId));
    if (stray >= 0) refuse(['prefs', stray, 'locationId'], 'no location has this id');
  });
export type Registration = z.infer<typeof Registration>;

/** Equal choices give equal JSON, however they were ordered. Of two prefs for one source, the last counts. */
export function rulesAt(registration: Registration, locationId: string, placeTimeZone: string): PlaceRules {
  const prefs: PlaceRules['prefs'] = {};
  const given = registration.prefs.filter((pref) => pref.locationId === locationId).reverse();
  for (const source of PushSource.options) {
    const pref = given.find((candidate) => candidate.source === source);
    if (!pref) continue;
    const { enabled, minSeverity, quietStart, quietEnd } = pref;
    prefs[source] = { enabled, minSeverity, ...(quietStart && { quietStart, quietEnd }) };
  }
  return {
    timeZone: registration.timeZone ?? placeTimeZone,
    mutedHazards: Hazard.options.filter((hazard) => registration.mutedHazards.includes(hazard)),
    wakeForWarnings: registration.wakeForWarnings,
    morningSummary: registration.morningSummary || undefined,
    home: registration.locations.find(({ id }) => id === locationId)?.home ?? undefined,
    prefs,
  };
}

export const RegistrationReply = z.object({
  phoneCode: z.string().describe('Names this phone to the storm center without revealing its token'),
  updatedAt: Instant,
});
export type RegistrationReply = z.infer<typeof RegistrationReply>;

export const TokenRequest = z.object({ pushToken: PushToken });

export const PushConfig = z.object({
  providers: z.array(ProviderName).describe('Those that this server can send through'),
  webPushKey: z.string(),
});
export type PushConfig = z.infer<typeof PushConfig>;

export const MailboxReply = z.object({ messages: z.array(PushMessage) });
export type MailboxReply = z.infer<typeof MailboxReply>;
