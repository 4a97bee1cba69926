import type { HomeKind } from '@storm/core/places/household';
import type { SavedLocation } from '@storm/core/places/place';
import { householdStrings, summarise } from '@storm/strings/household';
import Building from 'lucide-react-native/icons/building';
import Caravan from 'lucide-react-native/icons/caravan';
import House from 'lucide-react-native/icons/house';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Bullet } from '@/ui/bullet.tsx';
import type { Glyph } from '@/ui/icon.tsx';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { openHousehold, useHousehold } from './households.ts';

const HOME_GLYPHS: Record<HomeKind, Glyph> = {
  house: House,
  apartment: Building,
  mobile: Caravan,
  boat: Sailboat,
};

/** Who lives at the place and what that means now. It leads to the questions. */
export function HouseholdRow({ place, advice }: { place: SavedLocation; advice: string[] }): ReactNode {
  const t = useStrings(householdStrings);
  const household = useHousehold(place);
  const summary = summarise(household, useReader().language);
  return (
    <>
      <Row
        icon={household.home ? HOME_GLYPHS[household.home] : Users}
        title={t.title}
        detail={summary || t.invitation}
        onPress={() => openHousehold(place)}
      />
      {advice.length > 0 && (
        <Block role="list">
          {advice.map((line) => (
            <Bullet key={line} role="listitem">
              <Text>{line}</Text>
            </Bullet>
          ))}
        </Block>
      )}
    </>
  );
}
