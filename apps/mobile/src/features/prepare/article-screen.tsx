import { ARTICLE_IDS, ARTICLES } from '@storm/core/prepare/guide';
import { SPACE } from '@storm/design/tokens';
import { guideStrings } from '@storm/strings/guide';
import { prepareStrings } from '@storm/strings/prepare';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { language } from '@/data/preferences.ts';
import { ReadAloud } from '@/features/radio/read-aloud.tsx';
import { Bullet } from '@/ui/bullet.tsx';
import { Block, Section, Wrap } from '@/ui/layout.tsx';
import { LinkRow } from '@/ui/link.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { HelpLineRow } from './help-line-row.tsx';

export function ArticleScreen(): ReactNode {
  const t = useStrings(prepareStrings);
  const guide = useStrings(guideStrings);
  const lang = useAtomValue(language.atom);
  const params = useLocalSearchParams<{ id: string }>();
  const id = ARTICLE_IDS.find((known) => known === params.id);
  if (!id) return <Redirect href="/prepare" />;
  const { title, lead, steps } = guide[id];
  const { calls, sources } = ARTICLES[id];
  return (
    <Screen title={title}>
      <Block>
        <Sign tone="service">
          <Text variant="title">{lead}</Text>
        </Sign>
        <View role="list" style={styles.steps}>
          {steps.map((step) => (
            <Bullet key={step} role="listitem">
              <Text>{step}</Text>
            </Bullet>
          ))}
        </View>
        <Wrap>
          <ReadAloud text={[lead, ...steps].join('\n')} lang={lang} />
        </Wrap>
      </Block>
      {calls.map((line) => (
        <HelpLineRow key={line} line={line} />
      ))}
      <Section title={t.sources}>
        {sources.map(({ name, url }) => (
          <LinkRow key={url} title={name} url={url} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACE.m },
});
