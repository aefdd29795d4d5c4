import { toBaht } from '../../../rules/money.js';
import {
  baht,
  cover,
  exitFor,
  fillsOf,
  HUSH,
  near,
  percent,
  price,
  stopPriceOf,
  stopsOf,
  trending,
} from '../teaching.js';

const WIDEST_STOP = 0.1;
const stopFor = ({ prices }, symbol) => near(prices[symbol], -5);

const protect = (id, symbol) => ({
  id,
  screen: ['Home'],
  spots: [`protect-${symbol}`, 'ticket-stopLoss', 'ticket-send'],
  figures: (now) => ({ stop: price(stopFor(now, symbol)) }),
  answer: (now) => exitFor(symbol, now.held[symbol], { stopLoss: toBaht(stopFor(now, symbol)) }),
  done: (now) => !now.held[symbol] || stopsOf(now, symbol).length > 0,
});

function isProtected(decided, symbol) {
  const lowest = decided.prices[symbol] * (1 - WIDEST_STOP);
  const stops = stopsOf(decided, symbol).filter((order) => stopPriceOf(order, decided) >= lowest);
  return cover(stops, decided.held[symbol]);
}

/** What became of one share, from the moment at which the user had decided about it. */
function storyOf(symbol, decided, end, whenSold) {
  const stops = stopsOf(decided, symbol);
  const was = decided.prices[symbol];
  const fall = { symbol, fall: percent(end.prices[symbol] / was - 1) };
  if (!decided.held[symbol]) return ['soldFirst', { symbol }];
  if (stops.length === 0) return ['bare', fall];
  if (!cover(stops, decided.held[symbol])) return ['partly', fall];

  const [order] = stops;
  const stop = price(stopPriceOf(order, decided));
  const sale = fillsOf(end, 'sell', symbol).find(({ orderId }) => orderId === order._id);
  return sale
    ? [whenSold, { ...fall, stop, sold: price(sale.price) }]
    : ['unsold', { ...fall, stop }];
}

export default {
  id: 'stop-loss',
  icon: 'shield-outline',
  minutes: 2,
  days: 2,
  tickMinutes: 2,
  climate: HUSH,
  holdings: { GULF: 3000, TOP: 3000 },
  events: [
    { at: [1, '10:30'], climate: trending({ GULF: -17 }) },
    {
      at: [2, '10:00'],
      news: [{ kind: 'company', symbol: 'TOP', movePct: -9 }],
      climate: trending({ GULF: -6, TOP: -16 }),
    },
  ],
  steps: [
    protect('first', 'GULF'),
    {
      id: 'slide',
      screen: ['TickerDetail', { symbol: 'GULF' }],
      speed: 'dayIn15',
      until: [1, '15:00'],
    },
    protect('second', 'TOP'),
    {
      id: 'night',
      screen: ['TickerDetail', { symbol: 'TOP' }],
      speed: 'dayIn15',
      until: [2, '11:30'],
    },
  ],

  debrief: ({ after: { first, second }, end, gains }) => ({
    passed: isProtected(first, 'GULF') && isProtected(second, 'TOP'),
    points: [
      storyOf('GULF', first, end, 'stopped'),
      storyOf('TOP', second, end, 'gapped'),
      gains.you > gains.idle && ['saved', { saved: baht(gains.you - gains.idle) }],
    ],
  }),

  texts: {
    en: {
      title: 'A stop-loss, and a gap',
      goal: 'Protect two shares before they fall.',
      steps: {
        first:
          'A stop-loss sells for you if the price falls to it. Tap the ringed button to protect your GULF.',
        firstTicket:
          'A stop near {{stop}} is 5% below the price. Check it, then tap “$t(ticket.send.sell)”.',
        slide: 'GULF is slipping. Watch the line.',
        second: 'The market closes soon, and news can come overnight. Protect TOP too.',
        secondTicket: 'Set the stop near {{stop}}, and send it.',
        night: 'On to the close, and tomorrow’s opening…',
      },
      points: {
        stopped: 'Your stop at {{stop}} sold {{symbol}} at {{sold}}. In all it fell {{fall}}.',
        gapped:
          'Your stop at {{stop}} sold {{symbol}} at {{sold}}. Overnight news made the price jump down, with no trade on the way. In all it fell {{fall}}.',
        bare: '{{symbol}} had no stop before it fell {{fall}}.',
        partly: 'Your stop covered only some of your {{symbol}}, which fell {{fall}}.',
        unsold: 'Your stop at {{stop}} did not sell {{symbol}}, which fell {{fall}}.',
        soldFirst:
          'You sold {{symbol}} outright. That is safe, but a stop would have kept the chance of a rise.',
        saved: 'You lost {{saved}} less than by doing nothing.',
      },
      moral:
        'A stop limits a loss, but cannot promise its price. Hold no more than you could bear to see gap.',
    },
    th: {
      title: 'ตัดขาดทุน และราคากระโดด',
      goal: 'ป้องกันหุ้นสองตัวก่อนราคาจะร่วง',
      steps: {
        first: 'คำสั่งตัดขาดทุนจะขายให้เองเมื่อราคาลงถึงจุดที่ตั้งไว้ แตะปุ่มในกรอบสีทองเพื่อป้องกัน GULF',
        firstTicket: 'จุดตัดขาดทุนราว {{stop}} ต่ำกว่าราคาตอนนี้ 5% ตรวจดูแล้วแตะ “$t(ticket.send.sell)”',
        slide: 'GULF เริ่มไหลลงแล้ว จับตาดูกราฟไว้',
        second: 'ตลาดใกล้ปิด และข่าวอาจออกตอนกลางคืน ป้องกัน TOP ไว้ด้วย',
        secondTicket: 'ตั้งจุดตัดขาดทุนราว {{stop}} แล้วส่งคำสั่ง',
        night: 'ไปต่อจนปิดตลาด แล้วรอดูราคาเปิดพรุ่งนี้…',
      },
      points: {
        stopped: 'จุดตัดขาดทุน {{stop}} ขาย {{symbol}} ให้ที่ {{sold}} ส่วนหุ้นลงไปทั้งหมด {{fall}}',
        gapped:
          'จุดตัดขาดทุน {{stop}} ขาย {{symbol}} ได้ที่ {{sold}} ข่าวข้ามคืนทำให้ราคากระโดดลงโดยไม่มีการซื้อขายระหว่างทาง หุ้นลงไปทั้งหมด {{fall}}',
        bare: '{{symbol}} ไม่มีจุดตัดขาดทุนก่อนราคาลง {{fall}}',
        partly: 'คำสั่งตัดขาดทุนครอบคลุม {{symbol}} เพียงบางส่วน และหุ้นลงไป {{fall}}',
        unsold: 'จุดตัดขาดทุน {{stop}} ไม่ได้ขาย {{symbol}} ซึ่งลงไป {{fall}}',
        soldFirst: 'คุณขาย {{symbol}} ทิ้งไปก่อน ปลอดภัยก็จริง แต่ถ้าตั้งจุดตัดขาดทุนจะยังมีลุ้นตอนราคาขึ้น',
        saved: 'คุณขาดทุนน้อยกว่าการอยู่เฉย ๆ {{saved}}',
      },
      moral: 'การตัดขาดทุนจำกัดความเสียหายได้ แต่ไม่รับประกันราคา อย่าถือมากเกินกว่าจะรับไหวถ้าราคากระโดด',
    },
  },
};
