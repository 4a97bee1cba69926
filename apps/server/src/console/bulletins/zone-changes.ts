import type { OrderLevel, ZoneOrder } from '@storm/core/console/order';
import { groupBy } from '@storm/core/group-by';
import type { Language } from '@storm/core/language';
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { Severity } from '@storm/core/severity';
import { stormCenterPushStrings as strings } from '@storm/strings/storm-center-pushes';
import { ORDERS_KEPT_MS } from '../../alerts/ledger.ts';
import type { Write } from '../board.ts';
import type { Records } from '../records.ts';
import type { Gateway } from './gateway.ts';
import { inEachLanguage, type Occasion, type Plan, type PlannedPush } from './plan.ts';
import { joinAreas, requireCounty } from './reach.ts';

type Order = Records['order'];

const SEVERITY: Record<OrderLevel, Severity> = { mandatory: 'extreme', voluntary: 'severe' };

export const zoneIdOf = ({ countyFips, zone }: Pick<ZoneOrder, 'countyFips' | 'zone'>): string =>
  `${countyFips} ${zone}`;

/** "Pinellas County zones A, B". */
export function nameZones(orders: readonly Order[], language: Language = 'en'): string {
  const zones = orders.map(({ zone }) => zone).sort();
  return strings[language].zones(requireCounty(orders[0]!.countyFips).name, zones);
}

function save(order: Order): Write<Records> {
  const write = { kind: 'order', id: zoneIdOf(order), value: order } as const;
  // A lift has to outlast the county's message that it ends, or that order would come back.
  return order.liftedAt ? { ...write, keepUntil: Date.parse(order.liftedAt) + ORDERS_KEPT_MS } : write;
}

/** For zones that share a push, and so were ordered or lifted together. */
function pushTo(zones: readonly Order[], supersedes: string[]): PlannedPush {
  const { push, orderId, level, text, issuedAt, liftedAt } = zones[0]!;
  const kind = liftedAt ? 'order-lifted' : 'order';
  return {
    ...push,
    kind,
    severity: liftedAt ? 'severe' : SEVERITY[level],
    wordings: inEachLanguage((language) => ({
      title: strings[language][liftedAt ? 'lifted' : level](nameZones(zones, language)),
      body: liftedAt ? strings[language].beforeReturning : text,
    })),
    subjectId: orderId,
    expiresAt: Date.parse(liftedAt ?? issuedAt) + PUSH_KINDS[kind].lifetimeMs,
    audience: { kind: 'zones', area: joinAreas(zones.map(({ area }) => area)) },
    supersedes,
  };
}

/**
 * Stores and announces where some zones now stand. What they were last sent is stopped, or quiet hours could
 * deliver it after the news. Its other zones get it anew under its event key, which skips the phones that have it.
 */
export async function planZoneChange(
  changed: Order[],
  { board, id }: Occasion,
  gateway: Gateway,
): Promise<Plan> {
  const replaced = changed.flatMap((order) => board.get('order', zoneIdOf(order)) ?? []);
  const outdatedIds = [...new Set(replaced.map(({ push }) => push.id))];
  const others = groupBy(
    board.all('order').filter((order) => !replaced.includes(order)),
    ({ push }) => push.id,
  );
  const rests: Order[][] = [];
  for (const outdatedId of outdatedIds) {
    const zones = others.get(outdatedId);
    if (!zones || !(await gateway.isSending([outdatedId]))) continue;
    rests.push(
      zones.map((order) => ({ ...order, push: { ...order.push, id: `${id}-rest-${rests.length}` } })),
    );
  }
  const news = pushTo(changed, outdatedIds);
  return {
    summary: news.wordings.en.title,
    reach: {
      area: joinAreas(changed.map(({ area }) => area)),
      areaDesc: nameZones(changed),
      isStatewide: false,
    },
    writes: [...changed, ...rests.flat()].map(save),
    pushes: [news, ...rests.map((zones) => pushTo(zones, []))],
  };
}
