import type { DraftOf } from '@storm/core/console/bulletin';
import type { PublicNotice } from '@storm/core/recovery/public-notice';
import { shareAny } from '@storm/core/share-any';
import { countyNamed } from '@storm/florida/counties';
import { evacuationStrings } from '@storm/strings/evacuation';
import { pushStrings } from '@storm/strings/pushes';
import { recoveryStrings } from '@storm/strings/recovery';
import { quoteNotice } from '@storm/strings/recovery-wording';
import type { Evac } from '../../evac/index.ts';
import type { Recovery } from '../../recovery/index.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import type { RecordKinds } from '../record-kinds.ts';
import type { StaffRecords } from '../staff-records.ts';
import { inEachLanguage, type Plan, type PlanInputs } from './plan.ts';
import { reachOf } from './reach.ts';

type Posted = RecordKinds['public-notice'];

function overtakes(later: PublicNotice, { issuedAt, topics, zones }: PublicNotice): boolean {
  const mayOverlap = !zones.length || !later.zones.length || shareAny(later.zones, zones);
  return later.issuedAt > issuedAt && shareAny(later.topics, topics) && mayOverlap;
}

/** A notice that staff have not ended, and that nobody has followed with a later word on its topic and ground. */
export function standingNotice(records: StaffRecords, recovery: Recovery, id: string): Posted | undefined {
  const posted = records.get('public-notice', id);
  const others = recovery.all().find(({ county }) => posted?.counties.includes(county))?.notices ?? [];
  return posted && others.some((other) => overtakes(other, posted.notice)) ? undefined : posted;
}

/** The push of a notice that the app already shows. */
export async function planNoticePush(
  { noticeId }: DraftOf<'notice'>,
  { records, id, now }: PlanInputs,
  { evac, recovery }: { evac: Evac; recovery: Recovery },
): Promise<Plan> {
  const posted = standingNotice(records, recovery, noticeId);
  if (!posted || Date.parse(posted.notice.endsAt) <= now)
    throw new HttpError(409, 'notice_over', 'That notice has ended, or a later one has taken its place.');
  const { notice } = posted;
  const { name, fips, timeZone } = countyNamed(posted.counties[0]!)!;
  const wordings = inEachLanguage((language) => {
    const { title, text } = quoteNotice(notice, { language, timeZone, now });
    const reentry = notice.reentry && recoveryStrings[language].reentry[notice.reentry];
    return {
      title: pushStrings[language].atPlace(evacuationStrings[language].county(name), title),
      body: reentry ? `${reentry} ${text}` : text,
    };
  });
  const county = { kind: 'counties' as const, counties: [fips] };
  const area = notice.zones.length ? await evac.zoneArea(fips, notice.zones) : undefined;
  const reach = reachOf(county);
  return {
    summary: wordings.en.title,
    reach: area ? { ...reach, area, areaDesc: `${reach.areaDesc}, zones ${notice.zones.join(', ')}` } : reach,
    writes: [],
    pushes: [
      {
        id,
        eventKey: `notice ${noticeId}`,
        kind: 'notice',
        severity: 'severe',
        wordings,
        subjectId: noticeId,
        expiresAt: Date.parse(notice.endsAt),
        audience: area ? { kind: 'zones', area } : county,
        supersedes: [],
      },
    ],
  };
}
