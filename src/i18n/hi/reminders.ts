export const reminders = {
  title: 'रिमाइंडर',
  daily: 'रोज़ का रिमाइंडर',
  evening: 'शाम का रिमाइंडर',
  denied: 'फ़ोन की सेटिंग में रिमाइंडर बंद हैं',
  openSystemSettings: 'फ़ोन की सेटिंग खोलें',
  offer: 'इस फ़ोन पर भी रिमाइंडर पाएँ',
  turnOn: 'चालू करें',
  notifications: {
    daily: {
      title: 'दूध आ गया?',
      body: 'आज का दूध एक टैप में दर्ज करें।',
    },
    evening: {
      title: 'कुछ दर्ज करना रह गया?',
      body: 'आज का दूध अभी पूरा दर्ज नहीं हुआ है।',
    },
  },
};
