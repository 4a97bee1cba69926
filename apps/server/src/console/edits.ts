import { EditRequest, effectOf, type Edit } from '@storm/core/console/edit';
import type { LatLon } from '@storm/core/geo/point';
import { HOUR, toInstant } from '@storm/core/time';
import { nearestTown } from '@storm/florida/towns';
import { formatMiles } from '@storm/strings/format';
import { z } from 'zod';
import type { Cells } from '../cells/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import type { Storms } from '../storms/index.ts';
import type { StaffRecords } from './staff-records.ts';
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

/** Notes, tracks and statuses that staff lay over the sources. */
export function serveEdits(api: Api, records: StaffRecords, clock: Clock, subjects: Subjects): void {
  api.put('/edits', { schema: { body: EditRequest } }, async (request) => {
    const { username, name } = accountOf(request);
    const edit = toEdit(request.body, name, clock.now(), subjects);
    await records.change(() => ({
      writes: [{ kind: 'edit', id: edit.id, value: edit, keepUntil: Date.parse(edit.expiresAt) }],
      log: { actor: username, action: 'Made an edit', detail: detailOf(edit) },
    }));
    return edit;
  });

  api.delete('/edits', { schema: { body: z.object({ id: z.string() }) } }, async (request, reply) => {
    await records.change(() => {
      const edit = records.get('edit', request.body.id);
      if (!edit) return undefined;
      return {
        writes: [{ kind: 'edit', id: edit.id, value: null }],
        log: { actor: accountOf(request).username, action: 'Removed an edit', detail: detailOf(edit) },
      };
    });
    return reply.code(204).send();
  });

  api.get('/cells', async () => subjects.cells.detected().map((cell) => ({ ...cell, name: nameCell(cell) })));

  api.get('/features', { schema: { querystring: z.object({ q: z.string().max(100) }) } }, async ({ query }) =>
    subjects.evac.search(query.q),
  );
}
