// One household on the beach, with a dog, from five days before the drill's landfall to the day that it may go home.
import { startDrill } from './drill.ts';
import { expect, openApp, SIESTA_KEY, test } from './fixtures.ts';

test.use({ serviceWorkers: 'allow' });

const HOME = {
  ...SIESTA_KEY,
  name: 'Home',
  lat: 27.725,
  lon: -82.741,
  county: 'Pinellas',
  household: { home: 'house', pets: 1 },
};
const SOURCES = ['fdem-zones', 'fdem-open-shelters', 'ipaws', 'nws-alerts', 'nhc-storms', 'nhc-texts'];

test('a household is taken out and home again, partly offline', async ({ page, context }) => {
  const server = await startDrill({ stage: 'five-days' });
  const answer = page.getByRole('heading', { level: 2 }).first();
  const text = (words) => page.getByText(words).filter({ visible: true }).first();
  const button = (name) => page.getByRole('button', { name }).first();
  const openEvacuation = () => page.goto(`${server.url}/app/evacuation`);
  async function isUnderWarning() {
    const { alerts } = await (await fetch(`${server.url}/alerts?lat=${HOME.lat}&lon=${HOME.lon}`)).json();
    return alerts.some(({ event }) => event === 'Hurricane Warning');
  }
  async function goOnTo(stage) {
    await server.restartAtStage(stage);
    await server.sourcesReady(...SOURCES);
    // A list counts as fresh a moment before its cancels are read, and the app would not ask again for 30 s.
    await expect.poll(isUnderWarning).toBe(stage === 'orders');
    await context.setOffline(false);
    await openEvacuation();
  }
  async function loseSignal() {
    await context.setOffline(true);
    await openEvacuation();
    await expect(text(/offline$/)).toBeVisible();
  }

  try {
    await test.step('five days out, it is told to get ready and whom to ask', async () => {
      await server.sourcesReady(...SOURCES);
      await openApp(page, server, '/evacuation', { places: [HOME] });
      await expect(answer).toHaveText('Get ready for Drill');
      await expect(page.getByRole('link', { name: /^Call 727-464-3800/ })).toBeVisible();
      await expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
    });

    await test.step('ordered out, it picks a shelter that takes the dog, and keeps the road offline', async () => {
      await goOnTo('orders');
      await expect(answer).toHaveText(/^Leave by/);
      await button('Choose where to go').click();
      await button(/Drill Shelter/).click();
      await expect(page.getByRole('heading', { name: /^To .*Drill Shelter/ })).toBeVisible();
      await expect(text(/^Pets$/i)).toBeVisible();
      await loseSignal();
      await expect(answer).toHaveText(/^Leave by/);
      await button(/^See the drive to .*Drill Shelter/).click();
      await expect(page.getByRole('button', { name: 'Directions', exact: true })).toBeVisible();
    });

    await test.step('after the storm it is told to stay away, offline too', async () => {
      await goOnTo('aftermath');
      await expect(answer).toHaveText('Do not go back yet');
      await expect(text(/A curfew is in effect/)).toBeVisible();
      await loseSignal();
      await expect(answer).toHaveText('Do not go back yet');
      for (const words of [/Re-entry is not yet allowed/, /Boil tap water/, 'Run a generator outdoors only'])
        await expect(text(words)).toBeVisible();
    });

    await test.step("on the county's word it goes home", async () => {
      await goOnTo('return');
      await expect(answer).toHaveText('You may go back');
      await expect(text(/Residents may return/)).toBeVisible();
      await expect(page.getByText(/A curfew is in effect/)).toHaveCount(0);
      await button('Show the way back').click();
      await expect(page.getByRole('heading', { name: /^To Home/ })).toBeVisible();
    });
  } finally {
    await server.stop();
  }
});
