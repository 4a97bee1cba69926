// A small weather service for tests: two made-up zones side by side on Tampa Bay, and a builder of alerts.
import { MINUTE, toInstant } from '@storm/core/time';
import { testMirror } from './mirror.ts';
import { testServer } from './server.ts';

export const NOW = Date.parse('2024-10-09T20:50:00Z');
export const at = (minutes) => toInstant(NOW + minutes * MINUTE);

export const box = (west, south, east, north) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});

export const OUTLINES = {
  'forecast/FLZ151': box(-82.6, 27.7, -82.35, 28.17),
  'forecast/FLZ251': box(-82.35, 27.7, -82.06, 28.17),
  'forecast/FLZ024': box(-82, 30.5, -81.5, 30.7),
  'county/FLC057': box(-82.6, 27.7, -82.06, 28.17),
  'county/FLC105': box(-82.06, 27.7, -81.5, 28.17),
  'fire/FLZ151': box(-82.35, 27.7, -82.06, 28.17),
  'forecast/GAZ033': box(-84.6, 33.6, -84.2, 34),
};

let count = 0;

/** A feature of the alert list. `vtec` is like "NEW.KTBW.TO.W.0001"; times are minutes from NOW. */
export function feature({
  event = 'Tornado Warning',
  vtec,
  zones = ['FLC057'],
  geometry = null,
  sent = 0,
  ends = 45,
  replaces = [],
  parameters,
  ...properties
} = {}) {
  const end = ends === null ? '000000T0000Z' : '241009T2135Z';
  return {
    geometry,
    properties: {
      id: `urn:test:${++count}`,
      event,
      status: 'Actual',
      messageType: 'Alert',
      severity: 'Severe',
      senderName: 'NWS Tampa Bay Ruskin FL',
      headline: event,
      description: 'Made up.',
      areaDesc: 'Hillsborough',
      sent: at(sent),
      effective: at(sent),
      expires: at(ends ?? 480),
      ends: ends === null ? null : at(ends),
      geocode: { UGC: zones, SAME: ['012057'] },
      references: replaces.map((earlier) => ({ identifier: earlier.properties.id })),
      parameters: { ...(vtec && { VTEC: [`/O.${vtec}.000000T0000Z-${end}/`] }), ...parameters },
      ...properties,
    },
  };
}

export const IPAWS = 'apps.fema.gov/IPAWSOPEN_EAS_SERVICE/rest/public/recent';
export const ACTIVE = 'api.weather.gov/alerts/active';

/** A server behind that weather service. `list(features)` and `ipaws(...alerts)` each serve and poll once. */
export async function alertServer({ outlines = true, ...given } = {}) {
  const mirror = await testMirror();
  mirror.serve('api.weather.gov/zones/', ({ address }, response) => {
    const key = address.replace('api.weather.gov/zones/', '');
    if (key in OUTLINES) return { geometry: OUTLINES[key], properties: { cwa: ['TBW'] } };
    const listed = Object.keys(OUTLINES).filter((known) => known.startsWith(`${key}/FL`));
    if (!listed.length) return response.writeHead(404).end();
    return { features: listed.map((known) => ({ properties: { id: known.split('/')[1] } })) };
  });
  mirror.serve('api.weather.gov/alerts', { features: [] });
  const server = await testServer({ mirror: mirror.url, ...given });
  if (outlines) await server.sources.poll('nws-zones');
  return {
    ...server,
    mirror,
    eventsAt: (point) => server.alerts.at(point).map(({ event }) => event),
    async list(features, updated = toInstant(server.clock.now())) {
      mirror.serve(ACTIVE, { features, updated });
      await server.sources.poll('nws-alerts');
    },
    async ipaws(...alerts) {
      mirror.serve(
        IPAWS,
        `<ns1:alerts xmlns:ns1="http://gov.fema.ipaws.services/feed">${alerts.join('')}</ns1:alerts>`,
      );
      await server.sources.poll('ipaws');
    },
  };
}
