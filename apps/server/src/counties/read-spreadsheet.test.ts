import { expect, test } from 'vitest';
import { readSpreadsheet } from './read-spreadsheet.ts';

const read = (file, known = []) =>
  readSpreadsheet(Buffer.from(file), new Map(known.map((contacts) => [contacts.county, contacts])));

const PLAIN = 'County,Phone,Re-entry rules\nSt. Johns,904-555-0110,"ID, or un pase de señal"\n';

test.each([
  ['plain', PLAIN],
  ['with a byte order mark and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
  ['in Windows-1252', Buffer.from(PLAIN, 'latin1')],
  [
    "as Excel's Unicode text",
    Buffer.from(
      '\ufeffCounty\tPhone\tRe-entry rules\rSt. Johns\t904-555-0110\tID, or un pase de señal',
      'utf16le',
    ),
  ],
  [
    'with semicolons under a title',
    'sep=;\nContacts, 2025;;\n;;\nCOUNTY ;phone;Reentry rules\nSaint Johns County;(904) 555-0110;ID, or un pase de señal\n;;\n',
  ],
  [
    'with a code and a number',
    'FIPS,Re-entry rules,Phone,Website\n12109,"ID, or un pase de señal",9045550110.0,N/A',
  ],
  [
    "with a terminal's colours",
    PLAIN.replace(/County|St. Johns|904-555-0110|un pase/g, '\x1b[31m$&\x1b[0m\x07'),
  ],
  ['with the number kept as text', PLAIN.replace('904-555-0110', '"=""19045550110"""')],
])('a sheet saved %s reads the same', (_, file) => {
  expect(read(file).changes).toMatchObject([
    {
      entry: {
        county: 'St. Johns',
        phone: '904-555-0110',
        website: '',
        reentryRules: 'ID, or un pase de señal',
      },
    },
  ]);
});

test.each([
  ['County,Phone\nLee,9.04555E+09', /^Line 2, Phone “9.04555E\+09”: Format the column as text/],
  [
    'County,Phone\nLee,555-0110\n\nLeee,311',
    /^Line 2, Phone .* area code.* Line 4: “Leee” is not a Florida county/,
  ],
  ['County,Phone\nLee,311\nLee,211', /^Line 3 gives Lee again/],
  ['County,Re-entry rules\nLee,Bring ID, and a pass', /^Line 2 has more cells/],
  ['County,Re-entry rules\nLee,"Bring ID\nBay,None needed', /^Line 2 has a quotation mark/],
  ['County,Phone,Telephone\nLee,311,211', /two columns/],
  ['PK\u0003\u0004', /Save the sheet as CSV/],
  ['', /No line names the columns/],
])('%j is refused', (file, message) => {
  expect(() => read(file)).toThrow(message);
});

test('a blank cell keeps what is known, and what is left out is named', () => {
  const known = [
    { county: 'Lee', phone: '311' },
    { county: 'Bay', phone: '211' },
  ];
  expect(
    read('County,Phone,Website,Director\nLee,,example.gov,Kim\nBay,211,,\nChecked in May,,,', known),
  ).toMatchObject({
    changes: [
      { entry: { county: 'Lee', phone: '311', website: 'https://example.gov' }, changed: ['website'] },
    ],
    unchanged: 1,
    leftOut: ['The column “Director”.', 'Line 4: “Checked in May”.'],
  });
});
