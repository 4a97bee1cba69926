import { BaseMapReply, LONGEST_SEARCH, PlacesReply } from '@storm/core/places/replies';
import { floorTo, HOUR, toInstant } from '@storm/core/time';
import { searchPlaces } from '@storm/florida/search';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { ReplyCache } from '../runtime/http/reply-cache.ts';
import { httpUrl, readEnv } from '../runtime/settings.ts';
import { addressFinder, serveAddresses, type FindAddress } from './addresses.ts';

const OPEN_FREE_MAP = 'https://tiles.openfreemap.org/planet';

const SearchQuery = z.object({
  q: z
    .string({ error: 'expected a town or a ZIP code' })
    .max(LONGEST_SEARCH, `expected at most ${LONGEST_SEARCH} characters`),
});

function serveSearch({ api, clock }: Context): void {
  const replies = new ReplyCache(4);
  const replyTo = (typed: string): PreparedReply =>
    replies.get(typed, () => new PreparedReply({ places: searchPlaces(typed) }, { sharedSeconds: 3600 }));
  const schema = {
    summary: "Search Florida's towns and ZIP codes",
    querystring: SearchQuery,
    response: { 200: PlacesReply },
  };
  api.get('/places', { schema }, ({ query }, reply) =>
    // The table is part of the program, so it is always current.
    replyTo(query.q).send(reply, { state: 'fresh', checkedAt: toInstant(floorTo(clock.now(), HOUR)) }),
  );
}

function serveBaseMap({ api, env, settings }: Context): void {
  const { MAP_TILES_URL } = readEnv(env, {
    MAP_TILES_URL: z
      .union([z.literal('off'), httpUrl], 'expected "off" or an http:// or https:// address')
      .default(OPEN_FREE_MAP),
  });
  // TileJSON names its own tile host, so passing it through a mirror would still send the app outside.
  const tilesUrl = settings.mode === 'live' && MAP_TILES_URL !== 'off' ? MAP_TILES_URL : null;
  const prepared = new PreparedReply({ tilesUrl });
  const schema = { summary: 'Where the app gets street-level map tiles', response: { 200: BaseMapReply } };
  api.get('/base-map', { schema }, (_, reply) => prepared.send(reply));
}

export interface Places {
  findAddress: FindAddress;
}

export async function servePlaces(context: Context): Promise<Places> {
  const findAddress = addressFinder(context);
  serveSearch(context);
  serveBaseMap(context);
  await serveAddresses(context, findAddress);
  return { findAddress };
}
