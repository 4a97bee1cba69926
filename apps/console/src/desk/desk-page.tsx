import { isOrderPush, isStaffPush, isUnderWay, type Desk } from '@storm/core/console/desk';
import { HOUR } from '@storm/core/time';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useDesk, useHealth, useNow, usePushes } from '../data/queries.ts';
import { EditRows } from '../edits/edit-rows.tsx';
import { OrderRows } from '../evacuation/order-rows.tsx';
import { PushRow } from '../status/push-row.tsx';
import { failingSources } from '../status/sources.tsx';
import { count, Loaded, Page, Rows, Section } from '../ui/page.tsx';
import { Sign } from '../ui/signs.tsx';
import { UpdateRow } from '../updates/update-row.tsx';
import { WriteLink } from '../updates/updates-page.tsx';
import { UnsentRow, useApproval, WaitingRow } from './bulletin-rows.tsx';

function SourceTrouble(): ReactNode {
  const failing = failingSources(useHealth().data);
  return (
    failing.length > 0 && (
      <Sign tone="unknown" icon={CloudOff} title={`${count(failing.length, 'source')} not answering`}>
        The app may show old data from {failing.join(', ')}.
      </Sign>
    )
  );
}

function RecentPushes(): ReactNode {
  const now = useNow();
  return (
    <Loaded query={usePushes()}>
      {(pushes) => (
        <Rows empty="No update or order was pushed in the past hour.">
          {pushes
            .filter(
              (push) =>
                (isStaffPush(push) || isOrderPush(push)) && (isUnderWay(push) || push.startedAt > now - HOUR),
            )
            .map((push) => (
              <PushRow key={push.id} push={push} />
            ))}
        </Rows>
      )}
    </Loaded>
  );
}

function Handover({ waiting, unsent, updates, orders, edits }: Desk): ReactNode {
  const { approve, dialog } = useApproval();
  return (
    <>
      {waiting.length + unsent.length > 0 && (
        <Section title="Approvals">
          <ul className="rows">
            {waiting.map((bulletin) => (
              <WaitingRow key={bulletin.id} bulletin={bulletin} onReview={() => approve(bulletin)} />
            ))}
            {unsent.map((bulletin) => (
              <UnsentRow key={bulletin.id} bulletin={bulletin} />
            ))}
          </ul>
        </Section>
      )}
      <div className="columns">
        <div className="stack loose">
          <Section title="Pushes of updates and orders">
            <RecentPushes />
          </Section>
          <Section title="Updates in effect">
            <Rows empty="No update is in effect.">
              {updates.map((update) => (
                <UpdateRow key={update.id} update={update} />
              ))}
            </Rows>
          </Section>
        </div>
        <div className="stack loose">
          <Section title="Evacuation orders">
            <OrderRows orders={orders} />
          </Section>
          <Section title="Edits in effect">
            <EditRows edits={edits} empty="No cell, hurricane, shelter or route has an edit." />
          </Section>
        </div>
      </div>
      {dialog}
    </>
  );
}

/** Everything that the storm center has out at the moment: where a shift starts. */
export function DeskPage(): ReactNode {
  return (
    <Page title="Desk" action={<WriteLink />}>
      <SourceTrouble />
      <Loaded query={useDesk()}>{(desk) => <Handover {...desk} />}</Loaded>
    </Page>
  );
}
