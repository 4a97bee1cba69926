#!/usr/bin/env node
import { program } from 'commander';
import { serve } from './commands/serve.ts';
import { accountCommands } from './console/commands.ts';
import { StartupError } from './startup-error.ts';

const where = { env: process.env, distDir: import.meta.dirname };

program.name('storm-radar-alert').description('Storm radar, warnings and evacuation help for Florida');
program
  .command('start')
  .description('serve live weather, the app and the console')
  .action(() => serve(where));
program
  .command('demo')
  .description('serve a fictional hurricane drill, with no network')
  .action(() => serve({ ...where, drill: true }));
program.addCommand(accountCommands(where));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
