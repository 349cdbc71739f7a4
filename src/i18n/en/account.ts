export const account = {
  title: 'Account',
  signOut: 'Sign out',
  signOutAnyway: 'Sign out anyway',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your records stay in your account. They are removed from this phone, and its reminders stop.',
  signOutUnsynced_one: '{{count}} change has not synced yet. If you sign out now, it will be lost.',
  signOutUnsynced_other:
    '{{count}} changes have not synced yet. If you sign out now, they will be lost.',
  deletion: {
    open: 'Delete my account and data',
    title: 'Delete account',
    warning: 'This can’t be undone.',
    message:
      'The account {{email}} will be deleted with all its suppliers, entries and payments. Every phone that uses it will be signed out.',
    keepCopy: 'To keep a copy of a month, first share it as text from Summary.',
    prompt: 'Type {{word}} to confirm',
    progress: 'Deleting…',
  },
};
