import { EvacReport } from '@storm/core/situation/report';
import { HomeKind } from '@storm/core/places/household';
import { z } from 'zod';
import { derived } from '../runtime/derived.ts';
import type { Api } from '../runtime/http/api.ts';
import { PointQuery } from '../runtime/http/query.ts';
import { PointReplyCache } from '../runtime/http/reply-cache.ts';
import type { Subjects } from './facts.ts';
import { currencyOf, inputsOf, preparedReportAt } from './report.ts';

const tags = ['evacuation'];

const ReportQuery = PointQuery.extend({
  home: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(HomeKind)
    .optional()
    .describe('house, apartment, mobile (or an RV) or boat. It decides `order`.'),
});

export function addAnswerRoutes(api: Api, subjects: Subjects): void {
  const cacheFor = derived((..._inputs: unknown[]) => new PointReplyCache(16));

  api.get(
    '/evac',
    {
      config: { isCostly: true },
      schema: {
        tags,
        summary: 'Zone, surge, orders, routes and shelters for a point',
        querystring: ReportQuery,
        response: { 200: EvacReport },
      },
    },
    ({ query }, reply) => {
      const currency = currencyOf(subjects);
      return cacheFor(...inputsOf(subjects, currency))
        .get(`${query.lat} ${query.lon} ${query.home}`, () => preparedReportAt(subjects, query, query.home))
        .send(reply, currency.freshness);
    },
  );
}
