export const validation = {
  money: {
    empty: 'Enter an amount',
    notNumber: 'Enter a number, such as {{example}}',
    negative: 'Enter the amount without a minus sign',
    tooManyDecimals: 'Use at most {{decimalPlaces}} decimal places',
    noDecimals: 'This currency has no decimal places',
    ambiguous: 'This could be {{asDecimal}} or {{asGrouped}}. Type the one you mean.',
    zero: 'The amount must be more than zero',
    tooLarge: 'The amount can be at most {{limit}}',
  },
  quantity: {
    empty: 'Enter the quantity in ml',
    notNumber: 'Enter a number of ml, such as 1,500',
    zero: 'A delivery must be more than 0 ml',
    tooLarge: 'The quantity can be at most 20,000 ml',
    notMultiple: 'The quantity must be a multiple of 50 ml',
    likelyLitres: 'The quantity is in ml. Did you mean {{quantity}}?',
    useSuggestion: 'Use {{quantity}}',
  },
  tooLong: 'Use at most {{limit}} characters',
  futureDate: 'The date can’t be in the future',
  reversedRange: 'The start date can’t be after the end date',
};
