import type { SavedLocation } from '@storm/core/places/place';
import type { Situation } from '@storm/core/situation/situation';
import { couldAffect, strengthToCome, type ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { Storm } from '@storm/core/storms/storm';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { stormTitle } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useActivePlace, usePlaces } from '@/data/saved-places.ts';
import { useSituation } from '@/features/situation/use-situation.ts';
import { Button } from '@/ui/button.tsx';
import { Choice } from '@/ui/choice.tsx';
import { Block } from '@/ui/layout.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { ForecastMap, ForecastMapSection } from './forecast-map.tsx';
import { ImpactDetails } from './impact-details.tsx';
import { ImpactSign } from './impact-sign.tsx';
import { LocalThreats } from './local-threats.tsx';
import { StormNotes, TrackPoints } from './storm-facts.tsx';
import { KeyMessages, StormTexts } from './storm-texts.tsx';
import { useImpact, useStorms } from './storms.ts';
import { StrengthNow, StrengthOnArrival } from './strength-summary.tsx';
import { WindOdds } from './wind-odds.tsx';

/** The timeline's time to be ready is never later than the place's own deadline. */
function withDeadline(impact: ForecastImpact, { deadline, isTooLateToDrive }: Situation): ForecastImpact {
  if (isTooLateToDrive) return { ...impact, prepareBy: null };
  const isSooner = deadline?.setBy === 'county' && impact.prepareBy && deadline.at < impact.prepareBy;
  return isSooner ? { ...impact, prepareBy: deadline.at } : impact;
}

const passingTime = (impact: ForecastImpact | null): string | undefined =>
  couldAffect(impact) && impact?.phase !== 'outdated' ? impact?.closestApproach.time : undefined;

interface PlaceProps {
  storm: Storm;
  place: SavedLocation;
}

function MapForPlace({ storm, place }: PlaceProps): ReactNode {
  return <ForecastMap storm={storm} passesAt={passingTime(useImpact(storm, place))} />;
}

/** What the storm will be at the place comes first, if it is coming. What it is now can mislead. */
function ForPlace({ storm, place }: PlaceProps): ReactNode {
  const impact = useImpact(storm, place);
  const situation = useSituation(place);
  const current = impact?.phase === 'outdated' ? null : impact;
  const strength = current && strengthToCome(current);
  return (
    <>
      {strength ? (
        <StrengthOnArrival place={place} strength={strength} closestApproach={current.closestApproach} />
      ) : (
        <StrengthNow storm={storm} />
      )}
      <Block>
        <ImpactSign storm={storm} place={place} impact={impact} situation={situation} />
      </Block>
      <StormNotes storm={storm} />
      {current && <WindOdds storm={storm} place={place} impact={current} />}
      {strength && <StrengthNow storm={storm} />}
      <ForecastMapSection storm={storm} passesAt={passingTime(impact)} />
      {current && <ImpactDetails storm={storm} place={place} impact={withDeadline(current, situation)} />}
      <LocalThreats stormId={storm.id} place={place} />
    </>
  );
}

/** `place` is the saved place that it speaks for, such as the one that a push was about. */
export function StormScreen(): ReactNode {
  const { id, place: placeId } = useLocalSearchParams<{ id: string; place?: string }>();
  const [t, { yourPlaces }] = [useStrings(stormStrings), useStrings(stormImpactStrings)];
  const { language } = useReader();
  const { split } = useScreenLayout();
  const storms = useStorms();
  const storm = storms.data?.storms.find((listed) => listed.id === id.toLowerCase());
  const [places, activePlace] = [usePlaces(), useActivePlace()];
  const chosen = places.find((saved) => saved.id === placeId) ?? activePlace;
  const place = storm?.basin === 'atlantic' ? chosen : undefined;

  function absence(): ReactNode {
    if (storms.loading) return <Loading />;
    if (storms.freshness.state !== 'fresh')
      return <Message icon={CloudOff} title={t.couldNotCheck} detail={t.tryElsewhere} />;
    return (
      <Message icon={Info} title={t.notListed} detail={t.notListedAdvice}>
        <Button label={t.seeTropics} onPress={() => router.replace('/storm')} />
      </Message>
    );
  }
  if (!storm)
    return (
      <Screen title={t.storm} data={storms}>
        {absence()}
      </Screen>
    );

  const map = place ? <MapForPlace storm={storm} place={place} /> : <ForecastMap storm={storm} />;
  return (
    <Screen title={stormTitle(storm, language)} data={storms} beside={map}>
      {place && places.length > 1 && (
        // On a phone, ten places in rows would push the answer out of sight.
        <ScrollView horizontal={!split} style={styles.places}>
          <Block>
            <Choice
              label={yourPlaces}
              options={places.map((saved) => ({ value: saved.id, label: saved.name }))}
              value={place.id}
              onChange={(value) => router.setParams({ place: value })}
            />
          </Block>
        </ScrollView>
      )}
      {place ? (
        <ForPlace storm={storm} place={place} />
      ) : (
        <>
          <StrengthNow storm={storm} />
          <StormNotes storm={storm} />
          <ForecastMapSection storm={storm} />
        </>
      )}
      <KeyMessages storm={storm} />
      <TrackPoints storm={storm} />
      <StormTexts storm={storm} />
    </Screen>
  );
}

const styles = StyleSheet.create({ places: { flexGrow: 0, flexShrink: 0 } });
