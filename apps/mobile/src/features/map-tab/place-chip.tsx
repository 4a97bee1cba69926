import type { SavedLocation } from '@storm/core/places/place';
import { MAP_TOUCH, SPACE } from '@storm/design/tokens';
import { mapStrings } from '@storm/strings/map';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConditions } from '@/features/conditions/conditions.ts';
import { selectOnMap } from '@/features/map-state/selection.ts';
import { Icon } from '@/ui/icon.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';
import { MapPanel } from './map-panel.tsx';

const rounded = (value: number | null | undefined): number | undefined =>
  value == null ? undefined : Math.round(value);

/** The active place with its temperature and wind. It opens the list of places. */
export function PlaceChip({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(mapStrings);
  const { cramped } = useScreenLayout();
  const conditions = useConditions(place);
  const [degrees, windMph, gustMph] = [
    conditions?.temperatureF,
    conditions?.windMph,
    conditions?.gustMph,
  ].map(rounded);
  const temperature = degrees === undefined ? undefined : `${degrees}°F`;
  const wind = windMph === undefined ? t.noWind : t.wind(windMph, cramped ? undefined : gustMph);
  return (
    <MapPanel style={styles.panel}>
      <Touchable aria-haspopup="dialog" onPress={() => selectOnMap({ kind: 'places' })} style={styles.chip}>
        <View style={styles.line}>
          {place.isCurrentGps && <Icon glyph={Navigation} size={13} ink="link" filled />}
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.25} style={styles.name}>
            {place.name}
          </Text>
          <Icon glyph={ChevronDown} size={14} ink="quietInk" />
          {temperature && (
            <Text variant="strong" maxFontSizeMultiplier={1.25} style={styles.temperature}>
              {temperature}
            </Text>
          )}
        </View>
        <Text
          variant="caption"
          ink="quietInk"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={!cramped && styles.wind}
        >
          {wind}
        </Text>
      </Touchable>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: '100%' },
  // With the panel's edge, it is as high as the buttons beside it.
  chip: { justifyContent: 'center', minHeight: MAP_TOUCH, marginVertical: -1, paddingHorizontal: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  wind: { fontSize: 12 },
  name: { flexShrink: 1 },
  temperature: { marginLeft: 'auto', paddingLeft: SPACE.xs },
});
