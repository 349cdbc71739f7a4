export const settings = {
  title: 'सेटिंग',
  preferences: 'पसंद',
  language: 'भाषा',
  appearance: 'थीम',
  system: 'फ़ोन के अनुसार',
  light: 'लाइट',
  dark: 'डार्क',
};
