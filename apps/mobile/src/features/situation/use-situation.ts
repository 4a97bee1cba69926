import { isGeneralArea, type SavedLocation } from '@storm/core/places/place';
import type { Facts } from '@storm/core/situation/facts';
import { REASSURES_FOR_MS } from '@storm/core/situation/known';
import { savedSituation } from '@storm/core/situation/saved';
import type { Situation } from '@storm/core/situation/situation';
import { MINUTE } from '@storm/core/time';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { lowData } from '@/data/preferences.ts';
import { useStatusAt } from '@/features/alerts/status.ts';
import { useEvacuation } from '@/features/evacuation-report/use-evacuation.ts';
import { useHousehold } from '@/features/household/households.ts';
import { useDriveKm } from '@/features/places/destination.ts';

export interface KnownSituation extends Situation {
  /** Those of `unchecked` whose answer is on its way. */
  awaited: (keyof Facts['sources'])[];
}

/** Warnings and orders come with the status. The report adds the zone and the forecast, which change slowly. */
const RENEW_REPORT_MS = { usual: 10 * MINUTE, lowData: REASSURES_FOR_MS - 5 * MINUTE };

/** The one thing to do at a place. With `asks: false` it makes do with the report that upkeep keeps. */
export function useSituation(place: SavedLocation, { asks = true } = {}): KnownSituation {
  const refreshMs = RENEW_REPORT_MS[useAtomValue(lowData.atom) ? 'lowData' : 'usual'];
  const report = useEvacuation(place, { asks, refreshMs });
  const { alerts, now, loading } = useStatusAt(place.id);
  const status = alerts?.status;
  const household = useHousehold(place);
  const driveKm = useDriveKm(place.id);
  const { data: facts, receivedAt, loading: awaitsReport } = report;
  return useMemo(() => {
    const situation = savedSituation(
      place,
      {
        report: facts && { facts, ageMs: now - receivedAt },
        status: status && { ...status, ageMs: now - status.receivedAt },
      },
      { isGeneralArea: isGeneralArea(place), household, driveKm },
      now,
    );
    const awaited = situation.unchecked.filter((source) => (source === 'storms' ? awaitsReport : loading));
    return { ...situation, awaited };
  }, [place, facts, receivedAt, awaitsReport, status, loading, household, driveKm, now]);
}
