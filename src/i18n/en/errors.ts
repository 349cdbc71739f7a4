export const errors = {
  invalid_code: 'Code is wrong or expired',
  invalid_credentials: 'E-mail or password is wrong',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
  network_error: 'No connection. Check your internet and try again.',
  server: 'Milkslate isn’t responding. Try again in a moment.',
  waitSeconds_one: 'Too many attempts. Try again in {{count}} second.',
  waitSeconds_other: 'Too many attempts. Try again in {{count}} seconds.',
  waitMinutes_one: 'Too many attempts. Try again in {{count}} minute.',
  waitMinutes_other: 'Too many attempts. Try again in {{count}} minutes.',
  waitHours_one: 'Too many attempts. Try again in {{count}} hour.',
  waitHours_other: 'Too many attempts. Try again in {{count}} hours.',
};
