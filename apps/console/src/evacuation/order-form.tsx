import { LONGEST_INSTRUCTIONS, NewOrder, type DraftOf } from '@storm/core/console/bulletin';
import { groupsIn } from '@storm/core/console/order';
import type { OrderLevel } from '@storm/core/orders/order';
import { COUNTIES, countyByFips } from '@storm/florida/counties';
import { fixedPartOf } from '@storm/strings/order-wording';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DraftForm } from '../bulletins/draft-form.tsx';
import { CountyField } from './county-field.tsx';
import { useNow } from '../data/queries.ts';
import { ChoiceField, TextField, type Option } from '../ui/fields.tsx';
import { Loaded } from '../ui/page.tsx';
import { colorsOf } from '../ui/signs.tsx';
import { useDraft } from '../ui/use-draft.ts';
import { GroupFields, useCountyOrders } from './county-orders.tsx';
import { DeadlineField } from './deadline-field.tsx';
import { INSTRUCTIONS, LEVEL_TONES } from '../bulletins/order-preview.tsx';

const LEVELS: Option[] = [
  {
    value: 'mandatory',
    label: 'Mandatory',
    detail: 'Wakes people up.',
    tone: LEVEL_TONES.mandatory,
  },
  { value: 'voluntary', label: 'Voluntary', detail: 'Respects quiet hours.', tone: LEVEL_TONES.voluntary },
];

const NO_ZONES = "We have none for this county from the state's map. For a part of it, write an update.";

function Instructions({ timeZone }: { timeZone: string | undefined }): ReactNode {
  const now = useNow();
  const [level, zones, homes, deadline] = useWatch({ name: ['level', 'zones', 'homes', 'deadline'] });
  const groups = groupsIn({ zones, homes });
  return INSTRUCTIONS.map(({ field, language, label, hint }) => (
    <TextField
      key={field}
      name={field}
      label={label}
      hint={hint}
      lang={language}
      most={LONGEST_INSTRUCTIONS}
      rows={language === 'en' ? 3 : 2}
      lead={
        level &&
        groups.length > 0 && (
          <p className="fixed-part" lang={language} style={colorsOf(LEVEL_TONES[level as OrderLevel])}>
            {fixedPartOf({ level, groups, deadline }, { language, timeZone, now })}
          </p>
        )
      }
    />
  ));
}

function OrderFields(): ReactNode {
  const orders = useCountyOrders();
  const county = countyByFips(useWatch({ name: 'countyFips' }));
  return (
    <>
      <CountyField counties={COUNTIES} />
      <ChoiceField name="level" label="Order" options={LEVELS} />
      {county && (
        <>
          <Loaded query={orders}>
            {({ zones, standing }) => (
              <GroupFields zones={zones} noZones={NO_ZONES} offersHomes standing={standing} />
            )}
          </Loaded>
          <DeadlineField timeZone={county.timeZone} />
        </>
      )}
      <Instructions timeZone={county?.timeZone} />
    </>
  );
}

export function OrderForm({ rework }: { rework: DraftOf<'order'> | undefined }): ReactNode {
  const draft = useDraft(rework ? `order ${rework.reworks}` : 'order', NewOrder, {
    kind: 'order',
    countyFips: '',
    zones: [],
    homes: [],
    deadline: null,
    text: '',
    spanish: '',
    creole: '',
    ...rework,
  });
  return (
    <DraftForm {...draft}>
      <OrderFields />
    </DraftForm>
  );
}
