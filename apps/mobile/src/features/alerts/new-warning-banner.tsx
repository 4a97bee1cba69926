import { SPACE } from '@storm/design/tokens';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors, useRoom } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { GLYPHS, TONES } from './look.ts';
import { useNewWarnings, type NewWarning } from './new-warnings.ts';
import { openAlert } from './open-alert.ts';

interface BannerProps {
  /** One event, for each place that it has reached. */
  warnings: NewWarning[];
  onSeen: () => void;
}

function Banner({ warnings, onSeen }: BannerProps): ReactNode {
  const t = useStrings(alertStrings);
  const { language } = useReader();
  const { cramped } = useRoom();
  const { alert, place, escalated } = warnings[0]!;
  const { face, ink } = useColors().signs[TONES[alert.level]];
  const news = (escalated ? t.worseFor : t.newFor)(warnings.map((warning) => warning.place.name).join(', '));
  const [name, advice] = [eventName(alert, language), whatToDo(alert, language)];
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${news}: ${name}. ${advice}`),
    [news, name, advice],
  );

  const isBeingRead = usePathname() === `/alert/${encodeURIComponent(alert.eventKey)}`;
  useEffect(() => {
    if (isBeingRead) onSeen();
  }, [isBeingRead, onSeen]);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: face }]}>
      <InkContext value={ink}>
        <Touchable onPress={() => openAlert(alert.eventKey, place.id)} style={styles.main}>
          {!cramped && <Icon glyph={GLYPHS[alert.hazard]} size={32} />}
          <View style={styles.words}>
            <Text variant="legend" maxFontSizeMultiplier={1.3} numberOfLines={2}>
              {news}
            </Text>
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
            {!cramped && <Text variant="small">{advice}</Text>}
          </View>
        </Touchable>
        <IconButton label={t.dismiss} icon={X} onPress={onSeen} />
      </InkContext>
    </View>
  );
}

/** Above every screen until it is read, dismissed or over. Several new warnings show one after another. */
export function NewWarningBanner(): ReactNode {
  const { warnings, markSeen } = useNewWarnings();
  const first = warnings.filter(({ alert }) => alert.eventKey === warnings[0]?.alert.eventKey);
  return first.length > 0 && <Banner warnings={first} onSeen={() => markSeen(first)} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m },
  words: { flex: 1 },
});
