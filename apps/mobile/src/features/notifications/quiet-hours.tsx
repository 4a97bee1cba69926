import { SPACE } from '@storm/design/tokens';
import { quietHoursStrings } from '@storm/strings/quiet-hours';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button.tsx';
import { Block, Section, Wrap } from '@/ui/layout.tsx';
import { TextField } from '@/ui/text-field.tsx';
import { Text } from '@/ui/text.tsx';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { choices, choose } from './choices.ts';
import { readTimes, showTime } from './time-of-day.ts';

function TimeField({ label, name }: { label: string; name: 'quietStart' | 'quietEnd' }): ReactNode {
  const { badTime, whichTime } = useStrings(quietHoursStrings);
  const saved = useAtomValue(choices.atom)[name];
  const [draft, setDraft] = useState<{ typed: string; before: string; isLeft?: true }>();
  const meanings = draft ? readTimes(draft.typed) : [];

  // Saved at every key, so that leaving the screen loses nothing. What is not one time leaves the old one.
  function type(typed: string): void {
    const before = draft?.before ?? saved;
    const [time, other] = readTimes(typed);
    setDraft({ typed, before });
    void choose({ [name]: time && !other ? time : before });
  }
  function answer(time: string): void {
    setDraft(undefined);
    void choose({ [name]: time });
  }
  return (
    <Wrap style={styles.time}>
      <TextField
        style={styles.field}
        label={label}
        value={draft?.typed ?? showTime(saved)}
        error={draft?.isLeft && !meanings.length ? badTime : undefined}
        onChangeText={type}
        onBlur={() => setDraft(draft && meanings.length !== 1 ? { ...draft, isLeft: true } : undefined)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={14}
      />
      {/* Beside the field, where the keyboard cannot hide the question. */}
      {meanings.length > 1 && (
        <View style={styles.question}>
          <Text variant="legend" ink="danger" role="alert">
            {whichTime}
          </Text>
          <Wrap>
            {meanings.map((time) => (
              <Button key={time} label={showTime(time)} onPress={() => answer(time)} style={styles.answer} />
            ))}
          </Wrap>
        </View>
      )}
    </Wrap>
  );
}

export function QuietHours(): ReactNode {
  const t = useStrings(quietHoursStrings);
  const { hasQuietHours, quietStart, quietEnd, wakeForWarnings } = useAtomValue(choices.atom);
  return (
    <Section title={t.title}>
      <ToggleRow
        title={t.use}
        detail={t.extremeAlwaysComes}
        value={hasQuietHours}
        onChange={(value) => choose({ hasQuietHours: value })}
      />
      {hasQuietHours && (
        <>
          <ToggleRow
            title={t.wakeForWarnings}
            detail={t.wakeDetail}
            value={wakeForWarnings}
            onChange={(value) => choose({ wakeForWarnings: value })}
          />
          <Block>
            <TimeField label={t.from} name="quietStart" />
            <TimeField label={t.until} name="quietEnd" />
            <Text variant="strong">
              {quietStart === quietEnd ? t.sameTime : t.between(showTime(quietStart), showTime(quietEnd))}
            </Text>
            <Text>{wakeForWarnings ? t.holdsLittle : t.holdsWarnings}</Text>
            <Text variant="small" ink="quietInk">
              {t.afterwards}
            </Text>
          </Block>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 80 },
  question: { maxWidth: '100%', gap: SPACE.xs },
  answer: { paddingHorizontal: SPACE.s },
});
