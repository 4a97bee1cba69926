import type { GoingBack } from '@storm/core/recovery/going-back';
import type { PublicNotice } from '@storm/core/recovery/public-notice';
import { formatWhen, type Reader } from './format.ts';
import { quoteOrder, type Quote } from './order-wording.ts';
import { orderStrings } from './orders.ts';
import { recoveryStrings } from './recovery.ts';

/** "Curfew, boil water". */
export function nameTopics(notices: readonly PublicNotice[], { language }: Pick<Reader, 'language'>): string {
  const names = [...new Set(notices.flatMap(({ topics }) => topics))].map(
    (topic) => recoveryStrings[language].topics[topic],
  );
  return names.map((name, index) => (index ? name.toLowerCase() : name)).join(', ');
}

export function quoteNotice(notice: PublicNotice, reader: Reader): Quote {
  const [t, ofOrders] = [recoveryStrings[reader.language], orderStrings[reader.language]];
  const { zones, sender, readBy, issuedAt, endsAt } = notice;
  const spanish = reader.language === 'es' ? notice.spanish : undefined;
  const [topics, isRelayed] = [nameTopics([notice], reader), readBy === 'staff'];
  const issued = ofOrders.issued(isRelayed ? t.relayed(sender) : sender, formatWhen(issuedAt, reader));
  return {
    title: zones.length ? `${topics}: ${ofOrders.zones(zones)}` : topics,
    text: spanish ?? notice.text,
    language: spanish ? 'es' : 'en',
    byline: `${issued}. ${(isRelayed ? t.until : t.messageUntil)(formatWhen(endsAt, reader, { zone: true }))}`,
  };
}

/** Why the answer to "May I go back?" is what it is. */
export function goingBackLine({ basis }: GoingBack, reader: Reader): string {
  const t = recoveryStrings[reader.language];
  if (!basis) return t.notKnown;
  if ('notice' in basis) return t.reentry[basis.notice.reentry!];
  return basis.isLift ? t.orderLifted(formatWhen(basis.order.issuedAt, reader)) : t.orderStands;
}

/** The county's words that the answer rests on. */
export function goingBackQuote({ basis }: GoingBack, reader: Reader): Quote | undefined {
  return basis && ('notice' in basis ? quoteNotice(basis.notice, reader) : quoteOrder(basis.order, reader));
}
