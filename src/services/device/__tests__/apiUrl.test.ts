import { parseApiUrl } from '../apiUrl';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://example.com/api/', 'https://example.com/api'],
])('parses %s as %s', (value, expectedUrl) => {
  expect(parseApiUrl(value, { isHttpAllowed: false })).toBe(expectedUrl);
});

it('accepts http when isHttpAllowed is true', () => {
  expect(parseApiUrl('http://localhost:8000', { isHttpAllowed: true })).toBe(
    'http://localhost:8000',
  );
});

it.each(['http://api.example.com', 'api.example.com'])('rejects %s in a release build', (value) => {
  expect(() => parseApiUrl(value, { isHttpAllowed: false })).toThrow('must start with https://');
});

it.each([undefined, ''])('names the variable when its value is %p', (value) => {
  expect(() => parseApiUrl(value, { isHttpAllowed: true })).toThrow(
    'EXPO_PUBLIC_API_URL is not set',
  );
});
