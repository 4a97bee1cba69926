import { byUrgency, type WarningAlert } from '@storm/core/alerts/alert';
import type { SavedLocation } from '@storm/core/places/place';
import { besideOrders } from '@storm/core/situation/known';
import { useState } from 'react';
import { useStatus, type PlaceAlerts } from '@/features/alerts/status.ts';

/** For each place, the highest threat of each event that the reader has seen. */
type Seen = Record<string, Record<string, number>>;

export interface NewWarning {
  place: SavedLocation;
  alert: WarningAlert;
  /** The reader knew of it, and it has got worse. */
  escalated: boolean;
}

function withSeen(seen: Seen, warnings: NewWarning[]): Seen {
  const next = { ...seen };
  for (const { place, alert } of warnings)
    next[place.id] = { ...next[place.id], [alert.eventKey]: alert.threat };
  return next;
}

const threatsOf = ({ alerts }: PlaceAlerts): Seen[string] =>
  Object.fromEntries(alerts.map(({ eventKey, threat }) => [eventKey, threat]));

/** Warnings that have reached a place, or got worse, since the first answer shown for it. Most urgent first. */
export function useNewWarnings(): { warnings: NewWarning[]; markSeen(warnings: NewWarning[]): void } {
  const { places } = useStatus();
  const [seen, setSeen] = useState<Seen>({});
  const firstAnswers = places.filter(({ place, freshness }) => freshness.checkedAt && !seen[place.id]);
  if (firstAnswers.length) {
    setSeen({ ...seen, ...Object.fromEntries(firstAnswers.map((each) => [each.place.id, threatsOf(each)])) });
  }

  const warnings = places.flatMap(({ place, alerts, status }) =>
    // An order's message goes to its whole county, and is news only through the place's situation.
    besideOrders(alerts, status?.orders ?? []).flatMap((alert): NewWarning[] => {
      const known = seen[place.id]?.[alert.eventKey];
      const isWarning = alert.level === 'warning' || alert.level === 'emergency';
      const isNew = seen[place.id] && alert.threat > (known ?? -1);
      return isWarning && isNew ? [{ place, alert, escalated: known !== undefined }] : [];
    }),
  );
  return {
    warnings: warnings.sort((a, b) => byUrgency(a.alert, b.alert)),
    markSeen: (those) => setSeen((before) => withSeen(before, those)),
  };
}
