import { TestSend, type Draft } from '@storm/core/console/bulletin';
import { Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { send, useChange } from '../data/api.ts';
import { useStaff } from '../data/queries.ts';
import { TextField } from '../ui/fields.tsx';
import { Form, useSchemaForm } from '../ui/form.tsx';
import { Problem } from '../ui/signs.tsx';

const PhoneCode = TestSend.pick({ phoneCode: true });

export function TestSendForm({ draft }: { draft: Draft }): ReactNode {
  const form = useSchemaForm(PhoneCode, { phoneCode: useStaff().testPhone ?? '' });
  const test = useChange(({ phoneCode }: { phoneCode: string }) =>
    send('POST', '/tests', { draft, phoneCode }),
  );
  return (
    <Form form={form} onValid={test.mutate} className="stack tight">
      <div className="field-and-button">
        <TextField name="phoneCode" label="Your phone's code" hint="See “Will alerts reach me?”" />
        <button disabled={test.isPending}>
          <Smartphone aria-hidden /> Send to my phone first
        </button>
      </div>
      <Problem error={test.error} />
      <output className="good">{test.isSuccess && 'A test is on its way to that phone only.'}</output>
    </Form>
  );
}
