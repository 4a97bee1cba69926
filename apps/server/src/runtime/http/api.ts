import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import swagger from '@fastify/swagger';
import { MINUTE, SECOND } from '@storm/core/time';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { readEnv, wholeNumber } from '../settings.ts';
import { noteNewConnection } from '../time-slice.ts';
import { errorHandler, HttpError, refuseUnreadable } from './errors.ts';
import { putWarningsFirst } from './overload.ts';
import { limitRequests, USUAL_REQUESTS_PER_SECOND } from './rate-limit.ts';
import { routeOf, Traffic } from './traffic.ts';

declare module 'fastify' {
  interface FastifyInstance {
    traffic: Traffic;
  }
}

/** Routes declare zod schemas, which validate requests and generate /openapi.json. */
export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
/** Longer than the shipped proxy keeps an idle connection. A busy process is slow to accept new ones. */
const PROXY_IDLE_MS = 31 * MINUTE;

const Proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);

const SETTINGS = {
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(/[\s,]+/))
    .refine(
      (proxies) => proxies.every((proxy) => Proxy.safeParse(proxy).success),
      'expected addresses, ranges, "loopback" or "uniquelocal"',
    )
    .optional(),
  REQUESTS_PER_SECOND: wholeNumber(1, 1_000_000).default(USUAL_REQUESTS_PER_SECOND),
};

export async function createApi({ log, env, clock }: Pick<Context, 'log' | 'env' | 'clock'>): Promise<Api> {
  const { TRUST_PROXY, REQUESTS_PER_SECOND } = readEnv(env, SETTINGS);
  const traffic = new Traffic(log, clock);
  const onError = errorHandler(log, traffic);
  // Fastify's own logger stays off: it would write addresses, and those hold coordinates.
  const api = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: TRUST_PROXY,
    ...(TRUST_PROXY && { keepAliveTimeout: PROXY_IDLE_MS }),
    frameworkErrors: onError,
    clientErrorHandler: refuseUnreadable,
  }).withTypeProvider<ZodTypeProvider>();
  api.server.on('connection', noteNewConnection);
  api.addHook('onSend', (_, reply, payload, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done(null, payload);
  });
  api.decorate('traffic', traffic);
  api.addHook('onRequest', (request, _, done) => {
    traffic.noteIfProxyIsUntrusted(request);
    done();
  });
  api.addHook('onResponse', (request, reply, done) => {
    traffic.latency.observe({ method: request.method, route: routeOf(request) }, reply.elapsedTime / SECOND);
    done();
  });
  api.addHook('onRequest', limitRequests(REQUESTS_PER_SECOND, clock));
  await putWarningsFirst(api, clock);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(onError);
  api.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is no such route. /openapi.json lists them.');
  });
  await api.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Storm Radar Alert', version: '1' } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  api.get('/openapi.json', { config: { isCostly: true }, schema: { hide: true } }, () => api.swagger());
  return api;
}
