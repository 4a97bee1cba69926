import { expect, expectAccessible, openApp, test } from './fixtures.ts';

test('an item opens and loses its unread mark, and stays when the phone goes offline', async ({
  page,
  milton,
  context,
}) => {
  await milton.sourcesReady('nws-office-tbw', 'nws-zones');
  await openApp(page, milton, '/feeds?source=nws_office');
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

test('the next item opens at its top, and advisory 18A has its headline and its surge table', async ({
  page,
  milton,
}) => {
  await openApp(page, milton, '/feeds?source=nhc');
  const advisory = page.getByRole('button', { name: /Advisory Number 18A/ });
  await expect(advisory).toContainText('MILTON GROWING IN SIZE');
  await advisory.click();
  await expect(page.getByRole('row', { name: 'Tampa Bay 8-12 ft' })).toBeAttached();
  const next = page.getByRole('button', { name: /Leslie Discussion/ });
  await next.click();
  await expect(advisory).toHaveAttribute('aria-expanded', 'false');
  await expect(next).toBeInViewport({ ratio: 1 });
});
