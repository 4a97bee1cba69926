import { randomUUID } from 'node:crypto';
import { DESKTOP } from './browser.ts';
import { button, field, goTo, joinStaff } from './console.ts';
import { expect, expectAccessible, expectAccessibleInBothSchemes, test } from './fixtures.ts';

// A loop that plays would keep a browser with no graphics card busy.
test.use({ ...DESKTOP, contextOptions: { reducedMotion: 'reduce' } });

const ANNA_MARIA = { id: 'home', name: 'Home', lat: 27.53115, lon: -82.73343 };

const region = (page, name) => page.getByRole('region', { name, exact: true });
const onMap = (page, ask) => page.locator('.map-canvas').evaluate(ask);

async function press(page, control) {
  await control.focus();
  await page.keyboard.press('Enter');
}

test('by keyboard on Milton, the desk shows what needs a person, who is under it and what they see', async ({
  page,
  request,
  milton,
}) => {
  const pushToken = `mailbox:${randomUUID()}`;
  await request.post(`${milton.url}/devices`, { data: { pushToken, locations: [ANNA_MARIA] } });
  await joinStaff(page, milton, `desk${Date.now()}`, 'Ana Ruiz');

  await test.step('what needs a person', async () => {
    await expect(page.getByText(/\d+ things need you/)).toBeVisible();
    await expect(page.getByRole('link', { name: 'Sarasota County: enter its order' })).toBeVisible();
    await expect(page.getByRole('link', { name: 'Manatee County: enter its order' })).toHaveCount(0);
    await expect
      .poll(() => onMap(page, ({ map }) => map.getLayersOrder().join()))
      .toMatch(
        /radar-satellite.*alerts-fill.*radar-national.*order-zones.*storms-cone-edge.*arrival-lines.*shelters-open/,
      );
    await expectAccessibleInBothSchemes(page);
  });

  await test.step('the map as a list', async () => {
    await press(page, button(page, 'On the map'));
    const order = button(region(page, 'Orders'), /Mandatory order Manatee: A, B [1-9]\d* phone/);
    await press(page, order);
    await expect(order).toHaveAttribute('aria-expanded', 'true');
    await expect.poll(() => onMap(page, ({ map }) => map.getZoom())).toBeGreaterThan(8);
    await page.keyboard.press('Tab');
    await expect(page.getByRole('link', { name: 'Change or lift' })).toBeFocused();
    await expect(button(region(page, 'Cones'), /Hurricane Milton/)).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('what they see', async () => {
    await press(page, button(page, 'What they see'));
    await field(page, 'Town, ZIP code or address').fill('100 Example St, Anna Maria, FL 34216');
    await page.keyboard.press('Enter');
    const theirs = region(page, 'What they see');
    await expect(theirs.getByText('Zone A', { exact: true })).toBeVisible();
    await field(page, 'Language').selectOption('Spanish');
    await expect(theirs.getByText('Zona A', { exact: true })).toBeVisible();
    await field(page, 'Language').selectOption('English');
    await press(page, page.getByLabel('Map of the situation'));
    await expect(theirs.getByText(/Manatee County, 27\.53\d+, -82\.73\d+/)).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('a silent server never looks like a quiet shift', async () => {
    await page.route('**/console/api/needs', (route) => route.abort());
    await expect(page.getByText('Not updating', { exact: true })).toBeVisible();
    await page.unroute('**/console/api/needs');
    await expect(page.getByText(/\d+ things need you/)).toBeVisible();
  });

  await test.step('the handover prints its words and none of its buttons', async () => {
    await goTo(page, 'Handover');
    await expect(region(page, 'What stands').getByText('Manatee County', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await page.emulateMedia({ media: 'print' });
    await expect(region(page, 'What waits').getByText('Sarasota', { exact: true })).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
    await page.emulateMedia({ media: 'screen' });
  });

  await press(page, page.getByRole('link', { name: /^Check the message of Manatee/ }));
  await expect(button(page, /^Confirm/)).toBeInViewport();
  await request.delete(`${milton.url}/devices`, { data: { pushToken } });
});
