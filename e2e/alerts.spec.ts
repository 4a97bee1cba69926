import { recordedJson } from '../apps/server/test/recordings.ts';
import { expect, expectAccessible, openApp, ORLANDO, PENSACOLA, TAMPA, test } from './fixtures.ts';
import { drawnIn, mapLayers, moveMap, tapMap } from './map.ts';

const { features: MILTON } = recordedJson(
  'nws/alerts/active-florida-2024-10-09T2050Z-hurricane-milton.json.gz',
);

/** Milton's first tornado warning, moved over Tampa. */
function tornadoOverTampa(id, changes) {
  const ring = [
    [-82.6, 27.85],
    [-82.3, 27.85],
    [-82.3, 28.1],
    [-82.6, 28.1],
    [-82.6, 27.85],
  ];
  const parameters = { VTEC: ['/O.NEW.KTBW.TO.W.0777.241009T2048Z-241009T2115Z/'] };
  const properties = { ...MILTON[0].properties, id, parameters, geocode: { UGC: ['FLC057'] }, ...changes };
  return { geometry: { type: 'Polygon', coordinates: [ring] }, properties };
}

const resume = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

test('Acceptance 3: a warning opens with its text above the radar', async ({ page, milton }) => {
  await milton.settled();
  await openApp(page, milton, '/alerts');
  const warning = page.getByRole('button', { name: /^Flash Flood Warning/ });
  await expect(warning).toContainText('Until 6:15 PM EDT');
  await expect(warning).toContainText('Severe, NWS Tampa Bay Ruskin FL');
  await expectAccessible(page);
  await warning.click();

  const text = page.getByRole('region', { name: 'Flash Flood Warning', exact: true });
  await expect(text.getByText("Turn around, don't drown when encountering flooded roads.")).toBeInViewport();
  await expect(text).toContainText('Doppler radar indicated heavy rain across the warned area.');
  const map = page.locator('[data-testid=map]:visible');
  await expect(map).toBeInViewport({ ratio: 1 });
  const [above, below] = [await text.boundingBox(), await map.boundingBox()];
  expect(above.y + above.height).toBeLessThanOrEqual(below.y);
  await expect
    .poll(() => drawnIn(page, 'alerts-flash'))
    .toContainEqual(expect.objectContaining({ eventKey: 'KTBW.FF.W.0014.2024' }));
  await expect
    .poll(async () => (await mapLayers(page)).some(({ id }) => id.startsWith('radar-national')))
    .toBe(true);
  await expectAccessible(page);
});

test("Acceptance 4: a second city's warning is listed under that city", async ({ page, milton }) => {
  await milton.settled();
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, milton, '/settings', { places: [PENSACOLA] });
  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Orlando');
  await page
    .getByRole('button', { name: /^Orlando/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goto(`${milton.url}/app/alerts`);
  const row = page.getByRole('button', { name: /^Hurricane Warning/ });
  await expect(row).toContainText('Orlando');
  await expect(row).not.toContainText('Pensacola');
  await expect(page.getByRole('region').first()).toHaveAccessibleName('Orlando');
  await expect(page.getByRole('region', { name: 'Pensacola' })).not.toContainText('Hurricane Warning');
  await expectAccessible(page);
});

test('a tap on the map opens the warning in a sheet that leaves the map in view', async ({
  page,
  milton,
}) => {
  await milton.settled();
  await openApp(page, milton, '/');
  const spot = { lat: 26.7, lon: -80.3 };
  await expect.poll(() => drawnIn(page, 'alerts-watch')).not.toEqual([]);
  await moveMap(page, spot, 9);
  await expect
    .poll(() => drawnIn(page, 'alerts-emergency'))
    .toContainEqual(expect.objectContaining({ eventKey: 'KMFL.TO.W.0091.2024' }));
  await tapMap(page, spot);
  await expect(page.getByText('Considerable damage threat')).toBeInViewport();
  await page.getByRole('tab', { name: 'Tornado Watch' }).click();
  await expect(page.getByText('Tornadoes are possible.')).toBeVisible();
  await expectAccessible(page);
});

test('a new warning shows on any screen, and its link follows the update and the cancel', async ({
  page,
  ownMilton,
}) => {
  const server = await ownMilton({ env: { POLL_SECONDS: '1' } });
  await server.sourcesReady('nws-alerts');
  async function issue(feature) {
    server.upstream.setAlerts([feature, ...MILTON]);
    const isListed = async () =>
      (await (await fetch(`${server.url}/alerts`)).text()).includes(`"id":"${feature.properties.id}"`);
    await expect.poll(isListed).toBe(feature.properties.messageType !== 'Cancel');
  }
  await openApp(page, server, '/alerts', { places: [TAMPA, ORLANDO] });
  await expect(page.getByRole('button', { name: /^Hurricane Warning/ })).toContainText('Tampa');
  await page.getByRole('tab', { name: 'Radio' }).click();
  await issue(tornadoOverTampa('issued'));
  await resume(page);
  await page.getByRole('button', { name: /New for Tampa.*Tornado Warning/ }).click();
  await expect(page.getByRole('region', { name: 'Tornado Warning', exact: true })).toContainText(
    'Take shelter now',
  );
  await expect(page.getByText('New for Tampa')).toBeHidden();

  await issue(
    tornadoOverTampa('updated', { sent: '2024-10-09T20:49:00Z', description: 'Now near Ybor City.' }),
  );
  await page.reload();
  await expect(page.getByText('Now near Ybor City.')).toBeVisible();

  await issue(tornadoOverTampa('withdrawn', { sent: '2024-10-09T20:50:00Z', messageType: 'Cancel' }));
  await expect.poll(async () => (await fetch(`${server.url}/alerts`)).text()).not.toContain('KTBW.TO.W.0777');
  await page.reload();
  await expect(page.getByText('Cancelled 4:50 PM EDT')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Hurricane Warning/ })).toBeVisible();
});
