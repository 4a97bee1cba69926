import { Correction, Retraction } from '@storm/core/console/bulletin';
import { tracedTo, type Update } from '@storm/core/console/update';
import { versionOfUpdate } from '@storm/core/console/versions';
import type { ReactNode } from 'react';
import { DraftForm } from '../bulletins/draft-form.tsx';
import { useUpdates } from '../data/queries.ts';
import { SelectField, TextField } from '../ui/fields.tsx';
import { Loaded, Page, Section } from '../ui/page.tsx';
import { useDraft } from '../ui/use-draft.ts';
import { ClipField } from './clip-field.tsx';
import { ContentFields, DURATIONS } from './content-fields.tsx';
import { LivePreview } from './live-preview.tsx';
import { UpdateRow } from './update-row.tsx';

const EXPIRIES = [{ value: null, label: 'Keep the present expiry' }, ...DURATIONS];

interface AmendProps {
  id: string;
  title: string;
  /** Whom it is pushed to, if the original was pushed. */
  reach: string;
  Form: (props: { update: Update }) => ReactNode;
}

function AmendPage({ id, title, reach, Form }: AmendProps): ReactNode {
  return (
    <Page title={title}>
      <Loaded query={useUpdates()}>
        {(updates) => {
          const update = updates.find((candidate) => candidate.id === id);
          if (!update) return <p>There is no such update.</p>;
          return (
            <div className="stack">
              <Section title="The update">
                <ul className="rows">
                  <UpdateRow update={update} readOnly />
                </ul>
              </Section>
              <p>
                {update.pushIds.length
                  ? reach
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

function CorrectionForm({ update }: { update: Update }): ReactNode {
  const { id, pushIds } = update;
  const [content, basis] = [tracedTo(update.content, update.content), versionOfUpdate(update)];
  const start = { kind: 'correction', updateId: id, basis, content, lastsHours: null } as const;
  return (
    <DraftForm {...useDraft(`correction ${id}`, Correction, start)}>
      <div className="columns">
        <div className="stack">
          <ContentFields>
            <SelectField name="lastsHours" label="Expires after" options={EXPIRIES} />
          </ContentFields>
          <ClipField />
        </div>
        <LivePreview isCorrection isPushed={pushIds.length > 0} />
      </div>
    </DraftForm>
  );
}

function RetractionForm({ update }: { update: Update }): ReactNode {
  const start = {
    kind: 'retraction',
    updateId: update.id,
    basis: versionOfUpdate(update),
    reason: '',
  } as const;
  return (
    <DraftForm {...useDraft(`retraction ${update.id}`, Retraction, start)}>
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
  const reach =
    'This is pushed to the phones that got the original. If you raise the severity, it also goes to those in the area that then qualify.';
  return <AmendPage id={id} title="Correct an update" reach={reach} Form={CorrectionForm} />;
}

export function RetractPage({ id }: { id: string }): ReactNode {
  const reach = 'This is pushed to the phones that got the original, and to no others.';
  return <AmendPage id={id} title="Retract an update" reach={reach} Form={RetractionForm} />;
}
