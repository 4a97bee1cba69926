import { readSupplyLine, type SupplyProblem } from '@storm/core/prepare/checklist';
import { prepareStrings } from '@storm/strings/prepare';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Backpack from 'lucide-react-native/icons/backpack';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button.tsx';
import { Block, Section, Wrap } from '@/ui/layout.tsx';
import { Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { share } from '@/ui/share.ts';
import { TextField } from '@/ui/text-field.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { ChecklistRow } from './checklist-row.tsx';
import { addItem, asText, hasRoomFor } from './checklist.ts';
import { useChecklist } from './kit.ts';

function NewItem(): ReactNode {
  const t = useStrings(prepareStrings);
  const [line, setLine] = useState('');
  const [problem, setProblem] = useState<SupplyProblem | 'full'>();

  async function add(): Promise<void> {
    const supply = hasRoomFor(1) ? readSupplyLine(line) : { problem: 'full' as const };
    if ('problem' in supply) return setProblem(supply.problem);
    setProblem(undefined);
    setLine('');
    if (!(await addItem(supply))) setLine((typedSince) => typedSince || line);
  }

  return (
    <Block>
      <Wrap style={styles.entry}>
        <TextField
          label={t.newItem}
          placeholder={t.example}
          value={line}
          onChangeText={setLine}
          onSubmitEditing={add}
          submitBehavior="submit"
          blurOnSubmit={false}
          style={styles.field}
        />
        <Button look="solid" label={t.add} onPress={add} />
      </Wrap>
      {problem && (
        <Text variant="small" ink="danger" role="alert">
          {t.problems[problem]}
        </Text>
      )}
    </Block>
  );
}

export function ChecklistScreen(): ReactNode {
  const t = useStrings(prepareStrings);
  const items = useChecklist();
  const kitOffer = <Button icon={Backpack} label={t.kitOffer} onPress={() => router.push('/prepare/kit')} />;

  return (
    <Screen title={t.checklist}>
      <NewItem />
      {items.length === 0 ? (
        <Message icon={ListChecks} title={t.empty}>
          {kitOffer}
        </Message>
      ) : (
        <Section title={t.ready(items.filter(({ checked }) => checked).length, items.length)}>
          {items.map((item) => (
            <ChecklistRow key={item.id} item={item} />
          ))}
          <Block>
            <Wrap>
              {items.length > 1 && (
                <Button
                  icon={ArrowUpDown}
                  label={t.reorder}
                  onPress={() => router.push('/prepare/reorder')}
                />
              )}
              <Button icon={Share} label={t.share} onPress={() => share(asText(t.checklist, items))} />
              {kitOffer}
            </Wrap>
          </Block>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-end' },
  field: { flexGrow: 1, flexBasis: 180 },
});
