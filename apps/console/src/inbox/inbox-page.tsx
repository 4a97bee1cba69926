import { isInDoubt, needsChecking, type InboxItem } from '@storm/core/console/order';
import { describeReading } from '@storm/strings/order-wording';
import { useState, type ReactNode } from 'react';
import { useSearchParams } from 'wouter';
import { useInbox } from '../data/queries.ts';
import { Loaded, Page, Row, Rows, Section, When } from '../ui/page.tsx';
import { Tag } from '../ui/signs.tsx';
import { MessageReview } from './message-review.tsx';

function StateTag({ item }: { item: InboxItem }): ReactNode {
  if (item.checked) return <Tag tone="guide">Checked</Tag>;
  if (!needsChecking(item)) return <Tag>No order</Tag>;
  return isInDoubt(item.order) ? <Tag tone="warning">Unclear</Tag> : <Tag tone="watch">To check</Tag>;
}

function Inbox({ items }: { items: InboxItem[] }): ReactNode {
  const asked = useSearchParams()[0].get('message');
  // A message that arrives must not take the place of the one that is being read.
  const [openId, open] = useState(asked ?? items[0]?.order.id);
  const opened = items.find(({ order }) => order.id === openId);
  // Nor must another stand in for one that was linked to, and that this list has yet to get.
  if (!opened && items[0] && openId !== asked) open(items[0].order.id);
  const openNext = (): void =>
    open((items.find((item) => item !== opened && needsChecking(item)) ?? opened)?.order.id);
  return (
    <>
      {opened && <MessageReview key={opened.order.id} item={opened} onSaved={openNext} />}
      {!opened && asked && <p>The message that you followed is not in this list.</p>}
      <Section title="Messages of the past 10 days">
        <Rows empty="No county has sent a message that reached us.">
          {items.map((item) => (
            <Row
              key={item.order.id}
              title={`${item.order.sender}: ${item.event}`}
              tags={<StateTag item={item} />}
              actions={
                <button
                  type="button"
                  disabled={item === opened}
                  aria-label={`Open ${item.order.sender}: ${describeReading(item.order)}`}
                  onClick={() => [open(item.order.id), window.scrollTo(0, 0)]}
                >
                  {item === opened ? 'Shown above' : 'Open'}
                </button>
              }
            >
              <p>{item.order.cancels ? 'Cancels an earlier message.' : describeReading(item.order)}</p>
              <p className="quiet">
                <When time={item.order.issuedAt} />
                {item.checked && ` • Checked by ${item.checked.author}`}
              </p>
            </Row>
          ))}
        </Rows>
      </Section>
    </>
  );
}

export function InboxPage(): ReactNode {
  return (
    <Page title="Inbox">
      <Loaded query={useInbox()}>{(items) => <Inbox items={items} />}</Loaded>
    </Page>
  );
}
