import type { Desk } from '@storm/core/console/desk';
import type { ReactNode } from 'react';
import { useDesk } from '../data/queries.ts';
import { EditRows } from '../edits/edit-rows.tsx';
import { Loaded, Page, Section } from '../ui/page.tsx';
import { LiftingForm, OrderForm } from './order-forms.tsx';
import { OrderRows } from './order-rows.tsx';
import { StatusFinder } from './statuses.tsx';

function Evacuation({ orders, edits }: Desk): ReactNode {
  const standing = orders.filter(({ directives }) => directives.some(({ action }) => action !== 'lift'));
  return (
    <div className="columns">
      <div className="stack loose">
        <Section title="Enter or widen an order">
          <OrderForm standing={standing} />
        </Section>
        {standing.length > 0 && (
          <Section title="Lift an order">
            <LiftingForm standing={standing} />
          </Section>
        )}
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

export function EvacuationPage(): ReactNode {
  return (
    <Page title="Evacuation">
      <Loaded query={useDesk()}>{(desk) => <Evacuation {...desk} />}</Loaded>
    </Page>
  );
}
