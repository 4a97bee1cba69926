import type { Area, Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { PushKind } from '@storm/core/push/kinds';
import type { Wording } from '@storm/core/push/message';
import type { PushProgress } from '@storm/core/push/progress';
import type { Severity } from '@storm/core/severity';
import type { Reader } from '@storm/strings/format';
import type { Forecasts } from '../forecast/index.ts';
import type { CensusTaker } from './census.ts';
import type { OrderSubjects } from './orders/index.ts';

/** The places that a notice is for. With neither field it is for nobody. */
export interface Coverage {
  /** Every place inside one of these. */
  inside?: readonly Area[];
  /** Also each place in one of these boxes that passes the test, which may run a million times. */
  nearby?: { boxes: readonly Bounds[]; covers(point: LatLon): boolean };
}

export interface NamedPlace extends LatLon {
  id: string;
  name: string;
}

/** How one kind of notice finds its places and its words. Both may run in any process, and after a restart. */
export interface Composer<About> {
  locate(about: About): Coverage | Promise<Coverage>;
  /** The reader has the phone's language and the place's time zone. Undefined drops a push that no longer applies. */
  word(about: About, place: NamedPlace, reader: Reader): Wording | undefined;
}

export interface Notice<About> {
  /** Sending an id again, from any process, does nothing. */
  id: string;
  /** Stored as JSON, and handed to the composer. */
  about: About;
  /** A name for the console's list of pushes. */
  label: string;
  /** What a tap opens, such as a storm's id. It travels as `alertId`. */
  subjectId?: string;
  /** Notices with the same key reach a phone once, so a wider one finds only new phones. The id by default. */
  eventKey?: string;
  /** Pushes with the same thread replace each other on the phone. The event key by default. */
  thread?: string;
  /**
   * How often the event has been corrected. A notice to its recipients leaves out the phones that first got it in this
   * edition, so that it and one to the area reach nobody twice, whichever is matched first.
   */
  edition?: number;
  severity?: Severity;
  expiresAt?: number;
  /** In place of the composer's coverage, and whatever their preferences: those who got an event, or one phone. */
  to?: { recipientsOf: string } | { phoneCode: string };
}

/** Resolves once the notice is stored. It then goes out even if this process dies. */
export type SendNotice<About> = (notice: Notice<About>) => Promise<void>;

export interface ProviderCheck {
  provider: string;
  ok: boolean;
  detail: string;
}

export interface Push {
  /** Call it once for each kind, at start-up. `PUSH_KINDS` has the kind's source, sound, lifetime and limits. */
  define<About>(kind: PushKind, composer: Composer<About>): SendNotice<About>;
  /** Call it once, at start-up. From then on every order, staff's too, is pushed in words for each place. */
  followOrders(subjects: OrderSubjects): void;
  /** Call it once, at start-up. From then on the phones that ask for it get the morning summary. */
  followForecasts(forecasts: Forecasts): void;
  /** How many phones a notice would reach now, without those that have been told of `eventKey`. */
  count(kind: PushKind, coverage: Coverage, severity?: Severity, eventKey?: string): Promise<number>;
  /** For counting the phones under many areas at once. It gives way to pushes. */
  startCensus(): CensusTaker;
  /** Whether a push is looking for its phones, which work that can wait should leave the machine to. */
  isMatching(): Promise<boolean>;
  /** Whether a phone shows this code under "Will alerts reach me?". Case, spaces and dashes do not matter. */
  knowsPhone(phoneCode: string): Promise<boolean>;
  /** Drops whatever of a notice has not left yet. */
  stop(id: string): Promise<void>;
  /** Of these notices, or of the latest ones of every kind. Newest first. */
  progress(ids?: readonly string[]): Promise<PushProgress[]>;
  /** Tries each configured provider's credentials without notifying anyone. */
  checkProviders(): Promise<ProviderCheck[]>;
  /** What keeps this process's pushes from people and that the canary would not show, as sentences. */
  problems(): string[];
  /** How long the oldest push in the queue has waited, as of a few seconds ago. Null while that cannot be read. */
  oldestWaitingSeconds(): number | null;
  /** Sends a notice through matching, ledger and queue to a mailbox. Resolves with its delay in milliseconds. */
  canary(signal: AbortSignal): Promise<number>;
  /** Finishes all matching and sending that is due now. For tests, which run no timers. */
  drain(): Promise<void>;
}
