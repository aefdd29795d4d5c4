import { toBaht } from '../../../rules/money.js';
import { fillsOf, HUSH, near, ordersOf, placing, price, trending } from '../teaching.js';

const [RUMOURED, CONFIRMED] = ['MINT', 'CPN'];
const QTY = { [RUMOURED]: 6000, [CONFIRMED]: 2000 };

const levelOf = ({ prices }, symbol) => near(prices[symbol], 3);
const heavyOf = ({ companies }, symbol) =>
  Math.round((2 * companies[symbol].usualVolume) / 1e6) * 1e6;

const onBreakout = (now, symbol, more) =>
  placing({
    symbol,
    side: 'buy',
    type: 'conditional',
    qty: QTY[symbol],
    condPriceOp: 'gte',
    condPrice: toBaht(levelOf(now, symbol)),
    ...more,
  });

const lieInWait = (id, symbol) => ({
  id,
  screen: ['TickerDetail', { symbol }],
  spots: ['ticker-buy', 'ticket-type', 'ticket-condPrice', 'ticket-condVolumeMin'],
  figures: (now) => ({
    level: price(levelOf(now, symbol)),
    heavy: ['volume', heavyOf(now, symbol)],
  }),
  answer: (now) =>
    onBreakout(now, symbol, { condVolumeMin: heavyOf(now, symbol), condJoin: 'and' }),
  done: (now) => ordersOf(now, 'buy', symbol).length > 0,
});

const asksForVolume = (situation, symbol) =>
  ordersOf(situation, 'buy', symbol).some(
    ({ condPriceOp, condJoin, condVolumeMin }) =>
      condPriceOp === 'gte' &&
      condJoin === 'and' &&
      condVolumeMin >= situation.companies[symbol].usualVolume,
  );

function storyOf(end, symbol, [whenBought, whenNot]) {
  const [fill] = fillsOf(end, 'buy', symbol);
  const last = price(end.prices[symbol]);
  return fill ? [whenBought, { paid: price(fill.price), last }] : [whenNot, { last }];
}

export default {
  id: 'breakout',
  icon: 'rocket-launch-outline',
  minutes: 3,
  days: 10,
  tickMinutes: 5,
  climate: HUSH,
  events: [
    { at: [1, '11:30'], news: [{ kind: 'rumour', symbol: RUMOURED, movePct: 5 }] },
    {
      at: [1, '14:45'],
      news: [{ kind: 'company', symbol: CONFIRMED, movePct: 4 }],
      moves: [{ symbol: CONFIRMED, pct: 0.5, volume: 1 }],
    },
    { at: [2, '10:00'], climate: trending({ [CONFIRMED]: 0.3, [RUMOURED]: -0.2 }) },
  ],
  rivals: { priceOnly: (now) => Object.keys(QTY).map((symbol) => onBreakout(now, symbol)) },
  steps: [
    lieInWait('first', RUMOURED),
    lieInWait('second', CONFIRMED),
    {
      id: 'rumour',
      screen: ['TickerDetail', { symbol: RUMOURED }],
      speed: 'dayIn15',
      until: [1, '14:00'],
    },
    { id: 'thin' },
    {
      id: 'news',
      screen: ['TickerDetail', { symbol: CONFIRMED }],
      speed: 'dayIn15',
      until: [1, '15:30'],
    },
    { id: 'later', speed: 'jump' },
  ],

  debrief({ after, end }) {
    const passed = Object.keys(QTY).every((symbol) => asksForVolume(after.second, symbol));
    return {
      passed,
      points: [
        [passed ? 'both' : 'notBoth'],
        storyOf(end, RUMOURED, ['chased', 'avoided']),
        storyOf(end, CONFIRMED, ['caught', 'missed']),
      ],
    };
  },

  texts: {
    en: {
      title: 'Real news or rumour?',
      goal: 'Buy a jump only when heavy volume comes with it.',
      rivals: { priceOnly: 'Buying both on price alone' },
      steps: {
        first:
          'MINT and CPN may both jump today, but only one on real news. Tap “$t(common.buy)” to lie in wait for MINT.',
        firstTicket:
          'Choose “$t(orders.kinds.conditional)”: price at or above {{level}} AND volume of {{heavy}}, twice the usual.',
        second: 'Now the same for CPN.',
        secondTicket: 'Price at or above {{level}} AND volume of {{heavy}}.',
        rumour: 'Keep an eye on MINT’s price, and on its volume.',
        thin: 'MINT jumped on a rumour, but its volume stayed thin. Few people put money on the story.',
        news: 'And now CPN…',
        later: 'Two weeks go by.',
      },
      points: {
        both: 'You could not know which story was true, so you asked both shares for price AND heavy volume.',
        notBoth:
          'You did not ask both shares for a higher price AND at least a usual day’s volume.',
        chased: 'You bought MINT at {{paid}}. The rumour faded, and it ended at {{last}}.',
        avoided: 'You stayed out of MINT. The rumour faded, and it ended at {{last}}.',
        caught: 'You bought CPN at {{paid}}. Its news was real, and it went on to {{last}}.',
        missed: 'You missed CPN. Its news was real, and it went on to {{last}}.',
      },
      moral:
        'Real news brings volume and tends to go on. A rumour comes without, and tends to fade.',
    },
    th: {
      title: 'ข่าวจริงหรือข่าวลือ',
      goal: 'ซื้อตอนราคาพุ่ง เฉพาะเมื่อวอลุ่ม (ปริมาณซื้อขาย) หนาแน่น',
      rivals: { priceOnly: 'ซื้อทั้งคู่โดยดูแค่ราคา' },
      steps: {
        first: 'วันนี้ MINT กับ CPN อาจพุ่งทั้งคู่ แต่มีตัวเดียวที่เป็นข่าวจริง แตะ “$t(common.buy)” เพื่อตั้งคำสั่งรอ MINT',
        firstTicket:
          'เลือก “$t(orders.kinds.conditional)” ให้ราคาขึ้นถึง {{level}} และวอลุ่มถึง {{heavy}} (สองเท่าของปกติ)',
        second: 'ตั้งแบบเดียวกันให้ CPN',
        secondTicket: 'ให้ราคาขึ้นถึง {{level}} และวอลุ่มถึง {{heavy}}',
        rumour: 'จับตาดูทั้งราคาและวอลุ่มของ MINT',
        thin: 'MINT พุ่งเพราะข่าวลือ แต่วอลุ่มยังบาง แปลว่ามีคนกล้าลงเงินกับข่าวนี้ไม่มาก',
        news: 'ต่อไปดู CPN…',
        later: 'ผ่านไปสองสัปดาห์',
      },
      points: {
        both: 'คุณไม่มีทางรู้ว่าข่าวไหนจริง จึงตั้งเงื่อนไขทั้งราคาและวอลุ่มไว้กับหุ้นทั้งสองตัว',
        notBoth: 'คุณไม่ได้ตั้งเงื่อนไขให้ราคาขึ้นพร้อมวอลุ่มอย่างน้อยเท่าวันปกติไว้ครบทั้งสองตัว',
        chased: 'คุณซื้อ MINT ที่ {{paid}} พอข่าวลือซา ราคาก็ลงมาจบที่ {{last}}',
        avoided: 'คุณไม่ได้ไล่ซื้อ MINT พอข่าวลือซา ราคาก็ลงมาจบที่ {{last}}',
        caught: 'คุณซื้อ CPN ที่ {{paid}} ข่าวนั้นเป็นจริง และราคาไปต่อถึง {{last}}',
        missed: 'คุณพลาด CPN ข่าวนั้นเป็นจริง และราคาไปต่อถึง {{last}}',
      },
      moral: 'ข่าวจริงมาพร้อมวอลุ่มและมักไปต่อ ข่าวลือมาแบบวอลุ่มบางและมักจางหาย',
    },
  },
};
