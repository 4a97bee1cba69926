import type { ReachGap } from '@storm/core/push/reach';
import { SECOND } from '@storm/core/time';
import { formatAge } from '@storm/strings/format';
import { reachStrings } from '@storm/strings/reach';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { tray } from '@/platform/push/device';
import { Button } from '@/ui/button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row, type RowProps } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { registered } from './channels.ts';
import { FollowMe } from './follow-me.tsx';
import { PermissionSign } from './permission-sign.tsx';
import { describeGap, useReachGaps } from './reach.ts';
import { syncRegistration } from './registration.ts';
import { useTestPush } from './test-push.ts';
import { VerdictSign } from './verdict-sign.tsx';

function Check({ passes, ...row }: RowProps & { passes: boolean }): ReactNode {
  return (
    <Row {...row} lead={<Icon glyph={passes ? CircleCheck : CircleX} ink={passes ? 'good' : 'danger'} />} />
  );
}

function Verdict({ gap, isProven }: { gap: ReachGap | undefined; isProven: boolean }): ReactNode {
  const t = useStrings(reachStrings);
  const { language } = useReader();
  if (!gap)
    return (
      <VerdictSign
        tone="guide"
        icon={BellRing}
        title={t.ready}
        detail={isProven ? t.proven : t.readyDetail}
      />
    );
  // Yellow is for what the user has set and can change, and grey for what could not be confirmed.
  const isOwnDoing = ['choices', 'permission', 'do-not-disturb'].includes(gap.check);
  return (
    <VerdictSign
      tone={isOwnDoing ? 'watch' : 'unknown'}
      icon={isOwnDoing ? BellOff : CircleQuestionMark}
      {...describeGap(gap, language)}
    >
      {gap.kind === 'do-not-disturb' && (
        <Button label={t.doNotDisturb.allow} onPress={() => void tray.doNotDisturb?.openSetting()} />
      )}
    </VerdictSign>
  );
}

export function ReachScreen(): ReactNode {
  const t = useStrings(reachStrings);
  const reader = useReader();
  const gaps = useReachGaps();
  const detailsOf = (check: ReachGap['check']): string =>
    gaps.flatMap((gap) => (gap.check === check ? describeGap(gap, reader.language).detail : [])).join(' ');
  const isAllowed = !gaps.some(({ kind }) => kind === 'not-allowed');
  const isMuted = gaps.some(({ kind }) => kind === 'muted-by-phone');
  const isSilenced = gaps.some(({ kind }) => kind === 'do-not-disturb');
  const isCurrent = isAllowed && !detailsOf('registration');
  const record = useAtomValue(registered.atom);
  const { data: test, isPending, mutate: sendTest } = useTestPush();
  useEffect(() => void syncRegistration({ force: true }), []);

  const registration = !record
    ? t.notRegistered
    : isCurrent
      ? t.registeredFor(record.locationIds.length)
      : t.notCurrent;
  const result =
    test &&
    (test.outcome === 'arrived' ? t.arrived(Math.ceil(test.afterMs / SECOND)) : t.results[test.outcome]);
  return (
    <Screen title={t.title}>
      <PermissionSign />
      {isAllowed && (
        <Block>
          <Verdict gap={gaps[0]} isProven={test?.outcome === 'arrived'} />
          <Button
            look="solid"
            label={isPending ? t.waiting : t.sendTest}
            disabled={isPending}
            onPress={sendTest}
          />
          {Platform.OS !== 'web' && (
            <Text variant="small" ink="quietInk">
              {t.testIsLoud}
            </Text>
          )}
          <View role="status">{result ? <Text variant="strong">{result}</Text> : null}</View>
        </Block>
      )}
      <Section title={t.checks}>
        <Check
          passes={isAllowed && !isMuted}
          title={t.permission}
          detail={!isAllowed ? t.notAllowed : isMuted ? t.muted : t.allowed}
          onPress={isMuted ? tray.openSettings : undefined}
        />
        {tray.doNotDisturb && (
          <Check
            passes={!isSilenced}
            title={t.doNotDisturb.title}
            detail={isSilenced ? t.doNotDisturb.how : t.doNotDisturb.allowed}
            onPress={isSilenced ? () => void tray.doNotDisturb?.openSetting() : undefined}
          />
        )}
        <Check passes={isCurrent && !!record} title={t.registration} detail={registration} />
        <Check
          passes={isCurrent && !!record}
          title={t.lastContact}
          detail={record ? formatAge(record.updatedAt, reader) : t.never}
        />
        <Check
          passes={!detailsOf('sources')}
          title={t.sources}
          detail={detailsOf('sources') || t.sourcesUp}
        />
        <Check
          passes={!detailsOf('choices')}
          title={t.warnings}
          detail={detailsOf('choices') || t.warningsOn}
          onPress={() => router.push('/settings/notifications')}
        />
        <FollowMe />
      </Section>
      <Block>
        <Text variant="small" ink="quietInk">
          {t.caution}
        </Text>
        {record && (
          <Text variant="small" ink="quietInk" selectable>
            {t.phoneCode(record.phoneCode)}
          </Text>
        )}
      </Block>
    </Screen>
  );
}
