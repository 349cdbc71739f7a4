import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LocalDate } from '@/domain/dates';
import { parseMoney, type MoneyError } from '@/domain/money';
import { parseQuantity, type QuantityError } from '@/domain/quantity';
import { countCodePoints } from '@/domain/text';

import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

const EXAMPLE_AMOUNT_MINOR = 6250;

interface MoneyLimits {
  maxMinor: number;
  allowsZero?: boolean;
}

/** Each schema takes a field's text and gives its value or a message in the user's language. */
interface FieldSchemas {
  createMoneySchema: (limits: MoneyLimits) => z.ZodType<number, string>;
  createTextSchema: (maxLength: number) => z.ZodString;
  quantitySchema: z.ZodType<number, string>;
  nonFutureDateSchema: z.ZodType<LocalDate, LocalDate>;
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { currency, locale, formatMl, formatMoney, formatMoneyInput } = useFormatter();
  const today = useToday();

  function describeMoneyError(error: MoneyError): string {
    switch (error.code) {
      case 'notNumber':
        return t('validation.money.notNumber', { example: formatMoneyInput(EXAMPLE_AMOUNT_MINOR) });
      case 'tooManyDecimals':
        return error.decimalPlaces === 0
          ? t('validation.money.noDecimals')
          : t('validation.money.tooManyDecimals', { decimalPlaces: error.decimalPlaces });
      case 'ambiguous':
        return t('validation.money.ambiguous', {
          asDecimal: formatMoneyInput(error.asDecimalMinor),
          asGrouped: formatMoneyInput(error.asGroupedMinor),
        });
      default:
        return t(`validation.money.${error.code}`);
    }
  }

  function describeQuantityError(error: QuantityError): string {
    return error.code === 'likelyLitres'
      ? t('validation.quantity.likelyLitres', { quantity: formatMl(error.suggestedMl) })
      : t(`validation.quantity.${error.code}`);
  }

  return {
    createMoneySchema: ({ maxMinor, allowsZero = false }) =>
      z.string().transform((text, context) => {
        const result = parseMoney(text, currency, locale);
        if (!result.ok) {
          return rejectInput(context, describeMoneyError(result.error));
        }
        if (result.amountMinor === 0 && !allowsZero) {
          return rejectInput(context, t('validation.money.zero'));
        }
        if (result.amountMinor > maxMinor) {
          const limit = formatMoney(maxMinor);
          return rejectInput(context, t('validation.money.tooLarge', { limit }));
        }
        return result.amountMinor;
      }),

    createTextSchema: (maxLength) =>
      z
        .string()
        .trim()
        .refine(
          (text) => countCodePoints(text) <= maxLength,
          t('validation.tooLong', { limit: maxLength }),
        ),

    quantitySchema: z.string().transform((text, context) => {
      const result = parseQuantity(text);
      return result.ok ? result.qtyMl : rejectInput(context, describeQuantityError(result.error));
    }),

    nonFutureDateSchema: z.string().refine((date) => date <= today, t('validation.futureDate')),
  };
}
