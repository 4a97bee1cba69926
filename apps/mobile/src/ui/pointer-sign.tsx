import type { ReactNode } from 'react';
import { SignTitle, type SignTitleProps } from './sign-title.tsx';
import { Sign, type SignProps } from './sign.tsx';

type PointerSignProps = Pick<SignProps, 'tone' | 'onPress'> & Pick<SignTitleProps, 'glyph' | 'title'>;

/** One line that leads to the screen with the whole story. It is small enough to stand on the map. */
export function PointerSign({ tone, onPress, glyph, title }: PointerSignProps): ReactNode {
  return (
    <Sign compact tone={tone} onPress={onPress}>
      <SignTitle variant="strong" mostScale={1.3} glyph={glyph} title={title} leads />
    </Sign>
  );
}
