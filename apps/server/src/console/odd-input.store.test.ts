import { expect, test } from 'vitest';
import { testServer } from '../../test/server.ts';
import { consoleTab, signedIn, updateDraft } from '../../test/staff.ts';

const ODD_VALUES = ['', '\0', 'a\0b', '\ud800', null, -1, 1e308, [], {}, 'x'.repeat(6000)];

/** Copies of `good`, each with one part replaced by an odd value. */
function spoiled(good) {
  if (typeof good !== 'object') return ODD_VALUES;
  const withPart = (key, part) => Object.assign(structuredClone(good), { [key]: part });
  const inner = Object.entries(good).flatMap(([key, part]) => spoiled(part).map((odd) => withPart(key, odd)));
  return [...ODD_VALUES, ...inner];
}

test('no odd value in a request of the console fails the server', async () => {
  const server = await testServer();
  const ana = await signedIn(server);
  const submission = { id: 'a-bulletin-of-ana', confirmation: '', draft: updateDraft() };
  const failures = [];
  for (const [method, path, good] of [
    ['POST', '/bulletins', submission],
    ['POST', '/tests', { phoneCode: 'AAAA-BBBB-CCCC', draft: updateDraft() }],
    ['POST', '/pushes/stop', { id: submission.id }],
    ['PUT', '/edits', { kind: 'storm', subjectId: 'al142024', note: 'Wobbling.', lastsHours: 1 }],
    ['DELETE', '/edits', { id: 'storm al142024' }],
    ['POST', '/session', { username: 'ana', password: 'not her password' }],
    ['POST', '/session/link', { token: 'a-link-that-was-used' }],
  ]) {
    for (const [index, odd] of spoiled(good).entries()) {
      // Each under its own id, or all but the first would be taken for a retry.
      const body = odd?.id === submission.id ? { ...odd, id: `${odd.id}-${index}` } : odd;
      const tab = path.startsWith('/session')
        ? await consoleTab(server, { remoteAddress: `127.0.1.${index}` })
        : ana;
      const { statusCode } = await tab.call(method, path, JSON.stringify(body), {
        'content-type': 'application/json',
      });
      // A 403 or a 429 would mean that the value never reached the route.
      if (statusCode >= 500 || [403, 429].includes(statusCode)) failures.push({ statusCode, path, body });
    }
  }
  expect(failures).toEqual([]);
  await server.push.drain();
  expect((await server.get('/feeds?source=storm_center')).statusCode).toBe(200);
});
