export const currency = {
  title: 'Currency',
  search: 'Search currency or country',
  noMatchesTitle: 'No currency found',
  noMatchesMessage: 'Try its name or its code, such as INR.',
  restriction:
    'Only currencies with {{decimalPlaces}} decimal places are listed, so that your saved amounts keep their value.',
  confirmTitle: 'Change to {{currency}}?',
  confirmMessage: 'Nothing is converted. {{before}} will show as {{after}}.',
  confirm: 'Change currency',
};
