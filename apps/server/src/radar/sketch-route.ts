import type { Bounds } from '@storm/core/geo/geometry';
import { sketchRow, SketchReply, type Sketch } from '@storm/core/radar/sketch';
import { toInstant } from '@storm/core/time';
import type { Context } from '../runtime/context.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import type { Watched } from '../runtime/polling/source.ts';
import type { FrameStore, StoredFrame } from './frame-store.ts';
import type { PackedFrame } from './grid/packed-frame.ts';

/** Florida and the water that its storms come from. */
const SKETCHED: Bounds = [-89, 23.2, -78.4, 32];
/** The first overview, whose cells are about 4 km. */
const SCALE = 1;

function sketchOf(frame: PackedFrame, validAt: number): Sketch {
  const { projection, width, height, levels } = frame.crop(
    SKETCHED,
    Math.min(SCALE, frame.header.scales.length - 1),
  );
  const { first, lonStep: stepDegrees } = projection;
  return {
    validTime: toInstant(validAt),
    north: first.lat + stepDegrees / 2,
    west: first.lon - stepDegrees / 2,
    stepDegrees,
    rows: Array.from({ length: height }, (_, row) =>
      sketchRow(levels.subarray(row * width, (row + 1) * width)),
    ),
  };
}

export function serveSketch({ api }: Context, national: Watched<StoredFrame[]>, frames: FrameStore): void {
  let sketched: { id?: string; reply: PreparedReply } = { reply: new PreparedReply({ sketch: null }) };
  national.onChange(async (hour) => {
    const newest = hour.at(-1);
    const frame = newest && newest.id !== sketched.id && (await frames.read(newest.id));
    if (!frame) return;
    sketched = { id: newest.id, reply: new PreparedReply({ sketch: sketchOf(frame, newest.validAt) }) };
  });

  const schema = {
    summary: "A coarse copy of Florida's newest radar, to keep offline",
    response: { 200: SketchReply },
  };
  api.get('/radar/sketch', { schema }, (_, reply) => sketched.reply.send(reply, national.freshness()));
}
