import type { AlertLevel } from '@storm/core/alerts/alert';
import { WIND_THRESHOLD_MPH, WIND_THRESHOLDS_KT } from '@storm/core/storms/strength';
import { ALERT_INKS } from '@storm/map-style/layers/alerts';
import { WIND_COLORS } from '@storm/map-style/layers/storm-look';
import { mapStrings } from '@storm/strings/map';
import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { LightningKey } from '@/features/lightning/lightning-key.tsx';
import { useLayerShown, type LayerId } from '@/features/map-state/layers.ts';
import { RadarKey, SatelliteKey } from '@/features/radar/radar-key.tsx';
import { GuidanceKey } from '@/features/storms/guidance-key.tsx';
import { GaugeKey } from '@/features/water/gauge-key.tsx';
import { KeyGroup, KeyLine } from '@/map/key-line.tsx';
import { Block } from '@/ui/layout.tsx';
import { useColors, useScheme } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';

const EDGES: Record<AlertLevel, { strokeWidth: number; strokeDasharray?: string }> = {
  emergency: { strokeWidth: 3 },
  warning: { strokeWidth: 2.5 },
  watch: { strokeWidth: 2, strokeDasharray: '6 4' },
  advisory: { strokeWidth: 1.5, strokeDasharray: '1.5 2.5' },
};

function WarningsKey(): ReactNode {
  const [t, inks] = [useStrings(mapStrings), ALERT_INKS[useScheme()]];
  return (
    <KeyGroup title={t.layerNames.warnings}>
      {(Object.keys(EDGES) as AlertLevel[]).map((level) => (
        <KeyLine
          key={level}
          words={t.key[level]}
          shapes={
            <Rect
              x={2}
              y={2}
              width={40}
              height={16}
              fill={inks[level]}
              fillOpacity={0.12}
              stroke={inks[level]}
              {...EDGES[level]}
            />
          }
        />
      ))}
    </KeyGroup>
  );
}

function HurricaneKey(): ReactNode {
  const [t, { ink }] = [useStrings(mapStrings), useColors()];
  return (
    <KeyGroup title={t.layerNames.stormTracks}>
      <KeyLine
        words={t.key.track}
        shapes={
          <>
            <Path d="M0 10H44" stroke={ink} strokeWidth={2} />
            <Circle cx={22} cy={10} r={7} fill={ink} />
          </>
        }
      />
      <KeyLine
        words={t.key.cone}
        shapes={<Path d="M2 10L34 1A9 9 0 0 1 34 19z" stroke={ink} fill={ink} fillOpacity={0.1} />}
      />
      {WIND_THRESHOLDS_KT.map((knots) => (
        <KeyLine
          key={knots}
          words={t.key.winds(WIND_THRESHOLD_MPH[knots])}
          shapes={
            <Circle
              cx={22}
              cy={10}
              r={9}
              stroke={WIND_COLORS[knots]}
              fill={WIND_COLORS[knots]}
              fillOpacity={0.25}
            />
          }
        />
      ))}
      <GuidanceKey />
    </KeyGroup>
  );
}

function CellsKey(): ReactNode {
  const [t, { ink }] = [useStrings(mapStrings), useColors()];
  return (
    <KeyGroup title={t.layerNames.cells}>
      <KeyLine
        words={t.key.cell}
        shapes={
          <>
            <Circle cx={8} cy={10} r={7} fill={ink} />
            <Path d="M8 10H36M36 6L43 10 36 14z" stroke={ink} strokeWidth={1.5} fill={ink} />
          </>
        }
      />
    </KeyGroup>
  );
}

function OfLayer({ id, children }: { id: LayerId; children: ReactNode }): ReactNode {
  return useLayerShown(id) && children;
}

/** What the colours and marks mean, for the layers that are on. */
export function KeySheet(): ReactNode {
  return (
    <Block>
      <RadarKey />
      <OfLayer id="satellite">
        <SatelliteKey />
      </OfLayer>
      <OfLayer id="warnings">
        <WarningsKey />
      </OfLayer>
      <OfLayer id="stormTracks">
        <HurricaneKey />
      </OfLayer>
      <OfLayer id="lightning">
        <LightningKey />
      </OfLayer>
      <OfLayer id="cells">
        <CellsKey />
      </OfLayer>
      <OfLayer id="gauges">
        <GaugeKey />
      </OfLayer>
    </Block>
  );
}
