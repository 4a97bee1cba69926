import { byUrgency, endOf, type WarningAlert } from '@storm/core/alerts/alert';
import type { LatLon } from '@storm/core/geo/point';
import { groupBy } from '@storm/core/group-by';
import { MINUTE } from '@storm/core/time';
import { BoxIndex } from '../zones/box-index.ts';
import type { Zones } from '../zones/index.ts';
import type { PointZones } from '../zones/point-zones.ts';
import { isInFlorida, type ZoneKey } from '../zones/zone.ts';
import type { Ending } from './alerts.ts';
import { keptOffshore } from './ashore.ts';
import { isCopy } from './civil.ts';
import { coverageOf, MATCHES, outlinesVersionOf, type Coverage, type Match } from './coverage.ts';
import { endingsOf } from './endings.ts';
import { isInEffect, wentMissing, type Entry } from './ledger.ts';
import { LocalMessages } from './local-messages.ts';
import { isReplacedBy } from './supersede.ts';

export interface Ledgers {
  nws: Entry[];
  ipaws: Entry[];
  staff: Entry[];
  /** The ids of local messages whose order is lifted or withdrawn. */
  ended: ReadonlySet<string>;
}

export interface Hit {
  /** Its place in `Snapshot.active`. */
  position: number;
  how: NonNullable<Match>;
}

function marked(alert: WarningAlert, how: Hit['how']): WarningAlert {
  if (how === 'exact') return alert;
  return how === 'approximate' ? { ...alert, approximate: true } : { ...alert, isPartOfTown: true };
}

/** What `hitsAt` reads of an active message, in one small object. */
interface Candidate extends Pick<Coverage, 'match' | 'bounds'> {
  position: number;
  /** A number that the messages of one event share. */
  event: number;
}

function candidatesOf(active: Coverage[]): Candidate[] {
  const events = new Map(active.map(({ alert }, position) => [alert.eventKey, position]));
  return active.map(({ alert, match, bounds }, position) => ({
    position,
    event: events.get(alert.eventKey)!,
    match,
    bounds,
  }));
}

/** IPAWS has the original of a local message, with its Spanish text and its cancel. */
function withoutCopies({ nws, ipaws }: Ledgers): Entry[] {
  function isCopied({ message, eventKey }: Entry): boolean {
    if (message.alert.source !== 'emergency_mgmt') return false;
    const updates = ipaws.flatMap((later) =>
      later.eventKey === eventKey && later.message.alert.sent >= message.alert.sent ? later.message : [],
    );
    return ipaws.some((original) => isCopy(original.message, message)) || isReplacedBy(message, updates);
  }
  return [...nws.filter((entry) => !isCopied(entry)), ...ipaws];
}

/** Everything in effect at one moment, indexed. It stands until a source changes or an alert runs out. */
export class Snapshot {
  readonly active: Coverage[];
  readonly endings: Ending[];
  /** The keys of the active events that the last list left out. */
  readonly missing: Set<string>;
  readonly local: LocalMessages;
  /** The zones of the alerts that have no polygon, most urgent first. */
  readonly zonesNeeded: ZoneKey[];
  readonly #takenAt: number;
  readonly #goodUntil: number;
  readonly #zones: Zones;
  /** Newest first. An order can be opened after its message has run out. */
  readonly #orders: Coverage[];
  readonly #coverages = new Map<string, Coverage>();
  readonly #index: BoxIndex<Candidate>;
  readonly #lacksOutlines: boolean;
  #events: Map<string, Coverage[]> | undefined;

  constructor(ledgers: Ledgers, zones: Zones, now: number, previous?: Snapshot) {
    const cover = (entry: Entry): Coverage => {
      const version = `${entry.eventKey} ${entry.message.digest} ${outlinesVersionOf(entry, zones)}`;
      const known = this.#coverages.get(version) ?? (previous && previous.#coverages.get(version));
      const coverage = known ?? coverageOf(entry, zones);
      this.#coverages.set(version, coverage);
      return coverage;
    };
    this.local = new LocalMessages(ledgers.ipaws, ledgers.nws, now, previous?.local);
    const official = withoutCopies(ledgers).filter(
      (entry) => !ledgers.ended.has(this.local.idOf(entry) ?? ''),
    );
    const inEffect = [...official, ...ledgers.staff].filter((entry) => isInEffect(entry, now));
    this.active = keptOffshore(
      inEffect.map(cover).sort((a, b) => byUrgency(a.alert, b.alert)),
      zones,
    );
    this.missing = new Set(
      inEffect.filter((entry) => wentMissing(entry, now)).map(({ eventKey }) => eventKey),
    );
    for (const entry of inEffect) if (!wentMissing(entry, now)) this.missing.delete(entry.eventKey);
    this.endings = endingsOf(official, this.active, zones, now);
    const zoned = inEffect
      .filter(({ message }) => !message.alert.geometry)
      .sort((a, b) => byUrgency(a.message.alert, b.message.alert));
    this.zonesNeeded = zoned.flatMap((entry) => entry.zones);
    this.#orders = official
      .filter(({ message, replaced }) => message.alert.isOrder && !replaced)
      .map(cover)
      .sort((a, b) => b.alert.sent.localeCompare(a.alert.sent));
    this.#lacksOutlines = zoned
      .filter(({ message }) => message.alert.hazard !== 'marine')
      .some((entry) => entry.zones.some((key) => !isInFlorida(key) && !zones.get(key)));
    this.#zones = zones;
    this.#takenAt = now;
    this.#goodUntil = Math.min(now + MINUTE, ...this.active.map(({ alert }) => endOf(alert)));
    this.#index = new BoxIndex(candidatesOf(this.active), ({ bounds }) => bounds);
  }

  isGoodAt(now: number): boolean {
    return now >= this.#takenAt && now < this.#goodUntil;
  }

  /** Most urgent first, each event once: by its surest match. */
  hitsAt(where: PointZones): Hit[] {
    const hits: Hit[] = [];
    const events: number[] = [];
    for (const { position, event, match } of this.#index.around(where.point)) {
      const earlier = events.indexOf(event);
      if (earlier >= 0 && hits[earlier]!.how === 'exact') continue;
      const how = match(where);
      if (!how) continue;
      if (earlier < 0) {
        events.push(event);
        hits.push({ position, how });
      } else if (MATCHES.indexOf(how) < MATCHES.indexOf(hits[earlier]!.how))
        hits[earlier] = { position, how };
    }
    return hits;
  }

  alertOf({ position, how }: Hit): WarningAlert {
    return marked(this.active[position]!.alert, how);
  }

  /** An event's messages differ from zone to zone, so the one for the reader's own point is best. */
  messageOf(
    key: string,
    point: LatLon | undefined,
    fallbackId: string | undefined,
  ): WarningAlert | undefined {
    const messages = (this.#events ??= groupBy(this.active, ({ alert }) => alert.eventKey)).get(key) ?? [];
    if (!point) return messages[0]?.alert;
    const where = this.#zones.locate(point);
    for (const how of MATCHES) {
      const found = messages.find((message) => message.match(where) === how);
      if (found) return marked(found.alert, how);
    }
    const order = this.#orders.find(({ alert, match }) => alert.eventKey === key && match(where));
    // Given a point, another zone's message would pass for a warning that still covers the reader.
    return order?.alert ?? messages.find(({ alert }) => alert.id === fallbackId)?.alert;
  }

  /** Whether an alert could cover the point unseen. In Florida the bundled counties rule that out. */
  lacksOutlinesAt(where: PointZones): boolean {
    return this.#lacksOutlines && !where.county;
  }
}
