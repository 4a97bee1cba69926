import { parentPort, workerData } from 'node:worker_threads';
import Fastify from 'fastify';
import { playWeatherService } from '../alerts/drill/alerts.drill.ts';
import { playStormSigns } from '../cells/drill/cells.drill.ts';
import { playEvacuation } from '../evac/drill/evac.drill.ts';
import { playRadioAndFeeds } from '../feeds/office-products/office-products.drill.ts';
import { playPlaces } from '../places/census/census.drill.ts';
import { playPushServices } from '../push/providers/expo.drill.ts';
import { playRadar } from '../radar/drill/radar.drill.ts';
import { clockFrom } from '../runtime/clock.ts';
import { playHurricaneCenter } from '../storms/drill/storms.drill.ts';
import { createScene } from './scene.ts';

export interface DrillStart {
  firstStartedAt: number;
  clockStart: number;
}

const PARTS = [
  playEvacuation,
  playHurricaneCenter,
  playPlaces,
  playPushServices,
  playRadar,
  playRadioAndFeeds,
  playStormSigns,
  playWeatherService,
];

const { firstStartedAt, clockStart } = workerData as DrillStart;
const scene = createScene(firstStartedAt, clockFrom(clockStart).now);
const mirror = Fastify({ routerOptions: { maxParamLength: 1000 } });
for (const play of PARTS) play(mirror, scene);
parentPort?.postMessage(await mirror.listen({ host: '127.0.0.1', port: 0 }));
