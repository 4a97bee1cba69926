import { effectOf, type Edit } from '@storm/core/console/edit';
import { versionOfEdit } from '@storm/core/console/versions';
import type { ReactNode } from 'react';
import { send, useChange } from '../data/api.ts';
import { useAnnounce } from '../ui/notice.tsx';
import { Row, Rows, When } from '../ui/page.tsx';
import { Refusal } from '../ui/refusal.tsx';

function EditRow({ edit }: { edit: Edit }): ReactNode {
  const { id, editedAt, subjectName } = edit;
  const announce = useAnnounce();
  const remove = useChange(
    () => send('DELETE', '/edits', { id, basis: versionOfEdit(edit) }),
    () =>
      announce(`Removed the edit of ${subjectName}.`, () => send('POST', '/edits/restore', { id, editedAt })),
  );
  return (
    <Row
      title={subjectName}
      actions={
        <button
          type="button"
          aria-label={`Remove the edit of ${subjectName}`}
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
        {edit.author}, <When time={editedAt} /> • Until <When time={edit.expiresAt} />
      </p>
      <Refusal error={remove.error} />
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
