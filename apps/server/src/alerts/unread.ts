// A record that we cannot read may be a warning, so no answer is fresh for the area that it may cover.
import { shareAny } from '@storm/core/share-any';
import type { Instant } from '@storm/core/time';
import { reasonOf } from '../runtime/polling/source.ts';
import type { PointZones } from '../zones/point-zones.ts';
import { floridaFipsOf, isAtSea, isInFlorida, kindOf } from '../zones/zone.ts';
import type { Message } from './message.ts';

/** As much as could be made out. With neither zones nor counties it may be for anywhere. */
export interface Unread extends Pick<Message, 'zones' | 'counties'> {
  reason: string;
  id?: string;
  expires?: Instant;
}

/** Thrown by a reader that got as far as the record's area. */
export class UnreadableError extends Error {
  readonly clues: Omit<Unread, 'reason'>;

  constructor(reason: string, clues: Omit<Unread, 'reason'>) {
    super(reason);
    this.clues = clues;
  }
}

/** Reads record by record, so that a malformed one never hides the others. */
export function readEach<Raw>(
  records: readonly Raw[],
  read: (record: Raw) => Message | undefined,
): { messages: Message[]; unread: Unread[] } {
  const unread: Unread[] = [];
  const messages = records.flatMap((record) => {
    try {
      return read(record) ?? [];
    } catch (error) {
      const clues = error instanceof UnreadableError ? error.clues : { zones: [], counties: [] };
      unread.push({ ...clues, reason: reasonOf(error) });
      return [];
    }
  });
  return { messages, unread };
}

export const isUnplaced = ({ zones, counties }: Unread): boolean => !zones.length && !counties.length;

/** Whether the record may be this message, or its update. */
export function mayStandFor(record: Unread, { alert, zones, counties }: Message): boolean {
  return (
    record.id === alert.id ||
    isUnplaced(record) ||
    shareAny(record.zones, zones) ||
    shareAny(record.counties, counties)
  );
}

/** Where a source's unread records may apply: by county in Florida, and anywhere beyond it. */
export class UnreadArea {
  readonly isEmpty: boolean;
  readonly #counties = new Set<string>();
  #allFlorida = false;
  #waters = false;
  #elsewhere = false;

  constructor(records: readonly Unread[]) {
    this.isEmpty = !records.length;
    for (const record of records) {
      const own = record.zones.filter(isInFlorida);
      const counties = [
        ...record.counties.filter((fips) => fips.startsWith('12')),
        ...own.filter((zone) => kindOf(zone) === 'county').map(floridaFipsOf),
      ];
      for (const fips of counties) this.#counties.add(fips);
      this.#allFlorida ||= isUnplaced(record) || (own.length > 0 && !counties.length);
      this.#waters ||= record.zones.some(isAtSea);
      this.#elsewhere ||=
        isUnplaced(record) ||
        own.length < record.zones.length ||
        record.counties.some((fips) => !fips.startsWith('12'));
    }
  }

  get touchesFlorida(): boolean {
    return this.#allFlorida || this.#counties.size > 0;
  }

  holds(where: PointZones): boolean {
    if (this.isEmpty) return false;
    if (!where.county) return this.#elsewhere;
    return this.#allFlorida || this.#counties.has(where.county) || (this.#waters && !where.isOnFloridaLand);
  }
}
