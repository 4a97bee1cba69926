import { distanceKm } from '@storm/core/geo/point';
import { LONGEST_NAME, unusedName } from '@storm/core/places/saved-locations';
import { COLORS, COLUMN_WIDTH, SPACE } from '@storm/design/tokens';
import { ZOOM, type Camera } from '@storm/map-style/camera';
import { placeStrings } from '@storm/strings/places';
import { useAtomValue } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActivePlace, usePlaces } from '@/data/saved-places.ts';
import { StormMap } from '@/map/storm-map.tsx';
import { ZoomButtons } from '@/map/zoom-buttons.tsx';
import { Button } from '@/ui/button.tsx';
import { goBack } from '@/ui/header.tsx';
import { Block } from '@/ui/layout.tsx';
import { Screen } from '@/ui/screen.tsx';
import { TextField } from '@/ui/text-field.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { activateAddedAtom, pinStartAtom } from './adding.ts';
import { useAttempt } from './attempt-row.tsx';
import { addPlace } from './change-places.ts';
import { useGazetteer } from './use-gazetteer.ts';

const PIN_SIZE = 44;
/** A lookup finds the street in front of a house, so a pin moved no farther than this is still at that address. */
const SAME_ADDRESS_KM = 0.06;
const MIDDLE_OF_FLORIDA = { lat: 28.5, lon: -82 };

/** The pin stays in the middle and the map moves under it, which also works with a keyboard. */
export function PinScreen(): ReactNode {
  const t = useStrings(placeStrings);
  const { top, bottom } = useSafeAreaInsets();
  const start = useAtomValue(pinStartAtom);
  const activate = useAtomValue(activateAddedAtom);
  const [places, active] = [usePlaces(), useActivePlace()];
  const [view, setView] = useState<Camera>({
    centre: start ?? active ?? MIDDLE_OF_FLORIDA,
    zoom: start?.address ? ZOOM.town + 1 : ZOOM.town,
  });
  const [camera, setCamera] = useState(view);
  const [typedName, setTypedName] = useState<string>();

  const { lat, lon } = camera.centre;
  const address = start && distanceKm(start, camera.centre) <= SAME_ADDRESS_KM ? start.address : undefined;
  const whereabouts = useGazetteer().data?.whereIs(camera.centre);
  const suggestedName = unusedName(places, (address ? t.addressName : t.pinName)(whereabouts?.town));
  const { run: save, problem } = useAttempt(async () => {
    if (!whereabouts) return 'not-saved';
    const { county, timeZone } = whereabouts;
    const name = typedName?.trim() || suggestedName;
    const kind = address ? 'address' : 'pin';
    const refused = await addPlace(
      { kind, name, lat, lon, county, timeZone, streetAddress: address },
      { activate },
    );
    if (!refused) goBack();
    return refused;
  });

  return (
    <Screen title={start?.address ? t.add : t.dropPin} fixed>
      <KeyboardAvoidingView
        enabled={Platform.OS === 'ios'}
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}
      >
        <View style={styles.mapArea}>
          <StormMap
            label={t.pinMap}
            view={view}
            onMoved={setCamera}
            onPress={(centre) => setView({ ...camera, centre })}
            style={styles.fill}
          />
          <View aria-hidden style={styles.pin}>
            <MapPin
              size={PIN_SIZE}
              color={COLORS.light.surface}
              fill={COLORS.light.signs.service.face}
              strokeWidth={1.5}
            />
          </View>
          <View style={styles.zoom}>
            <ZoomButtons onZoom={(step) => setView({ ...camera, zoom: camera.zoom + step })} />
          </View>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.form}
          contentContainerStyle={[styles.column, { paddingBottom: bottom }]}
        >
          <Block>
            <View aria-live="polite">
              <Text variant="strong">
                {address ??
                  (whereabouts?.county ? t.county(whereabouts.county) : whereabouts && t.outsideFlorida)}
              </Text>
              <Text variant="small" ink="quietInk">
                {t.pinHelp}
              </Text>
            </View>
            <TextField
              label={t.name}
              value={typedName ?? suggestedName}
              onChangeText={setTypedName}
              onSubmitEditing={save}
              maxLength={LONGEST_NAME}
              selectTextOnFocus
              error={problem}
            />
            <Button look="solid" label={t.savePlace} onPress={save} />
          </Block>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapArea: { flex: 1, minHeight: 120 },
  // The glyph's tip is a twelfth of its height above its bottom edge.
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: (-PIN_SIZE * 11) / 12,
    pointerEvents: 'none',
  },
  zoom: { position: 'absolute', right: SPACE.s, bottom: SPACE.s, gap: SPACE.s },
  form: { flexGrow: 0, maxHeight: '60%' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
