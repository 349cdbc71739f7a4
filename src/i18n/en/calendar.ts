export const calendar = {
  title: 'Calendar',
  backToToday: 'Back to today',
  dayCounts: {
    logged_one: '{{count}} day logged',
    logged_other: '{{count}} days logged',
    partlyLogged: '{{count}} partly logged',
    noDelivery: '{{count}} no delivery',
    notLogged: '{{count}} not logged',
  },
  empty: {
    title: 'Nothing logged this month',
    message: 'Tap a day to add its milk.',
  },
};
