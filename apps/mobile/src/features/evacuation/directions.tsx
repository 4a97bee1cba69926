import type { Shelter } from '@storm/core/evac/features';
import { toLatLon } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { evacuationStrings } from '@storm/strings/evacuation';
import { driveCaution } from '@storm/strings/evacuation-answer';
import { situationStrings } from '@storm/strings/situation';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import type { KnownSituation } from '@/features/situation/use-situation.ts';
import { Button } from '@/ui/button.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { openDirections } from './links.ts';

export function destinationOf({ isApproximate, address, geometry }: Shelter): LatLon | string {
  return isApproximate && address ? `${address}, FL` : toLatLon(geometry.coordinates);
}

export function DriveCaution({ situation }: { situation: KnownSituation }): ReactNode {
  const caution = driveCaution(situation, useReader().language);
  return (
    caution && (
      <Sign tone="emergency" compact>
        <Text variant="strong">{caution}</Text>
      </Sign>
    )
  );
}

interface DirectionsProps {
  to: LatLon | string;
  situation: KnownSituation;
  /** What stands above the button says not to go there. */
  isAdvisedAgainst?: boolean;
}

/** The button, and before it the caution once it may be too late to drive, or when that could not be checked. */
export function Directions({ to, situation, isAdvisedAgainst }: DirectionsProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const { drivingUnchecked } = useStrings(situationStrings);
  const { isTooLateToDrive: isTooLate, unchecked, awaited } = situation;
  const isUnchecked = unchecked.some((source) => !awaited.includes(source));
  return (
    <>
      <DriveCaution situation={situation} />
      {!isTooLate && isUnchecked && (
        <Sign tone="unknown" compact>
          <Text variant="strong">{drivingUnchecked}</Text>
        </Sign>
      )}
      <Button
        icon={Navigation}
        look={isTooLate || isAdvisedAgainst ? 'outline' : 'solid'}
        label={isTooLate || isAdvisedAgainst ? t.directionsAnyway : t.directions}
        onPress={() => openDirections(to)}
      />
    </>
  );
}
