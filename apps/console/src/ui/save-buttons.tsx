import type { ReactNode } from 'react';
import { outdatedOf } from '../data/api.ts';
import { Refusal } from './refusal.tsx';
import type { KeptDraft } from './use-draft.ts';

interface SaveButtonsProps {
  save: { error: Error | null; isPending: boolean; reset: () => void };
  kept: KeptDraft;
  label?: string;
  onCancel?: () => void;
}

/** The foot of a form whose contents go straight to the app. */
export function SaveButtons({
  save,
  kept,
  label = 'Show in the app',
  onCancel,
}: SaveButtonsProps): ReactNode {
  return (
    <>
      <Refusal error={save.error} onGoOn={(outdated) => [kept.rebase(outdated), save.reset()]} />
      <div className="buttons">
        <button className="main" disabled={save.isPending || Boolean(outdatedOf(save.error))}>
          {label}
        </button>
        {onCancel && (
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
        )}
      </div>
    </>
  );
}
