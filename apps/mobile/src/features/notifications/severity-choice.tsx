import { Severity } from '@storm/core/severity';
import { alertStrings } from '@storm/strings/alerts';
import { choiceStrings } from '@storm/strings/notification-choices';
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
  const t = useStrings(choiceStrings).severity;
  const { severities } = useStrings(alertStrings);
  const options = Severity.options.map((severity) => ({ value: severity, label: severities[severity] }));
  return (
    <Section title={t.title}>
      <Block>
        <Choice label={t.title} options={options} value={value} onChange={onChange} />
        <Text ink={value === 'extreme' ? 'danger' : 'quietInk'}>{t.meanings[value]}</Text>
      </Block>
    </Section>
  );
}
