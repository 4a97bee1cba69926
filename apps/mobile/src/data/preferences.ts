import { Language } from '@storm/core/language';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { savedValue } from './saved-value.ts';

const deviceLanguage = getLocales().flatMap(
  ({ languageCode }) => Language.safeParse(languageCode).data ?? [],
)[0];

export const language = savedValue({ key: 'language', schema: Language, initial: deviceLanguage ?? 'en' });

export const appearance = savedValue<'system' | 'light' | 'dark'>({
  key: 'appearance',
  schema: z.enum(['system', 'light', 'dark']),
  initial: 'system',
});

/** On top of the size that the device asks for. */
export const textScale = savedValue({ key: 'text-scale', schema: z.number().min(1).max(2), initial: 1 });

/** Fetch text only: no tiles, outlines or audio unless the user asks for them. */
export const lowData = savedValue({ key: 'low-data', schema: z.boolean(), initial: false });

export const onboarded = savedValue({ key: 'onboarded', schema: z.boolean(), initial: false });
