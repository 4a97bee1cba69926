// Text as a row of words, numbers and marks. Words are compared without case: phone texts are often in capitals.
import { asMeant } from './slips.ts';

export interface Token {
  /** In lower case and without accents. */
  word: string;
  /** As written, with the space before it if it had one. */
  text: string;
  /** The first of a line, which may be a new thought or only where the line was wrapped. */
  startsLine: boolean;
}

/** Stands for a web or mail address, whose dots end no sentence and whose words order nothing. */
export const LINK = '<link>';
export const BULLET = '•';
/** A hyphen with no space around it, as in "A-C" and "I-75". */
export const HYPHEN = '‐';

const IS_LINK = /www\.|:\/\/|\w@\w|\w\.(com|org|net|gov|us|info|ly)\b/i;
const PIECE =
  /[ap]\.m\b|[uf]\.s\b|a1a|[a-zà-ÿ]+(?:['’][a-z]+)?|\d+(?:[:.]\d+)?(?:st|nd|rd|th)?|\.{2,}|-+|\S/gi;
/** "ZoneA", but not "ZONED". */
const ZONE_RUN_ON = /\b([Zz]ones?|[Ll]evels?|ZONES)(?=[A-M]\b)/g;
const IS_BULLET = /^([-–—•*·▪●◦>]+|\(?\d{1,2}[.)])$/;
const SHORTENED = new Set(
  `st ft mt dr rd ave blvd hwy pkwy ln co gov dept approx mand vol evac mfg incl u.s a.m p.m n s w
  jan feb aug sep sept oct nov dec mon tue tues wed thu thur thurs fri`.split(/\s+/),
);
/** Their dot may end the sentence as well. */
const MAY_END_SENTENCE = new Set(
  'st dr rd ave blvd hwy pkwy ln co evac vol mand a.m p.m mon tue tues wed thu thur thurs fri'.split(' '),
);
const STARTS_SENTENCE =
  /^ (A|An|The|For|In|If|All|This|These|Those|There|Residents|People|Anyone|Everyone|It|We|You|No|Do)$/;
const CONTRACTIONS: Record<string, string[]> = {
  "can't": ['can', 'not'],
  cant: ['can', 'not'],
  cannot: ['can', 'not'],
  "won't": ['will', 'not'],
  dont: ['do', 'not'],
  "it's": ['it', 'is'],
  "that's": ['that', 'is'],
  "there's": ['there', 'is'],
};
const ENDINGS: Record<string, string[]> = {
  re: ['are'],
  ve: ['have'],
  ll: ['will'],
  m: ['am'],
  d: ['would'],
};
const MARKS: Record<string, string> = { '–': '-', '—': '-', '…': '-', '[': '(', ']': ')', '·': BULLET };
const IS_IGNORED = /^["“”'‘’*_#¡¿]$/;

function wordsIn(piece: string): string[] {
  const word = piece.toLowerCase().replace('’', "'");
  if (Object.hasOwn(CONTRACTIONS, word)) return CONTRACTIONS[word]!;
  if (word.endsWith("n't")) return [word.slice(0, -3), 'not'];
  if (word.startsWith('-') || word.startsWith('..')) return ['-'];
  const [stem = '', ending = ''] = word.split("'");
  const plain = /[à-ÿ]/.test(stem) ? stem.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : stem;
  return [
    Object.hasOwn(MARKS, plain) ? MARKS[plain]! : asMeant(plain),
    ...(Object.hasOwn(ENDINGS, ending) ? ENDINGS[ending]! : []),
  ];
}

/** The words of one run of characters with no space in it. */
function split(run: string): Pick<Token, 'word' | 'text'>[] {
  if (IS_LINK.test(run)) {
    const marks = /[.,;)]/.test(run.at(-1)!) ? [run.at(-1)!] : [];
    return [LINK, ...marks].map((word) => ({ word, text: '' }));
  }
  const pieces = run.match(PIECE) ?? [];
  return pieces.flatMap((text, at) => {
    if (IS_IGNORED.test(text)) return [];
    if (!/^[-–]$/.test(text) || at === 0 || at === pieces.length - 1)
      return wordsIn(text).map((word, part) => ({ word, text: part ? '' : text }));
    return { word: HYPHEN, text };
  });
}

export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  let startsLine = false;
  const add = (word: string, written: string): void => {
    const last = tokens.at(-1);
    // "Shelter-in-place" is the same words as "shelter in place".
    if (
      last?.word === HYPHEN &&
      (word.length > 2 || (tokens.at(-2)?.word.length ?? 0) > 2) &&
      !/^\d/.test(word)
    )
      written = tokens.pop()!.text + written;
    if (word === '.' && last && SHORTENED.has(last.word) && !last.text.endsWith('.')) {
      last.text += written;
      startsLine = MAY_END_SENTENCE.has(last.word);
      return;
    }
    if (startsLine && last?.text.endsWith('.') && STARTS_SENTENCE.test(written))
      tokens.push({ word: '.', text: '', startsLine: false });
    tokens.push({ word, text: written, startsLine });
    startsLine = false;
  };

  for (const line of text.split('\n')) {
    const spaced = line.replace(/^(\s*)[-*•](?=[a-z])/i, '$1- ').replace(ZONE_RUN_ON, '$1 ');
    const runs = spaced.match(/\S+/g) ?? [];
    if (!runs.length && tokens.at(-1)?.word !== ':') add('.', '');
    startsLine = tokens.length > 0;
    runs.forEach((run, at) => {
      const isNumbering = /^\([a-h\d]\)$/i.test(run) && /^[:;,]$|^and$/.test(tokens.at(-1)?.word ?? '');
      if (isNumbering || (at === 0 && runs.length > 1 && IS_BULLET.test(run))) return add(BULLET, '');
      split(run).forEach(({ word, text: written }, part) => add(word, part ? written : ` ${written}`));
    });
  }
  return tokens;
}
