import type { ReactNode } from 'react';
import { useStaff } from '../data/queries.ts';
import { Page, Section } from '../ui/page.tsx';
import { PasswordForm } from './password-form.tsx';
import { TurnOffSecondFactor, TurnOnSecondFactor } from './second-factor.tsx';

export function AccountPage(): ReactNode {
  const { hasPassword, hasSecondFactor } = useStaff();
  return (
    <Page title="Your account">
      <div className="columns">
        <Section title="Password">
          <PasswordForm />
        </Section>
        {hasPassword && (
          <Section title="Second factor">
            {hasSecondFactor ? <TurnOffSecondFactor /> : <TurnOnSecondFactor />}
          </Section>
        )}
      </div>
    </Page>
  );
}
