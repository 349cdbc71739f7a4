export const validation = {
  money: {
    empty: 'रकम लिखें',
    notNumber: 'संख्या लिखें, जैसे {{example}}',
    negative: 'रकम बिना माइनस के लिखें',
    tooManyDecimals: 'दशमलव के बाद ज़्यादा से ज़्यादा {{decimalPlaces}} अंक लिखें',
    noDecimals: 'इस मुद्रा में दशमलव नहीं होता',
    ambiguous: 'यह {{asDecimal}} भी हो सकता है और {{asGrouped}} भी। जो सही है, वही लिखें।',
    zero: 'रकम शून्य से ज़्यादा होनी चाहिए',
    tooLarge: 'रकम ज़्यादा से ज़्यादा {{limit}} हो सकती है',
  },
  quantity: {
    empty: 'मात्रा मि.ली. में लिखें',
    notNumber: 'मात्रा अंकों में लिखें, जैसे 1,500',
    zero: 'मात्रा 0 मि.ली. से ज़्यादा होनी चाहिए',
    tooLarge: 'मात्रा ज़्यादा से ज़्यादा 20,000 मि.ली. हो सकती है',
    notMultiple: 'मात्रा 50-50 मि.ली. में लिखें, जैसे 250 या 500',
    likelyLitres: 'मात्रा मि.ली. में है। क्या आपका मतलब {{quantity}} है?',
    useSuggestion: '{{quantity}} रखें',
  },
  tooLong: 'ज़्यादा से ज़्यादा {{limit}} अक्षर लिखें',
  futureDate: 'आगे की तारीख़ नहीं चुन सकते',
  reversedRange: 'शुरू की तारीख़ आख़िरी तारीख़ के बाद नहीं हो सकती',
};
