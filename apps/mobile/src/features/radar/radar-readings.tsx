import type { LatLon } from '@storm/core/geo/point';
import { rainOf } from '@storm/core/nowcast/outlook';
import type { RadarReading } from '@storm/core/radar/frame';
import { HAIL_POSSIBLE_DBZ } from '@storm/core/radar/palette';
import { siteById } from '@storm/core/radar/sites';
import { formatAge } from '@storm/strings/format';
import { radarStrings } from '@storm/strings/radar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Block } from '@/ui/layout.tsx';
import { Loading } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useRadarPoint } from './use-radar-point.ts';

function Reading({
  reading: { dbz, validTime },
  radar,
}: {
  reading: RadarReading;
  radar: string;
}): ReactNode {
  const { echoes } = useStrings(radarStrings);
  const echo = dbz === null ? 'none' : dbz >= HAIL_POSSIBLE_DBZ ? 'hail' : (rainOf(dbz) ?? 'faint');
  return (
    <Row
      title={echoes[echo]}
      detail={`${radar}, ${formatAge(validTime, useReader())}`}
      figure={dbz === null ? undefined : `${Math.round(dbz)} dBZ`}
    />
  );
}

/** What each radar last saw at a point that the user pressed. */
export function RadarReadings({ point }: { point: LatLon }): ReactNode {
  const t = useStrings(radarStrings);
  const { data, freshness, loading } = useRadarPoint(point);
  if (loading) return <Loading />;
  const { national, local } = data ?? {};
  if (!national && !local) {
    return (
      <Block>
        <Text>{freshness.state === 'fresh' ? t.notSeen : t.couldNotRead}</Text>
      </Block>
    );
  }
  return (
    <View role="group" aria-label={t.here}>
      {national && <Reading reading={national} radar={t.nationalRadar} />}
      {local && <Reading reading={local} radar={t.siteRadar(siteById(local.site).name)} />}
    </View>
  );
}
