import { boundsAround, type Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Wording } from '@storm/core/push/message';
import { couldAffect, type ForecastImpact } from '@storm/core/storms/forecast-impact';
import { newsOf } from '@storm/core/storms/news';
import { placeImpact } from '@storm/core/storms/place-impact';
import type { Storm } from '@storm/core/storms/storm';
import { MINUTE } from '@storm/core/time';
import type { Reader } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import {
  changePhrases,
  impactAdvice,
  impactAnswer,
  stormStrength,
  stormTitle,
  windOutlook,
} from '@storm/strings/storm-wording';
import { LRUCache } from 'lru-cache';
import type { Alerts } from '../../alerts/index.ts';
import type { Context } from '../../runtime/context.ts';
import type { Storms } from '../../storms/index.ts';
import type { Push } from '../notice.ts';

interface News {
  key: string;
  at: number;
  storm: Storm;
}

/** Beyond the largest wind field, the five-day track error and half a day's travel together. */
const FARTHEST_KM = 1800;

/** Places within a square of about 5 km share one answer, so a million of them take a few thousand. */
const SQUARES_PER_DEGREE = 20;
/** How many advisories' answers are kept. Two storms can be news together, but hardly more. */
const NEWS_AT_ONCE = 3;

function wordingOf(storm: Storm, impact: ForecastImpact, placeName: string, reader: Reader): Wording {
  const { language } = reader;
  const { since, inCone } = stormImpactStrings[language];
  const changes = impact.change ? changePhrases(impact.change, language) : [];
  const sentences = [
    impact.phase === 'distant' ? `${placeName}: ${inCone}` : `${placeName}: ${impactAnswer(impact, reader)}.`,
    windOutlook(impact, reader),
    changes.length > 0 && `${since(impact.change!.sinceAdvisory)}: ${changes.join(', ')}.`,
    impactAdvice(impact, language),
  ];
  return {
    title: `${stormTitle(storm, language)}: ${stormStrength(storm, language)}`,
    body: sentences.filter(Boolean).join(' '),
  };
}

/** Pushes whatever is news about the storms, once. */
export function pushStorms(
  { jobs, clock }: Context,
  push: Push,
  { storms, alerts }: { storms: Storms; alerts: Alerts },
): void {
  const impacts = new LRUCache<string, Map<number, ForecastImpact>>({ max: NEWS_AT_ONCE });

  function impactOn({ key, at, storm }: News, { lat, lon }: LatLon): ForecastImpact {
    let bySquare = impacts.get(key);
    if (!bySquare) impacts.set(key, (bySquare = new Map()));
    const [row, column] = [Math.round(lat * SQUARES_PER_DEGREE), Math.round(lon * SQUARES_PER_DEGREE)];
    const square = row * 360 * SQUARES_PER_DEGREE + column;
    let impact = bySquare.get(square);
    if (!impact) {
      const middle = { lat: row / SQUARES_PER_DEGREE, lon: column / SQUARES_PER_DEGREE };
      bySquare.set(square, (impact = placeImpact(storm, middle, alerts.at(middle), at)!));
    }
    return impact;
  }

  const send = push.define<News>('hurricane', {
    locate: (news) => ({
      nearby: {
        boxes: [reachOf(news.storm)],
        covers: (point) => couldAffect(impactOn(news, point)),
      },
    }),
    word: (news, place, reader) => wordingOf(news.storm, impactOn(news, place), place.name, reader),
  });

  async function pushNews(): Promise<void> {
    const now = clock.now();
    for (const storm of storms.all()) {
      const news = newsOf(storm, now);
      if (!news) continue;
      const { key, strongerKeys } = news;
      if (strongerKeys.length && (await push.progress(strongerKeys)).length) continue;
      const withoutTexts = { ...storm, advisoryText: '', update: null, discussion: null, notes: [] };
      await send({
        id: key,
        about: { key, at: now, storm: withoutTexts },
        label: `${storm.title}, advisory ${storm.advisory ?? storm.forecast?.advisory}`,
        subjectId: storm.id,
        thread: storm.id,
        severity: storm.trackPoints.some(({ windKt }) => windKt >= 64) ? 'severe' : 'moderate',
      });
    }
  }

  storms.onChange(pushNews);
  // In case the database was away when the news came.
  jobs.every('push-storm-news', MINUTE, pushNews);
}

function reachOf({ trackPoints }: Storm): Bounds {
  return trackPoints
    .map((point) => boundsAround(point, FARTHEST_KM))
    .reduce((a, b) => [
      Math.min(a[0], b[0]),
      Math.min(a[1], b[1]),
      Math.max(a[2], b[2]),
      Math.max(a[3], b[3]),
    ]);
}
