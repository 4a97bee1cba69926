import { useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { useDesk } from '../data/queries.ts';
import { EvacuationPage } from '../evacuation/evacuation-page.tsx';
import { Loaded, Page } from '../ui/page.tsx';
import { UpdateForm } from '../updates/write-page.tsx';

/** Starts from a bulletin that was not approved, and takes its place on the Desk once it is submitted. */
export function ReworkPage({ bulletinId: reworks }: { bulletinId: string }): ReactNode {
  const desk = useDesk();
  const listed = desk.data?.unsent.find(({ id }) => id === reworks)?.draft;
  // If a colleague is quicker, the form stays, and the review says so.
  const [draft, setDraft] = useState(listed);
  if (listed && !draft) setDraft(listed);
  if (draft?.kind === 'update')
    return <UpdateForm title="Rework an update" name={`update ${reworks}`} start={{ ...draft, reworks }} />;
  // Its basis may be why it was declined. The form takes the orders that stand now, and shows them.
  if (draft?.kind === 'order' || draft?.kind === 'lifting')
    return <EvacuationPage rework={{ ...draft, basis: undefined, reworks }} />;
  return (
    <Page title="Rework">
      <Loaded query={desk}>
        {() => (
          <p>
            It has been reworked already, or is over 12 hours old. <Link href="/">Go to the desk</Link>
          </p>
        )}
      </Loaded>
    </Page>
  );
}
