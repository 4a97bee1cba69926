import { NoticeEntry, type ListedNotice } from '@storm/core/console/county';
import { Basis } from '@storm/core/console/version';
import { versionOfNotices } from '@storm/core/console/versions';
import { groupBy } from '@storm/core/group-by';
import type { PublicNotice } from '@storm/core/recovery/public-notice';
import { HOUR, toInstant } from '@storm/core/time';
import { countyByFips, type County } from '@storm/florida/counties';
import { z } from 'zod';
import type { Evac } from '../evac/index.ts';
import type { Recovery } from '../recovery/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import { requireCurrent } from './outdated.ts';
import { newestFirst } from './record-kinds.ts';
import type { StaffRecords } from './staff-records.ts';
import { accountOf } from './staff/sessions.ts';

/** The console names a notice, so that sending it again after a lost answer makes no second one. */
const ById = z.object({ id: z.string().regex(/^[\w-]{8,64}$/) });
const Ending = z.object({ basis: Basis });

function countyOf({ countyFips, zones }: NoticeEntry, evac: Evac): County {
  const county = countyByFips(countyFips);
  if (!county) throw new HttpError(400, 'invalid_request', 'countyFips: choose a Florida county');
  const unknown = zones.find((zone) => !evac.zonesOf(countyFips).includes(zone));
  if (unknown !== undefined)
    throw new HttpError(400, 'invalid_request', `zones: ${county.name} County has no zone ${unknown}`);
  return county;
}

function toNotice(id: string, entry: NoticeEntry, county: County, now: number): PublicNotice {
  const { topic, reentry, zones, text, spanish, lastsHours } = entry;
  return {
    id,
    topics: [topic],
    reentry: topic === 're-entry' ? reentry! : undefined,
    sender: `${county.name} County`,
    readBy: 'staff',
    issuedAt: toInstant(now),
    endsAt: toInstant(now + lastsHours * HOUR),
    area: null,
    zones,
    text,
    spanish: spanish || undefined,
  };
}

const detailOf = ({ sender, zones, topics, reentry, text }: PublicNotice): string =>
  [sender, zones.join(', '), topics.join(', '), reentry, text].filter(Boolean).join(': ');

/** Curfews, re-entry and the like that a county has announced by other means than IPAWS. */
export function servePublicNotices(
  api: Api,
  records: StaffRecords,
  clock: Clock,
  { recovery, evac }: { recovery: Recovery; evac: Evac },
): void {
  function inForce(): ListedNotice[] {
    const all = recovery
      .all()
      .flatMap(({ county, notices }) => notices.map((notice) => ({ county, notice })));
    const listed = [...groupBy(all, ({ notice }) => notice.id)].map(([id, copies]) => ({
      notice: copies[0]!.notice,
      counties: copies.map(({ county }) => county),
      author: records.get('public-notice', id)?.author,
    }));
    return newestFirst(listed, ({ notice }) => notice.issuedAt);
  }

  api.get('/public-notices', async () => inForce());

  api.put('/public-notices/:id', { schema: { params: ById, body: NoticeEntry } }, async (request, reply) => {
    const { username, name: author } = accountOf(request);
    const county = countyOf(request.body, evac);
    const notice = toNotice(request.params.id, request.body, county, clock.now());
    const value = { notice, counties: [county.name], author };
    await records.change(() => {
      // The newest notice of a topic answers for it, so this one must be written knowing the county's others.
      const present = inForce().filter(({ counties }) => counties.includes(county.name));
      requireCurrent(request.body.basis, versionOfNotices(present), {
        matters: (topic) => topic === request.body.topic,
        outcome: versionOfNotices([value, ...present.filter((other) => other.notice.id !== notice.id)]),
      });
      return {
        writes: [{ kind: 'public-notice', id: notice.id, value, keepUntil: Date.parse(notice.endsAt) }],
        log: { actor: username, action: 'Posted a county notice', detail: detailOf(notice) },
      };
    });
    return reply.code(204).send();
  });

  api.delete('/public-notices/:id', { schema: { params: ById, body: Ending } }, async (request, reply) => {
    await records.change(() => {
      const posted = records.get('public-notice', request.params.id);
      if (!posted) return undefined;
      requireCurrent(request.body.basis, versionOfNotices([posted]));
      const { notice } = posted;
      return {
        writes: [{ kind: 'public-notice', id: notice.id, value: null }],
        log: {
          actor: accountOf(request).username,
          action: 'Ended a county notice',
          detail: detailOf(notice),
        },
      };
    });
    return reply.code(204).send();
  });
}
