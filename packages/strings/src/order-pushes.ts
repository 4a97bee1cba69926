import type { Order } from '@storm/core/orders/order';
import type { Wording } from '@storm/core/push/message';
import type { OrderRank } from '@storm/core/push/orders';
import type { Situation } from '@storm/core/situation/situation';
import type { Reader } from './format.ts';
import { orderLine, quoteOrder } from './order-wording.ts';
import { orderStrings } from './orders.ts';
import { pushStrings } from './pushes.ts';
import { phraseSituation } from './situation-wording.ts';

const isOfShelter = (rank: OrderRank): boolean => rank === 'shelter' || rank === 'may-shelter';

const joined = (lines: (string | false | undefined)[]): string =>
  [...new Set(lines.filter(Boolean))].join(' ');

/** The situation's headline leads, and then what the county has said, which is the news. */
export function wordOrder(situation: Situation, rank: OrderRank, placeName: string, reader: Reader): Wording {
  const { headline, reasons, advice, deadline } = phraseSituation(situation, reader);
  const { shelter, decidedBy } = situation.order;
  const { order } = isOfShelter(rank) ? shelter!.standing : decidedBy!;
  const news = isOfShelter(rank)
    ? reasons[situation.reasons.indexOf('shelter-order')]
    : `${orderLine(situation, reader)}.`;
  return {
    title: pushStrings[reader.language].atPlace(headline, placeName),
    // Someone who must not drive is spared the county's "leave now".
    body: joined([
      news,
      advice[0],
      situation.action !== 'leave' && deadline,
      (isOfShelter(rank) || !situation.isTooLateToDrive) &&
        rank !== 'elsewhere' &&
        `“${quoteOrder(order, reader).text}”`,
    ]),
  };
}

/** While it is unsafe to be out, that leads, and nothing speaks of going back. */
export function wordLift(
  situation: Situation,
  lift: Order,
  of: OrderRank,
  placeName: string,
  reader: Reader,
): Wording {
  const { lifted, shelterEnded, beforeReturning } = orderStrings[reader.language];
  const { atPlace } = pushStrings[reader.language];
  const news = isOfShelter(of) ? shelterEnded : lifted;
  if (situation.isTooLateToDrive || situation.action === 'take-cover') {
    const { headline, advice } = phraseSituation(situation, reader);
    return { title: atPlace(headline, placeName), body: joined([`${news}.`, advice[0]]) };
  }
  const { text } = quoteOrder(lift, reader);
  return { title: atPlace(news, placeName), body: joined([beforeReturning, text && `“${text}”`]) };
}
