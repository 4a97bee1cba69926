import { dangersOf, levelOf, type Danger } from '@storm/core/forecast/dangers';
import type { SavedLocation } from '@storm/core/places/place';
import { dangerWords, joinPhrases } from '@storm/strings/forecast-wording';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { openAlert } from '@/features/alerts/open-alert.ts';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import type { Glyph } from '@/ui/icon.tsx';
import { Row } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import type { PlaceForecast } from './use-forecast.ts';

const GLYPHS: Record<Danger['kind'], Glyph> = {
  severe: CloudLightning,
  heat: ThermometerSun,
  freeze: ThermometerSnowflake,
  'rip-current': Waves,
};

/** Level 1 comes on many a summer day. From here on it is worth getting ready. */
const WATCHFUL_LEVEL = 2;

/** Nothing, unless an everyday killer applies. */
export function DangerRows({
  place,
  forecast: { data, reader },
}: {
  place: SavedLocation;
  forecast: PlaceForecast;
}): ReactNode {
  const alerts = usePlaceAlerts(place)?.alerts ?? [];
  return dangersOf(data ?? { hours: [], severe: null }, alerts).map((danger) => {
    const { title, level, facts, advice } = dangerWords(danger, reader);
    return (
      <Row
        key={danger.kind}
        icon={GLYPHS[danger.kind]}
        title={title}
        detail={joinPhrases(...facts, advice)}
        onPress={danger.kind === 'rip-current' ? () => openAlert(danger.alert.eventKey, place.id) : undefined}
      >
        {danger.kind === 'severe' && level && (
          <Tag tone={levelOf(danger) >= WATCHFUL_LEVEL ? 'watch' : 'plain'} label={level} />
        )}
      </Row>
    );
  });
}
