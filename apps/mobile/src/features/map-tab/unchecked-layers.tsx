import { STRIKE_LIFETIME_MS, strikesSince } from '@storm/core/lightning/strike';
import type { SavedLocation } from '@storm/core/places/place';
import { DOWN_AFTER_MS } from '@storm/core/radar/loop';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { lightningStrings } from '@storm/strings/lightning';
import { mapStrings } from '@storm/strings/map';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { lowData } from '@/data/preferences.ts';
import type { ServerData } from '@/data/server-data.ts';
import { scopeAround, useShapesReply } from '@/features/alerts/alerts-layer.ts';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import { useCells } from '@/features/cells/cells.ts';
import { usePackAt } from '@/features/evacuation-report/offline-packs.ts';
import { useEvacuation } from '@/features/evacuation-report/use-evacuation.ts';
import { useClosures, useStateShelters, useSurgeAreas } from '@/features/evacuation/map/map-data.ts';
import { useLightning } from '@/features/lightning/lightning.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { mayLoadRadarAtom } from '@/features/radar/choices.ts';
import { cloudsStatusAtom, useCloudsBeneath } from '@/features/radar/radar-view.ts';
import { useStorms } from '@/features/storms/storms.ts';
import { useGauges } from '@/features/water/water-data.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { MapTag } from './map-tag.tsx';

const isUnrenewed = ({ freshness, loading }: ServerData<unknown>): boolean =>
  !loading && freshness.state !== 'fresh';

/** It has nothing to draw, and no fresh answer says that there is nothing. */
const isBlank = (layer: ServerData<unknown>, drawn: unknown[] | undefined): boolean =>
  isUnrenewed(layer) && !drawn?.length;

/** Names the layers whose emptiness says nothing, and dates old lightning. It shares their requests. Radar has its own words. */
export function UncheckedLayers({ place }: { place: SavedLocation }): ReactNode {
  const { layerNames: names, unchecked, closures: closuresName, noZones } = useStrings(mapStrings);
  const [mayLoadRadar, isLowData] = [useAtomValue(mayLoadRadarAtom), useAtomValue(lowData.atom)];
  const { sources } = useStrings(alertStrings);
  const [{ asOf }, reader] = [useStrings(lightningStrings), useReader()];
  const shown = {
    warnings: useLayerShown('warnings'),
    surge: useLayerShown('surge'),
    zones: useLayerShown('zones'),
    routes: useLayerShown('routes'),
    shelters: useLayerShown('shelters') && !isLowData,
    lightning: useLayerShown('lightning') && mayLoadRadar,
    cells: useLayerShown('cells') && mayLoadRadar,
    storms: useLayerShown('stormTracks'),
    gauges: useLayerShown('gauges'),
  };
  const shapes = useShapesReply(scopeAround(place), shown.warnings);
  const lacksLocal = usePlaceAlerts(place)?.lacksLocal;
  const surge = useSurgeAreas(shown.surge);
  const [report, pack] = [useEvacuation(place, { enabled: shown.zones }), usePackAt(place)];
  const lacksZones = report.unanswered ? !pack : report.data?.sources.zones === 'unavailable';
  const closures = useClosures(shown.routes);
  const shelters = useStateShelters(shown.shelters);
  const lightning = useLightning({ enabled: shown.lightning });
  const strikes = shown.lightning
    ? strikesSince(lightning.data?.strikes ?? [], reader.now - STRIKE_LIFETIME_MS)
    : [];
  const oldStrikesAt = strikes.length > 0 && isUnrenewed(lightning) && lightning.freshness.checkedAt;
  const cells = useCells({ enabled: shown.cells, strongOnly: true });
  const storms = useStorms({ enabled: shown.storms });
  const gauges = useGauges(shown.gauges);
  const [clouds, cloudsStatus] = [useCloudsBeneath(), useAtomValue(cloudsStatusAtom)];
  const oldCloudsAt =
    clouds.kind === 'frames' && (clouds.timeline.behindMs ?? 0) > DOWN_AFTER_MS && clouds.step?.validAt;
  const blank = [
    (clouds.kind === 'unavailable' || cloudsStatus.state === 'failed') && names.satellite,
    shown.warnings && (!shapes || isBlank(shapes, shapes.data?.shapes)) && names.warnings,
    lacksLocal && sources.emergency_mgmt,
    shown.surge && isBlank(surge, surge.data?.areas) && names.surge,
    shown.zones && lacksZones && names.zones,
    shown.routes && isBlank(closures, closures.data?.closures) && closuresName,
    shown.shelters && isBlank(shelters, shelters.data?.shelters) && names.shelters,
    shown.lightning && isBlank(lightning, strikes) && names.lightning,
    shown.cells && isBlank(cells, cells.cells) && names.cells,
    shown.storms && isBlank(storms, storms.data?.storms) && names.stormTracks,
    shown.gauges && isUnrenewed(gauges) && names.gauges,
  ].filter(Boolean);
  return (
    <>
      {oldStrikesAt && <MapTag text={asOf(formatWhen(oldStrikesAt, reader))} />}
      {oldCloudsAt && <MapTag text={`${names.satellite}: ${formatWhen(oldCloudsAt, reader)}`} />}
      {shown.zones && report.data?.zone.because === 'no-county-data' && <MapTag text={noZones} />}
      {blank.length > 0 && <MapTag text={unchecked(blank.join(', '))} />}
    </>
  );
}
