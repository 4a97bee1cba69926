import type { SavedLocation } from '@storm/core/places/place';
import { couldAffect, type ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { Storm } from '@storm/core/storms/storm';
import { formatWhen } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { impactAdvice, impactAnswer, windOutlook } from '@storm/strings/storm-wording';
import type { ReactNode } from 'react';
import { SeeAnswer } from '@/features/evacuation/see-answer.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Wrap } from '@/ui/layout.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { lookOf } from './look.ts';

interface ImpactSignProps {
  storm: Storm;
  place: SavedLocation;
  impact: ForecastImpact | null;
}

/** The screen's answer: what this storm means for one place, and what to do. */
export function ImpactSign({ storm: { forecast }, place, impact }: ImpactSignProps): ReactNode {
  const t = useStrings(stormImpactStrings);
  const reader = useReader(place.timeZone);
  const { tone, icon } = lookOf(impact);
  const advice = [impact && windOutlook(impact, reader), impactAdvice(impact, reader.language)];
  const isOfficeWord = impact?.phase === 'shelter' || impact?.phase === 'warned';
  return (
    <Sign tone={tone}>
      <Wrap>
        <Icon glyph={icon} size={18} />
        <Text variant="legend">{place.name}</Text>
      </Wrap>
      <Text variant="display" level={2}>
        {impactAnswer(impact, reader)}
      </Text>
      <Text>{advice.filter(Boolean).join(' ')}</Text>
      {forecast && !isOfficeWord && (
        <Text variant="small">{t.estimate(forecast.advisory, formatWhen(forecast.issuedAt, reader))}</Text>
      )}
      {/* The Evacuation tab answers for the active place. */}
      {place.isActive && couldAffect(impact) && <SeeAnswer />}
    </Sign>
  );
}
