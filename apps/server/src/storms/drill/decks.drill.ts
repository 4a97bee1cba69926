import { gzipSync } from 'node:zlib';
import { travel, type LatLon } from '@storm/core/geo/point';
import { DAY, floorTo, HOUR, toInstant } from '@storm/core/time';
import { STORM, type DrillPart, type Scene } from '../../drill/scene.ts';
import { advisoryOf } from './advisories.ts';

const CYCLE_MS = 6 * HOUR;

/** How far each model strays to the right of the true track in an hour, and its pace along it. */
const MODELS: Record<string, [kmPerHour: number, pace: number]> = {
  TVCN: [0.1, 1],
  HCCA: [-0.2, 1.02],
  AVNI: [-1.5, 0.95],
  AEMI: [-0.9, 0.92],
  HFAI: [0.6, 1.06],
  HFBI: [-0.5, 1.1],
  UKX2: [1.7, 1.04],
  CMC2: [1.1, 0.85],
};

function row(scene: Scene, cycle: number, model: string, hours: number, at: LatLon, windKt: number): string {
  const number = advisoryOf(scene).stormId.slice(2, 4);
  const time = toInstant(cycle).replace(/\D/g, '').slice(0, 10);
  const position = `${Math.round(10 * at.lat)}N, ${Math.round(-10 * at.lon)}W`;
  return `AL, ${number}, ${time}, ${model === 'BEST' ? '  ' : '03'}, ${model}, ${hours}, ${position}, ${windKt}, 0,\n`;
}

const lastCycle = (scene: Scene): number => floorTo(scene.now() - 3 * HOUR, CYCLE_MS);

function pastTrack(scene: Scene): string {
  const rows = [];
  const formedAt = floorTo(scene.timeOf('five-days') - DAY, CYCLE_MS);
  for (let time = formedAt; time <= lastCycle(scene); time += CYCLE_MS)
    rows.push(row(scene, time, 'BEST', 0, scene.centreAt(time), scene.windKtAt(time)));
  return rows.join('');
}

function modelTracks(scene: Scene): string {
  const cycle = lastCycle(scene);
  const rows = Object.entries(MODELS).flatMap(([model, [kmPerHour, pace]]) =>
    Array.from({ length: 11 }, (_, step) => {
      const [hours, trueTime] = [12 * step, cycle + 12 * step * pace * HOUR];
      const at = travel(scene.centreAt(trueTime), STORM.headingDegrees + 90, kmPerHour * hours);
      return row(scene, cycle, model, hours, at, scene.windKtAt(trueTime));
    }),
  );
  return rows.join('');
}

export const play: DrillPart = (mirror, scene) => {
  mirror.get('/ftp.nhc.noaa.gov/atcf/btk/*', () => pastTrack(scene));
  mirror.get('/ftp.nhc.noaa.gov/atcf/aid_public/*', () => gzipSync(modelTracks(scene)));
};
