import { futureHours } from '@storm/core/radar/loop';
import { floorTo, HOUR, MINUTE } from '@storm/core/time';
import { bucketUrl, listKeys } from '../../formats/s3-listing.ts';
import { reasonOf, type Poll, type Source } from '../../runtime/polling/source.ts';
import { httpUrl, readEnv, type Env } from '../../runtime/settings.ts';
import type { StoredFrame } from '../frame-store.ts';
import { MOST_FAILURES, type Ingest, type Series } from '../ingest.ts';
import { MODELS, type Model } from './catalogue.ts';
import { downloadReflectivity } from './record.ts';

export interface ForecastFrame extends StoredFrame {
  model: Model['name'];
  run: number;
}

const SERIES: Series = { name: 'future', format: 'model', product: 'reflectivity' };
const PUBLISH_EVERY_FRAMES = 8;

/** Newest first. */
function runsOf({ runsEveryHours, usableForHours }: Model, now: number): number[] {
  const everyMs = runsEveryHours * HOUR;
  const count = Math.ceil(usableForHours / runsEveryHours);
  return Array.from({ length: count }, (_, back) => floorTo(now, everyMs) - back * everyMs);
}

/** Yields a frame for each of the `missing` hours that the model has, from its newest run that does. */
async function* framesOf(
  model: Model,
  bucket: string,
  missing: ReadonlySet<number>,
  { upstream, previous, now, reject }: Poll<ForecastFrame[]>,
  ingest: Ingest,
): AsyncGenerator<ForecastFrame> {
  let failures = 0;
  for (const run of runsOf(model, now)) {
    const hours = [...missing].filter((hour) => hour <= run + model.reachHours(run) * HOUR);
    if (!hours.length) continue;
    const keys = new Set(await listKeys(upstream, bucket, { prefix: model.prefix(run) }));
    for (const validAt of hours) {
      const key = model.prefix(run) + model.suffix((validAt - run) / HOUR);
      const known = previous?.find(
        (old) => old.validAt === validAt && old.model === model.name && old.run === run,
      );
      if (known) yield known;
      if (known || !keys.has(key) || !keys.has(`${key}.idx`)) continue;
      try {
        const file = await downloadReflectivity(upstream, `${bucket}/${key}`);
        yield { ...(await ingest.store(SERIES, validAt, file)), model: model.name, run };
        failures = 0;
      } catch (error) {
        if (++failures === MOST_FAILURES) throw error;
        reject(reasonOf(error));
      }
    }
  }
}

/** Future radar: for each hour, the newest run of the best model that has it. */
export function modelsSource(env: Env, ingest: Ingest): Source<ForecastFrame[]> {
  const buckets = readEnv(
    env,
    Object.fromEntries(MODELS.map(({ name, bucket }) => [`${name}_URL`, httpUrl.default(bucketUrl(bucket))])),
  );
  return {
    id: 'future-radar',
    name: 'Future radar',
    pollEveryMs: 10 * MINUTE,
    async poll(poll) {
      // An hour more than is shown, so that the far end is there when the clock passes the hour.
      const missing = new Set([...futureHours(poll.now), ...futureHours(poll.now + HOUR)]);
      const found: ForecastFrame[] = [];
      const soFar = (): ForecastFrame[] =>
        [...found, ...(poll.previous ?? []).filter(({ validAt }) => missing.has(validAt))].sort(
          (a, b) => a.validAt - b.validAt,
        );
      const problems: string[] = [];
      for (const model of MODELS) {
        try {
          for await (const frame of framesOf(model, buckets[`${model.name}_URL`]!, missing, poll, ingest)) {
            missing.delete(frame.validAt);
            if (found.push(frame) % PUBLISH_EVERY_FRAMES === 0) await poll.publish(soFar());
          }
        } catch (error) {
          problems.push(`${model.name}: ${reasonOf(error)}`);
        }
      }
      if (!found.length) throw new Error(problems[0] ?? 'no model has a recent run');
      problems.forEach(poll.reject);
      await ingest.frames.retain(SERIES.name, soFar());
      return soFar();
    },
  };
}
