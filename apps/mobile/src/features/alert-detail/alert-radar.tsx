import type { WarningAlert } from '@storm/core/alerts/alert';
import { boundsAround, boundsOf } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { middleOf } from '@storm/map-style/layers/alerts';
import { alertStrings } from '@storm/strings/alerts';
import { useMemo, type ReactNode } from 'react';
import { scopeAround, useShapes } from '@/features/alerts/alerts-layer.ts';
import { RadarWithAlerts } from '@/features/radar/radar-with-alerts.tsx';
import { useStrings } from '@/ui/wording.ts';

/** Enough to see what is coming. */
const AROUND_KM = 40;

interface Props {
  eventKey: string;
  name: string;
  alert: WarningAlert | null | undefined;
  point: LatLon | undefined;
}

/** The latest radar, with all of one event's area on it. */
export function AlertRadar({ eventKey, name, alert, point }: Props): ReactNode {
  const t = useStrings(alertStrings);
  const all = useShapes(scopeAround(point));
  const shapes = useMemo(() => {
    // One message may be for a single zone, and drawn alone it would make the next zone look safe.
    const ofEvent = all.filter((shape) => shape.eventKey === eventKey);
    return ofEvent.length || !alert?.geometry
      ? ofEvent
      : [{ ...alert, geometry: alert.geometry, edge: null }];
  }, [all, eventKey, alert]);
  const own = alert?.geometry && boundsOf(alert.geometry);
  const centre = point ?? (own && middleOf(own));
  const boxes = [own, centre && boundsAround(centre, AROUND_KM)].filter((box) => !!box);
  return <RadarWithAlerts label={t.radarOf(name)} shapes={shapes} boxes={boxes} />;
}
