import { finishWording } from '@storm/core/push/message';
import type { ProviderName } from '@storm/core/push/registration';
import { SECOND } from '@storm/core/time';
import type { Reader } from '@storm/strings/format';
import { digestOf } from '../../runtime/digest.ts';
import { TimeSlice } from '../../runtime/time-slice.ts';
import { deviceOf, slotOf } from '../devices/grid.ts';
import { addresseeIn, type Addressee } from '../devices/record.ts';
import type { PushContext } from '../context.ts';
import type { Recipient } from '../matching/rechecks.ts';
import type { StoredNotice } from '../notices.ts';
import { providerOfToken, type Outgoing } from '../providers/provider.ts';
import { WITHDRAWN, type Dropped } from './dropped.ts';
import { deferenceOf } from './waiting.ts';

/** Ids come from outside, and a push has only so much room. */
const LONGEST_ID = 200;

type Compose = (notice: StoredNotice, recipients: Recipient[]) => Promise<(Outgoing | Dropped)[]>;

/** Words the pushes of one lease, from the records of its phones. */
export function composer(context: PushContext, through: ProviderName, records: Map<number, string>): Compose {
  const { kinds, settings, clock } = context;
  const now = clock.now();
  // An order's words are worked out for each place.
  const slice = new TimeSlice();
  const readers: Reader[] = [];
  function readerOf({ language, place: { timeZone } }: Addressee): Reader {
    for (const reader of readers)
      if (reader.language === language && reader.timeZone === timeZone) return reader;
    return readers[readers.push({ language, timeZone, now }) - 1]!;
  }

  return async (notice, recipients) => {
    const { name, kind, tone, thread, parts } = notice;
    const { word, outdated } = kinds.get(kind)!;
    const deferenceFor = await deferenceOf(context, notice, through, recipients, records);
    const droppedAt = outdated?.(notice);
    const [pushId, collapseId, eventKey] = [digestOf(name), digestOf(thread), thread.slice(0, LONGEST_ID)];
    function pushTo({ place, part }: Recipient): Outgoing | Dropped {
      const { about, subjectId, expiresAt } = parts[part]!;
      const addressee = addresseeIn(records.get(deviceOf(place)) ?? '', slotOf(place));
      if (!addressee || expiresAt <= now) return WITHDRAWN;
      const provider = providerOfToken(addressee.token);
      if (provider !== through) return { result: 'moved', provider };
      const dropped = droppedAt?.(addressee.place);
      if (dropped) return dropped;
      const wording = word(about, addressee.place, readerOf(addressee));
      if (!wording) return WITHDRAWN;
      const { title, body } = finishWording(wording, settings.mode);
      const data = {
        alertId: subjectId.slice(0, LONGEST_ID),
        locationId: addressee.place.id,
        kind,
        eventKey,
        pushId,
      };
      const push = {
        to: addressee.token,
        title,
        body,
        data,
        tone,
        collapseId,
        ttlSeconds: Math.ceil((expiresAt - now) / SECOND),
      };
      return deferenceFor ? Object.assign(push, deferenceFor(deviceOf(place), addressee.language)) : push;
    }
    const pushes: (Outgoing | Dropped)[] = [];
    for (const recipient of recipients) {
      if (pushes.push(pushTo(recipient)) % 10 === 0 && slice.isOver) await slice.yield();
    }
    return pushes;
  };
}
