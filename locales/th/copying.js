// What the first screen shows of copying. The rest is in alerts.js and follows.js.
export default {
  alerts: {
    title: 'การแจ้งเตือน',
    unread: 'ยังไม่อ่าน {{unread}}',
    headline: {
      buy: '{{masterName}} ซื้อ {{symbol}} {{qty}} หุ้น ที่ {{price}}',
      sell: '{{masterName}} ขาย {{symbol}} {{qty}} หุ้น ที่ {{price}}',
    },
    pendingHeadline: {
      buy: '{{masterName}} ตั้งซื้อ {{symbol}}',
      sell: '{{masterName}} ตั้งขาย {{symbol}}',
    },
  },
};
