import { Correction, Retraction } from '@storm/core/console/bulletin';
import { LONGEST_UPDATE_HOURS, type Update } from '@storm/core/console/update';
import type { ReactNode } from 'react';
import { DraftForm } from '../bulletins/draft-form.tsx';
import { useUpdates } from '../data/queries.ts';
import { durationsUpTo, SelectField, TextField } from '../ui/fields.tsx';
import { Loaded, Page, Section } from '../ui/page.tsx';
import { useDraft } from '../ui/use-draft.ts';
import { ContentFields } from './content-fields.tsx';
import { UpdateRow } from './update-row.tsx';

const EXPIRIES = [{ value: null, label: 'Keep the present expiry' }, ...durationsUpTo(LONGEST_UPDATE_HOURS)];

interface AmendProps {
  id: string;
  title: string;
  Form: (props: { update: Update }) => ReactNode;
}

function AmendPage({ id, title, Form }: AmendProps): ReactNode {
  return (
    <Page title={title}>
      <Loaded query={useUpdates()}>
        {(updates) => {
          const update = updates.find((candidate) => candidate.id === id);
          if (!update) return <p>There is no such update.</p>;
          return (
            <div className="stack narrow">
              <Section title="The update">
                <ul className="rows">
                  <UpdateRow update={update} readOnly />
                </ul>
              </Section>
              <p>
                {update.pushIds.length
                  ? 'This is pushed to the phones that got the original, and to no others.'
                  : 'The original was not pushed, so this changes the feed alone.'}
              </p>
              <Form update={update} />
            </div>
          );
        }}
      </Loaded>
    </Page>
  );
}

function CorrectionForm({ update: { id, content } }: { update: Update }): ReactNode {
  const start = { kind: 'correction', updateId: id, content, lastsHours: null } as const;
  return (
    <DraftForm {...useDraft(`correction ${id}`, Correction, start)}>
      <ContentFields>
        <SelectField name="lastsHours" label="Expires after" options={EXPIRIES} />
      </ContentFields>
    </DraftForm>
  );
}

function RetractionForm({ update: { id } }: { update: Update }): ReactNode {
  return (
    <DraftForm
      {...useDraft(`retraction ${id}`, Retraction, { kind: 'retraction', updateId: id, reason: '' })}
    >
      <TextField
        name="reason"
        label="Reason"
        hint="Readers see this. Say what was wrong and what holds instead."
        rows={3}
      />
    </DraftForm>
  );
}

export function CorrectPage({ id }: { id: string }): ReactNode {
  return <AmendPage id={id} title="Correct an update" Form={CorrectionForm} />;
}

export function RetractPage({ id }: { id: string }): ReactNode {
  return <AmendPage id={id} title="Retract an update" Form={RetractionForm} />;
}
