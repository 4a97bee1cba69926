// Local authorities' messages as public notices.
import type { LocalMessage } from '@storm/core/orders/local-message';
import type { Order } from '@storm/core/orders/order';
import { isSameArea } from '@storm/core/orders/standing';
import type { PublicNotice } from '@storm/core/recovery/public-notice';
import { DEADLY } from '../alerts/local-rank.ts';
import { readTopics, type TopicReading } from '../alerts/read-topics.ts';

export interface PlacedNotice {
  notice: PublicNotice;
  /** By name. */
  counties: readonly string[];
}

/** As the orders subject has it: with its words gathered, and with no directives if it orders nothing. */
interface Received {
  message: LocalMessage;
  order: Order;
}

function toNotice(
  { message, order }: Received,
  { inForce, keepsOut }: TopicReading,
): PublicNotice | undefined {
  const { id, eventKey, sender, issuedAt, area, text, spanish, directives, cancels } = order;
  // An order, or a danger to life, must not be filed under "bridge closed".
  if (cancels || directives.some(({ action }) => action !== 'lift') || DEADLY.test(text)) return undefined;
  // Whom a lift lets back is read with the orders.
  const topics = inForce.filter((topic) => topic !== 're-entry' || !directives.length);
  if (!topics.length) return undefined;
  const reentry = topics.includes('re-entry') ? (keepsOut ? 'closed' : 'limited') : undefined;
  const endsAt = message.expires;
  return {
    id,
    eventKey,
    topics,
    reentry,
    sender,
    readBy: 'rules',
    issuedAt,
    endsAt,
    area,
    zones: [],
    text,
    spanish,
  };
}

/** What stands after all of `received`, oldest first, if none has run out. */
export function countyNotices(received: readonly Received[]): PlacedNotice[] {
  let standing: (PlacedNotice & { from: Order })[] = [];
  for (const each of received) {
    const { order } = each;
    const reading = readTopics(order.text, order.counties);
    standing = standing.flatMap((earlier) => {
      const { from, notice } = earlier;
      if (order.updates.includes(from.id)) return [];
      const isAlike =
        from.sender === order.sender &&
        String(from.counties) === String(order.counties) &&
        isSameArea(from, order);
      if (!isAlike) return earlier;
      const topics =
        from.text === order.text ? [] : notice.topics.filter((topic) => !reading.ended.includes(topic));
      const reentry = topics.includes('re-entry') ? notice.reentry : undefined;
      return topics.length ? { ...earlier, notice: { ...notice, topics, reentry } } : [];
    });
    const notice = toNotice(each, reading);
    if (notice) standing.push({ notice, counties: order.counties, from: order });
  }
  return standing;
}
