import { Lifting, NewOrder } from '@storm/core/console/bulletin';
import type { ListedOrder } from '@storm/core/console/order';
import type { Directive } from '@storm/core/orders/order';
import { isToLeave } from '@storm/core/orders/standing';
import { MINUTE } from '@storm/core/time';
import { COUNTIES, countyByFips, type County } from '@storm/florida/counties';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DraftForm } from '../bulletins/draft-form.tsx';
import { usePolled } from '../data/queries.ts';
import { ChoiceField, SelectField, TextField, type Option } from '../ui/fields.tsx';
import { Loaded } from '../ui/page.tsx';
import { useDraft } from '../ui/use-draft.ts';

const LEVELS: Option[] = [
  { value: 'mandatory', label: 'Mandatory', detail: 'Wakes people up.' },
  { value: 'voluntary', label: 'Voluntary', detail: 'Respects quiet hours.' },
];

type Standing = { standing: ListedOrder[] };

const directivesIn = (standing: ListedOrder[], countyFips: string): Directive[] =>
  standing.flatMap(({ order, directives }) =>
    order.counties.includes(countyByFips(countyFips)?.name ?? '') ? directives : [],
  );

export function CountyField({ counties }: { counties: readonly County[] }): ReactNode {
  const { setValue } = useFormContext();
  const options = [
    { value: '', label: 'Choose a county' },
    ...counties.map(({ fips, name }) => ({ value: fips, label: name })),
  ];
  // Zone A of one county is not zone A of the next.
  return (
    <SelectField name="countyFips" label="County" options={options} onPick={() => setValue('zones', [])} />
  );
}

function ZonesField({ zones, standing }: Standing & { zones: string[] }): ReactNode {
  const countyFips = useWatch({ name: 'countyFips' });
  const options = zones.map((zone) => {
    const order = directivesIn(standing, countyFips).find(
      (directive) => directive.zone === zone && isToLeave(directive),
    );
    return { value: zone, label: `Zone ${zone}`, detail: order && `Now ${order.action}` };
  });
  return <ChoiceField many name="zones" label="Zones" options={options} />;
}

function MappedZones({ countyFips, standing }: Standing & { countyFips: string }): ReactNode {
  return (
    <Loaded query={usePolled<string[]>(`/console/api/zones/${countyFips}`, MINUTE)}>
      {(zones) => (
        <>
          <ZonesField zones={zones} standing={standing} />
          {zones.length === 0 && (
            <p>No zones are known for this county. Write an update for it instead, with a push.</p>
          )}
        </>
      )}
    </Loaded>
  );
}

export function OrderForm({ standing }: Standing): ReactNode {
  const draft = useDraft('order', NewOrder, {
    kind: 'order',
    countyFips: '',
    zones: [],
    text: '',
  });
  const countyFips = useWatch({ control: draft.form.control, name: 'countyFips' });
  return (
    <DraftForm {...draft}>
      <CountyField counties={COUNTIES} />
      {countyFips && <MappedZones countyFips={countyFips} standing={standing} />}
      <ChoiceField name="level" label="Order" options={LEVELS} />
      <TextField
        name="text"
        label="The county's instructions"
        hint="When to leave and who else must, such as people in mobile homes. The review shows the deadline and homes that we read from it."
        rows={4}
      />
    </DraftForm>
  );
}

const EXTENTS: Option[] = [
  { value: false, label: 'Some zones', detail: 'Orders for mobile homes stay.' },
  { value: true, label: 'Every order in the county', detail: "The county's own as well as ours." },
];

export function LiftingForm({ standing }: Standing): ReactNode {
  const draft = useDraft('lifting', Lifting, {
    kind: 'lifting',
    countyFips: '',
    zones: [],
    everything: false,
  });
  const [countyFips, everything] = useWatch({
    control: draft.form.control,
    name: ['countyFips', 'everything'],
  });
  const zones = new Set(directivesIn(standing, countyFips).flatMap(({ zone }) => zone ?? []));
  return (
    <DraftForm {...draft}>
      <CountyField counties={COUNTIES.filter(({ fips }) => directivesIn(standing, fips).length)} />
      {countyFips && <ChoiceField name="everything" label="Lift" options={EXTENTS} />}
      {countyFips && !everything && <ZonesField zones={[...zones].sort()} standing={standing} />}
    </DraftForm>
  );
}
