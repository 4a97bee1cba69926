import { NoticePush } from '@storm/core/console/bulletin';
import type { ReactNode } from 'react';
import { useDraft } from '../ui/use-draft.ts';
import { ReviewDialog } from './review-dialog.tsx';

/** The review of a push for a notice that is already in the app. */
export function NoticePushDialog({
  noticeId,
  onClose,
}: {
  noticeId: string;
  onClose: () => void;
}): ReactNode {
  const draft = { kind: 'notice', noticeId } as const;
  const { kept } = useDraft(`notice ${noticeId}`, NoticePush, draft);
  return <ReviewDialog draft={draft} origin={{ kept }} onClose={onClose} />;
}
