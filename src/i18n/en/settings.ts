export const settings = {
  title: 'Settings',
  preferences: 'Preferences',
  language: 'Language',
  appearance: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};
