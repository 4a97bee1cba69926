import { SPACE } from '@storm/design/tokens';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/ui/icon.tsx';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader } from '@/ui/wording.ts';
import type { KnownSituation } from './use-situation.ts';
import { signWords, type SignWords } from './words.ts';

export interface SituationSignProps {
  situation: KnownSituation;
  timeZone: string | undefined;
  /** `compact` stands beside another sign, `listed` leads a list, and `full` is a screen's own answer. */
  form: 'compact' | 'listed' | 'full';
  /** Says whose situation it is, or how grave. */
  legend?: string;
  /** Short remarks of the screen's own, such as the answer's age. */
  notes?: (string | false | null | undefined)[];
  onPress?: () => void;
  /** The one action. On a full sign it follows the answer at once. */
  children?: ReactNode;
  footer?: ReactNode;
}

const sentences = (lines: SituationSignProps['notes'] = []): string =>
  lines.flatMap((line) => (line ? (line.endsWith('.') ? line : `${line}.`) : [])).join(' ');

function Beside({ glyph, size, children }: { glyph: Glyph; size?: number; children: ReactNode }): ReactNode {
  return (
    <View style={styles.beside}>
      {!useScreenLayout().cramped && <Icon glyph={glyph} size={size} />}
      <View style={styles.filling}>{children}</View>
    </View>
  );
}

type FormProps = SituationSignProps & { words: SignWords };

function Compact({ situation, words, notes = [], onPress }: FormProps): ReactNode {
  const { action, order, reasons, goingBack, isTooLateToDrive } = situation;
  // "Leave by" has the deadline already, and a forecast's deadline names its storm.
  const why = action === 'prepare' ? words.deadline : words.reasons[0];
  const notices = reasons[0] === 'going-back' && words.reasons[reasons.indexOf('notice')];
  // An order "for others" may be for this home, if its kind is not known. The advice then opens with that.
  const mayBeOrdered = order.alsoOrdered.length > 0 && !isTooLateToDrive && !goingBack;
  const details = sentences([notices || why, mayBeOrdered && words.advice[0], ...notes, ...words.unchecked]);
  return (
    <>
      <SignTitle variant="heading" glyph={words.glyph} title={words.headline} leads={!!onPress} />
      {details !== '' && <Text variant="small">{details}</Text>}
    </>
  );
}

function Roomy({ situation, form, words, notes, onPress, children, footer }: FormProps): ReactNode {
  const { glyph, headline, reasons, advice, deadline, departure, unchecked } = words;
  const [reason, ...otherReasons] = reasons;
  const remarks = sentences(notes);
  return (
    <>
      {form === 'full' ? (
        <Beside glyph={glyph} size={34}>
          <Text variant="display" level={2} aria-live="polite">
            {headline}
          </Text>
        </Beside>
      ) : (
        <SignTitle glyph={glyph} title={headline} leads={!!onPress} />
      )}
      {reason && <Text variant="strong">{reason}</Text>}
      {form === 'full' && children}
      {advice.length > 0 && <Text>{advice.join(' ')}</Text>}
      {deadline && (
        <Beside glyph={Clock} size={20}>
          <Text variant="strong">{deadline}</Text>
          {departure && <Text variant="small">{departure}</Text>}
        </Beside>
      )}
      {(form === 'full' || situation.reasons[0] === 'going-back') && otherReasons.length > 0 && (
        <Text variant="small">{otherReasons.join(' ')}</Text>
      )}
      {unchecked.length > 0 && (
        <Beside glyph={CloudOff} size={20}>
          <Text variant="small">{unchecked.join(' ')}</Text>
        </Beside>
      )}
      {remarks !== '' && <Text variant="small">{remarks}</Text>}
      {form !== 'full' && children}
      {footer}
    </>
  );
}

/** The one thing to do, why, by when, and what could not be checked. */
export function SituationSign(props: SituationSignProps): ReactNode {
  const { situation, timeZone, form, legend, onPress } = props;
  const words = signWords(situation, useReader(timeZone));
  const Form = form === 'compact' ? Compact : Roomy;
  return (
    <Sign tone={words.tone} compact={form === 'compact'} onPress={onPress}>
      {legend && <Text variant="legend">{legend}</Text>}
      <Form {...props} words={words} />
    </Sign>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  filling: { flex: 1 },
});
