import { TOTP } from 'otpauth';
import { wavClip } from '../apps/server/test/staff.ts';
import { DESKTOP } from './browser.ts';
import {
  button,
  chooseCounties,
  field,
  goTo,
  joinStaff,
  PASSWORD,
  phoneAt,
  phoneWith,
  quieten,
  skipMaps,
  write,
} from './console.ts';
import { startDrill } from './drill.ts';
import { expect, expectAccessibleInBothSchemes, openApp, TAMPA, test } from './fixtures.ts';

test.use(DESKTOP);

async function signIn(page, username, password = PASSWORD) {
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Opens the app in Tampa and switches the storm center off there. Returns the app's push token. */
async function switchOffInApp(page, server) {
  await openApp(page, server, `/settings/notifications/${TAMPA.id}`);
  // Any sooner, and the page that openApp leaves could register as a second phone.
  await page.context().grantPermissions(['notifications']);
  const registered = page.waitForResponse(
    (reply) =>
      reply.url().endsWith('/devices') &&
      reply.ok() &&
      reply.request().postData().includes('"enabled":false'),
  );
  await page.getByRole('switch', { name: /Storm center/ }).click();
  return (await registered).request().postDataJSON().pushToken;
}

test('Acceptance 12: an update for two counties is pushed to the right phones only, and is in Feeds', async ({
  page,
  request,
  ownMilton,
}) => {
  const server = await ownMilton({ arrange: quieten });
  const tampa = await phoneAt(request, server, 'tampa', TAMPA);
  const stPete = await phoneAt(request, server, 'st-pete', { lat: 27.77, lon: -82.64 });
  const orlando = await phoneAt(request, server, 'orlando', { lat: 28.54, lon: -81.38 });
  const switchedOff = phoneWith(request, server, await switchOffInApp(page, server));
  const [title, body] = [
    'Bands by 6 <b>PM</b> 🌀',
    '“Cuidado”: stay off the bridges.\n\n<img src=x> is only text.',
  ];

  await skipMaps(page);
  await joinStaff(page, server, 'ana', 'Ana Ruiz', () => expectAccessibleInBothSchemes(page));
  await button(page, 'Sign out').click();
  await signIn(page, 'ana', 'a wrong guess');
  await expect(page.getByRole('alert')).toHaveText('The username or password is wrong.');
  await expectAccessibleInBothSchemes(page);
  await signIn(page, 'ana');

  await write(page, title, body);
  await button(page, 'Review').click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one county.');
  await chooseCounties(page, 'Pinellas', 'Hillsborough');
  await page
    .getByLabel('Audio clip')
    .setInputFiles({ name: 'clip.wav', mimeType: 'audio/wav', buffer: wavClip() });
  await expect(button(page, 'Remove the clip')).toBeVisible();
  // The draft survives a reload.
  await page.reload();
  await expect(field(page, 'Text')).toHaveValue(body);
  // And a session that ends in the middle of writing.
  await page.context().clearCookies();
  await signIn(page, 'ana');
  await expect(field(page, 'Text')).toHaveValue(body);
  await expectAccessibleInBothSchemes(page);

  await button(page, 'Review').click();
  const review = page.getByRole('dialog');
  await expect(review.getByText('Hillsborough and Pinellas counties')).toBeVisible();
  await expect(review.getByRole('figure', { name: 'Notification in English' })).toContainText(title);
  await expect.poll(() => review.locator('audio').evaluate(({ duration }) => duration)).toBe(1);
  await expectAccessibleInBothSchemes(page);
  await field(page, "Your phone's code").fill(orlando.phoneCode);
  await button(page, 'Send to my phone first').click();
  await expect.poll(orlando.pushes).toEqual([`TEST: ${title}`]);

  // The server takes the first press, but its answer never arrives.
  await page.route('**/api/bulletins', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send REPLAY push to 2 phones').click();
  await expect(review.getByText('It is safe to press again')).toBeVisible();
  await button(page, 'Send REPLAY push to 2 phones').dblclick();
  await expect(page.getByRole('listitem').filter({ hasText: 'Reached 2 of 2 phones' })).toHaveCount(1);
  expect(await Promise.all([tampa, stPete, orlando, switchedOff].map((phone) => phone.pushes()))).toEqual([
    [title],
    [title],
    [`TEST: ${title}`],
    [],
  ]);
  await goTo(page, 'Write');
  await expect(field(page, 'Title')).toHaveValue('');

  await page.goto(`${server.url}/app/feeds?source=storm_center`);
  await expect(page.getByText(title)).toHaveCount(1);
});

test('an extreme push to a drawn area takes a typed phrase and a colleague, and can be taken back', async ({
  page,
  request,
  browser,
  ownMilton,
}) => {
  const server = await ownMilton({ arrange: quieten, env: { CONSOLE_SECOND_APPROVER: 'critical' } });
  const tampa = await phoneAt(request, server, 'tampa', TAMPA);
  await phoneAt(request, server, 'pensacola', { lat: 30.42, lon: -87.22 });
  const colleague = await browser.newPage(DESKTOP);
  await skipMaps(colleague);
  await joinStaff(colleague, server, 'bo', 'Bo Pierre');
  await skipMaps(page);
  await joinStaff(page, server, 'ana', 'Ana Ruiz');

  // Only the drawing and its review need a map.
  await page.unrouteAll();
  await page.goto(`${server.url}/console/write`);
  await write(page, 'Shelter now');
  await page.getByLabel('Extreme').check();
  await page.getByLabel('Draw an area').check();
  // The map starts on all of Florida, with Tampa a little east of its middle.
  const map = page.getByRole('region', { name: 'Map for choosing the area' });
  const { width, height } = await map.boundingBox();
  for (const [east, south] of [
    [25, -50],
    [85, 15],
    [25, 15],
  ]) {
    await map.click({ position: { x: width / 2 + east, y: height / 2 + south } });
  }
  await page
    .locator('.map-handle')
    .first()
    .dragTo(map, { targetPosition: { x: width / 2 + 50, y: height / 2 - 90 } });
  await map.press('Enter');
  await expect(page.getByText('4 corners')).toBeVisible();
  await button(page, 'Remove the last corner').click();
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Review').click();
  await expect(page.getByText(/^Parts of .*Hillsborough.*Marion/)).toBeVisible();
  await expect(button(page, 'Ask for approval')).toBeDisabled();
  await page.getByLabel('Type REPLAY EXTREME to confirm').fill('replay extreme');
  await button(page, 'Ask for approval').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await skipMaps(page);
  await page.reload();
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  expect(await tampa.pushes()).toEqual([]);

  await button(colleague, 'Review').click();
  await colleague.getByLabel('Type REPLAY EXTREME to confirm').fill('REPLAY EXTREME');
  await button(colleague, 'Send REPLAY push to 1 phone').click();
  await expect.poll(tampa.pushes).toEqual(['Shelter now']);
  await colleague.close();

  await page.getByRole('link', { name: 'Correct Shelter now' }).click();
  await field(page, 'Text').fill('Go to an inner room.');
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Review').click();
  await expect(page.getByRole('dialog')).toContainText('Those that got the original');
  await expect(page.getByRole('dialog')).toContainText('Correction: Shelter now');
  await button(page, 'Close').click();

  await goTo(page, 'Updates');
  await page.getByRole('link', { name: 'Retract Shelter now' }).click();
  await field(page, 'Reason').fill('The circulation has died.');
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Review').click();
  await button(page, 'Send REPLAY push to 1 phone').click();
  await expect.poll(tampa.pushes).toEqual(['Shelter now', 'Retracted: Shelter now']);
  await goTo(page, 'Log');
  await expect(page.getByRole('row', { name: 'bo Approved and published' })).toBeVisible();

  await goTo(page, 'Ana Ruiz');
  await button(page, 'Set up an authenticator app').click();
  const totp = new TOTP({ secret: (await page.locator('code').innerText()).replaceAll(' ', '') });
  await field(page, 'Code from the app').fill(totp.generate());
  await field(page, 'Your password').fill(PASSWORD);
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Turn on').click();
  await expect(button(page, 'Turn off')).toBeVisible();
  await button(page, 'Sign out').click();
  await signIn(page, 'ana');
  await field(page, 'Code').fill(totp.generate({ timestamp: Date.now() + 30_000 }));
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Desk' })).toBeVisible();
});

/** Axe meets the others with their forms filled in. */
const UNCHECKED_PAGES = ['Updates', 'Notices', 'Counties', 'Status', 'Log'];
const PAGES = ['Write', 'Storms', 'Inbox', 'Evacuation', ...UNCHECKED_PAGES, 'Desk'];

async function expectToFit(page, name) {
  await goTo(page, name);
  await expect(page.getByText('Loading…')).toHaveCount(0);
  expect([name, await page.evaluate(() => document.documentElement.scrollWidth)]).toEqual([name, 320]);
}

test("the demo's one-time link opens a drill where edits and orders reach the desk, also at 320 px", async ({
  page,
}) => {
  const server = await startDrill();
  await skipMaps(page);
  try {
    await server.sourcesReady('nhc-storms', 'fdem-zones', 'fdem-shelter-inventory', 'ipaws');
    await page.goto(server.output().match(/sign-in: (\S+)/)[1]);
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectAccessibleInBothSchemes(page);
    await button(page, 'Sign in').click();
    await expect(page).toHaveTitle('DRILL: Desk');

    await goTo(page, 'Storms');
    await button(page, 'Annotate Hurricane Drill').click();
    await field(page, 'Note').fill('Wobbling north.');
    await expectAccessibleInBothSchemes(page);
    await button(page, 'Show in the app').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await goTo(page, 'Inbox');
    await expect(page.getByRole('region', { name: "The county's words" })).toContainText(
      'voluntary evacuation',
    );
    await page.getByRole('radiogroup', { name: 'Zone B' }).getByLabel('Voluntary').click();
    await expectAccessibleInBothSchemes(page);
    await button(page, 'Save the correction').click();
    await expect(page.getByText(/^Corrected: Voluntary evacuation: Zones A, B/)).toBeVisible();
    await button(page, 'Confirm').click();
    await expect(page.getByText('Checked by')).toHaveCount(2);

    await goTo(page, 'Evacuation');
    await page.getByLabel('Find a shelter or route').fill('tampa shelter');
    await button(page, 'Set status of Tampa Drill Shelter').click();
    await page.getByLabel('Closed').check();
    await expectAccessibleInBothSchemes(page);
    await button(page, 'Show in the app').click();
    const orderForm = page.getByRole('region', { name: 'Enter an order' });
    await field(orderForm, 'County').selectOption('Pinellas');
    await page.getByLabel('Zone C').check();
    await page.getByRole('radio', { name: /^Mandatory/ }).check();
    await page.getByLabel('Mobile homes and RVs').check();
    await field(page, 'Deadline').selectOption('Monday, Sep 15');
    await field(page, 'Be out by').selectOption('8:00 PM EDT');
    await page.getByLabel("The county's instructions").fill('Go inland.');
    await page.getByLabel('In Haitian Creole').fill('Ale lwen lanmè a.');
    await expect(orderForm).toContainText(
      'Evacuación obligatoria: Zona C; casas móviles y rodantes. Salga antes de 8:00 PM EDT.',
    );
    await expectAccessibleInBothSchemes(page);
    await button(orderForm, 'Review').click();
    // The winds are due before the county's deadline, and the review has the words that phones will get.
    await expect(page.getByRole('dialog')).toContainText('DRILL: Leave now: Home');
    await expect(page.getByRole('dialog')).toContainText('“Ale lwen lanmè a.”');
    await page.getByLabel('Type DRILL EVACUATE to confirm').fill('DRILL EVACUATE');
    await button(page, 'Send DRILL push').click();

    await expect(page.getByRole('region', { name: 'Evacuation orders' })).toContainText(
      /Mandatory evacuation: Zone C; mobile homes and RVs\.Go inland\.Entered by/,
    );
    const edits = page.getByRole('region', { name: 'Edits in effect' }).getByRole('listitem');
    await expect(edits).toContainText(['Marked closed', 'Wobbling north.']);

    await goTo(page, 'Notices');
    await field(page, 'County').selectOption('Pinellas');
    await page.getByLabel('Curfew').check();
    await page.getByLabel("The county's words").fill('From 8 PM to 6 AM.');
    await button(page, 'Show in the app').click();
    await expect(page.getByRole('region', { name: 'Notices in force' })).toContainText('Curfew: Pinellas');

    await goTo(page, 'Counties');
    const sheet = (rows) => ({
      name: 'a.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`County;Phone\r\n${rows}`),
    });
    await field(page, 'CSV file').setInputFiles(sheet('Lee;555-0100'));
    await expect(page.getByRole('alert')).toContainText('Line 2, Phone');
    await field(page, 'CSV file').setInputFiles(sheet('Lee;(239) 555-0100'));
    await button(page, 'Save 1 county').click();
    await button(page, 'Edit Lee').click();
    await expect(field(page, 'Phone')).toHaveValue('239-555-0100');
    await field(page, 'Transport phone').fill('311');
    await button(page, 'Show in the app').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    const { contacts } = await (await page.request.get(`${server.url}/evac?lat=26.64&lon=-81.8`)).json();
    expect(contacts).toMatchObject({ phone: '239-555-0100', transportPhone: '311' });

    // A failing push pipeline shows on every page from here on.
    const problems = ['Pushes through fcm are failing.'];
    await page.route('**/health', async (route) =>
      route.fulfill({ json: { ...(await (await route.fetch()).json()), problems } }),
    );
    await goTo(page, 'Write');
    await expect(page.getByRole('region', { name: 'Push pipeline' })).toContainText(problems[0]);

    await page.setViewportSize({ width: 320, height: 640 });
    for (const name of PAGES) {
      await expectToFit(page, name);
      if (UNCHECKED_PAGES.includes(name)) await expectAccessibleInBothSchemes(page);
    }

    // As the browser's own setting does it, which media queries follow.
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    for (const name of PAGES) await expectToFit(page, name);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  } finally {
    await server.stop();
  }
});
