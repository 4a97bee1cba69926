import { stepNear, type Step, type Timeline } from '@storm/core/radar/timeline';
import { floorTo, HOUR, MINUTE } from '@storm/core/time';
import { RADIUS, TOUCH } from '@storm/design/tokens';
import { radarStrings } from '@storm/strings/radar';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { formatLead } from './step-words.ts';

const THUMB = { width: 16, height: 26 };
const RAIL = { top: 14, height: 6 };
const MARK_WIDTH = 80;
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
}

function Mark({ label, style }: { label: string; style: ViewStyle }): ReactNode {
  return (
    <View style={[styles.mark, style]}>
      <Text variant="legend" ink="quietInk" maxFontSizeMultiplier={1} style={styles.markText}>
        {label}
      </Text>
    </View>
  );
}

/** The slider. A solid rail is what radar saw, and a hollow one is forecast. */
export function TimeTrack({ timeline, step, spoken, onSeek }: TimeTrackProps): ReactNode {
  const t = useStrings(radarStrings);
  const reader = useReader();
  const { ink, surface, outline, link } = useColors();
  const { steps, nowPosition, nowcastEndPosition, behindMs } = timeline;
  const index = step ? steps.indexOf(step) : -1;
  const box = useRef({ pageLeft: 0, width: 1 });

  const stepBy = (count: number): void =>
    onSeek(steps[Math.max(0, Math.min(steps.length - 1, index + count))]!);
  function drag({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const { pageLeft, width } = box.current;
    onSeek(stepNear(timeline, (pageX - pageLeft - THUMB.width / 2) / (width - THUMB.width))!);
  }
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent): void {
      if (!(event.key in KEY_STEPS)) return;
      event.preventDefault();
      stepBy(KEY_STEPS[event.key]!);
    },
  };

  const ago = (ms: number): string => `−${formatLead(floorTo(ms, MINUTE), reader)}`;
  const reachMs = steps.at(-1)!.validAt - reader.now;
  const centredOn = (position: number): ViewStyle => ({
    left: percent(position),
    marginLeft: -MARK_WIDTH / 2,
  });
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
      onLayout={({ nativeEvent }) => (box.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // Android measures `locationX` from whatever is under the finger once it has left the track.
        box.current.pageLeft = event.nativeEvent.pageX - event.nativeEvent.locationX;
        drag(event);
      }}
      onResponderMove={drag}
      style={[styles.track, Platform.OS === 'web' && WEB_TRACK]}
      {...(keyboard as object)}
    >
      <View aria-hidden style={styles.span}>
        <View style={[styles.rail, { right: 0, borderColor: outline }]} />
        <View
          style={[styles.rail, { width: percent(nowPosition), borderColor: ink, backgroundColor: ink }]}
        />
        <View style={[styles.tick, { left: percent(nowPosition), backgroundColor: ink }]} />
        <Mark label={ago(HOUR + (behindMs ?? 0))} style={styles.firstMark} />
        <Mark label={behindMs ? ago(behindMs) : t.now} style={centredOn(nowPosition)} />
        {nowcastEndPosition !== undefined && (
          <>
            <View style={[styles.tick, { left: percent(nowcastEndPosition), backgroundColor: outline }]} />
            <Mark label={`+${formatLead(HOUR, reader)}`} style={centredOn(nowcastEndPosition)} />
          </>
        )}
        {steps.at(-1)!.position === 1 && (
          <Mark label={`+${formatLead(reachMs, reader)}`} style={styles.lastMark} />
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
const centredOnRail = (height: number): ViewStyle => ({
  position: 'absolute',
  top: RAIL.top + (RAIL.height - height) / 2,
  height,
});

const styles = StyleSheet.create({
  track: { height: TOUCH, borderRadius: RADIUS.control },
  span: { flex: 1, marginHorizontal: THUMB.width / 2, pointerEvents: 'none' },
  rail: { ...centredOnRail(RAIL.height), left: 0, borderWidth: 1.5, borderRadius: 2 },
  tick: { ...centredOnRail(14), width: 2, marginLeft: -1 },
  thumb: {
    ...centredOnRail(THUMB.height),
    width: THUMB.width,
    marginLeft: -THUMB.width / 2,
    borderWidth: 2,
    borderRadius: 6,
  },
  mark: { position: 'absolute', bottom: 4, width: MARK_WIDTH, alignItems: 'center' },
  firstMark: { left: 0, alignItems: 'flex-start' },
  lastMark: { right: 0, alignItems: 'flex-end' },
  markText: { textTransform: 'none', letterSpacing: 0 },
});
