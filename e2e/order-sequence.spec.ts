// Two neighbours in inland Citrus County, through the drill's whole evacuation, on every surface.
import { MINUTE } from '@storm/core/time';
import { STEP_MS } from '../apps/server/src/alerts/drill/county-orders.ts';
import { startDrill } from './drill.ts';
import { expect, openApp, ORLANDO, SIESTA_KEY, test } from './fixtures.ts';

const INLAND = { ...SIESTA_KEY, lat: 28.851, lon: -82.401, county: 'Citrus' };
const HOMES = {
  mobile: { ...INLAND, id: 'mobile', name: 'Trailer', household: { home: 'mobile' } },
  house: { ...INLAND, id: 'house', name: 'Bungalow', household: { home: 'house' } },
};

const SHELTER = /Shelter in place now/;
/** The county's orders are for others, so the weather's own warning leads. */
const STORM = /(Hurricane|Tropical Storm) (Watch|Warning)/;
const FOR_OTHERS = /Evacuation order for others/;

/** For each home, the headline, and what its push says if the step is news to it. */
// prettier-ignore
const STEPS = [
  { name: 'voluntary',      mobile: [/Consider leaving/, /Consider leaving.*Voluntary evacuation/], house: [STORM, FOR_OTHERS] },
  { name: 'mandatory',      mobile: [/Leave (by|now)/, /Leave (by|now).*Mandatory evacuation/],     house: [STORM] },
  { name: 'widened',        mobile: [/Leave (by|now)/],                                             house: [STORM, /for others: Zones A, B, C/] },
  { name: 'too late',       mobile: [SHELTER, SHELTER],                                             house: [SHELTER, SHELTER] },
  { name: 'lifted in part', mobile: [/Leave (by|now)/],                                             house: [STORM] },
  { name: 'lifted',         mobile: [/Get ready to leave/, /Evacuation order lifted/],              house: [STORM] },
];

/** A phone with the app open, and the pushes that it has been sent. */
async function phoneOf(browser, server, place) {
  const context = await browser.newContext({ permissions: ['notifications'], serviceWorkers: 'allow' });
  const page = await context.newPage();
  // The test empties the mailbox in the page's stead, so that no push prompts the screens to catch up.
  await context.route('**/devices/mailbox', (route) => route.fulfill({ json: { messages: [] } }));
  // Drawing the map under the sign, in software, would take most of the test's time.
  await context.route('**/loaded-map*', (route) => route.abort());
  const registered = page.waitForResponse((reply) => reply.url().endsWith('/devices'));
  const saved = { 'low-data': true, 'drive-destination': { ...ORLANDO, isCityCentre: true } };
  await openApp(page, server, '/', { places: [place], saved });
  const body = JSON.stringify({ pushToken: (await registered).request().postDataJSON().pushToken });
  const told = [];
  async function pushes() {
    const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body };
    const { messages } = await (await fetch(`${server.url}/devices/mailbox`, request)).json();
    told.push(...messages.map((message) => `${message.title} ${message.body}`));
    return told;
  }
  return { page, pushes, place };
}

async function expectEverywhere({ page, pushes, place }, server, [headline, push]) {
  const opensWith = new RegExp(`^${headline.source}`);
  const tab = (name) => page.getByRole('tab', { name, exact: true }).click();
  const sign = (within, name = opensWith) =>
    expect(within.getByRole('button', { name }).first()).toBeVisible();

  // The app stays open throughout, and asks again as it does when it comes back to the front.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await tab('Evacuation');
  const answer = page.getByRole('heading', { level: 2 }).first();
  await expect(answer).toHaveText(opensWith);
  await expect(page.getByText('Not in a zone', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Plan the drive/ }).click();
  await sign(page, new RegExp(`^${place.name} ${headline.source}`, 'i'));
  const directions = headline === SHELTER ? 'Directions anyway' : 'Directions';
  await expect(page.getByRole('button', { name: directions, exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await tab('Alerts');
  await expect(page.getByRole('region', { name: place.name }).getByRole('button').first()).toHaveText(
    new RegExp(`^${place.name}\\s*${headline.source}`),
  );
  await tab('Map');
  await sign(page);

  const query = new URLSearchParams({ lat: place.lat, lon: place.lon, home: place.household.home });
  const text = await (await fetch(`${server.url}/text?${query}`)).text();
  expect(text.match(/<h2[^>]*>([^<]*)/)[1]).toMatch(opensWith);
  if (push) await expect.poll(pushes).toContainEqual(expect.stringMatching(push));
}

test("a mobile home and a house are each told one thing through a county's whole sequence", async ({
  browser,
}) => {
  const server = await startDrill();
  const phones = {};
  try {
    await server.sourcesReady('fdem-zones', 'ipaws', 'nws-alerts', 'nhc-storms');
    for (const [kind, place] of Object.entries(HOMES)) phones[kind] = await phoneOf(browser, server, place);
    for (const [index, step] of STEPS.entries()) {
      await test.step(step.name, async () => {
        if (index) await server.restartAt(index * STEP_MS + 6 * MINUTE);
        await server.sourcesReady('ipaws', 'nws-alerts', 'nhc-storms');
        await Promise.all(
          Object.keys(HOMES).map((kind) => expectEverywhere(phones[kind], server, step[kind])),
        );
      });
    }
    expect(await phones.house.pushes()).not.toContainEqual(
      expect.stringMatching(/Leave (by|now)|Consider leaving/),
    );
  } finally {
    await Promise.all(Object.values(phones).map(({ page }) => page.context().close()));
    await server.stop();
  }
});
