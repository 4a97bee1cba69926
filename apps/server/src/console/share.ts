import { groupOrders } from '@storm/core/console/order';
import type { Update } from '@storm/core/console/update';
import type { StormCenterUpdate } from '@storm/core/feeds/item';
import { stormCenterPushStrings as strings } from '@storm/strings/storm-center-pushes';
import type { Alerts, StaffAlert } from '../alerts/index.ts';
import type { Cells } from '../cells/index.ts';
import type { Evac } from '../evac/index.ts';
import type { StaffOrder } from '../evac/staff.ts';
import type { Feeds } from '../feeds/index.ts';
import type { Storms } from '../storms/index.ts';
import { joinAreas, requireCounty } from './bulletins/reach.ts';
import { nameZones } from './bulletins/zone-changes.ts';
import { latestUpdates, type Records, type StaffBoard } from './records.ts';

export interface Audiences {
  alerts: Alerts;
  cells: Cells;
  storms: Storms;
  evac: Evac;
  feeds: Feeds;
}

type Zones = [Records['order'], ...Records['order'][]];

const idOf = (zones: Zones): string => `${zones[0].orderId}:${zones.map(({ zone }) => zone).join('-')}`;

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

function toStaffOrder(zones: Zones): StaffOrder {
  const [{ countyFips, level, text, issuedAt, liftedAt }] = zones;
  return {
    id: idOf(zones),
    countyFips,
    zones: zones.map(({ zone }) => zone),
    kind: level,
    text,
    issuedAt,
    liftedAt,
  };
}

function toAlert(zones: Zones): StaffAlert {
  const [{ countyFips, text, issuedAt }] = zones;
  return {
    id: idOf(zones),
    // Shared with its push, so that a phone that meets both is notified once.
    eventKey: zones[0].push.eventKey,
    event: 'Evacuation Immediate',
    senderName: `${requireCounty(countyFips).name} County, relayed by the storm center`,
    headline: strings.en.mandatory(nameZones(zones)),
    description: text,
    instruction: null,
    sent: issuedAt,
    expires: issuedAt,
    untilFurtherNotice: true,
    areaDesc: nameZones(zones),
    counties: [countyFips],
    geometry: joinAreas(zones.map(({ area }) => area)),
  };
}

/** Gives each subject its part of the board. The subjects keep it in memory and answer the app from there. */
export async function share(
  board: StaffBoard,
  { alerts, cells, storms, evac, feeds }: Audiences,
): Promise<void> {
  const edits = board.all('edit');
  const orders = groupOrders(board.all('order'));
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
  evac.setStaffOrders(orders.map(toStaffOrder));
  // Every evacuation alert is shown as an emergency, which a voluntary order is not.
  const mandatory = orders.filter(([{ level, liftedAt }]) => level === 'mandatory' && !liftedAt);
  await alerts.setStaffAlerts('console', mandatory.map(toAlert));
}
