import { Severity } from '@storm/core/severity';
import { notificationStrings } from '@storm/strings/notifications';
import type { ReactNode } from 'react';
import { Choice } from '@/ui/choice.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';

export function SeverityChoice({
  value,
  onChange,
}: {
  value: Severity;
  onChange: (value: Severity) => unknown;
}): ReactNode {
  const t = useStrings(notificationStrings).severity;
  const options = Severity.options.map((severity) => ({ value: severity, label: t.names[severity] }));
  return (
    <Section title={t.title}>
      <Block>
        <Choice label={t.title} options={options} value={value} onChange={onChange} />
        <Text ink={value === 'extreme' ? 'danger' : 'quietInk'}>{t.meanings[value]}</Text>
      </Block>
    </Section>
  );
}
