import type { PlainAnswer, Verdict } from '@storm/core/evac/plain-answer';
import { SPACE, type Tone } from '@storm/design/tokens';
import { evacuationStrings } from '@storm/strings/evacuation';
import { formatFeet, type PhrasedAnswer } from '@storm/strings/evacuation-answer';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Phone from 'lucide-react-native/icons/phone';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { startAdding } from '@/features/places/adding.ts';
import { Button } from '@/ui/button.tsx';
import { Icon, type Glyph } from '@/ui/icon.tsx';
import { openLink } from '@/ui/link.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text, useInk } from '@/ui/text.tsx';
import { useRoom } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { LINKS } from './links.ts';
import { Quotation } from './quotation.tsx';

const LOOKS: Record<Verdict, { tone: Tone; icon: Glyph }> = {
  'too-late': { tone: 'emergency', icon: OctagonAlert },
  'take-cover': { tone: 'emergency', icon: OctagonAlert },
  'order-names-zone': { tone: 'warning', icon: Megaphone },
  'order-in-county': { tone: 'warning', icon: Megaphone },
  'in-surge-area': { tone: 'warning', icon: Waves },
  'needs-address': { tone: 'service', icon: MapPin },
  'in-zone': { tone: 'service', icon: LandPlot },
  'outside-zones': { tone: 'plain', icon: Info },
  'zone-unknown': { tone: 'unknown', icon: CircleQuestion },
};

/** One line of a mileage sign: what it is on the left, and the answer on the right. */
function Line({ label, value, figure }: { label: string; value: string; figure?: string }): ReactNode {
  const { cramped } = useRoom();
  return (
    <View style={[styles.line, !cramped && styles.across, { borderColor: useInk() }]}>
      <Text>{label}</Text>
      <View style={!cramped && styles.values}>
        <Text variant="heading" style={!cramped && styles.value}>
          {value}
        </Text>
        {figure && <Text variant="heading">{figure}</Text>}
      </View>
    </View>
  );
}

export function AnswerSign({ answer, words }: { answer: PlainAnswer; words: PhrasedAnswer }): ReactNode {
  const t = useStrings(evacuationStrings);
  const { cramped } = useRoom();
  const { verdict, surge, zone, isTooLateToDrive } = answer;
  const { tone, icon } = LOOKS[verdict];
  const feet = surge.result === 'in' && surge.forecast ? formatFeet(surge.forecast) : undefined;
  // The warnings' own lines lead, unless they would stand between the reader and words in their language.
  const readsEnglish = useReader().language === 'en';
  const calls = words.calls.map((call) => <Quotation key={call.text} quote={call} strong={readsEnglish} />);
  return (
    <Sign tone={verdict === 'in-surge-area' && surge.decidedBy === 'watch' ? 'watch' : tone}>
      <View style={styles.beside}>
        {!cramped && <Icon glyph={icon} size={34} />}
        <Text variant="display" level={2} aria-live="polite" style={styles.filling}>
          {words.headline}
        </Text>
      </View>
      {readsEnglish && calls}
      <Text variant={readsEnglish ? 'body' : 'strong'}>{words.advice.join(' ')}</Text>
      {isTooLateToDrive && (
        <Button icon={Phone} label={t.call911} onPress={() => openLink(LINKS.emergency)} />
      )}
      {!readsEnglish && calls}
      {words.deadline && (
        <View style={styles.beside}>
          {!cramped && <Icon glyph={Clock} />}
          <Text variant="heading" style={styles.filling}>
            {words.deadline}
          </Text>
        </View>
      )}
      <View style={styles.lines}>
        <Line label={words.zone.label} value={words.zone.value} />
        <Line label={words.surge.label} value={words.surge.value} figure={feet} />
      </View>
      {!zone && !isTooLateToDrive && <Button icon={MapPin} label={t.findZone} onPress={startAdding} />}
    </Sign>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  filling: { flex: 1 },
  lines: { marginTop: SPACE.xs },
  line: { paddingVertical: SPACE.s, borderTopWidth: 1 },
  across: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.m },
  values: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  value: { textAlign: 'right' },
});
