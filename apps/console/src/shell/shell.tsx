import { failingAmong } from '@storm/core/console/needs';
import { formatClock } from '@storm/strings/format';
import { useMutation } from '@tanstack/react-query';
import {
  Activity,
  ClipboardList,
  CloudLightning,
  Inbox,
  LogOut,
  Megaphone,
  Newspaper,
  PenLine,
  Phone,
  Radar,
  ScrollText,
  Signpost,
  UserRound,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { send } from '../data/api.ts';
import { useDesk, useHealth, useMode, useNow, useStaff } from '../data/queries.ts';
import { ModeBand } from '../ui/mode-band.tsx';
import { Notices } from '../ui/notice.tsx';
import { Problem, Tag } from '../ui/signs.tsx';
import { PipelineTrouble } from './pipeline-trouble.tsx';

function Navigation(): ReactNode {
  const [location] = useLocation();
  const waiting = useDesk().data?.waiting.length;
  const toCheck = useDesk().data?.messagesToCheck;
  const failing = failingAmong(Object.values(useHealth().data?.sources ?? {})).length;
  const signOut = useMutation({
    mutationFn: () => send('DELETE', '/session'),
    onSuccess: () => window.location.assign('/console/'),
  });
  const pages = [
    {
      href: '/',
      label: 'Desk',
      icon: Radar,
      tag: waiting ? <Tag tone="watch">{waiting} waiting</Tag> : null,
    },
    { href: '/write', label: 'Write', icon: PenLine },
    { href: '/updates', label: 'Updates', icon: Newspaper },
    { href: '/storms', label: 'Storms', icon: CloudLightning },
    {
      href: '/inbox',
      label: 'Inbox',
      icon: Inbox,
      tag: toCheck ? <Tag tone="watch">{toCheck} new</Tag> : null,
    },
    { href: '/evacuation', label: 'Evacuation', icon: Signpost },
    { href: '/notices', label: 'Notices', icon: Megaphone },
    { href: '/counties', label: 'Counties', icon: Phone },
    {
      href: '/status',
      label: 'Status',
      icon: Activity,
      tag: failing ? <Tag tone="unknown">{failing} down</Tag> : null,
    },
    { href: '/handover', label: 'Handover', icon: ClipboardList },
    { href: '/log', label: 'Log', icon: ScrollText },
    { href: '/account', label: useStaff().name, icon: UserRound },
  ];
  return (
    <nav aria-label="Console">
      <p className="brand">Storm center</p>
      {pages.map(({ href, label, icon: Icon, tag }) => (
        <Link
          key={href}
          href={href}
          aria-current={`/${location.split('/')[1]}` === href ? 'page' : undefined}
        >
          <Icon aria-hidden /> <span>{label}</span> {tag}
        </Link>
      ))}
      <button type="button" onClick={() => signOut.mutate()}>
        <LogOut aria-hidden /> Sign out
      </button>
      <Problem error={signOut.error} />
    </nav>
  );
}

export function Shell({ children }: { children: ReactNode }): ReactNode {
  const now = useNow();
  const utc = new Date(now).toISOString().slice(11, 16).replace(':', '');
  return (
    <div className={`shell ${useMode() === 'live' ? 'live' : 'practice'}`}>
      <header>
        <a className="skip" href="#page">
          Skip to the page
        </a>
        <ModeBand>
          <p className="clock">
            {formatClock(now, {}, { zone: true })} • {utc}Z
          </p>
        </ModeBand>
      </header>
      <Navigation />
      <main id="page">
        <PipelineTrouble />
        <Notices>{children}</Notices>
      </main>
    </div>
  );
}
