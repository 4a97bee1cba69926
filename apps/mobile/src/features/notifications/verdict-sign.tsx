import type { ReactNode } from 'react';
import { Icon, type Glyph } from '@/ui/icon.tsx';
import { Sign, type SignProps } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';

interface VerdictSignProps extends Pick<SignProps, 'tone'> {
  icon: Glyph;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function VerdictSign({ tone, icon, title, detail, children }: VerdictSignProps): ReactNode {
  return (
    <Sign tone={tone}>
      <Icon glyph={icon} size={28} />
      <Text variant="title">{title}</Text>
      <Text>{detail}</Text>
      {children}
    </Sign>
  );
}
