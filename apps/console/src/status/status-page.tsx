import type { ReactNode } from 'react';
import { useHealth, usePushes } from '../data/queries.ts';
import { Loaded, Page, Rows, Section } from '../ui/page.tsx';
import { PushRow } from './push-row.tsx';
import { SourceTable } from './sources.tsx';

export function StatusPage(): ReactNode {
  return (
    <Page title="Status">
      <div className="columns">
        <Section title="Latest pushes">
          <Loaded query={usePushes()}>
            {(pushes) => (
              <Rows empty="Nothing has been pushed lately.">
                {pushes.map((push) => (
                  <PushRow key={push.id} push={push} />
                ))}
              </Rows>
            )}
          </Loaded>
        </Section>
        <Section title="Sources">
          <Loaded query={useHealth()}>{({ sources }) => <SourceTable sources={sources} />}</Loaded>
        </Section>
      </div>
    </Page>
  );
}
