import { PasswordProof, SecondFactorSetup, type SecondFactorOffer } from '@storm/core/console/staff';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { toQR } from 'toqr';
import { request, send, useChange } from '../data/api.ts';
import { TextField } from '../ui/fields.tsx';
import { Form, useSchemaForm } from '../ui/form.tsx';
import { useAnnounce } from '../ui/notice.tsx';
import { Problem } from '../ui/signs.tsx';

/** Scanners need this many light squares around a code. */
const QUIET_ZONE = 4;

function QrCode({ text }: { text: string }): ReactNode {
  const squares = toQR(text);
  const side = Math.sqrt(squares.length);
  const path = Array.from(squares, (dark, at) =>
    dark ? `M${at % side} ${Math.floor(at / side)}h1v1h-1z` : '',
  );
  const whole = side + 2 * QUIET_ZONE;
  return (
    <svg className="qr-code" viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${whole} ${whole}`}>
      <title>QR code for an authenticator app</title>
      <path d={path.join('')} />
    </svg>
  );
}

function Setup({ secret, uri }: SecondFactorOffer): ReactNode {
  const announce = useAnnounce();
  const form = useSchemaForm(SecondFactorSetup, { secret, code: '', password: '' });
  const turnOn = useChange(
    (values: object) => send('PUT', '/account/second-factor', values),
    () => announce('The second factor is on.'),
  );
  return (
    <Form form={form} onValid={turnOn.mutate}>
      <QrCode text={uri} />
      <p>
        Scan it with an authenticator app, or type this key: <code>{secret.replace(/(.{4})\B/g, '$1 ')}</code>
      </p>
      <TextField name="code" label="Code from the app" inputMode="numeric" autoComplete="one-time-code" />
      <TextField name="password" label="Your password" type="password" autoComplete="current-password" />
      <Problem error={turnOn.error} />
      <button className="main" disabled={turnOn.isPending}>
        Turn on
      </button>
    </Form>
  );
}

export function TurnOnSecondFactor(): ReactNode {
  const offer = useMutation({
    mutationFn: () => request<SecondFactorOffer>('/console/api/account/second-factor'),
  });
  if (offer.data) return <Setup {...offer.data} />;
  return (
    <div className="stack">
      <p>Off. With it on, a stolen password is not enough to send anything.</p>
      <Problem error={offer.error} />
      <button type="button" onClick={() => offer.mutate()}>
        Set up an authenticator app
      </button>
    </div>
  );
}

export function TurnOffSecondFactor(): ReactNode {
  const announce = useAnnounce();
  const form = useSchemaForm(PasswordProof, { password: '' });
  const turnOff = useChange(
    (values: object) => send('DELETE', '/account/second-factor', values),
    () => announce('The second factor is off.'),
  );
  return (
    <Form form={form} onValid={turnOff.mutate}>
      <p>On. Signing in takes a code from your authenticator app.</p>
      <TextField name="password" label="Your password" type="password" autoComplete="current-password" />
      <Problem error={turnOff.error} />
      <button disabled={turnOff.isPending}>Turn off</button>
    </Form>
  );
}
