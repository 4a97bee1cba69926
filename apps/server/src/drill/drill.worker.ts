import { parentPort, workerData } from 'node:worker_threads';
import Fastify from 'fastify';
import { clockFrom } from '../clock.ts';
import { playEvacuation } from './evacuation/index.ts';
import { playHurricaneCenter } from './hurricane-center/index.ts';
import { playPlaces } from './places/index.ts';
import { playPushServices } from './push-services/index.ts';
import { playRadar } from './radar/index.ts';
import { playRadioAndFeeds } from './radio-and-feeds/index.ts';
import { playStormSigns } from './storm-signs/index.ts';
import { playWeatherService } from './weather-service/index.ts';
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
