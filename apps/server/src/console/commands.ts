import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { StaffName, Username } from '@storm/core/console/staff';
import { Command, InvalidArgumentError } from 'commander';
import { pino } from 'pino';
import type { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { readSettings } from '../runtime/settings.ts';
import { StartupError } from '../runtime/startup-error.ts';
import { openStore, sqliteFileIn } from '../runtime/store/store.ts';
import {
  addAccount,
  disableAccount,
  findAccount,
  listAccounts,
  resetAccount,
  signInLink,
} from './staff/accounts.ts';
import { consoleTables, type AccountRow, type Db } from './tables.ts';

const parsedBy =
  (schema: z.ZodType<string>) =>
  (value: string): string => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]!.message);
    return result.data;
  };

async function requireAccount(db: Db, username: string): Promise<void> {
  if (await findAccount(db, username)) return;
  throw new StartupError(`There is no account named ${username}. \`accounts list\` shows them.`);
}

function stateOf({ disabled, password_hash, totp_secret }: AccountRow): string {
  if (disabled) return 'disabled';
  if (!password_hash) return 'no password yet';
  return totp_secret ? 'password and second factor' : 'password';
}

export function accountCommands({ env, distDir }: Pick<Context, 'env' | 'distDir'>): Command {
  const accounts = new Command('accounts')
    .description("manage the storm center's console accounts")
    .option('--demo', "use the drill's store");

  /** Prints what `work` returns. */
  async function run(work: (db: Db, invite: (token: string) => string) => Promise<string>): Promise<void> {
    const settings = readSettings(env, { drill: accounts.opts().demo });
    const origin = settings.publicUrl ?? `http://localhost:${settings.port}`;
    const invite = (token: string): string =>
      `This link signs in to the ${settings.mode} console once, within 24 hours, to choose a password:\n` +
      signInLink(origin, token);
    if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir))) {
      console.warn(
        `There was no store in ${resolve(settings.dataDir)}, so this makes one. If the server has another DATA_DIR, run this again with that.`,
      );
    }
    const store = await openStore(settings, pino({ level: 'silent' }), distDir);
    try {
      console.log(await work(await consoleTables(store), invite));
    } finally {
      await store.close();
    }
  }

  const forAccount = (name: string, description: string): Command =>
    accounts
      .command(name)
      .description(description)
      .argument('<username>', 'what they sign in with', parsedBy(Username));

  forAccount('add', 'make an account and print its one-time sign-in link')
    .requiredOption('--name <name>', 'the name that the app shows beside their work', parsedBy(StaffName))
    .action((username: string, { name }: { name: string }) =>
      run(async (db, invite) => {
        if (await findAccount(db, username)) {
          throw new StartupError(`${username} exists already. \`accounts reset\` prints a new link.`);
        }
        return invite(await addAccount(db, username, name));
      }),
    );

  forAccount('reset', 'clear the password and second factor, enable the account and print a new link').action(
    (username: string) =>
      run(async (db, invite) => {
        await requireAccount(db, username);
        return invite(await resetAccount(db, username));
      }),
  );

  forAccount('disable', 'sign an account out everywhere and keep it out').action((username: string) =>
    run(async (db) => {
      await requireAccount(db, username);
      await disableAccount(db, username);
      return `${username} is disabled and signed out.`;
    }),
  );

  accounts
    .command('list')
    .description('show every account')
    .action(() =>
      run(async (db) => {
        const rows = (await listAccounts(db)).map((row) => [row.username, row.name, stateOf(row)].join('\t'));
        return rows.join('\n') || 'There are no accounts yet. `accounts add` makes one.';
      }),
    );
  return accounts;
}
