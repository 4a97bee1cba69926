import type { Draft } from '@storm/core/console/bulletin';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { ConfirmButton } from '../ui/confirm-button.tsx';
import { Form } from '../ui/form.tsx';
import type { KeptDraft } from '../ui/use-draft.ts';
import { ReviewDialog } from './review-dialog.tsx';

interface DraftFormProps<Input extends FieldValues, Output extends Draft> {
  form: UseFormReturn<Input, unknown, Output>;
  kept: KeptDraft;
  children: ReactNode;
}

/** A form for any kind of bulletin. Submitting it sends nothing: it opens the review. */
export function DraftForm<Input extends FieldValues, Output extends Draft>({
  form,
  kept,
  children,
}: DraftFormProps<Input, Output>): ReactNode {
  const [reviewing, setReviewing] = useState<Output>();
  const isUploading = useIsMutating({ mutationKey: ['upload'] }) > 0;
  return (
    <>
      <Form form={form} onValid={setReviewing}>
        {children}
        <div className="buttons form-foot">
          <button className="main" disabled={isUploading}>
            Review
          </button>
          <ConfirmButton
            label="Discard"
            question="Discard this draft?"
            consequence="What you wrote cannot be brought back."
            onConfirm={kept.discard}
          />
          <p className="quiet">The draft is kept in this browser. Nothing is sent before the review.</p>
        </div>
      </Form>
      {reviewing && (
        <ReviewDialog draft={reviewing} origin={{ kept }} onClose={() => setReviewing(undefined)} />
      )}
    </>
  );
}
