import type { GoingBack } from '@storm/core/recovery/going-back';
import type { Situation } from '@storm/core/situation/situation';
import type { Tone } from '@storm/design/tokens';
import { recoveryStrings } from '@storm/strings/recovery';
import { goingBackLine, goingBackQuote, quoteNotice } from '@storm/strings/recovery-wording';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import type { Glyph } from '@/ui/icon.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Plate } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { CountyLineRow, ReentryRules } from '../county/county-section.tsx';
import { Quotation } from '../quotation.tsx';
import { AfterStormSteps } from './after-storm-steps.tsx';

const LOOKS: Record<GoingBack['answer'], { tone: Tone; glyph: Glyph }> = {
  yes: { tone: 'guide', glyph: Check },
  no: { tone: 'warning', glyph: Ban },
  read: { tone: 'watch', glyph: Megaphone },
  unknown: { tone: 'unknown', glyph: CircleQuestionMark },
};

interface RecoveryProps {
  situation: Situation;
  timeZone: string | undefined;
}

function MayIGoBack({ situation, timeZone, goingBack }: RecoveryProps & { goingBack: GoingBack }): ReactNode {
  const t = useStrings(recoveryStrings);
  const reader = useReader(timeZone);
  const { answer } = goingBack;
  const quote = goingBackQuote(goingBack, reader);
  // Green is for what a fresh source confirms.
  const isOldYes = answer === 'yes' && situation.unchecked.includes('orders');
  const isUnsettled = answer === 'unknown' || answer === 'read';
  return (
    <Section title={t.question}>
      <Row
        lead={<Plate {...LOOKS[answer]} {...(isOldYes && { tone: 'unknown' })} />}
        title={t.answers[answer]}
        detail={[goingBackLine(goingBack, reader), (isUnsettled || isOldYes) && t.askCounty]
          .filter(Boolean)
          .join(' ')}
      />
      {quote && (
        <Block>
          <Quotation quote={quote} />
        </Block>
      )}
      {isUnsettled && <CountyLineRow situation={situation} />}
      <ReentryRules situation={situation} />
    </Section>
  );
}

function Notices({ situation: { notices, goingBack }, timeZone }: RecoveryProps): ReactNode {
  const t = useStrings(recoveryStrings);
  const reader = useReader(timeZone);
  const { basis } = goingBack ?? {};
  const others = notices.filter((notice) => !(basis && 'notice' in basis && basis.notice === notice));
  if (notices.length && !others.length) return null;
  const remark = others.length
    ? others.some(({ readBy }) => readBy === 'rules') && t.mayOutlast
    : t.noNotices;
  return (
    <Section title={t.notices}>
      <Block>
        {others.map((notice) => (
          <Quotation key={notice.id} quote={quoteNotice(notice, reader)} />
        ))}
        {remark && <Text variant="small">{remark}</Text>}
      </Block>
    </Section>
  );
}

/** The county's notices, and after a storm whether people may go back and what to do first. */
export function RecoverySection(props: RecoveryProps): ReactNode {
  const { goingBack, notices } = props.situation;
  if (!goingBack) return notices.length > 0 && <Notices {...props} />;
  return (
    <>
      <MayIGoBack {...props} goingBack={goingBack} />
      <Notices {...props} />
      <AfterStormSteps />
    </>
  );
}
