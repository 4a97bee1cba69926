import type { Storm } from '@storm/core/storms/storm';
import { formatWhen } from '@storm/strings/format';
import { forecastStrength, formatHour } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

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
      {trackPoints.map(({ time, lat, lon, ...strength }) => (
        <Row
          key={time}
          title={forecastStrength(strength, reader.language)}
          detail={t.position(lat.toFixed(1), Math.abs(lon).toFixed(1), lon < 0)}
          figure={formatHour(time, reader)}
        />
      ))}
      <Footnote>{`${t.advisory(forecast.advisory)}, ${formatWhen(forecast.issuedAt, reader, { zone: true })}`}</Footnote>
    </Section>
  );
}
