import type { Bulletin } from '@storm/core/console/bulletin';
import type { ListedNotice } from '@storm/core/console/county';
import { SECOND } from '@storm/core/time';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { NoticeRow } from '../counties/notices-page.tsx';
import { useDesk, useNow, usePolled, useStaff } from '../data/queries.ts';
import { Loaded, Page, Row, Rows, Section, When } from '../ui/page.tsx';
import { NeedsList, NeedsSign } from './needs.tsx';
import { OrdersAndEdits, OwnPushes, Unsent, UpdatesInEffect } from './standing.tsx';

function SentRow({
  bulletin: { summary, author, submittedAt, decidedBy },
}: {
  bulletin: Bulletin;
}): ReactNode {
  return (
    <Row title={summary}>
      <p className="quiet">
        {author.name}, <When time={submittedAt} />
        {decidedBy && ` • Approved by ${decidedBy}`}
      </p>
    </Row>
  );
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="handover-part stack" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** What waits, what stands and what was sent, for the next shift to read or to take on paper. */
export function HandoverPage(): ReactNode {
  const desk = useDesk();
  const notices = usePolled<ListedNotice[]>('/console/api/public-notices', 15 * SECOND);
  const print = (
    <button type="button" className="main" onClick={() => window.print()}>
      <Printer aria-hidden /> Print
    </button>
  );
  return (
    <Page title="Shift handover" action={print}>
      <p>
        From {useStaff().name},{' '}
        {new Date(useNow()).toLocaleString('en-US', { dateStyle: 'full', timeStyle: 'long' })}
      </p>
      <div className="columns handover">
        <Part title="What waits">
          <NeedsSign />
          <NeedsList />
          {desk.data && <Unsent {...desk.data} />}
        </Part>
        <Part title="What stands">
          <Loaded query={desk}>
            {(data) => (
              <>
                <UpdatesInEffect {...data} />
                <OrdersAndEdits {...data} />
              </>
            )}
          </Loaded>
          <Section title="County notices">
            <Loaded query={notices}>
              {(all) => (
                <Rows empty="We know of none.">
                  {all.map((listed) => (
                    <NoticeRow key={listed.notice.id} {...listed} />
                  ))}
                </Rows>
              )}
            </Loaded>
          </Section>
        </Part>
        <Part title="What was sent">
          <Section title="Bulletins of the past 12 hours">
            <Loaded query={desk}>
              {({ sent }) => (
                <Rows empty="The storm center sent nothing.">
                  {sent.map((bulletin) => (
                    <SentRow key={bulletin.id} bulletin={bulletin} />
                  ))}
                </Rows>
              )}
            </Loaded>
          </Section>
          <Section title="Their pushes, and those of orders">
            <OwnPushes hours={12} />
          </Section>
        </Part>
      </div>
    </Page>
  );
}
