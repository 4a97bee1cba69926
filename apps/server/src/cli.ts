#!/usr/bin/env -S MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072 node --heap-growing-percent=50
// Without the two variables, glibc keeps some 300 MB that ended worker threads have freed. It reads them only at start-up.
// Without the option, V8 lets each heap grow to four times what is in use before it collects.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { program } from 'commander';
import { version } from '../../../package.json';
import { accountCommands } from './console/commands.ts';
import { StartupError } from './runtime/startup-error.ts';

const where = { env: process.env, distDir: import.meta.dirname };
// Loading the whole server takes most of a second, so each command loads only its own part.
const serving = () => import('./commands/serve.ts');
const drilling = () => import('./commands/demo.ts');
const checking = () => import('./commands/check.ts');
const backups = () => import('./commands/backup.ts');

// Node takes an option named --env-file for its own, wherever it stands.
function loadSettings(file: string | undefined): void {
  if (file === undefined) return;
  try {
    Object.assign(process.env, { ...parseEnv(readFileSync(file, 'utf8')), ...process.env });
  } catch (error) {
    throw new StartupError(`Could not read the settings: ${(error as Error).message}.`);
  }
}

program
  .name('storm-radar-alert')
  .version(version)
  .description('Storm radar, warnings and evacuation help for Florida')
  .option('--settings <file>', 'read NAME=value lines from a file; the environment wins over it')
  .hook('preAction', () => loadSettings(program.opts().settings));
program
  .command('start')
  .description('serve live weather, the app and the console')
  .action(async () => (await serving()).serve(where));
program
  .command('demo')
  .description('serve a fictional hurricane drill, with no network')
  .action(async () => (await drilling()).demo(where));
program
  .command('check')
  .description('call each configured service once and report what it answered')
  .action(async () => {
    const { checkSources } = await checking();
    process.exitCode = (await checkSources(where, console.log)) ? 0 : 1;
  });
program
  .command('backup <file>')
  .description('copy the store to a new file, also while the server runs')
  .action(async (file: string) => console.log(await (await backups()).backUp(process.env, file)));
program
  .command('restore <file>')
  .description('fill an empty store from a backup')
  .action(async (file: string) => console.log(await (await backups()).restore(process.env, file)));
program.addCommand(accountCommands(where));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
