import type { SavedLocation } from '@storm/core/places/place';
import type { LocalThreat } from '@storm/core/storms/impact';
import { threatsFor } from '@storm/core/storms/local-threats';
import { SPACE, type Tone } from '@storm/design/tokens';
import { formatWhen } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Tornado from 'lucide-react-native/icons/tornado';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import { LanguageNote } from '@/ui/bulletin.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

const ICONS = { surge: Waves, wind: Wind, rain: CloudRain, tornado: Tornado };

const TONES: Record<NonNullable<LocalThreat['level']>, Tone> = {
  none: 'plain',
  elevated: 'watch',
  moderate: 'watch',
  high: 'warning',
  extreme: 'emergency',
};

/** What the place's own weather office says, once it has a watch or warning out for the storm. */
export function LocalThreats({ stormId, place }: { stormId: string; place: SavedLocation }): ReactNode {
  const t = useStrings(stormImpactStrings);
  const reader = useReader(place.timeZone);
  const found = threatsFor(stormId, usePlaceAlerts(place)?.alerts ?? []);
  if (!found) return null;
  return (
    <Section title={t.threats}>
      <LanguageNote style={styles.note} />
      {found.threats.map(({ hazard, level, threat, forecast, act }) => (
        <Row key={hazard} icon={ICONS[hazard]} title={t.hazards[hazard]}>
          {level && <Tag tone={TONES[level]} label={t.levels[level]} />}
          <Text lang="en">{threat}</Text>
          {level !== 'none' && act && (
            <Text variant="strong" lang="en">
              {act}
            </Text>
          )}
          {forecast.map((line) => (
            <Text key={line} variant="small" ink="quietInk" lang="en">
              {line}
            </Text>
          ))}
        </Row>
      ))}
      <Footnote>{`${found.alert.senderName}, ${formatWhen(found.alert.sent, reader)}`}</Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
