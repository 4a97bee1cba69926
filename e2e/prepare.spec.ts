import { expect, openApp, test } from './fixtures.ts';

test('a kit fits the household, and items can be edited, checked, reordered and shared', async ({
  page,
  drill,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, drill, '/prepare/checklist');
  await page.getByRole('button', { name: 'Add a seven-day kit' }).click();
  await page.getByRole('button', { name: 'More: People' }).click();
  await expect(page.getByText('63', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Add to my checklist' }).click();
  await page.getByRole('checkbox', { name: 'Water, in gallons 21' }).press('Space');

  await page.getByRole('button', { name: 'Edit Meals that need no fridge' }).click();
  await page.getByLabel('Quantity').fill('1000');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('The quantity must be a whole number from 1 to 999.')).toBeVisible();
  await page.getByLabel('Quantity').fill('70');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Reorder' }).click();
  await page.getByRole('button', { name: 'Move Meals that need no fridge up' }).click();
  await expect(page.getByRole('button', { name: 'Move Meals that need no fridge up' })).toBeDisabled();
  const [from, to] = await Promise.all(
    ['Medicines and a list of doses', 'Meals that need no fridge'].map((label) =>
      page.getByText(label).filter({ visible: true }).boundingBox(),
    ),
  );
  await page.mouse.move(28, from.y + 10);
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(28, from.y, { steps: 3 });
    await page.mouse.move(28, to.y, { steps: 10 });
    expect(
      (await page.getByText('Medicines and a list of doses').filter({ visible: true }).boundingBox()).y,
    ).toBeLessThan(to.y + 20);
  }).toPass();
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Move Medicines and a list of doses up' })).toBeDisabled();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Copied.')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n').slice(1, 4)).toEqual([
    '[ ] Medicines and a list of doses',
    '[ ] Meals that need no fridge, 70',
    '[x] Water, in gallons, 21',
  ]);
});
