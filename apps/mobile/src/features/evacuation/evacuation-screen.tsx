import type { SavedLocation } from '@storm/core/places/place';
import { evacuationStrings } from '@storm/strings/evacuation';
import { destinationStrings } from '@storm/strings/evacuation-destinations';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { formatAge } from '@storm/strings/format';
import { placeStrings } from '@storm/strings/places';
import { shellStrings } from '@storm/strings/shell';
import Car from 'lucide-react-native/icons/car';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useActivePlace } from '@/data/saved-places.ts';
import { useStatus } from '@/features/alerts/status.ts';
import { useEvacuation, type Evacuation } from '@/features/evacuation-report/use-evacuation.ts';
import { HouseholdRow } from '@/features/household/household-row.tsx';
import { FamilyPlanRow } from '@/features/prepare/family-plan-row.tsx';
import { UpdateRows } from '@/features/situation/update-rows.tsx';
import { useSituation, type KnownSituation } from '@/features/situation/use-situation.ts';
import { signWords } from '@/features/situation/words.ts';
import { Button } from '@/ui/button.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { AnswerDetails } from './answer-details.tsx';
import { AnswerSign } from './answer-sign.tsx';
import { CountySection, RideRows } from './county/county-section.tsx';
import { openDrive, WhereToGo } from './drive/where-to-go.tsx';
import { RouteRow } from './feature-rows.tsx';
import { EvacuationMap } from './map/evacuation-map.tsx';
import { AllOrdersRow, OfficialWords } from './officials-say.tsx';
import { PlaceSwitch } from './place-switch.tsx';
import { RecoverySection } from './recovery/recovery-section.tsx';
import { ShelterList } from './shelter-list.tsx';

interface PartProps {
  place: SavedLocation;
  evacuation: Evacuation;
  situation: KnownSituation;
}

function Shelters({ evacuation, situation }: Omit<PartProps, 'place'>): ReactNode {
  const t = useStrings(evacuationStrings);
  const { tryAgain } = useStrings(shellStrings);
  const { data: report, unanswered, isCurrent, refresh } = evacuation;
  if (report) {
    return (
      <ShelterList shelters={report.shelters} situation={situation} isCurrent={isCurrent('openShelters')} />
    );
  }
  if (!unanswered) return <Loading />;
  return (
    <Message icon={CloudOff} title={t.noAnswer} detail={t.noAnswerAdvice}>
      <Button label={tryAgain} onPress={refresh} />
    </Message>
  );
}

function Routes({ place, evacuation: { data: report, isCurrent }, situation }: PartProps): ReactNode {
  const t = useStrings(evacuationStrings);
  if (!report) return null;
  return (
    <Section title={t.routes}>
      {report.routes.map((route) => (
        <RouteRow
          key={route.id}
          route={route}
          from={place}
          isCurrent={isCurrent('closures')}
          isTooLate={situation.isTooLateToDrive}
        />
      ))}
      {report.routes.length === 0 && <Message icon={RouteIcon} {...t.noRoutes} />}
    </Section>
  );
}

/** What follows the answer, the most pressing first. */
function Details({ place, evacuation, situation }: PartProps): ReactNode {
  const t = useStrings(destinationStrings);
  const drive = useStrings(driveStrings);
  const words = signWords(situation, useReader(place.timeZone));
  const { action, household, goingBack, isCovered, isTooLateToDrive } = situation;
  const couldGo = isCovered && !isTooLateToDrive && !goingBack;
  const mustRead = action === 'read-order' || isTooLateToDrive;
  return (
    <>
      {mustRead && <OfficialWords words={words} />}
      <RecoverySection situation={situation} timeZone={place.timeZone} />
      <UpdateRows updates={situation.updates} timeZone={place.timeZone} />
      {couldGo && household.hasCar === false && (
        <Section title={t.noCar}>
          <RideRows situation={situation} />
        </Section>
      )}
      {couldGo && <WhereToGo from={place} />}
      <Shelters evacuation={evacuation} situation={situation} />
      <Section title={t.household}>
        <FamilyPlanRow />
        {!couldGo && <Row icon={Car} title={drive.title} onPress={openDrive} />}
        <HouseholdRow place={place} advice={words.household} />
      </Section>
      <Section title={t.about}>
        {!mustRead && <OfficialWords words={words} />}
        <AllOrdersRow words={words} />
        {evacuation.data && <AnswerDetails place={place} situation={situation} />}
      </Section>
      <CountySection situation={situation} />
      <Routes place={place} evacuation={evacuation} situation={situation} />
    </>
  );
}

function PlaceScreen({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(evacuationStrings);
  const places = useStrings(placeStrings);
  const reader = useReader(place.timeZone);
  const ofPlace = useEvacuation(place);
  const situation = useSituation(place);
  const status = useStatus();
  const evacuation = { ...ofPlace, refresh: () => Promise.all([ofPlace.refresh(), status.refresh()]) };
  const { data: report, freshness, unanswered } = evacuation;
  const { cramped } = useScreenLayout();
  const about = [
    // In large text it would push the answer out of sight.
    place.county && !cramped && t.county(place.county),
    place.isCurrentGps && places.located(formatAge(place.locatedAt, reader)),
    freshness.checkedAt && t.checked(formatAge(freshness.checkedAt, reader)),
  ];
  return (
    <Screen
      tab
      title={useStrings(shellStrings).tabs.evacuation}
      data={evacuation}
      beside={<EvacuationMap place={place} />}
    >
      <PlaceSwitch place={place} detail={about.filter(Boolean).join('. ')} />
      <Block>
        <AnswerSign place={place} situation={situation} isLoading={!report && !unanswered} />
      </Block>
      <Details key={place.id} place={place} evacuation={evacuation} situation={situation} />
    </Screen>
  );
}

export function EvacuationScreen(): ReactNode {
  const place = useActivePlace();
  return place && <PlaceScreen place={place} />;
}
