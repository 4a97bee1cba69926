import {
  expect,
  expectAccessible,
  openApp,
  ORLANDO,
  PENSACOLA,
  SIESTA_KEY,
  TAMPA,
  test,
} from './fixtures.ts';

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

test('a double tap is one action, and its toast covers no control', async ({ page, drill }) => {
  await openApp(page, drill, '/settings', { places: [TAMPA, ORLANDO, PENSACOLA, SIESTA_KEY] });
  await page.getByRole('button', { name: 'Remove Orlando' }).dblclick({ delay: 60 });
  const toast = page.getByRole('alert').filter({ hasText: 'Removed Orlando' });
  const list = page.locator('[tabindex="0"]', { hasText: '3 of 10 saved' }).first();
  const [above, below] = [await list.boundingBox(), await toast.boundingBox()];
  expect(above.y + above.height).toBeLessThanOrEqual(below.y);

  // A town's row comes to lie under the finger.
  await page.getByRole('button', { name: /^Add a place/ }).dblclick({ delay: 60 });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('3 of 10 saved')).toBeVisible();
});
