import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect, expectAccessible, openApp } from './fixtures.ts';
import { mapLayers } from './map.ts';
import { startReleases } from './releases.ts';

const [OLD, NEW] = ['Add your first supply item.', 'This is the corrected wording.'];
const corrected = (text) => text.replaceAll(OLD, NEW);

const test = base.extend({
  /** With the first release open at the checklist, and kept for offline use. */
  releases: async ({ drill, page }, provide) => {
    const releases = await startReleases(drill);
    releases.deploy('first');
    await openApp(page, releases, '/prepare/checklist');
    await expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
    await provide(releases);
    releases.stop();
  },
});
test.use({ serviceWorkers: 'allow' });

const resume = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
const keptReleases = (page) =>
  page.evaluate(async () => (await caches.keys()).filter((name) => name.startsWith('app-')).length);

test('a new release arrives on resume, though not over typed text, and the old page keeps its own files', async ({
  page,
  context,
  releases,
}) => {
  const typing = await context.newPage();
  await typing.addInitScript(() => {
    const { postMessage } = ServiceWorker.prototype;
    ServiceWorker.prototype.postMessage = function (message) {
      window.hasAskedToKeep = true;
      postMessage.call(this, message);
    };
  });
  await typing.goto(`${releases.url}/app/prepare/checklist`);
  await typing.getByLabel('New item').fill('Insulin');
  // A worker that is woken just as it is replaced stays until it is idle again, which under a debugger is never.
  await typing.waitForFunction(() => window.hasAskedToKeep);
  // A browser joins a look for an update to one under way, and the new tab's began before this release.
  await typing.evaluate(async () => (await (await navigator.serviceWorker.ready).update()).scope);
  releases.deploy('second', corrected);
  await resume(page);
  await expect(page.getByText(NEW)).toBeVisible();

  releases.disconnect();
  await resume(typing);
  await expect(typing.getByText('A new version is ready')).toBeVisible();
  await expect(typing.getByLabel('New item')).toHaveValue('Insulin');
  await expectAccessible(typing);
  // The map's code is loaded on first use, and its worker's name is the same in every release.
  await typing.getByRole('button', { name: 'Back' }).click();
  await expect.poll(async () => (await mapLayers(typing)).length).toBeGreaterThan(1);
  const worker = await typing.evaluate(async () => (await fetch('/app/maplibre-gl-worker.mjs')).text());
  expect(worker.split('\n').at(-1)).toBe('// first');

  await Promise.all([typing.waitForEvent('load'), resume(typing)]);
  await typing.goto(`${releases.url}/app/prepare/checklist`);
  await expect(typing.getByText(NEW)).toBeVisible();
  await expect.poll(() => keptReleases(typing)).toBe(1);
});

test('the server names the release of the app that it serves', async ({ page, drill }) => {
  await page.goto(`${drill.url}/app/`);
  const { appRelease } = await (await fetch(`${drill.url}/info`)).json();
  await expect(page.locator('meta[name=release]')).toHaveAttribute('content', appRelease);
});

test('a release that does not arrive whole changes nothing', async ({ page, releases }) => {
  rmSync(join(releases.deploy('second', corrected), 'maplibre-gl-worker.mjs'));
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await new Promise((givenUp) => {
      registration.onupdatefound = () => {
        registration.installing.onstatechange = ({ target }) => target.state === 'redundant' && givenUp();
      };
      void registration.update();
    });
  });
  releases.disconnect();
  await page.reload();
  await expect(page.getByText(OLD)).toBeVisible();
});
