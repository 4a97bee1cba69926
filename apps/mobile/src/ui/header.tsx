import { SPACE } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Backpack from 'lucide-react-native/icons/backpack';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, LabelledButton } from './button.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { useStrings } from './wording.ts';

/** After a push or a link there is no screen to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The screens that have no tab, one tap from every tab. */
function Shortcuts(): ReactNode {
  const t = useStrings(shellStrings);
  return (
    <>
      <LabelledButton label={t.prepare} icon={Backpack} onPress={() => router.push('/prepare')} />
      <LabelledButton label={t.settings} icon={Settings} onPress={() => router.push('/settings')} />
    </>
  );
}

export interface HeaderProps {
  title: string;
  /** A tab has the shortcuts; any other screen has a way back. */
  tab?: boolean;
  actions?: ReactNode;
}

export function Header({ title, tab, actions }: HeaderProps): ReactNode {
  const t = useStrings(shellStrings);
  const { surface, rule } = useColors();
  return (
    <View style={[styles.header, tab && styles.tabHeader, { backgroundColor: surface, borderColor: rule }]}>
      {!tab && <IconButton label={t.back} icon={ArrowLeft} onPress={goBack} />}
      <Text variant="title" level={1} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      {actions}
      {tab && <Shortcuts />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, borderBottomWidth: 1 },
  tabHeader: { paddingLeft: SPACE.l },
  title: { flex: 1, paddingVertical: SPACE.xs },
});
