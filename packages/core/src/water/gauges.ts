import type { LatLon } from '../geo/point.ts';
import type { FloodCategory } from './flood.ts';
import type { GaugesReply } from './reply.ts';
import { riverAt } from './river.ts';
import { tideCategory } from './tide.ts';

/** A tide or river gauge, as far as a map tells one from another. */
export interface GaugeMark extends LatLon {
  id: string;
  name: string;
  /** With a river's forecast, if that is higher. */
  category: FloodCategory;
  observedCategory: FloodCategory;
}

export function gaugeMarks(
  { tides, rivers }: Pick<GaugesReply, 'tides' | 'rivers'>,
  now: number,
): GaugeMark[] {
  return [
    ...tides.map((tide) => {
      const category = tideCategory(tide, now);
      return { ...tide, name: tide.station, category, observedCategory: category };
    }),
    ...rivers.map((river) => riverAt(river, now)),
  ];
}
