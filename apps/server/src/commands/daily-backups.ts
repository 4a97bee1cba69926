import { execFile } from 'node:child_process';
import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HOUR, toInstant } from '@storm/core/time';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { reasonOf } from '../runtime/polling/source.ts';
import { readEnv, wholeNumber, type Env } from '../runtime/settings.ts';

const SETTINGS = { BACKUP_DIR: z.string().optional(), BACKUPS_KEPT: wholeNumber(1, 3650).default(7) };
/** Nothing else in the folder is ours to remove. */
const DAILY = /^daily-\d{4}-\d\d-\d\d\.backup$/;
const UNFINISHED = /^daily-\d{4}-\d\d-\d\d\.backup\.[\da-f-]+\.partial/;

function filesIn(folder: string, pattern: RegExp): string[] {
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => pattern.test(name)) : [];
  return names.sort().map((name) => join(folder, name));
}

/** Zero for a file that another process has just removed. */
export const ageOfFileMs = (file: string): number =>
  Date.now() - (statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? Date.now());

/** The newest last. Undefined if none are asked for. */
export function dailyBackups(env: Env): string[] | undefined {
  const { BACKUP_DIR } = readEnv(env, SETTINGS);
  return BACKUP_DIR ? filesIn(BACKUP_DIR, DAILY) : undefined;
}

/** One for each day by UTC. Old ones go only once the new one is whole. */
export function backUpDaily({ env, settings, clock, jobs, log, distDir }: Context): void {
  const { BACKUP_DIR, BACKUPS_KEPT } = readEnv(env, SETTINGS);
  if (!BACKUP_DIR || settings.mode === 'drill') return;
  jobs.every('daily-backup', HOUR, async () => {
    const file = join(BACKUP_DIR, `daily-${toInstant(clock.now()).slice(0, 10)}.backup`);
    if (existsSync(file)) return;
    try {
      // A stop leaves these behind. A recent one may be another process's backup under way.
      for (const left of filesIn(BACKUP_DIR, UNFINISHED))
        if (ageOfFileMs(left) > HOUR) rmSync(left, { force: true });
      // In a process of its own, since copying the store would hold up the warnings.
      await promisify(execFile)(process.execPath, [join(distDir, 'cli.js'), 'backup', file], {
        env: { ...process.env, ...env },
        signal: jobs.signal,
      });
    } catch (error) {
      const problem = (error as { stderr?: string }).stderr?.trim() || reasonOf(error);
      if (!jobs.signal.aborted)
        log.error({ source: 'daily-backup', problem }, 'No backup was made. The next try is in an hour');
      return;
    }
    for (const old of filesIn(BACKUP_DIR, DAILY).slice(0, -BACKUPS_KEPT)) rmSync(old, { force: true });
  });
}
