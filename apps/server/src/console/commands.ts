import { Command } from 'commander';
import type { ServerOptions } from '../open-context.ts';

export function accountCommands(_options: ServerOptions): Command {
  return new Command('accounts');
}
