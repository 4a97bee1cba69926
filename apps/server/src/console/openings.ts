import type { StormCell } from '@storm/core/cells/cell';
import { centreAt, courseOf, PATH_MARGIN_KM, TRACK_MS } from '@storm/core/cells/path';
import { isStrong, signsOf } from '@storm/core/cells/signs';
import { Occasion, type ListedOccasion, type Opening } from '@storm/core/console/opening';
import { Target } from '@storm/core/console/target';
import { tracedTo, type UpdateContent } from '@storm/core/console/update';
import { pathsOf, toLatLon } from '@storm/core/geo/geometry';
import { distanceKm, roundPoint, travel, type LatLon } from '@storm/core/geo/point';
import { groupBy } from '@storm/core/group-by';
import type { Language } from '@storm/core/language';
import type { Wording } from '@storm/core/push/message';
import { couldAffect } from '@storm/core/storms/forecast-impact';
import type { Storm } from '@storm/core/storms/storm';
import { HOUR } from '@storm/core/time';
import { COUNTIES, countyByFips } from '@storm/florida/counties';
import { countyAt, timeZoneAt } from '@storm/florida/county-outlines';
import { nearestTown } from '@storm/florida/towns';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { cellMovement } from '@storm/strings/cell-wording';
import { cellStrings } from '@storm/strings/cells';
import { formatDirection } from '@storm/strings/format';
import { stormCenterPushStrings } from '@storm/strings/storm-center-pushes';
import { stormStrength, stormTitle } from '@storm/strings/storm-wording';
import type { ActiveAlert, Alerts } from '../alerts/index.ts';
import type { Cells } from '../cells/index.ts';
import type { Clock } from '../runtime/clock.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import type { Storms } from '../storms/index.ts';
import { inEachLanguage } from './bulletins/plan.ts';

type Subjects = { alerts: Alerts; storms: Storms; cells: Cells };

/** Until the hurricane center's next full advisory. */
const ADVISORY_HOURS = 6;

const sentences = (...lines: (string | false | null)[]): string =>
  lines.flatMap((line) => (line ? line.replace(/\.?$/, '.') : [])).join(' ');

const countiesOf = (messages: ActiveAlert[]): string[] => [
  ...new Set(messages.flatMap((message) => message.floridaCounties())),
];

function contentOf(
  word: (language: Language) => Wording,
  severity: UpdateContent['severity'],
): UpdateContent {
  const content = { ...inEachLanguage(word), severity, clipId: null };
  return tracedTo(content, content);
}

/** A storm's own polygon, or else the counties that the event names. */
function targetOf(messages: ActiveAlert[]): Target {
  const [ring, ...otherRings] = messages.flatMap(({ alert }) =>
    alert.geometry ? pathsOf(alert.geometry) : [],
  );
  const drawn = Target.safeParse({ kind: 'polygon', corners: ring?.slice(1).map(toLatLon) });
  return drawn.success && !otherRings.length
    ? drawn.data
    : { kind: 'counties', counties: countiesOf(messages) };
}

function ofWarning(messages: ActiveAlert[], now: number): Opening {
  const { alert, bounds } = messages[0]!;
  const centre = { lat: (bounds[1] + bounds[3]) / 2, lon: (bounds[0] + bounds[2]) / 2 };
  const timeZone = timeZoneAt(centre);
  // Each group of zones has its own times, and one group's would be wrong for the others.
  const hasOnePeriod = messages.every(
    (each) => each.alert.expires === alert.expires && each.alert.onset === alert.onset,
  );
  const word = (language: Language): Wording => ({
    title: stormCenterPushStrings[language].about(eventName(alert, language)),
    body: sentences(
      whatToDo(alert, language),
      hasOnePeriod && eventPeriod(alert, { language, timeZone, now }),
    ),
  });
  const target = targetOf(messages);
  return {
    name: eventName(alert, 'en'),
    // Waking people a second time is for a person to choose.
    content: contentOf(word, alert.severity === 'extreme' ? 'severe' : alert.severity),
    target,
    lastsHours: alert.untilFurtherNotice ? ADVISORY_HOURS : (Date.parse(alert.expires) - now) / HOUR,
    blanks: target.kind === 'polygon' ? { place: nearestTown(centre).town.name } : {},
  };
}

function ofStorm(storm: Storm, storms: Storms): Opening {
  const movement = (language: Language): string =>
    storm.motion
      ? cellStrings[language].moving(
          formatDirection(storm.motion.towardDegrees, { language }),
          Math.round(storm.motion.speedMph),
        )
      : '';
  const word = (language: Language): Wording => ({
    title: stormTitle(storm, language),
    body: sentences(stormStrength(storm, language), movement(language)),
  });
  const counties = COUNTIES.filter((county) =>
    couldAffect(storms.at(county).find(({ id }) => id === storm.id)?.impact ?? null),
  );
  return {
    name: storm.title,
    content: contentOf(word, 'moderate'),
    target: { kind: 'counties', counties: counties.map(({ fips }) => fips) },
    lastsHours: ADVISORY_HOURS,
    blanks: { storm: storm.name },
  };
}

/** The ground that a cell covers while its track is good for: half a circle behind it, and half at the track's end. */
function swathOf(cell: StormCell, now: number): LatLon[] {
  const reachKm = pathsOf(cell.outline)
    .flat()
    .map((position) => distanceKm(cell, toLatLon(position)));
  const radiusKm = Math.max(...reachKm) + PATH_MARGIN_KM;
  const heading = courseOf(cell)?.headingDegrees ?? 0;
  const arc = (centre: LatLon, toward: number): LatLon[] =>
    [-67.5, -22.5, 22.5, 67.5].map((turn) => roundPoint(travel(centre, toward + turn, radiusKm)));
  return [...arc(centreAt(cell, now + TRACK_MS), heading), ...arc(cell, heading + 180)];
}

function ofCell(cell: StormCell, now: number): Opening {
  const place = nearestTown(cell).town.name;
  function word(language: Language): Wording {
    const { push, mayBring } = cellStrings[language];
    const signs = signsOf(cell).map((sign) => mayBring[sign]);
    const advice = whatToDo({ hazard: 'thunderstorm', level: 'warning' }, language);
    return {
      title: push.here(place),
      body: sentences(advice, cell.motion && cellMovement(cell, language), ...signs),
    };
  }
  return {
    name: cellStrings.en.push.here(place),
    content: contentOf(word, 'moderate'),
    target: { kind: 'polygon', corners: swathOf(cell, now) },
    lastsHours: TRACK_MS / HOUR,
    blanks: { place },
  };
}

function openingOf(
  occasion: Occasion,
  { alerts, storms, cells }: Subjects,
  now: number,
): Opening | undefined {
  if ('warning' in occasion) {
    const messages = alerts.active().filter(({ alert }) => alert.eventKey === occasion.warning);
    const inFlorida = messages.filter(({ touchesFlorida }) => touchesFlorida);
    return messages.length ? ofWarning(inFlorida.length ? inFlorida : messages, now) : undefined;
  }
  if ('storm' in occasion) {
    const storm = storms.all().find(({ id }) => id === occasion.storm);
    return storm && ofStorm(storm, storms);
  }
  const cell = cells.edited().find(({ id, otherIds }) => [id, ...otherIds].includes(occasion.cell));
  return cell && ofCell(cell, now);
}

/** Hurricanes, then Florida's alerts with the most urgent first, then strong cells. Orders have their own page. */
function occasionsOf({ alerts, storms, cells }: Subjects, now: number): ListedOccasion[] {
  const inFlorida = alerts.active().filter(({ alert, touchesFlorida }) => touchesFlorida && !alert.isOrder);
  const warnings = [...groupBy(inFlorida, ({ alert }) => alert.eventKey)].map(([warning, messages]) => {
    const { name, blanks } = ofWarning(messages, now);
    return {
      occasion: { warning },
      // In an outbreak one county has several at once.
      name: blanks.place ? `${name} near ${blanks.place}` : name,
      detail:
        countiesOf(messages)
          .map((fips) => countyByFips(fips)?.name)
          .join(', ') || messages[0]!.alert.areaDesc,
    };
  });
  const hurricanes = storms
    .all()
    .filter(({ basin }) => basin === 'atlantic')
    .map((storm) => ({
      occasion: { storm: storm.id },
      name: storm.title,
      detail: stormStrength(storm, 'en'),
    }));
  const strongCells = cells
    .edited()
    .filter((cell) => isStrong(cell) && countyAt(cell))
    .map((cell) => ({
      occasion: { cell: cell.id },
      name: cellStrings.en.push.here(nearestTown(cell).town.name),
      detail: cellMovement(cell, 'en'),
    }));
  return [...hurricanes, ...warnings, ...strongCells];
}

/** First drafts of updates about the present weather. */
export function serveOpenings(api: Api, clock: Clock, subjects: Subjects): void {
  api.get('/occasions', async () => occasionsOf(subjects, clock.now()));
  api.get('/opening', { schema: { querystring: Occasion } }, async ({ query }) => {
    const opening = openingOf(query, subjects, clock.now());
    if (!opening) throw new HttpError(404, 'not_found', 'That warning or storm is no longer listed.');
    return opening;
  });
}
