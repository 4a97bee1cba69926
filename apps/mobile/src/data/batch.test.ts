import { fetchRead } from './batch.ts';

const JSON_TYPE = { 'content-type': 'application/json' };

/** Each route answers with how often it was asked alone. `answerBatch` takes a batch's reads. */
function serve(answerBatch) {
  const asked = [];
  globalThis.fetch = async (path: string, { body }) => {
    asked.push(path);
    if (path === '/batch') return answerBatch(JSON.parse(body).reads);
    const times = asked.filter((other) => other === path).length;
    return new Response(JSON.stringify({ times }), { headers: { ...JSON_TYPE, etag: `"${path}"` } });
  };
  return asked;
}

const read = (...paths) =>
  Promise.all(paths.map((path) => fetchRead('', path, new AbortController().signal)));
const bodies = (responses) => Promise.all(responses.map((response) => response.json()));

beforeEach(() => jest.useRealTimers());

test('reads that are renewed together share one request', async () => {
  const paths = ['/storms', '/cells', '/lightning'];
  const asked = serve((reads) => {
    expect(reads).toEqual(paths.map((path) => ({ path, etag: `"${path}"` })));
    return new Response(JSON.stringify({ parts: [{ checkedAt: 'later' }, { json: '{"new":true}' }, null] }));
  });
  await read(...paths);
  const renewed = await read(...paths);
  expect(asked).toEqual([...paths, '/batch', '/lightning']);
  expect(renewed[0].headers.get('x-freshness-checked-at')).toBe('later');
  expect(await bodies(renewed)).toEqual([{ times: 1 }, { new: true }, { times: 2 }]);
});

test('when the line breaks under a batch, each read goes alone', async () => {
  serve(() => Promise.reject(new TypeError('Network request failed')));
  await read('/radar', '/conditions');
  expect(await bodies(await read('/radar', '/conditions'))).toEqual([{ times: 2 }, { times: 2 }]);
});

test('a read with no company, and a route that no batch takes, go alone', async () => {
  const asked = serve();
  for (let round = 0; round < 2; round++) await read('/tropics', '/info');
  expect(asked).not.toContain('/batch');
});

test('after a batch with no answer in it each read goes alone, and so do the next', async () => {
  const asked = serve(() => new Response('{"parts":[null,null]}'));
  for (let round = 0; round < 2; round++) await read('/water', '/forecast');
  expect(await bodies(await read('/water', '/forecast'))).toEqual([{ times: 3 }, { times: 3 }]);
  expect(asked.filter((path) => path === '/batch')).toHaveLength(1);
});
