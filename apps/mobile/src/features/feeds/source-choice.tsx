import { FeedSource } from '@storm/core/feeds/item';
import { feedStrings } from '@storm/strings/feeds';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Choice } from '@/ui/choice.tsx';
import { FoldingRow } from '@/ui/folding-row.tsx';
import { Block } from '@/ui/layout.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';

/** In large text the five tabs would fill the screen, so there they fold away. */
export function SourceChoice({ source }: { source: FeedSource }): ReactNode {
  const { sources } = useStrings(feedStrings);
  const { tabs } = useStrings(shellStrings);
  const choice = (onChosen?: () => void): ReactNode => (
    <Block>
      <Choice
        tabs
        label={tabs.feeds}
        options={FeedSource.options.map((value) => ({ value, label: sources[value] }))}
        value={source}
        onChange={(value) => {
          router.setParams({ source: value, item: undefined });
          onChosen?.();
        }}
      />
    </Block>
  );
  return useScreenLayout().cramped ? <FoldingRow title={sources[source]}>{choice}</FoldingRow> : choice();
}
