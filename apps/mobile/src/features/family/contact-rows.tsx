import { dialUrl } from '@storm/core/county/contacts';
import { dialable, MOST_CONTACTS, type Contact } from '@storm/core/places/contact';
import { familyStrings } from '@storm/strings/family';
import { useAtomValue } from 'jotai';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { contacts } from '@/features/household/contacts.ts';
import { IconButton } from '@/ui/button.tsx';
import { openLink } from '@/ui/link.tsx';
import { Row } from '@/ui/row.tsx';
import { offerUndo } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { ContactForm } from './contact-form.tsx';

/** The household's people, then the `official` line. Each row dials. */
export function ContactRows({ official }: { official: Contact }): ReactNode {
  const t = useStrings(familyStrings);
  const people = useAtomValue(contacts.atom);
  const [isAdding, setIsAdding] = useState(false);

  async function remove(contact: Contact, at: number): Promise<void> {
    const without = (all: Contact[]): Contact[] => all.filter(({ phone }) => phone !== contact.phone);
    const putBack = (all: Contact[]): Contact[] => [...all.slice(0, at), contact, ...all.slice(at)];
    if (await contacts.update(without))
      offerUndo(t.removed(contact.name), () => contacts.update((all) => putBack(without(all))));
  }

  return (
    <>
      {people.map((contact, at) => (
        <Row
          key={contact.phone}
          icon={Phone}
          title={contact.name}
          detail={contact.phone}
          onPress={() => openLink(`tel:${dialable(contact.phone)}`)}
          actions={
            <IconButton icon={Trash} label={t.remove(contact.name)} onPress={() => remove(contact, at)} />
          }
        />
      ))}
      <Row
        icon={Phone}
        title={official.name}
        detail={official.phone}
        marker={null}
        onPress={() => openLink(dialUrl(official.phone))}
      />
      {isAdding && <ContactForm onDone={() => setIsAdding(false)} />}
      {!isAdding && people.length < MOST_CONTACTS && (
        <Row icon={Plus} title={t.addPerson} marker={null} onPress={() => setIsAdding(true)} />
      )}
    </>
  );
}
