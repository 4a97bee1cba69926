import type { EvacReport } from '@storm/core/situation/report';
import type { SavedLocation } from '@storm/core/places/place';
import type { Situation } from '@storm/core/situation/situation';
import { evacuationStrings } from '@storm/strings/evacuation';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { formatAge } from '@storm/strings/format';
import { placeStrings } from '@storm/strings/places';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useActivePlace } from '@/data/saved-places.ts';
import { useEvacuation, type Evacuation } from '@/features/evacuation-report/use-evacuation.ts';
import { useStatus } from '@/features/alerts/status.ts';
import { HouseholdRow } from '@/features/household/household-row.tsx';
import { HelpLineRow } from '@/features/prepare/help-line-row.tsx';
import { useSituation } from '@/features/situation/use-situation.ts';
import { signWords } from '@/features/situation/words.ts';
import { Button } from '@/ui/button.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { LinkRow } from '@/ui/link.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { AnswerDetails } from './answer-details.tsx';
import { AnswerSign } from './answer-sign.tsx';
import { RouteRow } from './feature-rows.tsx';
import { LINKS } from './links.ts';
import { PlaceSwitch } from './place-switch.tsx';
import { Quotation } from './quotation.tsx';
import { ShelterList } from './shelter-list.tsx';

interface AnsweredProps extends Pick<Evacuation, 'isCurrent'> {
  place: SavedLocation;
  report: EvacReport;
  situation: Situation;
}

function Answered({ place, report, situation, isCurrent }: AnsweredProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const drive = useStrings(driveStrings);
  const { isTooLateToDrive: isTooLate, household } = situation;
  return (
    <>
      <AnswerDetails place={place} situation={situation} />
      <Row icon={Car} title={drive.title} detail={drive.invitation} onPress={() => router.push('/drive')} />
      <ShelterList
        shelters={report.shelters}
        household={household}
        isCurrent={isCurrent('openShelters')}
        isTooLate={isTooLate}
      />
      <Section title={t.routes}>
        {report.routes.map((route) => (
          <RouteRow
            key={route.id}
            route={route}
            from={place}
            isCurrent={isCurrent('closures')}
            isTooLate={isTooLate}
          />
        ))}
        {report.routes.length === 0 && <Message icon={RouteIcon} {...t.noRoutes} />}
      </Section>
    </>
  );
}

function Unanswered({ retry }: { retry: () => unknown }): ReactNode {
  const t = useStrings(evacuationStrings);
  const { tryAgain } = useStrings(shellStrings);
  return (
    <>
      <HelpLineRow line="state" />
      <Message icon={CloudOff} title={t.noAnswer} detail={t.noAnswerAdvice}>
        <Button label={tryAgain} onPress={retry} />
      </Message>
    </>
  );
}

function PlaceScreen({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(evacuationStrings);
  const places = useStrings(placeStrings);
  const reader = useReader(place.timeZone);
  const evacuation = useEvacuation(place);
  const { data: report, freshness, unanswered } = evacuation;
  const situation = useSituation(place);
  const status = useStatus();
  const refresh = (): Promise<unknown> => Promise.all([evacuation.refresh(), status.refresh()]);
  const words = signWords(situation, reader);
  const about = [
    place.county && t.county(place.county),
    place.isCurrentGps && places.located(formatAge(place.locatedAt, reader)),
    freshness.checkedAt && t.checked(formatAge(freshness.checkedAt, reader)),
  ];
  return (
    <Screen tab title={useStrings(shellStrings).tabs.evacuation} data={{ ...evacuation, refresh }}>
      <PlaceSwitch place={place} detail={about.filter(Boolean).join('. ')} />
      <Block>
        <AnswerSign place={place} situation={situation} isLoading={!report && !unanswered} />
        {[...words.calls, ...words.orders].map((quote, index) => (
          <Quotation key={index} quote={quote} />
        ))}
      </Block>
      <HouseholdRow place={place} advice={words.household} />
      <LinkRow icon={Megaphone} title={t.countyOrders} detail={words.ordersNote} url={LINKS.orders} />
      {report ? (
        <Answered
          key={place.id}
          place={place}
          report={report}
          situation={situation}
          isCurrent={evacuation.isCurrent}
        />
      ) : unanswered ? (
        <Unanswered retry={refresh} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

export function EvacuationScreen(): ReactNode {
  const place = useActivePlace();
  return place && <PlaceScreen place={place} />;
}
