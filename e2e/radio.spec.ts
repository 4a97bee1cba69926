import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { expect, expectAccessible, openApp, test } from './fixtures.ts';

const WUSF = 'wusf.streamguys1.com';

/** Keeps every audio element that the page plays, so that a test can see sound really advance. */
const watchAudio = (page) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.lastAudio = this;
      return play.call(this);
    };
  });

async function listen(page, server) {
  await watchAudio(page);
  await openApp(page, server, '/feeds');
  await page.getByRole('tab', { name: 'Radio' }).click();
  await expect(page.getByText('On air')).toBeVisible();
}

test('Acceptance 1: on a fresh install near a partner city, Radio plays its station within 5 s', async ({
  page,
  context,
  milton,
}) => {
  await watchAudio(page);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 29.69, longitude: -82.39 });
  await page.goto(`${milton.url}/app/`);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('tab', { name: 'Radio' }).click();

  await page.waitForFunction(() => window.lastAudio?.currentTime > 0, null, { timeout: 5000 });
  await expect(page.getByRole('heading', { name: 'WUFT 89.1 FM' })).toBeVisible();
  await expect(page.getByText('On air')).toBeVisible();
  const { stations } = await (await fetch(`${milton.url}/stations`)).json();
  const { streamUrl } = stations.find(({ callSign }) => callSign === 'WUFT');
  expect(await page.evaluate(() => window.lastAudio.src)).toBe(streamUrl);
});

test('the small player follows across tabs, and Stop is remembered', async ({ page, drill }) => {
  await listen(page, drill);
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Feeds' }).click();
  await expect(page.getByText('WUSF 89.7 FM, On air')).toBeVisible();
  await page.getByRole('button', { name: 'Stop' }).last().click();
  expect(await page.evaluate(() => window.lastAudio.paused)).toBe(true);
});

test('a cut stream reconnects, and one that stays down gives the frequencies', async ({
  page,
  ownMilton,
}) => {
  const server = await ownMilton();
  await page.clock.install();
  await listen(page, server);
  const status = page.getByRole('status');
  server.upstream.fail(WUSF, { status: 503 });
  await page.evaluate(() => (window.lastAudio.playbackRate = 8));
  await expect(status.getByText('Reconnecting')).toBeVisible();
  server.upstream.fail(WUSF, null);
  await expect(async () => {
    await page.clock.fastForward(5000);
    await expect(status.getByText('On air')).toBeVisible({ timeout: 3000 });
  }).toPass();

  server.upstream.fail(WUSF, { status: 503 });
  await page.evaluate(() => (window.lastAudio.playbackRate = 8));
  await expect(async () => {
    await page.clock.fastForward(5000);
    await expect(page.getByText('No connection')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(page.getByText('Tune to 89.7 FM')).toBeVisible();
  await expect(page.getByText(/NOAA Weather Radio: .*162\.550 MHz/)).toBeVisible();
});

test('a stream that goes silent without an error reconnects', async ({ page, milton }) => {
  // Relays the opening burst of the stream, and then holds the connection open.
  const stalling = createServer((_, response) =>
    get(`${milton.upstream.url}/${WUSF}/wusf-web`, (stream) => {
      response.writeHead(200, stream.headers);
      let sent = 0;
      stream.on(
        'data',
        (bytes) => (response.write(bytes), (sent += bytes.length) > 65_536 && stream.destroy()),
      );
    }),
  );
  await once(stalling.listen(0, '127.0.0.1'), 'listening');
  await page.route(`**/${WUSF}/**`, (route) =>
    route.continue({ url: `http://127.0.0.1:${stalling.address().port}/` }),
  );
  try {
    await listen(page, milton);
    await expect(page.getByText('Reconnecting')).toBeVisible();
    expect(await page.evaluate(() => window.lastAudio.error)).toBeNull();
  } finally {
    stalling.close().closeAllConnections();
  }
});
