import type { ListedNotice } from '@storm/core/console/county';
import { versionOfNotices } from '@storm/core/console/versions';
import { SECOND } from '@storm/core/time';
import { recoveryStrings } from '@storm/strings/recovery';
import { nameTopics } from '@storm/strings/recovery-wording';
import { useState, type ReactNode } from 'react';
import { NoticePushDialog } from '../bulletins/notice-push.tsx';
import { send, useChange } from '../data/api.ts';
import { usePolled } from '../data/queries.ts';
import { ConfirmButton } from '../ui/confirm-button.tsx';
import { Loaded, Page, Row, Rows, Section, When } from '../ui/page.tsx';
import { Refusal } from '../ui/refusal.tsx';
import { NoticeForm } from './notice-form.tsx';

export function NoticeRow({
  onPush,
  ...listed
}: ListedNotice & { onPush?: (id: string) => void }): ReactNode {
  const { notice, counties, author } = listed;
  const { id, zones, area, reentry, text, sender, issuedAt, endsAt } = notice;
  const end = useChange(() => send('DELETE', `/public-notices/${id}`, { basis: versionOfNotices([listed]) }));
  const part = zones.length ? `, zones ${zones.join(', ')}` : area ? ', in part' : '';
  const title = `${nameTopics([notice], { language: 'en' })}: ${counties.join(', ')}${part}`;
  return (
    <Row
      title={title}
      actions={
        author && (
          <>
            {onPush && (
              <button type="button" aria-label={`Push ${title}`} onClick={() => onPush(id)}>
                Push
              </button>
            )}
            <ConfirmButton
              label="End now"
              question={`End “${title}”?`}
              consequence="The app stops showing it."
              onConfirm={end.mutate}
            />
          </>
        )
      }
    >
      <p className="written">
        {reentry && <b>{recoveryStrings.en.reentry[reentry]} </b>}
        {text}
      </p>
      <p className="quiet">
        {author ? `Entered by ${author}` : `Sent by ${sender}`}, <When time={issuedAt} /> • Until{' '}
        <When time={endsAt} />
      </p>
      <Refusal error={end.error} />
    </Row>
  );
}

export function NoticesPage(): ReactNode {
  const notices = usePolled<ListedNotice[]>('/console/api/public-notices', 15 * SECOND);
  const [pushing, setPushing] = useState<string>();
  return (
    <Page title="County notices">
      <div className="columns">
        <Section title="Relay a notice">
          <NoticeForm inForce={notices.data} onPush={setPushing} />
        </Section>
        <Section title="Notices in force">
          <Loaded query={notices}>
            {(all) => (
              <Rows empty="We know of none.">
                {all.map((listed) => (
                  <NoticeRow key={listed.notice.id} {...listed} onPush={setPushing} />
                ))}
              </Rows>
            )}
          </Loaded>
        </Section>
      </div>
      {pushing && <NoticePushDialog noticeId={pushing} onClose={() => setPushing(undefined)} />}
    </Page>
  );
}
