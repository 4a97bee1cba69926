import { expect, test } from 'vitest';
import { scrub } from './scrub.ts';

test.each([
  ['GET /alerts?lat=27.95&lon=-82.46 failed', 'GET /alerts?[query] failed'],
  ['no zone at /points/27.9512,-82.4601', 'no zone at /points/[number],[number]'],
  ['bad ExponentPushToken[abc123]', 'bad [token]'],
  [`Key (token)=(${'f0'.repeat(32)}) exists`, 'Key (token)=([token]) exists'],
  ['postgres://storm:hunter2@db/storm', 'postgres://[sign-in]@db/storm'],
  ['refused by 127.0.0.1:5432 at poller.js:12:30', 'refused by 127.0.0.1:5432 at poller.js:12:30'],
])('"%s" becomes "%s"', (text, clean) => {
  expect(scrub(text)).toBe(clean);
});
