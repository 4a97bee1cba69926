import { Contact, LONGEST_CONTACT_NAME } from '@storm/core/places/contact';
import { familyStrings } from '@storm/strings/family';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { contacts } from '@/features/household/contacts.ts';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { TextField } from '@/ui/text-field.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';

export function ContactForm({ onDone }: { onDone: () => void }): ReactNode {
  const t = useStrings(familyStrings);
  const [typed, setTyped] = useState({ name: '', phone: '' });
  const [wasTried, setWasTried] = useState(false);
  const phoneField = useRef<TextInput>(null);
  const { data: contact, error } = Contact.safeParse(typed);
  const isWrong = (field: keyof Contact): boolean =>
    wasTried && !!error?.issues.some(({ path }) => path[0] === field);

  async function save(): Promise<void> {
    setWasTried(true);
    if (!contact) return;
    const withIt = (all: Contact[]): Contact[] => [
      ...all.filter(({ phone }) => phone !== contact.phone),
      contact,
    ];
    if (await contacts.update(withIt)) onDone();
  }

  return (
    <Block>
      <Text variant="small" ink="quietInk">
        {t.addAdvice}
      </Text>
      <TextField
        label={t.name}
        value={typed.name}
        error={isWrong('name') ? t.needsName : undefined}
        maxLength={LONGEST_CONTACT_NAME}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onChangeText={(name) => setTyped({ ...typed, name })}
        onSubmitEditing={() => phoneField.current?.focus()}
      />
      <TextField
        ref={phoneField}
        label={t.phone}
        value={typed.phone}
        error={isWrong('phone') ? t.needsPhone : undefined}
        inputMode="tel"
        enterKeyHint="done"
        onChangeText={(phone) => setTyped({ ...typed, phone })}
        onSubmitEditing={save}
      />
      <Wrap>
        <Button look="solid" label={t.save} onPress={save} />
        <Button look="quiet" label={t.cancel} onPress={onDone} />
      </Wrap>
    </Block>
  );
}
