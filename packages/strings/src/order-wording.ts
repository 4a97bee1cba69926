import { groupBy } from '@storm/core/group-by';
import type { Language } from '@storm/core/language';
import type { Directive, Group, Order, OrderLevel, Reading } from '@storm/core/orders/order';
import { kindOf } from '@storm/core/orders/summary';
import type { Situation } from '@storm/core/situation/situation';
import { isPast } from '@storm/core/situation/timing';
import { formatWhen, type Reader } from './format.ts';
import { orderStrings } from './orders.ts';
import { situationStrings } from './situation.ts';

/** An official's own words, untranslated. */
export interface Quote {
  title: string;
  text: string;
  language: Language;
  byline: string;
}

const distinct = <Item>(items: (Item | undefined)[]): Item[] => [
  ...new Set(items.flatMap((item) => item ?? [])),
];

/** "Zones A, B, mobile homes and RVs". Empty if the groups are only areas. */
export function nameGroups(groups: readonly Group[], language: Language): string {
  const t = orderStrings[language];
  const zones = distinct(groups.map(({ zone, home, place }) => (home || place ? undefined : zone))).sort();
  const homes = distinct(groups.map(({ home }) => home)).map((home) => t.homes[home]);
  return [...(zones.length ? [t.zones(zones)] : []), ...homes].join('; ');
}

/** For the console, in English: "Zone C, mobile homes and RVs" or "“west of US 41”". */
export function describeGroup({ zone, home, place }: Group): string {
  const { zones, homes } = orderStrings.en;
  return (
    [zone && zones([zone]), home && homes[home], place && `“${place}”`].filter(Boolean).join(', ') ||
    'everyone'
  );
}

function describeAll(directives: Directive[]): string {
  const isPlainZone = ({ zone, home, place, except }: Directive): boolean =>
    !!zone && !home && !place && !except;
  const others = directives
    .filter((directive) => !isPlainZone(directive))
    .map(({ except, ...group }) =>
      [describeGroup(group), except?.map(describeGroup).join(' or ')].filter(Boolean).join(' but not '),
    );
  return distinct([nameGroups(directives.filter(isPlainZone), 'en') || undefined, ...others]).join('; ');
}

/** For the console, in English: "Mandatory evacuation: Zones A, B. Order lifted: Zone C." */
export function describeReading({ directives }: Pick<Reading, 'directives'>): string {
  const titleOf = ({ action, isDoubtful }: Directive): string =>
    isDoubtful ? 'Unclear' : orderStrings.en.titles[action];
  return (
    [...groupBy(directives, titleOf)].map(([title, own]) => `${title}: ${describeAll(own)}.`).join(' ') ||
    'No order.'
  );
}

/** "Mandatory evacuation: Zones A, B. Leave by 8:00 PM EDT.", the part of an order that nobody has to translate. */
export function fixedPartOf(
  { level, groups, deadline }: { level: OrderLevel; groups: Group[]; deadline?: string | null },
  reader: Reader,
): string {
  const who = orderStrings[reader.language][level](nameGroups(groups, reader.language));
  const by =
    deadline && situationStrings[reader.language].leaveBy(formatWhen(deadline, reader, { zone: true }));
  return by ? `${who}. ${by}.` : `${who}.`;
}

const hasExpired = ({ expires }: Order, now: number): boolean => isPast(expires, now);

/** What the orders to leave mean here, in one line with no full stop. Undefined when none is known. */
export function orderLine({ order, county }: Situation, { language, now }: Reader): string | undefined {
  const t = orderStrings[language];
  const { result, decidedBy, named } = order;
  if (!decidedBy) return undefined;
  const who = nameGroups(named, language);
  const everyone = decidedBy.order.area ? t.thisArea : t.county(county ?? '');
  const line =
    result === 'mandatory' || result === 'voluntary'
      ? t[result](who || everyone)
      : result === 'unclear'
        ? t.unclear(county ?? '')
        : t.elsewhere(who || t.otherArea);
  return hasExpired(decidedBy.order, now) ? `${line} (${t.notKnownLifted})` : line;
}

export function quoteOrder(order: Order, reader: Reader): Quote {
  const t = orderStrings[reader.language];
  const translated = { en: undefined, es: order.spanish, ht: order.creole }[reader.language];
  const kind = kindOf(order);
  // Zones picked out of a message's words are not put in its title, where a slip would look official.
  const who = order.readBy === 'staff' && kind && nameGroups(order.directives, reader.language);
  const issued = t.issued(order.sender, formatWhen(order.issuedAt, reader, { zone: true }));
  const isLapsed = kind !== 'lift' && hasExpired(order, reader.now);
  return {
    title: [t.titles[kind ?? 'unstated'], who].filter(Boolean).join(': '),
    text: translated ?? order.text,
    language: translated ? reader.language : 'en',
    byline: isLapsed ? `${issued}, ${t.notKnownLifted}` : issued,
  };
}
