import { Language } from '@storm/core/language';
import { privacyStrings } from '@storm/strings/privacy';
import { settingsStrings } from '@storm/strings/settings';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { readEnv } from '../runtime/settings.ts';
import { documentOf, inARow, languageOf, PAGE_HEADERS } from './document.ts';
import { html, type Content } from './html.ts';

interface Operator {
  name: string | undefined;
  contact: string | undefined;
}

function contactLink(contact: string): Content {
  const address = contact.replace(/^mailto:/, '');
  if (/^https?:\/\//.test(address)) return html`<a href="${address}">${address}</a>`;
  return z.email().safeParse(address).success ? html`<a href="mailto:${address}">${address}</a>` : address;
}

function privacyPage(language: Language, { name, contact }: Operator): string {
  const [t, title] = [privacyStrings[language], settingsStrings[language].privacyPolicy];
  const sections = t.sections.map((section) => [
    html`<h2>${section.title}</h2>`,
    section.paragraphs.map((paragraph) => html`<p>${paragraph}</p>`),
  ]);
  const languages = Language.options
    .filter((other) => other !== language)
    .map(
      (other) => html`<a lang="${other}" href="/privacy?lang=${other}">${settingsStrings[other].ownName}</a>`,
    );
  return documentOf(language, `${title}: Storm Radar Alert`, [
    html`<h1>${title}</h1>`,
    html`<p>${t.runBy(name ?? t.unnamed)}</p>`,
    contact && html`<p>${t.contact} ${contactLink(contact)}</p>`,
    sections,
    html`<hr />`,
    html`<p>${inARow(languages)}</p>`,
  ]);
}

/** The privacy policy, which both stores want at a public address. */
export function servePrivacy({ api, env, settings }: Context): void {
  const { OPERATOR_NAME } = readEnv(env, { OPERATOR_NAME: z.string().max(200).optional() });
  const operator = { name: OPERATOR_NAME, contact: settings.contact };
  const pages: Partial<Record<Language, PreparedReply>> = {};
  const schema = {
    summary: 'The privacy policy, as an HTML page',
    querystring: z.object({ lang: Language.optional() }),
  };
  api.get('/privacy', { schema }, (request, reply) => {
    const language = languageOf(request);
    pages[language] ??= new PreparedReply(privacyPage(language, operator), {
      type: 'text/html',
      sharedSeconds: 0,
    });
    return pages[language].send(reply.headers(PAGE_HEADERS));
  });
}
