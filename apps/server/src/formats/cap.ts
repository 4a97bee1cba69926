// Fields of the Common Alerting Protocol, in which both the weather service and IPAWS write.
import { Severity } from '@storm/core/severity';
import { toInstant, type Instant } from '@storm/core/time';
import { z } from 'zod';

/** Offsets follow the sender and not the reader, so every time is put in UTC at once. */
export const CapTime = z.iso.datetime({ offset: true }).transform((time) => toInstant(time));

/** Null for "Unknown". */
export const CapSeverity = z.string().toLowerCase().pipe(Severity).nullable().catch(null);

/** Optional text. PostgreSQL refuses NUL. */
export const CapText = z
  .string()
  .transform((text) => text.replaceAll('\0', '').trim())
  .catch('');

/** A message whose status is missing or garbled is taken as real. */
export const isForReal = (status: string): boolean => !/^(test|exercise|system|draft)$/i.test(status);

const LOOSE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:(Z)|([+-]\d\d):?(\d\d))?$/;
const EASTERN = new Intl.DateTimeFormat('en', { timeZone: 'America/New_York', timeZoneName: 'longOffset' });

function partsOf(text: string): { onTheWall: string; offset: string | undefined } | undefined {
  const [, day, time, utc, hours, minutes] = LOOSE_TIME.exec(text) ?? [];
  if (!day || Number.isNaN(Date.parse(`${day}T${time}Z`))) return undefined;
  return { onTheWall: `${day}T${time}`, offset: hours ? `${hours}:${minutes}` : utc };
}

export const hasOffset = (text: string): boolean => !!partsOf(text)?.offset;

/** One message's times. One without an offset takes another's local offset, or else Florida's. */
export function readTimes(...texts: string[]): (Instant | undefined)[] {
  const times = texts.map(partsOf);
  const local = times.find((time) => time?.offset && time.offset !== 'Z')?.offset;
  return times.map((time) => {
    if (!time) return undefined;
    const offset = time.offset ?? local ?? EASTERN.format(Date.parse(`${time.onTheWall}-05:00`)).slice(-6);
    const instant = Date.parse(time.onTheWall + offset);
    return Number.isNaN(instant) ? undefined : toInstant(instant);
  });
}

/** The ids in a list of "sender,id,sent" triples. */
export function referencedIds(triples: string): string[] {
  return [...triples.matchAll(/,([^,\s]+),\d{4}-/g)].map(([, id]) => id!);
}
