import { isRuledOut } from '@storm/core/evac/shelters';
import { zoneRank } from '@storm/core/evac/zones';
import { toLatLon } from '@storm/core/geo/geometry';
import { distanceKm } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { RADIUS } from '@storm/design/tokens';
import { ZONE_COLORS } from '@storm/map-style/layers/look';
import { evacuationStrings } from '@storm/strings/evacuation';
import { formatFeet } from '@storm/strings/evacuation-answer';
import { evacuationFactStrings } from '@storm/strings/evacuation-facts';
import { formatMiles } from '@storm/strings/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActivePlace } from '@/data/saved-places.ts';
import { useEvacuation } from '@/features/evacuation-report/use-evacuation.ts';
import type { MapSelection } from '@/features/map-state/selection.ts';
import { useSituation } from '@/features/situation/use-situation.ts';
import { Block, Wrap } from '@/ui/layout.tsx';
import { FreshnessStrip } from '@/ui/strip.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { destinationOf, Directions } from '../directions.tsx';
import { SeeAnswer } from '../see-answer.tsx';
import { inventoryLine, RouteStatus, ShelterStatus, type RouteCondition } from '../statuses.tsx';
import { useClosures, useShelters, useSurgeAreas } from './map-data.ts';

interface SheetProps {
  selection: MapSelection;
  place: SavedLocation;
}

function Title({ name, about }: { name: string; about: unknown[] }): ReactNode {
  return (
    <View style={styles.title}>
      <Text variant="title" level={3}>
        {name}
      </Text>
      <Text variant="small" ink="quietInk">
        {about.filter(Boolean).join('. ')}
      </Text>
    </View>
  );
}

function ShelterSheet({ selection, place }: SheetProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const { data: report, isCurrent } = useEvacuation(place);
  const situation = useSituation(place);
  const shelter = useShelters(report?.shelters, false).find(({ id }) => id === selection.id);
  if (!shelter) return <Text>{t.notListed}</Text>;
  const distance = formatMiles(distanceKm(place, toLatLon(shelter.geometry.coordinates)));
  return (
    <>
      <Title name={shelter.name} about={[shelter.address, t.away(distance, place.name)]} />
      <View>
        <ShelterStatus shelter={shelter} isCurrent={isCurrent('openShelters')} />
        {shelter.zoneLetter && !shelter.isOrderedOut && <Text variant="small">{t.shelterInZone}</Text>}
        {!shelter.statusBy && <Text variant="small">{inventoryLine(shelter, t)}</Text>}
        {shelter.isApproximate && <Text variant="small">{t.approximate}</Text>}
      </View>
      <Directions
        to={destinationOf(shelter)}
        situation={situation}
        isAdvisedAgainst={isRuledOut(shelter) || !shelter.statusBy}
      />
    </>
  );
}

/** For a route, or for a closure's own mark. */
function RouteSheet({ selection: { id, properties }, place }: SheetProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const { data: report } = useEvacuation(place);
  const situation = useSituation(place);
  const { data, freshness } = useClosures();
  const closure = data?.closures.find((event) => event.id === id);
  const { name, county, lat, lon } = properties ?? {};
  const route: RouteCondition = closure
    ? { status: 'closed', closure, updatedAt: closure.updatedAt }
    : ([...(report?.routes ?? []), ...(data?.routes ?? [])].find((known) => known.id === id) ?? {
        status: 'unknown',
        updatedAt: '',
      });
  const point = { lat: Number(lat), lon: Number(lon) };
  return (
    <>
      <Title
        name={String(name || t.unnamedRoad)}
        about={[
          county && t.county(String(county)),
          t.away(formatMiles(distanceKm(place, point)), place.name),
        ]}
      />
      <View>
        <RouteStatus route={route} isCurrent={freshness.state === 'fresh'} />
      </View>
      {!closure && <Directions to={point} situation={situation} />}
    </>
  );
}

function ZoneSheet({ selection: { id: name, properties } }: SheetProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const facts = useStrings(evacuationFactStrings);
  return (
    <>
      <Wrap>
        <View style={[styles.swatch, { backgroundColor: ZONE_COLORS[zoneRank(name)] }]} />
        <Title name={facts.zone(name)} about={[properties?.county && t.county(String(properties.county))]} />
      </Wrap>
      <Text>{`${t.zoneMeaning} ${facts.zoneSource}`}</Text>
      <SeeAnswer />
    </>
  );
}

/** Everything under the finger: often a warning and the peak forecast for the same shore. */
function SurgeSheet({ selection }: SheetProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const facts = useStrings(evacuationFactStrings);
  const surge = useSurgeAreas();
  const areas = surge.data?.areas.filter(({ id }) => selection.id.split(' ').includes(id)) ?? [];
  return (
    <>
      <FreshnessStrip of={surge} />
      {areas.map(({ id, product, name, peak }) => (
        <View key={id}>
          <Title
            name={peak ? `${t.surgeProducts.peak}: ${formatFeet(peak)}` : t.surgeProducts[product]}
            about={[name]}
          />
          <Text>
            {peak
              ? facts.surgeFeet(formatFeet(peak), name, peak.stormName, peak.advisory)
              : facts.surgeDecidedBy[product === 'watch' ? 'watch' : 'warning']}
          </Text>
        </View>
      ))}
      {areas.length === 0 && <Text>{t.notListed}</Text>}
      <SeeAnswer />
    </>
  );
}

const SHEETS = { shelter: ShelterSheet, route: RouteSheet, zone: ZoneSheet, surge: SurgeSheet };

/** The content of the map's sheet for a shelter, a route, a zone or a surge area. */
export function EvacuationSheet({ selection }: { selection: MapSelection }): ReactNode {
  const place = useActivePlace();
  const Sheet = SHEETS[selection.kind as keyof typeof SHEETS];
  return <Block>{place && <Sheet selection={selection} place={place} />}</Block>;
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  swatch: { width: 40, height: 40, borderRadius: RADIUS.tag },
});
