import type { SavedLocation } from '@storm/core/places/place';
import { arrivalAhead } from '@storm/core/storms/arrival';
import { couldAffect, type ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { Storm } from '@storm/core/storms/storm';
import { formatWhen } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { impactAdvice, impactAnswer, windOutlook } from '@storm/strings/storm-wording';
import type { ReactNode } from 'react';
import { openSituation } from '@/features/situation/open-situation.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import type { KnownSituation } from '@/features/situation/use-situation.ts';
import { signWords } from '@/features/situation/words.ts';
import { Icon } from '@/ui/icon.tsx';
import { Wrap } from '@/ui/layout.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { isDecided, lookOf } from './look.ts';
import { useAlertsFor } from './storms.ts';

interface ImpactSignProps {
  storm: Storm;
  place: SavedLocation;
  impact: ForecastImpact | null;
  situation: KnownSituation;
}

const isOnlyAbout = ({ name }: Storm, { action, storm, order }: KnownSituation): boolean =>
  action === 'prepare' && storm?.stormName === name && order.alsoOrdered.length === 0;

/** What this storm's forecast means for one place. Whether to leave or shelter is the situation's to say. */
export function ImpactSign({ storm, place, impact, situation }: ImpactSignProps): ReactNode {
  const { forecast } = storm;
  const t = useStrings(stormImpactStrings);
  const reader = useReader(place.timeZone);
  const { tone, icon } = lookOf(impact, useAlertsFor(storm, place));
  const isOfficeWord = impact?.phase === 'shelter' || impact?.phase === 'warned';
  const estimate = forecast && t.estimate(forecast.advisory, formatWhen(forecast.issuedAt, reader));
  const outlook = impact && windOutlook(impact, reader);
  const isOutlookOfficial = outlook && arrivalAhead(impact)?.mostLikely;
  const ofPlace = { situation, timeZone: place.timeZone, onPress: () => openSituation(situation, place) };

  if (isDecided(situation) && couldAffect(impact)) {
    const notes =
      situation.isTooLateToDrive || !outlook ? [] : [outlook, isOutlookOfficial ? null : estimate];
    return <SituationSign {...ofPlace} form="listed" legend={place.name} notes={notes} />;
  }
  const isTimeToPrepare = impact?.phase === 'prepare' || impact?.phase === 'hurry';
  const advice = [outlook, !isTimeToPrepare && impactAdvice(impact, reader.language)].filter(Boolean);
  // The place's own sign would only give this deadline again.
  const isWholeAnswer = isTimeToPrepare && isOnlyAbout(storm, situation);
  const unchecked = isWholeAnswer ? signWords(situation, reader).unchecked : [];
  return (
    <>
      <Sign tone={tone}>
        <Wrap>
          <Icon glyph={icon} size={18} />
          <Text variant="legend">{place.name}</Text>
        </Wrap>
        <Text variant="display" level={2}>
          {impactAnswer(impact, reader)}
        </Text>
        {advice.length > 0 && <Text>{advice.join(' ')}</Text>}
        {unchecked.length > 0 && <Text variant="small">{unchecked.join(' ')}</Text>}
        {!isOfficeWord && forecast && (
          <Text variant="small">{isOutlookOfficial ? t.ownDeadline(forecast.advisory) : estimate}</Text>
        )}
      </Sign>
      {!isWholeAnswer && (isDecided(situation) || couldAffect(impact)) && (
        <SituationSign {...ofPlace} form="compact" />
      )}
    </>
  );
}
