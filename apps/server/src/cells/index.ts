import { CellsReply, type StormCell } from '@storm/core/cells/cell';
import { applyEdits, type CellEdit } from '@storm/core/cells/edits';
import { isStrong } from '@storm/core/cells/signs';
import type { EditRecords } from '@storm/core/console/edit';
import { combineFreshness, type Freshness } from '@storm/core/freshness';
import { SECOND } from '@storm/core/time';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import type { FollowsStaff } from '../runtime/staff-records.ts';
import { openDecoders } from './decoders.ts';
import { mergeCells } from './merge.ts';
import { probSevereSource } from './probsevere/source.ts';
import { stormTrackingSource } from './storm-tracking/source.ts';

export interface Cells extends FollowsStaff<EditRecords> {
  /** The current cells as the algorithms give them, before any edit. */
  detected(): readonly StormCell[];
  /** The current cells as people see them. */
  edited(): readonly StormCell[];
}

interface Picture {
  madeAt: number;
  detected: StormCell[];
  edited: StormCell[];
  replies: Record<'all' | 'strong', PreparedReply>;
}

const Query = z.object({ only: z.literal('strong').optional().describe('Leaves ordinary showers out') });

/** Cells and edits also end with time alone. */
const REMAKE_AFTER_MS = 15 * SECOND;

export async function serveCells(context: Context): Promise<Cells> {
  const { api, clock, env, sources, workers } = context;
  const decoders = openDecoders(workers);
  const probSevere = await sources.watch(probSevereSource(env, decoders));
  const tracking = await sources.watch(stormTrackingSource(env, decoders));
  let edits: readonly CellEdit[] = [];
  let picture: Picture | undefined;
  probSevere.onChange(() => (picture = undefined));
  tracking.onChange(() => (picture = undefined));

  function current(): Picture {
    const now = clock.now();
    if (picture && now - picture.madeAt < REMAKE_AFTER_MS) return picture;
    const detected = mergeCells(probSevere.value?.cells ?? [], tracking.value ?? [], now);
    const payload = applyEdits(detected, edits, now);
    const replies = {
      all: new PreparedReply(payload),
      strong: new PreparedReply({ ...payload, cells: payload.cells.filter(isStrong) }),
    };
    return (picture = { madeAt: now, detected, edited: payload.cells, replies });
  }

  /** ProbSevere covers the whole region by itself. The radars alone do not. */
  function freshness(): Freshness {
    const main = probSevere.freshness();
    return main.state === 'fresh' ? main : combineFreshness([main, tracking.freshness()]);
  }

  api.get(
    '/cells',
    {
      schema: {
        summary: 'Every tracked storm in and around Florida',
        querystring: Query,
        response: { 200: CellsReply },
      },
    },
    ({ query }, reply) => current().replies[query.only ?? 'all'].send(reply, freshness()),
  );

  return {
    detected: () => current().detected,
    edited: () => current().edited,
    readStaffRecords(records) {
      edits = records
        .all('edit')
        .filter((edit) => edit.kind === 'cell')
        .map((edit) => ({ ...edit, cellId: edit.subjectId, note: edit.note || null }));
      picture = undefined;
    },
  };
}
