import { expect, test } from 'vitest';
import { alertServer, feature } from '../../test/alerts.ts';
import { testServer } from '../../test/server.ts';

test('with every source down the page says so, never that all is clear, and still gives the frequency', async () => {
  const { body, headers } = await (await testServer()).get('/text?q=tampa, fl');
  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  expect(body).toContain('<h1>Tampa, Hillsborough County</h1>');
  expect(body.match(/Could not check\. The source is not answering\./g)).toHaveLength(2);
  expect(body).not.toMatch(/No watch or warning|No Atlantic storm|Outside|No active surge/);
  expect(body).toContain('Tune to 89.7 FM');
});

test("while another state's outlines are missing, a point there is not told that it has no warning", async () => {
  const server = await alertServer();
  await server.list([feature({ event: 'Tornado Watch', geocode: { UGC: ['GAC121'] } })]);
  const { body } = await server.get('/text?lat=33.75&lon=-84.39');
  expect(body).toContain('still loading');
  expect(body).not.toContain('No watch or warning');
  expect((await server.get('/text?q=Tampa')).body).toContain('No watch or warning');
});

test("what someone types stays text, and the browser's language is followed", async () => {
  const { body } = await (
    await testServer()
  ).get(`/text?q=${encodeURIComponent('"><script>x')}`, { 'accept-language': 'es-US,en;q=0.5' });
  expect(body).toContain('Ningún lugar de Florida coincide con &quot;&quot;&gt;&lt;script&gt;x&quot;');
  expect(body).not.toContain('<script');
});
