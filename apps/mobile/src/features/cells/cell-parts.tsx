import type { CellReview, StormCell } from '@storm/core/cells/cell';
import { signsOf, type CellSign } from '@storm/core/cells/signs';
import { cellStrings } from '@storm/strings/cells';
import { formatWhen } from '@storm/strings/format';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import Tornado from 'lucide-react-native/icons/tornado';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from '@/ui/icon.tsx';
import { Wrap } from '@/ui/layout.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

const SIGN_GLYPHS: Record<CellSign, Glyph> = { rotation: Tornado, hail: CloudHail, wind: Wind };

/** Plain tags: the colours of watches and warnings are kept for the official ones. */
export function SignTags({ cell }: { cell: StormCell }): ReactNode {
  const t = useStrings(cellStrings);
  const signs = signsOf(cell);
  if (!signs.length) return null;
  return (
    <Wrap>
      {signs.map((sign) => (
        <Tag key={sign} tone="plain" icon={SIGN_GLYPHS[sign]} label={t.signs[sign]} />
      ))}
    </Wrap>
  );
}

/** What a meteorologist said or did, with their name and the time. */
export function Review({ review }: { review: CellReview }): ReactNode {
  const t = useStrings(cellStrings);
  const reader = useReader();
  return (
    <View>
      {review.note ? <Text lang="en">{review.note}</Text> : null}
      {review.correctedTrack && <Text>{t.correctedTrack}</Text>}
      <Text variant="small" ink="quietInk">
        {t.signed(review.author, formatWhen(review.editedAt, reader))}
      </Text>
    </View>
  );
}
