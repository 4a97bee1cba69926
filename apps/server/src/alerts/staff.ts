import type { StaffAlert } from './alerts.ts';
import { newEntry, type Entry } from './ledger.ts';
import { toMessage } from './message.ts';

export function staffEntry({ eventKey, counties, ...given }: StaffAlert): Entry {
  const message = toMessage({
    alert: {
      ...given,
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
  return newEntry(message, eventKey);
}
