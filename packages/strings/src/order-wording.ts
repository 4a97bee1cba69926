import { groupBy } from '@storm/core/group-by';
import type { Language } from '@storm/core/language';
import type { Group, Order, Reading } from '@storm/core/orders/order';
import { kindOf } from '@storm/core/orders/summary';
import type { Situation } from '@storm/core/situation/situation';
import { isPast } from '@storm/core/situation/timing';
import { formatWhen, type Reader } from './format.ts';
import { orderStrings } from './orders.ts';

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

/** For the console, in English: "Mandatory evacuation: Zone A; Zone B. Order lifted: Zone C." */
export function describeReading({ directives }: Pick<Reading, 'directives'>): string {
  const lines = [
    ...groupBy(directives, ({ action, isDoubtful }) =>
      isDoubtful ? 'Unclear' : orderStrings.en.titles[action],
    ),
  ].map(([title, own]) => {
    const groups = own.map(
      ({ except, ...group }) =>
        describeGroup(group) + (except?.length ? ` but not ${except.map(describeGroup).join(' or ')}` : ''),
    );
    return `${title}: ${[...new Set(groups)].join('; ')}.`;
  });
  return lines.join(' ') || 'No order.';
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
  const spanish = reader.language === 'es' ? order.spanish : undefined;
  const kind = kindOf(order);
  // Zones picked out of a message's words are not put in its title, where a slip would look official.
  const who = order.readBy === 'staff' && kind && nameGroups(order.directives, reader.language);
  const issued = t.issued(order.sender, formatWhen(order.issuedAt, reader, { zone: true }));
  const isLapsed = kind !== 'lift' && hasExpired(order, reader.now);
  return {
    title: [t.titles[kind ?? 'unstated'], who].filter(Boolean).join(': '),
    text: spanish ?? order.text,
    language: spanish ? 'es' : 'en',
    byline: isLapsed ? `${issued}, ${t.notKnownLifted}` : issued,
  };
}
