import type { Area } from '@storm/core/geo/geometry';
import pLimit from 'p-limit';
import { areSame } from '../derived.ts';
import type { StaffAlert } from './alerts.ts';
import { newEntry, type Entry } from './ledger.ts';
import { toMessage } from './message.ts';

type Sketch = (area: Area) => Promise<Area>;

/** Evacuation zones follow every street, so a phone is sent a sketch and only matching uses the whole shape. */
async function toEntry(
  { eventKey, counties, geometry, ...given }: StaffAlert,
  sketch: Sketch,
): Promise<Entry> {
  const message = toMessage({
    alert: {
      ...given,
      geometry: geometry && (await sketch(geometry)),
      source: 'emergency_mgmt',
      severity: null,
      damageThreat: null,
      effective: given.sent,
      onset: null,
      motion: null,
      spanish: null,
    },
    series: { kind: 'single' },
    ends: null,
    references: [],
    zones: [],
    countyCodes: counties,
  });
  return { ...newEntry(message, eventKey), exactArea: geometry ?? undefined };
}

/** The alerts that staff have entered, by who handed them over. */
export class StaffEntries {
  readonly #byOwner = new Map<string, Entry[]>();
  readonly #inOrder = pLimit(1);
  readonly #sketch: Sketch;

  constructor(sketch: Sketch) {
    this.#sketch = sketch;
  }

  all(): Entry[] {
    return [...this.#byOwner.values()].flat();
  }

  /** Says whether that changed anything. */
  replace(owner: string, alerts: StaffAlert[]): Promise<boolean> {
    return this.#inOrder(async () => {
      const known = new Map(this.all().map((entry) => [entry.message.alert.id, entry]));
      const entries: Entry[] = [];
      for (const alert of alerts) entries.push(known.get(alert.id) ?? (await toEntry(alert, this.#sketch)));
      const isChanged = !areSame(this.#byOwner.get(owner) ?? [], entries);
      this.#byOwner.set(owner, entries);
      return isChanged;
    });
  }
}
