import { RADIUS, SPACE, type Tone } from '@storm/design/tokens';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { InkContext, Text } from './text.tsx';
import { useColors, useScreenLayout } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** `solid` is a screen's main action. On a sign, the other two take the sign's ink. */
  look?: 'solid' | 'outline' | 'quiet';
  tone?: Tone;
}

export function Button({
  label,
  icon,
  look = 'outline',
  tone = 'service',
  style,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { cramped } = useScreenLayout();
  const surrounding = use(InkContext);
  const { face, ink } =
    look === 'solid' ? colors.signs[tone] : { face: undefined, ink: surrounding ?? colors.link };
  const edge = look === 'outline' ? ink : (face ?? 'transparent');
  return (
    <Touchable
      {...rest}
      style={[
        styles.button,
        { backgroundColor: face, borderColor: edge },
        look === 'quiet' && styles.quiet,
        style,
      ]}
    >
      <InkContext value={ink}>
        {icon && !cramped && <Icon glyph={icon} size={20} />}
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
      </InkContext>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
  /** Gives it a face of its own, as it needs over the map. */
  raised?: boolean;
}

export function IconButton({
  label,
  icon,
  raised,
  style,
  children,
  ...rest
}: IconButtonProps & { children?: ReactNode }): ReactNode {
  const { surface, rule } = useColors();
  const face = raised && { backgroundColor: surface, borderColor: rule, borderWidth: 1 };
  return (
    <Touchable aria-label={label} {...rest} style={[styles.iconButton, face, style]}>
      <Icon glyph={icon} />
      {children}
    </Touchable>
  );
}

/** An icon over its word, as on the tab bar, for a button whose icon alone would say too little. */
export function LabelledButton({ label, icon, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <IconButton {...rest} label={label} icon={icon} style={[styles.labelled, style]}>
      <Text variant="legend" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.word}>
        {label}
      </Text>
    </IconButton>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  quiet: { paddingHorizontal: SPACE.s },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  labelled: { paddingHorizontal: 6, paddingTop: SPACE.xs },
  word: { textTransform: 'none', letterSpacing: 0 },
});
