import type { Household } from '@storm/core/places/household';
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
import { useActivePlace } from '@/data/saved-places.ts';
import { changeHousehold } from '@/features/household/households.ts';
import { FollowMeStep } from '@/features/notifications/follow-me.tsx';
import { askForNotifications } from '@/features/notifications/registration.ts';
import { addGpsPlace } from '@/features/places/gps-place.ts';
import { PrivacyLink } from '@/features/places/privacy-link.tsx';
import { LanguageChoice } from '@/features/settings/language-choice.tsx';
import { canFollow } from '@/platform/push/background';
import { Button } from '@/ui/button.tsx';
import { Block } from '@/ui/layout.tsx';
import { Step } from '@/ui/step.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import logo from '../../../assets/logo.png';
import { CityStep } from './city-step.tsx';
import { HomeStep, HouseholdStep } from './home-step.tsx';

function Welcome(): ReactNode {
  const { short } = useScreenLayout();
  return (
    <Block style={!short && styles.welcome}>
      {!short && <Image source={logo} alt="" aria-hidden style={styles.logo} />}
      <Text variant="title" level={1}>
        Storm Radar Alert
      </Text>
      <Text ink="quietInk">{useStrings(onboardingStrings).promise}</Text>
      <LanguageChoice />
    </Block>
  );
}

function LocationStep({ onDone, onDecline }: { onDone: () => void; onDecline: () => void }): ReactNode {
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
      <Button label={t.decline} onPress={onDecline} />
      <PrivacyLink />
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

async function finish(placeId: string, household: Household): Promise<void> {
  if (Object.keys(household).length) await changeHousehold(placeId, () => household);
  await onboarded.set(true);
}

type Stage = 'location' | 'city' | 'notifications' | 'home' | 'household' | 'answered';

/** Asks for location or a city, notifications and the household's home. Someone left with no place then picks a city. */
export function OnboardingScreen(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { cramped, short } = useScreenLayout();
  const [stage, setStage] = useState<Stage>('location');
  const [household, setHousehold] = useState<Household>({});
  const placeId = useActivePlace()?.id;
  // A home is added on another screen, and becomes the active place.
  const [lastPlaceId, setLastPlaceId] = useState(placeId);
  if (placeId !== lastPlaceId) {
    setLastPlaceId(placeId);
    if (stage === 'city') setStage('notifications');
    if (stage === 'home') setStage('household');
  }
  useEffect(() => {
    if (stage === 'answered' && placeId) void finish(placeId, household);
  }, [stage, placeId, household]);
  if (useAtomValue(onboarded.atom) && placeId) return <Redirect href="/" />;

  function saveHousehold(answers: Household): void {
    setHousehold(answers);
    setStage('answered');
  }
  const steps: Record<Stage, ReactNode> = {
    location: (
      <LocationStep
        onDone={() => setStage('notifications')}
        onDecline={() => setStage(placeId ? 'notifications' : 'city')}
      />
    ),
    city: <CityStep />,
    notifications: <NotificationsStep onDone={() => setStage('home')} />,
    home: <HomeStep onNoAddress={() => setStage('household')} onSkip={() => setStage('answered')} />,
    household: <HouseholdStep onDone={saveHousehold} />,
    answered: !placeId && <CityStep />,
  };
  const isWelcomed = stage === 'location' || (stage === 'notifications' && !cramped && !short);
  const isForm = stage === 'city' || stage === 'household' || stage === 'answered';
  return (
    <ScrollView
      // Each question starts at its top.
      key={stage}
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom: bottom + SPACE.l }]}
    >
      <View style={!isForm && styles.questions}>
        {isWelcomed && <Welcome />}
        {steps[stage]}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
  questions: { flexGrow: 1, justifyContent: 'center' },
  welcome: { paddingVertical: SPACE.xxl },
  logo: { width: 72, height: 72 },
});
