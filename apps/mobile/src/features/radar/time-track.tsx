import { stepNear, type Step, type Timeline } from '@storm/core/radar/timeline';
import { MAP_TOUCH, RADIUS, SPACE } from '@storm/design/tokens';
import { formatWhen, type Reader } from '@storm/strings/format';
import { radarStrings } from '@storm/strings/radar';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';

const THUMB_WIDTH = 8;
const BAND_HEIGHT = 17;
/** A narrower band has no room for the time at which the nowcast ends. */
const ROOMY_POINTS = 380;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -6,
  PageUp: 6,
  Home: -Infinity,
  End: Infinity,
};

const percent = (position: number): `${number}%` => `${100 * position}%`;

export interface TimeTrackProps {
  timeline: Timeline;
  step: Step | undefined;
  /** What a screen reader says of `step`. */
  spoken: string;
  onSeek: (step: Step) => void;
  /** The time shown, in words. It stands above the band. */
  children: ReactNode;
}

interface Mark {
  label: string;
  position: number;
}

/** "Fri 5 PM" on the hour. */
const briefly = (time: number, reader: Reader): string => formatWhen(time, reader).replace(':00', '');

/** Where the past loop begins and ends, and where the nowcast does if there is room to say it. */
function marksOf(
  { steps, nowPosition, nowcastEndPosition, behindMs }: Timeline,
  width: number,
  reader: Reader,
): Mark[] {
  const at = (position: number | undefined): Mark[] =>
    steps
      .filter((step) => position !== undefined && Math.abs(step.position - position) < 1e-6)
      .map((step) => ({ label: briefly(step.validAt, reader), position: step.position }));
  const now = { label: radarStrings[reader.language].now, position: nowPosition };
  return [
    ...at(0),
    ...(behindMs ? at(nowPosition) : [now]),
    ...(width >= ROOMY_POINTS ? at(nowcastEndPosition) : []),
  ];
}

function Label({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" maxFontSizeMultiplier={1} numberOfLines={1} style={styles.label}>
      {text}
    </Text>
  );
}

/** The slider: a band of clock times, shaded where radar saw it and hollow where it is forecast. */
export function TimeTrack({ timeline, step, spoken, onSeek, children }: TimeTrackProps): ReactNode {
  const t = useStrings(radarStrings);
  const reader = useReader();
  const { surface, pressed, outline, link } = useColors();
  const { steps, nowPosition } = timeline;
  const index = step ? steps.indexOf(step) : -1;
  const [width, setWidth] = useState(1);
  const pageLeft = useRef(0);

  const stepBy = (count: number): void =>
    onSeek(steps[Math.max(0, Math.min(steps.length - 1, index + count))]!);
  function drag({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    onSeek(stepNear(timeline, (pageX - pageLeft.current) / width)!);
  }
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent): void {
      if (!(event.key in KEY_STEPS)) return;
      event.preventDefault();
      stepBy(KEY_STEPS[event.key]!);
    },
  };

  const last = steps.at(-1)!;
  return (
    <View
      accessible
      role="slider"
      aria-label={t.time}
      aria-valuemin={0}
      aria-valuemax={steps.length - 1}
      aria-valuenow={Math.max(0, index)}
      aria-valuetext={spoken}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => stepBy(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // Android measures `locationX` from whatever is under the finger once it has left the track.
        pageLeft.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        drag(event);
      }}
      onResponderMove={drag}
      style={[styles.track, Platform.OS === 'web' && WEB_TRACK]}
      {...(keyboard as object)}
    >
      <View style={styles.words}>{children}</View>
      <View aria-hidden style={[styles.band, { borderColor: outline }]}>
        <View style={[styles.past, { width: percent(nowPosition), backgroundColor: pressed }]} />
        {marksOf(timeline, width, reader).map(({ label, position }) => (
          <View
            key={position}
            style={[
              styles.mark,
              position > 0 && styles.ruled,
              { left: percent(position), borderColor: outline },
            ]}
          >
            <Label text={label} />
          </View>
        ))}
        {last.position === 1 && (
          <View style={styles.lastMark}>
            <Label text={briefly(last.validAt, reader)} />
          </View>
        )}
        {step && (
          <View
            style={[
              styles.thumb,
              { left: percent(step.position), backgroundColor: link, borderColor: surface },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const WEB_TRACK = { cursor: 'pointer', touchAction: 'none', userSelect: 'none' } as ViewStyle;
const onBand = { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  track: { flex: 1, minHeight: MAP_TOUCH, marginRight: SPACE.xs, paddingBottom: SPACE.xs, paddingTop: 1 },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: 6, pointerEvents: 'none' },
  band: { height: BAND_HEIGHT, borderWidth: 1, borderRadius: RADIUS.tag, pointerEvents: 'none' },
  past: { ...onBand, borderTopLeftRadius: RADIUS.tag - 1, borderBottomLeftRadius: RADIUS.tag - 1 },
  mark: { ...onBand, paddingLeft: 6 },
  ruled: { borderLeftWidth: 1 },
  lastMark: { ...onBand, right: 6 },
  label: { fontSize: 11, lineHeight: 14 },
  thumb: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: THUMB_WIDTH,
    marginLeft: -THUMB_WIDTH / 2,
    borderWidth: 1,
    borderRadius: RADIUS.tag,
  },
});
