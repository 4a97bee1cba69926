import { nearestSignal } from '@storm/core/radio/station';
import { weatherRadioFor } from '@storm/core/radio/weather-radio';
import { radioStrings } from '@storm/strings/radio';
import type { ReactNode } from 'react';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useListenerPlace, useStations } from './stations.ts';

/** The frequencies for a real radio, which works when the towers do not. */
export function TuneTo(): ReactNode {
  const t = useStrings(radioStrings);
  const place = useListenerPlace();
  const { data } = useStations();
  const signal = place && data && nearestSignal(place, data.stations);
  const transmitters = weatherRadioFor(place?.county);
  return (
    <>
      {signal && <Text variant="title">{t.tuneTo(signal.frequencyMhz.toFixed(1))}</Text>}
      {transmitters.length > 0 && (
        <Text>
          {t.weatherRadio(transmitters.map(({ frequency, site }) => `${frequency} MHz (${site})`).join(', '))}
        </Text>
      )}
    </>
  );
}
