// A county's orders as one version, which an order or a lifting is made from.
import type { CountyOrders } from '@storm/core/console/order';
import { CountyFips } from '@storm/core/console/target';
import type { Fact, Version } from '@storm/core/console/version';
import { NamedHome, type Group } from '@storm/core/orders/order';
import type { Stated } from '@storm/core/orders/standing';
import type { County } from '@storm/florida/counties';
import { formatClock } from '@storm/strings/format';
import { describeGroup, describeReading } from '@storm/strings/order-wording';
import { z } from 'zod';
import type { Evac } from '../evac/index.ts';
import type { Orders } from '../orders/index.ts';
import type { Api } from '../runtime/http/api.ts';
import { requireCounty } from './bulletins/reach.ts';
import type { StaffRecords } from './staff-records.ts';

const LONGEST_QUOTE = 1000;

const labelOf = (group: Group): string => describeGroup(group.zone ? { zone: group.zone } : group);

export function versionOfOrders(county: County, records: StaffRecords, orders: Orders): Version {
  function toFact({ directive, order }: Stated): Fact {
    const { deadline } = directive;
    const by = deadline ? ` Leave by ${formatClock(deadline, county, { zone: true })}.` : '';
    const author = records.get('entry', order.id)?.author ?? order.sender;
    const text = `${describeReading({ directives: [directive] })}${by} ${author}`;
    return { label: labelOf(directive), text, at: order.issuedAt };
  }
  const newestFirst = orders.all().filter(({ counties }) => counties.includes(county.name));
  const facts = orders.standingIn(county.name).map(toFact);
  // A group that was ordered out and freed again is not one of which nothing was said.
  for (const order of newestFirst)
    for (const directive of order.directives)
      if (directive.action === 'lift' && !facts.some(({ label }) => label === labelOf(directive)))
        facts.push(toFact({ directive, order }));

  const message = newestFirst.find(({ id }) => !records.get('entry', id));
  if (!message) return facts;
  const text = message.cancels ? 'Cancels an earlier message.' : `“${message.text.slice(0, LONGEST_QUOTE)}”`;
  return [...facts, { label: "The county's latest message", text, at: message.issuedAt }];
}

/**
 * Which facts a change for these groups depends on: all but those of other zones and other kinds of home. So an
 * order for zone A and one for zone C can wait for approval side by side.
 */
export function mattersTo(groups: Group[]): (label: string) => boolean {
  const own = groups.map(labelOf);
  const homes = NamedHome.options.map((home) => labelOf({ home }));
  const isOfOneGroup = (label: string): boolean => label.startsWith('Zone ') || homes.includes(label);
  return (label) => own.includes(label) || !isOfOneGroup(label);
}

export function serveCountyOrders(
  api: Api,
  records: StaffRecords,
  { orders, evac }: { orders: Orders; evac: Evac },
): void {
  const schema = { params: z.object({ countyFips: CountyFips }) };
  api.get('/orders/:countyFips', { schema }, async ({ params }): Promise<CountyOrders> => {
    const county = requireCounty(params.countyFips);
    return {
      zones: evac.zonesOf(county.fips),
      standing: orders.standingIn(county.name).map(({ directive }) => directive),
      version: versionOfOrders(county, records, orders),
    };
  });
}
