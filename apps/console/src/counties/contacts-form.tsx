import { CONTACT_LABELS, ContactsChange, LONGEST_COUNTY_TEXT, toEntry } from '@storm/core/console/county';
import { versionOfContacts } from '@storm/core/console/versions';
import type { CountyContacts } from '@storm/core/county/contacts';
import type { ReactNode } from 'react';
import { send, useChange } from '../data/api.ts';
import { TextField } from '../ui/fields.tsx';
import { Form } from '../ui/form.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { SaveButtons } from '../ui/save-buttons.tsx';
import { useDraft } from '../ui/use-draft.ts';

interface ContactsFormProps {
  county: string;
  known: CountyContacts | undefined;
  onDone: () => void;
}

export function ContactsForm({ county, known, onDone }: ContactsFormProps): ReactNode {
  const announce = useAnnounce();
  const start = { ...toEntry(county, known), basis: versionOfContacts(known) };
  const { form, kept } = useDraft(`county ${county}`, ContactsChange, start);
  function close(): void {
    kept.discard();
    onDone();
  }
  const save = useChange(
    (entry: ContactsChange) => send('PUT', '/counties', { entries: [entry] }),
    () => {
      announce(`The app now shows these contacts for ${county} County.`);
      close();
    },
  );
  const labelled = (name: keyof typeof CONTACT_LABELS) => ({ name, label: CONTACT_LABELS[name] });
  return (
    <Form form={form} onValid={save.mutate}>
      <TextField {...labelled('phone')} type="tel" hint="The line that the public should call in a storm." />
      <TextField {...labelled('website')} inputMode="url" />
      <TextField {...labelled('transportPhone')} type="tel" hint="For a ride to a shelter." />
      <TextField {...labelled('registryPhone')} type="tel" hint="Of the county's special needs registry." />
      <TextField {...labelled('registryUrl')} inputMode="url" />
      <TextField
        {...labelled('reentryRules')}
        hint="What holds for every storm, such as passes and ID. For who may go back now, post a notice."
        most={LONGEST_COUNTY_TEXT}
        rows={4}
      />
      <SaveButtons save={save} kept={kept} onCancel={close} />
    </Form>
  );
}
