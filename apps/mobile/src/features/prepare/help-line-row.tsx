import { HELP_LINES, type HelpLine } from '@storm/core/prepare/guide';
import { prepareStrings } from '@storm/strings/prepare';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { LinkRow } from '@/ui/link.tsx';
import { useStrings } from '@/ui/wording.ts';

export function HelpLineRow({ line }: { line: HelpLine }): ReactNode {
  const t = useStrings(prepareStrings);
  const number = HELP_LINES[line];
  return (
    <LinkRow
      icon={Phone}
      title={t.call(number)}
      detail={t.helpLines[line]}
      url={`tel:${number.replaceAll('-', '')}`}
    />
  );
}
