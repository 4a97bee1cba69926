import { rainSteps } from '@storm/core/nowcast/outlook';
import { isWellInRegion } from '@storm/core/nowcast/region';
import type { SavedLocation } from '@storm/core/places/place';
import { cellStrings } from '@storm/strings/cells';
import { formatAge } from '@storm/strings/format';
import { lightningStrings } from '@storm/strings/lightning';
import { nowcastStrings } from '@storm/strings/nowcast';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { CellRows } from '@/features/cells/cell-rows.tsx';
import { LightningRow } from '@/features/lightning/lightning-row.tsx';
import { mayLoadRadarAtom } from '@/features/radar/choices.ts';
import { RadarNotice } from '@/features/radar/radar-caption.tsx';
import { AtlanticRows } from '@/features/storms/storm-rows.tsx';
import { useStorms } from '@/features/storms/storms.ts';
import { Icon } from '@/ui/icon.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { RainChart } from './rain-chart.tsx';
import { useRain, type RainAnswer } from './rain.ts';

function NextHour({ rain: { radar, isKnown, glyph, title, next } }: { rain: RainAnswer }): ReactNode {
  const t = useStrings(nowcastStrings);
  const reader = useReader();
  const steps = radar.data && isKnown ? rainSteps(radar.data, reader.now) : [];
  const seenAt = radar.data?.national?.validTime;
  return (
    <>
      <Sign tone={isKnown ? 'plain' : 'unknown'}>
        <Icon glyph={glyph} size={32} />
        <Text variant="display" level={2}>
          {title}
        </Text>
        {next && <Text variant="heading">{next}</Text>}
        {steps.length > 1 && steps.some(({ rain }) => rain) && <RainChart steps={steps} />}
      </Sign>
      {isKnown && seenAt && (
        <Text variant="small" ink="quietInk">
          {t.basis(formatAge(seenAt, reader))}
        </Text>
      )}
    </>
  );
}

/** What the open sheet holds. Its frame does the scrolling. */
export function ForecastContent({ place }: { place: SavedLocation }): ReactNode {
  const [t, lightning, cells] = [
    useStrings(nowcastStrings),
    useStrings(lightningStrings),
    useStrings(cellStrings),
  ];
  const rain = useRain(place);
  const storms = useStorms();
  const mayLoadRadar = useAtomValue(mayLoadRadarAtom);
  return (
    <>
      <Block>
        <NextHour rain={rain} />
        {!mayLoadRadar && <RadarNotice view={{ kind: 'low-data' }} />}
      </Block>
      {isWellInRegion(place) ? (
        <>
          <Section title={lightning.title}>
            <LightningRow place={place} />
          </Section>
          <Section title={cells.title}>
            <CellRows place={place} />
          </Section>
        </>
      ) : (
        <Row title={t.notCovered} />
      )}
      <Section title={t.tropics}>
        <AtlanticRows storms={storms} />
      </Section>
    </>
  );
}
