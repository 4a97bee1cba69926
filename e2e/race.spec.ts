import { randomUUID } from 'node:crypto';
import { updateDraft } from '../apps/server/test/staff.ts';
import { api, button, choosePassword, field, goTo, linkFrom } from './console.ts';
import { expect, expectAccessibleInBothSchemes } from './fixtures.ts';
import { pointIn, test } from './race-room.ts';
import { UPDATE_ROWS } from './update-rows.ts';

// In turn and in one worker, so that the servers start once.
test.describe.configure({ mode: 'default' });
test.afterEach(({ room }) => expect(room.crashes.splice(0)).toEqual([]));

const SARASOTA = '12115';

const refusal = (page) => page.getByRole('region', { name: /^Outdated/ });
const rowOf = (page, text) => page.getByRole('listitem').filter({ hasText: text });
const goOn = (page) => button(page, 'Go on from this version').click();
const read = async (request, path) => (await request.get(path)).json();
const orderAt = async (request, ...place) => (await read(request, `/evac?${pointIn(...place)}`)).order.result;

/** From the form's Review to the colleague's desk. */
async function askApproval(page, phrase) {
  await button(page, 'Review').click();
  await page.getByLabel(`Type ${phrase} to confirm`).fill(phrase);
  await button(page, 'Ask for approval').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openApproval(page, summary) {
  await page.goto('/console/');
  await button(rowOf(page, summary), 'Review').click();
}

async function confirm(page, phrase) {
  await page.getByLabel(`Type ${phrase} to confirm`).fill(phrase);
  await button(page, 'Send REPLAY push').click();
}

async function approve(page, summary, phrase) {
  await openApproval(page, summary);
  await confirm(page, phrase);
  await expect(page.getByText(`Published: ${summary}`)).toBeVisible();
}

/** Sends an order or a lifting with no page, so that what another page shows stays as it is. */
async function sendBehind(author, approver, draft, confirmation) {
  const { version: basis } = await api(author, 'GET', `/orders/${draft.countyFips}`);
  const { id } = await api(author, 'POST', '/bulletins', {
    id: randomUUID(),
    draft: { ...draft, basis },
    confirmation,
  });
  await api(approver, 'POST', `/bulletins/${id}/approve`, { confirmation });
}

async function enterOrder(page, zone, level) {
  await page.goto(`/console/evacuation?county=${SARASOTA}`);
  await page.getByRole('radio', { name: level }).check();
  await page.getByLabel(`Zone ${zone}`).check();
  await page.getByLabel("The county's instructions").fill('Go inland.');
  await askApproval(page, 'REPLAY EVACUATE');
}

test('a lifting and a voluntary order that waited are refused after a newer mandatory order', async ({
  room,
}) => {
  const { ana, bo, request } = room;
  const draft = { kind: 'order', countyFips: SARASOTA, zones: ['A'], text: 'Think of leaving.' };
  await sendBehind(ana, bo, { ...draft, level: 'voluntary' }, 'REPLAY EVACUATE');
  await ana.goto(`/console/evacuation?county=${SARASOTA}&do=lift`);
  await ana.getByLabel('Zone A').check();
  await askApproval(ana, 'REPLAY LIFT ORDER');
  await enterOrder(ana, 'A', 'Voluntary');
  await enterOrder(bo, 'A', 'Mandatory');

  // Bo has the lifting's review open already, so only the approval itself can stop it.
  await openApproval(bo, 'Order lifted: Sarasota');
  await expect(bo.getByLabel('Type REPLAY LIFT ORDER to confirm')).toBeVisible();
  await approve(ana, 'Mandatory evacuation: Sarasota County, Zone A', 'REPLAY EVACUATE');
  await confirm(bo, 'REPLAY LIFT ORDER');
  const difference = /Zone A.*Voluntary evacuation.*Ana Ruiz.*Mandatory evacuation.*Bo Pierre/;
  await expect(refusal(bo)).toContainText(difference);
  await button(bo, 'Decline it').click();
  await expect(bo.getByRole('dialog')).toHaveCount(0);

  await openApproval(bo, 'Voluntary evacuation: Sarasota');
  await expect(refusal(bo)).toContainText(difference);
  await expect(button(bo, /Send REPLAY|Go on/)).toHaveCount(0);
  expect(await orderAt(request, 'Sarasota', 'A')).toBe('mandatory');
  await button(bo, 'Decline it').click();
  await expect(bo.getByRole('dialog')).toHaveCount(0);

  // Its rework keeps the words, and starts from the order that outdated it.
  await ana.goto('/console/');
  await rowOf(ana, 'Voluntary evacuation: Sarasota').getByRole('link', { name: 'Rework' }).click();
  await expect(ana.getByLabel("The county's instructions")).toHaveValue('Go inland.');
  await expect(ana.getByRole('checkbox', { name: /Zone A.*Now mandatory/ })).toBeChecked();
  await button(ana, 'Review').click();
  await expect(ana.getByLabel('Type REPLAY EVACUATE to confirm')).toBeVisible();
});

test("a county's message is confirmed in two clicks from the desk", async ({ room: { ana, request } }) => {
  await ana.goto('/console/');
  await ana.getByRole('link', { name: /^Check.*Lee County/ }).click();
  await button(ana, 'Confirm').click();
  await expect(ana.getByText('Confirmed: Mandatory evacuation: Zones A, B.')).toBeVisible();
  expect((await read(request, `/evac?${pointIn('Lee', 'A')}`)).orders).toMatchObject([{ readBy: 'staff' }]);
});

test("the second to correct a reading sees the first's, and keeps their own", async ({
  room: { ana, bo },
}) => {
  const tell = (page, action) => page.getByRole('radiogroup', { name: 'mobile homes' }).getByLabel(action);
  for (const page of [ana, bo]) await page.goto('/console/inbox?message=collier-1');
  await tell(ana, 'Mandatory').click();
  await tell(bo, 'Voluntary').click();
  await button(ana, 'Save the correction').click();
  await expect(ana.getByText(/^Corrected:/)).toBeVisible();
  await button(bo, 'Save the correction').click();
  await expect(refusal(bo)).toContainText(/Mandatory evacuation: .*mobile homes.*Ana Ruiz/);
  await expect(tell(bo, 'Voluntary')).toBeChecked();
});

test('a zone that a colleague lifts first leaves the form, and each lifting has its own name', async ({
  room,
}) => {
  const { ana, bo, request } = room;
  await ana.goto('/console/evacuation');
  await ana.getByRole('link', { name: 'Lift in Lee County' }).click();
  await ana.getByLabel('Zone A').check();
  await ana.getByLabel('Zone B').check();
  await sendBehind(bo, ana, { kind: 'lifting', countyFips: '12071', zones: ['A'] }, 'REPLAY LIFT ORDER');
  await expect(ana.getByLabel('Zone A')).toHaveCount(0);
  await askApproval(ana, 'REPLAY LIFT ORDER');
  await approve(bo, 'Evacuation order lifted: Lee County, Zone B', 'REPLAY LIFT ORDER');

  await goTo(bo, 'Evacuation');
  await expect(rowOf(bo, 'Order lifted: Zone A')).toContainText('Lifted by Bo Pierre');
  await expect(rowOf(bo, 'Order lifted: Zone B')).toContainText('Lifted by Ana Ruiz');
  await expect.poll(() => orderAt(request, 'Lee', 'B')).toBe('none_known');
});

test('the second correction shows the first and undoes none of it, and a retraction has its own name', async ({
  room,
}) => {
  const { ana, bo, request } = room;
  const id = randomUUID();
  await api(ana, 'POST', '/bulletins', {
    id,
    draft: updateDraft({ title: 'Skyway shuts at 6', push: false }),
  });
  const shown = async () =>
    (await read(request, '/feeds?source=storm_center')).items.find((item) => item.id.includes(id));
  async function publish(page) {
    await button(page, 'Review').click();
    await button(page, 'Publish to the feed').click();
    await expect(page.getByText(/^Published:/)).toBeVisible();
  }
  for (const page of [ana, bo]) await page.goto(`/console/updates/${id}/correct`);
  await field(ana, 'Title').fill('Skyway shuts at 5');
  await field(bo, 'Text').fill('Take I-75.');
  await publish(ana);

  // Nor does a reload let the older draft pass for a new one.
  await bo.reload();
  await button(bo, 'Review').click();
  await expect(refusal(bo).getByRole('row', { name: /^Title/ })).toContainText(/shuts at 6.*shuts at 5/);
  await goOn(bo);
  await expect(field(bo, 'Title')).toHaveValue('Skyway shuts at 5');
  await expect(field(bo, 'Text')).toHaveValue('Take I-75.');
  await publish(bo);
  await expect.poll(shown).toMatchObject({ title: expect.stringContaining('Skyway shuts at 5') });

  await ana.goto(`/console/updates/${id}/retract`);
  await field(ana, 'Reason').fill('It stays open.');
  await publish(ana);
  await goTo(ana, 'Updates');
  await expect(rowOf(ana, 'Skyway shuts at 5')).toContainText('Retracted by Ana Ruiz');
});

test('the second storm note shows the first, and a removed note comes back', async ({ room }) => {
  const { ana, bo, request } = room;
  const notes = async () => (await read(request, '/storms')).storms.flatMap((storm) => storm.notes);
  for (const [page, note] of [
    [ana, 'Wobbling north.'],
    [bo, 'The eye is clearing.'],
  ]) {
    await page.goto('/console/storms');
    await button(page, /^Annotate .*Milton/).click();
    await field(page, 'Note').fill(note);
  }
  await button(ana, 'Show in the app').click();
  await expect(ana.getByRole('dialog')).toHaveCount(0);
  await button(bo, 'Show in the app').click();
  await expect(refusal(bo)).toContainText(/Wobbling north.*Ana Ruiz/);
  expect(await notes()).toMatchObject([{ text: 'Wobbling north.' }]);
  await goOn(bo);
  await expect(field(bo, 'Note')).toHaveValue('The eye is clearing.');
  await button(bo, 'Show in the app').click();
  await expect(rowOf(ana, 'The eye is clearing.')).toBeVisible();

  await button(ana, /^Remove the edit of .*Milton/).click();
  await expect(button(ana, 'Undo')).toBeFocused();
  expect(await notes()).toEqual([]);
  await button(ana, 'Undo').click();
  await expect(rowOf(ana, 'The eye is clearing.')).toContainText('Bo Pierre');
  expect(await notes()).toMatchObject([{ text: 'The eye is clearing.', author: 'Bo Pierre' }]);
});

test('the second to judge a storm cell sees that the first has hidden it', async ({ room: { ana, bo } }) => {
  for (const page of [ana, bo]) {
    await page.goto('/console/storms');
    await button(page, /^Judge/)
      .first()
      .click();
  }
  await ana.getByLabel('Hide as false').check();
  await bo.getByLabel('Correct the track').check();
  await bo.getByLabel('Moving toward').fill('90');
  await bo.getByLabel('Speed').fill('12');
  await button(ana, 'Show in the app').click();
  await expect(rowOf(ana, 'Hidden as false')).toBeVisible();
  await button(bo, 'Show in the app').click();
  await expect(refusal(bo)).toContainText(/Hidden as false.*Ana Ruiz/);
  await expectAccessibleInBothSchemes(bo);
  await goOn(bo);
  await button(bo, 'Show in the app').click();
  await expect(rowOf(bo, 'Track set toward 90° at 12 kt')).toContainText('Bo Pierre');
});

test("a shelter's status has the name of who set it last", async ({ room: { ana, bo, request } }) => {
  for (const [page, status, name] of [
    [ana, 'Open', 'Ana Ruiz'],
    [bo, 'Closed', 'Bo Pierre'],
  ]) {
    await page.goto('/console/evacuation?find=booker');
    await button(page, /^Set status of Booker/).click();
    await page.getByLabel(status).check();
    await button(page, 'Show in the app').click();
    await expect(rowOf(page, 'Shelter in Sarasota County')).toContainText(`Set by ${name}`);
  }
  const shelters = async () => (await read(request, `/evac?${pointIn('Sarasota', 'C')}`)).shelters;
  await expect.poll(shelters).toMatchObject([{ status: 'closed', setBy: 'Bo Pierre' }]);
});

for (const [name, row] of Object.entries(UPDATE_ROWS)) test(name, ({ room }) => row(room));

test('a fresh sign-in link works in a tab whose session has ended, also after a spent one', async ({
  room,
}) => {
  const { ana, server } = room;
  await ana.goto('/console/#link=a-link-that-was-used');
  await button(ana, 'Sign in').click();
  await expect(ana.getByRole('alert')).toContainText('already used');

  const link = linkFrom(server, 'reset', 'ana');
  await ana.context().clearCookies();
  await ana.goto(link);
  await expect(ana.getByRole('alert')).toHaveCount(0);
  await button(ana, 'Sign in').click();
  await choosePassword(ana);
});
