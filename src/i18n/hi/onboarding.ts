export const onboarding = {
  step: 'चरण {{step}} / {{total}}',
  supplier: {
    title: 'दूध कौन लाता है?',
    message: 'और दूधवाले बाद में जोड़ सकते हैं।',
  },
  schedule: {
    title: 'रोज़ कितना लेते हैं?',
    message: 'हम इसे रोज़ आपके लिए भरकर रखेंगे।',
  },
  reminder: {
    title: 'रोज़ याद दिलाएँ?',
    message: 'दूध दर्ज हो जाने पर रिमाइंडर नहीं आएगा।',
    time: 'याद दिलाने का समय',
    accept: 'रिमाइंडर चालू करें',
    decline: 'अभी नहीं',
  },
};
