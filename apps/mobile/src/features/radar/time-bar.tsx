import { DOWN_AFTER_MS } from '@storm/core/radar/loop';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { radarStrings } from '@storm/strings/radar';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors, useRoom } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { DirectionSwitch } from './direction-switch.tsx';
import { RadarNotice } from './radar-caption.tsx';
import { useFillingList } from './radar-data.ts';
import { useRadarView, type RadarView } from './radar-view.ts';
import { describeStep } from './step-words.ts';
import { TimeTrack } from './time-track.tsx';
import { usePlayback, type Playback } from './use-playback.ts';

function PlayButton({ playing, canPlay, toggle }: Playback): ReactNode {
  const t = useStrings(radarStrings);
  const { face, ink } = useColors().signs.service;
  return (
    <Touchable
      aria-label={playing ? t.pause : t.play}
      disabled={!canPlay}
      onPress={toggle}
      style={[styles.play, { backgroundColor: face }]}
    >
      <InkContext value={ink}>
        <Icon glyph={playing ? Pause : Play} filled />
      </InkContext>
    </Touchable>
  );
}

function Controls({ timeline, step, list }: Extract<RadarView, { kind: 'frames' }>): ReactNode {
  const t = useStrings(radarStrings);
  const reader = useReader();
  const { cramped } = useRoom();
  const playback = usePlayback(timeline, step);
  useFillingList(list);

  const { when, detail } = step
    ? describeStep(step, reader)
    : { when: t.unavailable, detail: t.unavailableDetail };
  const newestAt = timeline.steps.findLast(({ direction }) => direction === 'past')?.validAt ?? 0;
  const isOld = playback.direction === 'past' && reader.now - newestAt > DOWN_AFTER_MS;
  const words = (
    <View style={!cramped && styles.filling}>
      <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.figures}>
        {when}
      </Text>
      <Text
        variant="small"
        ink={isOld ? 'danger' : 'quietInk'}
        maxFontSizeMultiplier={1.4}
        style={styles.figures}
      >
        {playback.waiting ? t.loading : detail}
      </Text>
    </View>
  );
  return (
    <View>
      {cramped && words}
      <View style={styles.row}>
        <PlayButton {...playback} />
        {!cramped && words}
        <DirectionSwitch value={playback.direction} onChange={playback.turn} />
      </View>
      {!playback.canPlay && (
        <Text variant="small" role="status" maxFontSizeMultiplier={1.4} style={styles.note}>
          {t.loopUnavailable}
        </Text>
      )}
      <TimeTrack timeline={timeline} step={step} spoken={`${when}, ${detail}`} onSeek={playback.seek} />
    </View>
  );
}

/** One bar from an hour ago to 48 hours ahead. It takes no room while the radar layers are off. */
export function TimeBar(): ReactNode {
  const view = useRadarView();
  return view.kind === 'frames' ? <Controls {...view} /> : <RadarNotice view={view} ofLoop />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.s + 2 },
  play: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  filling: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  note: { paddingTop: SPACE.xs },
});
