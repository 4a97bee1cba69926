import { toPosition, type Area } from '@storm/core/geo/geometry';
import { travel, type LatLon } from '@storm/core/geo/point';
import { HOUR, MINUTE, toInstant } from '@storm/core/time';
import type { Scene } from '../../drill/scene.ts';
import { RUN_MS } from '../../drill/stages.ts';
import { countiesNamed } from '../../zones/nws/zones.drill.ts';
import type { DrillMessage } from './message.ts';

/** Storms in the rain bands, each warned of anew every `everyMs`. */
const STORMS = [
  {
    event: 'Tornado Warning',
    code: 'TO.W',
    severity: 'Extreme',
    counties: 'Hillsborough',
    from: { lat: 27.85, lon: -82.38 },
    everyMs: 40 * MINUTE,
    hazard: 'A tornado.',
    instruction:
      'Go to an inside room on the lowest floor now, and keep away from windows. Leave a mobile home or a car for a strong building.',
    escalation: { tornadoDamageThreat: ['CONSIDERABLE'] },
  },
  {
    event: 'Severe Thunderstorm Warning',
    code: 'SV.W',
    severity: 'Severe',
    counties: 'Polk',
    from: { lat: 27.8, lon: -81.62 },
    everyMs: HOUR,
    hazard: 'Gusts of 60 mph.',
    instruction: 'Go indoors and keep away from windows until the storm has passed.',
    escalation: { thunderstormDamageThreat: ['CONSIDERABLE'] },
  },
  {
    event: 'Flash Flood Warning',
    code: 'FF.W',
    severity: 'Severe',
    counties: 'Charlotte, Sarasota, DeSoto',
    from: { lat: 26.95, lon: -82.0 },
    everyMs: 3 * HOUR,
    hazard: 'Water rising fast in streets and creeks.',
    instruction: 'Move to higher ground. Never drive onto a flooded road.',
    escalation: { flashFloodDamageThreat: ['CATASTROPHIC'] },
  },
] as const;

const HEADING_DEGREES = 325;
const SPEED_KT = 25;
/** Each warning has been out this long when the outer bands arrive, and gets worse this long after it was issued. */
const [HEAD_START_MS, ESCALATES_AFTER_MS] = [4 * MINUTE, 9 * MINUTE];

/** The usual wedge, which widens ahead of the storm. */
function wedgeFrom(storm: LatLon): Area {
  const corners = [
    [-110, 6],
    [-20, 30],
    [20, 30],
    [110, 6],
    [-110, 6],
  ] as const;
  const ring = corners.map(([turn, km]) => toPosition(travel(storm, HEADING_DEGREES + turn, km)));
  return { type: 'Polygon', coordinates: [ring] };
}

export function stormWarnings(scene: Scene): DrillMessage[] {
  if (!scene.hasReached('outer-bands') || scene.hasReached('landfall')) return [];
  const firstIssued = scene.timeOf('outer-bands') - HEAD_START_MS;
  return STORMS.map(({ everyMs, from, hazard, escalation, ...storm }) => {
    const round = Math.floor((scene.now() - firstIssued) / everyMs);
    const issued = firstIssued + round * everyMs;
    const isWorse = scene.now() >= issued + ESCALATES_AFTER_MS;
    const sent = isWorse ? issued + ESCALATES_AFTER_MS : issued;
    const motion = `${toInstant(issued).slice(0, 19)}-00:00...storm...${HEADING_DEGREES - 180}DEG...${SPEED_KT}KT...${from.lat},${from.lon}`;
    return {
      ...storm,
      number: 1 + ((scene.run() * (RUN_MS / everyMs) + round) % 9999),
      action: isWorse ? 'CON' : 'NEW',
      kind: 'county',
      counties: countiesNamed(storm.counties),
      geometry: wedgeFrom(from),
      sent,
      expires: issued + everyMs,
      description: `* A storm in an outer band of the hurricane was moving northwest at 30 mph.\n\nHAZARD...${hazard}\n\nSOURCE...Radar.`,
      parameters: { eventMotionDescription: [motion], ...(isWorse && escalation) },
    };
  });
}

/** These have no polygon, like the real ones. */
export function areaAlerts(scene: Scene): DrillMessage[] {
  const [sent, expires] = [scene.timeOf('outer-bands') - HOUR, scene.timeOf('landfall') + 6 * HOUR];
  if (scene.now() < sent || scene.now() >= expires) return [];
  const all = {
    action: 'NEW',
    number: 1 + (scene.run() % 999),
    sent,
    expires,
  } as const;
  return [
    {
      ...all,
      event: 'Tornado Watch',
      code: 'TO.A',
      severity: 'Extreme',
      kind: 'county',
      counties: countiesNamed(
        'Hillsborough, Pinellas, Manatee, Sarasota, Charlotte, Lee, Polk, Hardee, DeSoto, Highlands, Glades, Hendry, Collier, Osceola, Okeechobee',
      ),
      description: "Storms in the hurricane's outer bands may bring tornadoes with little notice.",
    },
    {
      ...all,
      event: 'Flood Watch',
      code: 'FA.A',
      severity: 'Severe',
      kind: 'forecast',
      counties: countiesNamed(
        'Hillsborough, Pinellas, Pasco, Hernando, Manatee, Polk, Sumter, Lake, Orange, Seminole, Volusia',
      ),
      description:
        '* WHAT...Six to ten inches of rain may flood streets, creeks and low ground.\n\n* WHEN...Until the hurricane has passed.',
      instruction: 'Know your way to higher ground, and listen for a Flood Warning.',
    },
    {
      ...all,
      event: 'Rip Current Statement',
      code: 'RP.S',
      severity: 'Moderate',
      kind: 'forecast',
      counties: countiesNamed('Bay, Gulf, Franklin, Walton'),
      description:
        '* WHAT...Swell from the hurricane is causing strong rip currents.\n\n* WHERE...Panhandle beaches.',
      instruction: 'Keep out of the Gulf.',
    },
  ];
}
