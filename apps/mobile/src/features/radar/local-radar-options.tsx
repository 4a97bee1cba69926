import { RadarProduct } from '@storm/core/radar/frame';
import { RADAR_SITES, reaches, siteById, type SiteId } from '@storm/core/radar/sites';
import { SPACE } from '@storm/design/tokens';
import { ZOOM } from '@storm/map-style/camera';
import { radarStrings } from '@storm/strings/radar';
import { getDefaultStore, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { cameraAtom, sendMapTo } from '@/features/map-state/selection.ts';
import { Choice } from '@/ui/choice.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { radarProduct, radarSite } from './choices.ts';
import { useRadarFrames, wantedSiteAtom } from './radar-data.ts';
import { useReaches } from './radar-view.ts';

/** A radar that is picked from afar is picked to be looked at. */
function goWithinReach(id: SiteId): void {
  const [{ lat, lon }, camera] = [siteById(id), getDefaultStore().get(cameraAtom)];
  if (camera && !reaches(siteById(id), camera.centre)) sendMapTo({ centre: { lat, lon }, zoom: ZOOM.region });
}

/** The product and site of the local radar, for while that layer is on. */
export function LocalRadarOptions(): ReactNode {
  const t = useStrings(radarStrings);
  const { data, freshness } = useRadarFrames();
  const [site, product] = [useAtomValue(radarSite.atom), useAtomValue(radarProduct.atom)];
  const wanted = siteById(useAtomValue(wantedSiteAtom));
  const standIn = useReaches(data?.site) && data?.site;

  const working = freshness.state === 'fresh' ? data?.workingSites : undefined;
  const isDown = (id: SiteId): boolean => !!working && !working.includes(id);
  const sites = RADAR_SITES.map(({ id, name }) => ({
    value: id,
    label: isDown(id) ? t.siteDown(name) : name,
  }));
  function choose(id: SiteId | null): void {
    void radarSite.set(id);
    if (id && !isDown(id)) goWithinReach(id);
  }
  return (
    <View style={styles.options}>
      <View style={styles.line}>
        <Choice
          label={t.product}
          options={RadarProduct.options.map((value) => ({ value, label: t.products[value] }))}
          value={product}
          onChange={(chosen) => radarProduct.set(chosen)}
        />
        {isDown(wanted.id) && (
          <Text variant="small" role="status" style={styles.status}>
            {!working?.length
              ? t.noLocalRadar
              : t.siteReplaced(wanted.name, standIn ? siteById(standIn).name : t.theNational)}
          </Text>
        )}
      </View>
      <ScrollView horizontal>
        <Choice
          label={t.site}
          options={[{ value: null, label: t.nearestSite }, ...sites]}
          value={site}
          onChange={choose}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { width: '100%', gap: SPACE.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  status: { flex: 1, minWidth: 160 },
});
