const city = (name, lat, lon, county, timeZone = 'America/New_York') => ({
  id: name.toLowerCase().replaceAll(' ', '-'),
  name,
  lat,
  lon,
  county,
  timeZone,
  kind: 'city',
  isCurrentGps: false,
  isActive: false,
  createdAt: '2024-10-01T12:00:00.000Z',
  locatedAt: '2024-10-01T12:00:00.000Z',
});

export const TAMPA = city('Tampa', 27.95, -82.46, 'Hillsborough');
export const ORLANDO = city('Orlando', 28.54, -81.38, 'Orange');
export const PENSACOLA = city('Pensacola', 30.42, -87.22, 'Escambia', 'America/Chicago');
export const SIESTA_KEY = { ...city('Siesta Key', 27.26785, -82.54526, 'Sarasota'), kind: 'pin' };

export const locatedAt = (place, more) => ({ ...place, id: 'gps', kind: 'gps', isCurrentGps: true, ...more });

/** The saved values of someone who is past onboarding. The first place is the active one. */
export function savedWith({ places = [TAMPA], saved = {} } = {}) {
  const withActive = places.map((place, index) => ({ ...place, isActive: index === 0 }));
  const values = { ...(places.length && { onboarded: true, places: withActive }), ...saved };
  return Object.entries(values).map(([key, value]) => ({ key, json: JSON.stringify(value), stamp: 0 }));
}
