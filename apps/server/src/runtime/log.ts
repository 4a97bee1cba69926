import { scrubError } from '@storm/core/scrub';
import { MINUTE } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import { pino, type DestinationStream, type Logger } from 'pino';
import type Rollbar from 'rollbar';
import { z } from 'zod';
import { readEnv, type Env, type Settings } from './settings.ts';
import { locate } from './upstream/upstream.ts';

export const ROLLBAR_URL = 'https://api.rollbar.com/api/1/item/';

interface Fields {
  err?: unknown;
  source?: string;
  problem?: string;
  route?: string;
  job?: string;
}

/** Fire and forget. The same trouble is reported at most once in ten minutes. */
async function rollbarReporter(
  accessToken: string,
  settings: Settings,
): Promise<(fields: Fields, message: string) => void> {
  const { default: Client } = await import('rollbar');
  const rollbar: Rollbar = new Client({
    accessToken,
    environment: settings.mode,
    endpoint: locate(ROLLBAR_URL, settings.mirror),
    captureIp: false,
    // Its logger takes this value, though its types leave it out.
    logLevel: 'disable' as Rollbar.Level,
    nodeSourceMaps: false,
    // Rollbar would add the machine's name and the command line.
    transform: (payload) => {
      delete payload.server;
    },
  });
  const recent = new LRUCache<string, true>({ max: 500, ttl: 10 * MINUTE });
  return ({ err, source, problem, route, job }, message) => {
    const error = scrubError(err ?? `${message}: ${problem}`);
    const key = `${source} ${error.message}`;
    if (recent.has(key)) return;
    recent.set(key, true);
    rollbar[err ? 'error' : 'warning'](
      error,
      { source: source ?? job ?? 'server', screen: route ?? 'none' },
      () => {},
    );
  };
}

/** JSON lines. With ROLLBAR_TOKEN, errors and failures of sources also go to Rollbar. */
export async function openLog(
  settings: Settings,
  env: Env,
  destination?: DestinationStream,
): Promise<Logger> {
  const { ROLLBAR_TOKEN } = readEnv(env, { ROLLBAR_TOKEN: z.string().optional() });
  const report =
    ROLLBAR_TOKEN && settings.mode !== 'drill' ? await rollbarReporter(ROLLBAR_TOKEN, settings) : undefined;
  const least = pino.levels.values[settings.logLevel] ?? Infinity;
  return pino(
    {
      // Rollbar hears of warnings also when the log leaves them out.
      level: report && least > pino.levels.values.warn! ? 'warn' : settings.logLevel,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: (error) => pino.stdSerializers.err(scrubError(error)) },
      hooks: {
        logMethod(line, write, level) {
          const [fields, message] = line as unknown as [Fields, string];
          if (fields.err || (fields.source && fields.problem)) report?.(fields, message);
          if (level >= least) write.apply(this, line);
        },
      },
    },
    destination,
  );
}
