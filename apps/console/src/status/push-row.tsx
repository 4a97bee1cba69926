import { isStaffPush, isUnderWay } from '@storm/core/console/desk';
import type { PushProgress } from '@storm/core/push/progress';
import type { Tone } from '@storm/design/tokens';
import { OctagonX } from 'lucide-react';
import type { ReactNode } from 'react';
import { send, useChange } from '../data/api.ts';
import { count, Row, When } from '../ui/page.tsx';
import { Problem, Tag } from '../ui/signs.tsx';

const STATES: Record<PushProgress['state'], { word: string; tone: Tone }> = {
  matching: { word: 'Finding phones', tone: 'service' },
  sending: { word: 'Sending', tone: 'service' },
  done: { word: 'Done', tone: 'plain' },
  stopped: { word: 'Stopped', tone: 'work' },
};

export function PushRow({ push }: { push: PushProgress }): ReactNode {
  const { id, label, state, matched, sent, failed, passedOver, startedAt } = push;
  const stop = useChange(() => send('POST', '/pushes/stop', { id }));
  const reasons = Object.entries(passedOver).map(
    ([reason, places]) => `${reason.replaceAll('-', ' ')} ${places}`,
  );
  return (
    <Row
      title={label}
      tags={<Tag tone={STATES[state].tone}>{STATES[state].word}</Tag>}
      actions={
        isStaffPush(push) &&
        isUnderWay(push) && (
          <button type="button" className="grave" disabled={stop.isPending} onClick={() => stop.mutate()}>
            <OctagonX aria-hidden /> Stop sending
          </button>
        )
      }
    >
      {isUnderWay(push) && (
        <progress aria-label={`Progress of ${label}`} max={matched || 1} value={sent + failed} />
      )}
      <p>
        <b>
          Sent to {sent.toLocaleString('en-US')} of {count(matched, 'phone')}
        </b>
        {failed > 0 && <b className="danger"> • {failed.toLocaleString('en-US')} failed</b>}
      </p>
      <p className="quiet">
        Started <When time={startedAt} />
        {reasons.length > 0 && ` • Places passed over: ${reasons.join(', ')}`}
      </p>
      <Problem error={stop.error} />
    </Row>
  );
}
