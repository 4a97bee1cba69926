import { formatWhen } from '@storm/strings/format';
import { followMeStrings } from '@storm/strings/follow-me';
import { notificationStrings } from '@storm/strings/notifications';
import { useQuery } from '@tanstack/react-query';
import Car from 'lucide-react-native/icons/car';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Alert, Linking } from 'react-native';
import { savedPlaces, usePlaces } from '@/data/saved-places.ts';
import { follow, FOLLOWING } from '@/features/places/following.ts';
import { addGpsPlace } from '@/features/places/gps-place.ts';
import { useIsGpsLost } from '@/features/places/gps-state.ts';
import { PrivacyLink } from '@/features/places/privacy-link.tsx';
import { canFollow } from '@/platform/push/background';
import { Button } from '@/ui/button.tsx';
import { Row } from '@/ui/row.tsx';
import { Step } from '@/ui/step.tsx';
import { showToast } from '@/ui/toast.tsx';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

const hasGpsPlace = (): boolean => savedPlaces.get().some((place) => place.isCurrentGps);

/** Resolves to whether the phone now does as asked. */
async function setFollowing(wanted: boolean): Promise<boolean> {
  if (wanted && !hasGpsPlace()) await addGpsPlace({ activate: false });
  return (await follow(wanted && hasGpsPlace())) === wanted;
}

function useFollowing(): boolean {
  const hasPlace = usePlaces().some((place) => place.isCurrentGps);
  return Boolean(useQuery(FOLLOWING).data) && hasPlace;
}

/** Unless "follow me" is working, says which place the alerts for one's location are for, and as of when. */
export function GpsPlaceNote(): ReactNode {
  const t = useStrings(followMeStrings);
  const reader = useReader();
  const place = usePlaces().find(({ isCurrentGps }) => isCurrentGps);
  const [isFollowing, isLost] = [useFollowing(), useIsGpsLost(place)];
  if (!place || (isFollowing && !isLost)) return null;
  return (
    <Row
      icon={Navigation}
      title={t.alertsAreFor(place.name)}
      detail={(isLost ? t.lostSince : t.asOf)(formatWhen(place.locatedAt, reader))}
    />
  );
}

export function FollowMe(): ReactNode {
  const [t, { off }] = [useStrings(followMeStrings), useStrings(notificationStrings)];
  const following = useFollowing();
  async function change(wanted: boolean): Promise<void> {
    if (!(await setFollowing(wanted)))
      showToast(t.refused, { label: off.openSettings, onPress: () => Linking.openSettings() });
  }
  function askFirst(): void {
    Alert.alert(t.title, t.disclosure, [
      { text: t.notNow, style: 'cancel' },
      { text: t.agree, onPress: () => void change(true) },
    ]);
  }
  return (
    <>
      {canFollow && (
        <ToggleRow
          icon={Car}
          title={t.title}
          detail={t.reason}
          value={following}
          onChange={(wanted) => (wanted ? askFirst() : change(false))}
        />
      )}
      <GpsPlaceNote />
    </>
  );
}

/** For onboarding, on a phone (`canFollow`) that has a GPS place. */
export function FollowMeStep({ onDone }: { onDone: () => void }): ReactNode {
  const t = useStrings(followMeStrings);
  return (
    <Step icon={Car} title={t.question} reason={t.disclosure}>
      <Button look="solid" label={t.title} onPress={() => void setFollowing(true).then(onDone)} />
      <Button label={t.decline} onPress={onDone} />
      <PrivacyLink />
    </Step>
  );
}
