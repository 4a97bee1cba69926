import type { SavedLocation } from '@storm/core/places/place';
import { kitFor } from '@storm/core/prepare/kit';
import { householdStrings } from '@storm/strings/household';
import { prepareStrings } from '@storm/strings/prepare';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { changeHousehold, useHousehold, useKitPlace } from '@/features/household/households.ts';
import { MemberRows } from '@/features/household/member-rows.tsx';
import { Button } from '@/ui/button.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { goBack } from '@/ui/header.tsx';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { hasRoomFor } from './checklist.ts';
import { addKit, countLacking } from './kit.ts';

function Kit({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(prepareStrings);
  const { sharedWithKit } = useStrings(householdStrings);
  const household = useHousehold(place);
  const supplies = kitFor(household).map(({ supply, quantity }) => ({ label: t.supplies[supply], quantity }));

  async function add(): Promise<void> {
    if (!hasRoomFor(countLacking(household))) return showToast(t.problems.full);
    if (!(await addKit({ placeId: place.id, household }))) return;
    showToast(t.kitAdded);
    goBack();
  }

  return (
    <Screen title={t.kit}>
      <MemberRows household={household} onChange={(change) => changeHousehold(place.id, change)} />
      <Footnote>{sharedWithKit(place.name)}</Footnote>
      <Block>
        <Button look="solid" label={t.addKit} onPress={add} />
      </Block>
      {supplies.map(({ label, quantity }) => (
        <Row key={label} title={label} figure={String(quantity)} />
      ))}
    </Screen>
  );
}

export function KitScreen(): ReactNode {
  const place = useKitPlace();
  return place ? <Kit place={place} /> : <Redirect href="/onboarding" />;
}
