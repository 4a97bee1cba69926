import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withAction } from './order.ts';
import { confirms, safeguardsFor } from './safeguards.ts';
import { Target } from './target.ts';
import { line, paragraphs } from './text.ts';
import { UpdateContent } from './update.ts';
import { differencesBetween, untouchedFields } from './version.ts';

const messageOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('text', () => {
  test('a paste from Word arrives whole', () => {
    const pasted = '\ufeff“Cuidado” – mare\u0301a alta 🌀👨‍👩‍👧\r\n\r\n\uf0b7\tAgua\vPilas <b>&amp;</b>\0\r\n';
    expect(paragraphs(200).parse(pasted)).toBe('“Cuidado” – maréa alta 🌀👨‍👩‍👧\n\n•\tAgua\nPilas <b>&amp;</b>');
    expect(line(50).parse(' Storm\r\n  update\u00a0')).toBe('Storm update');
  });

  test("a terminal's colours and links leave nothing behind, nor do marks that turn text round", () => {
    const pasted =
      '\x1b[1;31mBring ID\x1b[0m [2 kinds] \x1b]8;;https://a.example\x1b\\to\x1b]8;;\x07 \u202eexit 5';
    expect(line(50).parse(pasted)).toBe('Bring ID [2 kinds] to exit 5');
  });

  test('an emoji counts once, and invisible characters count as nothing', () => {
    expect(line(3).parse('🌀🌀🌀')).toBe('🌀🌀🌀');
    expect(messageOf(line(3), '🌀🌀🌀🌀')).toBe('Shorten it to 3 characters.');
    expect(messageOf(line(3, 'Write it.'), ' \u200b\n')).toBe('Write it.');
  });

  test('the server finds nothing more to clean in what the form has cleaned', () => {
    const text = fc.string({
      unit: fc.oneof(
        fc.constantFrom('\r', '\n', '\v', '\0', '\u0301', '\u200b', ' ', 'e'),
        fc.string({ unit: 'binary', maxLength: 1 }),
      ),
    });
    for (const schema of [line(500), paragraphs(500)]) {
      fc.assert(
        fc.property(text, (typed) => schema.parse(schema.parse(typed)) === schema.parse(typed)),
        { seed: 6 },
      );
    }
  });

  test('half a translation is refused', () => {
    const content = { en: { title: 'A', body: 'B' }, es: { title: 'C', body: '' }, severity: 'minor' };
    expect(UpdateContent.safeParse(content).error.issues[0].path).toEqual(['es', 'body']);
  });
});

describe('targets', () => {
  const drawn = (...corners) => ({ kind: 'polygon', corners: corners.map(([lat, lon]) => ({ lat, lon })) });

  test.each([
    [undefined, 'Choose the state, counties or a drawn area.'],
    [{}, 'Choose the state, counties or a drawn area.'],
    [{ kind: 'counties', counties: [] }, 'Choose at least one county.'],
    [drawn(), 'Draw at least three corners on the map.'],
    [drawn([27, -82], [28, -82], [29, -82]), 'The outline encloses nothing. Draw a wider one.'],
    [
      drawn([27, -82], [28, -81], [27, -81], [28, -82]),
      'The outline crosses itself. Move or remove a corner.',
    ],
    [drawn([27, -82], [27, -81], [28, -81], [28, -81]), undefined],
  ])('%j gives: %s', (target, message) => expect(messageOf(Target, target)).toBe(message));
});

describe('safeguards', () => {
  const routine = { kind: 'update', isPushed: true, isExtreme: false, isStatewide: false };

  test.each([
    [{}, 'critical', null, false],
    [{}, 'all', null, true],
    [{ isExtreme: true }, 'off', 'LIVE EXTREME', false],
    [{ isStatewide: true }, 'critical', 'LIVE STATEWIDE', true],
    [{ kind: 'correction', isExtreme: true, isStatewide: true }, 'critical', 'LIVE EXTREME STATEWIDE', true],
    [{ isPushed: false, isStatewide: true }, 'all', null, false],
    [{ kind: 'retraction', isExtreme: true }, 'all', null, false],
    [{ kind: 'order' }, 'critical', 'LIVE EVACUATE', true],
    [{ kind: 'lifting' }, 'off', 'LIVE LIFT ORDER', false],
  ])('%j under %s takes %s, approver %s', (stakes, policy, phrase, needsApprover) => {
    expect(safeguardsFor({ ...routine, ...stakes }, 'live', policy)).toEqual({ phrase, needsApprover });
  });

  test("a drill's phrase does not confirm a live push", () => {
    const [drill, live] = ['drill', 'live'].map(
      (mode) => safeguardsFor({ ...routine, isExtreme: true }, mode, 'off').phrase,
    );
    expect(confirms(drill, live)).toBe(false);
    expect(confirms(' live  extreme ', live)).toBe(true);
  });
});

test("a correction replaces what a group was told, keeps the deadline, and ends the message's doubt", () => {
  const deadline = '2024-10-10T00:00:00.000Z';
  const directives = [
    { action: 'mandatory', zone: 'A', deadline },
    { action: 'voluntary', zone: 'B' },
    { action: 'mandatory', isDoubtful: true },
  ];
  expect(withAction({ directives, isIncident: false }, { zone: 'B' }, 'mandatory').directives).toEqual([
    directives[0],
    { action: 'mandatory', zone: 'B', deadline },
  ]);
});

describe('versions', () => {
  test('two differ exactly when they hold other facts, in whatever order', () => {
    const fact = fc.record({ label: fc.constantFrom('a', 'b'), text: fc.constantFrom('x', 'y', 'x,y') });
    const sorted = (facts) => facts.map(({ label, text }) => `${label} ${text}`).sort();
    fc.assert(
      fc.property(fc.array(fact, { maxLength: 3 }), fc.array(fact, { maxLength: 3 }), (was, now) => {
        expect(differencesBetween(was, was.toReversed())).toEqual([]);
        expect(differencesBetween(was, now).length === 0).toBe(
          sorted(was).join('|') === sorted(now).join('|'),
        );
      }),
      { seed: 19, numRuns: 300 },
    );
  });

  test("going on takes a colleague's text only into the fields that were left alone", () => {
    const version = (texts) => Object.entries(texts).map(([field, text]) => ({ label: field, field, text }));
    const differences = differencesBetween(
      version({ title: 'Old', body: 'Old', note: 'Old' }),
      version({ title: 'Theirs', body: 'Theirs', spanish: 'Suyo' }),
    );
    const typed = { title: 'Old', body: 'Mine', note: 'Old', spanish: '' };
    expect(untouchedFields(differences, (field) => typed[field])).toEqual([
      { field: 'title', text: 'Theirs' },
      { field: 'spanish', text: 'Suyo' },
      { field: 'note', text: '' },
    ]);
  });
});
