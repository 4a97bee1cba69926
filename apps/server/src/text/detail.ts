// How a page is kept small.

/** How much a page says. A busy day gets the same headings with shorter quotes and lists. */
export interface Detail {
  orderCharacters: number;
  mostOrders: number;
  quoteCharacters: number;
  mostAlerts: number;
  /** Of the shelters with room, and of the routes. */
  mostWays: number;
  /** Of the forecast. With none, its section goes. */
  mostDays: number;
  mostWaterLines: number;
  /** The storm center's. */
  mostUpdates: number;
  updateCharacters: number;
}

/** Tried in turn until the page fits. A county's words go last, since the answer can be to read them. */
// prettier-ignore
export const DETAILS: Detail[] = [
  { orderCharacters: 2000, mostOrders: 3, quoteCharacters: 420, mostAlerts: 12, mostWays: 3, mostDays: 4, mostWaterLines: 4, mostUpdates: 3, updateCharacters: 600 },
  { orderCharacters: 2000, mostOrders: 2, quoteCharacters: 160, mostAlerts: 12, mostWays: 3, mostDays: 2, mostWaterLines: 3, mostUpdates: 2, updateCharacters: 340 },
  { orderCharacters: 2000, mostOrders: 2, quoteCharacters: 0,   mostAlerts: 8,  mostWays: 2, mostDays: 1, mostWaterLines: 2, mostUpdates: 1, updateCharacters: 340 },
  { orderCharacters: 1200, mostOrders: 2, quoteCharacters: 0,   mostAlerts: 5,  mostWays: 1, mostDays: 0, mostWaterLines: 1, mostUpdates: 1, updateCharacters: 200 },
  { orderCharacters: 600,  mostOrders: 2, quoteCharacters: 0,   mostAlerts: 4,  mostWays: 1, mostDays: 0, mostWaterLines: 1, mostUpdates: 1, updateCharacters: 120 },
  { orderCharacters: 300,  mostOrders: 1, quoteCharacters: 0,   mostAlerts: 3,  mostWays: 1, mostDays: 0, mostWaterLines: 0, mostUpdates: 1, updateCharacters: 0 },
];

export const clip = (text: string, most: number): string =>
  text.length > most ? `${text.slice(0, most).replace(/\s\S*$/, '')}…` : text;

/** For a name or a remark that came from outside. */
export const short = (text: string): string => clip(text, 120);

/** Each with its full stop, and without those that are absent. */
export function sentences(...lines: (string | false | null | undefined)[]): string {
  return lines.flatMap((line) => (line ? line.replace(/(?<![.…!?])$/, '.') : [])).join(' ');
}
