export type Ticket = [id: string, place: number, part: number];

export interface BatchTickets {
  noticeId: number;
  tickets: Ticket[];
}

/** One line of a row. Thousands wait for their transaction, and the collector moves one string faster than a list. */
export const packTickets = (batch: BatchTickets): string => JSON.stringify(batch);

export const ticketsIn = (lines: string): BatchTickets[] => lines.split('\n').map((line) => JSON.parse(line));
