import { toBaht } from '../../../rules/money.js';

const [LUCKY, SKILLED] = ['allIn', 'goodNews'];

const copying =
  (style) =>
  ({ botIds }) => ({
    method: 'post',
    url: '/follows',
    data: { masterId: botIds[style], mode: 'auto', amountThb: 300_000 },
  });

const signed = (satang) => ['signedBaht', toBaht(satang)];

export default {
  id: 'luck-or-skill',
  icon: 'crown',
  minutes: 3,
  // Picked so that the gambler has the better past. The lesson's test says what a seed must show.
  seed: 'luck-27',
  days: 245,
  tickMinutes: 150,
  bots: { styles: [LUCKY, SKILLED], recordDays: 365 },
  rivals: { lucky: copying(LUCKY), skilled: copying(SKILLED) },
  steps: [
    { id: 'compare', screen: ['Masters'] },
    {
      id: 'choose',
      screen: ['Masters'],
      spots: ['master-follow', 'follow-amount', 'follow-send'],
      answer: copying(SKILLED),
      done: ({ copied }) => copied.length > 0,
    },
    { id: 'year', screen: ['Home'], speed: 'jump' },
  ],

  debrief({ after: { choose }, gains }) {
    const [lucky, skilled] = [LUCKY, SKILLED].map((style) => choose.copied.includes(style));
    return {
      passed: skilled && !lucky,
      points: [
        [(lucky && 'lucky') || (skilled && 'skilled') || 'none'],
        ['year', { lucky: signed(gains.lucky), skilled: signed(gains.skilled) }],
      ],
    };
  },

  texts: {
    en: {
      title: 'Luck or skill',
      goal: 'Choose one of two Masters, and copy them for a year.',
      rivals: { lucky: 'Copying the lucky one', skilled: 'Copying the skilled one' },
      steps: {
        compare:
          'One of these bots is skilled, and the other got lucky. Open each, and look past the return: at the skill score and the worst fall.',
        choose:
          'Follow the one that you trust. Choose “$t(follow.modes.auto)”, then “$t(follow.ways.amount)” with ฿300,000.',
        year: 'A whole year goes by.',
      },
      points: {
        skilled: 'You chose the record that is hard to explain by luck, over the bigger return.',
        lucky:
          'You went for the bigger return. It came from betting everything on one share at a time.',
        none: 'You copied nobody automatically, so your cash sat out the year.',
        year: 'On ฿300,000, the next year gave {{skilled}} with the skilled bot and {{lucky}} with the lucky one. Another year could go otherwise: skill only tilts the odds.',
      },
      moral:
        'The top of a ranking is often luck, and luck does not last. Read the skill score before the return.',
    },
    th: {
      title: 'ฝีมือหรือดวง',
      goal: 'เลือกมาสเตอร์หนึ่งในสอง แล้วเทรดตามหนึ่งปี',
      rivals: { lucky: 'เทรดตามตัวที่ดวงดี', skilled: 'เทรดตามตัวที่มีฝีมือ' },
      steps: {
        compare:
          'บอทสองตัวนี้ ตัวหนึ่งมีฝีมือ อีกตัวแค่ดวงดี เปิดดูทีละตัว อย่าดูแค่ผลตอบแทน ให้ดูคะแนนฝีมือและ “$t(masterProfile.maxDrawdown)” ด้วย',
        choose:
          'ติดตามตัวที่คุณไว้ใจ เลือก “$t(follow.modes.auto)” แล้วเลือก “$t(follow.ways.amount)” ด้วยเงิน ฿300,000',
        year: 'เวลาผ่านไปหนึ่งปีเต็ม',
      },
      points: {
        skilled: 'คุณเลือกผลงานที่ไม่น่าใช่แค่ดวง แทนที่จะเลือกผลตอบแทนที่สูงกว่า',
        lucky: 'คุณเลือกผลตอบแทนที่สูงกว่า ซึ่งมาจากการทุ่มหมดหน้าตักกับหุ้นทีละตัว',
        none: 'คุณไม่ได้เทรดตามใครแบบอัตโนมัติ เงินสดจึงอยู่เฉย ๆ ทั้งปี',
        year: 'ด้วยเงิน ฿300,000 ปีถัดมาบอทที่มีฝีมือให้ผล {{skilled}} ส่วนบอทที่ดวงดีให้ผล {{lucky}} ปีอื่นอาจไม่เป็นแบบนี้ ฝีมือเพียงเพิ่มโอกาสชนะ',
      },
      moral: 'อันดับต้น ๆ มักมาจากดวง และดวงไม่ได้ดีตลอด ดูคะแนนฝีมือก่อนผลตอบแทน',
    },
  },
};
