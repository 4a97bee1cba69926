import { plainText, reflow } from '../text/reflow.ts';

/** A hard-wrapped bulletin as a feed item's body: whole paragraphs with an empty line between them. */
export function readableBulletin(bulletin: string): string {
  return reflow(bulletin)
    .map((block) => (block.kind === 'bullet' ? '• ' : '') + plainText([block]))
    .join('\n\n');
}

/** After the routing lines and the letterhead. Further down, dots open the title of a section. */
const OPENING_PARAGRAPHS = 6;

/** The "...HEADLINES..." or "**HEADLINES**" that open a bulletin, as sentences. */
export function headlineOf(bulletin: string): string | undefined {
  const headline = bulletin
    .split(/\r*\n\s*\n/, OPENING_PARAGRAPHS)
    .map((paragraph) => paragraph.trim())
    .find((paragraph) => /^(\.\.\.|\*\*)\s*[A-Z]/.test(paragraph));
  const lines = headline?.split(/(?<=\.\.\.|\*\*)\s*\n\s*(?=\.\.\.|\*\*)/);
  return lines?.map((line) => `${line.replace(/^[.*\s]+|[.*\s]+$/g, '').replace(/\s+/g, ' ')}.`).join(' ');
}
