import type { Size } from '@storm/map-style/camera';
import { PALETTES } from '@storm/map-style/palette';
import { mapStrings } from '@storm/strings/map';
import { shellStrings } from '@storm/strings/shell';
import MapIcon from 'lucide-react-native/icons/map';
import { Component, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/ui/button.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { useScheme } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { loadMap } from './load-map.ts';
import type { MapProps } from './loaded-map.tsx';
import { useLoaded } from './use-loaded.ts';

export interface StormMapProps extends MapProps {
  style?: StyleProp<ViewStyle>;
}

/** A browser with no WebGL throws as the map is made. The warnings around it must stay. */
class MapErrorBoundary extends Component<{ onError: () => void; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };
  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });
  override componentDidCatch = this.props.onError;
  override render = (): ReactNode => (this.state.failed ? null : this.props.children);
}

/** The base map and the user's places, with `overlays` between them. Its code loads once its screen is showing. */
export function StormMap({ style, ...props }: StormMapProps): ReactNode {
  const t = useStrings(mapStrings);
  const { tryAgain } = useStrings(shellStrings);
  const [size, setSize] = useState<Size>();
  const [code, setCode] = useLoaded(loadMap, !!size);

  return (
    <View
      testID="map-frame"
      style={[styles.frame, { backgroundColor: PALETTES[useScheme()].water }, style]}
      // A hidden tab measures as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {code === 'failed' ? (
        <Message icon={MapIcon} title={t.couldNotDraw} detail={t.alertsStillWork}>
          <Button label={tryAgain} onPress={() => setCode(undefined)} />
        </Message>
      ) : code && size ? (
        <MapErrorBoundary onError={() => setCode('failed')}>
          <code.LoadedMap {...props} base={code.base} size={size} />
        </MapErrorBoundary>
      ) : (
        <Loading />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center', overflow: 'hidden' } });
