import { Contact } from '@storm/core/places/contact';
import { z } from 'zod';
import { savedValue } from '@/data/saved-value.ts';

/** Who the household calls. They never leave the phone, except in a plan that the user shares. */
export const contacts = savedValue<Contact[]>({
  key: 'family-contacts',
  schema: z.array(Contact),
  initial: [],
});
