// The companies are real and the news is not: keep to sales, costs, orders and rates. Each list is
// in the same order in both languages.
import * as topics from './topics.th.js';

export default {
  ...topics,
  simulated: '[จำลอง]',
  sectorName: 'sectorTh',
  dividend: '{symbol} ขึ้น XD จ่ายปันผลหุ้นละ {perShare} บาท',
  results: {
    good: [
      '{symbol} กำไรไตรมาสนี้ดีกว่าคาด {pct}%',
      '{symbol} ทำกำไรได้มากกว่าที่ตลาดคาด {pct}%',
      '{symbol} ผลประกอบการสูงกว่าประมาณการ {pct}%',
    ],
    bad: [
      '{symbol} กำไรไตรมาสนี้ต่ำกว่าคาด {pct}%',
      '{symbol} ทำกำไรได้น้อยกว่าที่ตลาดคาด {pct}%',
      '{symbol} ผลประกอบการต่ำกว่าประมาณการ {pct}%',
    ],
  },
  company: {
    gains: {
      good: [
        '{symbol} เผย{topic}เพิ่มขึ้น {pct}%',
        '{symbol} ปรับเพิ่มเป้า{topic}',
        '{symbol} ยืนยัน{topic}สูงกว่าแผน {pct}%',
      ],
      bad: [
        '{symbol} เผย{topic}ลดลง {pct}%',
        '{symbol} ปรับลดเป้า{topic}',
        '{symbol} ยืนยัน{topic}ต่ำกว่าแผน {pct}%',
      ],
    },
    costs: {
      good: ['{symbol} ลด{topic}ได้ {pct}%', '{symbol} ยืนยัน{topic}ปีนี้ลดลง'],
      bad: ['{symbol} เผย{topic}สูงขึ้น {pct}%', '{symbol} ยืนยัน{topic}ปีนี้สูงขึ้น'],
    },
  },
  rumour: {
    gains: {
      good: ['ข่าวลือ: {symbol} อาจมี{topic}พุ่งขึ้น', 'ลือว่า{topic}ของ {symbol} ดีขึ้น ยังไม่มีการยืนยัน'],
      bad: ['ข่าวลือ: {symbol} อาจมี{topic}ลดลง', 'ลือว่า{topic}ของ {symbol} อ่อนลง ยังไม่มีการยืนยัน'],
    },
    costs: { good: ['ข่าวลือ: {symbol} อาจลด{topic}ได้'], bad: ['ข่าวลือ: {symbol} อาจมี{topic}สูงขึ้น'] },
  },
  sector: {
    gains: {
      good: [
        'หมวด{sector}: {topic}เพิ่มขึ้น {pct}% จากปีก่อน',
        'หมวด{sector}: แนวโน้ม{topic}สดใสขึ้น',
        'หมวด{sector}: {topic}สูงกว่าคาด {pct}%',
      ],
      bad: [
        'หมวด{sector}: {topic}ลดลง {pct}% จากปีก่อน',
        'หมวด{sector}: แนวโน้ม{topic}อ่อนลง',
        'หมวด{sector}: {topic}ต่ำกว่าคาด {pct}%',
      ],
    },
    costs: {
      good: ['หมวด{sector}: {topic}ลดลง {pct}%', 'หมวด{sector}: {topic}ที่ลดลงช่วยหนุนกำไร'],
      bad: ['หมวด{sector}: {topic}สูงขึ้น {pct}%', 'หมวด{sector}: {topic}ที่สูงขึ้นกดดันกำไร'],
    },
  },
  economy: {
    gains: {
      good: [
        '{topic}เพิ่มขึ้น {pct}% จากปีก่อน',
        'ตลาดปรับขึ้นรับตัวเลข{topic}ที่แข็งแกร่ง',
        '{topic}สูงกว่าคาด {pct}%',
      ],
      bad: ['{topic}ลดลง {pct}% จากปีก่อน', 'ตลาดย่อลงหลังตัวเลข{topic}อ่อนแอ', '{topic}ต่ำกว่าคาด {pct}%'],
    },
    costs: {
      good: ['{topic}ลดลง {pct}%', 'ตลาดปรับขึ้นรับ{topic}ที่ลดลง'],
      bad: ['{topic}สูงขึ้น {pct}%', 'ตลาดย่อลงหลัง{topic}สูงขึ้น'],
    },
  },
};
