import { readFileSync } from 'node:fs';
import { expect, openApp, test } from './fixtures.ts';

const RELEASED = new URL('../apps/mobile/test/storage-0.1.0.json', import.meta.url);

/** What release 0.1.0 saved, by key. */
const saved = Object.fromEntries(
  Object.entries(JSON.parse(readFileSync(RELEASED, 'utf8')))
    .filter(([key]) => key.includes('-doc-') && key.includes('--saved--'))
    .map(([, document]) => JSON.parse(document))
    .map(({ key, json }) => [key, JSON.parse(json)]),
);

test('the language, checklist and places that release 0.1.0 saved are shown', async ({ page, drill }) => {
  await openApp(page, drill, '/prepare/checklist', { saved });
  await expect(page.getByRole('checkbox', { name: 'Water 14' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /^Radio/ })).not.toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ht');

  await page.goto(`${drill.url}/app/settings`);
  await expect(page.getByText('Home', { exact: true })).toBeVisible();
  await expect(page.getByText('Tampa', { exact: true })).toBeVisible();
});
