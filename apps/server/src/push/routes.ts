import { randomUUID } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import {
  MailboxReply,
  PushConfig,
  Registration,
  RegistrationReply,
  TokenRequest,
  type ProviderName,
} from '@storm/core/push/registration';
import { MINUTE, toInstant } from '@storm/core/time';
import { pushStrings } from '@storm/strings/pushes';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { readEnv, wholeNumber } from '../runtime/settings.ts';
import { defineKind } from './define.ts';
import { hashOf, phoneCodeOf } from './devices/record.ts';
import type { PushContext } from './context.ts';
import { collect } from './providers/mailbox.ts';

const BODY_LIMIT_BYTES = 32 * 1024;
const TESTS_PER_MINUTE = 3;

const tooMany = (_: unknown, { after }: { after: string }): HttpError =>
  new HttpError(429, 'too_many_requests', `Too many requests. Try again in ${after}.`);

function providerOf({ providers }: PushContext, token: string): ProviderName {
  const provider = [...providers.values()].find((candidate) => candidate.accepts(token));
  if (provider) return provider.name;
  const message =
    'pushToken: expected ExponentPushToken[...], or a token of a push service that /devices/config lists';
  throw new HttpError(400, 'invalid_request', message);
}

function routeRegistration(api: Api, pushContext: PushContext): void {
  const { devices, signals, clock } = pushContext;
  const summary = "Register a phone, or replace its token's record";
  api.post(
    '/devices',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: { summary, body: Registration, response: { 200: RegistrationReply } },
    },
    async ({ body }) => {
      await devices.save(body, providerOf(pushContext, body.pushToken));
      signals.recheck.wake();
      return { phoneCode: phoneCodeOf(body.pushToken), updatedAt: toInstant(clock.now()) };
    },
  );

  // The token is in the body, since addresses end up in the logs of proxies.
  api.delete(
    '/devices',
    { schema: { summary: 'Forget a phone and its places', body: TokenRequest } },
    async ({ body }, reply) => {
      await devices.removeToken(body.pushToken);
      return reply.code(204).send();
    },
  );

  const send = defineKind<null>(pushContext, 'test', {
    locate: () => ({}),
    word: (_about, _place, { language }) => ({
      title: pushStrings[language].testTitle,
      body: pushStrings[language].testBody,
    }),
  });
  const tooManyTests = api.createRateLimit({
    max: TESTS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: ({ body }) => hashOf((body as z.infer<typeof TokenRequest>).pushToken),
  });
  const schema = {
    summary: 'Send a test push to one phone',
    body: TokenRequest,
    response: { 202: z.object({ alertId: z.string() }) },
  };
  api.post('/devices/test', { schema }, async (request, reply) => {
    const phoneCode = hashOf(request.body.pushToken);
    if ((await devices.find(phoneCode)) === undefined)
      throw new HttpError(404, 'not_registered', 'pushToken: register this phone first');
    const limit = await tooManyTests(request);
    if (!limit.isAllowed && limit.isExceeded) throw tooMany(request, { after: 'a minute' });
    const alertId = `test:${randomUUID()}`;
    await send({ id: alertId, about: null, label: 'Test', thread: 'test', to: { phoneCode } });
    return reply.code(202).send({ alertId });
  });
}

export async function routeDevices({ api, env }: Context, pushContext: PushContext): Promise<void> {
  const { providers, webPushKeys, settings, db, clock } = pushContext;
  // A carrier can put ten thousand phones behind one address, and a storm makes them all register at once.
  const { REGISTRATIONS_PER_MINUTE } = readEnv(env, {
    REGISTRATIONS_PER_MINUTE: wholeNumber(1, 100_000_000).default(30_000),
  });
  await api.register(async (scope) => {
    await scope.register(rateLimit, {
      max: REGISTRATIONS_PER_MINUTE,
      timeWindow: MINUTE,
      errorResponseBuilder: tooMany,
    });
    routeRegistration(scope as Api, pushContext);
  });

  const hasMailboxes = settings.mode !== 'live';
  const offered = [...providers.keys()].filter((name) =>
    name === 'mailbox' ? hasMailboxes : settings.mode !== 'drill',
  );
  let config: PreparedReply | undefined;
  async function prepareConfig(): Promise<PreparedReply> {
    const { publicKey: webPushKey } = await webPushKeys().catch(() => {
      throw new HttpError(503, 'busy', 'The database cannot be reached. Try again shortly.', {
        retryAfterSeconds: 5,
      });
    });
    return new PreparedReply({ providers: offered, webPushKey } satisfies PushConfig, { sharedSeconds: 60 });
  }
  api.get(
    '/devices/config',
    { schema: { summary: 'How a phone can be reached', response: { 200: PushConfig } } },
    async (_, reply) => (config ??= await prepareConfig()).send(reply),
  );

  if (!hasMailboxes) return;
  const schema = {
    summary: 'Collect pushes in a drill or a replay',
    body: TokenRequest,
    response: { 200: MailboxReply },
  };
  api.post('/devices/mailbox', { schema }, async ({ body }) => ({
    messages: await collect(db, body.pushToken, clock.now()),
  }));
}
