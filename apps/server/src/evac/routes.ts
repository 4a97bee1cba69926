import type { RoadEvent, Shelter } from '@storm/core/evac/features';
import { ClosuresReply, SheltersReply, SurgeReply, type SurgeFeature } from '@storm/core/evac/map-data';
import { combineFreshness } from '@storm/core/freshness';
import { derived } from '../runtime/derived.ts';
import type { Api } from '../runtime/http/api.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import type { Layers } from './layers.ts';
import type { RouteStatuses } from './route-statuses.ts';
import type { Surge } from './surge.ts';

const tags = ['evacuation'];

/** The statewide lists that the map draws. */
export function addListRoutes(api: Api, layers: Layers, surge: Surge): void {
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
