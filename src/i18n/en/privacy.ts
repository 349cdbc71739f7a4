export const privacy = {
  title: 'Privacy',
  stored: {
    title: 'What is stored',
    body: 'Your e-mail address, suppliers, rates, entries, payments, notes, currency and reminder times, and when you signed in. A deleted record leaves only a marker, so that your other phones delete it too. A password is stored only in a scrambled form that can’t be read back. To stop misuse, sign-in attempts are counted for about a day by e-mail and internet address, and the server logs its requests.',
  },
  access: {
    title: 'Who can see it',
    body: 'Your records travel encrypted to Milkslate’s server. Only phones signed in to your account, and the people who run that server, can read them. Suppliers see only what you share yourself, and your records are never given to advertisers.',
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
