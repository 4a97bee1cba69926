import { classify } from '@storm/core/alerts/classify';
import type { Area } from '@storm/core/geo/geometry';
import pLimit from 'p-limit';
import { areSame } from '../runtime/derived.ts';
import type { StaffAlert } from './alerts.ts';
import { newEntry, type Entry } from './ledger.ts';
import { areaOfCodes, type Message } from './message.ts';

type Sketch = (area: Area) => Promise<Area>;

/** Evacuation zones follow every street, so a phone is sent a sketch and only matching uses the whole shape. */
async function toEntry(
  { eventKey, counties, geometry, ...given }: StaffAlert,
  sketch: Sketch,
): Promise<Entry> {
  const message: Message = {
    alert: {
      ...given,
      ...classify({ event: given.event, severity: null, damageThreat: null }),
      geometry: geometry && (await sketch(geometry)),
      source: 'emergency_mgmt',
      isOrder: true,
      damageThreat: null,
      effective: given.sent,
      onset: null,
      motion: null,
      spanish: given.spanish ?? null,
    },
    digest: given.id,
    series: { kind: 'single' },
    ends: null,
    references: [],
    ...areaOfCodes({ zones: [], countyCodes: counties }),
  };
  return { ...newEntry(message, eventKey), exactArea: geometry ?? undefined };
}

/** The orders that staff have entered, as alerts. */
export class StaffEntries {
  all: Entry[] = [];
  readonly #inOrder = pLimit(1);
  readonly #sketch: Sketch;

  constructor(sketch: Sketch) {
    this.#sketch = sketch;
  }

  /** Says whether that changed anything. */
  replace(alerts: StaffAlert[]): Promise<boolean> {
    return this.#inOrder(async () => {
      const before = this.all;
      const known = new Map(before.map((entry) => [entry.message.alert.id, entry]));
      const entries: Entry[] = [];
      for (const alert of alerts) entries.push(known.get(alert.id) ?? (await toEntry(alert, this.#sketch)));
      this.all = entries;
      return !areSame(before, entries);
    });
  }
}
