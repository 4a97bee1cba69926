import type { PlainAnswer } from '@storm/core/evac/plain-answer';
import type { EvacReport } from '@storm/core/evac/report';
import type { SavedLocation } from '@storm/core/places/place';
import { evacuationStrings } from '@storm/strings/evacuation';
import { phraseAnswer } from '@storm/strings/evacuation-answer';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { formatAge } from '@storm/strings/format';
import { placeStrings } from '@storm/strings/places';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useActivePlace } from '@/features/places/saved-places.ts';
import { HelpLineRow } from '@/features/prepare/help-line-row.tsx';
import { Button } from '@/ui/button.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { AnswerDetails } from './answer-details.tsx';
import { AnswerSign } from './answer-sign.tsx';
import { RouteRow } from './feature-rows.tsx';
import { PlaceSwitch } from './place-switch.tsx';
import { Quotation } from './quotation.tsx';
import { ShelterList } from './shelter-list.tsx';
import { useEvacuation, type Evacuation } from './use-evacuation.ts';

interface AnsweredProps extends Pick<Evacuation, 'isCurrent'> {
  place: SavedLocation;
  report: EvacReport;
  answer: PlainAnswer;
}

function Answered({ place, report, answer, isCurrent }: AnsweredProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const drive = useStrings(driveStrings);
  const words = phraseAnswer(answer, useReader(place.timeZone));
  const isTooLate = answer.isTooLateToDrive;
  return (
    <>
      <Block>
        <AnswerSign answer={answer} words={words} />
        {words.orders.map((order, index) => (
          <Quotation key={answer.orders[index]!.id} quote={order} />
        ))}
      </Block>
      <AnswerDetails place={place} answer={answer} words={words} />
      <Row icon={Car} title={drive.title} detail={drive.invitation} onPress={() => router.push('/drive')} />
      <ShelterList shelters={report.shelters} isCurrent={isCurrent('openShelters')} isTooLate={isTooLate} />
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
      <Block>
        <Sign tone="unknown">
          <Text variant="display" level={2}>
            {t.noAnswer}
          </Text>
          <Text>{t.noAnswerAdvice}</Text>
          <Button label={tryAgain} onPress={retry} />
        </Sign>
      </Block>
      <HelpLineRow line="state" />
    </>
  );
}

function PlaceScreen({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(evacuationStrings);
  const places = useStrings(placeStrings);
  const reader = useReader();
  const evacuation = useEvacuation(place);
  const { data: report, answer, freshness } = evacuation;
  const about = [
    place.county && t.county(place.county),
    place.isCurrentGps && places.located(formatAge(place.locatedAt, reader)),
    freshness.checkedAt && t.checked(formatAge(freshness.checkedAt, reader)),
  ];
  return (
    <Screen tab title={useStrings(shellStrings).tabs.evacuation} data={evacuation}>
      <PlaceSwitch place={place} detail={about.filter(Boolean).join('. ')} />
      {report && answer ? (
        <Answered
          key={place.id}
          place={place}
          report={report}
          answer={answer}
          isCurrent={evacuation.isCurrent}
        />
      ) : evacuation.offline ? (
        <Unanswered retry={evacuation.refresh} />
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
