import type { Opening } from '@storm/core/console/opening';
import { blanksIn, fillBlanks, type Template } from '@storm/core/console/template';
import { line } from '@storm/core/console/text';
import { LONGEST_TITLE } from '@storm/core/console/update';
import { SECOND } from '@storm/core/time';
import { SEVERITY_TONES } from '@storm/design/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import { FileText } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { z } from 'zod';
import { usePolled } from '../data/queries.ts';
import { Dialog } from '../ui/dialog.tsx';
import { TextField } from '../ui/fields.tsx';
import { Form, useSchemaForm } from '../ui/form.tsx';
import { Loaded, Row, Rows } from '../ui/page.tsx';
import { Tag } from '../ui/signs.tsx';

export const useTemplates = (): UseQueryResult<Template[]> =>
  usePolled('/console/api/templates', 15 * SECOND);

interface PickerProps {
  /** What the occasion offers for the blanks. */
  known: Opening['blanks'];
  hasWords: boolean;
  onUse: (filled: Template) => void;
}

const Answers = z.object({ answers: z.array(line(LONGEST_TITLE, 'Fill this in.')) });

function BlanksForm({
  template,
  known,
  onUse,
}: Omit<PickerProps, 'hasWords'> & { template: Template }): ReactNode {
  const blanks = blanksIn(template.content);
  const offered = new Map(Object.entries(known));
  const form = useSchemaForm(Answers, { answers: blanks.map((name) => offered.get(name) ?? '') });
  useEffect(() => form.setFocus('answers.0'), [form]);
  function fill({ answers }: z.infer<typeof Answers>): void {
    const values = new Map(blanks.map((name, index) => [name, answers[index]!]));
    onUse(fillBlanks(template, values));
  }
  return (
    <Form form={form} onValid={fill}>
      <p className="rows feed-preview written">
        <b>{template.content.en.title}</b>
        {`\n${template.content.en.body}`}
      </p>
      <p>
        Each goes into all three languages as you type it, so keep to names, numbers and times such as 6 PM.
      </p>
      {blanks.map((name, index) => (
        <TextField key={name} name={`answers.${index}`} label={name[0]!.toUpperCase() + name.slice(1)} />
      ))}
      <div className="buttons">
        <button className="main">Fill in the update</button>
      </div>
    </Form>
  );
}

export function TemplateRow({
  template,
  actions,
  children,
}: {
  template: Template;
  actions: ReactNode;
  children?: ReactNode;
}): ReactNode {
  const { severity, en } = template.content;
  return (
    <Row title={template.name} tags={<Tag tone={SEVERITY_TONES[severity]}>{severity}</Tag>} actions={actions}>
      <p className="quiet">{en.title}</p>
      {children}
    </Row>
  );
}

function TemplateChoice({ hasWords, ...props }: PickerProps): ReactNode {
  const templates = useTemplates();
  const [chosen, setChosen] = useState<Template>();
  if (chosen) return <BlanksForm template={chosen} {...props} />;
  const choose = (template: Template): void =>
    blanksIn(template.content).length ? setChosen(template) : props.onUse(fillBlanks(template, new Map()));
  return (
    <>
      {hasWords && <p>A template replaces the words that are there. The area stays.</p>}
      <Loaded query={templates}>
        {(all) => (
          <Rows empty="There is no template yet.">
            {all.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                actions={
                  <button type="button" aria-label={`Use ${template.name}`} onClick={() => choose(template)}>
                    Use
                  </button>
                }
              />
            ))}
          </Rows>
        )}
      </Loaded>
      <Link href="/templates">Edit the templates</Link>
    </>
  );
}

/** It has a form of its own, so it must stand outside the update's. */
export function TemplatePicker({ onUse, ...props }: PickerProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button type="button" onClick={() => setOpen(true)}>
        <FileText aria-hidden /> Use a template
      </button>
      {isOpen && (
        <Dialog title="Use a template" onClose={() => setOpen(false)}>
          <TemplateChoice {...props} onUse={(filled) => [onUse(filled), setOpen(false)]} />
        </Dialog>
      )}
    </>
  );
}
