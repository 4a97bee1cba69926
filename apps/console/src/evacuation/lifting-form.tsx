import { Lifting, type DraftOf } from '@storm/core/console/bulletin';
import type { Directive } from '@storm/core/orders/order';
import { COUNTIES } from '@storm/florida/counties';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DraftForm } from '../bulletins/draft-form.tsx';
import { CountyField } from './county-field.tsx';
import { ChoiceField, type Option } from '../ui/fields.tsx';
import { Loaded } from '../ui/page.tsx';
import { useDraft } from '../ui/use-draft.ts';
import { GroupFields, useCountyOrders } from './county-orders.tsx';

const EXTENTS: Option[] = [
  { value: false, label: 'Some orders', detail: 'The others stay.' },
  { value: true, label: 'Every order in the county', detail: "The county's own as well as ours." },
];

function Extent({ standing }: { standing: Directive[] }): ReactNode {
  const everything = useWatch({ name: 'everything' });
  const zones = [...new Set(standing.flatMap(({ zone }) => zone ?? []))].sort();
  const offersHomes = standing.some(({ home }) => home === 'mobile');
  return (
    <>
      {standing.length === 0 && <p>No order is known to stand in this county.</p>}
      <ChoiceField name="everything" label="Lift" options={EXTENTS} />
      {!everything && (
        <GroupFields
          zones={zones}
          noZones="No order here names a zone."
          offersHomes={offersHomes}
          standing={standing}
        />
      )}
    </>
  );
}

function LiftingFields({ counties }: { counties: string[] }): ReactNode {
  const orders = useCountyOrders();
  const countyFips = useWatch({ name: 'countyFips' });
  // The chosen county stays in the list after its last order has gone, so that the form shows what it holds.
  const offered = COUNTIES.filter(({ name, fips }) => counties.includes(name) || fips === countyFips);
  return (
    <>
      {offered.length === 0 && <p>No order is known to stand anywhere.</p>}
      <CountyField counties={offered} />
      {countyFips && <Loaded query={orders}>{({ standing }) => <Extent standing={standing} />}</Loaded>}
    </>
  );
}

interface LiftingProps {
  /** The names of those in which an order stands. */
  counties: string[];
  rework: DraftOf<'lifting'> | undefined;
}

export function LiftingForm({ counties, rework }: LiftingProps): ReactNode {
  const draft = useDraft(rework ? `lifting ${rework.reworks}` : 'lifting', Lifting, {
    kind: 'lifting',
    countyFips: '',
    zones: [],
    homes: [],
    everything: false,
    ...rework,
  });
  return (
    <DraftForm {...draft}>
      <LiftingFields counties={counties} />
    </DraftForm>
  );
}
