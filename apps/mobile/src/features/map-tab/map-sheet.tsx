import { SPACE } from '@storm/design/tokens';
import { mapStrings } from '@storm/strings/map';
import { shellStrings } from '@storm/strings/shell';
import { useFocusEffect } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { selectOnMap, type OpenSheet } from '@/features/map-state/selection.ts';
import { onDismissal } from '@/platform/map/dismissal';
import { BottomSheet } from '@/ui/bottom-sheet';
import { Button, IconButton } from '@/ui/button.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { AlsoHere } from './also-here.tsx';
import { useMapLayout } from './map-layout.ts';

const close = (): void => selectOnMap(null);

/** The share of the map that a sheet covers when it is low. Layers has all its switches in view at once. */
export const lowShareOf = ({ kind }: OpenSheet): number => (kind === 'layers' ? 0.62 : 0.48);

/** Takes a keyboard or a screen reader to the sheet, so that it is not left on the map behind. */
function moveFocusTo(view: View | null): void {
  if (Platform.OS === 'web') view?.focus();
  else if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

interface MapSheetProps {
  sheet: OpenSheet;
  /** The height of the map. */
  room: number;
  children: ReactNode;
}

/** Over the lower half of a phone's map, or in the list beside a wide one. The map stays usable behind it. */
export function MapSheet({ sheet, room, children }: MapSheetProps): ReactNode {
  const t = useStrings(mapStrings);
  const shell = useStrings(shellStrings);
  const { rule, outline } = useColors();
  const [{ beside, tight, stacked }, { cramped }] = [useMapLayout(), useScreenLayout()];
  const isOfMapThing = 'id' in sheet || sheet.kind === 'point';
  const [raised, setRaised] = useState(sheet.kind === 'forecast' || cramped || (tight && !isOfMapThing));
  const title = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      const stop = onDismissal(close);
      moveFocusTo(title.current);
      return stop;
    }, []),
  );

  const header = (
    <View style={[styles.header, { borderColor: rule }]}>
      {!beside && <View style={[styles.grip, { backgroundColor: outline }]} />}
      <View ref={title} accessible tabIndex={-1} style={styles.title}>
        <Text variant="heading" level={2} maxFontSizeMultiplier={1.3}>
          {t.sheets[sheet.kind]}
        </Text>
      </View>
      {sheet.kind === 'layers' && !stacked && (
        <Button look="quiet" label={t.sheets.key} onPress={() => selectOnMap({ kind: 'key' })} />
      )}
      {!beside && (
        <IconButton
          label={raised ? t.shrink : t.enlarge}
          icon={raised ? ChevronDown : ChevronUp}
          onPress={() => setRaised(!raised)}
        />
      )}
      <IconButton label={shell.close} icon={X} onPress={close} />
    </View>
  );
  const content = (
    <>
      <AlsoHere sheet={sheet} />
      {children}
    </>
  );

  return (
    <View role="dialog" aria-label={t.sheets[sheet.kind]} style={beside ? styles.beside : styles.over}>
      {beside ? (
        <>
          {header}
          <ScrollView tabIndex={0}>{content}</ScrollView>
        </>
      ) : (
        <BottomSheet
          room={room}
          lowShare={lowShareOf(sheet)}
          raised={raised}
          onRaisedChange={setRaised}
          onClose={close}
          header={header}
        >
          {content}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  beside: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    borderBottomWidth: 1,
  },
  grip: { position: 'absolute', top: 6, left: '50%', width: 36, height: 4, marginLeft: -18, borderRadius: 1 },
  title: { flex: 1, paddingVertical: SPACE.s, outlineStyle: 'solid', outlineWidth: 0 },
});
