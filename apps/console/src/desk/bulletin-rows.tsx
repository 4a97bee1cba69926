import type { Bulletin, Draft } from '@storm/core/console/bulletin';
import { APPROVAL_WAIT_MS } from '@storm/core/console/safeguards';
import { useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { ReviewDialog } from '../bulletins/review-dialog.tsx';
import { send, useChange } from '../data/api.ts';
import { useStaff } from '../data/queries.ts';
import { Row, When } from '../ui/page.tsx';
import { Problem, Tag } from '../ui/signs.tsx';

export function WaitingRow({ bulletin, onReview }: { bulletin: Bulletin; onReview: () => void }): ReactNode {
  const { id, summary, author, submittedAt } = bulletin;
  const isMine = author.username === useStaff().username;
  const decline = useChange(() => send('POST', `/bulletins/${id}/decline`));
  return (
    <Row
      title={summary}
      tags={<Tag tone="watch">Not sent yet</Tag>}
      actions={
        <>
          {!isMine && (
            <button type="button" className="main" aria-label={`Review ${summary}`} onClick={onReview}>
              Review
            </button>
          )}
          <button type="button" disabled={decline.isPending} onClick={() => decline.mutate()}>
            {isMine ? 'Withdraw' : 'Decline'}
          </button>
        </>
      }
    >
      <p className="quiet">
        {isMine ? 'Ask a colleague to open their desk.' : `From ${author.name}.`} It lapses at{' '}
        <When time={Date.parse(submittedAt) + APPROVAL_WAIT_MS} />.
      </p>
      <Problem error={decline.error} />
    </Row>
  );
}

/** The dialog lives outside the rows, since a row leaves the list the moment its bulletin is approved. */
export function useApproval(): { approve: (bulletin: Bulletin) => void; dialog: ReactNode } {
  const [approving, approve] = useState<Bulletin>();
  const dialog = approving && (
    <ReviewDialog draft={approving.draft} origin={{ approving }} onClose={() => approve(undefined)} />
  );
  return { approve, dialog };
}

/** Where each kind that can be reworked has its form. */
const FORMS: Partial<Record<Draft['kind'], string>> = {
  update: '/write',
  order: '/evacuation',
  lifting: '/evacuation',
};

export function UnsentRow({
  bulletin: { id, summary, draft, author, submittedAt, decidedBy },
}: {
  bulletin: Bulletin;
}): ReactNode {
  return (
    <Row
      title={summary}
      tags={<Tag tone="unknown">Not sent</Tag>}
      actions={
        draft.kind in FORMS && (
          <Link className="button" href={`${FORMS[draft.kind]}/${id}`}>
            Rework
          </Link>
        )
      }
    >
      {draft.kind === 'order' && <p className="written">{draft.text}</p>}
      {draft.kind === 'correction' && <p className="written">{draft.content.en.body}</p>}
      <p className="quiet">
        {author.name}, <When time={submittedAt} /> •{' '}
        {decidedBy
          ? `${decidedBy === author.name ? 'Withdrawn' : 'Declined'} by ${decidedBy}`
          : 'Nobody approved it in time'}
      </p>
    </Row>
  );
}
