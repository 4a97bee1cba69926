import { readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { emptyStore, testContext } from '../../test/server.ts';
import { backUp, restore } from './backup.ts';
import { backUpDaily } from './daily-backups.ts';

async function backedUp() {
  const store = await emptyStore();
  await (await testContext({ store })).store.fact('key', () => 'the original');
  const file = join(store.DATA_DIR, 'backups', 'monday');
  await backUp(store, file);
  return { store, file };
}

test('a backup of a running store is private, and restores into an empty one', async () => {
  const [{ file }, store] = [await backedUp(), await emptyStore()];
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await restore(store, file);
  expect(await (await testContext({ store })).store.fact('key', () => 'a new one')).toBe('the original');
});

test('nothing is written over, and a file that is no backup is refused', async () => {
  const { store, file } = await backedUp();
  await expect(backUp(store, file)).rejects.toThrow('exists already');
  await expect(restore(store, file)).rejects.toThrow(/already (has a store|exists)/);
  writeFileSync(file, 'a shopping list '.repeat(100));
  await expect(restore(await emptyStore(), file)).rejects.toThrow(
    /not a database.*a backup of SQLite|not appear to be a valid archive.*a backup of PostgreSQL/,
  );
});

test('a backup is made each day, and only our oldest and unfinished ones are removed', async () => {
  const store = await emptyStore();
  const BACKUP_DIR = join(store.DATA_DIR, 'backups');
  const context = await testContext({ store, env: { BACKUP_DIR, BACKUPS_KEPT: '2' } });
  await context.store.fact('key', () => 'the original');
  await backUp(store, join(BACKUP_DIR, 'before-upgrade.backup'));
  const cutShort = join(BACKUP_DIR, 'daily-2024-10-01.backup.0123abcd.partial');
  writeFileSync(cutShort, '');
  utimesSync(cutShort, 0, 0);
  backUpDaily(context);
  for (const hours of [0, 1, 24, 24]) {
    context.clock.advance(hours * HOUR);
    await context.jobs.run('daily-backup');
  }
  expect(readdirSync(BACKUP_DIR)).toEqual([
    'before-upgrade.backup',
    'daily-2024-10-10.backup',
    'daily-2024-10-11.backup',
  ]);
  const restored = await emptyStore();
  await restore(restored, join(BACKUP_DIR, 'daily-2024-10-11.backup'));
  expect(await (await testContext({ store: restored })).store.fact('key', () => 'new')).toBe('the original');
});

test('a daily backup that fails is logged with its cause', async () => {
  const store = await emptyStore();
  writeFileSync(join(store.DATA_DIR, 'a-file'), '');
  const context = await testContext({
    store,
    env: { BACKUP_DIR: join(store.DATA_DIR, 'a-file', 'backups') },
  });
  backUpDaily(context);
  await context.jobs.run('daily-backup');
  expect(context.logs).toMatchObject([
    { source: 'daily-backup', problem: expect.stringMatching(/^Could not back up the store: ENOTDIR.*\.$/) },
  ]);
});
