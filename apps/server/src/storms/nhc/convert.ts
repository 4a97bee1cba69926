import type { Edition, Storm } from '@storm/core/storms/storm';
import { categoryOf, windMph } from '@storm/core/storms/strength';
import { stormMovement, stormTitle } from '@storm/strings/storm-wording';
import type { Bulletin } from './bulletin.ts';
import { readTrack } from './forecast-advisory.ts';
import { forecastsSurge, readHeadline, readKeyMessages, saysStationary } from './public-texts.ts';
import type { StormFile } from './sources.ts';
import { isAtlantic } from './storm-list.ts';
import { versionOf, type StormMaps } from './storm-maps.ts';
import { readWindChances } from './wind-chances.ts';

const editionOf = ({ advisory, issuedAt }: Pick<Bulletin, 'advisory' | 'issuedAt'>): Edition => ({
  advisory: advisory ?? '',
  issuedAt,
});

export function toStorm({ listed, texts, maps }: StormFile): Storm {
  const { advisory, forecast, previousForecast, discussion, probabilities } = texts;
  const { classification, intensity: windKt, movementDir, movementSpeed } = listed;
  const name = listed.name ?? listed.id.slice(0, 4).toUpperCase();
  const motion =
    movementSpeed && movementDir !== null ? { towardDegrees: movementDir, speedMph: movementSpeed } : null;
  const isStationary =
    !motion && (movementSpeed === 0 || ((advisory && saysStationary(advisory)) ?? !!listed.hasNoMovement));
  const update =
    texts.update && texts.update.issuedAt > (advisory?.issuedAt ?? '') ? texts.update : undefined;
  const cone = maps.cone?.content;
  return {
    id: listed.id,
    name,
    title: stormTitle({ name, classification }, 'en'),
    basin: isAtlantic(listed) ? 'atlantic' : 'pacific',
    classification,
    category: categoryOf(classification, windKt),
    windKt,
    windMph: windMph(windKt),
    pressureMb: listed.pressure,
    position: { lat: listed.latitudeNumeric, lon: listed.longitudeNumeric },
    observedAt: listed.lastUpdate,
    movement: stormMovement({ motion, isStationary }, 'en'),
    motion,
    isStationary,
    advisory: advisory?.advisory ?? listed.publicAdvisory?.advNum ?? null,
    advisoryTime: advisory?.issuedAt ?? listed.lastUpdate,
    advisoryText: advisory?.text ?? '',
    headline: (update && readHeadline(update)) ?? (advisory && readHeadline(advisory)) ?? null,
    update: update ? { issuedAt: update.issuedAt, text: update.text } : null,
    discussion: discussion
      ? { ...editionOf(discussion), text: discussion.text, keyMessages: readKeyMessages(discussion) }
      : null,
    cone: cone ? editionOf(cone) : null,
    conePolygon: cone?.polygon ?? null,
    coastalAlerts: cone?.coastalAlerts ?? [],
    forecast: forecast ? editionOf(forecast) : null,
    trackPoints: forecast ? readTrack(forecast) : [],
    pastTrack: [],
    arrivalMaps: null,
    previousForecast: previousForecast
      ? { ...editionOf(previousForecast), trackPoints: readTrack(previousForecast) }
      : null,
    windChances: probabilities
      ? { ...editionOf(probabilities), sites: readWindChances(probabilities) }
      : null,
    notes: [],
  };
}

/** A storm's surge maps, and whether they are all that the center forecasts. */
export function surgeOf({
  listed,
  texts,
  maps,
}: StormFile): Omit<StormMaps, 'cone'> & { isCurrent: boolean } {
  if (!isAtlantic(listed)) return { isCurrent: true };
  // An outline that is out of date would keep a watch that has been lifted or raised.
  const surgeAlerts =
    maps.surgeAlerts?.version === versionOf(listed.stormSurgeWatchWarningGIS) ? maps.surgeAlerts : undefined;
  // No link is not the same as no surge: the text can forecast it first.
  const isForecast = !!listed.peakSurgeKML || !texts.advisory || forecastsSurge(texts.advisory);
  if (!isForecast) return { surgeAlerts, isCurrent: true };
  const { peakSurge } = maps;
  return {
    peakSurge,
    surgeAlerts,
    isCurrent: !!peakSurge && peakSurge.version === versionOf(listed.peakSurgeKML),
  };
}
