import { reflow, type Block } from '@storm/core/text/reflow';
import { SPACE } from '@storm/design/tokens';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text.tsx';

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
      <Text variant="small" lang={lang} selectable style={styles.table}>
        {text}
      </Text>
    );
  }
  const words = (
    <Text lang={lang} selectable style={kind === 'bullet' && styles.filling}>
      {label && <Text variant="strong" style={styles.label}>{`${label}: `}</Text>}
      {text}
    </Text>
  );
  if (kind === 'paragraph') return words;
  return (
    <View style={styles.bullet}>
      <Text aria-hidden>•</Text>
      {words}
    </View>
  );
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

const styles = StyleSheet.create({
  bulletin: { gap: SPACE.s },
  heading: { marginTop: SPACE.s },
  label: { top: 0 },
  bullet: { flexDirection: 'row', gap: SPACE.s },
  filling: { flex: 1 },
  table: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
