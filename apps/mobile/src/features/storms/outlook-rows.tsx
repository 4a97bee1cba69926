import { chanceLevel, type OutlookArea } from '@storm/core/storms/tropics';
import { SPACE } from '@storm/design/tokens';
import { CHANCE_PLATES, markOfArea } from '@storm/map-style/layers/storm-look';
import { stormOutlookStrings } from '@storm/strings/storm-outlook';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wrap } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { MarkPlate } from './mark-plate.tsx';

function Chance({ days, percent }: { days: number; percent: number | null }): ReactNode {
  const t = useStrings(stormOutlookStrings);
  return (
    <View>
      <Text variant="legend" ink="quietInk">
        {t.within(days)}
      </Text>
      <Text variant={percent === null ? 'strong' : 'title'}>
        {percent === null ? t.chanceUnknown : `${percent}%`}
      </Text>
    </View>
  );
}

/** The forecaster's paragraph, without the heading and the chances that stand above it. */
function proseOf({ text, name }: OutlookArea): string {
  const body = name ? text.slice(text.indexOf(':') + 1) : text.replace(/^\d+\. /, '');
  return body.replace(/(\* )?Formation chance through (48 hours|7 days)\D+\d+ percent\.?/g, '').trim();
}

export function AreaRow({ area, index }: { area: OutlookArea; index: number }): ReactNode {
  const t = useStrings(stormOutlookStrings);
  const { cramped } = useScreenLayout();
  const level = chanceLevel(area.chance7Day);
  const prose = proseOf(area);
  const plate = <MarkPlate mark={markOfArea(index)} look={CHANCE_PLATES[level]} />;
  return (
    <Row
      title={area.name ?? t.disturbance}
      detail={t.levels[level]}
      lead={<View style={!cramped && styles.lead}>{plate}</View>}
    >
      <Wrap style={styles.chances}>
        <Chance days={2} percent={area.chance2Day} />
        <Chance days={7} percent={area.chance7Day} />
      </Wrap>
      {prose ? <Text lang="en">{prose}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  lead: { alignSelf: 'flex-start', marginTop: SPACE.xs },
  chances: { columnGap: SPACE.xl, marginVertical: SPACE.s },
});
