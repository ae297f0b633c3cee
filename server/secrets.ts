import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, for a token or a link. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** 96 random bits, for a name that must never repeat. */
export function newId(): string {
  return randomBytes(12).toString('base64url');
}

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
