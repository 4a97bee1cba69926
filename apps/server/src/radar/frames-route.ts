import { RadarPart, RadarProduct, RadarReply } from '@storm/core/radar/frame';
import { siteById, SiteId } from '@storm/core/radar/sites';
import { floorTo, MINUTE } from '@storm/core/time';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { OptionalPointQuery, pointOf } from '../runtime/http/query.ts';
import { ReplyCache } from '../runtime/http/reply-cache.ts';
import { listFrames, scansNear, type Layers } from './layers.ts';

const Query = OptionalPointQuery.extend({
  site: SiteId.optional().describe('A radar to use instead of the nearest one'),
  product: RadarProduct.default('reflectivity').describe('Of the local frames'),
  provider: z.literal('noaa').optional().describe("Leaves Baron's frames out, whose colours are fixed"),
  only: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(RadarPart).max(RadarPart.options.length))
    .optional()
    .describe(`The frames to list, such as "national,nowcast". Any of: ${RadarPart.options.join(', ')}.`),
});

/** The radar nearest the middle of the state. */
const DEFAULT_SITE = 'TBW';

export function serveFrameList({ api, clock }: Context, layers: Layers): void {
  const cacheFor = derived((..._inputs: unknown[]) => new ReplyCache(4));

  const schema = {
    summary: 'Radar frames, past and future',
    querystring: Query,
    response: { 200: RadarReply },
  };
  api.get('/radar', { schema }, ({ query }, reply) => {
    const now = clock.now();
    const { national, local, future, nowcast } = layers;
    const cache = cacheFor(
      floorTo(now, MINUTE),
      national.value,
      local.value,
      future.value,
      nowcast,
      layers.baron?.current(),
    );
    const point = pointOf(query);
    const near = query.site || !point ? siteById(query.site ?? DEFAULT_SITE) : point;
    const baron = query.provider ? undefined : layers.baron?.current();
    const { site } = scansNear(layers, near, query.product, now);
    const prepared = cache.get(
      `${site} ${query.product} ${Boolean(baron)} ${query.only?.join()}`,
      () =>
        new PreparedReply(
          listFrames(layers, { near, product: query.product, baron, now, parts: query.only }),
        ),
    );
    return prepared.send(reply, (baron ? layers.baron!.watched : national).freshness());
  });
}
