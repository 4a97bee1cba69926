import { formatClock, formatWhen } from '@storm/strings/format';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { useDesk, useMode, useNow } from '../data/queries.ts';
import { Problem } from './signs.tsx';

export function Page({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null);
  const waiting = useDesk().data?.waiting.length;
  // A screen reader announces nothing when only the address changes.
  useEffect(() => heading.current?.focus(), []);
  return (
    <>
      <title>{`${waiting ? `(${waiting}) ` : ''}${useMode().toUpperCase()}: ${title}`}</title>
      <div className="page-head">
        <h1 ref={heading} tabIndex={-1}>
          {title}
        </h1>
        {action}
      </div>
      {children}
    </>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const id = useId();
  return (
    <section className="section" aria-labelledby={id}>
      <h2 id={id}>{title}</h2>
      {children}
    </section>
  );
}

export function Rows({ empty, children }: { empty: string; children: ReactNode[] }): ReactNode {
  return children.length ? <ul className="rows">{children}</ul> : <p className="rows empty">{empty}</p>;
}

interface RowProps {
  title: ReactNode;
  tags?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Row({ title, tags, actions, children }: RowProps): ReactNode {
  return (
    <li className="row">
      <div className="row-text">
        <div className="row-title">
          {tags} <h3>{title}</h3>
        </div>
        {children}
      </div>
      {actions && <div className="buttons">{actions}</div>}
    </li>
  );
}

/** Shows a query's data, and says so when it is old or missing: an empty list must never stand for "unknown". */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const { data, error, dataUpdatedAt } = query;
  if (data === undefined)
    return error ? <Problem error={error} /> : <output className="quiet">Loading…</output>;
  const age = `Not up to date. This is how things stood at ${formatClock(dataUpdatedAt, {}, { zone: true })}.`;
  return (
    <>
      <Problem error={error && new Error(age)} />
      {children(data)}
    </>
  );
}

/** With its zone, because Florida has two. */
export function When({ time }: { time: string | number }): ReactNode {
  return <time>{formatWhen(time, { language: 'en', now: useNow() }, { zone: true })}</time>;
}

export const count = (amount: number, noun: string): string =>
  `${amount.toLocaleString('en-US')} ${noun}${amount === 1 ? '' : 's'}`;
