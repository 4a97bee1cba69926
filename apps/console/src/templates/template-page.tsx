import {
  LONGEST_TEMPLATE_NAME,
  TemplateChange,
  versionOfTemplate,
  type Template,
} from '@storm/core/console/template';
import { tracedTo } from '@storm/core/console/update';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { send, useChange } from '../data/api.ts';
import { SelectField, TextField } from '../ui/fields.tsx';
import { Form } from '../ui/form.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { Loaded, Page } from '../ui/page.tsx';
import { SaveButtons } from '../ui/save-buttons.tsx';
import { useDraft } from '../ui/use-draft.ts';
import { BLANK_CONTENT, ContentFields, DURATIONS } from '../updates/content-fields.tsx';
import { LivePreview } from '../updates/live-preview.tsx';
import { useTemplates } from '../updates/template-picker.tsx';

function TemplateForm({ template }: { template?: Template }): ReactNode {
  const announce = useAnnounce();
  const [, navigate] = useLocation();
  const { id, name = '', content = BLANK_CONTENT, lastsHours = 6 } = template ?? {};
  const start = { name, content: tracedTo(content, content), lastsHours, basis: versionOfTemplate(template) };
  const { form, kept } = useDraft(`template ${id ?? 'new'}`, TemplateChange, start);
  function leave(): void {
    kept.discard();
    navigate('/templates');
  }
  const save = useChange(
    (change: TemplateChange) => send('PUT', `/templates/${id ?? kept.id}`, change),
    () => [announce('The template is saved for the whole team.'), leave()],
  );
  return (
    <Form form={form} onValid={save.mutate}>
      <div className="columns">
        <div className="stack">
          <TextField name="name" label="Name" hint="Only staff see it." most={LONGEST_TEMPLATE_NAME} />
          <ContentFields>
            <SelectField name="lastsHours" label="Expires after" options={DURATIONS} />
          </ContentFields>
        </div>
        <div className="stack">
          <LivePreview isPushed />
          <p>
            A word in braces, such as {'{place}'}, {'{time}'} or {'{storm}'}, is a blank. Whoever uses the
            template fills it in once for all three languages.
          </p>
        </div>
      </div>
      <SaveButtons save={save} kept={kept} label="Save the template" onCancel={leave} />
    </Form>
  );
}

/** `new` is one that does not exist yet. */
export function TemplatePage({ id }: { id: string }): ReactNode {
  return (
    <Page title={id === 'new' ? 'Add a template' : 'Edit a template'}>
      <Loaded query={useTemplates()}>
        {(templates) => {
          const template = templates.find((each) => each.id === id);
          if (template || id === 'new') return <TemplateForm template={template} />;
          return (
            <p>
              There is no such template. <Link href="/templates">See the templates</Link>
            </p>
          );
        }}
      </Loaded>
    </Page>
  );
}
