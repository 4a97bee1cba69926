import { floorTo, MINUTE, toInstant } from '@storm/core/time';
import { STORM, type DrillPart, type Scene } from '../../drill/scene.ts';
import { advisoryOf } from './advisories.ts';
import { coastsKmz, coneKmz, peakSurgeKml } from './maps.ts';
import { feedOf, SPEED_MPH } from './texts.ts';

const HOST = 'www.nhc.noaa.gov';
const FILES = `${HOST}/storm_graphics/api`;

function listOf(scene: Scene): object {
  const { stormId, number, issuedAt } = advisoryOf(scene);
  const advNum = String(number).padStart(3, '0');
  const edition = { advNum, issuance: toInstant(issuedAt) };
  // Like the center near landfall, the drill moves the storm between advisories. It thus stays over the radar's eye.
  const observedAt = Math.max(issuedAt, floorTo(scene.now(), 15 * MINUTE));
  const { lat, lon } = scene.centreAt(observedAt);
  const storm = {
    id: stormId.toLowerCase(),
    binNumber: 'AT5',
    name: STORM.name,
    classification: 'HU',
    intensity: String(STORM.windKt),
    pressure: String(STORM.pressureMb),
    latitudeNumeric: Number(lat.toFixed(1)),
    longitudeNumeric: Number(lon.toFixed(1)),
    movementDir: STORM.headingDegrees,
    movementSpeed: SPEED_MPH,
    lastUpdate: toInstant(observedAt),
    publicAdvisory: edition,
    forecastAdvisory: edition,
    trackCone: { ...edition, kmzFile: `https://${FILES}/${stormId}_${advNum}adv_CONE.kmz` },
    windWatchesWarnings: { ...edition, kmzFile: `https://${FILES}/${stormId}_${advNum}adv_WW.kmz` },
    peakSurgeKML: {
      ...edition,
      peakSurgeKMLFile: `https://${FILES}/${stormId}_PeakStormSurge_${advNum}adv.kml`,
    },
  };
  return { activeStorms: [storm] };
}

export const play: DrillPart = (mirror, scene) => {
  mirror.get(`/${HOST}/CurrentStorms.json`, () => listOf(scene));
  mirror.get(`/${HOST}/index-at.xml`, () => feedOf(advisoryOf(scene)));
  mirror.get(`/${FILES}/*`, ({ url }) => {
    if (url.endsWith('_CONE.kmz')) return coneKmz(advisoryOf(scene));
    return url.endsWith('_WW.kmz') ? coastsKmz() : peakSurgeKml(advisoryOf(scene));
  });
};
