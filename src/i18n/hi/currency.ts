export const currency = {
  title: 'मुद्रा',
  search: 'मुद्रा खोजें',
  noMatchesTitle: 'कोई मुद्रा नहीं मिली',
  noMatchesMessage: 'उसका नाम या कोड लिखकर देखें, जैसे INR।',
  restriction:
    'सिर्फ़ वे मुद्राएँ दिख रही हैं जिनमें दशमलव के बाद {{decimalPlaces}} अंक होते हैं, ताकि आपकी सेव की हुई रकम न बदले।',
  confirmTitle: 'मुद्रा {{currency}} करें?',
  confirmMessage: 'कोई रकम बदली नहीं जाएगी। {{before}} अब {{after}} दिखेगा।',
  confirm: 'मुद्रा बदलें',
};
