import { NewUpdate, type DraftOf } from '@storm/core/console/bulletin';
import type { Occasion, Opening } from '@storm/core/console/opening';
import type { Template } from '@storm/core/console/template';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Link, useSearchParams } from 'wouter';
import { DraftForm } from '../bulletins/draft-form.tsx';
import { request } from '../data/api.ts';
import { ChoiceField, SelectField, type Option } from '../ui/fields.tsx';
import { Page } from '../ui/page.tsx';
import { Problem } from '../ui/signs.tsx';
import { useDraft } from '../ui/use-draft.ts';
import { ClipField } from './clip-field.tsx';
import { BLANK_CONTENT, ContentFields, DURATIONS } from './content-fields.tsx';
import { LivePreview } from './live-preview.tsx';
import { OccasionPicker } from './occasion-picker.tsx';
import { TargetField } from './target-field.tsx';
import { TemplatePicker } from './template-picker.tsx';
import { occasionIn, targetIn } from './write-address.ts';

const TITLE = 'Write an update';

const BLANK: DraftOf<'update'> = {
  kind: 'update',
  content: { ...BLANK_CONTENT, clipId: null },
  target: { kind: 'counties', counties: [] },
  lastsHours: 6,
  push: false,
};

const DELIVERIES: Option[] = [
  { value: false, label: 'Feed only' },
  { value: true, label: 'Feed and push' },
];

interface UpdateFormProps {
  title: string;
  /** Of its draft in this browser. */
  name: string;
  start: DraftOf<'update'>;
  blanks?: Opening['blanks'];
}

export function UpdateForm({ title, name, start, blanks = {} }: UpdateFormProps): ReactNode {
  const { form, kept } = useDraft(name, NewUpdate, start);
  const [isPushed, words] = useWatch({ control: form.control, name: ['push', 'content.en'] });
  function takeTemplate({ content, lastsHours }: Template): void {
    form.setValue('content', { ...form.getValues('content'), ...content }, { shouldValidate: true });
    form.setValue('lastsHours', lastsHours);
  }
  const starters = (
    <div className="buttons">
      <OccasionPicker />
      <TemplatePicker known={blanks} hasWords={Boolean(words.title || words.body)} onUse={takeTemplate} />
    </div>
  );
  return (
    <Page title={title} action={starters}>
      <DraftForm form={form} kept={kept}>
        <div className="columns">
          <div className="stack">
            <ContentFields>
              <div className="pair">
                <ChoiceField name="push" label="Delivery" options={DELIVERIES} />
                <SelectField name="lastsHours" label="Expires after" options={DURATIONS} />
              </div>
            </ContentFields>
            <ClipField />
          </div>
          <div className="stack">
            <LivePreview isPushed={isPushed} />
            <TargetField />
          </div>
        </div>
      </DraftForm>
    </Page>
  );
}

/** The shortest choice that lasts as long. */
const listedHours = (hours: number): number =>
  DURATIONS.map(({ value }) => Number(value)).find((listed) => listed >= hours) ?? BLANK.lastsHours;

function FromOccasion({ occasion, name }: { occasion: Occasion; name: string }): ReactNode {
  const { data, error } = useQuery({
    queryKey: ['opening', occasion],
    queryFn: () => request<Opening>(`/console/api/opening?${new URLSearchParams(occasion).toString()}`),
    gcTime: 0,
    // The form takes it once.
    staleTime: Infinity,
  });
  if (data) {
    const { content, target, lastsHours, blanks } = data;
    const start = { ...BLANK, content, target, lastsHours: listedHours(lastsHours) };
    return <UpdateForm title={`Write about: ${data.name}`} name={name} start={start} blanks={blanks} />;
  }
  return (
    <Page title={TITLE}>
      {!error && <output className="quiet">Loading…</output>}
      <Problem error={error}>
        <Link href="/write">Start from nothing</Link>
      </Problem>
    </Page>
  );
}

/** Each starting point has a draft of its own, so that following a link costs nobody their words. */
export function WritePage(): ReactNode {
  const [query] = useSearchParams();
  const name = `update ${query.toString()}`.trim();
  const occasion = occasionIn(query);
  if (occasion) return <FromOccasion key={name} occasion={occasion} name={name} />;
  return <UpdateForm key={name} title={TITLE} name={name} start={{ ...BLANK, target: targetIn(query) }} />;
}
