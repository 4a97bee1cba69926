import { searchPlaces } from '@storm/florida/search';
import { expect, expectAccessible, openApp, ORLANDO, TAMPA, test } from './fixtures.ts';
import { onScreen } from './map.ts';

/** No warning is in force there, which the map would frame along with the place. */
const PENSACOLA_CENTRE = searchPlaces('Pensacola')[0];

const press = (page, name) => page.getByRole('button', { name }).click();

/** In the middle of the part of a phone's map that no control covers. */
async function expectCentredOn(page, point) {
  await expect.poll(async () => Math.round((await onScreen(page, point)).x)).toBe(195);
  const { y } = await onScreen(page, point);
  expect(y).toBeGreaterThan(280);
  expect(y).toBeLessThan(480);
}

test('Acceptance 2: with location denied a city must be picked, and the map centres on it', async ({
  page,
  drill,
}) => {
  await page.goto(`${drill.url}/app/`);
  await expect(page.getByRole('heading', { name: 'Where are you?' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Use my location');
  await press(page, 'Not now');
  await press(page, 'Skip');

  await expect(page.getByRole('heading', { name: 'Pick your city' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.getByRole('textbox').fill('pensacola, fl');
  await expectAccessible(page);
  await press(page, /^Pensacola Escambia County/);
  await expectCentredOn(page, PENSACOLA_CENTRE);
});

test('a shared location becomes the place, and follows the phone', async ({ page, context, drill }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 29.6516, longitude: -82.3248 });
  await page.goto(`${drill.url}/app/`);
  await press(page, 'Use my location');
  await press(page, 'Not now');
  await press(page, 'Skip');
  await expect(page.getByRole('button', { name: /^Near Gainesville/ })).toBeVisible();

  await context.setGeolocation({ latitude: 30.4383, longitude: -84.2807 });
  await press(page, 'Center on Near Gainesville');
  await expect(page.getByRole('button', { name: /^Near Tallahassee/ })).toBeVisible();
  await expectCentredOn(page, { lat: 30.4383, lon: -84.2807 });
});

test('Acceptance 5: an eleventh place is refused with a message', async ({ page, drill }) => {
  const others = Array.from({ length: 9 }, (_, index) => ({
    ...ORLANDO,
    id: `${index}`,
    name: `Place ${index}`,
    lat: 28 + index / 10,
  }));
  await openApp(page, drill, '/settings', { places: [TAMPA, ...others] });
  await press(page, /^Add a place/);
  await press(page, /^Miami Miami-Dade/);
  await expect(page.getByText('You can save up to 10 places. Remove one first.')).toBeVisible();
  await press(page, /^Tampa Hillsborough/);
  await expect(page.getByText('Already saved')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Back');
  await press(page, 'Remove Place 0');
  await expect(page.getByText('9 of 10 saved')).toBeVisible();
  await press(page, 'Undo');
  await expect(page.getByText('10 of 10 saved')).toBeVisible();
});

test('a street address becomes a place, and is sent only to be looked up', async ({ page, milton }) => {
  const sent = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  await openApp(page, milton, '/places/add');
  await page.getByRole('textbox').fill('5 Nowhere Rd');
  await press(page, /^Look up this address/);
  await expect(page.getByText('No such address was found.')).toBeVisible();

  await page.getByRole('textbox').fill('100 Example St, Anna Maria');
  await press(page, /^Look up this address/);
  await press(page, '100 Example St, Anna Maria, FL 34216');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Address in Anna Maria');
  await expectAccessible(page);
  await press(page, 'Save this place');
  await expect(page.getByRole('button', { name: /^Address in Anna Maria/ })).toBeVisible();
  // Under Milton's warnings the map frames the place with them.
  await expect(async () => {
    const { x, y } = await onScreen(page, { lat: 27.53115, lon: -82.73343 });
    expect([x > 0 && x < 390, y > 150 && y < 700]).toEqual([true, true]);
  }).toPass();
  expect(sent.filter((request) => /example/i.test(request))).toEqual([
    `${milton.url}/addresses {"address":"100 Example St, Anna Maria"}`,
  ]);
});

test('a first start can add a home by its address, and say who lives there', async ({ page, milton }) => {
  await page.goto(`${milton.url}/app/`);
  for (const name of ['Pick a city instead', /^Tampa Hills/, 'Not now', 'Add my address or a pin'])
    await press(page, name);
  await page.getByRole('textbox').fill('100 Example St, Anna Maria');
  await press(page, /^Look up this address/);
  await press(page, '100 Example St, Anna Maria, FL 34216');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Address in Anna Maria');
  await press(page, 'Save this place');
  await page.getByRole('radio', { name: 'Mobile home or RV' }).click();
  await press(page, 'More: Pets');
  await press(page, 'Done');
  await page.getByRole('tab', { name: 'Evacuation' }).click();
  await expect(page.getByRole('button', { name: 'Your household Mobile home or RV, 1 pet' })).toBeVisible();
});

test('with a full disk, a first start still leads to the warnings, and is saved once there is room', async ({
  page,
  drill,
}) => {
  await drill.sourcesReady('nws-alerts');
  await page.goto(`${drill.url}/app/`);
  await page.getByRole('button', { name: 'Pick a city instead' }).click();
  const database = page.workers().find((worker) => worker.url().includes('/store-'));
  await database.evaluate(() => {
    const { put, add } = IDBObjectStore.prototype;
    const refuse = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    Object.assign(IDBObjectStore.prototype, { put: refuse, add: refuse });
    self.freeSpace = () => Object.assign(IDBObjectStore.prototype, { put, add });
  });
  await page.getByRole('textbox').fill('tampa');
  await page
    .getByRole('button', { name: /^Tampa/ })
    .first()
    .click();
  await expect(page.getByText(/^Not saved\. It lasts only while the app is open/)).toBeVisible();
  await press(page, 'Not now');
  await press(page, 'Skip');
  await expect(page.getByRole('button', { name: /^Tornado Warning/ })).toBeVisible();

  await expect(async () => {
    await database.evaluate(() => void self.freeSpace());
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    const another = await page.context().newPage();
    await another.goto(`${drill.url}/app/alerts`);
    await expect(another.getByRole('region', { name: 'Tampa' })).toBeVisible({ timeout: 10_000 });
  }).toPass();
});
