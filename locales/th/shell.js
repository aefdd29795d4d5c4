export default {
  tabs: {
    Market: 'ตลาด',
    Masters: 'มาสเตอร์',
    Home: 'หน้าหลัก',
    Tournaments: 'แข่งขัน',
    Profile: 'โปรไฟล์',
  },
  shell: {
    brand: 'TamTrade',
    yourAccount: 'บัญชีของคุณ',
    pointsBalance: 'มี {{points}} แต้ม',
    alerts: 'การแจ้งเตือน',
    alertsUnread: 'การแจ้งเตือน ยังไม่อ่าน {{unread}} รายการ',
    screenFailed: 'แสดงหน้านี้ไม่ได้',
    restart: 'เปิดแอปใหม่',
  },
};
