import { CONTACT_FIELDS, CONTACT_LABELS } from '@storm/core/console/county';
import type { CountyContacts } from '@storm/core/county/contacts';
import { MINUTE } from '@storm/core/time';
import { COUNTIES } from '@storm/florida/counties';
import { useId, useState, type ReactNode } from 'react';
import { usePolled } from '../data/queries.ts';
import { Dialog } from '../ui/dialog.tsx';
import { Loaded, Page, Row, Rows, Section, When } from '../ui/page.tsx';
import { ContactsForm } from './contacts-form.tsx';
import { ContactsImport } from './contacts-import.tsx';

function ContactsRow({ contacts, onEdit }: { contacts: CountyContacts; onEdit: () => void }): ReactNode {
  const { county, phone, updatedAt } = contacts;
  const missing = CONTACT_FIELDS.filter((field) => !contacts[field]).map((field) => CONTACT_LABELS[field]);
  return (
    <Row
      title={county}
      actions={
        <button type="button" aria-label={`Edit ${county}`} onClick={onEdit}>
          Edit
        </button>
      }
    >
      <p className="quiet">
        {phone && `${phone} • `}
        {updatedAt ? (
          <>
            Saved <When time={updatedAt} />
          </>
        ) : (
          'Shipped with the app. Check it with the county.'
        )}
      </p>
      {missing.length > 0 && <p className="quiet">Missing: {missing.join(', ').toLowerCase()}</p>}
    </Row>
  );
}

function Counties({ all }: { all: CountyContacts[] }): ReactNode {
  const id = useId();
  const [chosen, choose] = useState('');
  const close = (): void => choose('');
  const contactsOf = (name: string): CountyContacts | undefined => all.find(({ county }) => county === name);
  const entered = COUNTIES.flatMap(({ name }) => contactsOf(name) ?? []);
  return (
    <div className="columns">
      <Section title={`Contacts for ${entered.length} of ${COUNTIES.length} counties`}>
        <p>Where a county has none, the app shows the state’s.</p>
        <div className="field">
          <label htmlFor={id}>Enter a county’s contacts</label>
          <select id={id} value={chosen} onChange={({ target }) => choose(target.value)}>
            <option value="">Choose a county</option>
            {COUNTIES.map(({ name }) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </div>
        <Rows empty="None has been entered.">
          {entered.map((contacts) => (
            <ContactsRow key={contacts.county} contacts={contacts} onEdit={() => choose(contacts.county)} />
          ))}
        </Rows>
      </Section>
      <Section title="Import a spreadsheet">
        <ContactsImport />
      </Section>
      {chosen && (
        <Dialog title={`${chosen} County`} onClose={close}>
          <ContactsForm county={chosen} known={contactsOf(chosen)} onDone={close} />
        </Dialog>
      )}
    </div>
  );
}

export function CountiesPage(): ReactNode {
  return (
    <Page title="Counties">
      <Loaded query={usePolled<CountyContacts[]>('/console/api/counties', MINUTE)}>
        {(all) => <Counties all={all} />}
      </Loaded>
    </Page>
  );
}
