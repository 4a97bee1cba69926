import { z } from 'zod';
import { Directive, type Group, type NamedHome, type Order, type Reading } from '../orders/order.ts';
import { isSameGroup } from '../orders/standing.ts';
import type { Instant } from '../time.ts';
import { Basis, type Version } from './version.ts';

/** An order of which something stands, or a lift that staff entered. */
export interface ListedOrder {
  order: Order;
  /** What is left of it. */
  directives: Directive[];
  /** Who entered it, if the county did not send it itself. */
  author: string | undefined;
}

/** What an order or a lifting for a county is made from. */
export interface CountyOrders {
  /** Those that it has on the state's map. */
  zones: string[];
  standing: Directive[];
  version: Version;
}

/** Those that were ticked in the form of an order or a lifting. */
export function groupsIn({ zones, homes = [] }: { zones: string[]; homes?: NamedHome[] }): Group[] {
  return [...[...new Set(zones)].map((zone) => ({ zone })), ...[...new Set(homes)].map((home) => ({ home }))];
}

/** A county's message in the console's inbox. */
export interface InboxItem {
  /** With staff's reading if there is one, and otherwise ours. */
  order: Order;
  event: string;
  countyFips: string[];
  /** Those that its counties have on the state's map. */
  zones: string[];
  checked: { author: string; at: Instant } | null;
  /** Of the reading. */
  version: Version;
}

const MOST_DIRECTIVES = 200;

export const StaffReading = z.object({
  messageId: z.string().max(500),
  directives: z.array(Directive).max(MOST_DIRECTIVES),
  isIncident: z.boolean(),
});
export type StaffReading = z.infer<typeof StaffReading>;

export const ReadingChange = StaffReading.extend({ basis: Basis });
export type ReadingChange = z.infer<typeof ReadingChange>;

/** Some households can only be told to read it for themselves. */
export const isInDoubt = ({ directives, area }: Order): boolean =>
  directives.some(({ isDoubtful, place }) => isDoubtful || (place && !area));

export const needsChecking = ({ order, checked }: InboxItem): boolean =>
  !checked && order.directives.length > 0;

/** Doubtful ones first, then other orders that nobody has checked, and the newest first among each. */
export function byNeed(a: InboxItem, b: InboxItem): number {
  const need = (item: InboxItem): number => (needsChecking(item) ? 1 + Number(isInDoubt(item.order)) : 0);
  return need(b) - need(a) || b.order.issuedAt.localeCompare(a.order.issuedAt);
}

/** The groups that staff can say something of: the county's zones, kinds of home, everyone, and any other named. */
export function groupsFor({ directives }: Reading, zones: readonly string[]): Group[] {
  const all: Group[] = [
    ...zones.map((zone) => ({ zone })),
    { home: 'mobile' },
    { home: 'boat' },
    ...directives.map(({ zone, home, place, isCoast }) => ({ zone, home, place, isCoast })),
    {},
  ];
  return all.filter((group, index) => all.findIndex((other) => isSameGroup(other, group)) === index);
}

/** What a reading tells a group for certain. A step down is a lift and an order, and shows as the order. */
export const actionFor = ({ directives }: Reading, group: Group): Directive['action'] | undefined =>
  directives.findLast((directive) => !directive.isDoubtful && isSameGroup(directive, group))?.action;

/** A correction. Staff have read the message, so it also ends our doubt about whom the whole of it is for. */
export function withAction(reading: Reading, group: Group, action: Directive['action'] | undefined): Reading {
  const deadline = reading.directives.find(
    (directive) => directive.deadline && directive.action === action,
  )?.deadline;
  const kept = reading.directives.filter(
    (directive) =>
      !isSameGroup(directive, group) && !(directive.isDoubtful && !directive.zone && !directive.home),
  );
  return { ...reading, directives: action ? [...kept, { ...group, action, deadline }] : kept };
}
