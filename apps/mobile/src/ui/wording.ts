import type { Strings } from '@storm/strings/define';
import type { Reader } from '@storm/strings/format';
import { useMemo } from 'react';
import { hookFor } from '@/data/atom-hook.ts';
import { useNow } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';

const useLanguage = hookFor(language.atom);

export function useStrings<Texts>(strings: Strings<Texts>): Texts {
  return strings[useLanguage()];
}

/** For `@storm/strings/format`. Give a place's time zone for times that belong to that place. */
export function useReader(timeZone?: string): Reader {
  const [chosen, now] = [useLanguage(), useNow()];
  return useMemo(() => ({ language: chosen, timeZone, now }), [chosen, timeZone, now]);
}
