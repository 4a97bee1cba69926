import { expect, expectAccessible, openApp, test } from './fixtures.ts';

test('an item opens and loses its unread mark, and stays when the phone goes offline', async ({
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
