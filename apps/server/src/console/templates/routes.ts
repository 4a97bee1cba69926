import {
  MOST_TEMPLATES,
  TemplateChange,
  TemplateId,
  versionOfTemplate,
  type Template,
} from '@storm/core/console/template';
import { tracedTo } from '@storm/core/console/update';
import { toInstant } from '@storm/core/time';
import { z } from 'zod';
import type { Clock } from '../../runtime/clock.ts';
import type { Api } from '../../runtime/http/api.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import { requireCurrent } from '../outdated.ts';
import type { StaffRecords } from '../staff-records.ts';
import { accountOf } from '../staff/sessions.ts';
import { STARTERS } from './starters.ts';

const params = z.object({ id: TemplateId });
/** As for a correction: three languages, the English that two of them translate, and the basis. */
const bodyLimit = 256 * 1024;

function allTemplates(records: StaffRecords): Template[] {
  const untouched = STARTERS.filter(({ id }) => !records.get('template', id));
  const stored = records.all('template').filter((template) => template !== 'removed');
  return [...untouched, ...stored].sort((a, b) => a.name.localeCompare(b.name));
}

const detailOf = ({ name, content: { en } }: Template): string => `${name}: ${en.title}: ${en.body}`;

export function serveTemplates(api: Api, records: StaffRecords, clock: Clock): void {
  const find = (id: string): Template | undefined => allTemplates(records).find((each) => each.id === id);

  api.get('/templates', async () => allTemplates(records));

  api.put(
    '/templates/:id',
    { bodyLimit, schema: { params, body: TemplateChange } },
    async (request, reply) => {
      const [{ id }, { basis, ...entry }] = [request.params, request.body];
      const { username, name } = accountOf(request);
      await records.change(() => {
        const earlier = find(id);
        const content = earlier ? tracedTo(earlier.content, entry.content) : entry.content;
        const value = { ...entry, id, content, saved: { by: name, at: toInstant(clock.now()) } };
        requireCurrent(basis, versionOfTemplate(earlier), { outcome: versionOfTemplate(value) });
        if (!earlier && allTemplates(records).length >= MOST_TEMPLATES)
          throw new HttpError(409, 'too_many', `There are ${MOST_TEMPLATES} templates. Remove one first.`);
        return {
          writes: [{ kind: 'template', id, value }],
          log: {
            actor: username,
            action: earlier ? 'Changed a template' : 'Added a template',
            detail: detailOf(value),
          },
        };
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/templates/:id',
    { bodyLimit, schema: { params, body: TemplateChange.pick({ basis: true }) } },
    async (request, reply) => {
      const { id } = request.params;
      await records.change(() => {
        const earlier = find(id);
        if (!earlier) return undefined;
        requireCurrent(request.body.basis, versionOfTemplate(earlier));
        const isStarter = STARTERS.some((starter) => starter.id === id);
        return {
          writes: [{ kind: 'template', id, value: isStarter ? 'removed' : null }],
          log: {
            actor: accountOf(request).username,
            action: 'Removed a template',
            detail: detailOf(earlier),
          },
        };
      });
      return reply.code(204).send();
    },
  );
}
