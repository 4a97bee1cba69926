import { combineFreshness } from '@storm/core/freshness';
import { distanceKm } from '@storm/core/geo/point';
import { DestinationsReply } from '@storm/core/situation/destinations';
import { DriveReport, LONGEST_DRIVE_KM } from '@storm/core/situation/drive';
import { derived } from '../../runtime/derived.ts';
import type { Api } from '../../runtime/http/api.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import { PreparedReply } from '../../runtime/http/prepared-reply.ts';
import { PointQuery } from '../../runtime/http/query.ts';
import { PointReplyCache } from '../../runtime/http/reply-cache.ts';
import type { Subjects } from '../facts.ts';
import { currencyOf, inputsOf } from '../report.ts';
import { Destinations } from './destinations.ts';
import { driveBetween } from './drive.ts';

const tags = ['evacuation'];
const DriveQuery = PointQuery.extend({ toLat: PointQuery.shape.lat, toLon: PointQuery.shape.lon });

const prepared = (payload: object): PreparedReply =>
  new PreparedReply({ ...payload, freshness: undefined }, { compression: 'quick' });

export function addDriveRoutes(api: Api, subjects: Subjects): void {
  const { alerts, storms, evac } = subjects;
  const keptFor = derived((..._inputs: unknown[]) => ({
    replies: new PointReplyCache(8),
    destinations: new Destinations(subjects),
  }));
  const kept = (): ReturnType<typeof keptFor> => keptFor(...inputsOf(subjects, currencyOf(subjects)));

  api.get(
    '/evac/drive',
    {
      config: { isCostly: true },
      schema: {
        tags,
        summary: 'The highways to a destination, and the warnings and closures on them',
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
      const { replies, destinations } = kept();
      return replies
        .get(`${lat} ${lon} ${toLat} ${toLon}`, () =>
          prepared(driveBetween(subjects, start, destinations.at(end))),
        )
        .send(reply, combineFreshness([alerts.freshness(), evac.layers.roadsFreshness()]));
    },
  );

  api.get(
    '/evac/destinations',
    {
      config: { isCostly: true },
      schema: {
        tags,
        summary:
          "The nearest towns outside the ordered zones and the surge area, and outside a storm's winds",
        querystring: PointQuery,
        response: { 200: DestinationsReply },
      },
    },
    ({ query: { lat, lon } }, reply) => {
      const { replies, destinations } = kept();
      return replies
        .get(`${lat} ${lon}`, () => prepared({ towns: destinations.from({ lat, lon }) }))
        .send(reply, combineFreshness([alerts.freshness(), storms.freshness()]));
    },
  );
}
