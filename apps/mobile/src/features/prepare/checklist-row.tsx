import { readSupply, type ChecklistItem, type SupplyProblem } from '@storm/core/prepare/checklist';
import { prepareStrings } from '@storm/strings/prepare';
import { shellStrings } from '@storm/strings/shell';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/ui/button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { TextField } from '@/ui/text-field.tsx';
import { offerUndo } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { changeItem, putItem, removeItem } from './checklist.ts';

function ItemForm({ item, onClose }: { item: ChecklistItem; onClose: () => void }): ReactNode {
  const t = useStrings(prepareStrings);
  const shell = useStrings(shellStrings);
  const [label, setLabel] = useState(item.label);
  const [quantity, setQuantity] = useState(String(item.quantity));
  const [problem, setProblem] = useState<SupplyProblem>();

  async function save(): Promise<void> {
    const supply = readSupply(label, quantity);
    if ('problem' in supply) setProblem(supply.problem);
    else if (await changeItem(item.id, supply)) onClose();
  }

  const error = problem && t.problems[problem];
  return (
    <Block>
      <TextField
        label={t.item}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={save}
        error={problem === 'quantity' ? undefined : error}
      />
      <TextField
        label={t.quantity}
        inputMode="numeric"
        value={quantity}
        onChangeText={setQuantity}
        onSubmitEditing={save}
        error={problem === 'quantity' ? error : undefined}
      />
      <Wrap>
        <Button look="solid" label={shell.save} onPress={save} />
        <Button label={shell.cancel} onPress={onClose} />
      </Wrap>
    </Block>
  );
}

export function ChecklistRow({ item }: { item: ChecklistItem }): ReactNode {
  const t = useStrings(prepareStrings);
  const [editing, setEditing] = useState(false);
  if (editing) return <ItemForm item={item} onClose={() => setEditing(false)} />;

  async function remove(): Promise<void> {
    if (await removeItem(item.id)) offerUndo(t.removed(item.label), () => putItem(item, item.position));
  }

  return (
    <Row
      role="checkbox"
      aria-checked={item.checked}
      lead={
        <Icon
          glyph={item.checked ? SquareCheck : Square}
          size={26}
          ink={item.checked ? 'good' : 'quietInk'}
        />
      }
      title={item.label}
      figure={item.quantity > 1 ? String(item.quantity) : undefined}
      onPress={() => changeItem(item.id, { checked: !item.checked })}
      actions={
        <>
          <IconButton label={t.edit(item.label)} icon={Pencil} onPress={() => setEditing(true)} />
          <IconButton label={t.removeItem(item.label)} icon={Trash} onPress={remove} />
        </>
      }
    />
  );
}
