import { z } from 'zod';
import type { Instant } from '../time.ts';
import { line } from './text.ts';

export const SHORTEST_PASSWORD = 12;
const LONGEST_PASSWORD = 200;

export const Username = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9._@-]{1,63}$/, 'Use 2 to 64 letters, digits, dots, dashes or @.');

/** The app shows it beside everything that this person writes. */
export const StaffName = line(60, 'Give the name that the app will show.');

// Keyboards disagree on whether an accent is part of its letter.
const Password = z.string().max(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters.`).normalize();

// Authenticator apps show the code as "123 456".
const Code = z
  .string()
  .max(20)
  .overwrite((code) => code.replace(/[\s-]/g, ''));

export const SignIn = z.object({
  username: line(64, 'Enter your username.').toLowerCase(),
  password: Password.min(1, 'Enter your password.'),
  code: Code.optional(),
});
export type SignIn = z.infer<typeof SignIn>;

export const LinkSignIn = z.object({ token: z.string().max(100) });

export const PasswordChange = z.object({
  /** Empty for an account that has none yet. */
  current: Password,
  password: Password.min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`).refine(
    (password) => new Set(password).size > 4,
    'Use more than a few repeated characters.',
  ),
});
export type PasswordChange = z.infer<typeof PasswordChange>;

export const PasswordProof = z.object({ password: Password.min(1, 'Enter your password.') });

export const SecondFactorSetup = PasswordProof.extend({
  secret: z.string().regex(/^[A-Z2-7]{32}$/),
  code: Code.regex(/^\d{6}$/, 'Enter the 6 digits that the app shows.'),
});

export interface SecondFactorOffer {
  secret: string;
  /** What an authenticator app scans. */
  uri: string;
}

export interface Staff {
  username: string;
  name: string;
  hasPassword: boolean;
  hasSecondFactor: boolean;
  testPhone: string | null;
}

export interface Session {
  staff: Staff | null;
  /** Goes in the `x-csrf-token` header of every request that is not a GET. */
  csrfToken: string;
}

interface AuditEntry {
  id: number;
  at: Instant;
  /** A username, or "(command line)". */
  actor: string;
  action: string;
  detail: string;
}

export interface AuditPage {
  entries: AuditEntry[];
  /** The `before` of the next page, if there is one. */
  next: number | null;
}
