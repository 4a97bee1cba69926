import type { Shelter } from '@storm/core/evac/features';
import type { PlainAnswer } from '@storm/core/evac/plain-answer';
import { toLatLon } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { evacuationStrings } from '@storm/strings/evacuation';
import { evacuationVerdictStrings } from '@storm/strings/evacuation-verdicts';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { openDirections } from './links.ts';

export function destinationOf({ isApproximate, address, geometry }: Shelter): LatLon | string {
  return isApproximate && address ? `${address}, FL` : toLatLon(geometry.coordinates);
}

export function DriveCaution(): ReactNode {
  return (
    <Sign tone="emergency" compact>
      <Text variant="strong">{useStrings(evacuationStrings).driveCaution}</Text>
    </Sign>
  );
}

/** The button, and before it the caution once it may be too late to drive, or when that could not be checked. */
export function Directions({
  to,
  answer,
}: {
  to: LatLon | string;
  answer: PlainAnswer | undefined;
}): ReactNode {
  const t = useStrings(evacuationStrings);
  const { drivingUnchecked } = useStrings(evacuationVerdictStrings);
  const isTooLate = answer?.isTooLateToDrive;
  return (
    <>
      {isTooLate && <DriveCaution />}
      {!isTooLate && !answer?.couldCheckDriving && (
        <Sign tone="unknown" compact>
          <Text variant="strong">{drivingUnchecked}</Text>
        </Sign>
      )}
      <Button
        icon={Navigation}
        look={isTooLate ? 'outline' : 'solid'}
        label={isTooLate ? t.directionsAnyway : t.directions}
        onPress={() => openDirections(to)}
      />
    </>
  );
}
