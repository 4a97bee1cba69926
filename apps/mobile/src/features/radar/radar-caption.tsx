import { MAP_TOUCH, SPACE } from '@storm/design/tokens';
import { formatAge, formatWhen } from '@storm/strings/format';
import { radarStrings } from '@storm/strings/radar';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { askedForRadarAtom } from './choices.ts';
import { usePictureWords } from './picture-words.ts';
import { latestFrameStatusAtom, useLatestRadarView, type RadarView } from './radar-view.ts';
import { describeMissing } from './step-words.ts';

function Words({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View role="status" style={styles.words}>
      <Text variant="strong" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" ink="quietInk" maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

/** Says why the map has no live radar on it, so that it is not read as no rain. */
export function RadarNotice({ view, ofLoop }: { view: RadarView; ofLoop?: boolean }): ReactNode {
  const [ofRadar, ofMapTab] = [useStrings(radarStrings), usePictureWords()];
  const t = ofLoop ? ofMapTab : ofRadar;
  const reader = useReader();
  const ask = useSetAtom(askedForRadarAtom);
  const loopNote = ofLoop ? `. ${t.loopUnavailable}` : '';
  switch (view.kind) {
    case 'low-data':
      return (
        <View style={styles.offer}>
          <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.reason}>
            {t.lowData}
          </Text>
          <Button label={t.load} onPress={() => ask(true)} />
        </View>
      );
    case 'loading':
      return <Words title={t.loading} />;
    case 'unavailable':
      return <Words title={ofLoop ? t.loopUnavailable : t.unavailable} detail={t.unavailableDetail} />;
    case 'sketch': {
      const { validTime } = view.sketch;
      const title = `${t.savedPicture}, ${formatWhen(validTime, reader)}`;
      return <Words title={title} detail={formatAge(validTime, reader) + loopNote} />;
    }
    default:
      return null;
  }
}

/** Goes with `useLatestRadarOverlay`: how old the picture is, or why there is none. */
export function RadarCaption(): ReactNode {
  const t = useStrings(radarStrings);
  const reader = useReader();
  const view = useLatestRadarView();
  const status = useAtomValue(latestFrameStatusAtom);
  if (view.kind !== 'frames' || !view.step) return <RadarNotice view={view} />;
  return (
    <Text variant="small" ink={status.state === 'failed' ? 'danger' : 'quietInk'} maxFontSizeMultiplier={1.4}>
      {describeMissing(status, t, reader) ?? t.radarFrom(formatAge(view.step.validAt, reader))}
    </Text>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: MAP_TOUCH, justifyContent: 'center' },
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  reason: { flex: 1, minWidth: 140 },
});
