import { DAY, HOUR, MINUTE } from '@storm/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { box, feature, NOW } from '../../test/alerts.ts';
import { isInEffect, MOST_REPLACED_KEPT, record } from './ledger.ts';
import { readAlertList } from './nws/alert-list.ts';

const messagesOf = (features) => readAlertList(Buffer.from(JSON.stringify({ features }))).messages;

/** Records each list in turn, a minute apart unless it comes as `[time, list]`. */
function replay(...lists) {
  let [entries, now] = [[], NOW];
  for (const step of lists) {
    const [time, features] = typeof step[0] === 'number' ? step : [now + MINUTE, step];
    now = time;
    entries = record(JSON.parse(JSON.stringify(entries)), messagesOf(features), {
      now,
      isWholeList: true,
      others: [],
    });
  }
  const inEffect = entries.filter((entry) => isInEffect(entry, now));
  return {
    entries,
    inEffect,
    ids: inEffect.map(({ message }) => message.alert.id),
    keys: inEffect.map(({ eventKey }) => eventKey),
  };
}

const idsOf = (...features) => features.map(({ properties }) => properties.id);
const hurricane = (given) =>
  feature({
    event: 'Hurricane Warning',
    vtec: 'CON.KTBW.HU.W.1014',
    zones: ['FLZ151'],
    ends: null,
    ...given,
  });

describe('event identity', () => {
  test("offices share a storm's or a watch's number, and no other", () => {
    const fromTwoOffices = (code) =>
      ['KTBW', 'KMLB'].map((office, index) =>
        feature({ vtec: `NEW.${office}.${code}`, zones: [`FLZ00${index}`] }),
      );
    expect(replay(['HU.W.1014', 'TO.A.0690', 'TO.W.0053'].flatMap(fromTwoOffices)).keys).toEqual([
      'HU.W.1014.2024',
      'HU.W.1014.2024',
      'TO.A.0690.2024',
      'TO.A.0690.2024',
      'KTBW.TO.W.0053.2024',
      'KMLB.TO.W.0053.2024',
    ]);
  });

  test("an event keeps its year past New Year, beside the new year's event of the same number", () => {
    const january = Date.parse('2025-01-02T12:00:00Z');
    const flood = (action, sent, zones) =>
      feature({ vtec: `${action}.KTBW.FL.W.0003`, sent: (sent - NOW) / MINUTE, ends: null, zones });
    const first = flood('NEW', NOW, ['FLC057']);
    const [continued, namesake] = [flood('CON', january, ['FLC057']), flood('NEW', january, ['FLC105'])];
    const later = [flood('CON', january + HOUR, ['FLC057']), flood('CON', january + HOUR, ['FLC105'])];
    const { keys, ids } = replay([first], [january, [continued, namesake]], [january + HOUR, later]);
    expect(keys).toEqual(['KTBW.FL.W.0003.2024', 'KTBW.FL.W.0003.2025']);
    expect(ids).toEqual(idsOf(...later));
  });

  test('a reissued statement replaces the last, and one next week is a new event', () => {
    const statement = (sent) =>
      feature({ event: 'Tropical Cyclone Statement', zones: ['FLZ151'], sent, ends: sent + 480 });
    const [morning, noon, nextWeek] = [statement(-200), statement(0), statement(7 * 24 * 60)];
    const reissued = replay([morning], [morning, noon]);
    expect(reissued.ids).toEqual(idsOf(noon));
    expect(reissued.keys).toEqual(replay([morning]).keys);
    expect(
      replay([morning], [NOW + DAY, []], [NOW + 2 * DAY, []], [NOW + 7 * DAY, [nextWeek]]).keys,
    ).not.toEqual(reissued.keys);
  });

  test('statements about two storms in one zone are two events', () => {
    const storms = [-10, 0].map((sent) =>
      feature({
        event: 'Special Weather Statement',
        zones: ['FLZ151'],
        geometry: box(-83, 27, -82, 28),
        sent,
      }),
    );
    expect(new Set(replay(storms).keys).size).toBe(2);
  });
});

describe('what is in effect', () => {
  test('an update for one zone leaves the other zones their message', () => {
    const [coast, inland] = [hurricane({ sent: -60 }), hurricane({ sent: -60, zones: ['FLZ251'] })];
    const update = hurricane({ replaces: [coast] });
    expect(replay([coast, inland], [update, inland]).ids).toEqual(idsOf(inland, update));
  });

  test.each(['CAN', 'EXP', 'UPG'])(
    '%s typed as an alert ends its zones at once, and only those',
    (action) => {
      const issued = hurricane({ sent: -60, zones: ['FLZ151', 'FLZ251'] });
      const { inEffect } = replay([issued], [issued, hurricane({ vtec: `${action}.KTBW.HU.W.1014` })]);
      expect(inEffect.map(({ zones }) => zones)).toEqual([['forecast/FLZ251']]);
    },
  );

  test('a lagging list does not bring a cancelled warning back', () => {
    const issued = hurricane({ sent: -60 });
    expect(replay([issued], [hurricane({ vtec: 'CAN.KTBW.HU.W.1014' })], [issued]).ids).toEqual([]);
  });

  test('an alert leaves after four lists in a row without it, and returns as the same event', () => {
    const issued = hurricane();
    expect(replay([issued], [], [], [], [issued], [], [], []).ids).toEqual(idsOf(issued));
    expect(replay([issued], [], [], [], []).ids).toEqual([]);
    expect(replay([issued], [], [], [], [], [issued]).keys).toEqual(['HU.W.1014.2024']);
  });

  test('a hurricane warning stays while it is listed, however late its update is', () => {
    const issued = hurricane();
    expect(replay([issued], [NOW + DAY, [issued]]).ids).toEqual(idsOf(issued));
  });

  test('what is over is forgotten', () => {
    expect(replay([feature({ vtec: 'NEW.KTBW.TO.W.0001' })], [], [NOW + 2 * HOUR, []]).entries).toEqual([]);
  });

  test('a flood of updates is remembered within a bound, last gone last forgotten, and nothing comes back', () => {
    const zones = Array.from({ length: 100 }, (_, at) => `FLZ${100 + at}`);
    const lists = Array.from({ length: 24 }, (_, round) =>
      zones.map((zone, at) =>
        hurricane({ vtec: `CON.KTBW.HU.W.${1000 + at}`, zones: [zone], sent: round - 30 }),
      ),
    );
    expect(replay(...lists).entries).toHaveLength(zones.length + MOST_REPLACED_KEPT);
    const standing = hurricane({ zones: ['FLZ001'], sent: -60 });
    const cancel = hurricane({ vtec: 'CAN.KTBW.HU.W.1014', zones: ['FLZ001'] });
    const { entries } = replay(...lists.map((list) => [standing, ...list]), [cancel, ...lists.at(-1)]);
    expect(entries.map(({ message }) => message.alert.id)).toContain(standing.properties.id);
    const lagging = replay(...lists, lists[0]);
    expect(lagging.ids).toEqual(idsOf(...lists.at(-1)));
    expect(lagging.keys).toEqual(replay(lists[0]).keys);
  });

  test("in whatever order an event's messages arrive, each zone ends up with its newest", () => {
    const zones = ['FLZ151', 'FLZ251', 'FLZ052'];
    const segment = fc.record({
      action: fc.constantFrom('CON', 'EXA', 'CAN'),
      zones: fc.subarray(zones, { minLength: 1 }),
      arrival: fc.nat(2),
    });
    const property = fc.property(fc.array(segment, { maxLength: 8 }), (segments) => {
      const features = segments.map(({ action, zones: own }, index) =>
        hurricane({ vtec: `${action}.KTBW.HU.W.1014`, zones: own, sent: index - 10 }),
      );
      const { inEffect } = replay(
        ...[0, 1, 2].map((poll) => features.filter((_, index) => segments[index].arrival === poll)),
      );
      for (const zone of zones) {
        const newest = segments.findLastIndex((each) => each.zones.includes(zone));
        const holders = inEffect.filter((entry) => entry.zones.includes(`forecast/${zone}`));
        expect(holders.map(({ message }) => message.alert.id)).toEqual(
          newest < 0 || segments[newest].action === 'CAN' ? [] : idsOf(features[newest]),
        );
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
