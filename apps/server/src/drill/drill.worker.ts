import { readdirSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import Fastify from 'fastify';
import { clockFrom } from '../runtime/clock.ts';
import { createScene, type DrillPart } from './scene.ts';
import type { Stage } from './stages.ts';

export interface DrillStart {
  stage: Stage;
  startedAt: number;
  clockStart: number;
}

const { stage, startedAt, clockStart } = workerData as DrillStart;
const scene = createScene(startedAt, clockFrom(clockStart).now, stage);
const mirror = Fastify({ routerOptions: { maxParamLength: 1000 } });
// The build puts every `*.drill.ts` there.
const parts = new URL('../drill/', import.meta.url);
for (const file of readdirSync(parts)) {
  const { play }: { play: DrillPart } = await import(new URL(file, parts).href);
  play(mirror, scene);
}
parentPort?.postMessage(await mirror.listen({ host: '127.0.0.1', port: 0 }));
