import {
  BulletinId,
  Confirmation,
  Draft,
  Submission,
  TestSend,
  type Bulletin,
} from '@storm/core/console/bulletin';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../../runtime/http/api.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import { audit } from '../audit.ts';
import { changeAccount } from '../staff/accounts.ts';
import { accountOf } from '../staff/sessions.ts';
import type { Db } from '../tables.ts';
import type { PushGateway } from './gateway.ts';
import type { Publisher } from './publisher.ts';

/** Room for the longest text in three languages and its basis, even if all of it were emoji. */
const bodyLimit = 256 * 1024;
const params = z.object({ id: BulletinId });

function personOf(request: FastifyRequest): Bulletin['author'] {
  const { username, name } = accountOf(request);
  return { username, name };
}

export function serveBulletins(api: Api, db: Db, publisher: Publisher, gateway: PushGateway): void {
  api.post('/reviews', { bodyLimit, schema: { body: Draft } }, (request) =>
    publisher.review(request.body, personOf(request)),
  );

  api.post('/tests', { bodyLimit, schema: { body: TestSend } }, async (request, reply) => {
    const [{ draft, phoneCode }, person] = [request.body, personOf(request)];
    const {
      pushes: [push],
      summary,
    } = await publisher.plan(draft, person);
    if (!push)
      throw new HttpError(400, 'no_push', 'This goes to the feed alone, so there is no push to test.');
    await gateway.sendTest(push, phoneCode);
    await changeAccount(db, person.username, { test_phone: phoneCode });
    await audit(db, person.username, 'Sent a test to one phone', summary);
    return reply.code(204).send();
  });

  api.post('/bulletins', { bodyLimit, schema: { body: Submission } }, (request) =>
    publisher.submit(request.body, personOf(request)),
  );
  api.post('/bulletins/:id/approve', { schema: { params, body: Confirmation } }, (request) =>
    publisher.approve(request.params.id, request.body.confirmation, personOf(request)),
  );
  api.post('/bulletins/:id/decline', { schema: { params } }, (request) =>
    publisher.decline(request.params.id, personOf(request)),
  );
}
