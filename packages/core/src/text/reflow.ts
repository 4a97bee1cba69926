/** A piece of a bulletin with its line wrapping undone. */
export interface Block {
  /** A table keeps its line breaks and needs a fixed-width font. Figures have a line for each of `figureRows`. */
  kind: 'heading' | 'paragraph' | 'bullet' | 'table' | 'figures';
  /** The lead-in of a line like "HAZARD...60 mph wind gusts", without its dots or colon. */
  label?: string;
  text: string;
}

const BULLET = /^[*-]\s+/;
const RULE = /^[-=_*]{4,}$/;
const SECTION_END = /^(&&|\$\$)$/;
/** Routing lines such as "TORMFL", "WFUS52 KMFL 092048" and "000". */
const TELETYPE_CODE = /^([A-Z]{5}[A-Z\d]|[A-Z]{4}\d\d [A-Z]{4} \d{6}( [A-Z]{3})?|\d{3})$/;
const LABEL = /^([A-Z][A-Z\d /&-]{1,40}?)(?:\.\.\.|: )\s*(\S.*)$/;
const CAPITALS = /^[A-Z][^a-z]*$/;
/** A discussion's ".SYNOPSIS..." */
const TOPIC = /^\.([A-Z][^.]*)\.\.\.(.*)$/;
const COLUMNS = /\S {3,}\S/;

/** "Tampa Bay...8-12 ft" */
const FIGURE = /^(\S.*?)\s*\.{3,}\s*(\d+(?: ?(?:-|to) ?\d+)? (?:ft|feet))\.?$/;
/** "MINIMUM CENTRAL PRESSURE...944 MB" */
const DOTTED_FACT = /^[A-Z][A-Z\d ]+\.\.\.\S/;

/** The rows of a list of places and heights, or nothing if the text is not one. */
export function figureRows(text: string): [name: string, figure: string][] | undefined {
  const rows = text.split('\n').map((line) => FIGURE.exec(line));
  return rows.every((row) => !!row) ? rows.map(([, name, figure]) => [name!, figure!]) : undefined;
}

const isHeading = (line: string): boolean =>
  CAPITALS.test(line) && line.length < 40 && !/[.!,]\S*\s*\S/.test(line);

/** In a bulletin written all in capitals, dots are only commas. */
const hasLabel = (line: string): boolean => LABEL.test(line) && /[a-z]/.test(line);

function toBlock(lines: string[]): Block {
  if (lines.filter((line) => COLUMNS.test(line)).length > lines.length / 2) {
    return { kind: 'table', text: lines.join('\n') };
  }
  const trimmed = lines.map((line) => line.trim());
  if (trimmed.length > 1 && FIGURE.test(trimmed.at(-1)!) && !BULLET.test(trimmed[0]!)) {
    // A long name wraps, so a row ends only at its figure.
    const rows = trimmed.map((line) => line + (FIGURE.test(line) ? '\n' : ' '));
    return { kind: 'figures', text: rows.join('').trim() };
  }
  if (trimmed.length > 2 && trimmed.every((line) => DOTTED_FACT.test(line) && CAPITALS.test(line)))
    return { kind: 'paragraph', text: trimmed.join('\n') };
  const joined = trimmed.join(' ').replace(/\s+/g, ' ');
  const text = joined.replace(BULLET, '').replace(/^(?:\.\.\.|\*\*)\s*(.*?)\s*(?:\.\.\.|\*\*)?$/, '$1');
  if (joined.startsWith('* ') && isHeading(text))
    return { kind: 'heading', text: text.replace(/[:.]+$/, '') };
  const kind = joined.startsWith('- ') ? 'bullet' : 'paragraph';
  const [, label, rest] = (hasLabel(text) && LABEL.exec(text)) || [];
  return label && rest ? { kind, label, text: rest } : { kind, text };
}

/** Undoes the hard wrapping of weather service and hurricane center text. No word is changed. */
export function reflow(bulletin: string): Block[] {
  const blocks: Block[] = [];
  let open: string[] = [];
  /** Stars that follow "is in effect for..." with no empty line are a list. Elsewhere they only open a paragraph. */
  let isListing = false;
  function close(): void {
    if (open.length) blocks.push(toBlock(open));
    open = [];
  }
  function head(text: string): void {
    close();
    blocks.push({ kind: 'heading', text });
  }

  const lines = bulletin.split(/\r*\n/).map((line) => line.trimEnd());
  lines.forEach((raw, index) => {
    const line = raw.trim();
    const [, topic, afterTopic] = TOPIC.exec(line) ?? [];
    const isCode = !blocks.length && !open.length && index < lines.length - 1 && TELETYPE_CODE.test(line);
    if (!line) isListing = false;
    if (!line || isCode || RULE.test(line) || SECTION_END.test(line)) return close();
    if (RULE.test(lines[index + 1]?.trim() ?? '') && isHeading(line)) return head(line);
    if (topic) {
      head(topic.trim());
      if (afterTopic?.trim()) open.push(afterTopic);
      return;
    }
    const isNextHeadline = line.startsWith('...') && open.at(-1)?.endsWith('...');
    isListing ||= line.startsWith('* ') && /^[^*-].*[a-z]\.\.\.$/.test(open.join(' ').trim());
    if (BULLET.test(line) || isNextHeadline || (hasLabel(line) && /[.!]$/.test(open.at(-1) ?? ''))) close();
    open.push(isListing ? line.replace(/^\* /, '- ') : raw);
    if (/^\* [^a-z]+:$/.test(line)) close();
  });
  close();
  return blocks.filter(({ text }) => text);
}

/** The same as plain text, one block a line, for reading aloud or a page with no styling. */
export function plainText(blocks: Block[]): string {
  return blocks.map(({ label, text }) => (label ? `${label}: ${text}` : text)).join('\n');
}
