import type { Tile } from '@storm/core/geo/tile';
import { createHash } from 'node:crypto';
import { ColorStop } from '@storm/core/radar/frame';
import { DOWN_AFTER_MS, pickLoop } from '@storm/core/radar/loop';
import { HOUR, MINUTE, SECOND } from '@storm/core/time';
import { z } from 'zod';
import { signedUrl, type BaronAccount } from '../../formats/baron-api.ts';
import { PNG_SIGNATURE } from '../../formats/png.ts';
import { convertEach, reasonOf, type Poll, type Source } from '../../runtime/polling/source.ts';
import { httpUrl, readEnv, type Env } from '../../runtime/settings.ts';
import { UpstreamError, type Upstream } from '../../runtime/upstream/upstream.ts';
import type { StoredFrame } from '../frame-store.ts';

/** Baron draws the tiles, so a frame is only the way to ask for them. Its times are kept exactly as listed. */
export interface BaronFrame extends StoredFrame {
  layer: string;
  validTime?: string;
}

export interface BaronRadar {
  national: BaronFrame[];
  future: BaronFrame[];
  legend: ColorStop[] | undefined;
}

const product = z.string().regex(/^[\w.-]+\/[\w.-]+$/, 'expected PRODUCT/CONFIGURATION');
const SETTINGS = {
  BARON_RADAR_PRODUCT: product.default('C39-0x0302-0/Standard-Mercator'),
  BARON_FUTURE_PRODUCT: product
    .or(z.literal('off'))
    .default('baron-hires-maxreflectivity-dbz-all/Mask1-Mercator'),
  BARON_LEGEND_URL: httpUrl.default('https://static.velocityweather.com/legends'),
};

const Time = z.iso.datetime({ offset: true });
const Instance = z.object({ time: Time, valid_times: z.array(Time).default([]) });
type Instance = z.infer<typeof Instance>;
const Legend = z.object({
  palettes: z.array(z.object({ entries: z.array(z.object({ color: z.string(), value: z.string() })) })),
});

function frameOf(product: string, time: string, validTime?: string): BaronFrame {
  const layer = `${product.replace('/', '+')}+${time}`;
  const digest = createHash('sha1').update(`${layer} ${validTime}`).digest('hex');
  return { id: `baron-${digest.slice(0, 16)}`, validAt: Date.parse(validTime ?? time), layer, validTime };
}

async function listInstances(
  account: BaronAccount,
  { upstream, reject }: Poll<BaronRadar>,
  path: string,
  count: number,
): Promise<Instance[]> {
  // Not `upstream.json`, which would keep each reply under an address that is never asked for again.
  const url = signedUrl(account, `/meta/${path}.json`, { page_size: String(count) });
  const body = String(await upstream.bytes(url, { maxBytes: 2 ** 20 }));
  return convertEach(z.array(z.unknown()).parse(JSON.parse(body)), (raw) => Instance.parse(raw), reject);
}

async function listFuture(
  account: BaronAccount,
  poll: Poll<BaronRadar>,
  product: string,
): Promise<BaronFrame[]> {
  // Baron's samples list forecasts under `maps`, and older clients under `tiles`.
  const [newest] = await listInstances(account, poll, `maps/product-instances/${product}`, 1).catch(() =>
    listInstances(account, poll, `tiles/product-instances/${product}`, 1),
  );
  return (newest?.valid_times ?? [])
    .map((validTime) => frameOf(product, newest!.time, validTime))
    .filter(({ validAt }) => validAt % HOUR === 0);
}

async function readLegend(upstream: Upstream, url: string): Promise<ColorStop[]> {
  const [palette] = Legend.parse(await upstream.json(url)).palettes;
  const stops = palette?.entries.map(({ color, value }) => ({ color, value: parseFloat(value) }));
  return z
    .array(ColorStop)
    .min(2)
    .max(256)
    .parse(stops)
    .sort((a, b) => a.value - b.value);
}

export function baronRadarSource(account: BaronAccount, env: Env): Source<BaronRadar> {
  const {
    BARON_RADAR_PRODUCT: radar,
    BARON_FUTURE_PRODUCT: forecast,
    BARON_LEGEND_URL,
  } = readEnv(env, SETTINGS);
  return {
    id: 'baron-radar',
    name: 'Baron radar',
    pollEveryMs: 2 * MINUTE,
    async poll(poll) {
      const instances = await listInstances(account, poll, `tiles/product-instances/${radar}`, 70);
      const national = pickLoop(instances.map(({ time }) => frameOf(radar, time)));
      if (!national.some(({ validAt }) => poll.now - validAt <= DOWN_AFTER_MS)) {
        throw new Error('Baron lists no recent frame');
      }
      // A contract may leave the forecast out, and a product may have no legend.
      let future: BaronFrame[] = [];
      try {
        if (forecast !== 'off') future = await listFuture(account, poll, forecast);
      } catch (error) {
        poll.reject(reasonOf(error));
      }
      const legend = await readLegend(poll.upstream, `${BARON_LEGEND_URL}/${radar}/legend.json`).catch(
        () => poll.previous?.legend,
      );
      return { national, future, legend };
    },
  };
}

export async function downloadTile(
  upstream: Upstream,
  account: BaronAccount,
  { layer, validTime }: BaronFrame,
  { z: zoom, x, y }: Tile,
): Promise<Buffer> {
  // Baron counts rows from the south.
  const path = `/tms/1.0.0/${layer}/${zoom}/${x}/${2 ** zoom - 1 - y}.png`;
  const url = signedUrl(account, path, validTime ? { valid_time: validTime } : {});
  const png = await upstream.bytes(url, { maxBytes: 2 ** 20, timeoutMs: 5 * SECOND });
  if (!png.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) {
    throw new UpstreamError(url, 'sent something other than a tile');
  }
  return png;
}
