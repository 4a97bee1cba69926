import type { SavedLocation } from '@storm/core/places/place';
import { formatAge } from '@storm/strings/format';
import { placeStrings } from '@storm/strings/places';
import Building from 'lucide-react-native/icons/building-2';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { Glyph } from '@/ui/icon.tsx';
import { Row, type RowProps } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import { View } from 'react-native';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';

export const PLACE_ICONS: Record<SavedLocation['kind'], Glyph> = {
  gps: Navigation,
  city: Building,
  pin: MapPin,
  address: House,
};

export interface PlaceRowProps extends Pick<RowProps, 'onPress' | 'actions' | 'children'> {
  place: SavedLocation;
}

/** One saved place. Pressing it is meant to make it the active one. */
export function PlaceRow({ place, children, ...row }: PlaceRowProps): ReactNode {
  const t = useStrings(placeStrings);
  const reader = useReader();
  // Beside two buttons, the tag would leave the name no room.
  const isTagBelow = useScreenLayout().cramped || !!row.actions;
  const where = place.streetAddress ?? (place.county ? t.county(place.county) : t.outsideFlorida);
  const detail = place.isCurrentGps ? `${where}. ${t.located(formatAge(place.locatedAt, reader))}` : where;
  const activeTag = place.isActive ? (
    <View>
      <Tag tone="service" icon={Check} label={t.active} />
    </View>
  ) : null;
  return (
    <Row
      {...row}
      icon={PLACE_ICONS[place.kind]}
      title={place.name}
      detail={detail}
      marker={isTagBelow ? null : activeTag}
    >
      {isTagBelow && activeTag}
      {children}
    </Row>
  );
}
