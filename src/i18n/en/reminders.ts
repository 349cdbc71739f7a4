export const reminders = {
  title: 'Reminders',
  daily: 'Daily reminder',
  evening: 'Evening reminder',
  denied: 'Reminders are off in system settings',
  openSystemSettings: 'Open system settings',
  offer: 'Get your reminders on this phone too',
  turnOn: 'Turn on',
  notifications: {
    daily: {
      title: 'Has the milk come?',
      body: 'Log today’s milk with one tap.',
    },
    evening: {
      title: 'Anything left to log?',
      body: 'One of today’s deliveries has no entry yet.',
    },
  },
};
