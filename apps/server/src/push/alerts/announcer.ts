import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { WarningAlert } from '@storm/core/alerts/alert';
import { boundsAround, boundsOf, type Bounds } from '@storm/core/geo/geometry';
import { groupBy } from '@storm/core/group-by';
import { LRUCache } from 'lru-cache';
import type { ActiveAlert, Alerts } from '../../alerts/index.ts';
import { digestOf } from '../../runtime/digest.ts';
import { piecesOf } from '../../zones/outline-distance.ts';
import type { PushContext } from '../context.ts';
import { anyoneNear } from '../matching/scan.ts';
import type { Coverage } from '../notice.ts';
import { CATCH_UP_LABEL, type Draft } from '../notices.ts';
import { draftOf, likenessOf } from './drafts.ts';
import { outdatedAlert } from './outdated.ts';
import { audienceOf, RematchThrottle } from './rematch-throttle.ts';
import { wordAlert, type AlertGist } from './wording.ts';

/** More notices than one round of an event ever has. */
const LATEST_COMPARED = 20;
/** Holds every point that rounds to a town's centre. */
const AROUND_CENTRE_KM = 0.15;

function widened([west, south, east, north]: Bounds, km: number): Bounds {
  const corners = [south, north].flatMap((lat) => [west, east].map((lon) => boundsAround({ lat, lon }, km)));
  const sides = (index: number): number[] => corners.map((corner) => corner[index]!);
  return [Math.min(...sides(0)), Math.min(...sides(1)), Math.max(...sides(2)), Math.max(...sides(3))];
}

/** Where an area is certain, the alert's own slower test is needed only along its outline. */
function coverageOf({ inside, areas, marginKm, covers, towns, coversOnlyPartOfTown }: ActiveAlert): Coverage {
  const unsure = areas.flatMap((area) =>
    inside.includes(area) ? (marginKm ? piecesOf(area).map(boundsOf) : []) : [boundsOf(area)],
  );
  const coversFully: typeof covers = towns.length
    ? (point) => covers(point) && !coversOnlyPartOfTown(point)
    : covers;
  return { inside, nearby: { boxes: unsure.map((box) => widened(box, marginKm)), covers: coversFully } };
}

function townsOf({ towns, coversOnlyPartOfTown }: ActiveAlert): Coverage {
  return {
    nearby: {
      boxes: towns.map((centre) => boundsAround(centre, AROUND_CENTRE_KM)),
      covers: coversOnlyPartOfTown,
    },
  };
}

/** What each part of a notice says. Those for part of a town come last, since the first that covers a place wins. */
function versionsOf(alike: ActiveAlert[]): WarningAlert[] {
  const overTowns = alike.filter(({ towns }) => towns.length);
  return [
    ...alike.map(({ alert }) => alert),
    ...overTowns.map(({ alert }) => ({ ...alert, isPartOfTown: true })),
  ];
}

/** The same in every process. Its middle changes with the messages, and its end with their outlines. */
function nameOf(alike: ActiveAlert[]): string {
  const digest = (versionOf: (message: ActiveAlert) => unknown[]): string =>
    digestOf(
      [likenessOf(alike[0]!.alert), ...alike.map((message) => versionOf(message).join()).sort()].join(),
    );
  const messages = digest(({ alert }) => [alert.id, alert.expires]);
  return `alert:${messages}:${digest(({ alert, areas, bounds }) => [alert.id, areas.length, bounds])}`;
}

type Group = [name: string, alike: ActiveAlert[]];

const messagesIn = (name: string): string => name.slice(0, name.lastIndexOf(':'));

/** Stores a notice for each new or changed event. Every process does so, and the first to arrive wins. */
export class Announcer {
  readonly #context: PushContext;
  readonly #alerts: Alerts;
  readonly #throttle: RematchThrottle;
  readonly #announced = new Set<string>();
  /** A list can lose an alert for minutes and bring it back, to phones that have registered meanwhile. */
  readonly #lapsed = new LRUCache<string, true>({ max: 5000 });
  #seen: readonly ActiveAlert[] | undefined;
  #groups = new Map<string, ActiveAlert[]>();

  constructor(context: PushContext, alerts: Alerts) {
    this.#context = context;
    this.#alerts = alerts;
    this.#throttle = new RematchThrottle(context);
    context.kinds.set('alert', {
      knows: (name) => this.#current().has(name),
      locate: ({ name, parts }) => {
        const alike = this.#current().get(name) ?? [];
        return parts.map(({ subjectId, about }) => {
          const message = alike.find(({ alert }) => alert.id === subjectId);
          if (!message) return {};
          return (about as AlertGist).isPartOfTown ? townsOf(message) : coverageOf(message);
        });
      },
      word: wordAlert,
      outdated: (notice) => outdatedAlert(alerts, notice, context.clock.now()),
    });
  }

  /** The active messages by the name of their notice, most urgent first. */
  #current(): Map<string, ActiveAlert[]> {
    const active = this.#alerts.active();
    if (active !== this.#seen) {
      // Orders are pushed in words for each place, and word that a warning will run out is no warning.
      const official = active.filter(({ alert, isLast }) => !alert.isOrder && !isLast);
      const groups = [...groupBy(official, ({ alert }) => likenessOf(alert)).values()];
      this.#groups = new Map(groups.map((alike) => [nameOf(alike), alike]));
      this.#throttle.keepOnly(groups);
      this.#seen = active;
    }
    return this.#groups;
  }

  async announce(): Promise<void> {
    const current = this.#current();
    for (const name of this.#announced) {
      if (!current.has(name) && this.#announced.delete(name)) this.#lapsed.set(name, true);
    }
    const unannounced = [...current].filter(([name]) => !this.#announced.has(name));
    const failures: unknown[] = [];
    for (const [eventKey, groups] of groupBy(unannounced, ([, alike]) => alike[0]!.alert.eventKey)) {
      if (this.#context.jobs.signal.aborted) return;
      // One event's fault must not hold back the less urgent ones.
      await this.#announceEvent(eventKey, groups).catch((error: unknown) => failures.push(error));
      await yieldToEventLoop();
    }
    if (failures.length) throw failures[0];
  }

  async #announceEvent(eventKey: string, groups: Group[]): Promise<void> {
    const canWait = await Promise.all(groups.map(([, alike]) => this.#throttle.canWait(alike)));
    if (canWait.every(Boolean)) return;
    const boxes = groups.flatMap(([, alike]) => alike.map(({ bounds }) => bounds));
    // Whoever registers there later is caught up on registering.
    if (await anyoneNear(this.#context.db, boxes)) await this.#store(eventKey, groups);
    for (const [name, alike] of groups) {
      this.#announced.add(name);
      this.#throttle.note(name, alike);
    }
  }

  async #store(eventKey: string, groups: Group[]): Promise<void> {
    const { ledger, notices, clock, signals } = this.#context;
    await ledger.update([eventKey], async (db, ledgerOf) => {
      const round = ledgerOf(eventKey).event.round + 1;
      const stored = await db
        .selectFrom('push_notices')
        .select(['name', 'content', 'match_due_at'])
        .where('event_key', '=', eventKey)
        .where('kind', '=', 'alert')
        .where('label', '!=', CATCH_UP_LABEL)
        .orderBy('id', 'desc')
        .limit(LATEST_COMPARED)
        .execute();
      const unfinished = stored
        .filter(({ match_due_at }) => match_due_at !== null)
        .map(({ content }) => JSON.parse(content) as Draft)
        .filter((draft) => draft.round === round - 1);
      let isNews = false;
      for (const [name, alike] of groups) {
        // An outline that arrives late is not the event reaching a new place.
        const twin = stored.find((notice) => messagesIn(notice.name) === messagesIn(name));
        // Nor is a place that a notice for the same area had not come to when it was replaced.
        const audience = digestOf(audienceOf(alike));
        const earlier = twin
          ? (JSON.parse(twin.content) as Draft)
          : unfinished.find((draft) => draft.audience === audience);
        const draft = { ...draftOf(name, versionsOf(alike), earlier?.round ?? round, clock.now()), audience };
        if (await notices.add(db, draft)) isNews ||= !earlier;
        else if (this.#lapsed.has(name)) await notices.matchAgain(db, name);
      }
      if (isNews) await db.updateTable('push_events').set({ round }).where('key', '=', eventKey).execute();
    });
    signals.match.wake();
  }
}
