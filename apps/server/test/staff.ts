import { randomUUID } from 'node:crypto';
import { versionOfUpdate } from '@storm/core/console/versions';
import { addAccount } from '../src/console/staff/accounts.ts';
import { consoleTables } from '../src/console/tables.ts';

/** Calls the console's routes as its page would, with a cookie jar and the CSRF token. */
export async function consoleTab(server, { remoteAddress = '127.0.0.1', cookies = {} } = {}) {
  const tab = {
    cookies,
    csrfToken: '',
    async call(method, path, payload, headers) {
      const response = await server.api.inject({
        method,
        url: `/console/api${path}`,
        payload,
        remoteAddress,
        cookies,
        headers: { 'x-csrf-token': tab.csrfToken, ...headers },
      });
      for (const { name, value } of response.cookies) cookies[name] = value;
      if (path.startsWith('/session') && response.statusCode === 200)
        tab.csrfToken = response.json().csrfToken;
      return response;
    },
    json: async (path) => (await tab.call('GET', path)).json(),
    post: (path, payload = {}) => tab.call('POST', path, payload),
    put: (path, payload) => tab.call('PUT', path, payload),
    /** The draft as if its form had been opened just now, unless it has a basis already. */
    async opened(draft) {
      if (draft.countyFips)
        return { basis: (await tab.json(`/orders/${draft.countyFips}`)).version, ...draft };
      const update = draft.updateId && (await tab.json('/updates')).find(({ id }) => id === draft.updateId);
      return update ? { basis: versionOfUpdate(update), ...draft } : draft;
    },
    submit: async (draft, { id = randomUUID(), confirmation = '' } = {}) =>
      tab.post('/bulletins', { id, draft: await tab.opened(draft), confirmation }),
    review: async (draft) => (await tab.post('/reviews', await tab.opened(draft))).json(),
  };
  await tab.call('GET', '/session');
  return tab;
}

/** A new account, signed in by its one-time link. */
export async function signedIn(server, username = 'ana', name = 'Ana Ruiz') {
  const token = await addAccount(await consoleTables(server.store), username, name);
  const tab = await consoleTab(server);
  await tab.post('/session/link', { token });
  return tab;
}

/** A moderate update for Pinellas and Hillsborough, with a push. */
export function updateDraft({
  title = 'Bands moving in',
  body = 'Stay off the bridges.',
  content = {},
  ...rest
} = {}) {
  return {
    kind: 'update',
    content: { en: { title, body }, severity: 'moderate', ...content },
    target: { kind: 'counties', counties: ['12103', '12057'] },
    lastsHours: 6,
    push: true,
    ...rest,
  };
}

/** Silence, as a WAV file. */
export function wavClip(seconds = 1) {
  const length = 8000 * seconds;
  const header = Buffer.from(
    'RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data....',
    'latin1',
  );
  header.writeUInt32LE(36 + length, 4);
  header.writeUInt32LE(length, 40);
  return Buffer.concat([header, Buffer.alloc(length, 128)]);
}

const mailboxOf = (name) => `mailbox:${name.padEnd(16, '-')}`;

/** A phone with one place, `home`. Returns the code that its app would show. */
export async function registerPhone(server, name, point, more = {}) {
  const locations = [{ id: 'home', name: 'Home', ...point }];
  return (await server.post('/devices', { pushToken: mailboxOf(name), locations, ...more })).json().phoneCode;
}

/** Finishes sending, and gives the titles that each of these phones got since the last call, if it got any. */
export async function takePushes(server, names) {
  await server.push.drain();
  const got = {};
  for (const name of names) {
    const { messages } = (await server.post('/devices/mailbox', { pushToken: mailboxOf(name) })).json();
    if (messages.length) got[name] = messages.map(({ title }) => title);
  }
  return got;
}
