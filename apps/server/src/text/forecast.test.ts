import { HOUR } from '@storm/core/time';
import { expect, test, vi } from 'vitest';
import { alertServer, feature } from '../../test/alerts.ts';
import { grid, GRIDS, periods, pointIn, serveCell } from '../../test/forecast.ts';

const ISSUED = '2024-10-09T20:00:00Z';
const TAMPA = '/text?lat=27.95&lon=-82.46';

async function setUp() {
  const server = await alertServer();
  server.mirror.serve('api.weather.gov/points/', pointIn('TBW/1,1'));
  serveCell(
    server.mirror,
    'TBW/1,1',
    grid(ISSUED, { heatIndex: ['degC', { [`${ISSUED}/PT2H`]: 41 }] }),
    periods(ISSUED),
  );
  const words = async (url = TAMPA) =>
    (await server.get(url)).body.replace(/<[^>]+>/g, ' ').replace(/ +/g, ' ');
  return { ...server, words };
}

test("a quiet day's page has the forecast at the first asking, and later its age", async () => {
  const { words, list, mirror, clock } = await setUp();
  await list([]);
  expect(await words()).toContain(
    'Forecast Dangerous heat: feels like 106°. Worst this afternoon. Rain possible this afternoon. Today: Rain, 40%. High 69°. Low 39°. Thursday:',
  );
  expect(await words(`${TAMPA}&lang=ht`)).toContain('Jedi: Lapli, 40%. Pi wo 70°. Pi ba 40°.');
  for (const path of ['', '/forecast']) mirror.fail(`${GRIDS}/TBW/1,1${path}`, 503);
  clock.advance(5 * HOUR);
  expect(await words()).toMatch(
    /Tonight: Rain, 40%\. Low 39°\..*Forecast from 6 hr ago\. A newer one could not be fetched\./,
  );
});

test('a page with a warning does not wait for the forecast, which is there at the next asking', async () => {
  const { words, list, clock, forecasts } = await setUp();
  await list([feature()]);
  expect(await words()).toMatch(/Warning.*The forecast is not in yet/);
  await vi.waitFor(() => expect(forecasts.known({ lat: 27.95, lon: -82.46 }).hours).toHaveLength(48));
  clock.advance(6000);
  expect(await words()).toContain('Today: Rain, 40%.');
});
