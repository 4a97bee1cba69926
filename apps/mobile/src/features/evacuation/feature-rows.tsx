import type { NearRoute, NearShelter } from '@storm/core/evac/features';
import { isRuledOut } from '@storm/core/evac/shelters';
import { nearestOn, toLatLon } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { ZOOM } from '@storm/map-style/camera';
import { evacuationStrings } from '@storm/strings/evacuation';
import { formatMiles } from '@storm/strings/format';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { showOnMap } from '@/features/map-state/selection.ts';
import { IconButton } from '@/ui/button.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { destinationOf } from './directions.tsx';
import { openDirections } from './links.ts';
import { RouteStatus, ShelterStatus } from './statuses.tsx';

interface Conditions {
  isCurrent: boolean;
  isTooLate: boolean;
}

interface FeatureRowProps {
  feature: NearShelter | NearRoute;
  detail: string | undefined;
  to: LatLon | string;
  /** Directions then go by way of the sheet, which gives the reason not to go first. */
  needsCaution: boolean;
  show: () => void;
  children: ReactNode;
}

function FeatureRow({
  feature: { name, distanceKm },
  detail,
  to,
  needsCaution,
  show,
  children,
}: FeatureRowProps): ReactNode {
  const label = useStrings(evacuationStrings).directionsTo(name);
  const directions = (
    <IconButton icon={Navigation} label={label} onPress={needsCaution ? show : () => openDirections(to)} />
  );
  return (
    <Row title={name} detail={detail} figure={formatMiles(distanceKm)} onPress={show} actions={directions}>
      {children}
    </Row>
  );
}

export function ShelterRow({
  shelter,
  isCurrent,
  isTooLate,
}: Conditions & { shelter: NearShelter }): ReactNode {
  const view = { centre: toLatLon(shelter.geometry.coordinates), zoom: ZOOM.town + 1 };
  const show = (): void =>
    showOnMap({ view, layer: 'shelters', selection: { kind: 'shelter', id: shelter.id } });
  return (
    <FeatureRow
      feature={shelter}
      detail={shelter.address}
      to={destinationOf(shelter)}
      needsCaution={isTooLate || isRuledOut(shelter)}
      show={show}
    >
      <ShelterStatus shelter={shelter} isCurrent={isCurrent} />
    </FeatureRow>
  );
}

export function RouteRow({
  route,
  from,
  isCurrent,
  isTooLate,
}: Conditions & { route: NearRoute; from: LatLon }): ReactNode {
  const t = useStrings(evacuationStrings);
  const { id, name, county } = route;
  const { point } = nearestOn(route.geometry, from);
  const selection = { kind: 'route' as const, id, properties: { name, county, ...point } };
  const show = (): void =>
    showOnMap({ view: { centre: point, zoom: ZOOM.town }, layer: 'routes', selection });
  return (
    <FeatureRow
      feature={route}
      detail={county ? t.county(county) : undefined}
      to={point}
      needsCaution={isTooLate}
      show={show}
    >
      <RouteStatus route={route} isCurrent={isCurrent} />
    </FeatureRow>
  );
}
