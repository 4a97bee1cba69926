import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * A loopback mirror that a test fills itself. `serve('HOST/PATH', answer)` covers every address that starts so,
 * the longest first. An answer is JSON, text, bytes, or `(request, response) =>` one of those; a function that
 * returns nothing answers for itself. `limit(HOST, perSecond)` plays a rate limit, and lists what it `refused`.
 */
export async function testMirror() {
  const answers = new Map();
  const [requests, refused] = [[], []];
  const limits = new Map();

  /** A bucket that holds one second's worth. Whoever empties it is shut out for 5 s. */
  function isOverLimit(host) {
    const [limit, now] = [limits.get(host), performance.now()];
    if (!limit) return false;
    if (now < limit.shutUntil) return true;
    limit.left = Math.min(limit.perSecond, limit.left + ((now - limit.at) * limit.perSecond) / 1000) - 1;
    limit.at = now;
    if (limit.left < 0) limit.shutUntil = now + 5000;
    return limit.left < 0;
  }

  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, 'http://mirror');
    const address = decodeURIComponent(url.pathname.slice(1));
    const { method, headers } = incoming;
    const request = { method, address, query: url.searchParams, headers, body: await buffer(incoming) };
    requests.push(request);
    if (isOverLimit(address.split('/')[0])) {
      refused.push(request);
      return response.writeHead(429, { 'retry-after': '5' }).end();
    }
    const [prefix] = [...answers.keys()]
      .filter((key) => address.startsWith(key))
      .sort((a, b) => b.length - a.length);
    if (prefix === undefined) return response.writeHead(404).end();
    const given = answers.get(prefix);
    const answer = typeof given === 'function' ? await given(request, response) : given;
    if (answer === undefined || answer === response) return;
    response.end(
      typeof answer === 'string' || answer instanceof Uint8Array ? answer : JSON.stringify(answer),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    refused,
    limit: (host, perSecond) => void limits.set(host, { perSecond, left: perSecond, at: 0, shutUntil: 0 }),
    serve: (prefix, answer) => void answers.set(prefix, answer),
    fail: (prefix, status = 500, body = '', headers = {}) =>
      void answers.set(prefix, (_, response) => response.writeHead(status, headers).end(body)),
  };
}
