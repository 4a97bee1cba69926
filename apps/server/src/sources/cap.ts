// Fields of the Common Alerting Protocol, in which both the weather service and IPAWS write.
import { Severity } from '@storm/core/severity';
import { toInstant } from '@storm/core/time';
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

/** The ids in a list of "sender,id,sent" triples. */
export function referencedIds(triples: string): string[] {
  return [...triples.matchAll(/,([^,\s]+),\d{4}-/g)].map(([, id]) => id!);
}
