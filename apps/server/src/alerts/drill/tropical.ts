import { polygonsOf, type Area } from '@storm/core/geo/geometry';
import { floorTo, HOUR } from '@storm/core/time';
import type { County } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import { haveWarningsEnded, warningsEndAt, type Scene } from '../../drill/scene.ts';
import { countiesNamed } from '../../zones/nws/zones.drill.ts';
import type { DrillMessage } from './message.ts';

/** The counties under a surge warning: how far east it reaches, and its height in feet. */
const SURGE: Record<string, { eastToLon: number; feet: [number, number] }> = {
  Levy: { eastToLon: -82.7, feet: [3, 5] },
  Citrus: { eastToLon: -82.55, feet: [3, 5] },
  Hernando: { eastToLon: -82.57, feet: [3, 5] },
  Pasco: { eastToLon: -82.65, feet: [4, 7] },
  Pinellas: { eastToLon: -82.5, feet: [8, 12] },
  Hillsborough: { eastToLon: -82.36, feet: [8, 12] },
  Manatee: { eastToLon: -82.46, feet: [8, 12] },
  Sarasota: { eastToLon: -82.34, feet: [8, 12] },
  Charlotte: { eastToLon: -81.97, feet: [4, 7] },
  Lee: { eastToLon: -81.8, feet: [4, 7] },
};

const COAST = countiesNamed(Object.keys(SURGE).join(', '));
const INLAND = countiesNamed('Sumter, Polk, Hardee, DeSoto, Lake, Orange, Osceola, Seminole');
const FRINGE = countiesNamed(
  'Collier, Hendry, Glades, Highlands, Okeechobee, Indian River, Brevard, Volusia, Marion, Flagler',
);

const THREAT =
  '- THREAT TO LIFE AND PROPERTY THAT INCLUDES TYPICAL FORECAST UNCERTAINTY IN TRACK, SIZE AND INTENSITY:';

function section(name: string, forecast: string, threat: string, act: string): string {
  return `* ${name}\n- LATEST LOCAL FORECAST: ${forecast}\n\n${THREAT} Potential for ${threat}\n- ACT: ${act}`;
}

function threatsIn(county: County): string {
  const feet = SURGE[county.name]?.feet;
  const [peak, wind] = FRINGE.includes(county)
    ? ['35-45 mph with gusts to 60 mph', '58 to 73 mph']
    : feet?.[0] === 8
      ? ['95-115 mph with gusts to 140 mph', 'greater than 110 mph']
      : ['60-80 mph with gusts to 100 mph', '74 to 110 mph'];
  return [
    `* LOCATIONS AFFECTED\n- ${county.name} County`,
    section(
      'WIND',
      `Damaging wind\n- Peak Wind Forecast: ${peak}`,
      `wind ${wind}`,
      'Finish protecting your home, and be in a strong building before the wind rises.',
    ),
    feet &&
      section(
        'STORM SURGE',
        `Life-threatening storm surge possible\n- Peak Storm Surge Inundation: The potential for ${feet.join('-')} feet above ground somewhere within surge prone areas`,
        `storm surge flooding greater than ${feet[0] < 8 ? 3 : 9} feet above ground`,
        'If your zone is told to evacuate, go while the roads are still open.',
      ),
    section(
      'FLOODING RAIN',
      'Flood Watch is in effect\n- Peak Rainfall Amounts: 6-10 inches',
      'major flooding rain',
      'Keep off flooded roads.',
    ),
    section(
      'TORNADO',
      'Tornado Watch is in effect',
      'several tornadoes',
      'Be ready to reach an inside room quickly.',
    ),
  ]
    .filter(Boolean)
    .join('\n\n');
}

function westOf(limit: number, area: Area): Area {
  const coordinates = polygonsOf(area).map((rings) =>
    rings.map((ring) =>
      ring.flatMap(([lon, lat], index): [number, number][] => {
        const [nextLon, nextLat] = ring[index + 1] ?? ring[0]!;
        const kept: [number, number][] = lon <= limit ? [[lon, lat]] : [];
        if (lon <= limit === nextLon <= limit) return kept;
        return [...kept, [limit, lat + ((limit - lon) / (nextLon - lon)) * (nextLat - lat)]];
      }),
    ),
  );
  const closed = coordinates
    .filter(([outer]) => outer!.length >= 3)
    .map(([outer]) => [[...outer!, outer![0]!]]);
  return { type: 'MultiPolygon', coordinates: closed };
}

/** One message for each zone and hazard. */
function messagesSent(sent: number, isWarning: boolean, scene: Scene): DrillMessage[] {
  const warning = (
    hazard: string,
    code: string,
    county: County,
    geometry = outlineOf(county),
  ): DrillMessage => ({
    event: `${hazard} ${isWarning ? 'Warning' : 'Watch'}`,
    code: `${code}.${isWarning ? 'W' : 'A'}`,
    severity: code === 'TR' ? 'Severe' : 'Extreme',
    // The hurricane center's drill numbers its storms from 50.
    number: 1050 + (scene.run() % 30),
    action: 'CON',
    kind: 'forecast',
    counties: [county],
    geometry,
    sent,
    expires: sent + 8 * HOUR,
    untilFurtherNotice: true,
    description: threatsIn(county),
  });
  return [
    ...[...COAST, ...INLAND].map((county) => warning('Hurricane', 'HU', county)),
    ...FRINGE.map((county) => warning('Tropical Storm', 'TR', county)),
    ...COAST.map((county) =>
      warning('Storm Surge', 'SS', county, westOf(SURGE[county.name]!.eastToLon, outlineOf(county))),
    ),
  ];
}

/** The watches or warnings in effect, renewed every three hours under new ids. */
export function tropicalMessages(scene: Scene): DrillMessage[] {
  if (!scene.hasReached('watches') || haveWarningsEnded(scene)) return [];
  const bandsAt = scene.timeOf('outer-bands');
  const isWarning = scene.hasReached('orders');
  const renewedAt = bandsAt + floorTo(scene.now() - bandsAt, 3 * HOUR);
  const sent = Math.max(renewedAt, scene.timeOf(isWarning ? 'orders' : 'watches')) - HOUR / 2;
  return messagesSent(sent, isWarning, scene);
}

/** A tropical warning has no end of its own, and the active list leaves its cancel out. */
export function tropicalCancels(scene: Scene): DrillMessage[] {
  if (!haveWarningsEnded(scene)) return [];
  return messagesSent(warningsEndAt(scene), true, scene).map((message) => ({ ...message, action: 'CAN' }));
}
