import { onboardingStrings } from '@storm/strings/onboarding';
import { placeStrings } from '@storm/strings/places';
import { useState, type ReactNode } from 'react';
import { addPlace } from '@/features/places/change-places.ts';
import { SearchField } from '@/features/places/search-field.tsx';
import { TownResults } from '@/features/places/town-results.tsx';
import { FormStep } from '@/ui/step.tsx';
import { useStrings } from '@/ui/wording.ts';

export function CityStep(): ReactNode {
  const { title, reason } = useStrings(onboardingStrings).city;
  const [typed, setTyped] = useState('');
  return (
    <>
      <FormStep title={title} reason={reason}>
        <SearchField label={useStrings(placeStrings).searchCities} value={typed} onChangeText={setTyped} />
      </FormStep>
      <TownResults typed={typed} onPick={(place) => addPlace({ ...place, kind: 'city' })} />
    </>
  );
}
