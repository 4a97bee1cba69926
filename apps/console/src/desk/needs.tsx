import { verdictOn, type Check, type Needs, type Verdict } from '@storm/core/console/needs';
import { isInDoubt } from '@storm/core/console/order';
import { SECOND } from '@storm/core/time';
import type { Tone } from '@storm/design/tokens';
import { formatAge, formatSpan } from '@storm/strings/format';
import { describeReading } from '@storm/strings/order-wording';
import { BellRing, CloudOff, Coffee, ListChecks, type LucideIcon } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { useNeeds, useNow } from '../data/queries.ts';
import { SourceState } from '../status/sources.tsx';
import { count, Row, Section, When } from '../ui/page.tsx';
import { Sign, Tag } from '../ui/signs.tsx';
import { messageAddress, orderAddress, statusAddress } from './addresses.ts';
import { useApproval, WaitingRow } from './bulletin-rows.tsx';

/** A request that hangs takes half a minute to fail, which is too long to look current. */
const CURRENT_FOR_MS = 15 * SECOND;

const LOOKS: Record<Verdict, { tone: Tone; icon: LucideIcon }> = {
  urgent: { tone: 'watch', icon: BellRing },
  unknown: { tone: 'unknown', icon: CloudOff },
  routine: { tone: 'plain', icon: ListChecks },
  clear: { tone: 'plain', icon: Coffee },
};

const CHECKS: Record<Check, string> = {
  messages: 'county messages',
  warnings: 'surge warnings',
  shelters: 'shelters',
};

/** By the browser's clock, which goes on when the server is silent. */
function useMsSince(time: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return now - time;
}

/** "1 approval, 5 counties", since a long list may hide its own end. */
function tallyOf({ approvals, messages, unorderedCounties, fullShelters, failingSources }: Needs): string {
  const counties = unorderedCounties.length;
  return [
    approvals.length && count(approvals.length, 'approval'),
    messages.length && count(messages.length, 'message'),
    counties && `${counties} ${counties === 1 ? 'county' : 'counties'}`,
    fullShelters.length && count(fullShelters.length, 'shelter'),
    failingSources.length && count(failingSources.length, 'source'),
  ]
    .flatMap((part) => (part ? part.replace(' ', '\u00a0') : []))
    .join(', ');
}

/** The desk's one answer: whether anything needs a person, or that we cannot tell. */
export function NeedsSign(): ReactNode {
  const { data: needs, error, dataUpdatedAt } = useNeeds();
  const silentMs = useMsSince(dataUpdatedAt);
  function words(): { verdict: Verdict; title: string; detail?: string } {
    if (!needs)
      return { verdict: 'unknown', title: error ? 'Could not check' : 'Checking…', detail: error?.message };
    const isCurrent = !error && silentMs < CURRENT_FOR_MS;
    const { verdict, count: amount } = verdictOn(needs, isCurrent);
    if (!isCurrent) {
      const age = silentMs < 60 * SECOND ? 'under a minute' : formatSpan(silentMs, { language: 'en' });
      return {
        verdict,
        title: 'Not updating',
        detail: `The server does not answer. This page is ${age} old.`,
      };
    }
    const unchecked = new Intl.ListFormat('en-GB').format(needs.unchecked.map((check) => CHECKS[check]));
    if (verdict === 'unknown')
      return { verdict, title: 'Could not check', detail: `Something may need you in ${unchecked}.` };
    const title = amount
      ? `${count(amount, 'thing')} ${amount === 1 ? 'needs' : 'need'} you`
      : 'Nothing needs you';
    return { verdict, title, detail: tallyOf(needs) + (unchecked && `. Could not check ${unchecked}.`) };
  }
  const { verdict, title, detail } = words();
  return (
    <div className="needs-sign" aria-live="polite">
      <Sign {...LOOKS[verdict]} title={title}>
        {detail}
      </Sign>
    </div>
  );
}

function Group({
  title,
  amount,
  children,
}: {
  title: string;
  amount: number;
  children: ReactNode;
}): ReactNode {
  return amount > 0 && <Section title={`${title} (${amount})`}>{children}</Section>;
}

function Messages({ messages }: Pick<Needs, 'messages'>): ReactNode {
  return messages.map(({ order }) => (
    <Row
      key={order.id}
      title={order.counties.length ? order.counties.join(', ') : order.sender}
      tags={isInDoubt(order) && <Tag tone="warning">Unclear</Tag>}
      actions={
        <Link
          className="button main"
          href={messageAddress(order.id)}
          aria-label={`Check the message of ${order.sender}`}
        >
          Check
        </Link>
      }
    >
      <p className="quiet">
        {describeReading(order)} Sent <When time={order.issuedAt} />.
      </p>
    </Row>
  ));
}

/** Each need leads to the place where it is dealt with. Whether there are none is for `NeedsSign` to say. */
export function NeedsList(): ReactNode {
  const needs = useNeeds().data;
  const { approve, dialog } = useApproval();
  const now = useNow();
  if (!needs) return null;
  const { messages, approvals, unorderedCounties, fullShelters, failingSources } = needs;
  return (
    <div className="needs stack">
      <Group title="Approvals" amount={approvals.length}>
        <ul className="rows">
          {approvals.map((bulletin) => (
            <WaitingRow key={bulletin.id} bulletin={bulletin} onReview={() => approve(bulletin)} />
          ))}
        </ul>
      </Group>
      <Group title="County messages to confirm" amount={messages.length}>
        <ul className="rows">
          <Messages messages={messages} />
        </ul>
      </Group>
      <Group title="Surge warning, no known order" amount={unorderedCounties.length}>
        <ul className="names">
          {unorderedCounties.map((county) => (
            <li key={county}>
              <Link
                className="button"
                href={orderAddress(county)}
                aria-label={`${county} County: enter its order`}
              >
                {county}
              </Link>
            </li>
          ))}
        </ul>
      </Group>
      <Group title="Full shelters" amount={fullShelters.length}>
        <ul className="rows lines">
          {fullShelters.map(({ id, name, updatedAt }) => (
            <li key={id}>
              <Link href={statusAddress(name)}>{name}</Link>
              <span className="quiet nowrap">{formatAge(updatedAt, { language: 'en', now })}</span>
            </li>
          ))}
        </ul>
      </Group>
      <Group title="Failing sources" amount={failingSources.length}>
        <ul className="rows lines">
          {failingSources.map(({ name, state, checkedAt }, index) => (
            <li key={index}>
              <Link href="/status">{name}</Link>
              {checkedAt && (
                <span className="quiet nowrap">{formatAge(checkedAt, { language: 'en', now })}</span>
              )}
              <SourceState state={state} />
            </li>
          ))}
        </ul>
      </Group>
      {dialog}
    </div>
  );
}
