export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Text limits count code points, as the server does; `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Unicode encodes each script's digits as a contiguous run from zero to nine. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) {
    precedingDigitCount += 1;
  }
  return precedingDigitCount % 10;
}

/** Replaces the decimal digits of any script, and the Arabic separators, with ASCII ones. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/(?![0-9])\p{Nd}/gu, (digit) => String(getDigitValue(digit)))
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ',');
}

/** Removes the differences of case, width, digit script and spacing between equivalent inputs. */
export function normalizeInput(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns a predicate that accepts a text containing every word of `query`, in any order. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeInput(query).split(' ');
  // A search passes the same supplier names and notes thousands of times.
  const resultsByText = new Map<string, boolean>();

  return (text) => {
    let isMatch = resultsByText.get(text);
    if (isMatch === undefined) {
      const normalizedText = normalizeInput(text);
      isMatch = words.every((word) => normalizedText.includes(word));
      resultsByText.set(text, isMatch);
    }
    return isMatch;
  };
}
