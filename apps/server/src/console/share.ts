import type { Update } from '@storm/core/console/update';
import type { StormCenterUpdate } from '@storm/core/feeds/item';
import { groupBy } from '@storm/core/group-by';
import type { Alerts } from '../alerts/index.ts';
import type { Cells } from '../cells/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Feeds } from '../feeds/index.ts';
import type { Orders, StaffOrder } from '../orders/index.ts';
import type { Storms } from '../storms/index.ts';
import { latestUpdates, type Records, type StaffBoard } from './records.ts';

export interface Audiences {
  alerts: Alerts;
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

/** Each entry with all its zones, and each lifting of some of them. */
function toStaffOrders(all: Records['order'][]): StaffOrder[] {
  const entries = [...groupBy(all, ({ orderId }) => orderId)].map(([id, zones]): StaffOrder => {
    const { countyFips, text, issuedAt } = zones[0]!;
    const directives = zones.map(({ zone, level }) => ({ action: level, zone }));
    const outlines = Object.fromEntries(zones.map(({ zone, area }) => [zone, area]));
    return { id, countyFips, text, issuedAt, directives, outlines };
  });
  const lifted = groupBy(
    all.filter(({ liftedAt }) => liftedAt),
    ({ countyFips, liftedAt }) => `lift:${countyFips}:${liftedAt}`,
  );
  const lifts = [...lifted].map(([id, zones]): StaffOrder => {
    const directives = zones.map(({ zone, level }) => ({
      action: 'lift' as const,
      zone,
      ...(level === 'voluntary' && { ends: level }),
    }));
    return { id, countyFips: zones[0]!.countyFips, text: '', issuedAt: zones[0]!.liftedAt!, directives };
  });
  return [...entries, ...lifts];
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
  await orders.setStaffWork({ orders: toStaffOrders(board.all('order')), readings: new Map() });
}
