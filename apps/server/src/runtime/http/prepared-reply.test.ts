import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testContext } from '../../../test/server.ts';
import { jsonList, sharedJson } from './json-pieces.ts';
import { PreparedReply } from './prepared-reply.ts';

const FRESH = { state: 'fresh', checkedAt: '2024-10-09T20:50:00.000Z' };

const words = fc
  .tuple(fc.string({ unit: 'grapheme' }), fc.constantFrom(1, 1, 50, 9000))
  .map(([text, times]) => text.repeat(times));
const record = fc.tuple(fc.record({ name: words }), fc.record({ note: words }, { requiredKeys: [] }));
const scene = fc.record({
  plain: fc.record({ title: words, count: fc.integer() }, { requiredKeys: [] }),
  lists: fc.dictionary(fc.constantFrom('storms', 'shelters'), fc.array(record, { maxLength: 4 })),
  compression: fc.constantFrom(undefined, 'quick', 'by-piece'),
  isKeptCompressed: fc.boolean(),
});

const mapLists = (lists, change) =>
  Object.fromEntries(Object.entries(lists).map(([name, records]) => [name, change(records)]));

test('a reply that is put together from shared records reads as the plain object, compressed or not', async () => {
  const { api } = await testContext();
  let send;
  api.get('/reply', (_, reply) => send(reply));
  async function read(headers) {
    const reply = await api.inject({ url: '/reply', headers });
    return JSON.parse(reply.headers['content-encoding'] ? gunzipSync(reply.rawPayload) : reply.body);
  }

  const agrees = fc.asyncProperty(scene, async ({ plain, lists, ...options }) => {
    const written = mapLists(lists, (records) => jsonList(records.map((parts) => sharedJson(...parts))));
    const expected = mapLists(lists, (records) => records.map(([shared, own]) => ({ ...shared, ...own })));
    const prepared = new PreparedReply({ ...written, ...plain }, options);
    for (const freshness of [FRESH, undefined]) {
      send = (reply) => prepared.send(reply, freshness);
      for (const headers of [{ 'accept-encoding': 'gzip' }, {}])
        expect(await read(headers)).toEqual({ ...plain, ...expected, freshness });
    }
  });
  await fc.assert(agrees, { seed: 14, numRuns: 80 });
});
