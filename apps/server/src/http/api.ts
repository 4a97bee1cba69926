import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { errorHandler, HttpError } from './errors.ts';

/** Routes declare zod schemas, which validate requests and generate /openapi.json. */
export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const BODY_LIMIT_BYTES = 64 * 1024;

export async function createApi(log: Logger): Promise<Api> {
  const onError = errorHandler(log);
  // Fastify's own logger stays off: it would write addresses, and those hold coordinates.
  const api = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    forceCloseConnections: true,
    frameworkErrors: onError,
  }).withTypeProvider<ZodTypeProvider>();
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
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  return api;
}
