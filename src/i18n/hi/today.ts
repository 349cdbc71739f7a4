export const today = {
  title: 'आज',
  balanceDue: 'देना बाकी',
  advanceWith: '{{name}} के पास {{amount}} एडवांस',
  milkInMonth: '{{month}} का दूध',
  thisWeek: 'यह हफ़्ता',
  usually: 'रोज़ {{quantity}}',
  notUsually: 'आम तौर पर {{weekday}} को नहीं',
  saved: {
    morning: 'आज सुबह का {{quantity}} सेव हो गया',
    evening: 'आज शाम का {{quantity}} सेव हो गया',
  },
  savedNoDelivery: {
    morning: 'दर्ज किया: आज सुबह दूध नहीं आया',
    evening: 'दर्ज किया: आज शाम दूध नहीं आया',
  },
};
