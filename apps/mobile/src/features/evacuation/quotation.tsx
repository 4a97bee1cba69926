import { SPACE } from '@storm/design/tokens';
import type { Quote } from '@storm/strings/order-wording';
import { shellStrings } from '@storm/strings/shell';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { language } from '@/data/preferences.ts';
import { Text, useInk } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';

/** An official's own words, set apart from ours. */
export function Quotation({ quote }: { quote: Quote }): ReactNode {
  const { inEnglish } = useStrings(shellStrings);
  const isForeign = useAtomValue(language.atom) !== quote.language && quote.text !== '';
  return (
    <View style={[styles.quote, { borderColor: useInk() }]}>
      <Text variant="legend">{quote.title}</Text>
      {quote.text !== '' && (
        <Text lang={quote.language} selectable>
          {quote.text}
        </Text>
      )}
      <Text variant="small" ink="quietInk">
        {isForeign ? `${quote.byline}. ${inEnglish}` : quote.byline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { gap: SPACE.xs, paddingLeft: SPACE.m, borderLeftWidth: 4 } });
