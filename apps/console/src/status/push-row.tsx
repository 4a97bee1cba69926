import { isStaffPush } from '@storm/core/console/desk';
import { isUnfinished, type PushProgress } from '@storm/core/push/progress';
import type { Tone } from '@storm/design/tokens';
import { OctagonX } from 'lucide-react';
import type { ReactNode } from 'react';
import { send, useChange } from '../data/api.ts';
import { count, Row, When } from '../ui/page.tsx';
import { Problem, Tag } from '../ui/signs.tsx';

const STATES: Record<PushProgress['state'], { word: string; tone: Tone }> = {
  matching: { word: 'Finding phones', tone: 'service' },
  sending: { word: 'Sending', tone: 'service' },
  held: { word: 'Some held', tone: 'watch' },
  done: { word: 'Done', tone: 'plain' },
  stopped: { word: 'Stopped', tone: 'work' },
};

/** Every phone that the push is for, in four parts that add up. */
function Tally({ state, sent, held, failed, waiting }: PushProgress): ReactNode {
  const parts = [
    { name: 'reached', phones: sent, words: 'reached' },
    { name: 'held', phones: held, words: 'held by quiet hours' },
    { name: 'failed', phones: failed, words: state === 'stopped' ? 'stopped or failed' : 'failed' },
    { name: 'waiting', phones: waiting, words: 'waiting' },
  ];
  return (
    <div className="tally">
      <p>
        <b>
          Reached {sent.toLocaleString('en-US')} of {count(sent + held + failed + waiting, 'phone')}
          {state === 'matching' && ' found so far'}
        </b>
      </p>
      <div className="tally-bar" aria-hidden>
        {parts.map(
          ({ name, phones }) => phones > 0 && <i key={name} className={name} style={{ flexGrow: phones }} />,
        )}
      </div>
      <p className="tally-key">
        {parts.map(({ name, phones, words }) => (
          <span key={name}>
            <i className={name} /> {phones.toLocaleString('en-US')} {words}{' '}
          </span>
        ))}
      </p>
    </div>
  );
}

function heldRemark(push: PushProgress): string | undefined {
  if (!push.held || push.state === 'matching' || push.state === 'sending') return undefined;
  if (push.state === 'held') return 'Held phones get it when their quiet hours end, if it still stands.';
  return push.state === 'done' && (push.kind === 'alert' || push.kind === 'order')
    ? 'Held phones are told what still stands when their quiet hours end.'
    : 'Held phones will not get it.';
}

export function PushRow({ push }: { push: PushProgress }): ReactNode {
  const { id, label, state, startedAt } = push;
  const stop = useChange(() => send('POST', '/pushes/stop', { id }));
  return (
    <Row
      title={label}
      tags={<Tag tone={STATES[state].tone}>{STATES[state].word}</Tag>}
      actions={
        isStaffPush(push) &&
        isUnfinished(push) && (
          <button type="button" className="grave" disabled={stop.isPending} onClick={() => stop.mutate()}>
            <OctagonX aria-hidden /> Stop sending
          </button>
        )
      }
    >
      <Tally {...push} />
      <p className="quiet">
        Started <When time={startedAt} />. {heldRemark(push)}
      </p>
      <Problem error={stop.error} />
    </Row>
  );
}
