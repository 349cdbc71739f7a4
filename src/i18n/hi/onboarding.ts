export const onboarding = {
  step: 'चरण {{step}} / {{total}}',
  supplier: {
    title: 'दूध कौन लाता है?',
    message: 'और दूधवाले बाद में जोड़ सकते हैं।',
  },
  schedule: {
    title: 'रोज़ कितना लेते हैं?',
    message: 'यह रोज़ सेव करने के लिए तैयार मिलेगा।',
  },
  reminder: {
    title: 'रोज़ याद दिलाएँ?',
    message: 'दूध दर्ज हो जाने पर रिमाइंडर नहीं आएगा।',
    time: 'याद दिलाने का समय',
    accept: 'रिमाइंडर चालू करें',
    decline: 'अभी नहीं',
  },
};
