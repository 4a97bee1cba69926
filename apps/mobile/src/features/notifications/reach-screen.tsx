import { SECOND } from '@storm/core/time';
import { formatAge } from '@storm/strings/format';
import { reachStrings } from '@storm/strings/reach';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStatus } from '@/features/alerts/status.ts';
import { usePlaces } from '@/features/places/saved-places.ts';
import { tray } from '@/platform/push/device';
import { Button } from '@/ui/button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row, type RowProps } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { channelAtom, registered } from './channels.ts';
import { choices, choicesAt, holdsBackWarnings } from './choices.ts';
import { FollowMe } from './follow-me.tsx';
import { PermissionSign } from './permission-sign.tsx';
import { permissionAtom, standingAtom, syncRegistration } from './registration.ts';
import { useTestPush, type TestResult } from './test-push.ts';
import { VerdictSign } from './verdict-sign.tsx';

function Check({ passes, ...row }: RowProps & { passes: boolean }): ReactNode {
  return (
    <Row {...row} lead={<Icon glyph={passes ? CircleCheck : CircleX} ink={passes ? 'good' : 'danger'} />} />
  );
}

/** What the user's own settings keep from them, if anything. */
function useShortfall(): { title: string; detail: string } | undefined {
  const t = useStrings(reachStrings);
  const [chosen, places] = [useAtomValue(choices.atom), usePlaces()];
  const namesWhere = (test: (id: string) => boolean): string =>
    places.flatMap(({ id, name }) => (test(id) ? name : [])).join(', ');
  const silenced = namesWhere((id) => choicesAt(chosen, id).sourcesOff.includes('nws'));
  if (silenced) return { title: t.partly, detail: t.silenced(silenced) };
  const heldBack = namesWhere((id) => holdsBackWarnings(chosen, id));
  return heldBack ? { title: t.holdsBack, detail: t.heldBack(heldBack) } : undefined;
}

/** Asked of the system again on every resume. */
function useMutesWarnings(): boolean {
  return Boolean(useQuery({ queryKey: ['mutes-warnings'], queryFn: () => tray.mutesWarnings() }).data);
}

function Verdict({ test }: { test: TestResult | undefined }): ReactNode {
  const t = useStrings(reachStrings);
  const standing = useAtomValue(standingAtom);
  const onlyReplays = !!useAtomValue(channelAtom)?.replay;
  const shortfall = useShortfall();
  const isMuted = useMutesWarnings();
  const { freshness, loading } = useStatus();
  const doubt = (title: string, detail: string): ReactNode => (
    <VerdictSign tone="unknown" icon={CircleQuestionMark} title={title} detail={detail} />
  );
  if (isMuted) return <VerdictSign tone="watch" icon={BellOff} title={t.muted} detail={t.mutedDetail} />;
  if (onlyReplays) return doubt(t.unsure, t.onlyReplays);
  if (standing === 'behind') return doubt(t.unsure, t.unsureDetail);
  if (standing === 'checking' || loading) return doubt(t.checking, t.checkingDetail);
  if (freshness.state !== 'fresh') return doubt(t.unsure, t.sourceDown);
  if (test?.outcome === 'lost') return doubt(t.unsure, t.results.lost);
  if (shortfall) return <VerdictSign tone="watch" icon={BellOff} {...shortfall} />;
  return (
    <VerdictSign
      tone="guide"
      icon={BellRing}
      title={t.ready}
      detail={test?.outcome === 'arrived' ? t.proven : t.readyDetail}
    />
  );
}

export function ReachScreen(): ReactNode {
  const t = useStrings(reachStrings);
  const reader = useReader();
  const isAllowed = useAtomValue(permissionAtom) === 'granted';
  const isCurrent = useAtomValue(standingAtom) === 'current' && isAllowed;
  const record = useAtomValue(registered.atom);
  const shortfall = useShortfall();
  const isMuted = useMutesWarnings();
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
          <Verdict test={test} />
          <Button
            look="solid"
            label={isPending ? t.waiting : t.sendTest}
            disabled={isPending}
            onPress={sendTest}
          />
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
        <Check passes={isCurrent && !!record} title={t.registration} detail={registration} />
        <Check
          passes={isCurrent && !!record}
          title={t.lastContact}
          detail={record ? formatAge(record.updatedAt, reader) : t.never}
        />
        <Check
          passes={!shortfall}
          title={t.warnings}
          detail={shortfall?.detail ?? t.warningsOn}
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
