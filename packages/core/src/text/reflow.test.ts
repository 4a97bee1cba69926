import { expect, test } from 'vitest';
import { actionsOf } from '../alerts/actions.ts';
import { figureRows, reflow } from './reflow.ts';

test('a warning loses its teletype code and its line breaks, and keeps its labels', () => {
  const text =
    'TORMFL\n\n...A WARNING REMAINS\nIN EFFECT...\n\n* At 447 PM EDT, a storm was\n  near town.\n\nHAZARD...Hail.\nSOURCE...Radar\nindicated.\n\n$$';
  expect(reflow(text)).toEqual([
    { kind: 'paragraph', text: 'A WARNING REMAINS IN EFFECT' },
    { kind: 'paragraph', text: 'At 447 PM EDT, a storm was near town.' },
    { kind: 'paragraph', label: 'HAZARD', text: 'Hail.' },
    { kind: 'paragraph', label: 'SOURCE', text: 'Radar indicated.' },
  ]);
});

test('underlined, starred and dotted headings are found, and columns keep their lines', () => {
  const table = 'TPA   88   75\nFMY   90   74';
  expect(
    reflow(`OVERVIEW\r\n--------\r\n* WIND:\r\nStrong.\r\n\r\n.MARINE...\r\nRough.\r\n&&\r\n${table}`),
  ).toEqual([
    { kind: 'heading', text: 'OVERVIEW' },
    { kind: 'heading', text: 'WIND' },
    { kind: 'paragraph', text: 'Strong.' },
    { kind: 'heading', text: 'MARINE' },
    { kind: 'paragraph', text: 'Rough.' },
    { kind: 'table', text: table },
  ]);
});

test('a message of one word is not taken for a code', () => {
  expect(reflow('DANGER')).toEqual([{ kind: 'paragraph', text: 'DANGER' }]);
});

test("a tropical warning's actions are its ACT lines, under their threats", () => {
  const description = '* WIND\n- PLAN: Plan.\n- ACT: Shelter\nnow.\n\n* STORM SURGE\n- ACT: Move up.';
  expect(actionsOf({ headline: '', description, instruction: null })).toEqual([
    { kind: 'paragraph', label: 'WIND', text: 'Shelter now.' },
    { kind: 'paragraph', label: 'STORM SURGE', text: 'Move up.' },
  ]);
});

test('surge heights keep a row each, also where a name wraps', () => {
  const [block] = reflow(
    'Tampa Bay...8-12 ft\nAnclote River, FL to\nAnna Maria Island, FL...8 to 12 ft\nDry Tortugas...2-4 ft',
  );
  expect(block.kind).toBe('figures');
  expect(figureRows(block.text)).toEqual([
    ['Tampa Bay', '8-12 ft'],
    ['Anclote River, FL to Anna Maria Island, FL', '8 to 12 ft'],
    ['Dry Tortugas', '2-4 ft'],
  ]);
});

test("an advisory's headlines are parted, and its summary keeps its lines", () => {
  const summary = 'LOCATION...26.3N 84.0W\nWINDS...130 MPH\nPRESSURE...944 MB';
  expect(
    reflow(`...GROWING IN\nSIZE...\n...SURGE EXPECTED...\n\n${summary}`).map(({ text }) => text),
  ).toEqual(['GROWING IN SIZE', 'SURGE EXPECTED', summary]);
});

test('the coasts under a warning are a list', () => {
  const blocks = reflow(
    'A Hurricane Watch is in effect for...\n* Dry Tortugas\n* The coast from\nFlamingo\n\n* At noon, it moved.',
  );
  expect(blocks.map(({ kind, text }) => `${kind}: ${text}`)).toEqual([
    'paragraph: A Hurricane Watch is in effect for...',
    'bullet: Dry Tortugas',
    'bullet: The coast from Flamingo',
    'paragraph: At noon, it moved.',
  ]);
});
