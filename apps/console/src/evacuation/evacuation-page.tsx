import type { DraftOf } from '@storm/core/console/bulletin';
import type { Desk } from '@storm/core/console/desk';
import { House, Siren } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useSearchParams } from 'wouter';
import { useDesk } from '../data/queries.ts';
import { EditRows } from '../edits/edit-rows.tsx';
import { Loaded, Page, Section } from '../ui/page.tsx';
import { LiftingForm } from './lifting-form.tsx';
import { OrderForm } from './order-form.tsx';
import { OrderRows } from './order-rows.tsx';
import { StatusFinder } from './statuses.tsx';

interface EvacuationProps {
  /** What the form starts from, in place of a blank. */
  rework?: DraftOf<'order' | 'lifting'>;
}

function Evacuation({ orders, edits, rework }: Desk & EvacuationProps): ReactNode {
  const isLifting = useSearchParams()[0].get('do') === 'lift' || rework?.kind === 'lifting';
  const standing = orders.filter(({ directives }) => directives.some(({ action }) => action !== 'lift'));
  return (
    <div className="columns">
      <div className="stack">
        <div className="tabs">
          <Link className="button" href="/evacuation" aria-current={!isLifting}>
            <Siren aria-hidden /> Enter an order
          </Link>
          <Link className="button" href="/evacuation?do=lift" aria-current={isLifting}>
            <House aria-hidden /> Lift an order
          </Link>
        </div>
        <section aria-label={isLifting ? 'Lift an order' : 'Enter an order'}>
          {isLifting ? (
            <LiftingForm
              counties={standing.flatMap(({ order }) => order.counties)}
              rework={rework?.kind === 'lifting' ? rework : undefined}
            />
          ) : (
            <OrderForm rework={rework?.kind === 'order' ? rework : undefined} />
          )}
        </section>
      </div>
      <div className="stack loose">
        <Section title="Orders in force">
          <OrderRows orders={orders} />
        </Section>
        <Section title="Shelters and routes">
          <StatusFinder />
          <EditRows edits={edits.filter(({ kind }) => kind === 'status')} empty="Staff have set no status." />
        </Section>
      </div>
    </div>
  );
}

export function EvacuationPage({ rework }: EvacuationProps): ReactNode {
  return (
    <Page title={rework ? `Rework ${rework.kind === 'order' ? 'an order' : 'a lifting'}` : 'Evacuation'}>
      <Loaded query={useDesk()}>{(desk) => <Evacuation {...desk} rework={rework} />}</Loaded>
    </Page>
  );
}
