import { SPACE } from '@storm/design/tokens';
import { onboardingStrings } from '@storm/strings/onboarding';
import { placeStrings } from '@storm/strings/places';
import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onboarded } from '@/data/preferences.ts';
import { FollowMeStep } from '@/features/notifications/follow-me.tsx';
import { askForNotifications } from '@/features/notifications/registration.ts';
import { addGpsPlace } from '@/features/places/gps-place.ts';
import { useActivePlace } from '@/features/places/saved-places.ts';
import { LanguageChoice } from '@/features/settings/language-choice.tsx';
import { canFollow } from '@/platform/push/background';
import { Button } from '@/ui/button.tsx';
import { Block } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useRoom } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import logo from '../../../assets/logo.png';
import { CityStep } from './city-step.tsx';
import { Step } from './step.tsx';

function Welcome(): ReactNode {
  return (
    <Block style={styles.welcome}>
      <Image source={logo} alt="" aria-hidden style={styles.logo} />
      <Text variant="title" level={1}>
        Storm Radar Alert
      </Text>
      <Text ink="quietInk">{useStrings(onboardingStrings).promise}</Text>
      <LanguageChoice />
    </Block>
  );
}

function LocationStep({ onDone }: { onDone: () => void }): ReactNode {
  const t = useStrings(onboardingStrings).location;
  const { useGps, locating } = useStrings(placeStrings);
  const [busy, setBusy] = useState(false);
  function share(): void {
    setBusy(true);
    void addGpsPlace().then(onDone);
  }
  return (
    <Step icon={Navigation} title={t.title} reason={t.reason}>
      <Button look="solid" label={busy ? locating : useGps} disabled={busy} onPress={share} />
      <Button label={t.decline} onPress={onDone} />
    </Step>
  );
}

/** A phone that has allowed notifications and has a GPS place is then offered "follow me". */
function NotificationsStep({ onDone }: { onDone: () => void }): ReactNode {
  const t = useStrings(onboardingStrings).notifications;
  const couldFollow = useActivePlace()?.isCurrentGps && canFollow;
  const [offersFollowing, setOffersFollowing] = useState(false);
  async function allow(): Promise<void> {
    if ((await askForNotifications()) && couldFollow) setOffersFollowing(true);
    else onDone();
  }
  if (offersFollowing) return <FollowMeStep onDone={onDone} />;
  return (
    <Step icon={BellRing} title={t.title} reason={t.reason}>
      <Button look="solid" label={t.allow} onPress={() => void allow()} />
      <Button label={t.decline} onPress={onDone} />
    </Step>
  );
}

/** Asks for location and for notifications. Someone left with no place then picks a city. */
export function OnboardingScreen(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { cramped } = useRoom();
  const [answered, setAnswered] = useState({ location: false, notifications: false });
  const answer = (question: keyof typeof answered) => () =>
    setAnswered((before) => ({ ...before, [question]: true }));
  const hasPlace = useActivePlace() !== undefined;
  const finished = answered.notifications && hasPlace;
  useEffect(() => void (finished && onboarded.set(true)), [finished]);
  if (useAtomValue(onboarded.atom) && hasPlace) return <Redirect href="/" />;

  return (
    <ScrollView
      // Each question starts at its top.
      key={`${answered.location} ${answered.notifications}`}
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom: bottom + SPACE.l }]}
    >
      {answered.notifications && !hasPlace ? (
        <CityStep />
      ) : (
        <View style={styles.questions}>
          {!(cramped && answered.location) && <Welcome />}
          {answered.location ? (
            <NotificationsStep onDone={answer('notifications')} />
          ) : (
            <LocationStep onDone={answer('location')} />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
  questions: { flexGrow: 1, justifyContent: 'center', gap: SPACE.l },
  welcome: { paddingTop: SPACE.xxl },
  logo: { width: 72, height: 72 },
});
