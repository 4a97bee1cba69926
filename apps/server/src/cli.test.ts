import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DIST_DIR } from '../test/process.ts';
import { emptyStore } from '../test/server.ts';

const shipped = (name) => readFileSync(join(DIST_DIR, '../deploy/one-server', name), 'utf8');
const errorsOf = (words, env = {}) =>
  spawnSync(process.execPath, [join(DIST_DIR, 'cli.js'), ...words], { env, encoding: 'utf8' }).stderr;

test("--settings reads the service's file, the environment wins over it, and a missing one is refused", async () => {
  const { DATA_DIR } = await emptyStore();
  const file = join(DATA_DIR, 'settings.env');
  const service = shipped('service.env').replaceAll('/var/lib/storm-radar-alert', DATA_DIR);
  writeFileSync(file, shipped('.env.example') + service);
  const backUp = ['backup', join(DATA_DIR, 'copy'), '--settings'];

  expect(errorsOf([...backUp, file])).toContain(`There is no store in ${DATA_DIR}/store.`);
  expect(errorsOf([...backUp, file], { DATA_DIR })).toContain(`There is no store in ${DATA_DIR}.`);
  expect(errorsOf([...backUp, `${file}.gone`])).toMatch(/^Could not read the settings: ENOENT/);
});
