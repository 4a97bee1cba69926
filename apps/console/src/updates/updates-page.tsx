import { FileText, PenLine } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useUpdates } from '../data/queries.ts';
import { Loaded, Page, Rows } from '../ui/page.tsx';
import { UpdateRow } from './update-row.tsx';

export function WriteLink(): ReactNode {
  return (
    <Link className="button main" href="/write">
      <PenLine aria-hidden /> Write an update
    </Link>
  );
}

export function UpdatesPage(): ReactNode {
  return (
    <Page
      title="Updates"
      action={
        <div className="buttons">
          <Link className="button" href="/templates">
            <FileText aria-hidden /> Templates
          </Link>
          <WriteLink />
        </div>
      }
    >
      <Loaded query={useUpdates()}>
        {(updates) => (
          <Rows empty="Nothing has been published in the past 30 days.">
            {updates.map((update) => (
              <UpdateRow key={update.id} update={update} />
            ))}
          </Rows>
        )}
      </Loaded>
    </Page>
  );
}
