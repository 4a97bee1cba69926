import { MINUTE } from '@storm/core/time';
import { TOUCH } from '@storm/design/tokens';
import { expect, expectAccessibleInBothSchemes, openApp, test } from './fixtures.ts';
import { clearStretch } from './map.ts';
import { everyScreen } from './screens.ts';

const TOUR_MS = 4 * MINUTE;
const SMALL = { width: 320, height: 640 };
const LARGE_SPANISH = { language: 'es', 'text-scale': 2 };

test('axe finds nothing on any screen, light or dark', async ({ page, drill }) => {
  test.setTimeout(TOUR_MS);
  for await (const screen of everyScreen(page, drill)) {
    await test.step(screen, () => expectAccessibleInBothSchemes(page));
  }
});

/** Runs in the page: the words and controls that reach past a side of it, outside a strip that scrolls sideways. */
function whatOverflows() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const isPastEdge = ({ left, right, width }) => width > 0 && (left < -1 || right > innerWidth + 1);
  function wordsOf(element) {
    const words = new Range();
    words.selectNodeContents(element);
    return words.getBoundingClientRect();
  }
  const hasWords = ({ childNodes }) =>
    [...childNodes].some((node) => node instanceof Text && node.data.trim());
  const isCutShort = (element) => getComputedStyle(element).textOverflow === 'ellipsis';
  return [...document.querySelectorAll('body *')]
    .filter((element) => !element.closest('[aria-hidden=true]') && !scrollsSideways(element.parentElement))
    .filter(
      (element) =>
        (element.matches('button, input, [tabindex]') && isPastEdge(element.getBoundingClientRect())) ||
        (hasWords(element) && !isCutShort(element) && isPastEdge(wordsOf(element))),
    )
    .map(({ outerHTML, textContent }) => textContent || outerHTML);
}

test('at 320 px, in Spanish, at 200% text, nothing overflows sideways', async ({ page, drill }) => {
  test.setTimeout(TOUR_MS);
  await page.setViewportSize(SMALL);
  for await (const screen of everyScreen(page, drill, LARGE_SPANISH)) {
    // That page has no setting of its own, and follows the browser's.
    if (screen === 'Text page') await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
    expect.soft(await page.evaluate(whatOverflows), screen).toEqual([]);
  }
});

test('at that size, with the radio on and a new warning above it, the map can still be reached', async ({
  page,
  drill,
}) => {
  await drill.settled();
  await page.setViewportSize(SMALL);
  let rise = 0;
  await page.route('**/status', async (route) => {
    const json = await (await route.fetch({ headers: { 'content-type': 'application/json' } })).json();
    json.alerts[0].threat += rise;
    await route.fulfill({ json });
  });
  await openApp(page, drill, '/', { saved: LARGE_SPANISH });
  await page.getByRole('tab', { name: 'Radio' }).click();
  await expect(page.getByText('Al aire').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Mapa' }).click();
  await expect(page.getByRole('button', { name: 'Reproducir el radar' })).toBeEnabled();
  expect((await clearStretch(page)).height).toBeGreaterThan(150);

  rise = 1;
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(page.getByText('Ahora más peligroso para Tampa')).toBeVisible();
  expect((await clearStretch(page)).height).toBeGreaterThan(TOUCH);

  await expect(page.getByRole('slider', { name: 'Hora del radar' })).toBeVisible();
});

test('the keyboard stays on the screen that shows, with a visible focus', async ({ page, drill }) => {
  const tab = (name) => page.getByRole('tab', { name });
  await openApp(page, drill, '/');
  await expect(page.getByRole('button', { name: 'Layers' })).toBeVisible();
  await tab('Alerts').press('Enter');
  await expect(page.getByRole('region', { name: 'Tampa' })).toBeVisible();
  await tab('Feeds').press('Space');
  await expect(page.getByRole('button', { name: /Local Statement.*Tampa Bay/ })).toBeVisible();

  const stops = [];
  await page.getByRole('button', { name: 'Refresh' }).focus();
  while (stops.at(-1)?.name !== 'Radio' && stops.length < 80) {
    await page.keyboard.press('Tab');
    stops.push(
      await page.evaluate(() => {
        const focused = document.activeElement;
        return {
          name: focused.ariaLabel ?? focused.textContent,
          isHidden: Boolean(focused.closest('[aria-hidden=true]')),
          isMarked: getComputedStyle(focused).outlineStyle !== 'none',
        };
      }),
    );
  }
  expect(stops.filter(({ isHidden, isMarked }) => isHidden || !isMarked)).toEqual([]);
  const order = ['Prepare', 'Settings', 'Weather office', 'Emergency management', 'Map', 'Radio'];
  expect([...new Set(stops.map(({ name }) => name))].filter((name) => order.includes(name))).toEqual(order);
});

test('a sheet takes the focus, and gives it back when Escape closes it', async ({ page, drill }) => {
  await openApp(page, drill, '/');
  const layers = page.getByRole('button', { name: 'Layers' });
  await layers.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveText('Layers');
  await page.keyboard.press('Escape');
  await expect(layers).toBeFocused();
});
