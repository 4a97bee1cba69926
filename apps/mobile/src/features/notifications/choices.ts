import { Hazard } from '@storm/core/alerts/alert';
import { roundPoint } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { PushSource } from '@storm/core/push/kinds';
import { DEFAULT_PREF, TimeOfDay, type NotificationPref } from '@storm/core/push/preferences';
import { LONGEST_PLACE_NAME, type Registration } from '@storm/core/push/registration';
import { Severity } from '@storm/core/severity';
import { getCalendars } from 'expo-localization';
import { z } from 'zod';
import { language } from '@/data/preferences.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { savedValue } from '@/data/saved-value.ts';

const PlaceChoices = z.object({ sourcesOff: z.array(PushSource), minSeverity: Severity.optional() });
export type PlaceChoices = z.infer<typeof PlaceChoices>;

const Choices = z.object({
  minSeverity: Severity,
  hasQuietHours: z.boolean(),
  quietStart: TimeOfDay,
  quietEnd: TimeOfDay,
  wakeForWarnings: z.boolean(),
  mutedHazards: z.array(Hazard),
  morningSummary: z.boolean().optional(),
  byPlace: z.record(z.string(), PlaceChoices),
});
export type Choices = z.infer<typeof Choices>;

export const choices = savedValue<Choices>({
  key: 'notifications',
  schema: Choices,
  initial: {
    minSeverity: DEFAULT_PREF.minSeverity,
    hasQuietHours: false,
    quietStart: '22:00',
    quietEnd: '07:00',
    wakeForWarnings: true,
    mutedHazards: [],
    byPlace: {},
  },
});

export const choose = (change: Partial<Choices>): Promise<boolean> =>
  choices.update((before) => ({ ...before, ...change }));

export const choicesAt = ({ byPlace }: Choices, placeId: string): PlaceChoices =>
  byPlace[placeId] ?? { sourcesOff: [] };

export function chooseAt(
  placeId: string,
  change: (before: PlaceChoices) => Partial<PlaceChoices>,
): Promise<boolean> {
  return choices.update((before) => {
    const own = choicesAt(before, placeId);
    const kept = Object.entries(before.byPlace).filter(([id]) =>
      savedPlaces.get().some((place) => place.id === id),
    );
    return { ...before, byPlace: { ...Object.fromEntries(kept), [placeId]: { ...own, ...change(own) } } };
  });
}

export function withMember<Item>(list: readonly Item[], item: Item, isMember: boolean): Item[] {
  return [...list.filter((other) => other !== item), ...(isMember ? [item] : [])];
}

function prefsAt(chosen: Choices, { id: locationId }: SavedLocation): NotificationPref[] {
  const { sourcesOff, minSeverity = chosen.minSeverity } = choicesAt(chosen, locationId);
  const quiet = chosen.hasQuietHours && { quietStart: chosen.quietStart, quietEnd: chosen.quietEnd };
  return PushSource.options
    .map((source) => ({ locationId, source, enabled: !sourcesOff.includes(source), minSeverity, ...quiet }))
    .filter(({ enabled }) => !enabled || quiet || minSeverity !== DEFAULT_PREF.minSeverity);
}

/** All that the server is told. Points are rounded. Of a home, only its kind is part of it. */
export function registrationOf(pushToken: string): Registration {
  const [chosen, places] = [choices.get(), savedPlaces.get()];
  return {
    pushToken,
    locations: places.map((place) => {
      const { id, name, timeZone, isCurrentGps, isActive } = place;
      return {
        id,
        name: name.slice(0, LONGEST_PLACE_NAME),
        ...roundPoint(place),
        timeZone,
        isCurrentGps,
        isActive,
        home: place.household?.home,
      };
    }),
    prefs: places.flatMap((place) => prefsAt(chosen, place)),
    language: language.get(),
    timeZone: getCalendars()[0]?.timeZone ?? undefined,
    mutedHazards: chosen.mutedHazards,
    wakeForWarnings: chosen.wakeForWarnings,
    morningSummary: chosen.morningSummary,
  };
}
