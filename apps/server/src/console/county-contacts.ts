import { CONTACT_FIELDS, ContactsEntry, LARGEST_IMPORT_KB } from '@storm/core/console/county';
import type { CountyContacts } from '@storm/core/county/contacts';
import { toInstant } from '@storm/core/time';
import { COUNTIES, countyNamed } from '@storm/florida/counties';
import { z } from 'zod';
import type { Counties } from '../counties/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import type { StaffRecords } from './staff-records.ts';
import { accountOf } from './staff/sessions.ts';

const Entries = z.object({ entries: z.array(ContactsEntry).min(1).max(COUNTIES.length) });
const bodyLimit = LARGEST_IMPORT_KB * 2 ** 10;

function toContacts(entry: ContactsEntry, now: number): CountyContacts {
  const county = countyNamed(entry.county)?.name;
  if (!county) throw new HttpError(400, 'invalid_request', 'county: choose a Florida county');
  const filled = CONTACT_FIELDS.filter((field) => entry[field]).map((field) => [field, entry[field]]);
  return { county, ...Object.fromEntries(filled), updatedAt: toInstant(now) };
}

export function serveCountyContacts(api: Api, records: StaffRecords, clock: Clock, counties: Counties): void {
  api.get('/counties', async () => [...counties.all().values()]);

  api.put('/counties', { bodyLimit, schema: { body: Entries } }, async (request, reply) => {
    const all = request.body.entries.map((entry) => toContacts(entry, clock.now()));
    const detail = all.map(({ county, phone }) => (phone ? `${county} (${phone})` : county)).join(', ');
    await records.change(() => ({
      writes: all.map((value) => ({ kind: 'county', id: value.county, value })),
      log: { actor: accountOf(request).username, action: 'Saved county contacts', detail },
    }));
    return reply.code(204).send();
  });

  api.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    scope.post<{ Body: Buffer | undefined }>('/counties/preview', { bodyLimit }, async ({ body }) => {
      const { readSpreadsheet } = await import('../counties/read-spreadsheet.ts');
      return readSpreadsheet(body ?? Buffer.alloc(0), counties.all());
    });
  });
}
