import { randomUUID } from 'node:crypto';
import { MINUTE } from '@storm/core/time';

export const TAMPA = { id: 'tampa', name: 'Tampa', lat: 27.95, lon: -82.46 };
export const ORLANDO = { id: 'orlando', name: 'Orlando', lat: 28.54, lon: -81.38 };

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
  'SS.W': ['Storm Surge Warning', 'Extreme'],
  'TR.W': ['Tropical Storm Warning', 'Severe'],
  'FA.A': ['Flood Watch', 'Severe'],
  'FA.Y': ['Flood Advisory', 'Minor'],
  'HT.Y': ['Heat Advisory', 'Moderate'],
  'RP.S': ['Rip Current Statement', 'Moderate'],
};

/** A feature of api.weather.gov's list. `code` is a VTEC phenomenon and significance, such as "TO.W". */
export function nwsAlert(code, now, given = {}) {
  const { action = 'NEW', number = 1, minutes = 45, geometry = boxAround(TAMPA), zones = ['FLC057'] } = given;
  const [event, severity] = EVENTS[code];
  const [sent, ends] = [now, now + minutes * MINUTE].map((time) => new Date(time).toISOString());
  const vtecTime = (time) => `${time.slice(2, 16).replace(/[-:]/g, '')}Z`;
  const vtec = `/O.${action}.KTBW.${code}.${String(number).padStart(4, '0')}.${vtecTime(sent)}-${vtecTime(ends)}/`;
  const properties = {
    id: `urn:uuid:${randomUUID()}`,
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
