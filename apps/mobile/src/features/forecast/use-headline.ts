import { headlineOf } from '@storm/core/forecast/headline';
import { isWet, type Sky } from '@storm/core/forecast/sky';
import { outlookOf, type Outlook } from '@storm/core/nowcast/outlook';
import type { SavedLocation } from '@storm/core/places/place';
import type { RadarPointReply } from '@storm/core/radar/frame';
import { forecastStrings } from '@storm/strings/forecast';
import { headlineWords, joinPhrases, laterWords, type HeadlineWords } from '@storm/strings/forecast-wording';
import { formatAge } from '@storm/strings/format';
import { nowcastStrings } from '@storm/strings/nowcast';
import type { ServerData } from '@/data/server-data.ts';
import { useRadarPoint } from '@/features/radar/use-radar-point.ts';
import type { Glyph } from '@/ui/icon.tsx';
import { isDark, skyGlyph } from './sky-glyph.ts';
import type { PlaceForecast } from './use-forecast.ts';

export interface ShownHeadline extends HeadlineWords {
  radar: ServerData<RadarPointReply>;
  /** Whether radar has an answer for the next hour. */
  isKnown: boolean;
  glyph: Glyph;
}

/** The nowcast and the forecast in words. The line says the age of whichever is not current. */
export function useHeadline(
  place: SavedLocation,
  { data, freshness, loading, reader }: PlaceForecast,
): ShownHeadline {
  const t = forecastStrings[reader.language];
  const radar = useRadarPoint(place);
  // A copy that was fresh when it came still speaks for its hour with the towers down, and says its age.
  const outlook: Outlook = radar.data ? outlookOf(radar.data, reader.now) : { kind: 'unknown' };
  const national = radar.data?.national;
  const headline = headlineOf(outlook, data ?? { hours: [], days: [] }, reader.now);
  const words = headlineWords(outlook, headline, reader);
  const isKnown = outlook.kind !== 'unknown';
  if (!isKnown && radar.loading) {
    words.title = nowcastStrings[reader.language].checking;
    words.line = laterWords(headline.later, reader) ?? words.title;
  }
  const usesForecast = headline.endsBy !== undefined || headline.later.kind !== 'unknown';
  const line = joinPhrases(
    words.line,
    isKnown &&
      national &&
      radar.freshness.state !== 'fresh' &&
      t.radarAge(formatAge(national.validTime, reader)),
    usesForecast &&
      data?.issuedAt &&
      freshness.state !== 'fresh' &&
      !loading &&
      t.age(formatAge(data.issuedAt, reader)),
  );

  const hour = data?.hours[0];
  // Whether it rains is the radar's to say, and the forecast only adds the clouds.
  const drySky: Sky = hour?.sky && !isWet(hour.sky) ? hour.sky : 'cloudy';
  const sky = { unknown: null, dry: drySky, coming: 'rain', raining: 'rain' } as const;
  const glyph = skyGlyph(sky[outlook.kind], !!hour && isDark(hour.time, data.days[0]));
  return { ...words, line, radar, isKnown, glyph };
}
