import { WebAddress } from '@storm/core/feeds/item';
import type { Station } from '@storm/core/radio/station';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const MOST_BYTES = 256 * 1024;

/** Each column with the headings it may have, compared without case, spaces or punctuation. */
const HEADINGS = {
  callSign: ['callsign', 'call'],
  mhz: ['mhz', 'frequency', 'frequencymhz'],
  city: ['city'],
  lat: ['lat', 'latitude', 'citylat'],
  lon: ['lon', 'longitude', 'citylon'],
  parent: ['parent'],
  stream: ['stream', 'streams', 'streamurl'],
};
type Column = keyof typeof HEADINGS;
const COLUMNS = Object.keys(HEADINGS) as Column[];

/** Spreadsheets write a decimal comma in some languages, and people add the unit. */
function decimal(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a number from ${min} to ${max}`;
  return z
    .string()
    .transform((text) =>
      Number(
        text
          .replace(',', '.')
          .replace('−', '-')
          .replace(/\s*(FM|MHz|°)$/i, '') || NaN,
      ),
    )
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }));
}

const callSign = z.string().transform((text) => text.toUpperCase().replace(/[-\s]FM$/, ''));

const Row = z.object({
  callSign: callSign.refine((text) => /^[A-Z\d-]{3,12}$/.test(text), 'must be a call sign such as WUSF'),
  mhz: decimal(87, 108),
  city: z
    .string()
    .min(1, 'is empty')
    .refine((text) => !text.includes('\uFFFD'), 'is not UTF-8: save the file as "CSV UTF-8"'),
  lat: decimal(23, 32),
  lon: decimal(-89, -79),
  parent: callSign,
  stream: z
    .string()
    .transform((text) => text.split(/\s+/).filter(Boolean))
    .refine((urls) => urls.every((url) => WebAddress.safeParse(url).success), 'must be an http(s) address'),
});
type Row = z.infer<typeof Row> & { line: number };

interface Line {
  record: string[];
  info: { lines: number };
}

const positionOf = (column: Column, { record }: Line): number =>
  record.findIndex((cell) => HEADINGS[column].includes(cell.toLowerCase().replace(/[^a-z]/g, '')));

/** The heading row, which may stand under a title, tells which separator the file uses. */
function splitTable(file: Buffer): { heading: Line; lines: Line[] } {
  let problem = 'no row has the heading "Call sign"';
  for (const delimiter of [',', ';', '\t', '|']) {
    try {
      const record_delimiter = ['\r\n', '\n', '\r'];
      const options = {
        delimiter,
        record_delimiter,
        bom: true,
        info: true,
        relax_column_count: true,
        relax_quotes: true,
      };
      const all = parse(file, options) as unknown as Line[];
      const at = all.findIndex((line) => positionOf('callSign', line) >= 0);
      if (at >= 0) return { heading: all[at]!, lines: all.slice(at + 1) };
    } catch (error) {
      problem = (error as Error).message;
    }
  }
  throw new Error(problem);
}

function readRows(file: Buffer): Row[] {
  const { heading, lines } = splitTable(file);
  const missing = COLUMNS.find((column) => positionOf(column, heading) < 0);
  if (missing) throw new Error(`row ${heading.info.lines} has no "${missing}" column`);
  return lines
    .filter(({ record }) => record.some((cell) => cell.trim()))
    .map(({ record, info: { lines: line } }) => {
      const cells = Object.fromEntries(
        COLUMNS.map((column) => [column, record[positionOf(column, heading)]?.trim() ?? '']),
      );
      const result = Row.safeParse(cells);
      if (result.success) return { ...result.data, line };
      const { path, message } = result.error.issues[0]!;
      const column = path[0] as Column;
      throw new Error(
        `row ${line}: ${heading.record[positionOf(column, heading)]?.trim()} "${cells[column]}" ${message}`,
      );
    });
}

/** A translator may be fed by a repeater, so parents are followed to the end. */
function partnerOf(row: Row, rows: Map<string, Row>): Row {
  let partner = row;
  for (let steps = 0; partner.parent; steps++) {
    const parent = rows.get(partner.parent);
    if (!parent) throw new Error(`row ${partner.line}: the parent ${partner.parent} is not in the table`);
    if (steps > rows.size) throw new Error(`row ${row.line}: its parents lead in a circle`);
    partner = parent;
  }
  if (!partner.stream.length)
    throw new Error(`row ${partner.line}: ${partner.callSign} needs a stream or a parent`);
  return partner;
}

/** Reads the table as a spreadsheet saves it, or throws the row and the cause. */
export function readStationTable(file: Buffer): Station[] {
  if (file.length > MOST_BYTES) throw new Error(`it is over ${MOST_BYTES / 1024} kB`);
  const rows = new Map<string, Row>();
  for (const row of readRows(file)) {
    const earlier = rows.get(row.callSign);
    if (earlier) throw new Error(`row ${row.line}: ${row.callSign} is already in row ${earlier.line}`);
    rows.set(row.callSign, row);
  }
  if (!rows.size) throw new Error('it lists no station');
  return [...rows.values()].map((row) => {
    const partner = partnerOf(row, rows);
    const [streamUrl, ...spareStreamUrls] = partner.stream;
    return {
      id: row.callSign.toLowerCase(),
      callSign: row.callSign,
      city: row.city,
      lat: row.lat,
      lon: row.lon,
      frequencyMhz: row.mhz,
      streamUrl: streamUrl!,
      spareStreamUrls,
      isRepeater: partner !== row,
      parentId: partner === row ? null : partner.callSign.toLowerCase(),
    };
  });
}
