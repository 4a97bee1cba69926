import { randomUUID } from 'node:crypto';
import { byUrgency, type WarningAlert } from '@storm/core/alerts/alert';
import { addTo, groupBy } from '@storm/core/group-by';
import { decide, goesOnItsOwn, pushableOf } from '@storm/core/push/decision';
import type { ProviderName } from '@storm/core/push/registration';
import type { Alerts } from '../../alerts/index.ts';
import { placeNumber } from '../devices/grid.ts';
import type { DevicePlace } from '../devices/record.ts';
import type { PushContext } from '../context.ts';
import type { LockedLedger } from '../matching/ledger.ts';
import { forgetPlace, noteEvent } from '../matching/once.ts';
import { queueCatchUp } from '../matching/queue-catch-up.ts';
import { storeHeld, type Recheck } from '../matching/rechecks.ts';
import type { Draft, Part } from '../notices.ts';
import { draftOf, partOf } from './drafts.ts';
import { gistOf, type Summary } from './wording.ts';

/** An active alert at a place whose owner wants it now. */
interface Finding {
  device: number;
  place: DevicePlace;
  provider: ProviderName;
  alert: WarningAlert;
  isNewPlace: boolean;
}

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

async function examine(
  { profiles, clock }: PushContext,
  alerts: Alerts,
  rechecks: Recheck[],
  places: Map<number, DevicePlace[]>,
): Promise<{ findings: Finding[]; held: Map<number, Recheck[]> }> {
  const findings: Finding[] = [];
  const held = new Map<number, Recheck[]>();
  const rulesById = await profiles.load([...places.values()].flat().map(({ profile }) => profile));
  for (const { device, newSlots } of rechecks) {
    const wakings = new Set<number>();
    for (const place of places.get(device) ?? []) {
      const rules = rulesById.get(place.profile)!;
      for (const alert of alerts.at(place)) {
        if (alert.isOrder) continue;
        const decision = decide(pushableOf(alert), rules, clock.now());
        const isNewPlace = (newSlots & (1 << place.slot)) !== 0;
        if (decision.send) findings.push({ device, place, provider: rules.provider, alert, isNewPlace });
        else if (decision.because === 'quiet-hours') wakings.add(decision.until);
      }
    }
    for (const until of wakings) addTo(held, until, { device, newSlots });
  }
  // Worst first, and of one event's places the one where the person is.
  return {
    findings: findings.sort(
      (a, b) => byUrgency(a.alert, { ...b.alert, sent: a.alert.sent }) || a.place.layer - b.place.layer,
    ),
    held,
  };
}

function summaryPart(news: Finding[], now: number): Part {
  const about: Summary = news.map(({ alert, place }) => ({ gist: gistOf(alert), placeName: place.name }));
  // Once the worst has ended the text is wrong. The phone is then rechecked.
  return { ...partOf(news[0]!.alert, now), about, eventKeys: news.map(({ alert }) => alert.eventKey) };
}

/** The pushes for what is news: one for each alert that cannot wait, and one for all the rest of a phone's. */
function plan(news: Finding[], now: number): [Draft, Finding[]][] {
  const alone = news.filter(({ alert }) => goesOnItsOwn(alert));
  const summaries: Finding[][] = [];
  const others = news.filter(({ alert }) => !goesOnItsOwn(alert));
  for (const own of groupBy(others, ({ device }) => device).values()) {
    if (own.length > 1) summaries.push(own);
    else alone.push(...own);
  }
  const draftFor = ({ alert }: Finding): Draft => draftOf(randomUUID(), [alert], 0, now);
  const singles = [...groupBy(alone, ({ alert }) => `${alert.isPartOfTown} ${alert.id}`).values()].map(
    (alike): [Draft, Finding[]] => [draftFor(alike[0]!), alike],
  );
  const combined = [...groupBy(summaries, ([worst]) => worst!.alert.id).values()].map(
    (alike): [Draft, Finding[]] => {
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

function isNews({ device, place, alert, isNewPlace }: Finding, ledger: LockedLedger): boolean {
  return noteEvent(
    ledger,
    device,
    place.slot,
    { threat: alert.threat, round: ledger.event.round },
    isNewPlace,
  ).send;
}

/** Tells phones of the active alerts that they have not heard of: after registering, moving, or quiet hours. */
export async function catchUp(context: PushContext, alerts: Alerts, rechecks: Recheck[]): Promise<void> {
  const { devices, ledger, clock, signals } = context;
  const places = await devices.places(rechecks.map(({ device }) => device));
  const { findings, held } = await examine(context, alerts, rechecks, places);
  const departed = departures(alerts, rechecks, places);
  if (!findings.length && !held.size && !departed.length) return;
  await ledger.update(
    [...findings.map(({ alert }) => alert), ...departed].map(({ eventKey }) => eventKey),
    async (db, ledgerOf) => {
      for (const { device, slot, eventKey } of departed) forgetPlace(ledgerOf(eventKey), device, slot);
      const news = findings.filter((finding) => isNews(finding, ledgerOf(finding.alert.eventKey)));
      for (const [draft, alike] of plan(news, clock.now())) {
        const recipients = alike.map(({ device, place, provider }, index) => ({
          provider,
          place: placeNumber(device, place.slot),
          part: draft.kind === 'summary' ? index : 0,
        }));
        await queueCatchUp(context, db, draft, recipients);
      }
      await storeHeld(db, held);
    },
  );
  signals.send.wake();
}
