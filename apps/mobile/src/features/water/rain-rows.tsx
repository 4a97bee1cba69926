import { RAIN_HOURS, rainToCome, type FallenRain, type RainHour } from '@storm/core/water/rain';
import type { Reader } from '@storm/strings/format';
import { waterStrings } from '@storm/strings/water';
import { formatInches, phraseFallenRain } from '@storm/strings/water-wording';
import type { ReactNode } from 'react';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';

export function RainRows({
  fallen,
  forecast,
  reader,
}: {
  fallen: FallenRain | null;
  forecast: readonly RainHour[];
  reader: Reader;
}): ReactNode {
  const t = useStrings(waterStrings).rain;
  // A few dry hours say nothing of the day.
  const isUnknown = fallen?.inches === 0 && fallen.hoursKnown < RAIN_HOURS;
  const coming = rainToCome(forecast, reader.now);
  return (
    <>
      <Row
        title={t.fallen}
        detail={fallen ? phraseFallenRain(fallen, reader) : t.unknown}
        figure={fallen && !isUnknown ? formatInches(fallen.inches) : undefined}
      />
      <Row
        title={t.toCome}
        detail={coming ? t.nextHours(coming.hours) : t.unknown}
        figure={coming ? formatInches(coming.inches) : undefined}
      />
    </>
  );
}
