import { DOWN_AFTER_MS } from '@storm/core/radar/loop';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { radarStrings } from '@storm/strings/radar';
import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { DirectionSwitch } from './direction-switch.tsx';
import { RadarNotice } from './radar-caption.tsx';
import { useFillingLists } from './radar-data.ts';
import { frameStatusAtom, useRadarView, type RadarView } from './radar-view.ts';
import { describeFailure, describeStep } from './step-words.ts';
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

interface TimeBarProps {
  /** Shows only the time and Play until the rest is asked for. */
  folds: boolean;
}

function Controls({
  timeline,
  step,
  list,
  hourlyList,
  folds,
}: Extract<RadarView, { kind: 'frames' }> & TimeBarProps): ReactNode {
  const t = useStrings(radarStrings);
  const reader = useReader();
  const { cramped } = useScreenLayout();
  const playback = usePlayback(timeline, step);
  const [unfolded, setUnfolded] = useState(false);
  const mostScale = folds ? 1.2 : 1.4;
  useFillingLists(list, hourlyList);

  const status = useAtomValue(frameStatusAtom);
  const { when, detail: ageAndMaker } = step
    ? describeStep(step, reader)
    : { when: t.unavailable, detail: t.unavailableDetail };
  const failure = status.state === 'failed' ? status : undefined;
  const detail = failure ? t.didNotLoad : ageAndMaker;
  const isOld = playback.direction === 'past' && (!step || (timeline.behindMs ?? 0) > DOWN_AFTER_MS);
  // While a loop passes over one bad frame, a line that came and went would shake the bar.
  const failureNote = failure && !(playback.playing && failure.showsTime) && describeFailure(failure, reader);
  const note = failureNote || (!playback.canPlay && t.loopUnavailable);
  const wordsAbove = cramped && !folds;
  const words = (
    <View style={!wordsAbove && styles.filling}>
      <Text variant="heading" maxFontSizeMultiplier={mostScale} style={styles.figures}>
        {when}
      </Text>
      <Text
        variant="small"
        ink={isOld || failure ? 'danger' : 'quietInk'}
        maxFontSizeMultiplier={mostScale}
        style={styles.figures}
      >
        {status.state === 'loading' ? t.loading : detail}
      </Text>
    </View>
  );
  const direction = <DirectionSwitch value={playback.direction} onChange={playback.turn} />;
  return (
    <View>
      {wordsAbove && words}
      <View style={styles.row}>
        <PlayButton {...playback} />
        {!wordsAbove && words}
        {folds ? (
          <IconButton
            label={t.controls}
            aria-expanded={unfolded}
            icon={unfolded ? ChevronDown : ChevronUp}
            onPress={() => setUnfolded(!unfolded)}
          />
        ) : (
          direction
        )}
      </View>
      {note && (
        <Text variant="small" role="status" maxFontSizeMultiplier={mostScale} style={styles.note}>
          {note}
        </Text>
      )}
      {folds && unfolded && <View style={styles.direction}>{direction}</View>}
      {(!folds || unfolded) && (
        <TimeTrack timeline={timeline} step={step} spoken={`${when}, ${detail}`} onSeek={playback.seek} />
      )}
    </View>
  );
}

/** One bar from an hour ago to 48 hours ahead. It takes no room while the radar layers are off. */
export function TimeBar({ folds }: TimeBarProps): ReactNode {
  const view = useRadarView();
  return view.kind === 'frames' ? <Controls {...view} folds={folds} /> : <RadarNotice view={view} ofLoop />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.s + 2 },
  play: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  filling: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  direction: { alignSelf: 'flex-start', marginTop: SPACE.xs },
  note: { paddingTop: SPACE.xs },
});
