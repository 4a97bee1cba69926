import type { LatLon } from '@storm/core/geo/point';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { ONLINE_SOURCE } from '@storm/map-style/base-layers';
import {
  cameraFor,
  isSameCamera,
  type Camera,
  type Insets,
  type MapView,
  type Size,
} from '@storm/map-style/camera';
import type { Overlay, Source } from '@storm/map-style/overlay';
import { PALETTES } from '@storm/map-style/palette';
import { targetsAt, type Query, type Target } from '@storm/map-style/press';
import { drawingOf, NOTHING_DRAWN, type Drawing } from '@storm/map-style/style';
import { keepingUnchanged } from '@storm/map-style/unchanged';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { MapCanvas, mapboxToken } from '@/platform/map/map-canvas';
import { Text } from '@/ui/text.tsx';
import { useScheme } from '@/ui/theme.ts';
import { useOnlineTiles } from './online-tiles.ts';
import { usePlaceMarks } from './place-marks.ts';

const GLIDE_MS = 450;

function useGlideMs(): number {
  const [reduced, setReduced] = useState(true);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setReduced), []);
  return reduced ? 0 : GLIDE_MS;
}

function useUnchangedKept(next: Drawing): Drawing {
  const [keep] = useState(() => {
    let last = NOTHING_DRAWN;
    return (drawing: Drawing) => (last = keepingUnchanged(last, drawing));
  });
  return keep(next);
}

export interface MapProps {
  /** What a screen reader calls it. */
  label: string;
  /** The map goes there whenever this is a new object. */
  view: MapView;
  insets?: Insets;
  overlays?: readonly Overlay[];
  /** The first of the `targets`, if there are any, has been opened. */
  onPress?: (point: LatLon, targets: Target[]) => void;
  onLongPress?: (point: LatLon) => void;
  /** `byUser` when the map is no longer where `view` put it. */
  onMoved?: (camera: Camera, byUser: boolean) => void;
}

interface LoadedMapProps extends MapProps {
  base: Source;
  size: Size;
}

/** The part of the map that is downloaded after the first screen, with its renderer. */
export function LoadedMap({
  label,
  view,
  insets = {},
  overlays = [],
  base,
  size,
  ...events
}: LoadedMapProps): ReactNode {
  const scheme = useScheme();
  const { online, onFailed } = useOnlineTiles(mapboxToken);
  const drawing = useUnchangedKept(
    drawingOf({ scheme, base, online, overlays: [...overlays, usePlaceMarks()] }),
  );

  // Only a new view moves the map. A sheet that opens or a phone that turns must not undo the user's panning.
  const [aim, setAim] = useState(() => ({ view, camera: cameraFor(view, size, insets) }));
  if (aim.view !== view) setAim({ view, camera: cameraFor(view, size, insets) });

  // Not every renderer reports where it starts.
  const report = useEffectEvent(() => events.onMoved?.(aim.camera, false));
  useEffect(() => report(), []);

  async function press(point: LatLon, query: Query): Promise<void> {
    const targets = await targetsAt(overlays, point, query);
    targets[0]?.open();
    events.onPress?.(point, targets);
  }

  const corner = { left: (insets.left ?? 0) + SPACE.s, bottom: (insets.bottom ?? 0) + SPACE.xs };
  return (
    <>
      <MapCanvas
        label={label}
        scheme={scheme}
        drawing={drawing}
        camera={aim.camera}
        glideMs={useGlideMs()}
        insets={insets}
        onPress={(point, query) => void press(point, query)}
        onLongPress={(point) => events.onLongPress?.(point)}
        onMoved={(camera) => events.onMoved?.(camera, !isSameCamera(camera, aim.camera))}
        onSettled={(sourceId) => overlays.forEach((overlay) => overlay.onSettled?.(sourceId))}
        onTilesFailed={(sourceId) =>
          sourceId === ONLINE_SOURCE
            ? onFailed()
            : overlays.forEach((overlay) => overlay.onTilesFailed?.(sourceId))
        }
      />
      {online && (
        <Text
          variant="small"
          ink="quietInk"
          maxFontSizeMultiplier={1}
          style={[styles.credit, corner, { backgroundColor: PALETTES[scheme].halo }]}
        >
          {online.credit}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tag,
    pointerEvents: 'none',
  },
});
