import { plainText, reflow } from '../text/reflow.ts';

/** A hard-wrapped bulletin as a feed item's body: whole paragraphs with an empty line between them. */
export function readableBulletin(bulletin: string): string {
  return reflow(bulletin)
    .map((block) => (block.kind === 'bullet' ? '• ' : '') + plainText([block]))
    .join('\n\n');
}
