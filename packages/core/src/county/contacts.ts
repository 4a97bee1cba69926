import { z } from 'zod';
import { HELP_LINES, REGISTRY, STATE } from '../prepare/guide.ts';
import { Instant } from '../time.ts';

/** How to reach a county in a storm. What is absent is not known, and the state's is shown in its place. */
export const CountyContacts = z
  .object({
    county: z.string(),
    phone: z.string().optional().describe('Of its emergency management, as 727-555-0100 or 311'),
    website: z.string().optional(),
    transportPhone: z.string().optional().describe('For a ride to a shelter'),
    registryPhone: z.string().optional().describe('Of its special needs registry'),
    registryUrl: z.string().optional(),
    reentryRules: z.string().optional().describe('What it asks of people who come back, in English'),
    updatedAt: Instant.optional().describe('When staff last saved them'),
  })
  .meta({ id: 'CountyContacts' });
export type CountyContacts = z.infer<typeof CountyContacts>;

export const STATE_CONTACTS = { phone: HELP_LINES.state, website: STATE.url, registryUrl: REGISTRY.url };

/** A comma makes the dialler wait before an extension. */
export const dialUrl = (phone: string): string => `tel:${phone.replace(' ext. ', ',').replaceAll('-', '')}`;
