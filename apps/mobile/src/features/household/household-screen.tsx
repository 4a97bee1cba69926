import { householdStrings } from '@storm/strings/household';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { Button } from '@/ui/button.tsx';
import { goBack } from '@/ui/header.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useStrings } from '@/ui/wording.ts';
import { HouseholdForm } from './household-form.tsx';
import { changeHousehold, useHousehold } from './households.ts';

export function HouseholdScreen(): ReactNode {
  const t = useStrings(householdStrings);
  const { place: id } = useLocalSearchParams<{ place: string }>();
  const place = usePlaces().find((saved) => saved.id === id);
  const household = useHousehold({ id });
  if (!place) return <Redirect href="/settings" />;
  return (
    <Screen title={t.title}>
      <Section title={place.name}>
        <HouseholdForm household={household} onChange={(change) => changeHousehold(id, change)} />
      </Section>
      <Block>
        <Button look="solid" label={t.done} onPress={goBack} />
      </Block>
    </Screen>
  );
}
