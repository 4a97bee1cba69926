import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import type { SurgeForecast } from '@storm/core/storms/surge';
import { surgeOf } from './nhc/convert.ts';
import type { ActiveStorms } from './nhc/sources.ts';

/** The time of the storm list's last check would make an old map pass for a current one. */
const OUT_OF_DATE: Freshness = { state: 'stale', checkedAt: null };

/** All storms' surge. Give the result the freshness of the storm list, which a missing map then lowers. */
export function surgeForecast(active: ActiveStorms | undefined): (ofList: Freshness) => SurgeForecast {
  const parts = active?.files.map(surgeOf) ?? [];
  const peaks = parts.flatMap(({ peakSurge }) => peakSurge?.content ?? []);
  const alertAreas = parts.flatMap(({ surgeAlerts }) => surgeAlerts?.content ?? []);
  const isWhole = !!active?.isComplete && parts.every(({ isCurrent }) => isCurrent);
  return (ofList) => {
    if (isWhole) return { peaks, alertAreas, freshness: ofList };
    return { peaks, alertAreas, freshness: peaks.length ? OUT_OF_DATE : UNAVAILABLE };
  };
}
