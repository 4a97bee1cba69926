import { Language } from '@storm/core/language';
import { expect, test } from 'vitest';

const modules = import.meta.glob(['./**/*.ts', '!./**/*.test.ts'], { eager: true });
const catalogues = Object.values(modules)
  .flatMap(Object.entries)
  .filter(([, value]) => typeof value === 'object' && 'en' in value);

function leaves(value, path = '') {
  if (typeof value !== 'object') return [[path, value]];
  return Object.entries(value).flatMap(([key, inner]) => leaves(inner, `${path}.${key}`));
}

const isSentence = (text) => typeof text === 'string' && text.split(' ').length > 5;

test.each(catalogues)('%s is translated throughout', (_, strings) => {
  const english = new Map(leaves(strings.en));
  for (const language of Language.options.filter((code) => code !== 'en')) {
    const translated = leaves(strings[language]);
    expect(translated.map(([path]) => path).sort()).toEqual([...english.keys()].sort());
    expect(
      translated.filter(([path, text]) => text === '' || (isSentence(text) && text === english.get(path))),
    ).toEqual([]);
  }
});
