import { polygonThrough, type Target } from '@storm/core/console/target';
import type { Update } from '@storm/core/console/update';
import { PlaceUpdate, type UpdateFinder } from '@storm/core/feeds/place-update';
import { contains } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { Severity } from '@storm/core/severity';
import type { County } from '@storm/florida/counties';
import { countyAt } from '@storm/florida/county-outlines';
import { derived } from '../runtime/derived.ts';
import { toFeedUpdate } from './staff.ts';

/** Every poll of a phone may carry them whole. The feed has the rest. */
const MOST_FOR_A_PLACE = 3;

/** As its push is matched. */
function coverageOf(target: Target): (point: LatLon, county: County | undefined) => boolean {
  if (target.kind === 'state') return (_, county) => !!county;
  if (target.kind === 'counties') return (_, county) => !!county && target.counties.includes(county.fips);
  const area = polygonThrough(target.corners);
  return (point) => contains(area, point);
}

const rankOf = ({ content }: Update): number => Severity.options.indexOf(content.severity);

function finderAmong(...newestFirst: Update[]): UpdateFinder {
  if (!newestFirst.length) return () => [];
  const all = newestFirst
    .toSorted((a, b) => rankOf(b) - rankOf(a))
    .map((update) => ({ shown: PlaceUpdate.parse(toFeedUpdate(update)), covers: coverageOf(update.target) }));
  return (point) => {
    const county = countyAt(point);
    return all
      .filter(({ covers }) => covers(point, county))
      .slice(0, MOST_FOR_A_PLACE)
      .map(({ shown }) => shown);
  };
}

/** The updates that have neither expired nor been retracted, by place. */
export class StandingUpdates {
  readonly #finderAmong = derived(finderAmong);
  #standing: Update[] = [];
  #finder = this.#finderAmong();
  #goodUntil = Infinity;

  replace(newestFirst: Update[], now: number): void {
    this.#standing = newestFirst.filter((update) => !update.retraction && Date.parse(update.expiresAt) > now);
    this.#finder = this.#finderAmong(...this.#standing);
    this.#goodUntil = Math.min(...this.#standing.map(({ expiresAt }) => Date.parse(expiresAt)));
  }

  finderAt(now: number): UpdateFinder {
    if (now >= this.#goodUntil) this.replace(this.#standing, now);
    return this.#finder;
  }
}
