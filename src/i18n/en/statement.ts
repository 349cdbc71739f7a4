export const statement = {
  share: 'Share as text',
  chooseTitle: 'Whose statement?',
  chooseMessage: 'Each supplier sees only their own milk and rates.',
  title: 'Milk statement',
  days: 'Daily milk',
  perDay: '{{quantity}} a day',
  partlyLogged: '{{quantity}} (partly logged)',
  rates: 'Rates',
  rateLine: '{{quantity}} at {{rate}}: {{amount}}',
  roundedDaily: '{{line}} (rounded daily)',
  balance: 'Balance',
  laterPayments: 'Paid after this period',
};
