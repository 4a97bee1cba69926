import { combineFreshness, type Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import { floorTo, MINUTE } from '@storm/core/time';
import { gaugeMarks, type GaugeMark } from '@storm/core/water/gauges';
import { GaugesReply, WaterReply } from '@storm/core/water/reply';
import { riverAt } from '@storm/core/water/river';
import type { Radar } from '../radar/index.ts';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { PointQuery } from '../runtime/http/query.ts';
import { PointReplyCache } from '../runtime/http/reply-cache.ts';
import { watchRainfall } from './rain/source.ts';
import { waterAt, withoutChart, type KnownWater } from './report.ts';
import { riversSource } from './rivers/source.ts';
import { tidesSource } from './tides/source.ts';

export interface Water {
  /** From memory: it asks nobody, and never waits. */
  at(point: LatLon): WaterReply;
  gauges(): GaugeMark[];
}

export async function serveWater(context: Context, { radar }: { radar: Radar }): Promise<Water> {
  const { api, clock, sources } = context;
  const tides = await sources.watch(tidesSource(context));
  const rivers = await sources.watch(riversSource(context));
  const rainfall = await watchRainfall(context, radar.frames);

  const freshness = (): Freshness => combineFreshness([tides.freshness(), rivers.freshness()]);
  const known = (): KnownWater => ({
    tides: tides.value,
    rivers: rivers.value,
    rain: rainfall.totals,
    sources: {
      tides: tides.freshness().state,
      rivers: rivers.freshness().state,
      rain: rainfall.freshness().state,
    },
  });

  const cacheFor = derived((..._inputs: unknown[]) => new PointReplyCache(8));
  function prepared(name: string, make: (water: KnownWater, now: number) => object): PreparedReply {
    const [water, now] = [known(), clock.now()];
    // Readings grow old by the minute.
    const cache = cacheFor(
      floorTo(now, MINUTE),
      water.tides,
      water.rivers,
      water.rain,
      ...Object.values(water.sources),
    );
    return cache.get(name, () => new PreparedReply(make(water, now), { sharedSeconds: 60 }));
  }

  const schema = {
    summary: 'The tide, the rivers and the fallen rain near a point',
    querystring: PointQuery,
    response: { 200: WaterReply },
  };
  api.get('/water', { schema }, ({ query: point }, reply) =>
    prepared(`${point.lat} ${point.lon}`, (water, now) => waterAt(water, point, now)).send(
      reply,
      freshness(),
    ),
  );

  const mapSchema = { summary: 'Every tide and river gauge, for the map', response: { 200: GaugesReply } };
  api.get('/water/gauges', { schema: mapSchema }, (_, reply) =>
    prepared('gauges', (water, now) => ({
      tides: water.tides?.map(withoutChart) ?? [],
      rivers: water.rivers?.map((gauge) => riverAt(gauge, now)) ?? [],
    })).send(reply, freshness()),
  );

  return {
    at: (point) => ({ ...waterAt(known(), point, clock.now()), freshness: freshness() }),
    gauges: () => gaugeMarks({ tides: tides.value ?? [], rivers: rivers.value ?? [] }, clock.now()),
  };
}
