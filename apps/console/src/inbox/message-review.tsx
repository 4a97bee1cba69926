import { isInDoubt, type InboxItem, type StaffReading } from '@storm/core/console/order';
import type { Reading } from '@storm/core/orders/order';
import { describeReading } from '@storm/strings/order-wording';
import { CircleQuestionMark, ListChecks } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { send, useChange } from '../data/api.ts';
import { Choice } from '../ui/fields.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { Section, When } from '../ui/page.tsx';
import { Problem, Sign } from '../ui/signs.tsx';
import { ReadingMap } from './reading-map.tsx';
import { ReadingTable } from './reading-table.tsx';

/** One message beside our reading of it. One click confirms it, and two correct it. */
export function MessageReview({ item, onSaved }: { item: InboxItem; onSaved: () => void }): ReactNode {
  const { order, zones, checked } = item;
  const announce = useAnnounce();
  const [correction, correct] = useState<Reading>();
  const reading = correction ?? order;
  const { directives, isIncident } = reading;
  const deadline = directives.find((directive) => directive.deadline)?.deadline;
  const save = useChange(
    () => send('PUT', '/readings', { messageId: order.id, directives, isIncident } satisfies StaffReading),
    () => [announce(`${correction ? 'Corrected' : 'Confirmed'}: ${describeReading(reading)}`), onSaved()],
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
        <Problem error={save.error} />
        <div className="buttons">
          <button
            type="button"
            className={correction ? 'grave' : 'main'}
            disabled={save.isPending}
            onClick={() => save.mutate()}
          >
            {correction ? 'Save the correction' : 'Confirm'}
          </button>
          {correction ? (
            <button type="button" onClick={() => correct(undefined)}>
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
