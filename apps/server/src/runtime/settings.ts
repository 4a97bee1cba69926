import { join } from 'node:path';
import type { Mode } from '@storm/core/server-info';
import { z } from 'zod';
import { StartupError } from './startup-error.ts';

export type Env = Readonly<Record<string, string | undefined>>;

const wordError: z.core.$ZodErrorMap = (issue) =>
  issue.code === 'invalid_value' ? `expected one of ${issue.values.join(', ')}` : undefined;

/** Reads a subject's settings from the environment. A blank value counts as unset. */
export function readEnv<Shape extends z.ZodRawShape>(env: Env, shape: Shape): z.infer<z.ZodObject<Shape>> {
  const given = Object.keys(shape).map((name) => [name, env[name]?.trim() || undefined]);
  const result = z.object(shape).safeParse(Object.fromEntries(given), { error: wordError });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `${String(path[0])} is not valid: ${message}.`,
  );
  throw new StartupError([...new Set(lines)].join('\n'));
}

export const httpUrl = z
  .url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' })
  .transform((url) => url.replace(/\/+$/, ''));

export function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const BASICS = {
  PORT: wholeNumber(0, 65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'expected a postgres:// address, with its password percent-encoded',
    })
    .optional(),
  UPSTREAM_MIRROR: httpUrl.optional(),
  CLOCK_START: z.iso
    .datetime({ offset: true, error: 'expected a time like 2024-10-09T20:50:00Z' })
    .optional(),
  POLL_SECONDS: z.coerce.number({ error: 'expected a number' }).positive('expected more than 0').optional(),
  NWS_REQUESTS_PER_SECOND: wholeNumber(1, 1_000_000).default(10),
  PUBLIC_URL: httpUrl.optional(),
  CONTACT: z
    .string()
    .regex(/^[ -~]+$/, 'expected an email or web address')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};

export interface Settings {
  mode: Mode;
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  mirror: string | undefined;
  clockStart: number | undefined;
  pollEveryMs: number | undefined;
  nwsRequestsPerSecond: number;
  publicUrl: string | undefined;
  contact: string | undefined;
  logLevel: string;
}

export function readSettings(env: Env, { drill = false } = {}): Settings {
  const given = readEnv(env, BASICS);
  for (const name of ['CLOCK_START', 'POLL_SECONDS'] as const) {
    if (given[name] !== undefined && !given.UPSTREAM_MIRROR && !drill) {
      throw new StartupError(`${name} needs UPSTREAM_MIRROR: it must never apply to live weather.`);
    }
  }
  const mode = drill ? 'drill' : given.UPSTREAM_MIRROR ? 'replay' : 'live';
  return {
    mode,
    port: given.PORT,
    host: given.HOST,
    dataDir: given.DATA_DIR ?? join('data', mode),
    databaseUrl: given.DATABASE_URL,
    mirror: given.UPSTREAM_MIRROR,
    clockStart: given.CLOCK_START ? Date.parse(given.CLOCK_START) : undefined,
    pollEveryMs: given.POLL_SECONDS && given.POLL_SECONDS * 1000,
    nwsRequestsPerSecond: given.NWS_REQUESTS_PER_SECOND,
    publicUrl: given.PUBLIC_URL,
    contact: given.CONTACT,
    logLevel: given.LOG_LEVEL,
  };
}
