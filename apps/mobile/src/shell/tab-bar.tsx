import { RADIUS, SPACE } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlertsBadge } from '@/features/alerts-tab/badge.ts';
import { Count, describedBy } from '@/ui/count.tsx';
import { Icon } from '@/ui/icon.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';

const TABS = [
  { route: 'index', name: 'map', icon: MapIcon },
  { route: 'alerts', name: 'alerts', icon: TriangleAlert },
  { route: 'evacuation', name: 'evacuation', icon: Signpost },
  { route: 'feeds', name: 'feeds', icon: Newspaper },
  { route: 'radio', name: 'radio', icon: RadioTower },
] as const;

/** Along the bottom of a phone, and down the left of a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useStrings(shellStrings);
  const { surface, rule, ink, quietInk, signs } = useColors();
  const { wide } = useScreenLayout();
  const badge = useAlertsBadge();
  const frame = { backgroundColor: surface, borderColor: rule, paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[wide ? styles.rail : styles.bar, frame]}>
      {TABS.map(({ route, name, icon }) => {
        const selected = state.routes[state.index]?.name === route;
        const count = route === 'alerts' ? badge : undefined;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-label={t.tabs[name]}
            {...describedBy(count)}
            aria-selected={selected}
            onPress={() => navigation.navigate(route)}
            style={[styles.tab, !wide && styles.sharing]}
          >
            <View style={[styles.plate, selected && { backgroundColor: signs.service.face }]}>
              <InkContext value={selected ? signs.service.ink : quietInk}>
                <Icon glyph={icon} />
              </InkContext>
              {count && <Count {...count} style={styles.badge} />}
            </View>
            <Text
              variant="legend"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={[styles.label, { color: selected ? ink : quietInk }]}
            >
              {t.tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: 96, gap: SPACE.m, paddingTop: SPACE.m, borderRightWidth: 1 },
  tab: { alignItems: 'center', paddingTop: SPACE.xs, paddingBottom: 3 },
  sharing: { flexGrow: 1, flexShrink: 1 },
  plate: { paddingHorizontal: SPACE.m, paddingVertical: 2, borderRadius: RADIUS.control },
  badge: { position: 'absolute', top: -3, right: -4 },
  label: { textTransform: 'none', letterSpacing: 0 },
});
