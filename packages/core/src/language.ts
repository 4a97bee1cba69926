import { z } from 'zod';

/** English, Spanish and Haitian Creole. */
export const Language = z.enum(['en', 'es', 'ht']);
export type Language = z.infer<typeof Language>;
