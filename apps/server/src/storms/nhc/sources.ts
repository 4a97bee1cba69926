import { DAY, MINUTE } from '@storm/core/time';
import { reasonOf, type Source } from '../../runtime/polling/source.ts';
import { FEED_URL, readFeed, type FeedBulletin } from './bulletin.ts';
import { fetchStormList, isAtlantic, type ListedStorm } from './storm-list.ts';
import { gatherMaps, type MapReaders, type StormMaps } from './storm-maps.ts';
import { gatherTexts, lacksForecast, type StormTexts } from './storm-texts.ts';

/** Everything that we hold from the center about one storm. */
export interface StormFile {
  listed: ListedStorm;
  texts: StormTexts;
  maps: StormMaps;
  /** Set while its forecast is older than its listed advisory. */
  behindSince?: number;
}

export interface ActiveStorms {
  files: StormFile[];
  /** False if a listed storm could not be read, so that it is missing here or out of date. */
  isComplete: boolean;
}

const POLL_EVERY_MS = 2 * MINUTE;
/** A busy day's feed has about 70 kB. */
const FEED_LIMITS = { maxBytes: 2 ** 20 };

/** An advisory's products come out some minutes apart, and meanwhile the last forecast serves. */
const FORECAST_GRACE_MS = 30 * MINUTE;

/** Whether a storm is missing, or an Atlantic one has no forecast or one that has been superseded. */
export function isOutOfDate({ files, isComplete }: ActiveStorms, now: number): boolean {
  const isBehind = ({ listed, texts, behindSince = now }: StormFile): boolean =>
    isAtlantic(listed) && (!texts.forecast || now - behindSince > FORECAST_GRACE_MS);
  return !isComplete || files.some(isBehind);
}

export function stormsSource(readers: MapReaders): Source<ActiveStorms> {
  return {
    id: 'nhc-storms',
    name: 'NHC advisories',
    pollEveryMs: POLL_EVERY_MS,
    async poll({ upstream, previous, now, reject, publish }) {
      const [{ storms, unreadable }, feed] = await Promise.all([
        fetchStormList({ upstream, reject }),
        upstream
          .text(FEED_URL, FEED_LIMITS)
          .then((xml) => readFeed(xml, reject))
          .catch((error: unknown) => {
            reject(`feed: ${reasonOf(error)}`);
            return [];
          }),
      ]);
      const held = previous?.files ?? [];
      const kept = held.filter(({ listed }) => unreadable.includes(listed.id));
      const valueOf = (files: StormFile[]): ActiveStorms => ({
        files: [...files, ...kept],
        isComplete: !unreadable.length,
      });

      const files = await Promise.all(
        storms.map(async (listed): Promise<StormFile> => {
          const file = held.find((known) => known.listed.id === listed.id);
          const texts = await gatherTexts(listed, file?.texts ?? {}, feed, { upstream, reject });
          const behindSince = lacksForecast(listed, texts) ? (file?.behindSince ?? now) : undefined;
          return { listed, texts, maps: file?.maps ?? {}, behindSince };
        }),
      );
      // A new advisory does not wait for megabytes of maps.
      if (previous) await publish(valueOf(files));
      const withMaps = files.map(async (file) => ({
        ...file,
        maps: await gatherMaps(file.listed, file.maps, { upstream, reject, readers }),
      }));
      return valueOf(await Promise.all(withMaps));
    },
  };
}

export type PublicText = FeedBulletin & { kind: 'advisory' | 'discussion' | 'update' | 'outlook' };

const isPublic = (text: FeedBulletin): text is PublicText =>
  text.kind !== 'forecast' && text.kind !== 'probabilities';

const KEEP_TEXTS_MS = 3 * DAY;
const MOST_TEXTS = 100;

/** A correction has the id of the text that it corrects. */
export function textId({ stormId, kind, advisory, issuedAt }: FeedBulletin): string {
  return ['nhc', stormId ?? 'atlantic', kind, advisory ?? issuedAt].join('-');
}

/** The Atlantic texts that are written for the public, newest first. The feed has only the latest of each. */
export const textsSource: Source<PublicText[]> = {
  id: 'nhc-texts',
  name: 'NHC texts',
  pollEveryMs: POLL_EVERY_MS,
  async poll({ upstream, previous = [], reject, now }) {
    const current = readFeed(await upstream.text(FEED_URL, FEED_LIMITS), reject).filter(isPublic);
    const recent = previous.filter(({ publishedAt }) => Date.parse(publishedAt) > now - KEEP_TEXTS_MS);
    const byId = new Map([...recent, ...current].map((text) => [textId(text), text]));
    return [...byId.values()].sort((a, b) => b.publishedAt.localeCompare(a.publishedAt)).slice(0, MOST_TEXTS);
  },
};
