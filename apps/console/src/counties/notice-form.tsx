import { NoticeTopic } from '@storm/core/alerts/alert';
import {
  LONGEST_COUNTY_TEXT,
  LONGEST_NOTICE_HOURS,
  NoticeEntry,
  type ListedNotice,
} from '@storm/core/console/county';
import { versionOfNotices } from '@storm/core/console/versions';
import { MINUTE } from '@storm/core/time';
import { COUNTIES, countyByFips } from '@storm/florida/counties';
import { recoveryStrings } from '@storm/strings/recovery';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { send, useChange } from '../data/api.ts';
import { usePolled } from '../data/queries.ts';
import { Choice, ChoiceField, durationsUpTo, SelectField, TextField, type Option } from '../ui/fields.tsx';
import { Form } from '../ui/form.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { Loaded } from '../ui/page.tsx';
import { SaveButtons } from '../ui/save-buttons.tsx';
import { useBasis, useDraft } from '../ui/use-draft.ts';
import { CountyField } from '../evacuation/county-field.tsx';

const TOPICS = NoticeTopic.options.map((value) => ({ value, label: recoveryStrings.en.topics[value] }));

const WHO_MAY_GO_BACK: Option[] = [
  { value: 'closed', label: 'Nobody yet' },
  { value: 'limited', label: 'Some, or on conditions', detail: 'People are told to read the words.' },
  { value: 'open', label: 'Everybody', detail: 'Lift any order too, or its homes are not told yes.' },
];

function ZonesField({ countyFips }: { countyFips: string }): ReactNode {
  return (
    <Loaded query={usePolled<string[]>(`/console/api/zones/${countyFips}`, MINUTE)}>
      {(zones) =>
        zones.length > 0 && (
          <ChoiceField
            many
            name="zones"
            label="Zones"
            hint="With none chosen, it is for the whole county."
            options={zones.map((zone) => ({ value: zone, label: `Zone ${zone}` }))}
          />
        )
      }
    </Loaded>
  );
}

interface NoticeFormProps {
  inForce: ListedNotice[] | undefined;
  /** Opens the review of a push for the notice that has just been posted. */
  onPush: (id: string) => void;
}

export function NoticeForm({ inForce, onPush }: NoticeFormProps): ReactNode {
  const [isToPush, setToPush] = useState(false);
  const announce = useAnnounce();
  const blank = { countyFips: '', zones: [], reentry: null, text: '', spanish: '', lastsHours: 24 };
  const { form, kept } = useDraft('public-notice', NoticeEntry, blank);
  const [countyFips, topic] = useWatch({ control: form.control, name: ['countyFips', 'topic'] });
  const county = countyByFips(countyFips)?.name ?? '';
  const own = inForce?.filter(({ counties }) => counties.includes(county));
  useBasis(form, county && own ? versionOfNotices(own) : undefined, Boolean(topic));
  const save = useChange(
    (entry: NoticeEntry) => send('PUT', `/public-notices/${kept.id}`, entry),
    () => {
      announce('The app now shows the notice.');
      if (isToPush) onPush(kept.id);
      kept.discard();
    },
  );
  return (
    <Form form={form} onValid={save.mutate}>
      <p>It shows in the app and on the text page.</p>
      <CountyField counties={COUNTIES} />
      {countyFips && <ZonesField countyFips={countyFips} />}
      <ChoiceField name="topic" label="About" options={TOPICS} />
      {topic === 're-entry' && (
        <ChoiceField name="reentry" label="Who may go back" options={WHO_MAY_GO_BACK} />
      )}
      <TextField name="text" label="The county's words" most={LONGEST_COUNTY_TEXT} rows={4} />
      <TextField name="spanish" label="In Spanish (optional)" lang="es" most={LONGEST_COUNTY_TEXT} rows={2} />
      <SelectField name="lastsHours" label="Ends after" options={durationsUpTo(LONGEST_NOTICE_HOURS)} />
      <Choice
        type="checkbox"
        label="Push it too"
        detail="The review opens next."
        checked={isToPush}
        onChange={() => setToPush(!isToPush)}
      />
      <SaveButtons save={save} kept={kept} />
    </Form>
  );
}
