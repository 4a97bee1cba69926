// The wordings here are model-written. No real road event was available.
import { expect, test } from 'vitest';
import { kindOf } from './event-kind.ts';

test.each([
  'All northbound lanes closed due to flooding',
  'Both lanes closed, bridge washed out',
  'Road closed due to flooding. Detour at the Exit 5 ramp',
  'Skyway closed from the toll plaza to Exit 17',
  'All 3 lanes are currently blocked near the rest area.',
  'Off-ramp closed. Road closed due to flooding.',
  'Crash on I-75 North past the Exit 5 ramp. All lanes closed.',
  'All lanes of the bridge are closed.',
  'All lanes of I-75 closed.',
  'Sunshine Skyway closed in both directions.',
  'Left lane closed earlier, now the road is impassable.',
])('"%s" is a closure, whatever its type', (words) => {
  expect(['closure', 'weather'].map((type) => kindOf(type, words))).toEqual(['closure', 'closure']);
});

test.each([
  'Right lane closed.',
  'Crash at Exit 5 with the right lane closed for cleanup.',
  'Road work. Left lane of the bridge closed.',
  'Both left lanes closed due to a crash.',
  'All express lanes closed.',
  'Closure of the right lane.',
  'I-75 North at the Exit 5 off-ramp closed due to flooding.',
  'Ramp to Exit 5 closed for repairs.',
  'I-4 West, ramp to Exit 72. All lanes closed.',
  'Rest area closed for cleaning.',
])('"%s" is no closure, whatever its type', (words) => {
  expect(['closure', 'crash'].map((type) => kindOf(type, words))).toEqual(['other', 'crash']);
});

test('the type decides when the words do not', () => {
  const types = ['closure', 'lane closure', 'weather'];
  expect(types.map((type) => kindOf(type, 'Flooding near the toll plaza.'))).toEqual([
    'closure',
    'other',
    'other',
  ]);
});
