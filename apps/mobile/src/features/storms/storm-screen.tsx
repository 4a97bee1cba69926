import type { SavedLocation } from '@storm/core/places/place';
import type { Situation } from '@storm/core/situation/situation';
import { couldAffect, type ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { Storm } from '@storm/core/storms/storm';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { stormTitle } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useActivePlace, usePlaces } from '@/data/saved-places.ts';
import { useSituation } from '@/features/situation/use-situation.ts';
import { Button } from '@/ui/button.tsx';
import { Choice } from '@/ui/choice.tsx';
import { Block } from '@/ui/layout.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { ForecastMap } from './forecast-map.tsx';
import { ImpactDetails } from './impact-details.tsx';
import { ImpactSign } from './impact-sign.tsx';
import { LocalThreats } from './local-threats.tsx';
import { StormNotes, StormSummary, TrackPoints } from './storm-facts.tsx';
import { KeyMessages, StormTexts } from './storm-texts.tsx';
import { useImpact, useStorms } from './storms.ts';

/** The timeline's time to be ready is never later than the place's own deadline. */
function withDeadline(impact: ForecastImpact, { deadline, isTooLateToDrive }: Situation): ForecastImpact {
  if (isTooLateToDrive) return { ...impact, prepareBy: null };
  const isSooner = deadline?.setBy === 'county' && impact.prepareBy && deadline.at < impact.prepareBy;
  return isSooner ? { ...impact, prepareBy: deadline.at } : impact;
}

function ForPlace({ storm, first }: { storm: Storm; first: SavedLocation }): ReactNode {
  const t = useStrings(stormImpactStrings);
  const places = usePlaces();
  const [chosenId, choose] = useState(first.id);
  const place = places.find(({ id }) => id === chosenId) ?? first;
  const impact = useImpact(storm, place);
  const situation = useSituation(place);
  const isTimely = couldAffect(impact) && impact?.phase !== 'outdated';
  const options = places.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Block>
        {places.length > 1 && (
          <Choice label={t.yourPlaces} options={options} value={place.id} onChange={choose} />
        )}
        <ImpactSign storm={storm} place={place} impact={impact} situation={situation} />
      </Block>
      <StormNotes storm={storm} />
      <ForecastMap storm={storm} passesAt={isTimely ? impact?.closestApproach.time : undefined} />
      {impact && impact.phase !== 'outdated' && (
        <ImpactDetails storm={storm} place={place} impact={withDeadline(impact, situation)} />
      )}
      <LocalThreats stormId={storm.id} place={place} />
    </>
  );
}

function StormDetail({ storm, placeId }: { storm: Storm; placeId: string | undefined }): ReactNode {
  const [places, activePlace] = [usePlaces(), useActivePlace()];
  const place = places.find(({ id }) => id === placeId) ?? activePlace;
  return (
    <>
      <StormSummary storm={storm} />
      {place && storm.basin === 'atlantic' ? (
        <ForPlace key={place.id} storm={storm} first={place} />
      ) : (
        <>
          <StormNotes storm={storm} />
          <ForecastMap storm={storm} passesAt={undefined} />
        </>
      )}
      <KeyMessages storm={storm} />
      <TrackPoints storm={storm} />
      <StormTexts storm={storm} />
    </>
  );
}

/** `place` is the saved place to start with, such as the one that a push was about. */
export function StormScreen(): ReactNode {
  const { id, place } = useLocalSearchParams<{ id: string; place?: string }>();
  const t = useStrings(stormStrings);
  const { language } = useReader();
  const storms = useStorms();
  const storm = storms.data?.storms.find((listed) => listed.id === id.toLowerCase());

  function content(): ReactNode {
    if (storm) return <StormDetail storm={storm} placeId={place} />;
    if (storms.loading) return <Loading />;
    if (storms.freshness.state !== 'fresh')
      return <Message icon={CloudOff} title={t.couldNotCheck} detail={t.tryElsewhere} />;
    return (
      <Message icon={Info} title={t.notListed} detail={t.notListedAdvice}>
        <Button label={t.seeTropics} onPress={() => router.replace('/storm')} />
      </Message>
    );
  }
  return (
    <Screen title={storm ? stormTitle(storm, language) : t.storm} data={storms}>
      {content()}
    </Screen>
  );
}
