// Counties' contacts from a CSV file, as spreadsheets save one.
import { isUtf8 } from 'node:buffer';
import { stripVTControlCharacters } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import {
  CONTACT_FIELDS,
  CONTACT_LABELS,
  ContactsEntry,
  toEntry,
  type ImportPreview,
} from '@storm/core/console/county';
import { tidy } from '@storm/core/console/text';
import type { CountyContacts } from '@storm/core/county/contacts';
import { countyByFips, countyNamed } from '@storm/florida/counties';
import { CsvError, parse } from 'csv-parse/sync';
import { HttpError } from '../runtime/http/errors.ts';

type Column = keyof ContactsEntry;

interface Row {
  line: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_PROBLEMS_NAMED = 8;

/** Against a heading's letters alone, in lower case. */
const HEADINGS: Record<Column, RegExp> = {
  county: /^(county|countyname|countyfips|fips)$/,
  phone: /^(emergency|emergencymanagement|main)?(tele)?phone(number)?$/,
  website: /^(emergency)?(website|page|webpage|url)$/,
  transportPhone: /^transport(ation)?(phone|line)(number)?$/,
  registryPhone: /^(specialneeds)?registryphone(number)?$/,
  registryUrl: /^(specialneeds)?registry(website|page|url)$/,
  reentryRules: /^reentry(rules)?$/,
};

function columnOf(heading: string): Column | undefined {
  const letters = heading.toLowerCase().replace(/[^a-z]/g, '');
  return (Object.keys(HEADINGS) as Column[]).find((column) => HEADINGS[column].test(letters));
}

const isHeader = ({ cells }: Row): boolean =>
  cells.some((cell) => columnOf(cell) === 'county') &&
  new Set(cells.flatMap((cell) => columnOf(cell) ?? [])).size > 1;

const refusal = (message: string): HttpError =>
  new HttpError(400, 'invalid_file', `${message} Nothing was imported.`);

/** Without the marks by which a spreadsheet keeps a number as text, and blank for the ways of writing "none". */
const bare = (cell: string): string =>
  tidy(cell)
    .replace(/^="(.*)"$|^'(?=[\d+(])/s, '$1')
    .replace(/^(\d+)[.,]0+$/, '$1')
    .replace(/^(#?n\/?a|none|null|unknown|tbd|\p{Pd}+)$/iu, '');

/** The rows from the header on. Whichever delimiter gives a header is the file's, so titles may stand above it. */
function tableIn(text: string): Row[] {
  for (const delimiter of DELIMITERS) {
    const rows: Row[] = [];
    let [line, failure]: [number, CsvError?] = [1];
    try {
      parse(text.replace(/\r\n?/g, '\n'), {
        delimiter,
        ltrim: delimiter !== '\t',
        relax_column_count: true,
        relax_quotes: true,
        on_record(cells: string[], { lines }) {
          rows.push({ line, cells: cells.map(bare) });
          line = lines + 1;
          return null;
        },
      });
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      failure = error;
    }
    if (!rows.some(isHeader)) continue;
    if (failure) throw refusal(`Line ${line} has a quotation mark that is not closed.`);
    return rows.slice(rows.findIndex(isHeader));
  }
  throw refusal(
    `No line names the columns. Save the sheet as CSV, with a column County and any of ${Object.values(CONTACT_LABELS).join(', ')}.`,
  );
}

function columnsIn({ line, cells }: Row): (Column | undefined)[] {
  const columns = cells.map(columnOf);
  // A name and a FIPS code may both be there, and the first is enough.
  const twice = columns.findIndex(
    (column, at) => column && column !== 'county' && columns.indexOf(column) < at,
  );
  if (twice >= 0) throw refusal(`Line ${line} has two columns for “${cells[twice]}”.`);
  return columns;
}

/** The cells of a row that are filled, checked and tidied. What is wrong with it goes to `problems`. */
function readRow(
  { line, cells }: Row,
  columns: (Column | undefined)[],
  problems: string[],
): Partial<ContactsEntry> {
  const written = cells[columns.indexOf('county')] ?? '';
  const county = (countyNamed(written.replace(/,?\s+(FL|Florida)$/i, '')) ?? countyByFips(written))?.name;
  if (!county)
    problems.push(
      `Line ${line}: ${written ? `“${written}” is not a Florida county` : 'the county is blank'}.`,
    );
  if (cells.slice(columns.length).some(Boolean))
    problems.push(`Line ${line} has more cells than there are columns. Put text that has commas in quotes.`);

  const entry: Partial<ContactsEntry> = { county };
  for (const field of CONTACT_FIELDS) {
    const cell = cells[columns.indexOf(field)];
    if (!cell) continue;
    const { data, error } = ContactsEntry.shape[field].safeParse(cell);
    const advice = /^\d[.,]\d+e\+?\d+$/i.test(cell)
      ? 'Format the column as text.'
      : error?.issues[0]!.message;
    if (error) problems.push(`Line ${line}, ${CONTACT_LABELS[field]} “${cell.slice(0, 40)}”: ${advice}`);
    else entry[field] = data;
  }
  return entry;
}

/** What a file would change in `known`. One bad cell refuses it whole, with every problem's line. */
export function readSpreadsheet(bytes: Buffer, known: ReadonlyMap<string, CountyContacts>): ImportPreview {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  // Before it is split, since a colour's code can hold a semicolon.
  const [header, ...rows] = tableIn(stripVTControlCharacters(text));
  const columns = columnsIn(header!);
  const leftOut = header!.cells.flatMap((cell, at) => (cell && !columns[at] ? `The column “${cell}”.` : []));
  const problems: string[] = [];
  const given = new Map<string, Partial<ContactsEntry>>();

  for (const row of rows) {
    const filled = row.cells.filter(Boolean);
    if (!filled.length || isHeader(row)) continue;
    if (filled.length === 1 && row.cells[0]) {
      // A note under the table, or a county with nothing filled in.
      if (!countyNamed(filled[0]!)) leftOut.push(`Line ${row.line}: “${filled[0]!.slice(0, 60)}”.`);
      continue;
    }
    const entry = readRow(row, columns, problems);
    if (!entry.county) continue;
    const earlier = given.get(entry.county);
    if (CONTACT_FIELDS.some((field) => earlier?.[field] && entry[field] && earlier[field] !== entry[field]))
      problems.push(`Line ${row.line} gives ${entry.county} again, with other values.`);
    given.set(entry.county, { ...earlier, ...entry });
  }
  const more =
    problems.length > MOST_PROBLEMS_NAMED ? ` And ${problems.length - MOST_PROBLEMS_NAMED} more.` : '';
  if (problems.length) throw refusal(problems.slice(0, MOST_PROBLEMS_NAMED).join(' ') + more);
  if (!given.size) throw refusal('No county has any contacts under the header.');

  const changes = [...given].flatMap(([county, filled]) => {
    const before = toEntry(county, known.get(county));
    const entry = { ...before, ...filled };
    const changed = CONTACT_FIELDS.filter((field) => entry[field] !== before[field]);
    return changed.length ? { entry, changed } : [];
  });
  return { changes, unchanged: given.size - changes.length, leftOut };
}
