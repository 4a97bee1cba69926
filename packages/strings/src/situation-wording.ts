// The situation in words, for every screen, push and page.
import type { Reason } from '@storm/core/situation/rules';
import type { Situation } from '@storm/core/situation/situation';
import { whatToDo } from './alert-advice.ts';
import { eventName, eventPeriod } from './alert-events.ts';
import { phraseDeparture } from './departure.ts';
import { formatWhen, type Reader } from './format.ts';
import { orderLine, quoteOrder, type Quote } from './order-wording.ts';
import { orderStrings } from './orders.ts';
import { goingBackLine, nameTopics, quoteNotice } from './recovery-wording.ts';
import { recoveryStrings } from './recovery.ts';
import { situationStrings } from './situation.ts';
import { formatHour } from './storm-wording.ts';
import { quoteUpdate } from './update-wording.ts';

/** Every line but the headline is a whole sentence. */
export interface PhrasedSituation {
  /** The one thing to do, in a few words. */
  headline: string;
  /** The first says why the headline is what it is. */
  reasons: string[];
  advice: string[];
  deadline: string | undefined;
  /** When the household's own drive has to start, and the assumption behind that. */
  departure: string | undefined;
  /** The time to allow, and what else this household has to think of. */
  household: string[];
  /** Shown wherever the headline is. */
  unchecked: string[];
  /** The warnings' own action lines, in English. */
  calls: Quote[];
  orders: Quote[];
  /** Shown with the orders or without, because a list of them is never known to be whole. */
  ordersNote: string;
  notices: Quote[];
  /** The storm center's. */
  updates: Quote[];
}

type Line = string | false | undefined | null | 0;

const present = (lines: Line[]): string[] => lines.filter((line): line is string => !!line);

function deadlineTime({ at, setBy }: NonNullable<Situation['deadline']>, reader: Reader): string {
  const isOnTheHour = at.includes(':00:00');
  return (setBy === 'forecast' || isOnTheHour ? formatHour : formatWhen)(at, reader, { zone: true });
}

function leaveHeadline({ deadline, departure }: Situation, reader: Reader): string {
  const t = situationStrings[reader.language];
  if (!deadline || (departure ?? deadline).hasPassed) return t.leaveNow;
  return t.leaveBy(
    departure ? formatHour(departure.at, reader, { zone: true }) : deadlineTime(deadline, reader),
  );
}

function headlineAndAdvice(situation: Situation, reader: Reader): Line[] {
  const { language } = reader;
  const t = situationStrings[language];
  const after = recoveryStrings[language];
  const { action, reasons, alert, surge, storm, shelterCalls, goingBack, notices } = situation;
  const isShelterOrder = reasons[0] === 'shelter-order';
  const whileSheltering = [surge.result === 'in' && t.risingWater, t.call911];
  switch (action) {
    case 'take-cover':
      if (isShelterOrder) return [t.shelterInPlace, t.shelterInPlaceAdvice];
      return [
        t.takeCover(eventName(alert ?? shelterCalls[0]!, language)),
        alert && whatToDo(alert, language),
        t.stayOffRoads,
      ];
    case 'shelter':
      return [isShelterOrder ? t.shelterInPlace : t.tooLate, t.tooLateAdvice, ...whileSheltering];
    case 'leave':
      return [leaveHeadline(situation, reader), t.leaveAdvice];
    case 'read-order':
      return isShelterOrder
        ? [t.mayHaveToShelter, t.mayHaveToShelterAdvice]
        : [t.readOrder, t.readOrderAdvice];
    case 'stay-away':
      return [after.headlines.no, after.ifStayed, after.dangers];
    case 'recover':
      return [
        after.headlines[goingBack!.answer],
        goingBack!.answer === 'yes' && after.byDaylight,
        after.dangers,
      ];
    case 'heed-notice':
      return [nameTopics(notices, reader), after.readNotice];
    case 'consider-leaving':
      return [t.considerLeaving, t.considerLeavingAdvice];
    case 'prepare-to-leave':
      return [t.prepareToLeave, reasons.includes('weak-home') ? t.weakHomeAdvice : t.prepareToLeaveAdvice];
    case 'heed-alert':
      return [eventName(alert!, language), whatToDo(alert!, language)];
    case 'prepare':
      return [t.prepare(storm!.stormName), t.prepareAdvice];
    case 'read-update':
      return [t.update.headline];
    case 'stay-alert':
      return [t.stayAlert, t.stayAlertAdvice];
    case 'not-covered':
      return [t.notCovered, t.notCoveredAdvice];
    case 'unchecked':
      return [t.unchecked, t.uncheckedAdvice];
    case 'none':
      return [t.none];
  }
}

function reasonLine(reason: Reason, situation: Situation, reader: Reader): Line {
  const t = situationStrings[reader.language].reasons;
  const { alert, order, household, storm, reasons, goingBack, notices, updates } = situation;
  switch (reason) {
    case 'alert': {
      const name = reasons[0] === 'alert' ? '' : `${eventName(alert!, reader.language)}. `;
      return alert && `${name}${eventPeriod(alert, reader)}.${alert.isPartOfTown ? ` ${t.partOfTown}` : ''}`;
    }
    case 'shelter-order':
      return order.shelter?.isCertain ? t.shelterOrder : t.mayBeShelterOrder;
    case 'order':
      return `${orderLine(situation, reader)}.`;
    case 'weak-home':
      return household.home === 'boat' ? t.boat : t.mobile;
    case 'storm':
      return storm!.category ? t.hurricane(storm!.stormName, storm!.category) : t.storm(storm!.stormName);
    case 'going-back':
      return goingBackLine(goingBack!, reader);
    case 'notice':
      if (reasons[0] === 'notice') return `${quoteNotice(notices[0]!, reader).byline}.`;
      return recoveryStrings[reader.language].noticeList(nameTopics(notices, reader).toLowerCase());
    case 'update': {
      const title = quoteUpdate(updates[0]!, reader).title.replace(/([^.!?])$/u, '$1.');
      return reasons[0] === 'update' ? title : `${situationStrings[reader.language].update.source}: ${title}`;
    }
    default:
      return t[reason];
  }
}

function deadlineLine({ action, deadline, storm }: Situation, reader: Reader): string | undefined {
  const t = situationStrings[reader.language];
  if (!deadline) return undefined;
  const when = deadlineTime(deadline, reader);
  if (deadline.setBy === 'county')
    return (deadline.hasPassed ? t.countyDeadlinePassed : t.countyDeadline)(when);
  // Under an order to leave, preparing to stay is not one of the choices.
  const [ahead, passed] = action === 'leave' ? [t.goneBy, t.windsSoon] : [t.finishBy, t.finishNow];
  return deadline.hasPassed ? passed(storm!.stormName) : ahead(storm!.stormName, when);
}

function householdLines(situation: Situation, { language }: Reader): Line[] {
  const { allow, household: t } = situationStrings[language];
  const { hasCar, medicalPower, pets, home, floor } = situation.household;
  const { hoursToAllow, order, storm, surge, isTooLateToDrive, goingBack } = situation;
  const mayLeave = ['mandatory', 'voluntary', 'unclear'].includes(order.result) || storm;
  if (isTooLateToDrive || goingBack || !mayLeave) return [];
  return [
    hoursToAllow && allow(hoursToAllow),
    hasCar === false && t.noCar,
    medicalPower && t.medicalPower,
    pets && t.pets,
    home === 'apartment' && floor && surge.result === 'in' && (floor === 1 ? t.groundFloor : t.upperFloor),
  ];
}

/** "Also ordered out: mobile homes and RVs. If yours is one, leave." */
function alsoOrderedLine({ order, isTooLateToDrive, goingBack }: Situation, { language }: Reader): Line {
  const t = orderStrings[language];
  const homes = order.alsoOrdered.map((home) => t.homes[home]).join('; ');
  return !isTooLateToDrive && !goingBack && homes && t.alsoOrdered(homes);
}

/** Give the reader the place's own time zone. */
export function phraseSituation(situation: Situation, reader: Reader): PhrasedSituation {
  const { language } = reader;
  const [t, ofOrders] = [situationStrings[language], orderStrings[language]];
  const { action, reasons, unchecked, ordersMissingBefore, isCovered } = situation;
  const [headline = '', ...advice] = present(headlineAndAdvice(situation, reader));
  const ordersNote = present([
    unchecked.includes('orders') ? ofOrders.unchecked : ofOrders.incomplete,
    ordersMissingBefore && t.missingBefore(formatWhen(ordersMissingBefore, reader)),
  ]);
  return {
    headline,
    reasons: present(reasons.map((reason) => reasonLine(reason, situation, reader))),
    advice: present([alsoOrderedLine(situation, reader), ...advice]),
    deadline: deadlineLine(situation, reader),
    departure: situation.departure && phraseDeparture(situation.departure, reader),
    household: present(householdLines(situation, reader)),
    unchecked: isCovered
      ? unchecked.map((source) => t.couldNotCheck[source])
      : present([action !== 'not-covered' && t.notCoveredAdvice]),
    calls: situation.shelterCalls
      .filter(({ lines }) => lines.length > 0)
      .map(({ event, senderName, lines }) => ({
        title: eventName({ event }, language),
        text: lines.join(' '),
        language: 'en',
        byline: senderName,
      })),
    orders: situation.orders.map((order) => quoteOrder(order, reader)),
    ordersNote: ordersNote.join(' '),
    notices: situation.notices.map((notice) => quoteNotice(notice, reader)),
    updates: situation.updates.map((update) => quoteUpdate(update, reader)),
  };
}
