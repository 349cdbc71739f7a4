export const today = {
  title: 'Today',
  balanceDue: 'Balance due',
  advanceWith: '{{amount}} advance with {{name}}',
  milkInMonth: 'Milk in {{month}}',
  thisWeek: 'This week',
  usually: 'Usually {{quantity}}',
  notUsually: 'Not usually on {{weekday}}s',
  saved: {
    morning: 'Saved {{quantity}} for this morning',
    evening: 'Saved {{quantity}} for this evening',
  },
  savedNoDelivery: {
    morning: 'Saved no delivery for this morning',
    evening: 'Saved no delivery for this evening',
  },
};
