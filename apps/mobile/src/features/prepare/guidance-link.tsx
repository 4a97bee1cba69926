import type { WarningAlert } from '@storm/core/alerts/alert';
import { articleFor } from '@storm/core/prepare/guide';
import { prepareStrings } from '@storm/strings/prepare';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { useStrings } from '@/ui/wording.ts';

/** Leads from an alert to the guidance on its hazard, if there is any. */
export function GuidanceLink({ alert }: { alert: Pick<WarningAlert, 'hazard' | 'level'> }): ReactNode {
  const t = useStrings(prepareStrings);
  const id = articleFor(alert);
  return (
    id && <Button icon={BookOpen} label={t.guidance} onPress={() => router.push(`/prepare/guide/${id}`)} />
  );
}
