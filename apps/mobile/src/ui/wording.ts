import type { Strings } from '@storm/strings/define';
import type { Reader } from '@storm/strings/format';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';

export function useStrings<Texts>(strings: Strings<Texts>): Texts {
  return strings[useAtomValue(language.atom)];
}

/** For `@storm/strings/format`. Give a place's time zone for times that belong to that place. */
export function useReader(timeZone?: string): Reader {
  const [chosen, now] = [useAtomValue(language.atom), useNow()];
  return useMemo(() => ({ language: chosen, timeZone, now }), [chosen, timeZone, now]);
}
