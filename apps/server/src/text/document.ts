import { Language } from '@storm/core/language';
import type { FastifyRequest } from 'fastify';
import { html, type Content } from './html.ts';

export const PAGE_HEADERS = {
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
  // A page's own address can hold the reader's.
  'referrer-policy': 'no-referrer',
};

/** It also serves for a request whose query was refused. */
export function languageOf({ query, headers }: FastifyRequest): Language {
  const preferred = /\b(en|es|ht)\b/.exec(headers['accept-language'] ?? '')?.[1];
  return Language.safeParse((query as { lang?: unknown }).lang).data ?? Language.catch('en').parse(preferred);
}

export const inARow = (items: Content[]): Content => items.map((item, index) => [index > 0 && ' · ', item]);

/** A whole page that needs no other file. */
export function documentOf(language: Language, title: string, content: Content): string {
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <meta name="color-scheme" content="light dark" />
      <link rel="icon" href="data:," />
      <title>${title}</title>
      <style>
        body {
          font: 1.1em/1.4 sans-serif;
          max-width: 40em;
          margin: auto;
          padding: 16px;
          overflow-wrap: anywhere;
          background: Canvas;
          color: CanvasText;
        }
        h1 {
          font-size: max(1em, min(1.4em, 10vw));
        }
        h2 {
          font-size: max(1em, min(1.3em, 9vw));
          border-bottom: 2px solid;
        }
        section {
          border: 4px solid;
          padding: 0 0.7em;
        }
        section h2 {
          border: 0;
          margin: 0.5em 0;
        }
        a {
          display: inline-block;
          padding: 0.55em 0;
        }
        blockquote {
          margin: 0;
          padding-left: 0.7em;
          border-left: 3px solid;
        }
        input,
        button {
          font: inherit;
          padding: 0.5em;
          max-width: 90%;
        }
      </style>
      <main>${content}</main>
    </html>`.markup;
}
