import { pushableOf } from '@storm/core/push/decision';
import { eventName } from '@storm/strings/alert-events';
import type { ActiveAlert, Alerts } from '../../alerts/index.ts';
import { derived } from '../../runtime/derived.ts';
import type { Standing } from '../sending/waiting.ts';

function standingOf({ alert, covers, bounds }: ActiveAlert): Standing {
  return {
    ...pushableOf(alert),
    name: (language) => eventName(alert, language),
    boxes: [bounds],
    eventAt: (place) => (covers(place) ? alert.eventKey : undefined),
  };
}

export function standingAlerts(alerts: Alerts): () => Standing[] {
  const among = derived((active: readonly ActiveAlert[]) =>
    active.filter(({ alert }) => !alert.isOrder).map(standingOf),
  );
  return () => among(alerts.active());
}
