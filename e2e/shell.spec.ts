import { expect, expectAccessible, openApp, test } from './fixtures.ts';

test('a drill says so, and a choice of language outlives a reload', async ({ page, drill }) => {
  await openApp(page, drill, '/radio');
  await expect(page.getByText('DRILL. This weather is made up.')).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expectAccessible(page);
});
