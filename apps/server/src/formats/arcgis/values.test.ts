import { expect, test } from 'vitest';
import { yesOrNo } from './values.ts';

test.each([
  [true, ['Yes', 'Y', 'TRUE', '1', 'Yes - cats and dogs', 'COHABIT', 'ONSITE']],
  [false, ['No', 'N', 'NONE', '0', 'No pets', 'Not allowed', 'Service animals only', 'OFFSITE']],
  [undefined, [undefined, 'UNK', 'Unknown', 'N/A', 'TBD', 'Call ahead', '10']],
])('a flag is %s for %j', (flag, texts) => {
  expect(texts.map(yesOrNo)).toEqual(texts.map(() => flag));
});
