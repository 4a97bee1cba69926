import type { ArticleId } from '@storm/core/prepare/guide';
import { recoveryStrings } from '@storm/strings/recovery';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Fuel from 'lucide-react-native/icons/fuel';
import Landmark from 'lucide-react-native/icons/landmark';
import WavesRising from 'lucide-react-native/icons/waves-arrow-up';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import type { Glyph } from '@/ui/icon.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';

type Step = [name: keyof typeof recoveryStrings.en.steps, Glyph, ArticleId];

const DANGERS: Step[] = [
  ['generators', Fuel, 'generators'],
  ['floodWater', WavesRising, 'flood'],
  ['lines', Zap, 'going-home'],
];
const CLAIMS: Step[] = [
  ['photographs', Camera, 'aid'],
  ['insurance', FileText, 'aid'],
  ['fema', Landmark, 'aid'],
];

/** Life first, and then money. Each row says enough by itself, and opens the whole article. */
export function AfterStormSteps(): ReactNode {
  const t = useStrings(recoveryStrings);
  const toRow = ([name, icon, article]: Step): ReactNode => (
    <Row key={name} icon={icon} {...t.steps[name]} onPress={() => router.push(`/prepare/guide/${article}`)} />
  );
  return (
    <>
      <Section title={t.firstDangers}>{DANGERS.map(toRow)}</Section>
      <Section title={t.thenSteps}>{CLAIMS.map(toRow)}</Section>
    </>
  );
}
