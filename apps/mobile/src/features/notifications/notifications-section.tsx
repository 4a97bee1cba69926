import { choiceStrings } from '@storm/strings/notification-choices';
import { notificationStrings } from '@storm/strings/notifications';
import { quietHoursStrings } from '@storm/strings/quiet-hours';
import { reachStrings } from '@storm/strings/reach';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BellRing from 'lucide-react-native/icons/bell-ring';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { choices } from './choices.ts';
import { FollowMe } from './follow-me.tsx';
import { PermissionSign } from './permission-sign.tsx';
import { showTime } from './time-of-day.ts';

/** Notifications, as the Settings screen lists them. */
export function NotificationsSection(): ReactNode {
  const t = useStrings(notificationStrings);
  const [{ severity }, hours, reach] = [
    useStrings(choiceStrings),
    useStrings(quietHoursStrings),
    useStrings(reachStrings),
  ];
  const { minSeverity, hasQuietHours, quietStart, quietEnd } = useAtomValue(choices.atom);
  const quiet = hasQuietHours ? hours.between(showTime(quietStart), showTime(quietEnd)) : hours.none;
  return (
    <Section title={t.title}>
      <PermissionSign />
      <Row
        icon={BellRing}
        title={t.choose}
        detail={`${severity.atLeast[minSeverity]}. ${quiet}`}
        onPress={() => router.push('/settings/notifications')}
      />
      <Row
        icon={RadioTower}
        title={reach.title}
        detail={reach.invitation}
        onPress={() => router.push('/settings/reach')}
      />
      <FollowMe />
    </Section>
  );
}
