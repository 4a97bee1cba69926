import { expect, expectAccessible, openApp, test } from './fixtures.ts';

test('Acceptance 10: after one load, Feeds shows its items offline under the banner', async ({
  page,
  milton,
  context,
}) => {
  await milton.sourcesReady('nws-office-tbw', 'nws-zones');
  await openApp(page, milton, '/feeds');
  const discussion = page.getByRole('button', { name: /Area Forecast Discussion.*NWS Tampa Bay/ });
  await expect(discussion).toContainText('New');
  await discussion.click();
  await expect(page.getByText(/northern Georgia and continues moving/)).toBeVisible();
  await expect(discussion).not.toContainText('New');
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(page.getByText(/^Updated \d+:\d\d PM, offline$/)).toBeVisible();
  await expect(discussion).toBeVisible();
});
