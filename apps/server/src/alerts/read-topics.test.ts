import { expect, test } from 'vitest';
import { readTopics } from './read-topics.ts';

test.each([
  ['A countywide curfew runs from 8 p.m. to 6 a.m.', 'curfew'],
  ['A curfew will begin at dusk. Boil water until further notice.', 'curfew boil-water'],
  ['The curfew remains in effect until it is lifted.', 'curfew'],
  ['There is no curfew tonight.', ''],
  ['There is no need to boil your water.', ''],
  ['Curfew\n\nThe curfew is lifted.', ''],
  ['The curfew is lifted for the mainland. The curfew on the islands goes on.', 'curfew'],
  ['The Skyway is closed in both directions.', 'bridge'],
  ['Deputies have closed the Sanibel Causeway.', 'bridge'],
  ['The bridges will be closed when winds reach 40 mph.', ''],
  ['The Cortez Bridge has reopened.', ''],
  ['Ice and tarps will be handed out at the high school.', 'supplies'],
  ['A point of distribution opens at 9 AM.', 'supplies'],
  ['Sandbags are available at the fairgrounds.', ''],
  ['Do not return to the beaches.', 're-entry'],
])('%j is about %j', (text, topics) => {
  expect(readTopics(text).inForce.join(' ')).toBe(topics);
});

test.each([
  ['Re-entry\n\nRe-entry is not yet allowed.', true],
  ['No one may return until roads are checked.', true],
  ['Once you leave, re-entry will not be allowed.', false],
  ['No re-entry without a pass.', false],
  ['Re-entry is closed on Anna Maria. Re-entry to Longboat Key begins at noon.', false],
  ['Keep your re-entry pass with you.', false],
])('%j keeps everybody out: %s', (text, keepsOut) => {
  expect(readTopics(text).keepsOut).toBe(keepsOut);
});

test('only a lifting that names no area ends what was said before', () => {
  expect(readTopics('The curfew has been lifted.').ended).toEqual(['curfew']);
  expect(readTopics('The boil water notice for Riviera Beach has been lifted.').ended).toEqual([]);
  expect(readTopics('The curfew has not been lifted.').ended).toEqual([]);
});

test.each([
  ['The Gulfport boil water notice has been lifted.', ''],
  ['St. Pete Beach: boil water notice lifted.', ''],
  ['The curfew is lifted east of US 41.', ''],
  ['The curfew is lifted tomorrow.', ''],
  ['The Sarasota curfew has ended.', ''],
  ['The precautionary boil-water advisory is no longer in effect.', 'boil-water'],
  ['The countywide curfew has been lifted, effective immediately.', 'curfew'],
  ['The curfew is lifted for the whole county.', 'curfew'],
  ['The Sarasota County curfew has ended.', 'curfew'],
])('%j ends %j for everybody', (text, topics) => {
  expect(readTopics(text, ['Sarasota']).ended.join(' ')).toBe(topics);
});
