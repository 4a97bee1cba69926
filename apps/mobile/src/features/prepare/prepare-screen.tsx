import { ARTICLE_IDS, ARTICLES, PHASES } from '@storm/core/prepare/guide';
import { guideStrings } from '@storm/strings/guide';
import { prepareStrings } from '@storm/strings/prepare';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { FamilyPlanRow } from './family-plan-row.tsx';
import { useIsAfterStorm } from './hurricane-memory.ts';
import { ImSafeRow } from './im-safe-row.tsx';
import { useChecklist } from './kit.ts';
import { ARTICLE_GLYPHS } from './glyphs.ts';

export function PrepareScreen(): ReactNode {
  const t = useStrings(prepareStrings);
  const guide = useStrings(guideStrings);
  const items = useChecklist();
  const first = useIsAfterStorm() && 'after';

  const guidance = (phases: readonly (typeof PHASES)[number][]): ReactNode =>
    phases.map((phase) => (
      <Section key={phase} title={t.phases[phase]}>
        {ARTICLE_IDS.filter((id) => ARTICLES[id].phase === phase).map((id) => (
          <Row
            key={id}
            icon={ARTICLE_GLYPHS[id]}
            title={guide[id].title}
            detail={guide[id].lead}
            onPress={() => router.push(`/prepare/guide/${id}`)}
          />
        ))}
      </Section>
    ));

  return (
    <Screen title={useStrings(shellStrings).prepare}>
      {guidance(PHASES.filter((phase) => phase === first))}
      <Block>
        <Sign tone="service" onPress={() => router.push('/prepare/checklist')}>
          <SignTitle glyph={ListChecks} title={t.checklist} leads />
          <Text>
            {items.length ? t.ready(items.filter(({ checked }) => checked).length, items.length) : t.empty}
          </Text>
        </Sign>
      </Block>
      <FamilyPlanRow />
      <ImSafeRow />
      {guidance(PHASES.filter((phase) => phase !== first))}
    </Screen>
  );
}
