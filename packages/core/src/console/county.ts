// What staff enter for a county: its contacts, and notices that they relay.
import { z } from 'zod';
import { NoticeTopic } from '../alerts/alert.ts';
import type { CountyContacts } from '../county/contacts.ts';
import { Reentry, type PublicNotice } from '../recovery/public-notice.ts';
import { line, paragraphs } from './text.ts';
import { Basis } from './version.ts';

export const LONGEST_COUNTY_TEXT = 1000;
export const LARGEST_IMPORT_KB = 500;
export const LONGEST_NOTICE_HOURS = 168;

const PHONE = /^(?:\+?1)?([2-9]\d\d)([2-9]\d\d)(\d{4})(?:(?:ext|x|extension)(\d{1,6}))?$/i;
const SHORT_CODE = /^[2-8]11$/;

/** "(727) 555-0100 x12" is "727-555-0100 ext. 12". Anything else is left for the check to name. */
function tidyPhone(written: string): string {
  const bare = written.replace(/[\s().,\p{Pd}]/gu, '');
  if (SHORT_CODE.test(bare)) return bare;
  const [, area, exchange, number, extension] = PHONE.exec(bare) ?? [];
  return area ? `${area}-${exchange}-${number}${extension ? ` ext. ${extension}` : ''}` : written;
}

const phone = line(100)
  .overwrite(tidyPhone)
  .regex(
    /^(|[2-8]11|[2-9]\d\d-[2-9]\d\d-\d{4}( ext\. \d+)?)$/,
    'Give one number with its area code, such as 727-555-0100.',
  );

const WebAddress = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });
const page = line(300)
  .overwrite((written) => (/^[\w-]+(\.[\w-]+)+(\/|$)/.test(written) ? `https://${written}` : written))
  .refine(
    (url) => !url || (!url.includes(' ') && WebAddress.safeParse(url).success),
    'Give a web address, such as https://example.gov.',
  );

/** A blank is not known. */
export const ContactsEntry = z.object({
  county: z.string().min(1, 'Choose a county.'),
  phone,
  website: page,
  transportPhone: phone,
  registryPhone: phone,
  registryUrl: page,
  reentryRules: paragraphs(LONGEST_COUNTY_TEXT),
});
export type ContactsEntry = z.infer<typeof ContactsEntry>;
export type ContactField = Exclude<keyof ContactsEntry, 'county'>;

export const ContactsChange = ContactsEntry.extend({ basis: Basis });
export type ContactsChange = z.infer<typeof ContactsChange>;

/** The form's labels, and the import's column names. */
export const CONTACT_LABELS: Record<ContactField, string> = {
  phone: 'Phone',
  website: 'Website',
  transportPhone: 'Transport phone',
  registryPhone: 'Registry phone',
  registryUrl: 'Registry website',
  reentryRules: 'Re-entry rules',
};
export const CONTACT_FIELDS = Object.keys(CONTACT_LABELS) as ContactField[];

export function toEntry(county: string, known: CountyContacts | undefined): ContactsEntry {
  const fields = CONTACT_FIELDS.map((field) => [field, known?.[field] ?? '']);
  return { county, ...Object.fromEntries(fields) };
}

/** A file as it was read. Nothing is saved until staff have seen it. */
export interface ImportPreview {
  /** Only the counties that it changes. A blank cell changes nothing. */
  changes: { entry: ContactsChange; changed: ContactField[] }[];
  unchanged: number;
  /** Columns and lines that were left out, as sentences. */
  leftOut: string[];
}

export const NoticeEntry = z
  .object({
    countyFips: z.string().min(1, 'Choose a county.'),
    basis: Basis,
    zones: z.array(line(40)).max(30),
    topic: NoticeTopic,
    reentry: Reentry.nullable(),
    text: paragraphs(LONGEST_COUNTY_TEXT, "Give the county's words."),
    spanish: paragraphs(LONGEST_COUNTY_TEXT),
    lastsHours: z.number().min(0.25).max(LONGEST_NOTICE_HOURS),
  })
  .refine(({ topic, reentry }) => topic !== 're-entry' || reentry, {
    path: ['reentry'],
    error: 'Choose who may go back.',
  });
export type NoticeEntry = z.infer<typeof NoticeEntry>;

export interface ListedNotice {
  notice: PublicNotice;
  counties: string[];
  /** Who entered it, if the county did not send it itself. */
  author: string | undefined;
}
