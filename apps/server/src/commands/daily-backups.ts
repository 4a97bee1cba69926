import { execFile } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HOUR, toInstant } from '@storm/core/time';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { readEnv, wholeNumber, type Env } from '../runtime/settings.ts';

const SETTINGS = { BACKUP_DIR: z.string().optional(), BACKUPS_KEPT: wholeNumber(1, 3650).default(7) };
/** Nothing else in the folder is ours to remove. */
const DAILY = /^daily-\d{4}-\d\d-\d\d\.backup$/;

/** The newest last. Undefined if none are asked for. */
export function dailyBackups(env: Env): string[] | undefined {
  const { BACKUP_DIR: folder } = readEnv(env, SETTINGS);
  if (!folder) return undefined;
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => DAILY.test(name)) : [];
  return names.sort().map((name) => join(folder, name));
}

/** One for each day by UTC. Old ones go only once the new one is whole. */
export function backUpDaily({ env, settings, clock, jobs, distDir }: Context): void {
  const { BACKUP_DIR, BACKUPS_KEPT } = readEnv(env, SETTINGS);
  if (!BACKUP_DIR || settings.mode === 'drill') return;
  jobs.every('daily-backup', HOUR, async () => {
    const file = join(BACKUP_DIR, `daily-${toInstant(clock.now()).slice(0, 10)}.backup`);
    if (existsSync(file)) return;
    // In a process of its own, since copying the store would hold up the warnings.
    await promisify(execFile)(process.execPath, [join(distDir, 'cli.js'), 'backup', file], {
      env: { ...process.env, ...env },
      signal: jobs.signal,
    });
    for (const old of dailyBackups(env)!.slice(0, -BACKUPS_KEPT)) rmSync(old, { force: true });
  });
}
