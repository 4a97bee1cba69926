import { createHash } from 'node:crypto';

/** All 43 characters of the SHA-256, for secrets and uploads. */
export function fullDigestOf(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('base64url');
}

/** A name for some content, the same in every process and safe in an address. */
export function digestOf(content: string | Uint8Array): string {
  return fullDigestOf(content).slice(0, 16);
}
