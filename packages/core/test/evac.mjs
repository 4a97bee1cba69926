// Evacuation records for the tests of the rules, the wording and the app.
export const AT = '2024-10-09T20:50:00.000Z';

export const shelter = (name, [lon, lat], more = {}) => ({
  id: name,
  kind: 'shelter',
  name,
  geometry: { type: 'Point', coordinates: [lon, lat] },
  status: 'unknown',
  updatedAt: AT,
  ...more,
});

export const order = (more = {}) => ({
  id: 'order',
  sender: 'Sarasota County Emergency Management',
  issuedAt: '2024-10-09T14:00:00.000Z',
  text: 'Zones A and B must leave.',
  lifts: false,
  zones: ['A', 'B'],
  directives: [
    { action: 'mandatory', zone: 'A' },
    { action: 'mandatory', zone: 'B' },
  ],
  isIncident: false,
  readBy: 'rules',
  counties: ['Sarasota'],
  area: null,
  updates: [],
  cancels: false,
  expires: '2024-10-10T02:00:00.000Z',
  ...more,
});

export const SURGE = {
  result: 'in',
  decidedBy: 'warning',
  forecast: {
    coast: 'Sarasota Bay',
    lowFt: 10,
    highFt: 15,
    distanceKm: 1.9,
    stormName: 'Milton',
    advisory: '17',
  },
};

/** A quiet day in zone A on Siesta Key. */
export const report = (more = {}) => ({
  point: { lat: 27.268, lon: -82.545 },
  isCovered: true,
  county: 'Sarasota',
  nearCounties: [],
  zone: { result: 'in', zoneLetter: 'A' },
  surge: { result: 'no_forecast' },
  alerts: [],
  orders: [],
  ordersMissingBefore: null,
  order: { result: 'none_known' },
  mustShelter: false,
  shelterCalls: [],
  updates: [],
  winds: null,
  recovery: [],
  contacts: null,
  routes: [],
  shelters: [],
  sources: {
    zones: 'fresh',
    routes: 'fresh',
    closures: 'fresh',
    openShelters: 'fresh',
    orders: 'fresh',
    alerts: 'fresh',
    storms: 'fresh',
    weather: 'fresh',
  },
  freshness: { state: 'fresh', checkedAt: AT },
  ...more,
});
