import { Lifting, NewOrder } from '@storm/core/console/bulletin';
import type { CountyOrder, ZoneOrder } from '@storm/core/console/order';
import { MINUTE } from '@storm/core/time';
import { COUNTIES, type County } from '@storm/florida/counties';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DraftForm } from '../bulletins/draft-form.tsx';
import { usePolled } from '../data/queries.ts';
import { useDraft } from '../data/use-draft.ts';
import { ChoiceField, SelectField, TextField, type Option } from '../ui/fields.tsx';
import { Loaded } from '../ui/page.tsx';

const LEVELS: Option[] = [
  { value: 'mandatory', label: 'Mandatory', detail: 'Wakes people up.' },
  { value: 'voluntary', label: 'Voluntary', detail: 'Respects quiet hours.' },
];

type Standing = { standing: ZoneOrder[] };

function CountyField({ counties }: { counties: readonly County[] }): ReactNode {
  const { setValue } = useFormContext();
  const options = [
    { value: '', label: 'Choose a county' },
    ...counties.map(({ fips, name }) => ({ value: fips, label: name })),
  ];
  // Zone A of one county is not zone A of the next.
  function startOver(): void {
    setValue('zones', []);
    setValue('sameAs', '');
  }
  return <SelectField name="countyFips" label="County" options={options} onPick={startOver} />;
}

function ZonesField({ zones, standing }: Standing & { zones: string[] }): ReactNode {
  const countyFips = useWatch({ name: 'countyFips' });
  const options = zones.map((zone) => {
    const order = standing.find(
      (candidate) => candidate.countyFips === countyFips && candidate.zone === zone,
    );
    return { value: zone, label: `Zone ${zone}`, detail: order && `Now ${order.level}` };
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

function SameAsField({ countyFips }: { countyFips: string }): ReactNode {
  const { data: sent = [] } = usePolled<CountyOrder[]>(`/console/api/county-orders/${countyFips}`, MINUTE);
  const sameAs = useWatch({ name: 'sameAs' });
  if (sent.length === 0 && !sameAs) return null;
  const options = [
    { value: '', label: 'No, it is new or stricter', detail: 'Notifies everyone in these zones.' },
    ...sent.map(({ eventKey, headline }) => ({
      value: eventKey,
      label: `Yes: ${headline}`,
      detail: 'Shown as one alert. Phones that got the county’s message are not notified again.',
    })),
  ];
  return <ChoiceField name="sameAs" label="Has the county already sent this order?" options={options} />;
}

export function OrderForm({ standing }: Standing): ReactNode {
  const draft = useDraft('order', NewOrder, {
    kind: 'order',
    countyFips: '',
    zones: [],
    text: '',
    sameAs: '',
  });
  const countyFips = useWatch({ control: draft.form.control, name: 'countyFips' });
  return (
    <DraftForm {...draft}>
      <CountyField counties={COUNTIES} />
      {countyFips && <MappedZones countyFips={countyFips} standing={standing} />}
      {countyFips && <SameAsField countyFips={countyFips} />}
      <ChoiceField name="level" label="Order" options={LEVELS} />
      <TextField
        name="text"
        label="The county's instructions"
        hint="When to leave and who else must, such as people in mobile homes. To widen an order, tick only the added zones."
        rows={4}
      />
    </DraftForm>
  );
}

export function LiftingForm({ standing }: Standing): ReactNode {
  const draft = useDraft('lifting', Lifting, { kind: 'lifting', countyFips: '', zones: [] });
  const countyFips = useWatch({ control: draft.form.control, name: 'countyFips' });
  const zones = standing.filter((order) => order.countyFips === countyFips).map(({ zone }) => zone);
  return (
    <DraftForm {...draft}>
      <CountyField
        counties={COUNTIES.filter(({ fips }) => standing.some((order) => order.countyFips === fips))}
      />
      {countyFips && <ZonesField zones={zones.sort()} standing={standing} />}
    </DraftForm>
  );
}
