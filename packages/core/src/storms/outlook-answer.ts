import { DAY, HOUR, type Instant } from '../time.ts';
import type { StormsReply } from './storm.ts';
import { outlookStanding, type OutlookArea, type TropicsReply } from './tropics.ts';

export interface OutlookAnswer {
  /** `was-nothing` is a quiet outlook that is too old, or could not be checked again. */
  kind: 'areas' | 'nothing' | 'was-nothing' | 'off-season' | 'unknown';
  issuedAt: Instant | null;
  areas: OutlookArea[];
}

/** Out of season, outlooks on a system come as seldom as once a day. */
const SPECIAL_LASTS_MS = 2 * DAY;
/** The map and the text of one outlook are stamped minutes apart. */
const SAME_OUTLOOK_MS = HOUR;

type Written = Pick<StormsReply, 'outlook' | 'freshness'>;

/** The written outlook has the chances without the shapes. It is quiet only if it says so itself. */
function fromText({ outlook, freshness }: Written): TropicsReply | undefined {
  if (!outlook?.disturbances.length && !/formation\s+is\s+not\s+expected/.test(outlook?.text ?? ''))
    return undefined;
  const areas = outlook!.disturbances.map(({ name, chances }): OutlookArea => {
    const within = (days: number): number | null =>
      chances.find((chance) => chance.days === days)?.percent ?? null;
    return { name, chance2Day: within(2), chance7Day: within(7), text: '', geometry: null, position: null };
  });
  return { issuedAt: outlook!.issuedAt, areas, freshness };
}

/** What may form in the Atlantic, from the center's map, or from its text while the map is missing, old or behind. */
export function outlookAnswer(
  mapped: TropicsReply | undefined,
  written: Written | undefined,
  now: number,
): OutlookAnswer {
  const isCurrent = (reply?: TropicsReply): boolean =>
    !!reply && outlookStanding(reply.issuedAt, now) === 'current';
  const text = written && fromText(written);
  const ageOf = (reply?: TropicsReply): number => now - Date.parse(reply?.issuedAt ?? '');
  const isMapBehind =
    !mapped?.areas.length && !!text?.areas.length && ageOf(mapped) - ageOf(text) > SAME_OUTLOOK_MS;
  const outlook = isMapBehind ? text : ([mapped, text].find(isCurrent) ?? mapped);
  if (!outlook) return { kind: 'unknown', issuedAt: null, areas: [] };
  const { issuedAt, areas, freshness } = outlook;
  const standing = freshness.state === 'fresh' ? outlookStanding(issuedAt, now) : 'old';
  const isSpecial = areas.length > 0 && ageOf(outlook) < SPECIAL_LASTS_MS;
  if (standing === 'off-season' && !isSpecial) return { kind: 'off-season', issuedAt, areas: [] };
  if (areas.length) return { kind: 'areas', issuedAt, areas };
  if (!issuedAt) return { kind: 'unknown', issuedAt, areas };
  return { kind: standing === 'current' ? 'nothing' : 'was-nothing', issuedAt, areas };
}
