import { dialable } from '@storm/core/places/contact';
import { familyStrings } from '@storm/strings/family';
import { formatWhen } from '@storm/strings/format';
import { prepareStrings } from '@storm/strings/prepare';
import MessageSquare from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { now } from '@/data/clock.ts';
import { contacts } from '@/features/household/contacts.ts';
import { composeMessage } from '@/platform/sms';
import { IconButton } from '@/ui/button.tsx';
import { Row } from '@/ui/row.tsx';
import { share } from '@/ui/share.ts';
import { useReader, useStrings } from '@/ui/wording.ts';

/** A text to the people of the family plan. A device that cannot send one offers its share sheet. */
export function ImSafeRow({ isBrief }: { isBrief?: boolean }): ReactNode {
  const t = useStrings(prepareStrings);
  const { shareImSafe } = useStrings(familyStrings);
  const reader = useReader();
  const message = (): string => t.safeMessage(formatWhen(now(), reader, { zone: true }));
  async function text(): Promise<void> {
    const numbers = contacts.get().map(({ phone }) => dialable(phone));
    if (!(await composeMessage(numbers, message()))) await share(message());
  }
  return (
    <Row
      icon={MessageSquare}
      title={t.imSafe}
      detail={isBrief ? undefined : t.imSafeDetail}
      onPress={text}
      actions={<IconButton icon={Share} label={shareImSafe} onPress={() => share(message())} />}
    />
  );
}
