import { toBaht } from '../../../rules/money.js';
import {
  atMarket,
  baht,
  fillsOf,
  HUSH,
  near,
  ordersOf,
  percent,
  placing,
  price,
  trending,
} from '../teaching.js';

const symbol = 'AOT';
const share = ['TickerDetail', { symbol }];
// Further down than this, a share hardly ever goes in a day.
const WITHIN_REACH = 0.05;
const bidOf = ({ prices }) => near(prices[symbol], -1.5);
const limitOf = (situation) =>
  ordersOf(situation, 'buy', symbol).find(({ type }) => type === 'limit');

export default {
  id: 'limit-order',
  icon: 'tag-outline',
  minutes: 1,
  days: 1,
  tickMinutes: 2,
  climate: HUSH,
  events: [
    { at: [1, '10:20'], climate: trending({ [symbol]: -8 }) },
    { at: [1, '12:00'], climate: trending({ [symbol]: 6 }) },
  ],
  rivals: { atOnce: () => atMarket('buy', symbol, 2000) },
  steps: [
    {
      id: 'bid',
      screen: share,
      spots: ['ticker-buy', 'ticket-type', 'ticket-limitPrice', 'ticket-qty'],
      figures: (now) => ({ bid: price(bidOf(now)) }),
      answer: (now) =>
        placing({ symbol, side: 'buy', type: 'limit', qty: 2000, limitPrice: toBaht(bidOf(now)) }),
      done: (now) => ordersOf(now, 'buy', symbol).length > 0,
    },
    { id: 'watch', screen: share, speed: 'dayIn15' },
  ],

  debrief({ after, end }) {
    const [limit, [fill]] = [limitOf(after.bid), fillsOf(end, 'buy', symbol)];
    const asked = after.bid.prices[symbol];
    if (!limit) {
      return {
        passed: false,
        points: [fill ? ['noLimit', { paid: price(fill.price) }] : ['none']],
      };
    }
    const below = 1 - limit.limitPrice / asked;
    const terms = { limit: price(limit.limitPrice), asked: price(asked), below: percent(below) };
    if (below <= 0) return { passed: false, points: [['above', terms]] };
    const saved = fill && { paid: price(fill.price), saved: baht((asked - fill.price) * fill.qty) };
    return {
      passed: below <= WITHIN_REACH,
      points: [
        [below <= WITHIN_REACH ? 'bid' : 'tooFar', terms],
        fill ? ['filled', saved] : ['unfilled'],
      ],
    };
  },

  texts: {
    en: {
      title: 'Name your price',
      goal: 'Use a limit order to buy for less than the price now.',
      rivals: { atOnce: 'Buying 2,000 at once' },
      steps: {
        bid: 'You want 2,000 AOT, but only at {{bid}} or less. Tap “$t(common.buy)”.',
        bidTicket: 'Choose “$t(orders.kinds.limit)”, and enter {{bid}} and 2,000 shares.',
        watch: 'A limit order waits for its price until 16:30. Will it come?',
      },
      points: {
        none: 'You placed no order, so the dip came and went without you.',
        noLimit: 'You bought at {{paid}} without naming a limit first.',
        above:
          'Your limit of {{limit}} was not below the price of {{asked}}, so it saved you nothing.',
        bid: 'You bid {{limit}}, {{below}} under the price of {{asked}}: close enough to have a chance.',
        tooFar:
          'You bid {{limit}}, {{below}} under the price of {{asked}}. A share seldom falls that far in a day.',
        filled: 'It filled at {{paid}}, which saved you {{saved}}.',
        unfilled: 'It did not fill. That cost no fee, but you have no shares.',
      },
      moral:
        'A limit order promises the price but not the shares. A market order is the other way round.',
    },
    th: {
      title: 'ตั้งราคาซื้อเอง',
      goal: 'ใช้คำสั่งกำหนดราคาเพื่อซื้อให้ถูกกว่าราคาตอนนี้',
      rivals: { atOnce: 'ซื้อ 2,000 หุ้นทันที' },
      steps: {
        bid: 'คุณอยากได้ AOT 2,000 หุ้น ที่ราคาไม่เกิน {{bid}} แตะ “$t(common.buy)”',
        bidTicket: 'เลือก “$t(orders.kinds.limit)” ใส่ราคา {{bid}} และจำนวน 2,000 หุ้น',
        watch: 'คำสั่งกำหนดราคาจะรอถึง 16:30 น. มาลุ้นกันว่าราคาจะลงมาถึงไหม',
      },
      points: {
        none: 'คุณไม่ได้ส่งคำสั่ง จึงพลาดช่วงที่ราคาย่อลงมา',
        noLimit: 'คุณซื้อที่ {{paid}} โดยไม่ได้ตั้งราคารอไว้ก่อน',
        above: 'ราคาที่ตั้งไว้ {{limit}} ไม่ต่ำกว่าราคาตลาด {{asked}} จึงไม่ได้ช่วยให้ซื้อถูกลง',
        bid: 'คุณตั้งซื้อที่ {{limit}} ต่ำกว่าราคา {{asked}} อยู่ {{below}} ใกล้พอที่จะมีลุ้น',
        tooFar: 'คุณตั้งซื้อที่ {{limit}} ต่ำกว่าราคา {{asked}} ถึง {{below}} หุ้นไม่ค่อยลงแรงขนาดนั้นในวันเดียว',
        filled: 'ซื้อได้ที่ {{paid}} ประหยัดไป {{saved}}',
        unfilled: 'คำสั่งไม่ได้จับคู่ คุณไม่เสียค่าธรรมเนียม แต่ก็ไม่ได้หุ้น',
      },
      moral: 'ถ้ากำหนดราคา จะได้ราคาที่ต้องการแต่อาจไม่ได้หุ้น ถ้าซื้อราคาตลาด จะได้หุ้นแต่เลือกราคาไม่ได้',
    },
  },
};
