import type { SavedLocation } from '@storm/core/places/place';
import type { ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { Storm } from '@storm/core/storms/storm';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { changePhrases } from '@storm/strings/storm-wording';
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

/** A place's timeline, and what changed in it. */
export function ImpactDetails({ storm, place, impact }: ImpactProps): ReactNode {
  const t = useStrings(stormImpactStrings);
  const reader = useReader(place.timeZone);
  const { change, isInCone, winds, chances, closestApproach } = impact;
  const isHurricaneNear =
    chances?.percent[64] || (isInCone && storm.trackPoints.some(({ windKt }) => windKt >= 64));
  const caveats = [
    isHurricaneNear && !winds[64] && closestApproach.when !== 'moving_away' && t.hurricaneNearMiss,
    t.ownTimes,
    t.canBeEarly,
    isInCone !== null && (isInCone ? t.inCone : t.outsideCone),
  ];
  return (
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
  );
}
