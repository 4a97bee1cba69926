import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { MINUTE } from '@storm/core/time';
import { spawnServer } from '../apps/server/test/process.ts';
import { startUpstream } from '../apps/server/test/recordings.ts';
import { startDrill } from './drill.ts';

export * from '../apps/mobile/test/places.mjs';
export { openApp } from './open-app.ts';
export { expect };

/** Radar and the evacuation layers, which take most of a server's first half minute. */
const BULKY_HOSTS = ['noaa-', 'unidata-', 'services.arcgis.com'];

/**
 * The real server behind the Milton recording. `arrange(upstream)` runs before its first poll.
 * Unless it is `whole`, the bulky sources are down.
 */
async function startMilton({ env = {}, whole = false, arrange = async (_upstream) => {} } = {}) {
  const upstream = await startUpstream();
  for (const host of whole ? [] : BULKY_HOSTS) upstream.fail(host, {});
  await arrange(upstream);
  const server = await spawnServer('start', {
    UPSTREAM_MIRROR: upstream.url,
    CLOCK_START: upstream.now,
    ...env,
  });
  return { ...server, upstream, stop: () => server.stop().then(upstream.close) };
}

/** Tests ask the map what it holds and never look at its pixels, which take most of the time without a graphics card. */
export const skipPainting = (context) =>
  context.addInitScript(() =>
    Object.assign(WebGL2RenderingContext.prototype, { drawElements() {}, drawArrays() {} }),
  );

/**
 * A toast moves the controls above it as it comes and goes. A finger keeps the control that it came down on, and this
 * has the mouse do the same. Otherwise a click is lost if that happens between the button's fall and its rise.
 */
const keepPressedControl = (context) =>
  context.addInitScript(() =>
    addEventListener(
      'pointerdown',
      ({ target, pointerId }) =>
        target.closest('button, [role=switch], [role=tab]')?.setPointerCapture(pointerId),
      { capture: true },
    ),
  );

const shared = (start) => [
  async ({}, provide) => {
    const server = await start();
    // Any test may be the first on its worker, and must find what the others find.
    await server.settled();
    await provide(server);
    await server.stop();
  },
  { scope: 'worker', timeout: 3 * MINUTE },
];

/**
 * `milton` and `drill` are servers that tests share, so leave them as you found them.
 * `await ownMilton({ env, arrange })` starts one that a test may change; it stops with the test.
 */
export const test = base.extend({
  milton: shared(() => startMilton({ whole: true })),
  drill: shared(() => startDrill({ whole: true })),
  ownMilton: async ({}, provide) => {
    const started = [];
    await provide(async (options) => started[started.push(await startMilton(options)) - 1]);
    await Promise.all(started.map((server) => server.stop()));
  },
  page: async ({ page }, provide) => {
    await skipPainting(page.context());
    await keepPressedControl(page.context());
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

export async function expectAccessible(page, options = {}) {
  // Outside legacy mode, which suits pages without frames, axe opens a page of its own for every run.
  const { violations } = await new AxeBuilder({ page }).options(options).setLegacyMode().analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`),
  ).toEqual([]);
}

async function showIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The page learns of the change at its next frame, and has drawn it by the one after.
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}

/** For a page that is light, and is left so. Only its colours differ in the dark, so only they are checked twice. */
export async function expectAccessibleInBothSchemes(page) {
  await expectAccessible(page);
  await showIn(page, 'dark');
  await expectAccessible(page, { runOnly: ['color-contrast', 'link-in-text-block'] });
  await showIn(page, 'light');
}
