export const privacy = {
  title: 'Privacy',
  stored: {
    title: 'What is stored',
    body: 'Your e-mail address, suppliers, rates, entries, payments, notes, currency and reminder times. A password is stored only in a scrambled form that can’t be read back. To stop misuse, sign-in attempts are counted for about a day by e-mail and internet address.',
  },
  access: {
    title: 'Who can see it',
    body: 'Your records are kept on Milkslate’s server and open only on phones signed in to your account. They travel encrypted. Suppliers see only what you share yourself, and your records are never given to advertisers.',
  },
  device: {
    title: 'On this phone',
    body: 'A copy of your records stays here, so that the app works offline. Signing out removes it. The app does not use your location, contacts or photos.',
  },
  deletion: {
    title: 'How to delete it',
    body: 'In Settings, choose “Delete my account and data”. Your records and e-mail address are removed from the server at once, and from its backups as those expire.',
  },
};
