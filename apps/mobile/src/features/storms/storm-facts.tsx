import type { Storm } from '@storm/core/storms/storm';
import { strengthOf, windMph } from '@storm/core/storms/strength';
import { SPACE } from '@storm/design/tokens';
import { formatWhen } from '@storm/strings/format';
import { formatHour, stormMovement, stormStrength } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Footnote } from '@/ui/footnote.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';

export function StormSummary({ storm }: { storm: Storm }): ReactNode {
  const t = useStrings(stormStrings);
  const reader = useReader();
  const { surface, rule } = useColors();
  const source = [
    t.center,
    storm.advisory && t.advisory(storm.advisory),
    formatWhen(storm.observedAt, reader, { zone: true }),
  ];
  return (
    <Block style={[styles.summary, { backgroundColor: surface, borderColor: rule }]}>
      <Text variant="title">{stormStrength(storm, reader.language)}</Text>
      <Text>
        {[stormMovement(storm, reader.language), storm.pressureMb && `${storm.pressureMb} mb`]
          .filter(Boolean)
          .join(', ')}
      </Text>
      <Text variant="small" ink="quietInk">
        {source.filter(Boolean).join(', ')}
      </Text>
    </Block>
  );
}

export function StormNotes({ storm }: { storm: Storm }): ReactNode {
  const t = useStrings(stormStrings);
  const reader = useReader();
  return storm.notes
    .filter(({ expiresAt }) => Date.parse(expiresAt) > reader.now)
    .map(({ text, author, writtenAt }) => (
      <Row
        key={writtenAt}
        icon={UserRound}
        title={t.note}
        detail={`${author}, ${formatWhen(writtenAt, reader)}`}
      >
        <Text lang="en">{text}</Text>
      </Row>
    ));
}

export function TrackPoints({ storm: { forecast, trackPoints } }: { storm: Storm }): ReactNode {
  const t = useStrings(stormStrings);
  const reader = useReader();
  if (!forecast) return null;
  return (
    <Section title={t.track}>
      {trackPoints.map(({ time, lat, lon, windKt, isPostTropical }) => {
        const strength = strengthOf(windKt);
        const kind = isPostTropical
          ? t.postTropical
          : ([t.classes.TD, t.classes.TS][strength + 1] ?? t.category(strength));
        return (
          <Row
            key={time}
            title={`${kind}, ${windMph(windKt)} mph`}
            detail={t.position(lat.toFixed(1), Math.abs(lon).toFixed(1), lon < 0)}
            figure={formatHour(time, reader)}
          />
        );
      })}
      <Footnote>{`${t.advisory(forecast.advisory)}, ${formatWhen(forecast.issuedAt, reader, { zone: true })}`}</Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2, paddingVertical: SPACE.m, borderBottomWidth: 1 } });
