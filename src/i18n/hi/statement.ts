export const statement = {
  share: 'शेयर करें',
  chooseTitle: 'किसका हिसाब?',
  chooseMessage: 'हर दूधवाले को सिर्फ़ अपना दूध और भाव दिखेगा।',
  title: 'दूध का हिसाब',
  days: 'रोज़ का दूध',
  perDay: 'रोज़ {{quantity}}',
  partlyLogged: '{{quantity}} (अधूरा दर्ज)',
  rates: 'भाव',
  rateLine: '{{rate}} के भाव से {{quantity}}: {{amount}}',
  roundedDaily: '{{line}} (रोज़ राउंड करके)',
  balance: 'हिसाब',
  laterPayments: 'इस अवधि के बाद दिए',
};
