import { expect, expectAccessible, openApp, PENSACOLA, TAMPA, test } from './fixtures.ts';
import { drawnIn, moveMap, tapMap } from './map.ts';

const JACKSONVILLE = {
  ...TAMPA,
  id: 'jacksonville',
  name: 'Jacksonville',
  lat: 30.33,
  lon: -81.66,
  county: 'Duval',
};

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('from Alerts, Storm Detail tells each place what Milton means for it', async ({ page, milton }) => {
  await openApp(page, milton, '/alerts', { places: [TAMPA, JACKSONVILLE, PENSACOLA] });
  await page.getByRole('button', { name: /^Hurricane Milton/ }).click();
  await expect(heading(page, 'Hurricane Milton')).toBeVisible();
  await expect(page.getByText('Up to Category 3, 125 mph')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Tampa Too late to drive/i })).toBeVisible();
  await expect(page.getByText(/^Harm reaches far beyond the cone/)).toBeVisible();
  await expect(page.getByText('Cone: Advisory 18A. Forecast track: Advisory 18.')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Damaging winds may begin' })).toBeVisible();
  await expect(page.getByText(/^Hurricane winds miss here on this exact track/)).toBeVisible();
  await expect(page.getByText('Potential for wind greater than 110 mph')).toBeVisible();
  await expect(page.getByText(/Hurricane Milton Intermediate Advisory Number 18A/)).toBeVisible();
  await page.getByRole('switch', { name: /^Model tracks/ }).click();
  await expect(page.getByText(/^Each thin line is one model/)).toBeVisible();
  await expect.poll(() => drawnIn(page, 'storm-models')).not.toEqual([]);
  await expect.poll(() => drawnIn(page, 'storms-past')).not.toEqual([]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Jacksonville' }).click();
  await expect(page.getByRole('button', { name: /^Jacksonville Too late to drive/i })).toBeVisible();
  await page.getByRole('radio', { name: 'Pensacola' }).click();
  await expect(heading(page, 'Storm winds are not in this forecast')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: /Now.*CDT/ })).toBeVisible();
});

test('with no storm, the outlook shows and an old link says that the storm is over', async ({
  page,
  ownMilton,
}) => {
  const server = await ownMilton({
    arrange: (upstream) => upstream.put('www.nhc.noaa.gov/CurrentStorms.json', '{"activeStorms":[]}'),
  });
  await openApp(page, server, '/storm/al142024');
  await expect(page.getByText('This storm is no longer tracked')).toBeVisible();
  await page.getByRole('button', { name: 'See the tropics' }).click();
  await expect(page.getByText('No active storms in the Atlantic')).toBeVisible();
  await expect(heading(page, '2 areas to watch')).toBeVisible();
  await expect(page.getByText(/^A weak area of low pressure/)).toBeVisible();
  await expect
    .poll(() => drawnIn(page, 'storm-outlook-mark'))
    .toMatchObject([{ label: '20%' }, { label: '20%' }]);
  await expectAccessible(page);
});

test("the drill's hurricane fits a small screen in Spanish at double size", async ({ page, drill }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, drill, '/storm', { saved: { language: 'es', 'text-scale': 2 } });
  await page.getByRole('button', { name: /^Huracán Drill/ }).click();
  await expect(page.getByRole('button', { name: /^Tampa .*(refúgiese ya|Lea la orden)/i })).toBeVisible();
  const overflowing = await page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter(
        (text) => text.getBoundingClientRect().right > innerWidth || text.scrollWidth > text.clientWidth + 1,
      )
      .map((text) => text.textContent),
  );
  expect(overflowing).toEqual([]);
});

test('a tap on the storm on the map opens it', async ({ page, milton }) => {
  await openApp(page, milton, '/');
  await expect.poll(() => drawnIn(page, 'storms-track')).not.toEqual([]);
  // Its place at 20:50, a little along the track from its report of 20:00.
  const centre = { lat: 26.95, lon: -83.4 };
  await moveMap(page, centre, 6);
  await expect.poll(() => drawnIn(page, 'storms-centre')).toMatchObject([{ id: 'al142024' }]);
  await tapMap(page, centre);
  await expect(heading(page, 'Hurricane Milton')).toBeVisible();
});
