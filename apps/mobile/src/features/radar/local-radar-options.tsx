import { RadarProduct } from '@storm/core/radar/frame';
import { RADAR_SITES, siteById } from '@storm/core/radar/sites';
import { radarStrings } from '@storm/strings/radar';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { NamedChoice } from '@/ui/choice.tsx';
import { Block } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { productAtom, siteAtom } from './choices.ts';
import { useRadarFrames, wantedSiteAtom } from './radar-data.ts';

/** The site and product of the local radar. It shows only while that layer is on. */
export function LocalRadarOptions(): ReactNode {
  const t = useStrings(radarStrings);
  const shown = useLayerShown('localRadar');
  const { data, freshness } = useRadarFrames(shown);
  const [site, setSite] = useAtom(siteAtom);
  const [product, setProduct] = useAtom(productAtom);
  const wanted = siteById(useAtomValue(wantedSiteAtom));
  if (!shown) return null;

  const working = freshness.state === 'fresh' ? data?.workingSites : undefined;
  const sites = RADAR_SITES.map(({ id, name }) => ({
    value: id,
    label: working && !working.includes(id) ? t.siteDown(name) : name,
  }));
  return (
    <Block>
      <NamedChoice
        label={t.product}
        options={RadarProduct.options.map((value) => ({ value, label: t.products[value] }))}
        value={product}
        onChange={setProduct}
      />
      {product === 'velocity' && (
        <Text variant="small" ink="quietInk">
          {t.velocityNote}
        </Text>
      )}
      <NamedChoice
        label={t.site}
        options={[{ value: null, label: t.nearestSite }, ...sites]}
        value={site}
        onChange={setSite}
      />
      {working && !working.includes(wanted.id) && (
        <Text variant="small" role="status">
          {working.length && data?.site
            ? t.siteReplaced(wanted.name, siteById(data.site).name)
            : t.noLocalRadar}
        </Text>
      )}
    </Block>
  );
}
