import type { PlaceUpdate } from '@storm/core/feeds/place-update';
import { SEVERITY_TONES } from '@storm/design/tokens';
import { situationStrings } from '@storm/strings/situation';
import { quoteUpdate } from '@storm/strings/update-wording';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactNode } from 'react';
import { LanguageNote } from '@/ui/bulletin.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Row } from '@/ui/row.tsx';
import { Plate } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

interface UpdateRowsProps {
  updates: PlaceUpdate[];
  timeZone: string | undefined;
}

/** It unfolds where it is, since the feed may have no copy while the phone is offline. */
function UpdateRow({ update, timeZone }: { update: PlaceUpdate; timeZone: string | undefined }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { title, text, language, byline } = quoteUpdate(update, useReader(timeZone));
  return (
    <Row
      lead={<Plate tone={SEVERITY_TONES[update.severity]} glyph={Megaphone} />}
      legend={useStrings(situationStrings).update.source}
      title={title}
      marker={<Icon glyph={isOpen ? ChevronUp : ChevronDown} size={20} ink="quietInk" />}
      repeats
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
    >
      <LanguageNote lang={language} />
      <Text lang={language} numberOfLines={isOpen ? undefined : 3}>
        {text}
      </Text>
      <Text variant="small" ink="quietInk" numberOfLines={isOpen ? undefined : 1}>
        {byline}
      </Text>
    </Row>
  );
}

/** What the storm center says about a place, to go right under its situation. */
export function UpdateRows({ updates, timeZone }: UpdateRowsProps): ReactNode {
  return updates.map((update) => <UpdateRow key={update.id} update={update} timeZone={timeZone} />);
}
