import { addTo } from '@storm/core/group-by';
import type { Entry } from './ledger.ts';
import type { Message } from './message.ts';

const seriesOf = ({ series }: Message): string =>
  series.kind === 'single' ? series.kind : `${series.kind} ${series.name}`;

/** A source's entries, oldest first, filed so that an arrival need not read them all. */
export class EntryIndex {
  readonly all: Entry[] = [];
  readonly #bySeries = new Map<string, Entry[]>();
  readonly #byEvent = new Map<string, Entry[]>();

  constructor(entries: readonly Entry[]) {
    for (const entry of entries) this.add(entry);
  }

  add(entry: Entry): void {
    this.all.push(entry);
    addTo(this.#bySeries, seriesOf(entry.message), entry);
    addTo(this.#byEvent, entry.eventKey, entry);
  }

  inSeriesOf(message: Message): readonly Entry[] {
    return this.#bySeries.get(seriesOf(message)) ?? [];
  }

  ofEvent(eventKey: string): readonly Entry[] {
    return this.#byEvent.get(eventKey) ?? [];
  }
}
