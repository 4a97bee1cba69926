import { CHANCE_PLATES, MODEL_COLORS, WIND_COLORS } from '@storm/map-style/layers/storm-look';
import { stormOutlookStrings } from '@storm/strings/storm-outlook';
import { stormStrings } from '@storm/strings/storms';
import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { KeyLine } from '@/map/key-line.tsx';
import { useColors, useScheme } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';

/** For the Map tab's key: what the hurricane layer draws besides the forecast. */
export function GuidanceKey(): ReactNode {
  const [t, { mayForm }] = [useStrings(stormStrings), useStrings(stormOutlookStrings)];
  const [{ quietInk }, modelColor] = [useColors(), MODEL_COLORS[useScheme()]];
  const { face } = CHANCE_PLATES.medium;
  return (
    <>
      <KeyLine
        words={t.pastTrack}
        shapes={
          <>
            <Path d="M0 10H44" stroke={quietInk} strokeWidth={1.5} strokeDasharray="3 2" />
            <Circle cx={22} cy={10} r={3.5} fill={WIND_COLORS[64]} />
          </>
        }
      />
      <KeyLine
        words={mayForm}
        shapes={
          <Ellipse
            cx={22}
            cy={10}
            rx={20}
            ry={8}
            stroke={face}
            strokeWidth={2}
            strokeDasharray="4 2"
            fill={face}
            fillOpacity={0.3}
          />
        }
      />
      {useLayerShown('modelTracks') && (
        <KeyLine
          words={t.howToReadModels}
          shapes={<Path d="M44 2L0 10 44 18M0 10H44" stroke={modelColor} fill="none" />}
        />
      )}
    </>
  );
}
