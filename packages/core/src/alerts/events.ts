import { byUrgency, type WarningAlert } from './alert.ts';

/** An event's message for one place. Its text and times can differ from zone to zone. */
export interface Covered<Place> {
  place: Place;
  alert: WarningAlert;
}

/** Each event once, the most urgent first, with every place that it covers. The place where it is worst leads. */
export function eventsOver<Place>(
  places: readonly { place: Place; alerts: WarningAlert[] }[],
): Covered<Place>[][] {
  const all = places.flatMap(({ place, alerts }) => alerts.map((alert) => ({ place, alert })));
  const keys = new Set(
    [...all].sort((a, b) => byUrgency(a.alert, b.alert)).map(({ alert }) => alert.eventKey),
  );
  return [...keys].map((key) =>
    all.filter(({ alert }) => alert.eventKey === key).sort((a, b) => b.alert.threat - a.alert.threat),
  );
}
