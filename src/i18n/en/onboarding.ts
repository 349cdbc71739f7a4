export const onboarding = {
  step: 'Step {{step}} of {{total}}',
  supplier: {
    title: 'Who brings your milk?',
    message: 'You can add more suppliers later.',
  },
  schedule: {
    title: 'What do you usually take?',
    message: 'It will be ready to save each day.',
  },
  reminder: {
    title: 'Want a daily reminder?',
    message: 'It stays quiet once you’ve logged the milk.',
    time: 'Remind me at',
    accept: 'Turn on reminders',
    decline: 'Not now',
  },
};
