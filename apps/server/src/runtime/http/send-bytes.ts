import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { FastifyReply } from 'fastify';

/** On every reply. */
export const NO_SNIFFING = ['x-content-type-options', 'nosniff'] as const;

const finish = (response: ServerResponse, body: Buffer | undefined): unknown => response.end(body);

/**
 * Sends a finished reply straight to the socket, with any headers that the route has set. For cached bytes,
 * Fastify's own `send` takes a third of a request's time. Without a body the status is 304.
 */
export function sendBytes(reply: FastifyReply, headers: OutgoingHttpHeaders, body?: Buffer): undefined {
  const lines: OutgoingHttpHeaders[string][] = [NO_SNIFFING[0], NO_SNIFFING[1]];
  const routeHeaders = reply.getHeaders();
  for (const name in routeHeaders) if (!(name in headers)) lines.push(name, routeHeaders[name]);
  for (const name in headers) lines.push(name, headers[name]);
  if (body) lines.push('content-length', body.length);
  const response = reply.hijack().raw.writeHead(body ? 200 : 304, lines as string[]);
  // After the other requests of this turn. Replies that leave together wake a proxy once, not once each.
  setImmediate(finish, response, body);
}
