import type { LatLon } from '@storm/core/geo/point';
import { RadarPart, type RadarFrame, type RadarProduct, type RadarReply } from '@storm/core/radar/frame';
import { futureHours, pickLoop } from '@storm/core/radar/loop';
import { nearestSite, RADAR_SITES, type RadarSite, type SiteId } from '@storm/core/radar/sites';
import { floorTo, SECOND, toInstant } from '@storm/core/time';
import { derived } from '../runtime/derived.ts';
import type { Watched } from '../runtime/polling/source.ts';
import type { BaronLayers } from './baron/layers.ts';
import type { BaronRadar } from './baron/source.ts';
import type { StoredFrame } from './frame-store.ts';
import type { ForecastFrame } from './models/source.ts';
import { hasRecentScan, scanSeries, type Scans } from './nexrad/source.ts';

/** Every frame that this process knows of. */
export interface Layers {
  national: Watched<StoredFrame[]>;
  local: Watched<Scans>;
  future: Watched<ForecastFrame[]>;
  nowcast: readonly StoredFrame[];
  baron: BaronLayers | undefined;
}

export interface LocalScans {
  site: SiteId | null;
  frames: StoredFrame[];
  working: RadarSite[];
}

/** Which radars have scans. Every request asks, so it is worked out once a second. */
const standingOf = derived((scans: Scans | undefined, product: RadarProduct, now: number) => {
  const frames = new Map(RADAR_SITES.map((site) => [site, scans?.[scanSeries(site.id, product)] ?? []]));
  const working = RADAR_SITES.filter((site) => hasRecentScan(frames.get(site), now));
  const usable = working.length ? working : RADAR_SITES.filter((site) => frames.get(site)!.length);
  return { frames, working, usable };
});

/** The scans of the nearest working radar. When none works, the last ones of the nearest that had any. */
export function scansNear({ local }: Layers, point: LatLon, product: RadarProduct, now: number): LocalScans {
  const { frames, working, usable } = standingOf(local.value, product, floorTo(now, SECOND));
  const site = nearestSite(point, usable);
  return { site: site?.id ?? null, frames: site ? frames.get(site)! : [], working };
}

/** A nowcast made from frames that have since stopped coming runs out step by step. */
export const stillAhead = (frames: readonly StoredFrame[], now: number): StoredFrame[] =>
  frames.filter(({ validAt }) => validAt > now);

export function tilesOf({ id, validAt }: StoredFrame): Pick<RadarFrame, 'validTime' | 'tileUrlTemplate'> {
  return { validTime: toInstant(validAt), tileUrlTemplate: `/radar/tiles/${id}/{z}/{x}/{y}.png` };
}

function recordOf(frame: StoredFrame, layer: RadarFrame['layer'], more?: Partial<RadarFrame>): RadarFrame {
  return { layer, ...tilesOf(frame), provider: 'noaa', product: 'reflectivity', ...more };
}

function futureRecords({ future }: Layers, baron: BaronRadar | undefined, now: number): RadarFrame[] {
  return futureHours(now).flatMap((hour) => {
    const fromBaron = baron?.future.find(({ validAt }) => validAt === hour);
    if (fromBaron) return recordOf(fromBaron, 'future', { provider: 'baron', model: 'Baron' });
    const fromNoaa = future.value?.find(({ validAt }) => validAt === hour);
    return fromNoaa ? recordOf(fromNoaa, 'future', { model: fromNoaa.model }) : [];
  });
}

interface Wanted {
  near: LatLon;
  product: RadarProduct;
  baron: BaronRadar | undefined;
  now: number;
  parts?: readonly RadarPart[] | undefined;
}

export function listFrames(
  layers: Layers,
  { near, product, baron, now, parts = RadarPart.options }: Wanted,
): Omit<RadarReply, 'freshness'> {
  const { site, frames: scans, working } = scansNear(layers, near, product, now);
  const national = baron?.national ?? pickLoop(layers.national.value ?? []);
  const frames = [
    ...national.map((frame) => recordOf(frame, 'national', { provider: baron ? 'baron' : 'noaa' })),
    ...pickLoop(scans).map((frame) => recordOf(frame, 'local', { product, site: site! })),
    ...futureRecords(layers, baron, now),
  ];
  const nowcast = parts.includes('nowcast') ? stillAhead(layers.nowcast, now) : [];
  return {
    frames: frames.filter(({ layer }) => parts.includes(layer)),
    nowcast: nowcast.map((frame) => recordOf(frame, 'future', { model: 'nowcast' })),
    site,
    workingSites: working.map(({ id }) => id),
    baronLegend: baron?.legend,
  };
}
