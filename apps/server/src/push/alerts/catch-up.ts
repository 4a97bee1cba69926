import { randomUUID } from 'node:crypto';
import { byDanger, type WarningAlert } from '@storm/core/alerts/alert';
import { groupBy } from '@storm/core/group-by';
import { goesOnItsOwn, pushableOf } from '@storm/core/push/decision';
import type { Alerts } from '../../alerts/index.ts';
import type { DevicePlace } from '../devices/record.ts';
import type { PushContext } from '../context.ts';
import { forgetPlace, noteEvent, type EventLedger } from '../matching/once.ts';
import { examine, queueCatchUp, type Finding } from '../matching/catch-up.ts';
import { storeHeld, type Recheck } from '../matching/rechecks.ts';
import type { Draft, Part } from '../notices.ts';
import { draftOf, partOf } from './drafts.ts';
import { readSpreads, type Spread } from './spread.ts';
import { gistOf, type Summary } from './wording.ts';

type AlertFinding = Finding<WarningAlert>;

interface Departure {
  device: number;
  slot: number;
  eventKey: string;
}

/** The events that covered a place before it was moved or removed, and do not now. */
function departures(alerts: Alerts, rechecks: Recheck[], places: Map<number, DevicePlace[]>): Departure[] {
  return rechecks.flatMap(({ device, left = [] }) =>
    left.flatMap(({ slot, ...point }) => {
      const moved = places.get(device)?.find((place) => place.slot === slot);
      const still = new Set(moved && alerts.at(moved).map(({ eventKey }) => eventKey));
      return alerts
        .at(point)
        .flatMap(({ eventKey }) => (still.has(eventKey) ? [] : { device, slot, eventKey }));
    }),
  );
}

/** Worst first, and of one event's places the one where the person is. */
const worstFirst = (a: AlertFinding, b: AlertFinding): number =>
  byDanger(a.subject, b.subject) || a.place.layer - b.place.layer;

function summaryPart(news: AlertFinding[], now: number): Part {
  const about: Summary = news.map(({ subject, place }) => ({ gist: gistOf(subject), placeName: place.name }));
  // Once the worst has ended the text is wrong. The phone is then rechecked.
  return { ...partOf(news[0]!.subject, now), about, eventKeys: news.map(({ subject }) => subject.eventKey) };
}

/** The pushes for what is news: one for each alert that cannot wait, and one for all the rest of a phone's. */
function plan(news: AlertFinding[], now: number): [Draft, AlertFinding[]][] {
  const alone = news.filter(({ subject }) => goesOnItsOwn(subject));
  const summaries: AlertFinding[][] = [];
  const others = news.filter(({ subject }) => !goesOnItsOwn(subject));
  for (const own of groupBy(others, ({ device }) => device).values()) {
    if (own.length > 1) summaries.push(own);
    else alone.push(...own);
  }
  const draftFor = ({ subject }: AlertFinding): Draft => draftOf(randomUUID(), [subject], 0, now);
  const singles = [...groupBy(alone, ({ subject }) => `${subject.isPartOfTown} ${subject.id}`).values()].map(
    (alike): [Draft, AlertFinding[]] => [draftFor(alike[0]!), alike],
  );
  const combined = [...groupBy(summaries, ([worst]) => worst!.subject.id).values()].map(
    (alike): [Draft, AlertFinding[]] => {
      const draft = draftFor(alike[0]![0]!);
      const parts = alike.map((own) => summaryPart(own, now));
      return [
        { ...draft, kind: 'summary', eventKey: draft.name, thread: `summary:${draft.name}`, parts },
        alike.map(([worst]) => worst!),
      ];
    },
  );
  return [...singles, ...combined];
}

function isNews(
  { device, place, subject, isNewPlace }: AlertFinding,
  ledger: EventLedger,
  { round, since }: Spread,
  namedArea: string,
): boolean {
  // A place that moved into the event is not the event reaching it.
  const reachedIn = isNewPlace ? 0 : since[namedArea];
  return noteEvent(ledger, device, place.slot, { threat: subject.threat, round }, reachedIn).send;
}

/** Tells phones of the active alerts that they have not heard of: after registering, moving, or quiet hours. */
export async function catchUp(context: PushContext, alerts: Alerts, rechecks: Recheck[]): Promise<void> {
  const { devices, ledger, clock, signals } = context;
  const places = await devices.places(rechecks.map(({ device }) => device));
  const warningsAt = (place: DevicePlace): WarningAlert[] =>
    alerts.at(place).filter(({ isOrder }) => !isOrder);
  const { findings, held } = await examine(context, rechecks, places, warningsAt, pushableOf);
  findings.sort(worstFirst);
  const departed = departures(alerts, rechecks, places);
  if (!findings.length && !held.size && !departed.length) return;
  const areas = new Map(alerts.active().map(({ alert, namedArea }) => [alert.id, namedArea]));
  const found = [...new Set(findings.map(({ subject }) => subject.eventKey))];
  await ledger.update([...found, ...departed.map(({ eventKey }) => eventKey)], async (db, ledgerOf) => {
    for (const { device, slot, eventKey } of departed) forgetPlace(ledgerOf(eventKey), device, slot);
    const spreads = await readSpreads(db, found);
    const news = findings.filter((finding) => {
      const { id, eventKey } = finding.subject;
      return isNews(finding, ledgerOf(eventKey), spreads.get(eventKey)!, areas.get(id) ?? '');
    });
    for (const [draft, alike] of plan(news, clock.now())) await queueCatchUp(context, db, draft, alike);
    await storeHeld(db, held);
  });
  signals.send.wake();
}
