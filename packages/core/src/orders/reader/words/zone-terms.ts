// Whether a letter, number or word is a zone where it stands: Zone A against "a shelter", Zone I against "I urge".
import { JOINTS, MODALS, ORDER_NOUNS, type Kind, type Kinds } from './kinds.ts';
import { entryAt } from './lexicon.ts';
import { timeAt } from './times.ts';
import { BULLET, HYPHEN, type Token } from './tokens.ts';
import { zoneNameAt, zonesUpTo, type ZoneList, type ZoneName } from './zone-names.ts';

export interface ZoneTerm {
  kind: 'zone';
  zones: string[];
  isBare: boolean;
  end: number;
}

/** Where a name would start, and what has come before it. */
export interface Position {
  tokens: readonly Token[];
  start: number;
  before: Kind;
  /** What the last zone was named by, while its list is still going on. */
  list: 'letters' | 'numbers' | undefined;
}

/** What a name can be followed by, and the article "a" cannot. */
const AFTER_NAME: Kinds = [
  ...JOINTS,
  ...MODALS,
  ...([
    'stop',
    'open',
    'close',
    'question',
    'zoneWord',
    'levelWord',
    'be',
    'was',
    'remain',
    'leave',
    'lift',
  ] as const),
  ...(['not', 'noLonger', 'only', 'also', 'now', 'by', 'starting', 'for', 'in', 'to'] as const),
  ...(['except', 'including', 'because'] as const),
];
/** Nouns and adjectives that the vocabulary has among those. */
const AFTER_ARTICLE = /^(good|deadline|suggested|requested|lift|cancellation|beginning)$/;
/** What a letter with no "Zone" can follow, unlike the one in "Plan B" or "Building C". */
const BEFORE_BARE_NAME: Kinds = [
  ...JOINTS,
  ...ORDER_NOUNS,
  ...(['stop', 'open', 'for', 'in', 'to', 'except', 'including', 'not', 'all', 'whole', 'article'] as const),
  ...(['leave', 'lift', 'cover', 'add', 'zone', 'be', 'from', 'upTo'] as const),
];
const BETWEEN_WORD_AND_NAME = new Set([':', '-', HYPHEN, '(', BULLET]);

const kindAt = (tokens: readonly Token[], at: number): Kind =>
  tokens[at]?.startsLine ? 'stop' : entryAt(tokens, at).kind;

/** Whether a name is no ordinary word here, nor the start of an address, a measure or a time. */
function standsAlone(tokens: readonly Token[], start: number, { end, isShort }: ZoneName): boolean {
  const { word } = tokens[start]!;
  const [own, next] = [entryAt(tokens, start).kind, kindAt(tokens, end)];
  if (!isShort || end > start + 1) return true;
  if (own === 'number')
    return (
      !timeAt(tokens, start, false)?.time.minutes &&
      next !== 'hazard' &&
      next !== 'site' &&
      next !== 'premises'
    );
  if (own === 'filler' && next === 'people') return true;
  if (own === 'word') return next !== 'site' && next !== 'premises';
  if (word === 'i' && /^(am|have|will|can|do|was)$/.test(tokens[end]?.word ?? '')) return false;
  if (AFTER_ARTICLE.test(tokens[end]?.word ?? '')) return false;
  return own !== 'bearing' && (AFTER_NAME.includes(next) || /^[b-h]$/.test(tokens[end]?.word ?? ''));
}

/** "Up to Zone C" and "Zone C and below" start at the first zone. */
function termOf(name: ZoneName, { tokens, before }: Position, zones: ZoneList, isBare: boolean): ZoneTerm {
  const after = entryAt(tokens, name.end);
  const isRange = before === 'upTo' || after.kind === 'andBelow';
  return {
    kind: 'zone',
    zones: isRange ? name.zones.flatMap((last) => zonesUpTo(last, zones)) : name.zones,
    isBare,
    end: after.kind === 'andBelow' ? after.end : name.end,
  };
}

/** A name after "Zone", "Level" or "Area". */
export function namedZoneAt(position: Position, zones: ZoneList): ZoneTerm | undefined {
  const { tokens, start } = position;
  const { kind, end } = entryAt(tokens, start);
  const isArea = /^areas?$/.test(tokens[start]!.word);
  if (kind !== 'zoneWord' && kind !== 'levelWord' && !isArea) return undefined;
  const at = BETWEEN_WORD_AND_NAME.has(tokens[end]?.word ?? '') ? end + 1 : end;
  const name = zoneNameAt(tokens, at, zones);
  if (!name) return undefined;
  const isSure = at === end && !isArea && /^[a-m]$/.test(tokens[at]!.word);
  if (!isSure && !standsAlone(tokens, at, name)) return undefined;
  return termOf(name, position, zones, false);
}

/** A name that comes before "Zone", goes on with a list, or can be nothing else where it stands. */
export function bareZoneAt(position: Position, zones: ZoneList): ZoneTerm | undefined {
  const { tokens, start, before, list } = position;
  const name = zoneNameAt(tokens, start, zones);
  if (!name) return undefined;
  const { word } = tokens[start]!;
  const [own, next] = [entryAt(tokens, start).kind, kindAt(tokens, name.end)];
  const term = termOf(name, position, zones, true);

  const isBeforeZoneWord = next === 'zoneWord' && !zoneNameAt(tokens, name.end + 1, zones);
  if (isBeforeZoneWord)
    return own === 'word' || !name.isShort ? { ...term, isBare: !!list, end: name.end + 1 } : undefined;
  if (!standsAlone(tokens, start, name)) return undefined;
  if (list && name.isShort && (own === 'number') !== (list === 'numbers')) return undefined;
  // In "Zones A, B and F", a county with no F has not named a second area.
  if (list)
    return { ...term, zones: name.zones.filter((zone) => !zones.names.length || zones.names.includes(zone)) };
  // "The LAKE and NPBC zones".
  const startsList = JOINTS.includes(next) && zoneNameAt(tokens, name.end + 1, zones)?.isShort === false;
  if (!name.isShort)
    return (own === 'word' || startsList) && !name.isFamily ? { ...term, isBare: false } : undefined;
  if (own === 'number')
    return before === 'colon' && zones.names.includes(word) && AFTER_NAME.includes(next) ? term : undefined;
  const isOrdinaryWord = word.length > 1 && own !== 'word';
  const endsName = !['word', 'number', 'part'].includes(next) || /^[b-h]$/.test(tokens[name.end]?.word ?? '');
  return !isOrdinaryWord && BEFORE_BARE_NAME.includes(before) && endsName ? term : undefined;
}
