import { extractCode, isValidPassword, parseEmail } from '../credentials';

it('trims and lowercases an e-mail address', () => {
  expect(parseEmail(' Home@Example.com ')).toBe('home@example.com');
});

it.each(['', 'home', 'home@example', 'my home@example.com'])('refuses the address "%s"', (text) => {
  expect(parseEmail(text)).toBeNull();
});

it.each(['481 906', '481-906', 'Your code is 481906.', '४८१९०६'])(
  'extracts the code of "%s"',
  (text) => {
    expect(extractCode(text)).toBe('481906');
  },
);

it.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('reports a password of %i code points as valid: %s', (length, expected) => {
  expect(isValidPassword('🥛'.repeat(length))).toBe(expected);
});
