import { classify } from '@storm/core/alerts/classify';
import { MINUTE, toInstant } from '@storm/core/time';
import { report } from '../../../packages/core/test/evac.mjs';
import { FRESH, NOW } from './app.tsx';

export const alertOf = (event, { damageThreat = null, ...more } = {}) => ({
  id: event,
  eventKey: event.replace(' ', '.'),
  event,
  ...classify({ event, severity: 'extreme', damageThreat }),
  damageThreat,
  source: 'nws',
  senderName: 'NWS Tampa Bay Ruskin FL',
  headline: event,
  description: 'A storm was\nnear town.',
  instruction: 'Go\nindoors.',
  spanish: null,
  sent: NOW,
  effective: NOW,
  onset: null,
  expires: toInstant(Date.parse(NOW) + 25 * MINUTE),
  untilFurtherNotice: false,
  areaDesc: 'Hillsborough',
  geometry: null,
  motion: null,
  ...more,
});

/** Answers /evac for whatever point is asked about: a quiet day in Sarasota's zone A, but for `facts`. */
export const evacOf =
  (facts) =>
  ({ query }) =>
    report({ point: { lat: Number(query.get('lat')), lon: Number(query.get('lon')) }, ...facts });

/** Adds fields, such as `orders`, to the answers of `statusOf`. */
export const statusWith =
  (more, ...rows) =>
  (request) => ({ ...statusOf(...rows)(request), ...more });

/** Answers /status from `[place, ...its alerts]` rows. */
export const statusOf =
  (...rows) =>
  ({ body }) => {
    const alerts = rows.flatMap(([, ...own]) => own);
    const locations = body.locations.map(({ lat }) => {
      const [, ...own] = rows.find(([place]) => place.lat === lat) ?? [];
      return { alerts: own.map((alert) => alerts.indexOf(alert)), approximate: [], partial: false };
    });
    return { locations, alerts, orders: [], localAlerts: 'fresh', freshness: FRESH };
  };
