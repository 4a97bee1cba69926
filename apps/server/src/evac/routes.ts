import { DriveReport, LONGEST_DRIVE_KM } from '@storm/core/evac/drive';
import type { RoadEvent, Shelter } from '@storm/core/evac/features';
import { ClosuresReply, SheltersReply, SurgeReply, type SurgeFeature } from '@storm/core/evac/map-data';
import { EvacReport } from '@storm/core/evac/report';
import { combineFreshness } from '@storm/core/freshness';
import { distanceKm } from '@storm/core/geo/point';
import type { Api } from '../http/api.ts';
import { HttpError } from '../http/errors.ts';
import { PreparedReply } from '../http/prepared-reply.ts';
import { PointQuery } from '../http/query.ts';
import { PointReplyCache } from '../http/reply-cache.ts';
import { derived } from '../derived.ts';
import { driveBetween } from './drive.ts';
import { inputsOf, reportAt, standingOf, type Facts } from './reporter.ts';
import type { RouteStatuses } from './route-statuses.ts';

const tags = ['evacuation'];

export function addAnswerRoutes(api: Api, facts: Facts): void {
  const cacheFor = derived((..._inputs: unknown[]) => new PointReplyCache(16));
  function cached(key: string, standing: ReturnType<typeof standingOf>, build: () => object): PreparedReply {
    const cache = cacheFor(...inputsOf(facts, standing));
    return cache.get(key, () => new PreparedReply({ ...build(), freshness: undefined }));
  }

  api.get(
    '/evac',
    {
      config: { isCostly: true },
      schema: {
        tags,
        summary: 'Zone, surge, orders, routes and shelters for a point',
        querystring: PointQuery,
        response: { 200: EvacReport },
      },
    },
    ({ query }, reply) => {
      const standing = standingOf(facts);
      return cached(`${query.lat} ${query.lon}`, standing, () => reportAt(facts, query)).send(
        reply,
        standing.freshness,
      );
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
      const freshness = combineFreshness([facts.alerts.freshness(), facts.layers.roadsFreshness()]);
      return cached(`${lat} ${lon} ${toLat} ${toLon}`, standingOf(facts), () =>
        driveBetween(facts, start, end),
      ).send(reply, freshness);
    },
  );
}

/** The statewide lists that the map draws. */
export function addListRoutes(api: Api, { layers, surge }: Facts): void {
  const surgeReply = derived((areas: SurgeFeature[]) => new PreparedReply({ areas }));
  api.get(
    '/evac/surge',
    {
      schema: { tags, summary: 'Surge watches, warnings and peak forecasts', response: { 200: SurgeReply } },
    },
    (_, reply) => surgeReply(surge.features()).send(reply, surge.freshness()),
  );

  const sheltersReply = derived((shelters: Shelter[]) => new PreparedReply({ shelters }));
  api.get(
    '/evac/shelters',
    { schema: { tags, summary: 'Every shelter site', response: { 200: SheltersReply } } },
    (_, reply) => {
      const lists = layers.openSheltersFreshness();
      const { state, checkedAt } = combineFreshness([lists, layers.inventoryFreshness()]);
      return sheltersReply(layers.shelters()).send(reply, { state, checkedAt: lists.checkedAt ?? checkedAt });
    },
  );

  const closuresReply = derived(
    (events: RoadEvent[], statuses: RouteStatuses) =>
      new PreparedReply({
        closures: events.filter(({ kind }) => kind === 'closure'),
        routes: statuses.all(),
      }),
  );
  api.get(
    '/evac/closures',
    {
      schema: {
        tags,
        summary: 'Road closures, and the routes that they shut',
        response: { 200: ClosuresReply },
      },
    },
    (_, reply) =>
      closuresReply(layers.roadEvents(), layers.routeStatuses()).send(reply, layers.roadsFreshness()),
  );
}
