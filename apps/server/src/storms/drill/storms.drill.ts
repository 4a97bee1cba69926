import { floorTo, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { STORM, type DrillPart, type Scene } from '../../drill/scene.ts';
import { advisoryOf, hasCoastalAlerts, isHurricane, isListed, vitalsOf } from './advisories.ts';
import { arrivalKmz } from './arrival.ts';
import { coastsKmz, coneKmz, peakSurgeKml } from './maps.ts';
import { feedOf, quietFeed } from './texts.ts';

const HOST = 'www.nhc.noaa.gov';
const FILES = `${HOST}/storm_graphics/api`;

function listOf(scene: Scene): object {
  if (!isListed(scene)) return { activeStorms: [] };
  const advisory = advisoryOf(scene);
  const { stormId, number, issuedAt, points } = advisory;
  const { speedMph, pressureMb } = vitalsOf(advisory);
  const advNum = String(number).padStart(3, '0');
  const edition = { advNum, issuance: toInstant(issuedAt) };
  // Like the center near landfall, the drill moves the storm between advisories. It thus stays over the radar's eye.
  const observedAt = Math.max(issuedAt, floorTo(scene.now(), 15 * MINUTE));
  const { lat, lon } = scene.centreAt(observedAt);
  const kmzOf = (name: string): object => ({
    ...edition,
    kmzFile: `https://${FILES}/${stormId}_${advNum}adv_${name}.kmz`,
  });
  const storm = {
    id: stormId.toLowerCase(),
    binNumber: 'AT5',
    name: STORM.name,
    classification: isHurricane(advisory) ? 'HU' : 'TS',
    intensity: String(points[0]!.windKt),
    pressure: String(pressureMb),
    latitudeNumeric: Number(lat.toFixed(1)),
    longitudeNumeric: Number(lon.toFixed(1)),
    movementDir: STORM.headingDegrees,
    movementSpeed: speedMph,
    lastUpdate: toInstant(observedAt),
    publicAdvisory: edition,
    forecastAdvisory: edition,
    trackCone: kmzOf('CONE'),
    earliestArrivalTimeTSWindsGIS: kmzOf('earliest_reasonable_toa_34'),
    mostLikelyTimeTSWindsGIS: kmzOf('most_likely_toa_34'),
  };
  const coastal = {
    windWatchesWarnings: kmzOf('WW'),
    peakSurgeKML: {
      ...edition,
      peakSurgeKMLFile: `https://${FILES}/${stormId}_PeakStormSurge_${advNum}adv.kml`,
    },
  };
  return { activeStorms: [{ ...storm, ...(hasCoastalAlerts(advisory) && coastal) }] };
}

export const play: DrillPart = (mirror, scene) => {
  mirror.get(`/${HOST}/CurrentStorms.json`, () => listOf(scene));
  mirror.get(`/${HOST}/index-at.xml`, () =>
    isListed(scene) ? feedOf(advisoryOf(scene)) : quietFeed(floorTo(scene.now(), 6 * HOUR)),
  );
  mirror.get(`/${FILES}/*`, ({ url }) => {
    const advisory = advisoryOf(scene);
    if (url.endsWith('_CONE.kmz')) return coneKmz(advisory);
    if (url.endsWith('_toa_34.kmz')) return arrivalKmz(advisory, url.includes('earliest'));
    return url.endsWith('_WW.kmz') ? coastsKmz(advisory.coast === 'watched') : peakSurgeKml(advisory);
  });
};
