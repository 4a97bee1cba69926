import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LAUNCH, PHONE } from './browser.ts';
import { expect, openApp, SIESTA_KEY, TAMPA, test, skipPainting } from './fixtures.ts';
import { drawnIn } from './map.ts';

const OFFLINE_BANNER = /^Updated .*\d:\d\d [AP]M, offline$/;

/** A browser with a profile on disk, which can be quit and started again in airplane mode. */
const withProfile = test.extend({
  startBrowser: async ({ playwright }, provide) => {
    const profile = mkdtempSync(join(tmpdir(), 'storm-profile-'));
    let context;
    await provide(async (options) => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(profile, {
        ...LAUNCH,
        ...PHONE,
        serviceWorkers: 'allow',
        ...options,
      });
      await skipPainting(context);
      return context.pages()[0];
    });
    await context.close();
    rmSync(profile, { recursive: true });
  },
});

const installed = (page) =>
  expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);

withProfile(
  'Acceptance 9: an item outlives a restart in airplane mode, and undo restores it',
  async ({ startBrowser, drill }) => {
    let page = await startBrowser();
    await openApp(page, drill, '/prepare/checklist');
    await expect(page.getByText('Add your first supply item.')).toBeVisible();
    await page.getByLabel('New item').fill('Water, 3');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('checkbox', { name: 'Water 3' })).toBeVisible();
    await installed(page);

    page = await startBrowser({ offline: true });
    await page.goto(`${drill.url}/app/prepare/checklist`);
    await expect(page.getByRole('checkbox', { name: 'Water 3' })).toBeVisible();
    await page.getByRole('button', { name: 'Delete Water' }).click();
    await expect(page.getByText('Add your first supply item.')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByRole('checkbox', { name: 'Water 3' })).toBeVisible();
  },
);

withProfile(
  'Acceptance 10: after a restart with the server gone, every tab opens from what was saved',
  async ({ startBrowser, ownMilton }) => {
    const server = await ownMilton({ whole: true });
    await server.settled();
    let page = await startBrowser();
    const packed = Promise.all(
      ['/evac/pack', '/radar/sketch', '/stations'].map((route) =>
        page.waitForResponse(`**${route}*`, { timeout: 90_000 }),
      ),
    );
    await openApp(page, server, '/feeds?source=nws_office', { places: [SIESTA_KEY, TAMPA] });
    await expect(page.getByText('Area Forecast Discussion').first()).toBeVisible();
    await packed;
    await installed(page);
    await server.stop();

    page = await startBrowser();
    const banner = page.getByText(OFFLINE_BANNER).filter({ visible: true }).first();
    await page.goto(`${server.url}/app/feeds?source=nws_office`);
    await expect(page.getByText('Area Forecast Discussion').first()).toBeVisible();
    await expect(banner).toBeVisible();
    for (const [tab, saved] of [
      ['Alerts', 'Hurricane Warning'],
      ['Evacuation', 'Zone A'],
      ['Radio', 'Tune to 89.7 FM'],
    ]) {
      await page.getByRole('tab', { name: tab, exact: true }).click();
      await expect(page.getByText(saved).filter({ visible: true }).first()).toBeVisible();
    }
    await expect(page.getByText('No connection')).toBeVisible();
    await page.getByRole('tab', { name: 'Map' }).click();
    await expect.poll(async () => (await drawnIn(page, 'radar-sketch')).length).toBeGreaterThan(0);

    await page.getByRole('tab', { name: 'Alerts', exact: true }).click();
    const tampa = page.getByRole('heading', { name: 'In effect' }).locator('../..');
    await expect(tampa).toContainText('Tornado Watch');
    await page.clock.setSystemTime(Date.now() + 12 * 3_600_000);
    await page.reload();
    await expect(tampa).toContainText('Hurricane Warning');
    await expect(tampa).not.toContainText('Tornado Watch');
    await expect(banner).toHaveText(/^Updated Oct 9, /);
  },
);
