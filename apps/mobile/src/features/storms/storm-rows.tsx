import type { SavedLocation } from '@storm/core/places/place';
import { couldAffect } from '@storm/core/storms/forecast-impact';
import type { Storm, StormsReply } from '@storm/core/storms/storm';
import { markOf, plateOfWind, strengthNow } from '@storm/map-style/layers/storm-look';
import { formatWhen } from '@storm/strings/format';
import {
  impactAnswer,
  peakSentence,
  stormMovement,
  stormStrength,
  stormTitle,
} from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import type { ServerData } from '@/data/server-data.ts';
import { useSituation } from '@/features/situation/use-situation.ts';
import { signWords } from '@/features/situation/words.ts';
import { Row } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { isDecided, lookOf } from './look.ts';
import { MarkPlate } from './mark-plate.tsx';
import { openStorm, useAlertsFor, useImpact } from './storms.ts';

function PlaceTag({ storm, place }: { storm: Storm; place: SavedLocation }): ReactNode {
  const reader = useReader(place.timeZone);
  const impact = useImpact(storm, place);
  const look = lookOf(impact, useAlertsFor(storm, place));
  const situation = useSituation(place);
  if (!couldAffect(impact)) return null;
  if (isDecided(situation)) {
    const { tone, glyph, headline } = signWords(situation, reader);
    return <Tag sentence tone={tone} icon={glyph} label={`${place.name}: ${headline}`} />;
  }
  return <Tag sentence {...look} label={`${place.name}: ${impactAnswer(impact, reader)}`} />;
}

/** A storm, with a tag for each saved place that it could affect. */
export function StormRow({ storm }: { storm: Storm }): ReactNode {
  const reader = useReader();
  const { language } = reader;
  const peak = peakSentence(storm, reader);
  const { cramped } = useScreenLayout();
  const places = usePlaces();
  return (
    <Row
      title={stormTitle(storm, language)}
      detail={`${stormStrength(storm, language)}. ${stormMovement(storm, language)}`}
      lead={!cramped && <MarkPlate mark={markOf(strengthNow(storm))} look={plateOfWind(storm.windKt)} />}
      onPress={() => openStorm(storm.id)}
    >
      {peak && <Text variant="small">{peak}</Text>}
      {places.map((place) => (
        <PlaceTag key={place.id} storm={storm} place={place} />
      ))}
    </Row>
  );
}

/** The Atlantic's storms. It says that there are none only when a fresh list does. */
export function AtlanticRows({
  storms: { data, freshness, loading },
}: {
  storms: ServerData<StormsReply>;
}): ReactNode {
  const t = useStrings(stormStrings);
  const reader = useReader();
  const atlantic = data?.storms.filter(({ basin }) => basin === 'atlantic') ?? [];
  const when = freshness.checkedAt && formatWhen(freshness.checkedAt, reader);
  if (atlantic.length) return atlantic.map((storm) => <StormRow key={storm.id} storm={storm} />);
  if (freshness.state === 'fresh') return <Row title={t.noStorms} />;
  if (loading) return <Row title={t.checking} />;
  return (
    <Row
      icon={CloudOff}
      title={t.couldNotCheck}
      detail={when ? t.noStormsWhenChecked(when) : t.tryElsewhere}
    />
  );
}
