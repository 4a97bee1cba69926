import { NewUpdate, type DraftOf } from '@storm/core/console/bulletin';
import { LONGEST_UPDATE_HOURS } from '@storm/core/console/update';
import type { ReactNode } from 'react';
import { Redirect } from 'wouter';
import { DraftForm } from '../bulletins/draft-form.tsx';
import { useDesk } from '../data/queries.ts';
import { ChoiceField, durationsUpTo, SelectField, type Option } from '../ui/fields.tsx';
import { Loaded, Page } from '../ui/page.tsx';
import { useDraft } from '../ui/use-draft.ts';
import { ContentFields } from './content-fields.tsx';
import { TargetField } from './target-field.tsx';

const NO_WORDS = { title: '', body: '' };

const BLANK: DraftOf<'update'> = {
  kind: 'update',
  content: { en: NO_WORDS, es: NO_WORDS, ht: NO_WORDS, severity: 'moderate', clipId: null },
  target: { kind: 'counties', counties: [] },
  lastsHours: 6,
  push: false,
};

const DELIVERIES: Option[] = [
  { value: false, label: 'Feed only' },
  { value: true, label: 'Feed and push' },
];

function UpdateForm({ name, start }: { name: string; start: DraftOf<'update'> }): ReactNode {
  return (
    <DraftForm {...useDraft(name, NewUpdate, start)}>
      <div className="columns">
        <div className="stack">
          <ContentFields>
            <div className="pair">
              <ChoiceField name="push" label="Delivery" options={DELIVERIES} />
              <SelectField
                name="lastsHours"
                label="Expires after"
                options={durationsUpTo(LONGEST_UPDATE_HOURS)}
              />
            </div>
          </ContentFields>
        </div>
        <TargetField />
      </div>
    </DraftForm>
  );
}

export function WritePage(): ReactNode {
  return (
    <Page title="Write an update">
      <UpdateForm name="update" start={BLANK} />
    </Page>
  );
}

/** Starts from an update that was not approved, without touching the draft of the Write page. */
export function RewritePage({ bulletinId }: { bulletinId: string }): ReactNode {
  return (
    <Page title="Rework an update">
      <Loaded query={useDesk()}>
        {({ unsent }) => {
          const draft = unsent.find(({ id }) => id === bulletinId)?.draft;
          return draft?.kind === 'update' ? (
            <UpdateForm name={`update ${bulletinId}`} start={draft} />
          ) : (
            <Redirect to="/write" />
          );
        }}
      </Loaded>
    </Page>
  );
}
