import { isWellInRegion } from '@storm/core/nowcast/region';
import type { SavedLocation } from '@storm/core/places/place';
import { cellStrings } from '@storm/strings/cells';
import { forecastStrings } from '@storm/strings/forecast';
import { joinPhrases } from '@storm/strings/forecast-wording';
import { formatAge, formatMiles } from '@storm/strings/format';
import { lightningStrings } from '@storm/strings/lightning';
import { nowcastStrings } from '@storm/strings/nowcast';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { CellRows } from '@/features/cells/cell-rows.tsx';
import { LightningRow } from '@/features/lightning/lightning-row.tsx';
import { mayLoadRadarAtom } from '@/features/radar/choices.ts';
import { RadarNotice } from '@/features/radar/radar-caption.tsx';
import { TropicsSection } from '@/features/storms/tropics-section.tsx';
import { WaterSection } from '@/features/water/water-section.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Strip } from '@/ui/strip.tsx';
import { useStrings } from '@/ui/wording.ts';
import { DangerRows } from './danger-rows.tsx';
import { DaysSection } from './days-section.tsx';
import { HeadlineSign } from './headline-sign.tsx';
import { HoursSection } from './hours-section.tsx';
import { useStormSigns } from './use-forecast-line.ts';
import { useForecast, type PlaceForecast } from './use-forecast.ts';

function OldForecastStrip({ data, freshness, loading, reader }: PlaceForecast): ReactNode {
  if (!data?.issuedAt || freshness.state === 'fresh') return null;
  const t = forecastStrings[reader.language];
  return (
    <Strip
      tone="unknown"
      icon={CloudOff}
      text={(loading ? t.age : t.notRenewed)(formatAge(data.issuedAt, reader))}
    />
  );
}

function HoursAndDays({ data, loading, reader }: PlaceForecast): ReactNode {
  const t = forecastStrings[reader.language];
  if (data?.isCovered === false) return <Row icon={CloudOff} title={t.notCovered} />;
  if (!data?.issuedAt || !(data.hours.length || data.days.length))
    return loading ? (
      <Row icon={Hourglass} title={t.checking} />
    ) : (
      <Row icon={CloudOff} title={t.unknown} detail={t.unknownDetail} />
    );
  return (
    <>
      <HoursSection forecast={data} reader={reader} />
      <DaysSection days={data.days} reader={reader} />
      <Footnote>
        {joinPhrases(
          t.basis(formatAge(data.issuedAt, reader)),
          data.awayKm > 0 && t.away(formatMiles(data.awayKm)),
          !data.severe && t.severe.unknown,
        )}
      </Footnote>
    </>
  );
}

/** The map in words: what is near, which way it moves and when it arrives. */
function StormsAround({ place }: { place: SavedLocation }): ReactNode {
  const [t, lightning, cells] = [
    useStrings(nowcastStrings),
    useStrings(lightningStrings),
    useStrings(cellStrings),
  ];
  if (!isWellInRegion(place)) return <Row title={t.notCovered} />;
  return (
    <>
      <Section title={lightning.title}>
        <LightningRow place={place} />
      </Section>
      <Section title={cells.title}>
        <CellRows place={place} />
      </Section>
    </>
  );
}

/** What the open sheet holds. Its frame does the scrolling. */
export function ForecastContent({ place }: { place: SavedLocation }): ReactNode {
  const forecast = useForecast(place);
  const mayLoadRadar = useAtomValue(mayLoadRadarAtom);
  // Lightning or a strong storm close by cannot wait behind next week.
  const isStormy = useStormSigns(place).length > 0;
  return (
    <>
      <OldForecastStrip {...forecast} />
      <Block>
        <HeadlineSign place={place} forecast={forecast} />
        {!mayLoadRadar && <RadarNotice view={{ kind: 'low-data' }} />}
      </Block>
      <DangerRows place={place} forecast={forecast} />
      {isStormy && <StormsAround place={place} />}
      <HoursAndDays {...forecast} />
      <WaterSection place={place} hours={forecast.data?.hours} />
      {!isStormy && <StormsAround place={place} />}
      <TropicsSection />
    </>
  );
}
