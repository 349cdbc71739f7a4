import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { MAIL_DIRECTORY } from './environment';

/** Returns an address that no other test uses. */
export function generateEmail(): string {
  return `home-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for a mail to `email` and deletes it, so that the next call waits for a new code. */
export async function readMailedCode(email: string): Promise<string> {
  const mailPath = path.join(MAIL_DIRECTORY, `${email}.txt`);
  await expect.poll(() => fs.existsSync(mailPath), `${mailPath} exists`).toBe(true);

  const mail = fs.readFileSync(mailPath, 'utf8');
  fs.rmSync(mailPath);
  const code = mail.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The mail to ${email} has no six-digit code: ${mail}`);
  }
  return code;
}
