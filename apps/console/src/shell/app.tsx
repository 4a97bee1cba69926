import type { ReactNode } from 'react';
import { Link, Route, Switch } from 'wouter';
import { AccountPage } from '../account/account-page.tsx';
import { PasswordForm } from '../account/password-form.tsx';
import { SignInLayout, LinkSignIn, SignInForm, useLinkToken } from '../account/sign-in.tsx';
import { CountiesPage } from '../counties/counties-page.tsx';
import { NoticesPage } from '../counties/notices-page.tsx';
import { useInfo, useSession } from '../data/queries.ts';
import { DeskPage, WallPage } from '../desk/desk-page.tsx';
import { HandoverPage } from '../desk/handover-page.tsx';
import { ReworkPage } from '../desk/rework-page.tsx';
import { EvacuationPage } from '../evacuation/evacuation-page.tsx';
import { InboxPage } from '../inbox/inbox-page.tsx';
import { LogPage } from '../status/log-page.tsx';
import { StatusPage } from '../status/status-page.tsx';
import { StormsPage } from '../storms/storms-page.tsx';
import { TemplatePage } from '../templates/template-page.tsx';
import { TemplatesPage } from '../templates/templates-page.tsx';
import { Page } from '../ui/page.tsx';
import { Problem } from '../ui/signs.tsx';
import { CorrectPage, RetractPage } from '../updates/amend-pages.tsx';
import { UpdatesPage } from '../updates/updates-page.tsx';
import { WritePage } from '../updates/write-page.tsx';
import { Shell } from './shell.tsx';

export function App(): ReactNode {
  const info = useInfo();
  const session = useSession();
  const linkToken = useLinkToken();
  if (!info.data || !session.data) {
    return (
      <main className="sign-in">
        <h1>Storm center console</h1>
        <Problem error={info.error ?? session.error} />
      </main>
    );
  }
  const { staff } = session.data;
  if (linkToken) return <LinkSignIn token={linkToken} />;
  if (!staff) return <SignInForm />;
  if (!staff.hasPassword && info.data.mode !== 'drill') {
    return (
      <SignInLayout title="Choose a password">
        <PasswordForm />
      </SignInLayout>
    );
  }
  return (
    <Shell key={staff.username}>
      <Switch>
        <Route path="/" component={DeskPage} />
        <Route path="/wall" component={WallPage} />
        <Route path="/handover" component={HandoverPage} />
        <Route path="/write" component={WritePage} />
        <Route path="/write/:id">{({ id }) => <ReworkPage key={id} bulletinId={id} />}</Route>
        <Route path="/updates" component={UpdatesPage} />
        <Route path="/updates/:id/correct">{({ id }) => <CorrectPage id={id} />}</Route>
        <Route path="/updates/:id/retract">{({ id }) => <RetractPage id={id} />}</Route>
        <Route path="/templates" component={TemplatesPage} />
        <Route path="/templates/:id">{({ id }) => <TemplatePage key={id} id={id} />}</Route>
        <Route path="/storms" component={StormsPage} />
        <Route path="/inbox" component={InboxPage} />
        <Route path="/evacuation">
          <EvacuationPage />
        </Route>
        <Route path="/evacuation/:id">{({ id }) => <ReworkPage key={id} bulletinId={id} />}</Route>
        <Route path="/notices" component={NoticesPage} />
        <Route path="/counties" component={CountiesPage} />
        <Route path="/status" component={StatusPage} />
        <Route path="/log" component={LogPage} />
        <Route path="/account" component={AccountPage} />
        <Route>
          <Page title="No such page">
            <Link href="/">Go to the desk</Link>
          </Page>
        </Route>
      </Switch>
    </Shell>
  );
}
