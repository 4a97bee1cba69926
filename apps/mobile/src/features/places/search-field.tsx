import { LONGEST_SEARCH } from '@storm/core/places/replies';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/ui/text-field.tsx';

/** A keyboard's corrections turn Okahumpka into something else, so they are off. */
export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="words"
      enterKeyHint="search"
      maxLength={LONGEST_SEARCH}
      {...props}
    />
  );
}
