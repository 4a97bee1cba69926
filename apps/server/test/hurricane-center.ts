import { HOUR, toInstant } from '@storm/core/time';
import { coastsKmz, coneKmz, peakSurgeKml } from '../src/storms/drill/maps.ts';
import { feedOf } from '../src/storms/drill/texts.ts';
import { pushServer } from './phones.ts';

export const NHC = 'www.nhc.noaa.gov';
const FIRST_ADVISORY_AT = Date.parse('2024-10-09T21:00Z');

/** A storm that runs east along 28 N at a degree every six hours, and is over Tampa 48 hours after advisory 1. */
export function advisory(number, { stormId = 'AL142024', windKt = 90, lat = 28 } = {}) {
  const issuedAt = FIRST_ADVISORY_AT + (number - 1) * 6 * HOUR;
  const points = [0, 12, 24, 36, 48, 60, 72].map((hours) => ({
    time: issuedAt + hours * HOUR,
    lat,
    lon: -90.5 + (number - 1) + hours / 6,
    windKt,
    radiiNm: [64, 50, 34].map((kt, index) => [kt, Array(4).fill(30 * (index + 1))]),
  }));
  return { stormId, number, issuedAt, points };
}

export function listed({ stormId, number, issuedAt, points: [centre] }, changes = {}) {
  const product = (links) => ({ advNum: String(number), ...links });
  return {
    id: stormId.toLowerCase(),
    name: 'Test',
    classification: 'HU',
    intensity: String(centre.windKt),
    latitudeNumeric: centre.lat,
    longitudeNumeric: centre.lon,
    lastUpdate: toInstant(issuedAt),
    publicAdvisory: product({ url: `https://${NHC}/text/MIATCPAT5.shtml` }),
    trackCone: product({ kmzFile: `https://${NHC}/maps/${number}/cone.kmz` }),
    windWatchesWarnings: product({ kmzFile: `https://${NHC}/maps/${number}/coasts.kmz` }),
    peakSurgeKML: product({ peakSurgeKMLFile: `https://${NHC}/maps/${number}/surge.kml` }),
    ...changes,
  };
}

/** A whole server, and a hurricane center that `issue` makes publish an advisory for it to poll. */
export async function serverWithCenter(given = {}) {
  const server = await pushServer(given);
  const { mirror } = server;
  async function poll() {
    await server.sources.poll('nhc-storms');
    await server.sources.poll('nhc-texts');
  }
  async function issue(issued, { storms = [listed(issued)], feed = feedOf(issued), maps = true } = {}) {
    mirror.serve(`${NHC}/CurrentStorms.json`, { activeStorms: storms });
    mirror.serve(`${NHC}/index-at.xml`, feed);
    if (maps) {
      mirror.serve(`${NHC}/maps/${issued.number}/cone.kmz`, coneKmz(issued));
      mirror.serve(`${NHC}/maps/${issued.number}/coasts.kmz`, coastsKmz());
      mirror.serve(`${NHC}/maps/${issued.number}/surge.kml`, peakSurgeKml(issued));
    }
    server.clock.set(Math.max(server.clock.now(), issued.issuedAt));
    await poll();
  }
  return { ...server, poll, issue };
}
