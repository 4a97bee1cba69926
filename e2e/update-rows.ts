// The race spec's rows about updates. Each has a county of its own.
import { randomUUID } from 'node:crypto';
import { isUnfinished } from '@storm/core/push/progress';
import { updateDraft } from '../apps/server/test/staff.ts';
import { api, button, field } from './console.ts';
import { expect } from './fixtures.ts';

const ORLANDO = { lat: 28.54, lon: -81.38, fips: '12095' };
const GAINESVILLE = { lat: 29.65, lon: -82.32, fips: '12001' };
const OCALA = { lat: 29.19, lon: -82.14, fips: '12083' };
const LAKELAND = { lat: 28.04, lon: -81.95, fips: '12105' };

const rowOf = (page, text) => page.getByRole('listitem').filter({ hasText: text });
const choosing = (pref) => ({ prefs: [{ locationId: 'home', source: 'storm_center', ...pref }] });

async function submit(page, { fips }, draft, confirmation) {
  const target = { kind: 'counties', counties: [fips] };
  const body = { id: randomUUID(), draft: updateDraft({ ...draft, target }), confirmation };
  return (await api(page, 'POST', '/bulletins', body)).id;
}

async function send(page, phones) {
  await button(page, `Send REPLAY push to ${phones}`).click();
  await expect(page.getByText(/^Published:/)).toBeVisible();
}

export const UPDATE_ROWS = {
  async 'a correction of the English alone flags the Spanish, and does not push it'({ ana, bo, phoneAt }) {
    const phone = await phoneAt('spanish', ORLANDO, { language: 'es' });
    const es = { title: 'Bandas a las 6', body: 'Evite los puentes.' };
    const id = await submit(ana, ORLANDO, { title: 'Bands at 6', content: { es } });
    await expect.poll(phone.pushes).toEqual(['Bandas a las 6']);

    await bo.goto(`/console/updates/${id}/correct`);
    await field(bo, 'Title').fill('Bands at 4');
    await expect(button(bo, 'The Spanish is still right')).toBeVisible();
    await button(bo, 'Review').click();
    await expect(bo.getByText('The Spanish is outdated, and is left out.')).toBeVisible();
    await send(bo, '1 phone');
    await expect.poll(phone.pushes).toEqual(['Bandas a las 6', 'Corrección: Bands at 4']);

    await ana.goto(`/console/updates/${id}/correct`);
    await expect(rowOf(ana, 'Bands at 4')).toContainText('Spanish outdated');
    await field(ana, 'Spanish title').fill('Bandas a las 4');
    await button(ana, 'Review').click();
    await send(ana, '1 phone');
    await expect.poll(async () => (await phone.pushes()).slice(2)).toEqual(['Corrección: Bandas a las 4']);
  },

  async 'a raised severity warns the phones that now qualify, and nobody twice'({ ana, bo, phoneAt }) {
    const usual = await phoneAt('usual', GAINESVILLE);
    const strict = await phoneAt('strict', GAINESVILLE, choosing({ minSeverity: 'severe' }));
    const id = await submit(ana, GAINESVILLE, { title: 'Gusts at noon' });
    await expect.poll(usual.pushes).toEqual(['Gusts at noon']);

    await bo.goto(`/console/updates/${id}/correct`);
    await bo.getByLabel('Severe').check();
    await button(bo, 'Review').click();
    await send(bo, '2 phones');
    const ours = async () =>
      (await api(bo, 'GET', '/pushes')).filter(({ label }) => label.endsWith('Gusts at noon'));
    await expect.poll(async () => (await ours()).map(isUnfinished)).toEqual([false, false, false]);
    expect([await usual.pushes(), await strict.pushes()]).toEqual([
      ['Gusts at noon', 'Correction: Gusts at noon'],
      ['Gusts at noon'],
    ]);
  },

  async 'a declined update that is reworked is no longer "Not sent", and goes out once'({
    ana,
    bo,
    phoneAt,
  }) {
    const phone = await phoneAt('rework', OCALA);
    const id = await submit(
      ana,
      OCALA,
      { title: 'Ocala, hide', content: { severity: 'extreme' } },
      'REPLAY EXTREME',
    );
    await api(bo, 'POST', `/bulletins/${id}/decline`, {});
    await bo.goto(`/console/write/${id}`);
    await expect(field(bo, 'Title')).toHaveValue('Ocala, hide');
    await ana.goto('/console/');
    await rowOf(ana, 'Ocala, hide').getByRole('link', { name: 'Rework' }).click();
    await field(ana, 'Title').fill('Ocala, go indoors');
    await ana.getByLabel('Severe').check();
    await button(ana, 'Review').click();
    await send(ana, '1 phone');
    await expect(ana.getByRole('link', { name: 'Correct Ocala, go indoors' })).toBeVisible();
    await expect(rowOf(ana, 'Ocala, hide')).toHaveCount(0);

    await button(bo, 'Review').click();
    await expect(bo.getByRole('alert')).toContainText('Ana Ruiz has already reworked this update');
    await expect.poll(phone.pushes).toEqual(['Ocala, go indoors']);
  },

  async "a push's progress is in phones, adds up, and is not done while one is held"({ ana, bo, phoneAt }) {
    const twoPlaces = { locations: ['home', 'work'].map((id) => ({ id, name: id, ...LAKELAND })) };
    const quiet = { source: 'storm_center', quietStart: '12:00', quietEnd: '20:00' };
    await phoneAt('awake', LAKELAND, twoPlaces);
    const prefs = ['home', 'work'].map((locationId) => ({ locationId, ...quiet }));
    await phoneAt('asleep', LAKELAND, { ...twoPlaces, prefs });
    await submit(ana, LAKELAND, { title: 'Lakeland squalls' });

    await bo.goto('/console/status');
    await expect(rowOf(bo, 'Lakeland squalls')).toContainText(
      /Some held.*Reached 1 of 2 phones\s*1 reached\s+1 held by quiet hours\s+0 failed\s+0 waiting/,
    );
  },
};
