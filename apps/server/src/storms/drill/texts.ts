import { distanceKm, type LatLon } from '@storm/core/geo/point';
import { windMph } from '@storm/core/storms/strength';
import { HOUR } from '@storm/core/time';
import { knotsToMph } from '@storm/core/units';
import { STORM } from '../../drill/scene.ts';
import { PEAK_SURGE, type Advisory, type ForecastPoint } from './advisories.ts';

export const SPEED_MPH = Math.round(knotsToMph(STORM.speedKt));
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

function publicAdvisory(advisory: Advisory): string {
  const centre = advisory.points[0]!;
  const km = distanceKm(centre, TAMPA);
  return product(
    'TCP',
    `BULLETIN\nHurricane ${STORM.name} Advisory Number  ${advisory.number}`,
    advisory,
    `...THIS IS A DRILL...
...MAJOR HURRICANE EXPECTED TO REACH THE TAMPA BAY AREA...

SUMMARY OF INFORMATION
----------------------
LOCATION...${position(centre)}
ABOUT ${Math.round(km / 8.05) * 5} MI...${Math.round(km / 5) * 5} KM SW OF TAMPA FLORIDA
MAXIMUM SUSTAINED WINDS...${windMph(centre.windKt)} MPH
PRESENT MOVEMENT...NE OR ${STORM.headingDegrees} DEGREES AT ${SPEED_MPH} MPH
MINIMUM CENTRAL PRESSURE...${STORM.pressureMb} MB

WATCHES AND WARNINGS
--------------------
A Storm Surge Warning is in effect for...
* Yankeetown to Bonita Beach, with Tampa Bay and Charlotte Harbor

A Hurricane Warning is in effect for...
* Yankeetown to Bonita Beach

A Hurricane Watch is in effect for...
* Sebastian Inlet to Flagler Beach

A Tropical Storm Warning is in effect for...
* South of Bonita Beach to Flamingo

HAZARDS AFFECTING LAND
----------------------
STORM SURGE: At high tide, water may stand this deep on ground that
is usually dry...

${PEAK_SURGE.map(({ name, feet }) => `${name}...${feet} ft`).join('\n')}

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
  const title = `HURRICANE ${STORM.name.toUpperCase()} FORECAST/ADVISORY NUMBER  ${advisory.number}`;
  const next = `NEXT ADVISORY AT ${shortTime(advisory.issuedAt + 6 * HOUR)}`;
  return product('TCM', title, advisory, [...advisory.points.map(pointLines), next].join('\n\n'));
}

const DISCUSSION = `${DRILL_NOTICE}

The hurricane has a clear eye and is over very warm water, so it is
expected to keep its strength up to the coast. It should then weaken
as it crosses the peninsula.

Key Messages:

1. Storm surge may put lives at risk from Tampa Bay to Charlotte
Harbor. People told to evacuate should leave while the roads are
still open.

2. Hurricane winds are expected on the west coast, and may reach
inland as far as Orlando.

3. Flooding rain and tornadoes are possible far from the center.

FORECAST POSITIONS AND MAX WINDS`;

const CHANCES: Record<string, number[]> = {
  JACKSONVILLE: [14],
  'DAYTONA BEACH': [78, 34, 9],
  'ORLANDO FL': [94, 62, 24],
  'FT MYERS FL': [58, 11, 2],
  'VENICE FL': [99, 84, 47],
  'TAMPA FL': [99, 93, 71],
  'CEDAR KEY FL': [41, 6, 1],
};

const CHANCE_ROWS = Object.entries(CHANCES).flatMap(([site, percents]) =>
  percents.map((percent, index) => {
    const total = String(percent).padStart(2);
    return `${site.padEnd(14)} ${[34, 50, 64][index]}  X  ${total}(${total})${`   X(${total})`.repeat(5)}`;
  }),
);

const outlook = (issuedAt: number): string => `000
TWOAT

Tropical Weather Outlook
NWS National Hurricane Center Miami FL
${dateLine(issuedAt)}

${DRILL_NOTICE}

Eastern Tropical Atlantic:
A wave south of the Cabo Verde Islands may develop slowly as it
moves west next week.
* Formation chance through 48 hours...low...10 percent.
* Formation chance through 7 days...medium...40 percent.

$$`;

/** The Atlantic feed, with every text of the advisory. */
export function feedOf(advisory: Advisory): string {
  const { number, issuedAt, points } = advisory;
  const name = `Hurricane ${STORM.name}`;
  const positions = points.map((point) => `${shortTime(point.time)} ${position(point)}  ${point.windKt} KT`);
  const texts = [
    outlook(issuedAt),
    publicAdvisory(advisory),
    forecastAdvisory(advisory),
    product(
      'TCD',
      `${name} Discussion Number  ${number}`,
      advisory,
      `${DISCUSSION}\n\n${positions.join('\n')}`,
    ),
    product(
      'PWS',
      `${name} WIND SPEED PROBABILITIES NUMBER  ${number}`.toUpperCase(),
      advisory,
      CHANCE_ROWS.join('\n'),
    ),
  ];
  const items = texts.map(
    (text) =>
      `<item><description><![CDATA[<pre>\n${text}\n</pre>]]></description><pubDate>${new Date(issuedAt).toUTCString()}</pubDate></item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n<rss version="2.0"><channel><title>NHC Atlantic</title>${items.join('\n')}</channel></rss>`;
}
