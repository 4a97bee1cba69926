// Local authorities' messages, from IPAWS or the weather service's relay, as orders.
import type { AlertText } from '@storm/core/alerts/alert';
import type { LocalMessage } from '@storm/core/orders/local-message';
import type { Order, Reading } from '@storm/core/orders/order';
import { readOrder } from '@storm/core/orders/reader/read';
import { countyByFips, type County } from '@storm/florida/counties';

const countiesOf = ({ counties }: LocalMessage): County[] =>
  counties.flatMap((fips) => countyByFips(fips) ?? []);

/** Every text once. The phone texts often repeat the others, and sometimes hold the only order. */
function wordsOf({ headline, description, instruction }: AlertText, phoneTexts: string[] = []): string {
  const texts = [...new Set([headline, description, instruction ?? '', ...phoneTexts])].filter(Boolean);
  return texts.filter((text) => !texts.some((other) => other !== text && other.includes(text))).join('\n\n');
}

/** Our own reading, against the zones that its counties have. */
export function readingOf(message: LocalMessage, zonesOf: (countyFips: string) => string[]): Reading {
  const counties = countiesOf(message);
  const eachZones = counties.map(({ fips }) => zonesOf(fips));
  // Names that one county lacks could be those of another that is not on the map.
  const zones = eachZones.every(({ length }) => length) ? [...new Set(eachZones.flat())] : [];
  const { name, timeZone } = counties[0]!;
  return readOrder(message, { name, timeZone, zones });
}

export function toOrder(message: LocalMessage, reading: Reading, readBy: Order['readBy']): Order {
  return {
    ...reading,
    readBy,
    id: message.id,
    eventKey: message.eventKey,
    sender: message.senderName,
    issuedAt: message.sent,
    expires: message.expires,
    counties: countiesOf(message).map(({ name }) => name),
    area: message.polygon,
    text: wordsOf(
      { ...message, headline: message.headline === message.event ? '' : message.headline },
      message.phoneTexts,
    ),
    spanish: message.spanish ? wordsOf(message.spanish) : undefined,
    updates: message.references,
    cancels: message.isCancel,
  };
}
