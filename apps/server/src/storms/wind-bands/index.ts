import type { Storm } from '@storm/core/storms/storm';
import { areBandsCurrent, WindBandsReply } from '@storm/core/storms/wind-bands';
import type { Context } from '../../runtime/context.ts';
import { derived } from '../../runtime/derived.ts';
import { PreparedReply } from '../../runtime/http/prepared-reply.ts';
import { PointQuery } from '../../runtime/http/query.ts';
import type { MapReaders } from '../nhc/storm-maps.ts';
import { bandsLookup, type BandsAt } from './lookup.ts';
import { windBandsSource } from './source.ts';

/** Serves the official wind chances between the listed towns. The polygons never leave the server. */
export async function serveWindBands(
  { sources, api, clock }: Context,
  { readers, storms }: { readers: MapReaders; storms: () => Storm[] },
): Promise<BandsAt> {
  const source = await sources.watch(windBandsSource(readers));
  const lookup = derived(bandsLookup);
  const bandsAt: BandsAt = (place) => {
    const found = lookup(source.value?.map?.content, storms())(place);
    return found.filter(({ bands }) => areBandsCurrent(bands, clock.now()));
  };

  const schema = {
    summary: "Each storm's official chances of 34, 50 and 64 knot winds at a point near Florida, as bands.",
    querystring: PointQuery,
    response: { 200: WindBandsReply },
  };
  api.get('/storms/chances', { schema }, ({ query }, reply) =>
    new PreparedReply({ storms: bandsAt(query) }).send(reply, source.freshness()),
  );
  return bandsAt;
}
