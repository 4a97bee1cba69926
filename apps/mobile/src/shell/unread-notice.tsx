import { shellStrings } from '@storm/strings/shell';
import { unreadStrings } from '@storm/strings/unread';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { acknowledgeUnread, unreadAtom } from '@/data/saved-value.ts';
import { IconButton } from '@/ui/button.tsx';
import { useStrings } from '@/ui/wording.ts';
import { Notice } from './notice.tsx';

/** The gravest loss is told first. */
const SUBJECTS = ['places', 'notifications', 'checklist', 'other'] as const;

const subjectOf = (key: string): (typeof SUBJECTS)[number] => SUBJECTS.find((own) => own === key) ?? 'other';

/** Says what was saved on the device and could not be read, one subject at a time. */
export function UnreadNotice(): ReactNode {
  const [t, { close }] = [useStrings(unreadStrings), useStrings(shellStrings)];
  const all = useAtomValue(unreadAtom);
  const subject = SUBJECTS.find((own) => all.some(({ key }) => subjectOf(key) === own));
  if (!subject) return null;
  const unread = all.filter(({ key }) => subjectOf(key) === subject);
  const names = [...new Set(unread.flatMap((each) => each.names))].join(', ');
  const { title, advice } = t[subject];
  return (
    <Notice role="alert" title={title} detail={names ? `${t.missing(names)} ${advice}` : advice}>
      <IconButton label={close} icon={X} onPress={() => acknowledgeUnread(unread)} />
    </Notice>
  );
}
