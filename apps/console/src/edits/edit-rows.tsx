import { effectOf, type Edit } from '@storm/core/console/edit';
import type { ReactNode } from 'react';
import { send, useChange } from '../data/api.ts';
import { Row, Rows, When } from '../ui/page.tsx';
import { Problem } from '../ui/signs.tsx';

function EditRow({ edit }: { edit: Edit }): ReactNode {
  const remove = useChange(() => send('DELETE', '/edits', { id: edit.id }));
  return (
    <Row
      title={edit.subjectName}
      actions={
        <button
          type="button"
          aria-label={`Remove the edit of ${edit.subjectName}`}
          disabled={remove.isPending}
          onClick={() => remove.mutate()}
        >
          Remove
        </button>
      }
    >
      <p className="written">
        <b>{effectOf(edit)}.</b> {edit.note}
      </p>
      <p className="quiet">
        {edit.author}, <When time={edit.editedAt} /> • Until <When time={edit.expiresAt} />
      </p>
      <Problem error={remove.error} />
    </Row>
  );
}

export function EditRows({ edits, empty }: { edits: Edit[]; empty: string }): ReactNode {
  return (
    <Rows empty={empty}>
      {edits.map((edit) => (
        <EditRow key={edit.id} edit={edit} />
      ))}
    </Rows>
  );
}
