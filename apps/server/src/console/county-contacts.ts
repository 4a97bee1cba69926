import {
  CONTACT_FIELDS,
  ContactsChange,
  LARGEST_IMPORT_KB,
  type ContactsEntry,
  type ImportPreview,
} from '@storm/core/console/county';
import type { Version } from '@storm/core/console/version';
import { versionOfContacts } from '@storm/core/console/versions';
import type { CountyContacts } from '@storm/core/county/contacts';
import { toInstant } from '@storm/core/time';
import { COUNTIES, countyNamed } from '@storm/florida/counties';
import { z } from 'zod';
import type { Counties } from '../counties/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import { requireCurrent } from './outdated.ts';
import type { StaffRecords } from './staff-records.ts';
import { accountOf } from './staff/sessions.ts';

const Entries = z.object({ entries: z.array(ContactsChange).min(1).max(COUNTIES.length) });
const bodyLimit = LARGEST_IMPORT_KB * 2 ** 10;

function toContacts(entry: ContactsEntry, now: number): CountyContacts {
  const county = countyNamed(entry.county)?.name;
  if (!county) throw new HttpError(400, 'invalid_request', 'county: choose a Florida county');
  const filled = CONTACT_FIELDS.filter((field) => entry[field]).map((field) => [field, entry[field]]);
  return { county, ...Object.fromEntries(filled), updatedAt: toInstant(now) };
}

export function serveCountyContacts(api: Api, records: StaffRecords, clock: Clock, counties: Counties): void {
  const presentOf = ({ county }: { county: string }): Version =>
    versionOfContacts(counties.all().get(county));

  api.get('/counties', async () => [...counties.all().values()]);

  api.put('/counties', { bodyLimit, schema: { body: Entries } }, async (request, reply) => {
    const { entries } = request.body;
    const all = entries.map((entry) => toContacts(entry, clock.now()));
    const detail = all.map(({ county, phone }) => (phone ? `${county} (${phone})` : county)).join(', ');
    await records.change(() => {
      const basis = entries.flatMap((entry) => entry.basis ?? []);
      requireCurrent(basis, all.flatMap(presentOf), { outcome: all.flatMap(versionOfContacts) });
      return {
        writes: all.map((value) => ({ kind: 'county', id: value.county, value })),
        log: { actor: accountOf(request).username, action: 'Saved county contacts', detail },
      };
    });
    return reply.code(204).send();
  });

  api.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    scope.post<{ Body: Buffer | undefined }>(
      '/counties/preview',
      { bodyLimit },
      async ({ body }): Promise<ImportPreview> => {
        const { readSpreadsheet } = await import('../counties/read-spreadsheet.ts');
        const preview = readSpreadsheet(body ?? Buffer.alloc(0), counties.all());
        for (const { entry } of preview.changes) entry.basis = presentOf(entry);
        return preview;
      },
    );
  });
}
