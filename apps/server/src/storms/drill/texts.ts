import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { windMph } from '@storm/core/storms/strength';
import { HOUR } from '@storm/core/time';
import { STORM } from '../../drill/scene.ts';
import {
  hasCoastalAlerts,
  isHurricane,
  PEAK_SURGE,
  vitalsOf,
  type Advisory,
  type ForecastPoint,
} from './advisories.ts';
import { DISTURBANCE } from './outlook.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };
const DRILL_NOTICE = 'THIS IS A DRILL. THE STORM IS NOT REAL.';

/** "0900 UTC WED OCT 09 2024". */
export function dateLine(time: number): string {
  const [weekday, day, month, year, clock] = new Date(time).toUTCString().toUpperCase().split(/,? /);
  return `${clock!.slice(0, 5).replace(':', '')} UTC ${weekday} ${month} ${day} ${year}`;
}

/** "09/0900Z". */
const shortTime = (time: number): string =>
  new Date(time).toISOString().replace(/.{8}(..)T(..):(..).*/, '$1/$2$3Z');
const position = ({ lat, lon }: LatLon): string => `${lat.toFixed(1)}N ${(-lon).toFixed(1)}W`;

const product = (code: string, title: string, { stormId, issuedAt }: Advisory, body: string): string =>
  `000\n${code}AT5\n\n${title}\nNWS National Hurricane Center Miami FL       ${stormId}\n${dateLine(issuedAt)}\n\n${body}\n\n$$`;

const titleOf = (advisory: Advisory): string =>
  `${isHurricane(advisory) ? 'Hurricane' : 'Tropical Storm'} ${STORM.name}`;

const HEADLINES: Record<NonNullable<Advisory['coast']>, string> = {
  distant: 'FORECAST TO NEAR THE WEST COAST OF FLORIDA AS A MAJOR HURRICANE',
  watched: 'HURRICANE AND STORM SURGE WATCHES ISSUED FOR THE TAMPA BAY AREA',
  warned: 'MAJOR HURRICANE EXPECTED TO REACH THE TAMPA BAY AREA',
  passed: 'THE STORM IS MOVING AWAY FROM FLORIDA',
};

function coastalSections(advisory: Advisory): string {
  if (!hasCoastalAlerts(advisory)) return 'There are no coastal watches or warnings in effect.';
  const kind = advisory.coast === 'watched' ? 'Watch' : 'Warning';
  return `A Storm Surge ${kind} is in effect for...
* Yankeetown to Bonita Beach, with Tampa Bay and Charlotte Harbor

A Hurricane ${kind} is in effect for...
* Yankeetown to Bonita Beach

A Hurricane Watch is in effect for...
* Sebastian Inlet to Flagler Beach

A Tropical Storm ${kind} is in effect for...
* South of Bonita Beach to Flamingo

HAZARDS AFFECTING LAND
----------------------
STORM SURGE: At high tide, water may stand this deep on ground that
is usually dry...

${PEAK_SURGE.map(({ name, feet }) => `${name}...${feet} ft`).join('\n')}`;
}

function publicAdvisory(advisory: Advisory): string {
  const centre = advisory.points[0]!;
  const km = distanceKm(centre, TAMPA);
  const { speedMph, pressureMb } = vitalsOf(advisory);
  return product(
    'TCP',
    `BULLETIN\n${titleOf(advisory)} Advisory Number  ${advisory.number}`,
    advisory,
    `...THIS IS A DRILL...
...${HEADLINES[advisory.coast ?? 'warned']}...

SUMMARY OF INFORMATION
----------------------
LOCATION...${position(centre)}
ABOUT ${Math.round(km / 8.05) * 5} MI...${Math.round(km / 5) * 5} KM ${centre.lon < TAMPA.lon ? 'SW' : 'NE'} OF TAMPA FLORIDA
MAXIMUM SUSTAINED WINDS...${windMph(centre.windKt)} MPH
PRESENT MOVEMENT...NE OR ${STORM.headingDegrees} DEGREES AT ${speedMph} MPH
MINIMUM CENTRAL PRESSURE...${pressureMb} MB

WATCHES AND WARNINGS
--------------------
${coastalSections(advisory)}

${DRILL_NOTICE}`,
  );
}

function pointLines({ time, windKt, radiiNm, ...centre }: ForecastPoint, index: number): string {
  const heading = index
    ? `FORECAST VALID ${shortTime(time)} ${position(centre)}\nMAX WIND ${windKt} KT...GUSTS ${windKt + 20} KT.`
    : `HURRICANE CENTER LOCATED NEAR ${position(centre)} AT ${shortTime(time)}\n\nMAX SUSTAINED WINDS ${windKt} KT WITH GUSTS TO ${windKt + 20} KT.`;
  const radii = radiiNm.map(([kt, [ne, se, sw, nw]]) => `${kt} KT... ${ne}NE  ${se}SE  ${sw}SW  ${nw}NW.`);
  return [heading, ...radii].join('\n');
}

function forecastAdvisory(advisory: Advisory): string {
  const title = `${titleOf(advisory).toUpperCase()} FORECAST/ADVISORY NUMBER  ${advisory.number}`;
  const next = `NEXT ADVISORY AT ${shortTime(advisory.issuedAt + 6 * HOUR)}`;
  return product('TCM', title, advisory, [...advisory.points.map(pointLines), next].join('\n\n'));
}

const NEAR_THE_COAST = `The hurricane has a clear eye and is over very warm water, so it is
expected to keep its strength up to the coast. It should then weaken
as it crosses the peninsula.

Key Messages:

1. Storm surge may put lives at risk from Tampa Bay to Charlotte
Harbor. People told to evacuate should leave while the roads are
still open.

2. Hurricane winds are expected on the west coast, and may reach
inland as far as Orlando.

3. Flooding rain and tornadoes are possible far from the center.`;

const DISCUSSIONS: typeof HEADLINES = {
  distant: `The storm is over very warm water and is expected to strengthen as it
crosses the Gulf.

Key Messages:

1. A major hurricane may reach the west coast of Florida. It is too
soon to say where. Check your supplies and your plan now.`,
  watched: NEAR_THE_COAST,
  warned: NEAR_THE_COAST,
  passed: `The storm is weakening over the Atlantic.

Key Messages:

1. Flood water, fallen lines and generator fumes remain dangerous. Do
not go home until local officials say that you may.`,
};

const CHANCES: Record<string, number[]> = {
  JACKSONVILLE: [14],
  'DAYTONA BEACH': [78, 34, 9],
  'ORLANDO FL': [94, 62, 24],
  'FT MYERS FL': [58, 11, 2],
  'VENICE FL': [99, 84, 47],
  'TAMPA FL': [99, 93, 71],
  'CEDAR KEY FL': [41, 6, 1],
};

/** Far from the coast, the chances are lower and fall in a later of the table's seven periods. */
const CHANCES_BY_COAST = {
  distant: { share: 0.4, period: 6 },
  watched: { share: 0.8, period: 3 },
  warned: { share: 1, period: 1 },
};

function chanceRows({ coast = 'warned' }: Advisory): string[] {
  if (coast === 'passed') return [];
  const { share, period } = CHANCES_BY_COAST[coast];
  return Object.entries(CHANCES).flatMap(([site, percents]) =>
    percents.map((percent, index) => {
      const total = String(Math.ceil(percent * share)).padStart(2);
      const periods = `${'   X( X)'.repeat(period - 1)}  ${total}(${total})${`   X(${total})`.repeat(6 - period)}`;
      return `${site.padEnd(14)} ${[34, 50, 64][index]}  X${periods}`;
    }),
  );
}

const outlook = (issuedAt: number): string => `000
TWOAT

Tropical Weather Outlook
NWS National Hurricane Center Miami FL
${dateLine(issuedAt)}

${DRILL_NOTICE}

${DISTURBANCE}

$$`;

function rss(texts: string[], issuedAt: number): string {
  const items = texts.map(
    (text) =>
      `<item><description><![CDATA[<pre>\n${text}\n</pre>]]></description><pubDate>${new Date(issuedAt).toUTCString()}</pubDate></item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n<rss version="2.0"><channel><title>NHC Atlantic</title>${items.join('\n')}</channel></rss>`;
}

/** The Atlantic feed once the storm is gone. */
export const quietFeed = (issuedAt: number): string => rss([outlook(issuedAt)], issuedAt);

/** The Atlantic feed, with every text of the advisory. */
export function feedOf(advisory: Advisory): string {
  const { number, issuedAt, points } = advisory;
  const name = titleOf(advisory);
  const positions = points.map((point) => `${shortTime(point.time)} ${position(point)}  ${point.windKt} KT`);
  const texts = [
    outlook(issuedAt),
    publicAdvisory(advisory),
    forecastAdvisory(advisory),
    product(
      'TCD',
      `${name} Discussion Number  ${number}`,
      advisory,
      `${DRILL_NOTICE}\n\n${DISCUSSIONS[advisory.coast ?? 'warned']}\n\nFORECAST POSITIONS AND MAX WINDS\n\n${positions.join('\n')}`,
    ),
    product(
      'PWS',
      `${name} WIND SPEED PROBABILITIES NUMBER  ${number}`.toUpperCase(),
      advisory,
      chanceRows(advisory).join('\n'),
    ),
  ];
  return rss(texts, issuedAt);
}
