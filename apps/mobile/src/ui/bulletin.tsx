import { reflow, type Block } from '@storm/core/text/reflow';
import { SPACE } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import { useMemo, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Bullet } from './bullet.tsx';
import { Text, type TextProps } from './text.tsx';
import { useReader, useStrings } from './wording.ts';

function BlockText({ block: { kind, label, text }, lang }: { block: Block; lang: string }): ReactNode {
  if (kind === 'heading') {
    return (
      <Text variant="legend" ink="quietInk" lang={lang} style={styles.heading}>
        {text}
      </Text>
    );
  }
  if (kind === 'table') {
    return (
      <ScrollView horizontal tabIndex={0}>
        <Text variant="small" lang={lang} selectable style={styles.table}>
          {text}
        </Text>
      </ScrollView>
    );
  }
  const words = (
    <Text lang={lang} selectable>
      {label && <Text variant="strong" style={styles.label}>{`${label}: `}</Text>}
      {text}
    </Text>
  );
  return kind === 'bullet' ? <Bullet>{words}</Bullet> : words;
}

export function Blocks({ blocks, lang = 'en' }: { blocks: Block[]; lang?: string }): ReactNode {
  return (
    <View style={styles.bulletin}>
      {blocks.map((block, index) => (
        <BlockText key={index} block={block} lang={lang} />
      ))}
    </View>
  );
}

/** Official hard-wrapped text, reflowed to the screen's width. */
export function Bulletin({ text, lang }: { text: string; lang?: string }): ReactNode {
  return <Blocks blocks={useMemo(() => reflow(text), [text])} lang={lang} />;
}

/** Goes above official text, and shows only when that text is not in the reader's language. */
export function LanguageNote({ lang = 'en', style }: Pick<TextProps, 'lang' | 'style'>): ReactNode {
  const { inEnglish } = useStrings(shellStrings);
  if (useReader().language === lang) return null;
  return (
    <Text variant="legend" ink="quietInk" style={style}>
      {inEnglish}
    </Text>
  );
}

const styles = StyleSheet.create({
  bulletin: { gap: SPACE.s },
  heading: { marginTop: SPACE.s },
  label: { top: 0 },
  table: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
