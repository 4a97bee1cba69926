import {
  differencesBetween,
  untouchedFields,
  type Outdated,
  type Version,
} from '@storm/core/console/version';
import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useMode, useStaff } from '../data/queries.ts';
import { useSchemaForm } from './form.tsx';

/** `crypto.randomUUID` is missing on a plain-HTTP page, such as a demo on the office network. */
const newBulletinId = (): string =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );

export interface KeptDraft {
  /** The id that the draft is submitted under. It survives a reload, so a retry after one is still a retry. */
  id: string;
  renewId(): void;
  discard(): void;
  /** Goes on from the version that a refusal showed. What was typed stays, and the rest follows that version. */
  rebase(outdated: Outdated): void;
}

/** A form whose contents stay in this browser until they are sent or discarded. */
export function useDraft<Input extends FieldValues, Output>(
  name: string,
  schema: z.ZodType<Output, Input>,
  blank: DefaultValues<Input>,
): { form: UseFormReturn<Input, unknown, Output>; kept: KeptDraft } {
  // With the mode in the key, words written for a drill never turn up in the live console.
  const key = `storm-console-draft-1 ${useMode()} ${useStaff().username} ${name}`;
  const [stored] = useState<{ id: string; values: DefaultValues<Input> } | null>(() =>
    JSON.parse(localStorage.getItem(key) ?? 'null'),
  );
  const [id, setId] = useState(() => stored?.id ?? newBulletinId());
  // Stored words keep the basis that they were written on, even if that was none.
  const form = useSchemaForm(schema, stored ? Object.assign({}, blank, { basis: [] }, stored.values) : blank);
  const store = (under: string): void =>
    localStorage.setItem(key, JSON.stringify({ id: under, values: form.getValues() }));

  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => store(id) }));

  return {
    form,
    kept: {
      id,
      renewId() {
        const next = newBulletinId();
        setId(next);
        store(next);
      },
      discard() {
        form.reset(blank);
        localStorage.removeItem(key);
        setId(newBulletinId());
      },
      rebase({ now, differences }) {
        const { getValues, setValue } = form as unknown as UseFormReturn;
        for (const { field, text } of untouchedFields(differences, getValues)) setValue(field, text);
        setValue('basis', now);
      },
    },
  };
}

/**
 * For a form that picks its subject itself, such as a county. Its basis follows what the page shows until something
 * is decided, and stays from then on.
 */
export function useBasis(form: object, shown: Version | undefined, isDecided: boolean): void {
  const { getValues, setValue } = form as UseFormReturn;
  useEffect(() => {
    const basis: Version | undefined = getValues('basis');
    if (shown && (!basis || (!isDecided && differencesBetween(basis, shown).length)))
      setValue('basis', shown);
  });
}
