import { countCodePoints, normalizeDigits, normalizeInput } from './text';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** Catches typing errors only. The server decides whether an address is valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Returns the address of the account that `text` names, or null if it is not an address. */
export function parseEmail(text: string): string | null {
  const email = normalizeInput(text);
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the digits of a typed or pasted code. */
export function extractCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function isValidPassword(password: string): boolean {
  const length = countCodePoints(password);
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}
