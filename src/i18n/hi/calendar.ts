export const calendar = {
  title: 'कैलेंडर',
  backToToday: 'आज पर लौटें',
  dayCounts: {
    logged_one: '{{count}} दिन दर्ज',
    logged_other: '{{count}} दिन दर्ज',
    partlyLogged: '{{count}} दिन अधूरा दर्ज',
    noDelivery: '{{count}} दिन दूध नहीं आया',
    notLogged: '{{count}} दिन दर्ज नहीं',
  },
  empty: {
    title: 'इस महीने कुछ दर्ज नहीं है',
    message: 'दूध दर्ज करने के लिए किसी दिन पर टैप करें।',
  },
};
