import { z } from 'zod';

/** So many that the family plan still fits one screen. */
export const MOST_CONTACTS = 4;
export const LONGEST_CONTACT_NAME = 40;

/** As a dialler takes it. */
export const dialable = (phone: string): string => phone.replace(/[^\d+]/g, '');

/** Someone to call in a storm. The number is kept as it was typed, and can be abroad. */
export const Contact = z.object({
  name: z.string().trim().min(1).max(LONGEST_CONTACT_NAME),
  phone: z
    .string()
    .trim()
    .regex(/^[\d\s().+-]+$/)
    .refine((phone) => /^(\d{10,15}|\+\d{8,15})$/.test(dialable(phone))),
});
export type Contact = z.infer<typeof Contact>;
