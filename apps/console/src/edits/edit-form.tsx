import { LONGEST_EDIT_HOURS, LONGEST_NOTE, type Edit, type EditRequest } from '@storm/core/console/edit';
import { versionOfEdit } from '@storm/core/console/versions';
import type { ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { send, useChange } from '../data/api.ts';
import { useDesk, useStaff } from '../data/queries.ts';
import { durationsUpTo, SelectField, TextField } from '../ui/fields.tsx';
import { Form } from '../ui/form.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { SaveButtons } from '../ui/save-buttons.tsx';
import { useDraft } from '../ui/use-draft.ts';

interface EditFormProps<Request extends EditRequest & FieldValues> {
  schema: z.ZodType<Request, Request>;
  blank: DefaultValues<Request> & Pick<Request, 'kind' | 'subjectId'>;
  onDone: () => void;
  children?: ReactNode;
}

/** The form for any kind of edit. It starts from the subject's present edit, which saving replaces. */
export function EditForm<Request extends EditRequest>({
  schema,
  blank,
  onDone,
  children,
}: EditFormProps<Request>): ReactNode {
  const { name } = useStaff();
  const announce = useAnnounce();
  const { kind, subjectId } = blank;
  const present = useDesk().data?.edits.find((edit) => edit.kind === kind && edit.subjectId === subjectId);
  const { form, kept } = useDraft(`${kind} ${subjectId}`, schema, {
    ...blank,
    ...present,
    basis: versionOfEdit(present),
  });
  function close(): void {
    kept.discard();
    onDone();
  }
  const save = useChange(
    (request: Request) => send<Edit>('PUT', '/edits', request),
    ({ subjectName }) => {
      announce(`The app now shows your edit of ${subjectName}.`);
      close();
    },
  );
  return (
    <Form form={form} onValid={save.mutate}>
      {children}
      <TextField
        name="note"
        label="Note"
        hint={`The app shows it to the public as from ${name}.`}
        most={LONGEST_NOTE}
        rows={3}
      />
      <SelectField
        name="lastsHours"
        label="Expires after"
        options={durationsUpTo(LONGEST_EDIT_HOURS[kind])}
      />
      <SaveButtons save={save} kept={kept} onCancel={close} />
    </Form>
  );
}
