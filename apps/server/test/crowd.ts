// Puts many phones straight into PostgreSQL, in the form that registering gives them.
import pg from 'pg';
import { hashOf, pack, placeRow } from '../src/push/devices/record.ts';
import { chunksOf } from '../src/push/support.ts';
import { digestOf } from '../src/runtime/digest.ts';

/** Inserts objects as rows. `columns` gives each one's SQL type. */
export async function insertRows(db, table, columns, rows) {
  const names = Object.keys(columns);
  const arrays = names.map((name, index) => `$${index + 1}::${columns[name]}[]`);
  for (const chunk of chunksOf(rows, 20_000)) {
    const values = names.map((name) => chunk.map((row) => row[name]));
    await db.query(`insert into ${table} (${names}) select * from unnest(${arrays})`, values);
  }
}

/** `phones` are `{ id, places: [{ id, name, lat, lon, prefs }] }`, and each one's token is named for its id. */
export async function storeCrowd(databaseUrl, phones, now, provider = 'expo') {
  const [timeZone, profiles] = ['America/New_York', new Map()];
  function profileOf({ prefs = {} }) {
    const json = JSON.stringify({
      provider,
      timeZone,
      mutedHazards: [],
      wakeForWarnings: false,
      prefs,
    });
    if (!profiles.has(json)) profiles.set(json, profiles.size + 1);
    return profiles.get(json);
  }
  const db = new pg.Client(databaseUrl);
  await db.connect();
  // A server that ran long enough has registered its canary under the first ids.
  await db.query('truncate push_devices, push_places, push_profiles');
  for (const chunk of chunksOf(phones, 20_000)) {
    const [devices, places] = [[], []];
    for (const phone of chunk) {
      const token = tokenOfNumber(phone.id, provider);
      const stored = phone.places.map((place, slot) => ({
        ...place,
        slot,
        timeZone,
        layer: slot ? 1 : 0,
        profile: profileOf(place),
      }));
      const record = pack({ token, language: 'en', places: stored });
      devices.push({ id: phone.id, token_hash: hashOf(token), provider, seen_at: now, record });
      places.push(...stored.map((place) => placeRow(phone.id, place)));
    }
    await insertRows(
      db,
      'push_devices',
      { id: 'int', token_hash: 'text', provider: 'text', seen_at: 'bigint', record: 'text' },
      devices,
    );
    await insertRows(db, 'push_places', { cell: 'int', place: 'bigint', entry: 'text' }, places);
  }
  const rows = [...profiles].map(([profile, id]) => ({
    id,
    profile,
    digest: digestOf(profile),
    used_at: now,
  }));
  await insertRows(
    db,
    'push_profiles',
    { id: 'int', profile: 'text', digest: 'text', used_at: 'bigint' },
    rows,
  );
  for (const table of ['push_devices', 'push_profiles']) {
    await db.query(`select setval('${table}_id_seq', max(id)) from ${table}`);
  }
  await db.query('vacuum analyze push_devices, push_places');
  await db.end();
}

const TOKENS = {
  expo: (number) => `ExponentPushToken[${number}]`,
  fcm: (number) => `fcm:${number}:APA91b${'x'.repeat(134)}`,
  apns: (number) => `apns:${number}${'f'.repeat(42)}`,
};

/** As long as a real one. */
export const tokenOfNumber = (id, provider = 'expo') => TOKENS[provider](String(id).padStart(22, '0'));
