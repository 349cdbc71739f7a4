export const sync = {
  title: 'Sync',
  allSynced: 'Everything is synced',
  allSyncedMessage: 'All you saved on this phone is in your account.',
  unsyncedCount_one: '{{count}} change not synced',
  unsyncedCount_other: '{{count}} changes not synced',
  offlineNotice: 'Offline. Everything saves on this phone.',
  offline: 'You’re offline. These are safe on this phone and will sync by themselves.',
  unreachable:
    'Milkslate can’t be reached right now. These are safe on this phone and will sync by themselves.',
  failedSection: 'Needs your attention',
  waitingSection: 'Waiting',
  tryNow: 'Try now',
  edit: 'Edit',
  deleted: 'Deleted',
  unknownRecord: 'An earlier record',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardMessage: 'It is removed from this phone, which goes back to what your account has.',
  discardSupplierMessage:
    'The supplier goes back to what your account has. If it has never synced, it is removed with its entries and payments.',
  discardConfirm: 'Discard change',
  recovered:
    'Some records on this phone couldn’t be read, so they are downloaded again. Check any you saved recently while offline.',
  errors: {
    recordLimit: 'Your account has reached its limit of records',
    clock: 'This phone’s date was far ahead. Correct it, then tap Try now.',
    tooLong: 'The name or note is too long',
    outOfRange: 'An amount, quantity or date is outside the allowed range',
    invalid: 'This record has a value that can’t be saved',
  },
  download: {
    title: 'Getting your records',
    message: 'This happens once on each phone.',
    progress_one: '{{count, number}} record so far',
    progress_other: '{{count, number}} records so far',
    failedTitle: 'Couldn’t get your records',
  },
};
