// The family plan in words. The screen and the text that is shared say the same.
import type { Contact } from '@storm/core/places/contact';
import type { Itinerary } from '@storm/core/roads/itinerary';
import type { Departure } from '@storm/core/situation/timing';
import { phraseDeparture } from './departure.ts';
import { phraseBlock, phraseRoads } from './evacuation-drive-wording.ts';
import { familyStrings } from './family.ts';
import { formatMiles, formatWhen, type Reader } from './format.ts';

export interface Plan {
  where: { name: string; address?: string } | undefined;
  itinerary: Itinerary | undefined;
  departure: Departure | undefined;
  /** The household's own people, and then the county's line or the state's. */
  toCall: Contact[];
  checklist: { label: string; checked: boolean }[];
}

export interface PhrasedPlan {
  where: string;
  /** With its length, a closure that there is no way round, and when to leave. */
  route: string | undefined;
  toPack: string;
}

/** `mostItems` of the checklist are named, and the rest counted. */
export function phrasePlan(plan: Plan, mostItems: number, reader: Reader): PhrasedPlan {
  const t = familyStrings[reader.language];
  const { where, itinerary, departure, checklist } = plan;
  const block = itinerary && phraseBlock(itinerary, reader);
  const route = itinerary && [
    `${phraseRoads(itinerary, reader)} (${formatMiles(itinerary.distanceKm)}).`,
    block && `${block}.`,
    departure && phraseDeparture(departure, reader),
  ];
  const left = checklist.filter(({ checked }) => !checked).map(({ label }) => label);
  // A label can have commas of its own.
  const named = left.slice(0, mostItems).join('; ') || (checklist.length ? t.allPacked : t.noList);
  return {
    where: where ? [where.name, where.address].filter(Boolean).join(', ') : t.notChosen,
    route: route?.filter(Boolean).join(' '),
    toPack: left.length > mostItems ? t.andMore(named, left.length - mostItems) : named,
  };
}

/** Short enough to go as a text message. */
const MOST_ITEMS_SHARED = 15;

export function planAsText(plan: Plan, link: string, reader: Reader): string {
  const t = familyStrings[reader.language];
  const { where, route, toPack } = phrasePlan(plan, MOST_ITEMS_SHARED, reader);
  return [
    t.heading(formatWhen(reader.now, reader, { zone: true })),
    `${t.where}: ${where}`,
    route && `${t.route}: ${route}`,
    `${t.call}: ${plan.toCall.map(({ name, phone }) => `${name} ${phone}`).join('; ')}`,
    `${t.pack}: ${toPack}`,
    `${t.latest}: ${link}`,
  ]
    .filter(Boolean)
    .join('\n');
}
