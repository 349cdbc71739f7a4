import { parseQuantity, stepQuantity } from '../quantity';

describe('parseQuantity', () => {
  it.each([
    '1500',
    '1,500',
    '1.500',
    '1500 ml',
    ' 1500ML ',
    '१५००',
    '1.5 L',
    '1,5 litres',
    '1.5 लीटर',
  ])('reads "%s" as 1,500 ml', (text) => {
    expect(parseQuantity(text)).toEqual({ ok: true, qtyMl: 1500 });
  });

  it.each([
    ['', 'empty'],
    ['abc', 'notNumber'],
    ['-500', 'notNumber'],
    ['0', 'zero'],
    ['30', 'notMultiple'],
    ['1.23 L', 'notMultiple'],
    ['20050', 'tooLarge'],
  ])('refuses "%s" as %s', (text, code) => {
    expect(parseQuantity(text)).toEqual({ ok: false, error: { code } });
  });

  it.each([
    ['1.5', 1500],
    ['2', 2000],
    ['0.750', 750],
  ])('refuses "%s" and suggests %i ml', (text, suggestedMl) => {
    expect(parseQuantity(text)).toEqual({
      ok: false,
      error: { code: 'likelyLitres', suggestedMl },
    });
  });
});

describe('stepQuantity', () => {
  it.each([
    [1000, 1, 1250],
    [1000, -1, 750],
    [19_900, 1, 20_000],
    [20_000, 1, null],
    [250, -1, null],
  ] as const)('steps %i ml in direction %i to %s', (qtyMl, direction, expected) => {
    expect(stepQuantity(qtyMl, direction)).toBe(expected);
  });
});
