import { nowcastStrings } from '@storm/strings/nowcast';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useActivePlace } from '@/data/saved-places.ts';
import { ForecastContent } from '@/features/forecast/forecast-content.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useStrings } from '@/ui/wording.ts';

export function NearbyScreen(): ReactNode {
  const [t, place] = [useStrings(nowcastStrings), useActivePlace()];
  if (!place) return <Redirect href="/" />;
  return (
    <Screen title={t.around(place.name)}>
      <ForecastContent place={place} />
    </Screen>
  );
}
