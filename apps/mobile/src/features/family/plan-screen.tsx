import { STATE_CONTACTS } from '@storm/core/county/contacts';
import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import { destinationStrings } from '@storm/strings/evacuation-destinations';
import { familyStrings } from '@storm/strings/family';
import { phrasePlan, planAsText, type Plan } from '@storm/strings/family-wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActivePlace } from '@/data/saved-places.ts';
import { ChosenShelterStatus, useChosenShelter } from '@/features/evacuation/drive/chosen-shelter.tsx';
import { useChosenDrive, useDestination } from '@/features/evacuation/drive/use-drive.ts';
import { openDrive } from '@/features/evacuation/drive/where-to-go.tsx';
import { contacts } from '@/features/household/contacts.ts';
import type { Destination } from '@/features/places/destination.ts';
import { useGazetteer } from '@/features/places/use-gazetteer.ts';
import { ImSafeRow } from '@/features/prepare/im-safe-row.tsx';
import { useChecklist } from '@/features/prepare/kit.ts';
import { useSituation } from '@/features/situation/use-situation.ts';
import { Button } from '@/ui/button.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { shareWeather } from '@/ui/share.ts';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { ContactRows } from './contact-rows.tsx';
import { textLink } from './text-link.ts';

const MOST_ITEMS_SHOWN = 4;

interface PlanPageProps extends Partial<Pick<Plan, 'where' | 'itinerary'>> {
  home: SavedLocation;
  /** Goes under the sign. */
  children?: ReactNode;
}

function PlanPage({ home, where, itinerary, children }: PlanPageProps): ReactNode {
  const t = useStrings(familyStrings);
  const { choose } = useStrings(destinationStrings);
  const reader = useReader(home.timeZone);
  const { departure, contacts: county } = useSituation(home);
  const official = county?.phone
    ? { name: t.county(county.county), phone: county.phone }
    : { name: t.state, phone: STATE_CONTACTS.phone };
  const toCall = [...useAtomValue(contacts.atom), official];
  const plan = { where, itinerary, departure, toCall, checklist: useChecklist() };
  const words = phrasePlan(plan, MOST_ITEMS_SHOWN, reader);
  // Loaded ahead of the press, since a browser opens its share sheet only in the press itself.
  const gazetteer = useGazetteer().data;
  const sharePlan = (): Promise<void> =>
    shareWeather([planAsText(plan, textLink(home, gazetteer?.whereIs(home), reader.language), reader)]);
  return (
    <Screen title={t.title}>
      <Block>
        <Sign tone="service" compact onPress={openDrive}>
          <Text variant="legend">{t.where}</Text>
          <SignTitle glyph={MapPin} title={where ? words.where : choose} leads />
          {words.route && <Text>{words.route}</Text>}
        </Sign>
        {children}
      </Block>
      <Row
        icon={ListChecks}
        title={t.pack}
        detail={words.toPack}
        onPress={() => router.push('/prepare/checklist')}
      />
      <Text variant="legend" ink="quietInk" level={2} style={styles.heading}>
        {t.call}
      </Text>
      <ContactRows official={official} />
      <ImSafeRow isBrief />
      <Block style={styles.last}>
        <Button look="solid" icon={Share} label={t.share} onPress={sharePlan} />
      </Block>
      <Footnote>{t.keptHere}</Footnote>
    </Screen>
  );
}

function PlanWithDrive({ home, to }: { home: SavedLocation; to: Destination }): ReactNode {
  const { itinerary } = useChosenDrive(home, to);
  const address = useChosenShelter(home, to)?.address;
  return (
    <PlanPage home={home} where={{ name: to.name, address }} itinerary={itinerary}>
      {to.shelterId && <ChosenShelterStatus from={home} to={to} />}
    </PlanPage>
  );
}

function PlanOf({ home }: { home: SavedLocation }): ReactNode {
  const to = useDestination(home);
  return to ? <PlanWithDrive home={home} to={to} /> : <PlanPage home={home} />;
}

/** Where we go, the route, who to call and what is left to pack. All of it is on the phone. */
export function PlanScreen(): ReactNode {
  const home = useActivePlace();
  return home && <PlanOf home={home} />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.s },
  last: { paddingBottom: 0 },
});
