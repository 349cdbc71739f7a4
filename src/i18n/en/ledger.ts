export const ledger = {
  title: 'Balance history',
  initialBalance: 'Balance from your notebook',
  earlier: 'Earlier',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Each month’s milk and each payment will appear here.',
};
