import { translationIn, type Update } from '@storm/core/console/update';
import type { StormCenterUpdate } from '@storm/core/feeds/item';
import type { StaffRecordReader } from '../runtime/staff-records.ts';

export type UpdateRecords = { update: Update };

const MOST_LISTED_UPDATES = 500;

export function latestUpdates(records: StaffRecordReader<UpdateRecords>): Update[] {
  return records
    .all('update')
    .toSorted((a, b) => b.publishedAt.localeCompare(a.publishedAt))
    .slice(0, MOST_LISTED_UPDATES);
}

export function toFeedUpdate(update: Update): StormCenterUpdate {
  const { id, content, areaDesc, author, publishedAt, expiresAt, correctedAt, retraction } = update;
  const { en, severity, clipId } = content;
  const [es, ht] = [translationIn(content, 'es'), translationIn(content, 'ht')];
  return {
    id,
    ...en,
    areaDesc,
    author: retraction?.by ?? author,
    publishedAt,
    expiresAt,
    correctedAt,
    retraction: retraction && { at: retraction.at, reason: retraction.reason },
    severity,
    translations: { ...(es && { es }), ...(ht && { ht }) },
    audioUrl: clipId && !retraction ? `/clips/${clipId}` : null,
  };
}
