import { onboardingStrings } from '@storm/strings/onboarding';
import { placeStrings } from '@storm/strings/places';
import { useState, type ReactNode } from 'react';
import { addPlace } from '@/features/places/change-places.ts';
import { SearchField } from '@/features/places/search-field.tsx';
import { TownResults } from '@/features/places/town-results.tsx';
import { Block } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';

export function CityStep(): ReactNode {
  const { title, reason } = useStrings(onboardingStrings).city;
  const [typed, setTyped] = useState('');
  return (
    <>
      <Block>
        <Text variant="display" level={1}>
          {title}
        </Text>
        <Text ink="quietInk">{reason}</Text>
        <SearchField label={useStrings(placeStrings).searchCities} value={typed} onChangeText={setTyped} />
      </Block>
      <TownResults typed={typed} onPick={(place) => addPlace({ ...place, kind: 'city' })} />
    </>
  );
}
