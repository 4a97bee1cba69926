import { pathsOf, type Position } from '@storm/core/geo/geometry';
import { normalizeAdvisory } from '@storm/core/storms/advisory';
import type { ArrivalMap } from '@storm/core/storms/storm';
import { DAY, floorTo, HOUR, toInstant } from '@storm/core/time';
import { openKmz, shapesOf, thinned } from '../../formats/kml.ts';
import { hoursBehindUtc, readIssueTime } from '../nhc/bulletin.ts';

/** About 2 km, which a storm covers in minutes. The lines are six hours apart. */
const TOLERANCE_DEGREES = 0.02;

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const LABEL = /\b(sun|mon|tue|wed|thu|fri|sat)\w* +(\d{1,2})(?::00)? *([ap])m\b/i;

/** A label such as "Mon 8 am" has no date. The lines end five days out, so it is the day within six from `issuedAt`. */
export function timeOfLabel(label: string, issuedAt: number, hoursBehind: number): number | undefined {
  const [, weekday, hour, half] = label.toLowerCase().match(LABEL) ?? [];
  if (!weekday) return undefined;
  // A special advisory can be later than its own first line.
  const firstDay = floorTo(issuedAt - hoursBehind * HOUR, DAY) - DAY;
  const days = (WEEKDAYS.indexOf(weekday) - new Date(firstDay).getUTCDay() + 7) % 7;
  return firstDay + days * DAY + ((Number(hour) % 12) + (half === 'p' ? 12 : 0) + hoursBehind) * HOUR;
}

export function readArrivalKmz({ bytes, stormId }: { bytes: Uint8Array; stormId: string }): ArrivalMap {
  const { data, placemarks } = openKmz(bytes);
  const advisory = normalizeAdvisory(data.advisoryNum ?? '');
  if (data.atcfid?.toLowerCase() !== stormId || !advisory)
    throw new Error("a map file is not this storm's arrival times");
  const issuedAt = readIssueTime(data.pubAdvTime ?? '');
  const hoursBehind = hoursBehindUtc(data.timezone ?? '');
  if (hoursBehind === undefined) throw new Error('arrival times are in a zone that we do not know');

  const outlines: Position[][] = [];
  const pathsByTime = new Map<number, Position[][]>();
  for (const { geometry, properties } of shapesOf(placemarks)) {
    // A description in HTML comes as an object.
    const label = JSON.stringify([properties.description, properties.name]).replace(/\\[nrt]/g, ' ');
    const paths = pathsOf(thinned(geometry, TOLERANCE_DEGREES));
    const time = timeOfLabel(label, Date.parse(issuedAt), hoursBehind);
    // A line that is left out only widens the span between its neighbours.
    if (time !== undefined) pathsByTime.set(time, [...(pathsByTime.get(time) ?? []), ...paths]);
    else if (/5 ?%/.test(label)) outlines.push(...paths);
  }
  if (pathsByTime.size && !outlines.length) throw new Error('arrival times have no 5% contour');
  return {
    advisory,
    issuedAt,
    // The rings do not say which are holes, and the even-odd rule does not ask.
    reach: { type: 'Polygon', coordinates: outlines },
    lines: [...pathsByTime]
      .sort(([a], [b]) => a - b)
      .map(([time, coordinates]) => ({
        time: toInstant(time),
        geometry: { type: 'MultiLineString', coordinates },
      })),
  };
}
