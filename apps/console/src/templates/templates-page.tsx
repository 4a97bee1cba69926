import { versionOfTemplate, type Template } from '@storm/core/console/template';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { send, useChange } from '../data/api.ts';
import { ConfirmButton } from '../ui/confirm-button.tsx';
import { Loaded, Page, Rows, When } from '../ui/page.tsx';
import { Refusal } from '../ui/refusal.tsx';
import { TemplateRow, useTemplates } from '../updates/template-picker.tsx';
import { OutdatedTags } from '../updates/update-row.tsx';

function EditableRow({ template }: { template: Template }): ReactNode {
  const { id, name, content, saved } = template;
  const remove = useChange(() => send('DELETE', `/templates/${id}`, { basis: versionOfTemplate(template) }));
  return (
    <TemplateRow
      template={template}
      actions={
        <>
          <Link className="button" href={`/templates/${id}`} aria-label={`Edit ${name}`}>
            Edit
          </Link>
          <ConfirmButton
            label="Remove"
            question={`Remove “${name}”?`}
            consequence="It goes for the whole team. The log keeps its English words."
            onConfirm={() => remove.mutate()}
          />
        </>
      }
    >
      <p className="excerpt">{content.en.body}</p>
      <p className="quiet">
        {saved ? (
          <>
            {saved.by}, <When time={saved.at} />
          </>
        ) : (
          'Came with the server. Have its machine translations checked.'
        )}{' '}
        <OutdatedTags words={content} />
      </p>
      <Refusal error={remove.error} />
    </TemplateRow>
  );
}

export function TemplatesPage(): ReactNode {
  const add = (
    <Link className="button main" href="/templates/new">
      <Plus aria-hidden /> Add a template
    </Link>
  );
  return (
    <Page title="Templates" action={add}>
      <Loaded query={useTemplates()}>
        {(templates) => (
          <Rows empty="There is no template. Add one for what you write often.">
            {templates.map((template) => (
              <EditableRow key={template.id} template={template} />
            ))}
          </Rows>
        )}
      </Loaded>
    </Page>
  );
}
