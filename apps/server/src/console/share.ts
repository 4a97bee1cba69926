import type { Update } from '@storm/core/console/update';
import type { StormCenterUpdate } from '@storm/core/feeds/item';
import type { Cells } from '../cells/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Feeds } from '../feeds/index.ts';
import type { Orders } from '../orders/index.ts';
import type { Storms } from '../storms/index.ts';
import { latestUpdates, type StaffBoard } from './records.ts';

export interface Audiences {
  cells: Cells;
  storms: Storms;
  evac: Evac;
  orders: Orders;
  feeds: Feeds;
}

function toFeedUpdate(update: Update): StormCenterUpdate {
  const { id, content, areaDesc, author, publishedAt, expiresAt, correctedAt, retraction } = update;
  const { en, es, ht, severity, clipId } = content;
  return {
    id,
    ...en,
    areaDesc,
    author,
    publishedAt,
    expiresAt,
    correctedAt,
    retraction,
    severity,
    translations: { ...(es.title && { es }), ...(ht.title && { ht }) },
    audioUrl: clipId && !retraction ? `/clips/${clipId}` : null,
  };
}

/** Gives each subject its part of the board. The subjects keep it in memory and answer the app from there. */
export async function share(
  board: StaffBoard,
  { cells, storms, evac, orders, feeds }: Audiences,
): Promise<void> {
  const edits = board.all('edit');
  feeds.setStormCenter(latestUpdates(board).map(toFeedUpdate));
  cells.setEdits(
    edits
      .filter((edit) => edit.kind === 'cell')
      .map((edit) => ({ ...edit, cellId: edit.subjectId, note: edit.note || null })),
  );
  storms.setNotes(
    edits
      .filter((edit) => edit.kind === 'storm')
      .map(({ subjectId, note, author, editedAt, expiresAt }) => ({
        stormId: subjectId,
        text: note,
        author,
        writtenAt: editedAt,
        expiresAt,
      })),
  );
  evac.setStaffStatuses(
    edits
      .filter((edit) => edit.kind === 'status')
      .map(({ subjectId, status, note, editedAt, expiresAt }) => ({
        featureId: subjectId,
        status,
        note: note || null,
        updatedAt: editedAt,
        expiresAt,
      })),
  );
  await orders.setStaffWork({
    orders: board.all('entry'),
    readings: new Map(
      board
        .all('reading')
        .map(({ messageId, directives, isIncident }) => [messageId, { directives, isIncident }]),
    ),
  });
}
