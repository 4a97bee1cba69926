import type { RiverGauge } from '@storm/core/water/river';
import type { Reader } from '@storm/strings/format';
import { phraseRiver } from '@storm/strings/water-wording';
import type { ReactNode } from 'react';
import { Text } from '@/ui/text.tsx';
import { FloodTag } from './flood-tag.tsx';

export function RiverFacts({
  gauge,
  reader,
  variant,
}: {
  gauge: RiverGauge;
  reader: Reader;
  variant: 'small' | 'body';
}): ReactNode {
  const { facts, ...flood } = phraseRiver(gauge, reader);
  return (
    <>
      <FloodTag {...flood} />
      {facts.length > 0 && <Text variant={variant}>{facts.join(' ')}</Text>}
    </>
  );
}
