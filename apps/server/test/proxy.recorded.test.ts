// The shipped nginx configuration, in front of three stand-ins that fail on cue.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { startProxy } from './cluster.ts';

const answer = (response) => response.end('{}');

async function cluster() {
  const asked = [];
  const processes = await Promise.all(
    [0, 1, 2].map(async () => {
      const server = createServer((request, response) => {
        asked.push(request.url);
        process.handle(response);
      });
      await once(server.listen(0, '127.0.0.1'), 'listening');
      onTestFinished(() => server.close().closeAllConnections());
      const process = { url: `http://127.0.0.1:${server.address().port}`, handle: answer };
      return process;
    }),
  );
  const proxy = await startProxy(processes);
  onTestFinished(() => proxy.stop());
  asked.length = 0;
  const makeAll = (handle) => processes.forEach((process) => (process.handle = handle));
  return { proxy, processes, asked, makeAll };
}

test('a shed read reaches the phone as it is, is tried once, and keeps no warning from being served', async () => {
  const { proxy, asked, makeAll } = await cluster();
  makeAll((response) => response.writeHead(503, { 'retry-after': 5 }).end('{}'));
  for (let count = 0; count < 6; count++) {
    const reply = await proxy.ask('/evac');
    expect([reply.status, reply.headers.get('retry-after'), asked.length]).toEqual([503, '5', count + 1]);
  }
  makeAll(answer);
  expect(await proxy.statusOf('/alerts', {})).toBe(200);
});

test('after every process has failed, as in a restart, the very next request is served', async () => {
  const { proxy, makeAll } = await cluster();
  makeAll((response) => response.destroy());
  for (let count = 0; count < 6; count++) expect(await proxy.statusOf('/alerts', {})).toBe(502);
  makeAll(answer);
  expect(await proxy.statusOf('/alerts', {})).toBe(200);
});

test.each([
  ['dies', (response) => response.destroy()],
  ['hangs', () => {}],
])('a check for warnings that meets a process which %s is answered by another', async (_, handle) => {
  const { proxy, processes } = await cluster();
  processes[0].handle = handle;
  // The app gives up after 12 seconds.
  const signal = AbortSignal.timeout(12_000);
  const check = () => proxy.statusOf('/status', { method: 'POST', body: '{}', signal });
  expect(await Promise.all(Array.from({ length: 6 }, check))).toEqual(Array(6).fill(200));
});

test('a registration that met a failure is not sent twice', async () => {
  const { proxy, asked, makeAll } = await cluster();
  makeAll((response) => response.destroy());
  expect(await proxy.statusOf('/devices', { method: 'POST', body: '{}' })).toBe(502);
  expect(asked).toEqual(['/devices']);
});
