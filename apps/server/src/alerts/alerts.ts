import type { AlertText, WarningAlert } from '@storm/core/alerts/alert';
import type { EndReason } from '@storm/core/alerts/status';
import type { UpdateFinder } from '@storm/core/feeds/place-update';
import type { Freshness } from '@storm/core/freshness';
import type { Area, Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { LocalMessage } from '@storm/core/orders/local-message';
import type { Order } from '@storm/core/orders/order';
import type { CountyRecovery } from '@storm/core/recovery/public-notice';
import type { Instant } from '@storm/core/time';

/** One message in effect. An event can have many at once, one for each group of zones. */
export interface ActiveAlert {
  alert: WarningAlert;
  /** It names a Florida county or zone. */
  touchesFlorida: boolean;
  /** The FIPS codes of those that its message names. */
  floridaCounties(): string[];
  /** Every point in these is covered. */
  inside: Area[];
  /** Every covered point is inside one of these or within `marginKm` of one. */
  areas: Area[];
  marginKm: number;
  /** Holds every covered point. */
  bounds: Bounds;
  /** The same for messages that name the same polygon and zones. */
  namedArea: string;
  /** The same for messages that cover the same points, so it also changes with an outline. */
  footprint: string;
  /** The matching rule, which `/alerts` and push share. */
  covers(point: LatLon): boolean;
  /** The centres of the towns that its polygon touches, which it covers even if they are outside `areas`. */
  towns: readonly LatLon[];
  coversOnlyPartOfTown(point: LatLon): boolean;
  /** It only says that the event will be left to run out. */
  isLast: boolean;
}

/** A true end. An alert that only went missing from the list has none. */
export interface Ending {
  eventKey: string;
  event: string;
  reason: EndReason;
  endedAt: Instant;
  /** Whether the end applies to a place that the event covered. A cancel can be for some counties only. */
  appliesTo(point: LatLon): boolean;
}

/** An evacuation order or other local alert that staff entered. */
export interface StaffAlert extends AlertText {
  /** A new id for each edit. */
  id: string;
  eventKey: string;
  /** "Evacuation Immediate" for an order. */
  event: string;
  senderName: string;
  sent: Instant;
  expires: Instant;
  untilFurtherNotice: boolean;
  areaDesc: string;
  /** Five-digit FIPS codes. */
  counties: string[];
  geometry: Area | null;
  spanish?: AlertText;
}

/** What the orders subject has made of local messages and of staff's entries. */
interface GivenOrders {
  /** For `/status`. */
  orders: readonly Order[];
  /** Staff's orders, to list as alerts. */
  entered: StaffAlert[];
  /** The ids of local messages whose order is wholly lifted or withdrawn. They are no longer listed. */
  ended: ReadonlySet<string>;
}

/** The weather service's names for where a point in or just off Florida lies. */
interface Jurisdiction {
  /** Five-digit FIPS code. */
  county: string | undefined;
  /** Such as FLZ151. Undefined until the outlines have been fetched, like `office`. */
  forecastZone: string | undefined;
  /** Such as TBW. */
  office: string | undefined;
}

/** Everything answers from memory, as of the server's clock. */
export interface Alerts {
  /** Most urgent first, each event once. */
  at(point: LatLon): WarningAlert[];
  /** Whether `at` may lack an alert, because outlines outside Florida are missing or a record could not be read. */
  isPartialAt(point: LatLon): boolean;
  /** That of the weather service's list, but never fresh where `at` may lack an alert. */
  freshnessAt(...points: LatLon[]): Freshness;
  /** That of IPAWS, but never fresh where a message that could not be read may apply. */
  localFreshnessAt(...points: LatLon[]): Freshness;
  /** That of a source, but never fresh while a record that could not be read may apply in Florida. */
  floridaFreshness(source: 'nws' | 'emergency_mgmt'): Freshness;
  /** The end of the latest stretch of the past three days whose local messages we could not read. */
  localGapUntil(): Instant | null;
  /** False where no source warns, so that an empty list says nothing. */
  isCoveredAt(point: LatLon): boolean;
  /** How many of each source's records could not be read. */
  unread(): Record<'nws-alerts' | 'ipaws', number>;
  /** What an operator should hear of, as sentences. */
  problems(): string[];
  /** After downtime, whether this process has yet to hear from a source what has ended meanwhile. */
  isCatchingUp(source: WarningAlert['source']): boolean;
  /** Whether an event that is still shown was left out of the last list, which is fresh. */
  isMissing(eventKey: string): boolean;
  /** Most urgent first. An entry stays the same object until its message or its outlines change. */
  active(): readonly ActiveAlert[];
  /** Those of the past hour. */
  endings(): readonly Ending[];
  /** Of the weather service's list, unless local authorities' is asked for. */
  freshness(source?: WarningAlert['source']): Freshness;
  /** Whether the weather service's list is fresh and shows what was so at a time, and is not a lagging copy. */
  isListedSince(time: Instant): boolean;
  jurisdictionAt(point: LatLon): Jurisdiction;
  /** Calls `listener` in every process when `active` or `endings` may have changed. The poll awaits it. */
  onChange(listener: () => unknown): void;
  /**
   * Local authorities' messages for Florida of the last 10 days, oldest first, also those that are updated, cancelled
   * or over. The array and each message stay the same objects until they change.
   */
  localMessages(): readonly LocalMessage[];
  /**
   * Memory only, so call it in every process. `orders` and `ended` hold at once, and `entered` when it resolves.
   * It calls and awaits the `onChange` listeners only if `entered` or `ended` differ from the last.
   */
  setOrders(given: GivenOrders): Promise<void>;
  /** For `/status`. `read` gives the same array until it changes. */
  followRecovery(read: () => readonly CountyRecovery[]): void;
  /** For `/status` too. */
  followUpdates(read: () => UpdateFinder): void;
}
