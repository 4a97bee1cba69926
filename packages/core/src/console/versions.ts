// The console works these out from the record that fills a form, and the server from the one that is stored.
import type { CountyContacts } from '../county/contacts.ts';
import { Language } from '../language.ts';
import { HOUR } from '../time.ts';
import { CONTACT_FIELDS, CONTACT_LABELS, type ListedNotice } from './county.ts';
import { effectOf, type Edit } from './edit.ts';
import type { Update, UpdateContent } from './update.ts';
import { versionOf, type Fact, type Version } from './version.ts';

const WORDING_LABELS = {
  en: { title: 'Title', body: 'Text' },
  es: { title: 'Spanish title', body: 'Spanish text' },
  ht: { title: 'Creole title', body: 'Creole text' },
};

export function wordingFacts(content: Pick<UpdateContent, Language>): Fact[] {
  return Language.options.flatMap((language) =>
    (['title', 'body'] as const).map((part) => ({
      label: WORDING_LABELS[language][part],
      text: content[language][part],
      field: `content.${language}.${part}`,
    })),
  );
}

export function versionOfUpdate(update: Update): Version {
  const { content, author, publishedAt, correctedAt, expiresAt, retraction } = update;
  const hours = (Date.parse(expiresAt) - Date.parse(publishedAt)) / HOUR;
  return versionOf([
    { label: 'Retracted', text: retraction?.reason ?? '', at: retraction?.at },
    ...wordingFacts(content),
    { label: 'Severity', text: content.severity, field: 'content.severity' },
    { label: 'Audio clip', text: content.clipId?.slice(-12) ?? '' },
    { label: 'Lasts', text: `${Number(hours.toFixed(1))} hours in all` },
    { label: 'Written by', text: author, at: correctedAt ?? publishedAt },
  ]);
}

export function versionOfEdit(edit: Edit | undefined): Version {
  if (!edit) return [];
  return versionOf([
    { label: 'Status', text: edit.kind === 'status' ? edit.status : '', field: 'status' },
    { label: 'Judgement', text: edit.kind === 'cell' ? effectOf(edit) : '' },
    { label: 'Note', text: edit.note, field: 'note' },
    { label: 'Saved by', text: edit.author, at: edit.editedAt },
  ]);
}

/** The labels name the county, since an import changes many at once. */
export function versionOfContacts(contacts: CountyContacts | undefined): Version {
  if (!contacts) return [];
  return versionOf(
    CONTACT_FIELDS.map((field) => ({
      label: `${contacts.county}: ${CONTACT_LABELS[field]}`,
      text: contacts[field] ?? '',
      field,
    })),
  );
}

/** Each is labelled with its topic. */
export function versionOfNotices(listed: Pick<ListedNotice, 'notice' | 'author'>[]): Version {
  return listed.flatMap(({ notice: { topics, zones, reentry, text, sender, issuedAt }, author }) => {
    const gist = [zones.length && `Zones ${zones.join(', ')}`, reentry, `“${text.slice(0, 1000)}”`];
    return topics.map((label) => ({
      label,
      text: `${gist.filter(Boolean).join(': ')} ${author ?? sender}`,
      at: issuedAt,
    }));
  });
}
