import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

test.each([
  [{ PORT: 'eighty' }, 'PORT is not valid: expected a whole number from 0 to 65535.'],
  [{ DATABASE_URL: 'mysql://db/storms' }, 'DATABASE_URL is not valid: expected a postgres:// address'],
  [{ DATABASE_URL: 'postgres://storm:a#b@db/storms' }, 'password percent-encoded'],
  [{ LOG_LEVEL: 'INFO' }, 'LOG_LEVEL is not valid: expected one of debug, info, warn, error, silent.'],
  [{ PORT: '-0.5', PUBLIC_URL: 'storm.example.org' }, /^PORT is not valid.*\nPUBLIC_URL is not valid.*$/],
  [{ UPSTREAM_MIRROR: 'localhost:8099' }, 'UPSTREAM_MIRROR is not valid'],
  [{ CLOCK_START: '2024-10-09T20:50:00Z' }, 'CLOCK_START needs UPSTREAM_MIRROR'],
  [{ POLL_SECONDS: '1' }, 'POLL_SECONDS needs UPSTREAM_MIRROR'],
])('%o stops start-up with a line that names it', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('each mode has its own data folder, and a blank setting is unset', () => {
  expect(readSettings({ PORT: ' ' })).toMatchObject({ port: 8080, host: '127.0.0.1', dataDir: 'data/live' });
  expect(readSettings({ UPSTREAM_MIRROR: 'http://127.0.0.1:8099/' }).dataDir).toBe('data/replay');
  expect(readSettings({}, { drill: true }).dataDir).toBe('data/drill');
});
