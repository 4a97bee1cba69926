import { DOWN_AFTER_MS } from '@storm/core/radar/loop';
import { MAP_TOUCH, RADIUS, SPACE } from '@storm/design/tokens';
import { radarStrings } from '@storm/strings/radar';
import { useAtomValue } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { KeyButton } from './key-button.tsx';
import { usePictureWords } from './picture-words.ts';
import { RadarNotice } from './radar-caption.tsx';
import { useFillingLists } from './radar-data.ts';
import { frameStatusAtom, useRadarView, type RadarView } from './radar-view.ts';
import { describeStep } from './step-words.ts';
import { TimeTrack } from './time-track.tsx';
import { usePlayback, type Playback } from './use-playback.ts';

const MOST_SCALE = 1.25;

function PlayButton({ playing, canPlay, toggle }: Playback): ReactNode {
  const t = useStrings(radarStrings);
  const { face, ink } = useColors().signs.service;
  return (
    <Touchable
      repeats
      aria-label={playing ? t.pause : t.play}
      disabled={!canPlay}
      onPress={toggle}
      style={styles.play}
    >
      <View style={[styles.plate, { backgroundColor: face }]}>
        <InkContext value={ink}>
          <Icon glyph={playing ? Pause : Play} size={18} filled />
        </InkContext>
      </View>
    </Touchable>
  );
}

function Controls({ timeline, step, list, hourlyList }: Extract<RadarView, { kind: 'frames' }>): ReactNode {
  const t = usePictureWords();
  const reader = useReader();
  const playback = usePlayback(timeline, step);
  useFillingLists(list, hourlyList);

  const { state } = useAtomValue(frameStatusAtom);
  const { when, detail: ageAndMaker } = step
    ? describeStep(step, reader)
    : { when: t.unavailable, detail: '' };
  const detail = state === 'failed' ? t.didNotLoad : ageAndMaker;
  const isOld = playback.direction === 'past' && (timeline.behindMs ?? 0) > DOWN_AFTER_MS;
  return (
    <>
      <PlayButton {...playback} />
      <TimeTrack
        timeline={timeline}
        step={step}
        spoken={`${when}, ${detail || t.unavailableDetail}`}
        onSeek={playback.seek}
      >
        <Text variant="strong" maxFontSizeMultiplier={MOST_SCALE} style={[styles.figures, styles.whole]}>
          {when}
        </Text>
        <Text
          variant="caption"
          ink={isOld || state === 'failed' ? 'danger' : 'quietInk'}
          maxFontSizeMultiplier={MOST_SCALE}
          numberOfLines={1}
          style={[styles.figures, styles.shrinking]}
        >
          {step && state === 'loading' ? t.loading : detail}
        </Text>
      </TimeTrack>
    </>
  );
}

/** One row from an hour ago to 48 hours ahead. It takes no room while the radar layers are off. */
export function TimeBar(): ReactNode {
  const view = useRadarView();
  const { cramped } = useScreenLayout();
  if (view.kind === 'off') return null;
  const hasPicture = view.kind === 'frames' || view.kind === 'sketch';
  return (
    <View style={styles.bar}>
      {view.kind === 'frames' ? (
        <Controls {...view} />
      ) : (
        <View style={styles.notice}>
          <RadarNotice view={view} ofLoop />
        </View>
      )}
      {hasPicture && !cramped && <KeyButton view={view} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  play: { minWidth: MAP_TOUCH, minHeight: MAP_TOUCH, alignItems: 'center', justifyContent: 'center' },
  plate: { padding: 9, borderRadius: RADIUS.control },
  notice: { flex: 1, paddingHorizontal: SPACE.s },
  figures: { fontVariant: ['tabular-nums'] },
  whole: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
});
