import { SignIn, type Session } from '@storm/core/console/staff';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { useLocationProperty } from 'wouter/use-browser-location';
import { codeOf, queryClient, send, SESSION_PATH } from '../data/api.ts';
import { TextField } from '../ui/fields.tsx';
import { Form, useSchemaForm } from '../ui/form.tsx';
import { ModeBand } from '../ui/mode-band.tsx';
import { Problem } from '../ui/signs.tsx';

/** The token of a one-time link, if that is how the console was opened. */
export const useLinkToken = (): string =>
  useLocationProperty(() => /^#link=([\w-]+)/.exec(location.hash)?.[1] ?? '');

const begin = (session: Session): void => void queryClient.setQueryData([SESSION_PATH], session);

/** A tab that has stood open may hold the CSRF token of a session that is over, so it asks for a new one first. */
async function signInAt(path: string, proof: object): Promise<Session> {
  await queryClient.refetchQueries({ queryKey: [SESSION_PATH] });
  return send('POST', path, proof);
}

export function SignInLayout({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <title>{`${title}: storm center console`}</title>
      <header>
        <ModeBand />
      </header>
      <main className="sign-in stack">
        <p className="brand">Storm center</p>
        <h1>{title}</h1>
        {children}
      </main>
    </>
  );
}

export function SignInForm(): ReactNode {
  const form = useSchemaForm(SignIn, { username: '', password: '', code: '' });
  const [needsCode, setNeedsCode] = useState(false);
  const signIn = useMutation({
    mutationFn: (values: SignIn) => signInAt('/session', values),
    onSuccess: begin,
    onError: (error) => setNeedsCode(needsCode || codeOf(error) === 'code_needed'),
  });
  useEffect(() => {
    if (needsCode) form.setFocus('code');
  }, [form, needsCode]);
  return (
    <SignInLayout title="Sign in">
      <Form form={form} onValid={signIn.mutate}>
        <TextField
          name="username"
          label="Username"
          autoComplete="username"
          autoCapitalize="none"
          spellCheck={false}
        />
        <TextField name="password" label="Password" type="password" autoComplete="current-password" />
        {needsCode && (
          <TextField
            name="code"
            label="Code"
            hint="The 6 digits in your authenticator app."
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        )}
        <Problem error={codeOf(signIn.error) === 'code_needed' ? null : signIn.error} />
        <button className="main" disabled={signIn.isPending}>
          Sign in
        </button>
      </Form>
      <p className="quiet">
        No account, or locked out? Whoever runs the server can send you a one-time link.
      </p>
    </SignInLayout>
  );
}

/** It waits for a press, so that a mail scanner that opens the link does not use it up. */
export function LinkSignIn({ token }: { token: string }): ReactNode {
  const signIn = useMutation({
    mutationFn: (link: string) => signInAt('/session/link', { token: link }),
    onSuccess(session) {
      begin(session);
      history.replaceState(null, '', location.pathname);
    },
  });
  // Another link in the same tab changes only the hash, and is not to blame for the last one's failure.
  const error = signIn.variables === token ? signIn.error : null;
  return (
    <SignInLayout title="One-time sign-in">
      <p>This link works once.</p>
      <Problem error={error} />
      <button type="button" className="main" disabled={signIn.isPending} onClick={() => signIn.mutate(token)}>
        Sign in
      </button>
      {error && <Link href="/">Go on without the link</Link>}
    </SignInLayout>
  );
}
