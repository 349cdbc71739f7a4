import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/arbitraries';

import { computeAmountMinor, formatMoneyInput, parseMoney } from '../money';

describe('computeAmountMinor', () => {
  it.each([
    [1500, 6000, 9000],
    [750, 7150, 5363],
    [250, 6250, 1563],
    [500, 455, 228],
    [250, 1850, 463],
    [20_000, 10_000_000, 200_000_000],
  ])('prices %i ml at rate %i as %i', (qtyMl, rateMinor, expected) => {
    expect(computeAmountMinor(qtyMl, rateMinor)).toBe(expected);
  });
});

describe('parseMoney', () => {
  it.each([
    ['60', 'INR', 'en-IN', 6000],
    ['60.', 'INR', 'en-IN', 6000],
    [' ₹ 60.00 ', 'INR', 'en-IN', 6000],
    ['Rs. 60', 'INR', 'en-IN', 6000],
    ['60/-', 'INR', 'en-IN', 6000],
    ['60 inr', 'INR', 'en-IN', 6000],
    ['.5', 'INR', 'en-IN', 50],
    ['64.35', 'INR', 'en-IN', 6435],
    ['62,50', 'INR', 'en-IN', 6250],
    ['62.5', 'INR', 'en-IN', 6250],
    ['1,500', 'INR', 'en-IN', 150_000],
    ['1,00,000', 'INR', 'en-IN', 10_000_000],
    ['६०', 'INR', 'hi-IN', 6000],
    ['60 रुपये', 'INR', 'hi-IN', 6000],
    ['৬০', 'BDT', 'en-BD', 6000],
    ['٦٢٫٥', 'AED', 'en-AE', 6250],
    ['1.500,25', 'EUR', 'de-DE', 150_025],
    ['1\u202F500,25 €', 'EUR', 'fr-FR', 150_025],
    ['220.50', 'PKR', 'en-PK', 22_050],
    ['0.455', 'KWD', 'en-KW', 455],
    ['1,850', 'UGX', 'en-UG', 1850],
    ['1850.00', 'UGX', 'en-UG', 1850],
  ])('reads "%s" in %s, %s as %i', (text, currency, locale, amountMinor) => {
    expect(parseMoney(text, currency, locale)).toEqual({ ok: true, amountMinor });
  });

  it.each([
    ['', 'empty'],
    ['abc', 'notNumber'],
    ['1e3', 'notNumber'],
    ['2k', 'notNumber'],
    ['60 50', 'notNumber'],
    ['1.2.3', 'notNumber'],
    ['.', 'notNumber'],
    ['-5', 'negative'],
    ['62.505', 'tooManyDecimals'],
    ['1.500', 'tooManyDecimals'],
  ])('refuses "%s" as %s', (text, code) => {
    expect(parseMoney(text, 'INR', 'en-IN')).toMatchObject({ ok: false, error: { code } });
  });

  it('gives both readings of a comma before three decimal places', () => {
    expect(parseMoney('1,500', 'KWD', 'en-KW')).toEqual({
      ok: false,
      error: { code: 'ambiguous', asDecimalMinor: 1500, asGroupedMinor: 1_500_000 },
    });
  });

  it('reads back every prefilled amount', () => {
    const property = fc.property(
      fc.oneof(fc.nat(2_000_000), fc.nat(1_000_000_000)),
      fc.constantFrom('INR', 'EUR', 'PKR', 'KWD', 'UGX', 'CHF'),
      fc.constantFrom('en-IN', 'hi-IN', 'en-US', 'en-DE', 'en-CH', 'en-ZA', 'en-SE'),
      (amountMinor, currency, locale) => {
        const text = formatMoneyInput(amountMinor, currency, locale);

        expect(parseMoney(text, currency, locale)).toEqual({ ok: true, amountMinor });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
