import { isOrderPush, isStaffPush, type Desk } from '@storm/core/console/desk';
import { isUnfinished } from '@storm/core/push/progress';
import { HOUR } from '@storm/core/time';
import type { ReactNode } from 'react';
import { useNow, usePushes } from '../data/queries.ts';
import { EditRows } from '../edits/edit-rows.tsx';
import { OrderRows } from '../evacuation/order-rows.tsx';
import { PushRow } from '../status/push-row.tsx';
import { Loaded, Rows, Section } from '../ui/page.tsx';
import { UpdateRow } from '../updates/update-row.tsx';
import { UnsentRow } from './bulletin-rows.tsx';

export function UpdatesInEffect({ updates }: Desk): ReactNode {
  return (
    <Section title="Updates in effect">
      <Rows empty="No update is in effect.">
        {updates.map((update) => (
          <UpdateRow key={update.id} update={update} />
        ))}
      </Rows>
    </Section>
  );
}

export function OrdersAndEdits({ orders, edits }: Desk): ReactNode {
  return (
    <>
      <Section title="Evacuation orders">
        <OrderRows orders={orders} />
      </Section>
      <Section title="Edits in effect">
        <EditRows edits={edits} empty="No cell, hurricane, shelter or route has an edit." />
      </Section>
    </>
  );
}

export function Unsent({ unsent }: Desk): ReactNode {
  return (
    unsent.length > 0 && (
      <Section title="Declined or lapsed">
        <ul className="rows">
          {unsent.map((bulletin) => (
            <UnsentRow key={bulletin.id} bulletin={bulletin} />
          ))}
        </ul>
      </Section>
    )
  );
}

/** Those of updates and orders that began in the past `hours`, or are not finished. */
export function OwnPushes({ hours }: { hours: number }): ReactNode {
  const now = useNow();
  return (
    <Loaded query={usePushes()}>
      {(pushes) => (
        <Rows empty={`No update or order was pushed in the past ${hours === 1 ? 'hour' : `${hours} hours`}.`}>
          {pushes
            .filter(
              (push) =>
                (isStaffPush(push) || isOrderPush(push)) &&
                (isUnfinished(push) || push.startedAt > now - hours * HOUR),
            )
            .map((push) => (
              <PushRow key={push.id} push={push} />
            ))}
        </Rows>
      )}
    </Loaded>
  );
}
