import { EditRequest, effectOf, type Edit, type EditRecords } from '@storm/core/console/edit';
import { Basis, type Version } from '@storm/core/console/version';
import { versionOfEdit } from '@storm/core/console/versions';
import type { LatLon } from '@storm/core/geo/point';
import { HOUR, Instant, toInstant } from '@storm/core/time';
import { nearestTown } from '@storm/florida/towns';
import { formatMiles } from '@storm/strings/format';
import { z } from 'zod';
import type { Cells } from '../cells/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import type { Storms } from '../storms/index.ts';
import { requireCurrent } from './outdated.ts';
import type { Change, StaffRecords, Write } from './staff-records.ts';
import { accountOf } from './staff/sessions.ts';

interface Subjects {
  cells: Cells;
  storms: Storms;
  evac: Evac;
}

function found<Subject>(subject: Subject | undefined, message: string): Subject {
  if (subject === undefined) throw new HttpError(404, 'not_found', message);
  return subject;
}

function nameCell(cell: LatLon & { id: string }): string {
  const { town, distanceKm } = nearestTown(cell, { leastPopulation: 5000 });
  return `Cell ${cell.id}, ${formatMiles(distanceKm)} from ${town.name}`;
}

function toEdit(request: EditRequest, author: string, now: number, { cells, storms, evac }: Subjects): Edit {
  const isSubject = ({ id }: { id: string }): boolean => id === request.subjectId;
  const signature = {
    id: `${request.kind} ${request.subjectId}`,
    author,
    editedAt: toInstant(now),
    expiresAt: toInstant(now + request.lastsHours * HOUR),
  };
  switch (request.kind) {
    case 'cell': {
      const { id, lat, lon } = found(cells.detected().find(isSubject), 'That cell is no longer tracked.');
      return { ...request, ...signature, subjectName: nameCell({ id, lat, lon }), position: { lat, lon } };
    }
    case 'storm': {
      const { title } = found(storms.all().find(isSubject), 'That storm is no longer active.');
      return { ...request, ...signature, subjectName: title };
    }
    case 'status': {
      const { name, county } = found(evac.feature(request.subjectId), 'There is no such shelter or route.');
      return { ...request, ...signature, subjectName: county ? `${name}, ${county} County` : name };
    }
  }
}

const detailOf = (edit: Edit): string =>
  [edit.subjectName, effectOf(edit), edit.note].filter(Boolean).join(': ');

const removalIdOf = ({ id, editedAt }: Pick<Edit, 'id' | 'editedAt'>): string => `${id} ${editedAt}`;

function keep(kind: keyof EditRecords, id: string, edit: Edit): Write {
  return { kind, id, value: edit, keepUntil: Date.parse(edit.expiresAt) };
}

const Removal = z.object({ id: z.string(), basis: Basis });
const Restoration = z.object({ id: z.string(), editedAt: Instant });

/** Notes, tracks and statuses that staff lay over the sources. */
export function serveEdits(api: Api, records: StaffRecords, clock: Clock, subjects: Subjects): void {
  function unexpired(kind: keyof EditRecords, id: string): Edit | undefined {
    const edit = records.get(kind, id);
    return edit && Date.parse(edit.expiresAt) > clock.now() ? edit : undefined;
  }

  function put(edit: Edit, basis: Version | undefined, actor: string, action: string): Change {
    requireCurrent(basis, versionOfEdit(unexpired('edit', edit.id)), { outcome: versionOfEdit(edit) });
    return { writes: [keep('edit', edit.id, edit)], log: { actor, action, detail: detailOf(edit) } };
  }

  api.put('/edits', { schema: { body: EditRequest } }, async (request) => {
    const { username, name } = accountOf(request);
    const { basis, ...wanted } = request.body;
    const edit = toEdit(wanted, name, clock.now(), subjects);
    await records.change(() => put(edit, basis, username, 'Made an edit'));
    return edit;
  });

  api.delete('/edits', { schema: { body: Removal } }, async (request, reply) => {
    await records.change(() => {
      const edit = unexpired('edit', request.body.id);
      if (!edit) return undefined;
      requireCurrent(request.body.basis, versionOfEdit(edit));
      return {
        writes: [{ kind: 'edit', id: edit.id, value: null }, keep('removed-edit', removalIdOf(edit), edit)],
        log: { actor: accountOf(request).username, action: 'Removed an edit', detail: detailOf(edit) },
      };
    });
    return reply.code(204).send();
  });

  // It comes back as it was, with its author and its expiry, unless somebody has made another since.
  api.post('/edits/restore', { schema: { body: Restoration } }, async (request, reply) => {
    await records.change(() => {
      const edit = found(unexpired('removed-edit', removalIdOf(request.body)), 'That edit has expired.');
      return put(edit, [], accountOf(request).username, 'Restored an edit');
    });
    return reply.code(204).send();
  });

  api.get('/cells', async () => subjects.cells.detected().map((cell) => ({ ...cell, name: nameCell(cell) })));

  api.get('/features', { schema: { querystring: z.object({ q: z.string().max(100) }) } }, async ({ query }) =>
    subjects.evac.search(query.q),
  );
}
