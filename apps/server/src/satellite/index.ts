import { pickLoop } from '@storm/core/radar/loop';
import { SatelliteReply } from '@storm/core/satellite/frame';
import type { StoredFrame } from '../radar/frame-store.ts';
import type { Radar } from '../radar/index.ts';
import { tilesOf } from '../radar/layers.ts';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { satelliteSource } from './source.ts';

/** The infrared loop. Its frames are stored, and its tiles drawn and served, as the radar's are. */
export async function serveSatellite(context: Context, { radar }: { radar: Radar }): Promise<void> {
  const hour = await context.sources.watch(radar.frames.backing(satelliteSource(context, radar.frames)));
  const replyFor = derived(
    (frames: StoredFrame[] | undefined) => new PreparedReply({ frames: pickLoop(frames ?? []).map(tilesOf) }),
  );
  const schema = { summary: 'Infrared satellite frames of the past hour', response: { 200: SatelliteReply } };
  context.api.get('/satellite', { schema }, (_, reply) => replyFor(hour.value).send(reply, hour.freshness()));
}
