import { familyStrings } from '@storm/strings/family';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';

export const openPlan = (): void => router.push('/plan');

export function FamilyPlanRow(): ReactNode {
  const t = useStrings(familyStrings);
  return <Row icon={ClipboardList} title={t.title} detail={t.invitation} onPress={openPlan} />;
}
