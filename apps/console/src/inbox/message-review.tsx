import { isInDoubt, type InboxItem, type ReadingChange } from '@storm/core/console/order';
import type { Version } from '@storm/core/console/version';
import type { Reading } from '@storm/core/orders/order';
import { describeReading } from '@storm/strings/order-wording';
import { CircleQuestionMark, ListChecks } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { outdatedOf, send, useChange } from '../data/api.ts';
import { Choice } from '../ui/fields.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { Section, When } from '../ui/page.tsx';
import { Refusal } from '../ui/refusal.tsx';
import { Sign } from '../ui/signs.tsx';
import { ReadingMap } from './reading-map.tsx';
import { ReadingTable } from './reading-table.tsx';

/** One message beside our reading of it. One click confirms it, and two correct it. */
export function MessageReview({ item, onSaved }: { item: InboxItem; onSaved: () => void }): ReactNode {
  const { order, zones, checked } = item;
  const announce = useAnnounce();
  const [correction, setCorrection] = useState<{ reading: Reading; basis: Version }>();
  const { reading, basis } = correction ?? { reading: order, basis: item.version };
  const correct = (to: Reading): void => setCorrection({ reading: to, basis });
  const { directives, isIncident } = reading;
  const deadline = directives.find((directive) => directive.deadline)?.deadline;
  const save = useChange(
    () =>
      send('PUT', '/readings', {
        messageId: order.id,
        basis,
        directives,
        isIncident,
      } satisfies ReadingChange),
    () => {
      announce(`${correction ? 'Corrected' : 'Confirmed'}: ${describeReading(reading)}`);
      setCorrection(undefined);
      onSaved();
    },
  );
  const isUnclear = isInDoubt({ ...order, directives });
  return (
    <div className="columns">
      <div className="stack">
        <Section title="The county's words">
          <p className="rows feed-preview written">{order.text || 'This message has no text.'}</p>
          <p className="quiet">
            {order.sender}, <When time={order.issuedAt} /> • {item.event}
          </p>
        </Section>
        <ReadingMap item={item} reading={reading} />
      </div>
      <Section title={correction ? 'Your reading' : checked ? `As read by ${checked.author}` : 'Our reading'}>
        <Sign
          tone={isUnclear ? 'unknown' : 'service'}
          icon={isUnclear ? CircleQuestionMark : ListChecks}
          title={describeReading(reading)}
        >
          {isUnclear && 'Households that we cannot place are told to read the message. '}
          {deadline && (
            <>
              Deadline: <When time={deadline} />
            </>
          )}
        </Sign>
        <Refusal
          error={save.error}
          onGoOn={({ now }) => [setCorrection(correction && { reading, basis: now }), save.reset()]}
        />
        <div className="buttons">
          <button
            type="button"
            className={correction ? 'grave' : 'main'}
            disabled={save.isPending || Boolean(outdatedOf(save.error))}
            onClick={() => save.mutate()}
          >
            {correction ? 'Save the correction' : 'Confirm'}
          </button>
          {correction ? (
            <button type="button" onClick={() => [setCorrection(undefined), save.reset()]}>
              Start over
            </button>
          ) : (
            directives.length > 0 && (
              <button type="button" onClick={() => correct({ directives: [], isIncident })}>
                It orders nothing
              </button>
            )
          )}
        </div>
        <p className="quiet">
          A correction changes the app at once, and notifies the phones for which it is news.
        </p>
        <ReadingTable order={order} zones={zones} reading={reading} onChange={correct} />
        <Choice
          type="checkbox"
          label="A local incident"
          detail="Such as a fire or a leak. It ends when its message does."
          checked={isIncident}
          onChange={() => correct({ directives, isIncident: !isIncident })}
        />
      </Section>
    </div>
  );
}
