import type { SavedLocation } from '@storm/core/places/place';
import type { ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { Storm } from '@storm/core/storms/storm';
import { WIND_THRESHOLD_MPH, WIND_THRESHOLDS_KT } from '@storm/core/storms/strength';
import { formatMiles } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { changePhrases } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { ImpactTimeline } from './impact-timeline.tsx';

interface ImpactProps {
  storm: Storm;
  place: SavedLocation;
  impact: ForecastImpact;
}

/** The center leaves out a wind speed whose chance is below this. */
const LEAST_LISTED_PERCENT = { 34: 3, 50: 3, 64: 1 };
const SAME_TOWN_KM = 8;

function WindChances({ storm: { windChances }, impact: { chances } }: Omit<ImpactProps, 'place'>): ReactNode {
  const [t, { center, advisory }] = [useStrings(stormImpactStrings), useStrings(stormStrings)];
  if (!chances || !windChances) return null;
  const { name, distanceKm, percent } = chances;
  const where = distanceKm < SAME_TOWN_KM ? t.chancesHere(name) : t.chancesFor(name, formatMiles(distanceKm));
  return (
    <Section title={t.chances}>
      {WIND_THRESHOLDS_KT.map((kt) => (
        <Row
          key={kt}
          title={t.windNames[kt]}
          detail={t.orMore(WIND_THRESHOLD_MPH[kt])}
          figure={percent[kt] === null ? t.under(LEAST_LISTED_PERCENT[kt]) : `${percent[kt]}%`}
        />
      ))}
      <Footnote>{`${where}. ${center}, ${advisory(windChances.advisory)}.`}</Footnote>
    </Section>
  );
}

/** A place's timeline, what changed in it, and the official chances. */
export function ImpactDetails({ storm, place, impact }: ImpactProps): ReactNode {
  const t = useStrings(stormImpactStrings);
  const reader = useReader(place.timeZone);
  const { change, isInCone, winds, chances, closestApproach } = impact;
  const isHurricaneNear =
    chances?.percent[64] || (isInCone && storm.trackPoints.some(({ windKt }) => windKt >= 64));
  const caveats = [
    isHurricaneNear && !winds[64] && closestApproach.when !== 'moving_away' && t.hurricaneNearMiss,
    t.canBeEarly,
    isInCone !== null && (isInCone ? t.inCone : t.outsideCone),
  ];
  return (
    <>
      <Section title={t.timelineFor(place.name)}>
        {change && (
          <Row
            icon={History}
            title={changePhrases(change, reader.language).join(', ') || t.littleChange}
            detail={t.since(change.sinceAdvisory)}
          />
        )}
        <ImpactTimeline impact={impact} reader={reader} />
        <Footnote>{caveats.filter(Boolean).join(' ')}</Footnote>
      </Section>
      <WindChances storm={storm} impact={impact} />
    </>
  );
}
