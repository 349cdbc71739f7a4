import { en } from '../en';
import { hi } from '../hi';

function listMessages(catalogue: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(catalogue).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(catalogue: object) {
  return Object.fromEntries(
    listMessages(catalogue).map(([key, message]) => [
      key,
      (message.match(/{{.+?}}/g) ?? []).sort(),
    ]),
  );
}

it('has the same keys and placeholders in English and Hindi', () => {
  expect(getPlaceholdersByKey(hi)).toEqual(getPlaceholdersByKey(en));
});

it("leaves only the app's name untranslated in Hindi", () => {
  const untranslated = listMessages(hi).filter(
    ([, message]) => !/\p{Script=Devanagari}/u.test(message),
  );

  expect(untranslated).toEqual([['common.appName', 'Milkslate']]);
});
