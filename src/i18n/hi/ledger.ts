export const ledger = {
  title: 'हिसाब का ब्योरा',
  initialBalance: 'कॉपी का पुराना हिसाब',
  earlier: 'पहले का',
  emptyTitle: 'अभी यहाँ कुछ नहीं है',
  emptyMessage: 'हर महीने का दूध और हर भुगतान यहाँ दिखेगा।',
};
