import { EvacReport } from '@storm/core/situation/report';
import { situationOf } from '@storm/core/situation/situation';
import { outlooksOf } from '@storm/core/situation/outlook';
import { phraseOutlook } from '@storm/strings/evacuation-drive-wording';
import { phraseSituation } from '@storm/strings/situation-wording';
import { expect, test } from 'vitest';
import { testServer } from '../../test/server.ts';

const TAMPA = 'lat=27.95&lon=-82.46';

test('a place is told the category with which a hurricane could come near', async () => {
  const server = await testServer({ drill: true, env: { DRILL_STAGE: 'five-days' } });
  await server.sources.poll('nhc-storms');
  const reader = { language: 'en', now: server.clock.now() };
  const facts = EvacReport.parse(await server.json(`/evac?${TAMPA}`));
  const situation = situationOf(facts, { isGeneralArea: false, household: {} }, reader.now);
  expect(phraseSituation(situation, reader).reasons).toEqual([
    'Drill could come near as a Category 3 hurricane.',
  ]);

  const [outlook] = outlooksOf((await server.json(`/storms?${TAMPA}`)).storms);
  expect(phraseOutlook([{ ...outlook, winds: null }], true, reader)).toBe(
    'In the cone of Drill. If its track shifts, Drill could come near as a Category 3 hurricane.',
  );
});
