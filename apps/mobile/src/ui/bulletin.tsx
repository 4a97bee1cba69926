import { figureRows, reflow, type Block } from '@storm/core/text/reflow';
import { SPACE } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import { useMemo, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Bullet } from './bullet.tsx';
import { Text, type TextProps } from './text.tsx';
import { useColors } from './theme.ts';
import { useReader, useStrings } from './wording.ts';

/** Places with their heights, as on a mileage sign. */
function Figures({ text, lang }: { text: string; lang: string }): ReactNode {
  const { rule } = useColors();
  return (
    <View role="table" style={[styles.figures, { borderColor: rule }]}>
      {figureRows(text)?.map(([name, figure], index) => (
        <View key={index} role="row" style={[styles.figureRow, { borderColor: rule }]}>
          <Text role="rowheader" lang={lang} style={styles.figureName}>
            {name}
          </Text>
          <Text role="cell" variant="strong" lang={lang}>
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

function BlockText({ block: { kind, label, text }, lang }: { block: Block; lang: string }): ReactNode {
  if (kind === 'heading') {
    return (
      <Text variant="legend" ink="quietInk" lang={lang} style={styles.heading}>
        {text}
      </Text>
    );
  }
  if (kind === 'figures') return <Figures text={text} lang={lang} />;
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
  figures: { borderTopWidth: 1 },
  figureRow: { flexDirection: 'row', gap: SPACE.l, paddingVertical: SPACE.s, borderBottomWidth: 1 },
  figureName: { flex: 1 },
  table: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
