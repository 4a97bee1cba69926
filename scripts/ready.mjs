// Installs what is missing and rebuilds what changed: `node scripts/ready.mjs [server] [console] [app]`.
// It runs before any package is installed, so it imports only Node's own modules at the top.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// `npm ci` runs `prepare`, which is this script.
if (process.env.STORM_GETTING_READY) process.exit(0);
process.env.STORM_GETTING_READY = '1';
process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const STAMPS = 'node_modules/.stamps';
const NOT_AN_INPUT = /^(node_modules|android|ios|test|\..*)$|\.test\.tsx?$/;
const SOURCES = { server: 'apps/server', console: 'apps/console', app: 'apps/mobile' };

const filesUnder = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_AN_INPUT.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name),
    );

function fingerprint(files, settings) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `step` unless it last succeeded on the same inputs and its output is still there. */
async function unlessDone(name, { inputs, settings, output }, step) {
  const [stamp, current] = [join(STAMPS, name), fingerprint(inputs, settings)];
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  rmSync(stamp, { force: true });
  await step();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, current);
}

async function withProgress(what, step) {
  const startedAt = Date.now();
  console.error(`${what}...`);
  await step();
  console.error(`${what}: done in ${Math.ceil((Date.now() - startedAt) / 1000)} s.`);
}

/** npm's notices of deprecation are about our tools' own packages, and nobody who starts the server can act on them. */
async function npm(command) {
  const options = '--no-dry-run --global=false --no-audit --no-fund --loglevel=error';
  const child = spawn(`npm ${command} ${options}`, { shell: true, stdio: ['ignore', 'ignore', 'inherit'] });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`npm ${command} failed`);
}

async function buildParts() {
  const { builders } = await import('./build.mjs');
  const asked = process.argv.slice(2);
  for (const part of asked.length ? asked : Object.keys(SOURCES)) {
    const inputs = ['package-lock.json', ...['scripts', 'packages', SOURCES[part]].flatMap(filesUnder)];
    const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
    await unlessDone(part, { inputs, settings, output: builders[part].output }, () =>
      withProgress(`Building the ${part}`, builders[part].run),
    );
  }
}

const justInstalled =
  process.env.npm_lifecycle_event === 'prepare' &&
  ['ci', 'install'].includes(process.env.npm_command) &&
  existsSync('node_modules/vitest');

// Native modules are compiled for one version of Node's interface.
const install = { inputs: ['package-lock.json'], settings: process.versions.modules, output: 'node_modules' };
await unlessDone('install', install, async () => {
  if (justInstalled) return;
  console.error('The first start takes two or three minutes.');
  await withProgress('Installing packages', () => npm('ci --include=dev --ignore-scripts'));
  // Compiling SQLite, where no build of it can be downloaded, takes as long as building the app.
  await Promise.all([withProgress('Setting up SQLite', () => npm('rebuild')), buildParts()]);
});
await buildParts();
