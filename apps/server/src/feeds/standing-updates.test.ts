import { EvacReport } from '@storm/core/situation/report';
import { StatusReply } from '@storm/core/situation/status';
import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { ORLANDO, pushServer, TAMPA } from '../../test/phones.ts';
import { signedIn, updateDraft } from '../../test/staff.ts';

const SKYWAY = { lat: 27.62, lon: -82.655 };
const ATLANTA = { lat: 33.75, lon: -84.39 };
const AROUND_ORLANDO = [
  { lat: 28.4, lon: -81.6 },
  { lat: 28.4, lon: -81.2 },
  { lat: 28.8, lon: -81.4 },
];

async function stormCenter() {
  const server = await pushServer();
  const ana = await signedIn(server);
  const status = (locations) => server.post('/status', { locations });
  return {
    server,
    ana,
    status,
    publish: async (draft) => (await ana.submit(updateDraft({ push: false, ...draft }))).json().id,
    /** The titles at each point, on which `/status` and `/evac` have to agree. */
    async titlesAt(...points) {
      const { locations, updates } = StatusReply.parse((await status(points)).json());
      const listed = locations.map((own) => (own.updates ?? []).map((index) => updates[index]));
      for (const [index, { lat, lon }] of points.entries())
        expect(EvacReport.parse(await server.json(`/evac?lat=${lat}&lon=${lon}`)).updates).toEqual(
          listed[index],
        );
      return listed.map((own) => own.map(({ title }) => title));
    },
  };
}

test('an update stands with the places that its push would reach, until it is retracted or expires', async () => {
  const { server, ana, status, publish, titlesAt } = await stormCenter();
  const quiet = (await status([TAMPA])).body;
  const id = await publish({ title: 'Bay' });
  await publish({ title: 'Drawn', target: { kind: 'polygon', corners: AROUND_ORLANDO }, lastsHours: 1 });
  await publish({ title: 'State', target: { kind: 'state' }, content: { severity: 'minor' }, lastsHours: 2 });
  expect(await titlesAt(TAMPA, SKYWAY, ORLANDO, ATLANTA)).toEqual([
    ['Bay', 'State'],
    ['Bay', 'State'],
    ['Drawn', 'State'],
    [],
  ]);

  const { content } = updateDraft({ title: 'Bay at 6' });
  await ana.submit({ kind: 'correction', updateId: id, content, lastsHours: null });
  server.clock.advance(HOUR);
  expect(await titlesAt(TAMPA, ORLANDO)).toEqual([['Bay at 6', 'State'], ['State']]);

  await ana.submit({ kind: 'retraction', updateId: id, reason: 'Wrong day.' });
  server.clock.advance(HOUR);
  expect(await titlesAt(TAMPA)).toEqual([[]]);
  expect((await status([TAMPA])).body).toBe(quiet);
});

test('the text page has it under the answer, as text, in the language that there is', async () => {
  const { server, publish } = await stormCenter();
  const es = { title: 'Llegan las bandas', body: 'Evite los puentes.' };
  await publish({ body: '<b>Stay</b> off the bridges.', content: { es } });
  const page = async (lang) =>
    (await server.get(`/text?lat=${TAMPA.lat}&lon=${TAMPA.lon}&lang=${lang}`)).body;
  expect(await page('es')).toMatch(
    /Novedad del centro de tormentas.*Llegan las bandas.*Evite los puentes.*Ana Ruiz/s,
  );
  expect(await page('ht')).toMatch(/Bands moving in.*<blockquote lang="en">&lt;b&gt;Stay/s);
});
