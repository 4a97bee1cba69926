import { TYPE, type TypeStyle } from '@storm/design/tokens';
import { withHighways } from '@storm/strings/highway-names';
import { createContext, use, type ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { fontFamily } from './fonts.ts';
import { useColors, useTextScale } from './theme.ts';

/** Set by a coloured surface, so that the text and icons on it take its ink. */
export const InkContext = createContext<string | undefined>(undefined);

export type Ink = 'ink' | 'quietInk' | 'link' | 'danger' | 'good';

export function useInk(ink: Ink = 'ink'): string {
  const colors = useColors();
  return use(InkContext) ?? colors[ink];
}

export function useTypeStyle(variant: TypeStyle, mostScale = Infinity): TextStyle {
  const { size, line, weight } = TYPE[variant];
  // Large type grows half as fast, as on iOS, so that its words still fit a line.
  const scale = Math.min(mostScale, 1 + (useTextScale() - 1) * (size > 20 ? 0.5 : 1));
  return {
    fontFamily: fontFamily(weight),
    fontSize: size * scale,
    lineHeight: line * scale,
    ...(variant === 'legend' && { textTransform: 'uppercase', letterSpacing: 0.8 }),
  };
}

export interface TextProps extends NativeTextProps {
  variant?: TypeStyle;
  ink?: Ink;
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  level?: 1 | 2 | 3;
  /** The language of official text, so that a screen reader pronounces it rightly. */
  lang?: string;
}

function unbroken(children: ReactNode): ReactNode {
  if (Platform.OS !== 'web' || typeof children !== 'string') return children;
  return withHighways(children, (name, key) => (
    <span key={key} style={{ whiteSpace: 'nowrap' }}>
      {name}
    </span>
  ));
}

export function Text({ variant = 'body', ink, level, lang, style, children, ...rest }: TextProps): ReactNode {
  const type = useTypeStyle(variant, rest.maxFontSizeMultiplier ?? undefined);
  // Overpass sits high in its line, which shows beside an icon.
  const look = [type, { color: useInk(ink), top: Math.round(type.fontSize! / 12) }, style];
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  const spoken = lang && (Platform.OS === 'web' ? { lang } : { accessibilityLanguage: lang });
  return (
    <NativeText {...heading} {...spoken} {...rest} style={look}>
      {unbroken(children)}
    </NativeText>
  );
}
