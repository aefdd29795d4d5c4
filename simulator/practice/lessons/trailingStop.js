import { toBaht } from '../../../rules/money.js';
import {
  cover,
  exitFor,
  fillsOf,
  HUSH,
  near,
  percent,
  price,
  stopsOf,
  trending,
} from '../teaching.js';

const symbol = 'DELTA';
const share = ['TickerDetail', { symbol }];
// This share's usual day moves it 3.5%.
const SENSIBLE_TRAIL = { least: 3.5, most: 15 };
const leg = (at, percentADay) => ({ at, climate: trending({ [symbol]: percentADay }) });

export default {
  id: 'trailing-stop',
  icon: 'trending-up',
  minutes: 2,
  days: 6,
  tickMinutes: 5,
  climate: { ...HUSH, volatility: 0.2 },
  holdings: { [symbol]: 1000 },
  events: [
    leg([1, '10:30'], 6),
    leg([2, '14:00'], -4),
    leg([3, '10:00'], 7),
    leg([4, '15:00'], -9),
  ],
  rivals: {
    fixed: ({ prices }) => exitFor(symbol, 1000, { stopLoss: toBaht(near(prices[symbol], -5)) }),
  },
  steps: [
    {
      id: 'trail',
      screen: share,
      spots: ['ticker-sell', 'ticket-type', 'ticket-kind', 'ticket-trailPct'],
      answer: ({ held }) => exitFor(symbol, held[symbol], { trailPct: 5 }),
      done: (now) => !now.held[symbol] || stopsOf(now, symbol).length > 0,
    },
    { id: 'ride', screen: share, speed: 'dayIn5' },
  ],

  debrief({ start, after, end }) {
    const stops = stopsOf(after.trail, symbol);
    const trails = stops.filter(({ trailPct }) => trailPct);
    const path = ['path', { from: price(start.prices[symbol]), to: price(end.prices[symbol]) }];
    if (trails.length === 0)
      return { passed: false, points: [[stops[0] ? 'fixed' : 'none'], path] };

    const [{ _id, trailPct }] = trails;
    const sale = fillsOf(end, 'sell', symbol).find(({ orderId }) => orderId === _id);
    const { least, most } = SENSIBLE_TRAIL;
    const width = (trailPct < least && 'tight') || (trailPct > most && 'wide') || 'sensible';
    const whole = cover(trails, after.trail.held[symbol]);
    return {
      passed: width === 'sensible' && whole,
      points: [
        [width, { trail: percent(trailPct / 100) }],
        !whole && ['partly'],
        sale && ['sold', { sold: price(sale.price) }],
        path,
      ],
    };
  },

  texts: {
    en: {
      title: 'Let a profit run',
      goal: 'Ride a trend with a trailing stop, without guessing its top.',
      rivals: { fixed: 'A fixed stop, 5% down' },
      steps: {
        trail:
          'You hold 1,000 DELTA. A trailing stop climbs behind the price and never goes back. Tap “$t(common.sell)” to set one.',
        trailTicket:
          'Choose “$t(orders.kinds.conditional)”, then “$t(ticket.choices.trailing)”, and trail by 5%.',
        ride: 'Each new high pulls a trailing stop up with it. Nobody knows where the top is.',
      },
      points: {
        none: 'You set no trailing stop, so nothing followed the rise for you.',
        fixed: 'You set a fixed stop. It stayed where it was, and kept none of the rise.',
        sensible: 'Your trail of {{trail}} left room for DELTA’s usual swings.',
        tight:
          'Your trail of {{trail}} is less than DELTA moves on a usual day, so a small dip can set it off.',
        wide: 'Your trail of {{trail}} gives back most of a rise before it sells.',
        partly: 'It covered only some of your shares.',
        sold: 'It sold at {{sold}}, with no decision from you.',
        path: 'DELTA climbed from {{from}}, turned, and ended at {{to}}.',
      },
      moral:
        'A trailing stop never sells at the top, but keeps most of a trend. Set it wider than the share’s usual day.',
    },
    th: {
      title: 'ปล่อยให้กำไรวิ่ง',
      goal: 'เกาะขาขึ้นด้วยการตัดขาดทุนแบบเลื่อนตาม โดยไม่ต้องเดาจุดสูงสุด',
      rivals: { fixed: 'ตัดขาดทุนคงที่ 5%' },
      steps: {
        trail:
          'คุณถือ DELTA 1,000 หุ้น จุดตัดขาดทุนแบบเลื่อนตามจะขยับขึ้นตามราคาและไม่ถอยลง แตะ “$t(common.sell)” เพื่อตั้ง',
        trailTicket:
          'เลือก “$t(orders.kinds.conditional)” ตามด้วย “$t(ticket.choices.trailing)” แล้วใส่ระยะ 5%',
        ride: 'ทุกครั้งที่ราคาทำจุดสูงใหม่ จุดขายจะเลื่อนขึ้นตาม ไม่มีใครรู้ว่ายอดอยู่ตรงไหน',
      },
      points: {
        none: 'คุณไม่ได้ตั้งตัดขาดทุนแบบเลื่อนตาม จึงไม่มีอะไรช่วยล็อกกำไรขาขึ้น',
        fixed: 'คุณตั้งจุดตัดขาดทุนแบบคงที่ ซึ่งอยู่ที่เดิมและไม่ได้ล็อกกำไรขาขึ้นไว้',
        sensible: 'ระยะ {{trail}} ของคุณกว้างพอสำหรับการแกว่งตามปกติของ DELTA',
        tight: 'ระยะ {{trail}} แคบกว่าที่ DELTA แกว่งในวันปกติ ย่อนิดเดียวก็อาจถูกขาย',
        wide: 'ระยะ {{trail}} กว้างจนต้องคืนกำไรเกือบหมดก่อนจะขาย',
        partly: 'คำสั่งครอบคลุมหุ้นของคุณเพียงบางส่วน',
        sold: 'ระบบขายให้ที่ {{sold}} โดยคุณไม่ต้องตัดสินใจเอง',
        path: 'DELTA วิ่งขึ้นจาก {{from}} แล้วกลับตัวมาจบที่ {{to}}',
      },
      moral: 'ตัดขาดทุนแบบเลื่อนตามไม่ได้ขายที่ยอด แต่เก็บกำไรส่วนใหญ่ไว้ได้ ตั้งระยะให้กว้างกว่าที่หุ้นแกว่งในวันปกติ',
    },
  },
};
