import RELEASED from '../../test/storage-0.1.0.json';

// The fixture is the phone's whole table, as release 0.1.0 wrote it. Never write it again with newer code.
const written = Object.entries(RELEASED)
  .filter(([key]) => key.includes('-doc-') && key.includes('--saved--'))
  .map(([, document]) => JSON.parse(document));

test('everything that release 0.1.0 saved opens whole', async () => {
  const sqlite = require('expo-sqlite');
  const disk = sqlite.openDatabaseSync();
  disk.execSync('CREATE TABLE kv (key TEXT PRIMARY KEY, value TEXT)');
  for (const row of Object.entries(RELEASED)) disk.runSync('INSERT INTO kv VALUES (?, ?)', ...row);
  jest.spyOn(sqlite, 'openDatabaseSync').mockReturnValue(disk);

  const preferences = require('./preferences.ts');
  const values = {
    places: require('./saved-places.ts').savedPlaces,
    checklist: require('@/features/prepare/checklist.ts').checklist,
    notifications: require('@/features/notifications/choices.ts').choices,
    registration: require('@/features/notifications/channels.ts').registered,
    'drive-destination': require('@/features/places/destination.ts').destination,
    'hurricane-warned-at': require('./weather-memory.ts').hurricaneWarned,
    server: require('./clock.ts').knownServer,
    language: preferences.language,
    onboarded: preferences.onboarded,
  };
  require('@/features/map-state/layers.ts');
  require('@/features/radar/choices.ts');
  require('@/features/radio/stations.ts');
  await require('./load.ts').loadStoredData();

  for (const [key, value] of Object.entries(values)) {
    const { json } = written.find((document) => document.key === key);
    expect({ [key]: value.get() }).toMatchObject({ [key]: JSON.parse(json) });
  }
  expect(require('jotai').getDefaultStore().get(require('./saved-value.ts').unreadAtom)).toEqual([]);
});
