import type { StormCell } from '@storm/core/cells/cell';
import { cellArrival, cellMovement, cellName } from '@storm/strings/cell-wording';
import { cellStrings } from '@storm/strings/cells';
import { formatAge } from '@storm/strings/format';
import type { ReactNode } from 'react';
import { useActivePlace } from '@/data/saved-places.ts';
import type { MapSelection } from '@/features/map-state/selection.ts';
import { Footnote } from '@/ui/footnote.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Loading } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { Sign } from '@/ui/sign.tsx';
import { FreshnessStrip } from '@/ui/strip.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { Review, SignTags } from './cell-parts.tsx';
import { hasCellId, useCells } from './cells.ts';
import { TownsInPath } from './towns-in-path.tsx';

function Measurements({
  cell: { maxDbz, hailInches, flashesPerMinute, chances },
}: {
  cell: StormCell;
}): ReactNode {
  const t = useStrings(cellStrings);
  const percent = (chance: number): string => (chance < 1 ? '<1%' : `${Math.round(chance)}%`);
  const facts: [title: string, figure: string | null][] = [
    [t.chances.tornado, chances && percent(chances.tornado)],
    [t.chances.wind, chances && percent(chances.wind)],
    [t.chances.hail, chances && percent(chances.hail)],
    [t.facts.hail, hailInches ? t.inches(hailInches.toFixed(1)) : null],
    [t.facts.flashes, flashesPerMinute === null ? null : String(flashesPerMinute)],
    [t.facts.maxDbz, maxDbz === null ? null : `${Math.round(maxDbz)} dBZ`],
  ];
  const rows = facts.flatMap(([title, figure]) =>
    figure ? <Row key={title} title={title} figure={figure} /> : [],
  );
  return rows.length > 0 && <Section title={t.measurements}>{rows}</Section>;
}

export function CellSheet({ selection }: { selection: MapSelection }): ReactNode {
  const t = useStrings(cellStrings);
  const reader = useReader();
  const place = useActivePlace();
  const reply = useCells();
  const cell = reply.cells.find((each) => hasCellId(each, selection.id));
  if (!cell && reply.loading) return <Loading />;
  if (!cell) return <Row title={reply.freshness.state === 'fresh' ? t.gone : t.unknown} />;
  return (
    <>
      <FreshnessStrip of={reply} />
      <Block>
        <Sign tone="plain" compact>
          <Text variant="title" level={2}>
            {cellName(cell, reader.language)}
          </Text>
          <Text>{cellMovement(cell, reader.language)}</Text>
          {place && <Text variant="strong">{cellArrival(cell, place, reader)}</Text>}
        </Sign>
        <SignTags cell={cell} />
        {cell.rotation === 'tornadoSignature' && <Text variant="strong">{t.tornadoSignature}</Text>}
        {cell.reviews.map((review, at) => (
          <Review key={at} review={review} />
        ))}
      </Block>
      <Section title={t.inPath}>
        <TownsInPath cell={cell} />
      </Section>
      <Measurements cell={cell} />
      <Footnote>{`${t.guidance} NOAA ${cell.trackedBy.join(', ')}, ${formatAge(cell.observedAt, reader)}`}</Footnote>
    </>
  );
}
