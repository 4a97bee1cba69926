import type { EvacReport } from '@storm/core/situation/report';
import { savedSituation } from '@storm/core/situation/saved';
import { SECOND } from '@storm/core/time';
import { timeZoneAt } from '@storm/florida/county-outlines';
import { useState, type ReactNode } from 'react';
import { unansweredMs, useNow, usePolled } from '../../data/queries.ts';
import { Loaded } from '../../ui/page.tsx';
import { HouseholdPicker, type Viewer } from './household-picker.tsx';
import { PlaceSearch, type Spot } from './place-search.tsx';
import { TheirScreen } from './their-screen.tsx';

/** To a metre, so that the server settles the exact zone, as a phone does from its offline pack. */
const DECIMALS = 5;

function Answer({ spot, viewer: { household, language } }: { spot: Spot; viewer: Viewer }): ReactNode {
  const [lat, lon] = [spot.lat.toFixed(DECIMALS), spot.lon.toFixed(DECIMALS)];
  const query = usePolled<EvacReport>(`/evac?lat=${lat}&lon=${lon}`, 10 * SECOND);
  const now = useNow();
  return (
    <Loaded query={query}>
      {(facts) => {
        const { point, county } = facts;
        const report = { facts, ageMs: unansweredMs(query) };
        const asker = { isGeneralArea: spot.isGeneralArea, household };
        return (
          <>
            <p className="quiet">
              {spot.name ?? [county && `${county} County`, lat, lon].filter(Boolean).join(', ')}
            </p>
            <TheirScreen
              situation={savedSituation({ ...point, county }, { report }, asker, now)}
              reader={{ language, timeZone: timeZoneAt(point), now }}
            />
          </>
        );
      }}
    </Loaded>
  );
}

/** The situation that the app shows to any household at any spot. */
export function SeeWhatTheySee({
  spot,
  onFind,
}: {
  spot: Spot | undefined;
  onFind: (spot: Spot) => void;
}): ReactNode {
  const [viewer, setViewer] = useState<Viewer>({ household: {}, language: 'en' });
  return (
    <div className="see stack tight">
      <PlaceSearch onFind={onFind} />
      <HouseholdPicker viewer={viewer} onChange={setViewer} />
      {spot ? (
        <Answer spot={spot} viewer={viewer} />
      ) : (
        <p className="empty">Find a place or click the map, to see what the app tells a household there.</p>
      )}
    </div>
  );
}
