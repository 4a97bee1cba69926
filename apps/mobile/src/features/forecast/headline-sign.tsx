import { rainSteps } from '@storm/core/nowcast/outlook';
import type { SavedLocation } from '@storm/core/places/place';
import { forecastStrings } from '@storm/strings/forecast';
import { formatDegrees, joinPhrases } from '@storm/strings/forecast-wording';
import { formatAge } from '@storm/strings/format';
import { nowcastStrings } from '@storm/strings/nowcast';
import type { ReactNode } from 'react';
import { useConditions } from '@/features/conditions/conditions.ts';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { RainChart } from './rain-chart.tsx';
import type { PlaceForecast } from './use-forecast.ts';
import { useHeadline } from './use-headline.ts';

function Measured({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(forecastStrings);
  const { temperatureF = null, windMph = null, gustMph = null } = useConditions(place) ?? {};
  const words = joinPhrases(
    temperatureF !== null && t.measured(formatDegrees(Math.round(temperatureF))),
    windMph !== null && t.wind(Math.round(windMph), gustMph && Math.round(gustMph)),
  );
  return words ? (
    <Text variant="small" ink="quietInk">
      {words}
    </Text>
  ) : null;
}

/** The sheet's answer: the next hour from radar, and what follows it from the forecast. */
export function HeadlineSign({
  place,
  forecast,
}: {
  place: SavedLocation;
  forecast: PlaceForecast;
}): ReactNode {
  const t = useStrings(nowcastStrings);
  const { reader } = forecast;
  const { radar, isKnown, title, next } = useHeadline(place, forecast);
  const steps = radar.data && isKnown ? rainSteps(radar.data, reader.now) : [];
  const seenAt = radar.data?.national?.validTime;
  return (
    <>
      <Sign tone={isKnown ? 'plain' : 'unknown'}>
        <Text variant="legend" ink="quietInk">
          {place.name}
        </Text>
        <Text variant="title" level={2}>
          {title}
        </Text>
        {next ? (
          <Text variant="heading" maxFontSizeMultiplier={1.5}>
            {next}
          </Text>
        ) : null}
        {steps.length > 1 && steps.some(({ rain }) => rain) && <RainChart steps={steps} reader={reader} />}
        <Measured place={place} />
      </Sign>
      {isKnown && seenAt && (
        <Text variant="small" ink="quietInk">
          {t.basis(formatAge(seenAt, reader))}
        </Text>
      )}
    </>
  );
}
