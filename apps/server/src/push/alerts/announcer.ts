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
import { draftOf, likenessOf } from './drafts.ts';
import { outdatedAlert } from './outdated.ts';
import { RematchThrottle } from './rematch-throttle.ts';
import { readSpreads, spreadWith, storeSpread } from './spread.ts';
import { wordAlert, type AlertGist } from './wording.ts';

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
    const active = this.#alerts.active().filter(({ alert }) => alert.eventKey === eventKey);
    // The list may have changed since the groups were made.
    const messages = [...active, ...groups.flatMap(([, alike]) => alike)];
    await ledger.update([eventKey], async (db) => {
      const spread = spreadWith((await readSpreads(db, [eventKey])).get(eventKey)!, messages);
      let isStored = false;
      for (const [name, alike] of groups) {
        const draft = draftOf(name, versionsOf(alike), spread.round, clock.now());
        const areas = new Map(alike.map(({ alert, namedArea }) => [alert.id, namedArea]));
        for (const part of draft.parts) part.since = spread.since[areas.get(part.subjectId)!];
        if (await notices.add(db, draft)) isStored = true;
        else if (this.#lapsed.has(name)) await notices.matchAgain(db, name);
      }
      if (isStored) await storeSpread(db, eventKey, spread);
    });
    signals.match.wake();
  }
}
