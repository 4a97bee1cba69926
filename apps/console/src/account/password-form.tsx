import { PasswordChange, SHORTEST_PASSWORD } from '@storm/core/console/staff';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { send, useChange } from '../data/api.ts';
import { useStaff } from '../data/queries.ts';
import { TextField } from '../ui/fields.tsx';
import { Form, useSchemaForm } from '../ui/form.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { Problem } from '../ui/signs.tsx';

const TypedTwice = PasswordChange.extend({ again: z.string().normalize() }).refine(
  ({ password, again }) => password === again,
  { path: ['again'], error: 'The two do not match.' },
);

export function PasswordForm(): ReactNode {
  const { username, hasPassword } = useStaff();
  const announce = useAnnounce();
  const form = useSchemaForm(TypedTwice, { current: '', password: '', again: '' });
  const save = useChange(
    ({ current, password }: PasswordChange) => send('PUT', '/account/password', { current, password }),
    () => {
      form.reset();
      announce('Your password is saved. Your other sessions have ended.');
    },
  );
  return (
    <Form form={form} onValid={save.mutate}>
      <p>
        You sign in as <b>{username}</b>.
      </p>
      <input hidden readOnly autoComplete="username" value={username} />
      {hasPassword && (
        <TextField name="current" label="Current password" type="password" autoComplete="current-password" />
      )}
      <TextField
        name="password"
        label="New password"
        hint={`At least ${SHORTEST_PASSWORD} characters. A few unrelated words work well.`}
        type="password"
        autoComplete="new-password"
      />
      <TextField name="again" label="New password again" type="password" autoComplete="new-password" />
      <Problem error={save.error} />
      <button className="main" disabled={save.isPending}>
        Save the password
      </button>
    </Form>
  );
}
