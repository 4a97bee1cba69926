// Phones, and a weather service that a test writes the warnings for.
import { MINUTE } from '@storm/core/time';
import { testMirror } from './mirror.ts';
import { playExpo } from './push-providers.ts';
import { testServer } from './server.ts';

export const TAMPA = { id: 'tampa', name: 'Tampa', lat: 27.95, lon: -82.46 };
export const ORLANDO = { id: 'orlando', name: 'Orlando', lat: 28.54, lon: -81.38 };

export const tokenOf = (name) => `ExponentPushToken[${name}]`;
export const nameOf = (token) => token.slice('ExponentPushToken['.length, -1);

export function boxAround({ lat, lon }, degrees = 0.1) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return { type: 'Polygon', coordinates: [corners.map(([x, y]) => [lon + x * degrees, lat + y * degrees])] };
}

const EVENTS = {
  'TO.W': ['Tornado Warning', 'Extreme'],
  'TO.A': ['Tornado Watch', 'Extreme'],
  'SV.W': ['Severe Thunderstorm Warning', 'Severe'],
  'FF.W': ['Flash Flood Warning', 'Severe'],
  'HU.W': ['Hurricane Warning', 'Extreme'],
  'TR.W': ['Tropical Storm Warning', 'Severe'],
  'FA.A': ['Flood Watch', 'Severe'],
  'FA.Y': ['Flood Advisory', 'Minor'],
  'HT.Y': ['Heat Advisory', 'Moderate'],
  'RP.S': ['Rip Current Statement', 'Moderate'],
};

let messages = 0;

/** A feature of api.weather.gov's list. `code` is a VTEC phenomenon and significance, such as "TO.W". */
export function nwsAlert(code, now, given = {}) {
  const { action = 'NEW', number = 1, minutes = 45, geometry = boxAround(TAMPA), zones = ['FLC057'] } = given;
  const [event, severity] = EVENTS[code];
  const [sent, ends] = [now, now + minutes * MINUTE].map((time) => new Date(time).toISOString());
  const vtecTime = (time) => `${time.slice(2, 16).replace(/[-:]/g, '')}Z`;
  const vtec = `/O.${action}.KTBW.${code}.${String(number).padStart(4, '0')}.${vtecTime(sent)}-${vtecTime(ends)}/`;
  const properties = {
    id: `urn:oid:test.${++messages}`,
    event,
    severity,
    status: 'Actual',
    sent,
    effective: sent,
    expires: ends,
    ends,
    headline: event,
    geocode: { UGC: zones },
    references: (given.replaces ?? []).map((earlier) => ({ identifier: earlier.properties.id })),
    parameters: { VTEC: [vtec], ...given.parameters },
  };
  return { geometry, properties };
}

/**
 * A server with Expo's service on its mirror. `delivered()` finishes the sending and gives the new pushes, each with
 * its phone's name. Takes `testServer`'s options, and an earlier result as `after` to play a restart.
 */
export async function pushServer({ after, ...given } = {}) {
  const mirror = after?.mirror ?? (await testMirror());
  const expo = after?.expo ?? playExpo(mirror, given.expo);
  const env = { EXPO_PUSHES_PER_SECOND: '1000000', ...given.env };
  const server = await testServer({ clock: after?.clock, ...given, env, mirror: mirror.url });
  const serveList = (features) => mirror.serve('api.weather.gov/alerts/active', { features });
  return {
    ...server,
    mirror,
    expo,
    serveList,
    alert: (code, options) => nwsAlert(code, server.clock.now(), options),
    async register(name, locations = [TAMPA], more = {}) {
      const reply = await server.post('/devices', { pushToken: tokenOf(name), locations, ...more });
      if (reply.statusCode !== 200) throw new Error(reply.body);
      return reply.json();
    },
    async delivered() {
      await server.push.drain();
      return expo.accepted.splice(0).map((push) => ({ phone: nameOf(push.to), ...push }));
    },
    /** Moves the clock on, polls this list and gives the pushes that follow. */
    async issue(features, { afterMinutes = 0 } = {}) {
      server.clock.advance(afterMinutes * MINUTE);
      serveList(features);
      await server.sources.poll('nws-alerts');
      return this.delivered();
    },
  };
}

/** "ana: Tornado Warning: Tampa" for each push. */
export const titles = (pushes) => pushes.map(({ phone, title }) => `${phone}: ${title}`);
