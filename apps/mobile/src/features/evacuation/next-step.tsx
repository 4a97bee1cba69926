import { dialUrl, STATE_CONTACTS } from '@storm/core/county/contacts';
import type { SavedLocation } from '@storm/core/places/place';
import { nextStepOf, type NextStep as Step } from '@storm/core/situation/next-step';
import type { Situation } from '@storm/core/situation/situation';
import { evacuationStrings } from '@storm/strings/evacuation';
import { destinationStrings } from '@storm/strings/evacuation-destinations';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { startAdding } from '@/features/places/adding.ts';
import { openPlan } from '@/features/prepare/family-plan-row.tsx';
import { openSituation } from '@/features/situation/open-situation.ts';
import { Button, type ButtonProps } from '@/ui/button.tsx';
import { openLink } from '@/ui/link.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useDestination } from './drive/use-drive.ts';
import { openDrive } from './drive/where-to-go.tsx';
import { LINKS } from './links.ts';

/** The one button of the answer. */
export function NextStep({ place, situation }: { place: SavedLocation; situation: Situation }): ReactNode {
  const t = useStrings(destinationStrings);
  const { call911, findZone } = useStrings(evacuationStrings);
  const { wayBack } = useStrings(driveStrings);
  const to = useDestination(place);
  const { transportPhone, phone } = situation.contacts ?? {};
  const rideLine = dialUrl(transportPhone ?? phone ?? STATE_CONTACTS.phone);
  const buttons: Record<Step, ButtonProps> = {
    'call-911': { icon: Phone, label: call911, onPress: () => openLink(LINKS.emergency) },
    'read-alert': { icon: TriangleAlert, label: t.readAlert, onPress: () => openSituation(situation, place) },
    'find-zone': { icon: MapPin, label: findZone, onPress: startAdding },
    'call-for-ride': { icon: Phone, label: t.callForRide, onPress: () => openLink(rideLine) },
    go: { icon: Car, label: to ? t.driveTo(to.name) : t.choose, onPress: openDrive },
    'go-back': { icon: Car, label: wayBack, onPress: () => router.push('/drive?back=1') },
    plan: { icon: Users, label: to ? t.seePlan : t.makePlan, onPress: openPlan },
  };
  const step = nextStepOf(situation, to !== undefined);
  return (
    step && (
      <Button {...buttons[step]} look="solid" tone={situation.action === 'none' ? 'service' : 'plain'} />
    )
  );
}
