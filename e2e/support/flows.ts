import { readMailedCode } from './mail';
import type { Phone } from './Phone';

/** Starts on the sign-in screen. */
export async function signInWithCode(phone: Phone, email: string): Promise<void> {
  await phone.fillField('E-mail', email);
  await phone.tapButton('Send code');
  await phone.fillField('Six-digit code', await readMailedCode(email));
}

/** Starts on the sign-in screen. */
export async function signInWithPassword(
  phone: Phone,
  email: string,
  password: string,
): Promise<void> {
  await phone.fillField('E-mail', email);
  await phone.tapButton('Use a password instead');
  await phone.fillField('Password', password);
  await phone.tapButton('Sign in');
}
