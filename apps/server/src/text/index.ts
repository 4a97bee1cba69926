import { isRounded } from '@storm/core/geo/point';
import { Language } from '@storm/core/language';
import { HomeKind } from '@storm/core/places/household';
import { LONGEST_SEARCH } from '@storm/core/places/replies';
import { ApiError } from '@storm/core/server-info';
import { SECOND } from '@storm/core/time';
import { textPageStrings } from '@storm/strings/text-page';
import type { onSendHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Places } from '../places/index.ts';
import type { Context } from '../runtime/context.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { OptionalPointQuery, pointOf } from '../runtime/http/query.ts';
import { languageOf, PAGE_HEADERS } from './document.ts';
import { askingPage, statusPage, type Frame } from './page.ts';
import { servePrivacy } from './privacy.ts';
import { statusAt, untilForecast, type PlaceStatus, type Subjects } from './status.ts';
import { atAddress, atPoint, findTown, isStreetAddress, type Found } from './where.ts';

const TextQuery = OptionalPointQuery.extend({
  q: z.string().trim().max(LONGEST_SEARCH).optional().describe('A town, a ZIP code or a street address'),
  county: z.string().max(40).optional().describe('Picks among towns of one name'),
  rough: z.stringbool().optional().describe('The point is only near the reader, and so gets no zone'),
  home: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(HomeKind)
    .optional()
    .describe('house, apartment, mobile or boat'),
  lang: Language.optional(),
});

const HTML = 'text/html; charset=utf-8';
const PAGE_LASTS_MS = 5 * SECOND;

/** A place's whole status as one small page, for a connection that can carry nothing else. */
export function serveText(context: Context, { places, ...subjects }: Subjects & { places: Places }): void {
  const { api, clock } = context;
  const { mode } = context.settings;
  servePrivacy(context);

  function pageFor(frame: Frame, typed: string | undefined, found: Found): string | Promise<string> {
    const { where } = found;
    if (!where) return askingPage({ ...frame, typed }, found);
    const asker = { isGeneralArea: where.isGeneralArea, household: { home: frame.home } };
    const write = (status: PlaceStatus): string =>
      statusPage(frame, { ...found, where }, status, {
        language: frame.language,
        timeZone: where.timeZone,
        now: clock.now(),
      });
    const status = statusAt(subjects, where.point, asker);
    // A warning may have come meanwhile.
    return (
      untilForecast(status, subjects, where.point)?.then(() =>
        write(statusAt(subjects, where.point, asker)),
      ) ?? write(status)
    );
  }

  /** A person gets a refusal as a page. A program that asks for JSON gets it as on any other route. */
  const refusalAsPage: onSendHookHandler = (request, reply, payload, done) => {
    if (reply.statusCode < 400 || request.headers.accept?.includes('application/json'))
      return done(null, payload);
    const { code, message } = ApiError.parse(JSON.parse(payload as string));
    const language = languageOf(request);
    const t = textPageStrings[language];
    const notice =
      code === 'invalid_request' ? `${t.badValue(message.split(':')[0]!)} (${message})` : t.tryAgain;
    void reply.headers(PAGE_HEADERS).type(HTML);
    done(null, askingPage({ mode, language, home: undefined }, { notice, others: [] }));
  };

  const pages = new LRUCache<string, { until: number; reply: PreparedReply }>({ max: 1000 });
  subjects.alerts.onChange(() => pages.clear());

  const schema = {
    summary: "A place's status as one small HTML page with no script",
    querystring: TextQuery,
  };
  api.get('/text', { config: { isCostly: true }, schema, onSend: refusalAsPage }, (request, reply) => {
    const { q, county, rough, home, lang } = request.query;
    const frame = { mode, language: languageOf(request), home };
    const [t, point] = [textPageStrings[frame.language], pointOf(request.query)];
    void reply.headers(PAGE_HEADERS);

    if (!point && q && isStreetAddress(q)) {
      void reply.header('cache-control', 'no-store').type(HTML);
      return places.findAddress(q).then((found) => pageFor(frame, q, atAddress(q, found, t)));
    }

    const key = frame.language + request.url;
    const cached = pages.get(key);
    if (cached && clock.now() < cached.until) return cached.reply.send(reply);
    const found: Found = point
      ? { where: atPoint(point, { isRough: rough }), others: [] }
      : q
        ? findTown(q, county, t)
        : { notice: t.intro, others: [] };
    // A shared cache cannot know which language a page without `lang` was in, and an exact point is a home.
    const isShared = lang && (!point || isRounded(point));
    function keepAndSend(markup: string): Promise<void> | undefined {
      const page = new PreparedReply(markup, {
        type: 'text/html',
        sharedSeconds: isShared ? PAGE_LASTS_MS / SECOND : 0,
      });
      pages.set(key, { until: clock.now() + PAGE_LASTS_MS, reply: page });
      return page.send(reply);
    }
    const markup = pageFor(frame, q, found);
    return typeof markup === 'string' ? keepAndSend(markup) : markup.then(keepAndSend);
  });
}
