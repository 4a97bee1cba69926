import { readdirSync } from 'node:fs';
import { localThreats } from '@storm/core/storms/local-threats';
import { StormsReply } from '@storm/core/storms/storm';
import { expect, onTestFinished, test } from 'vitest';
import { recordedJson, recording, recordingPath, startUpstream } from '../../test/recordings.ts';
import { testServer } from '../../test/server.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };

async function replay() {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const server = await testServer({ mirror: upstream.url });
  async function show(moment) {
    for (const name of ['CurrentStorms.json', 'index-at.xml']) {
      upstream.put(`www.nhc.noaa.gov/${name}`, recording(`nhc/milton-2024/${moment}.${name}`));
    }
    server.clock.set(String(recording(`nhc/milton-2024/${moment}.index-at.xml`)).match(/<pubDate>(.*?)</)[1]);
    await server.sources.poll('nhc-storms');
    await server.sources.poll('nhc-texts');
    return StormsReply.parse(await server.json(`/storms?lat=${TAMPA.lat}&lon=${TAMPA.lon}`)).storms[0];
  }
  return { ...server, upstream, show };
}

test('all 41 advisories replay in order, and only news is pushed', async () => {
  const { show, storms, post, push, upstream } = await replay();
  await post('/devices', {
    pushToken: 'ExponentPushToken[ana]',
    locations: [{ id: 'tampa', name: 'Tampa', ...TAMPA }],
  });
  const pushed = [];
  const moments = readdirSync(recordingPath('nhc/milton-2024')).flatMap(
    (name) => name.match(/^(\w+)\.index-at/)?.[1] ?? [],
  );
  const seen = [];
  for (const moment of moments.sort()) {
    const milton = await show(moment);
    expect(milton).toMatchObject({ id: 'al142024', advisory: moment.replace(/^0+/, '') });
    expect(milton.advisoryText).toContain('AL142024');
    expect(milton.forecast.advisory).toBe(String(parseInt(moment)));
    expect(milton.previousForecast?.advisory).toBe(
      moment === '001' ? undefined : String(parseInt(moment) - 1),
    );
    seen.push(milton);
    await push.drain();
    pushed.push(...upstream.pushes.slice(pushed.length).map(() => milton.advisory));
  }
  const withoutRepeats = (list) => list.filter((item, index) => item !== list[index - 1]);
  expect(seen).toHaveLength(41);
  // Milton became a hurricane at 5A, and category 5 at 10A. By 22 it had left Tampa.
  expect(pushed.join(' ')).toBe('1 2 3 4 5 5A 6 7 8 9 10 10A 11 12 13 14 15 16 17 18 19 20 21');
  expect(withoutRepeats(seen.map(({ title }) => title))).toEqual([
    'Tropical Depression Fourteen',
    'Tropical Storm Milton',
    'Hurricane Milton',
    'Post-Tropical Cyclone Milton',
  ]);
  expect(withoutRepeats(seen.map(({ impact }) => impact.phase))).toEqual([
    'prepare',
    'hurry',
    'winds',
    'passed',
    'distant',
  ]);
  const advisories = storms.texts().texts.filter(({ id }) => id.startsWith('nhc-al142024-advisory'));
  expect(advisories.slice(0, 3).map(({ title }) => title.split(' ').at(-1))).toEqual(['23', '22A', '22']);
});

test('products that lag are labelled by their own advisory', async () => {
  const { show } = await replay();
  await show('016');
  expect(await show('017')).toMatchObject({
    advisory: '17',
    forecast: { advisory: '17' },
    cone: { advisory: '16A' },
    impact: { phase: 'prepare', prepareBy: '2024-10-09T12:00:00.000Z', change: { sinceAdvisory: '16' } },
  });
});

test('an update moves the storm without a new advisory', async () => {
  const { show } = await replay();
  const milton = await show('between-advisories/1010T0200Z');
  expect(milton).toMatchObject({ advisory: '19A', category: 2, position: { lat: 27.5, lon: -82.3 } });
  expect(milton.update.issuedAt).toBe('2024-10-10T02:00:00.000Z');
  expect(milton.headline).toMatch(/^FLASH FLOOD EMERGENCY IN EFFECT/);
});

test('surge that only the text forecasts is "could not check", not "none"', async () => {
  const { show, storms } = await replay();
  await show('001');
  expect(storms.surge()).toMatchObject({ peaks: [], freshness: { state: 'fresh' } });
  await show('008');
  expect(storms.surge()).toMatchObject({ peaks: [], freshness: { state: 'unavailable' } });
  await show('017A');
  expect(storms.surge().freshness.state).toBe('fresh');
  expect(storms.surge().peaks).toHaveLength(27);
});

test('with the feed down, the texts come from their own pages', async () => {
  const { upstream, sources, storms } = await replay();
  upstream.fail('www.nhc.noaa.gov/index-at.xml', { status: 500 });
  await sources.poll('nhc-storms');
  expect(storms.all().map(({ name, advisory, forecast }) => [name, advisory, forecast.advisory])).toEqual([
    ['Milton', '18A', '18'],
    ['Leslie', '30', '30'],
  ]);
});

test("on the afternoon of landfall, the local warnings overrule the track's arithmetic", async () => {
  const { sources, storms } = await replay();
  const timingAt = (lat, lon) => {
    const { phase, prepareBy } = storms.at({ lat, lon })[0].impact;
    return [phase, prepareBy !== null];
  };
  await sources.poll('nhc-storms');
  expect(timingAt(27.27, -82.55)).toEqual(['winds', false]);
  expect(timingAt(30.33, -81.66)).toEqual(['hurry', true]);
  for (const id of ['nws-alerts', 'nws-zones']) await sources.poll(id);
  expect(timingAt(30.33, -81.66)).toEqual(['shelter', false]);
  // The centre is moving away from Key West, which is still warned. Tallahassee's official chance is 3%.
  expect(timingAt(24.56, -81.78)).toEqual(['warned', false]);
  expect(timingAt(30.44, -84.28)).toEqual(['distant', false]);
});

test("the local office's threats come from the place's own warning", async () => {
  const { sources, json } = await replay();
  for (const id of ['nhc-storms', 'nws-alerts', 'nws-zones']) await sources.poll(id);
  const [milton, leslie] = (await json('/storms?lat=27.268&lon=-82.545')).storms;
  expect(milton.impact.threats.map(({ hazard, level }) => `${hazard} ${level}`)).toEqual([
    'surge extreme',
    'wind extreme',
    'rain extreme',
    'tornado high',
  ]);
  expect(milton.impact.threats[0].act).toMatch(/^Remain sheltered in a safe location\./);
  expect(leslie.impact).toMatchObject({ phase: 'distant', threats: [] });
});

test('every recorded threat has a level', () => {
  const { features } = recordedJson('nws/alerts/active-florida-2024-10-09T2050Z-hurricane-milton.json.gz');
  const threats = features.flatMap(({ properties }) => localThreats(properties.description ?? ''));
  expect(threats.filter(({ level }) => level)).toHaveLength(3 * 134 + 93);
});
