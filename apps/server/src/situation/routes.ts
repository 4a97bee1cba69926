import { DriveReport, LONGEST_DRIVE_KM } from '@storm/core/situation/drive';
import { EvacReport } from '@storm/core/situation/report';
import { combineFreshness } from '@storm/core/freshness';
import { distanceKm } from '@storm/core/geo/point';
import { HomeKind } from '@storm/core/places/household';
import { z } from 'zod';
import { derived } from '../runtime/derived.ts';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { PointQuery } from '../runtime/http/query.ts';
import { PointReplyCache } from '../runtime/http/reply-cache.ts';
import { driveBetween } from './drive.ts';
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
  function cached(key: string, currency: ReturnType<typeof currencyOf>, build: () => object): PreparedReply {
    const cache = cacheFor(...inputsOf(subjects, currency));
    return cache.get(key, () => new PreparedReply({ ...build(), freshness: undefined }));
  }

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

  const DriveQuery = PointQuery.extend({ toLat: PointQuery.shape.lat, toLon: PointQuery.shape.lon });
  api.get(
    '/evac/drive',
    {
      config: { isCostly: true },
      schema: {
        tags,
        summary: 'A destination, and the warnings and closures on the way',
        querystring: DriveQuery,
        response: { 200: DriveReport },
      },
    },
    ({ query: { lat, lon, toLat, toLon } }, reply) => {
      const [start, end] = [
        { lat, lon },
        { lat: toLat, lon: toLon },
      ];
      if (distanceKm(start, end) > LONGEST_DRIVE_KM) {
        throw new HttpError(
          400,
          'invalid_request',
          `toLat: the destination must be within ${LONGEST_DRIVE_KM} km`,
        );
      }
      const freshness = combineFreshness([
        subjects.alerts.freshness(),
        subjects.evac.layers.roadsFreshness(),
      ]);
      return cached(`${lat} ${lon} ${toLat} ${toLon}`, currencyOf(subjects), () =>
        driveBetween(subjects, start, end),
      ).send(reply, freshness);
    },
  );
}
