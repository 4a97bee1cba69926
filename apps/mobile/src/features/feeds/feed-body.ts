import { figureRows, type Block } from '@storm/core/text/reflow';

const BULLET = /^• /;
const HAS_COLUMNS = /\S {3,}\S/;
const HEADING = /^[A-Z][A-Z\d /&-]{2,50}:?$/;
const PREVIEW_CHARACTERS = 240;

function kindOf(text: string): Block['kind'] {
  if (figureRows(text)) return 'figures';
  if (HAS_COLUMNS.test(text) && text.includes('\n')) return 'table';
  if (BULLET.test(text)) return 'bullet';
  return HEADING.test(text) ? 'heading' : 'paragraph';
}

/** The server has already undone a bulletin's wrapping, so a line break that is left is its writer's. */
export function blocksOf(body: string): Block[] {
  return body.split(/\n{2,}/).map((text) => ({ kind: kindOf(text), text: text.replace(BULLET, '') }));
}

/** A bulletin opens with its letterhead, so the preview starts at the first real sentence. */
export function previewOf(body: string): string {
  const start = blocksOf(body).find(
    ({ text }) => /[a-z][.!?](\s|$)/.test(text) && !/^\W*(Issued|Updated) at/.test(text),
  );
  return (start?.text ?? body).replace(/\s+/g, ' ').slice(0, PREVIEW_CHARACTERS);
}
