import { normalizeInput } from './text';

export const ML_PER_LITRE = 1000;
const QTY_MULTIPLE_ML = 50;
export const QTY_STEP_ML = 250;
const MAX_QTY_ML = 20_000;

export type QuantityError =
  | { code: 'empty' | 'notNumber' | 'zero' | 'tooLarge' | 'notMultiple' }
  | { code: 'likelyLitres'; suggestedMl: number };

export type ParsedQuantity = { ok: true; qtyMl: number } | { ok: false; error: QuantityError };

const MILLILITRE_SUFFIX = / ?(ml|millilit(re|er)s?|मिली(लीटर)?|मि\.ली)\.?$/;
const LITRE_SUFFIX = / ?(l|lt|ltrs?|lit(re|er)s?|ली(टर)?)\.?$/;
const INTEGER = /^(\d+\.?|[1-9]\d{0,2}([., '’]\d{3})+)$/;
const DECIMAL = /^(\d+|\d*[.,]\d{1,3})$/;

function convertLitresToMl(litresText: string): number {
  return Math.round(Number(litresText.replace(',', '.')) * ML_PER_LITRE);
}

function validateQuantity(qtyMl: number): ParsedQuantity {
  if (qtyMl === 0) {
    return { ok: false, error: { code: 'zero' } };
  }
  if (qtyMl > MAX_QTY_ML) {
    return { ok: false, error: { code: 'tooLarge' } };
  }
  if (qtyMl % QTY_MULTIPLE_ML !== 0) {
    return { ok: false, error: { code: 'notMultiple' } };
  }
  return { ok: true, qtyMl };
}

/** Parses the typed quantity of a delivery. A number is millilitres unless it says litres. */
export function parseQuantity(text: string): ParsedQuantity {
  const quantityText = normalizeInput(text).replace(MILLILITRE_SUFFIX, '');
  const numberText = quantityText.replace(LITRE_SUFFIX, '');
  if (numberText === '') {
    return { ok: false, error: { code: 'empty' } };
  }

  const asLitres = DECIMAL.test(numberText) && validateQuantity(convertLitresToMl(numberText));
  if (LITRE_SUFFIX.test(quantityText)) {
    return asLitres || { ok: false, error: { code: 'notNumber' } };
  }

  const asMl = INTEGER.test(numberText) && validateQuantity(Number(numberText.replace(/\D/g, '')));
  if (asMl && asMl.ok) {
    return asMl;
  }
  if (asLitres && asLitres.ok) {
    return { ok: false, error: { code: 'likelyLitres', suggestedMl: asLitres.qtyMl } };
  }
  return asMl || { ok: false, error: { code: asLitres ? 'notMultiple' : 'notNumber' } };
}

/** Returns the quantity one step up or down, or null where a step would leave the valid range. */
export function stepQuantity(qtyMl: number, direction: 1 | -1): number | null {
  const nextQtyMl = Math.min(qtyMl + direction * QTY_STEP_ML, MAX_QTY_ML);
  return nextQtyMl > 0 && nextQtyMl !== qtyMl ? nextQtyMl : null;
}
