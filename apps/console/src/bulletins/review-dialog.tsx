import type { Bulletin, Draft, Review } from '@storm/core/console/bulletin';
import { confirms } from '@storm/core/console/safeguards';
import type { Outdated } from '@storm/core/console/version';
import { boundsOf } from '@storm/core/geo/geometry';
import { SEVERITY_TONES } from '@storm/design/tokens';
import { useQuery } from '@tanstack/react-query';
import { Newspaper, Smartphone } from 'lucide-react';
import { useId, useMemo, useState, type ReactNode } from 'react';
import { useLocation } from 'wouter';
import { codeOf, outdatedOf, send, useChange } from '../data/api.ts';
import { useMode } from '../data/queries.ts';
import { RadarMap } from '../map/radar-map.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { count, Section } from '../ui/page.tsx';
import { Refusal } from '../ui/refusal.tsx';
import { Sign, Tag } from '../ui/signs.tsx';
import type { KeptDraft } from '../ui/use-draft.ts';
import { OrderPreview } from './order-preview.tsx';
import { FeedPreview, NotificationPreviews } from './previews.tsx';
import { TestSendForm } from './test-send.tsx';

interface ReviewProps {
  draft: Draft;
  /** One's own draft, or a colleague's bulletin that waits for approval. */
  origin: { kept: KeptDraft } | { approving: Bulletin };
  onClose: () => void;
}

const OUTCOMES: Record<Bulletin['state'], string> = {
  released: 'Published',
  waiting: 'Waiting for a colleague to approve',
  declined: 'Declined by a colleague',
};

const RECIPIENTS = {
  area: '',
  'earlier-recipients': 'Those that got the original, for ',
  both: 'Those that have the original get a correction. The corrected text also goes to those that were still to get it, or now qualify, in ',
};

/** An author goes back to the form, on the present version. An approver can only decline. */
function goingOn({
  origin,
  onClose,
}: Omit<ReviewProps, 'draft'>): ((outdated: Outdated) => void) | undefined {
  return 'kept' in origin ? (outdated) => [origin.kept.rebase(outdated), onClose()] : undefined;
}

function Audience({ push, areaDesc, phrase }: Review): ReactNode {
  if (!push) {
    return (
      <Sign tone="service" icon={Newspaper} title="Feed only, no push">
        {areaDesc}
      </Sign>
    );
  }
  const tone = push.phones === 0 ? 'unknown' : phrase ? 'warning' : 'service';
  return (
    <Sign tone={tone} icon={Smartphone} title={count(push.phones, 'phone')}>
      {RECIPIENTS[push.to]}
      {areaDesc}
    </Sign>
  );
}

/** An approver cannot go on from a newer version, since the words are somebody else's. */
function DeclineOutdated({
  error,
  origin,
  onClose,
}: Omit<ReviewProps, 'draft'> & { error: Error | null }): ReactNode {
  const decline = useChange((id: string) => send('POST', `/bulletins/${id}/decline`), onClose);
  if ('kept' in origin || !outdatedOf(error)) return null;
  return (
    <>
      <Refusal error={decline.error} />
      <div className="buttons">
        <button
          type="button"
          disabled={decline.isPending}
          onClick={() => decline.mutate(origin.approving.id)}
        >
          Decline it
        </button>
        <p className="quiet">If it is still wanted, it has to be reworked or written again.</p>
      </div>
    </>
  );
}

function Release({ draft, origin, onClose, review }: ReviewProps & { review: Review }): ReactNode {
  const id = useId();
  const mode = useMode();
  const announce = useAnnounce();
  const [, navigate] = useLocation();
  const [confirmation, setConfirmation] = useState('');
  const { phrase, push } = review;
  const release = useChange(
    () =>
      'kept' in origin
        ? send<Bulletin>('POST', '/bulletins', { id: origin.kept.id, draft, confirmation })
        : send<Bulletin>('POST', `/bulletins/${origin.approving.id}/approve`, { confirmation }),
    ({ state, summary }) => {
      if ('kept' in origin) origin.kept.discard();
      announce(`${OUTCOMES[state]}: ${summary}`);
      onClose();
      navigate('/');
    },
  );
  const asksApproval = review.needsApprover && 'kept' in origin;
  const action = push
    ? `Send ${mode.toUpperCase()} push to ${count(push.phones, 'phone')}`
    : 'Publish to the feed';
  return (
    <div className="release stack tight">
      <Refusal error={release.error} onGoOn={goingOn({ origin, onClose })}>
        {'kept' in origin && codeOf(release.error) === 'already_submitted' && (
          <button type="button" onClick={() => [origin.kept.renewId(), release.reset()]}>
            Treat this as a second bulletin
          </button>
        )}
      </Refusal>
      <DeclineOutdated error={release.error} origin={origin} onClose={onClose} />
      {codeOf(release.error) === 'no_answer' && <p>It is safe to press again: it cannot go out twice.</p>}
      {asksApproval && <p>Nothing goes out until a colleague approves it on their desk.</p>}
      <div className="field-and-button">
        {phrase && (
          <div className="field">
            <label htmlFor={id}>Type {phrase} to confirm</label>
            <input
              id={id}
              autoComplete="off"
              spellCheck={false}
              value={confirmation}
              onChange={({ target }) => setConfirmation(target.value)}
            />
          </div>
        )}
        <button
          type="button"
          className={phrase ? 'grave' : 'main'}
          disabled={
            !confirms(confirmation, phrase) || release.isPending || Boolean(outdatedOf(release.error))
          }
          onClick={() => release.mutate()}
        >
          {asksApproval ? 'Ask for approval' : action}
        </button>
      </div>
    </div>
  );
}

function Details({ draft, review }: { draft: Draft; review: Review }): ReactNode {
  const chosen = useMemo(() => [review.area], [review.area]);
  return (
    <div className="columns">
      <div className="stack">
        <Audience {...review} />
        <RadarMap label="Map of the area that it is for" chosen={chosen} bounds={boundsOf(review.area)} />
        {review.push && <TestSendForm draft={draft} />}
      </div>
      <div className="stack">
        {review.push && (
          <Section title="On the lock screen">
            <NotificationPreviews {...review.push} />
          </Section>
        )}
        {'content' in draft && (
          <Section title="In the feed">
            <p className="quiet">
              <Tag tone={SEVERITY_TONES[draft.content.severity]}>{draft.content.severity}</Tag>{' '}
              {draft.lastsHours
                ? `Expires after ${count(draft.lastsHours, 'hour')}.`
                : 'Its expiry stays as it is.'}
            </p>
            <FeedPreview content={draft.content} />
          </Section>
        )}
        {draft.kind === 'order' && <OrderPreview draft={draft} />}
      </div>
    </div>
  );
}

/** The last look before anything goes out: where, to how many, and in what words. */
export function ReviewDialog(props: ReviewProps): ReactNode {
  const { draft, origin, onClose } = props;
  const review = useQuery({
    queryKey: ['review', draft],
    queryFn: () => send<Review>('POST', '/reviews', draft),
    gcTime: 0,
    // Counting a large audience is real work for the server.
    staleTime: Infinity,
  });
  return (
    <Dialog
      wide
      title={'kept' in origin ? 'Check before it goes out' : `Approve for ${origin.approving.author.name}`}
      onClose={onClose}
    >
      {review.isPending && <output className="quiet">Counting phones…</output>}
      <Refusal error={review.error} onGoOn={goingOn(props)}>
        <button type="button" onClick={() => void review.refetch()}>
          Check again
        </button>
      </Refusal>
      <DeclineOutdated error={review.error} {...props} />
      {review.data && (
        <>
          <Details draft={draft} review={review.data} />
          <Release {...props} review={review.data} />
        </>
      )}
    </Dialog>
  );
}
