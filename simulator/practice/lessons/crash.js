import { roundDownToLots } from '../../../rules/fees.js';
import { tickerOf } from '../../../rules/tickers.js';
import { atMarket, count, HUSH, percent, trending } from '../teaching.js';

const FAVOURITE = 'IVL';
const OTHERS = ['BDMS', 'CPALL', 'ADVANC', 'BBL', 'AOT', 'PTT', 'CPF'];
const KEPT = 5500;
const SLICE = 120_000_00;
const SPREAD = { shares: 8, sectors: 4, largestPart: 0.25, mostCash: 0.5 };

function spreadOf({ held, prices, nav, cash }) {
  const symbols = Object.keys(held);
  return {
    shares: symbols.length,
    sectors: new Set(symbols.map((symbol) => tickerOf(symbol).sectorEn)).size,
    largestPart: Math.max(0, ...symbols.map((symbol) => held[symbol] * prices[symbol])) / nav,
    cashPart: cash / nav,
  };
}

const nextOf = ({ held }) => [...OTHERS, FAVOURITE].find((symbol) => !held[symbol]);

export default {
  id: 'crash',
  icon: 'chart-pie',
  minutes: 4,
  days: 8,
  tickMinutes: 5,
  climate: { ...HUSH, volatility: 0.6 },
  holdings: { [FAVOURITE]: 44_000 },
  events: [
    { at: [2, '11:00'], news: [{ kind: 'economy', movePct: -5 }], climate: { driftPct: -2 } },
    { at: [4, '10:00'], news: [{ kind: 'company', symbol: FAVOURITE, movePct: -14 }] },
    { at: [5, '10:00'], climate: { driftPct: 0.5, ...trending({ [FAVOURITE]: -2 }) } },
  ],
  steps: [
    {
      id: 'sell',
      screen: ['TickerDetail', { symbol: FAVOURITE }],
      spots: ['ticker-sell', 'ticket-qty', 'ticket-send'],
      figures: ({ held }) => ({ qty: count(held[FAVOURITE] - KEPT) }),
      answer: ({ held }) => atMarket('sell', FAVOURITE, held[FAVOURITE] - KEPT),
      done: ({ held }) => !(held[FAVOURITE] > 2 * KEPT),
    },
    {
      id: 'spread',
      screen: ['Market'],
      spots: ['ticket-send'],
      figures: (now) => ({ shares: count(spreadOf(now).shares), symbol: nextOf(now) }),
      answer: (now) =>
        atMarket('buy', nextOf(now), roundDownToLots(SLICE / now.prices[nextOf(now)])),
      done: (now) => spreadOf(now).shares >= SPREAD.shares,
    },
    { id: 'storm', screen: ['Home'], speed: 'dayIn2' },
  ],

  debrief({ start, after, end, gains }) {
    const { shares, sectors, largestPart, cashPart } = spreadOf(after.spread);
    const fault =
      (cashPart > SPREAD.mostCash && 'inCash') ||
      (largestPart > SPREAD.largestPart && 'lopsided') ||
      ((shares < SPREAD.shares || sectors < SPREAD.sectors) && 'few');
    const fall = percent(end.prices[FAVOURITE] / start.prices[FAVOURITE] - 1);
    return {
      passed: !fault,
      points: [
        ['held', { shares: count(shares), sectors: count(sectors), part: percent(largestPart, 0) }],
        [fault || 'spread'],
        ['fell', { fall }],
        gains.you < 0 && ['lost', { lost: percent(gains.you / start.nav) }],
      ],
    };
  },

  texts: {
    en: {
      title: 'One share or eight',
      goal: 'Spread a portfolio out before a crash.',
      steps: {
        sell: 'Nearly all your money is in IVL. Sell {{qty}} shares to make room for others.',
        spread:
          'Hold eight shares from different sectors, about ฿120,000 of each. You have {{shares}} of 8. How about {{symbol}}?',
        storm: 'Hold on tight. A bad week is starting.',
      },
      points: {
        held: 'Shares held before the crash: {{shares}}. Sectors: {{sectors}}. The largest was {{part}} of your portfolio.',
        spread: 'No single company could sink you.',
        inCash:
          'You were mostly in cash. That works when you know that a crash is coming, and you never do.',
        lopsided: 'With more than a quarter in one company, its bad news was yours.',
        few: 'Aim for eight shares in at least four sectors, since shares of one sector fall together.',
        fell: 'IVL fell with the market, then on bad news of its own: {{fall}} in all.',
        lost: 'Your portfolio fell {{lost}}.',
      },
      moral:
        'Spreading out does not stop a crash from hurting. It stops one company’s bad news from ruining you.',
    },
    th: {
      title: 'หุ้นตัวเดียวหรือแปดตัว',
      goal: 'กระจายพอร์ตก่อนตลาดร่วงหนัก',
      steps: {
        sell: 'เงินเกือบทั้งหมดของคุณอยู่ใน IVL ขาย {{qty}} หุ้นเพื่อแบ่งไปซื้อตัวอื่น',
        spread:
          'ถือหุ้นแปดตัวจากต่างหมวดธุรกิจ ตัวละราว ฿120,000 ตอนนี้มี {{shares}} จาก 8 ตัว ลอง {{symbol}} ไหม',
        storm: 'เตรียมใจไว้ สัปดาห์นี้ตลาดจะร่วงหนัก',
      },
      points: {
        held: 'ก่อนตลาดร่วง คุณถือหุ้น {{shares}} ตัว ใน {{sectors}} หมวด ตัวใหญ่สุดคิดเป็น {{part}} ของพอร์ต',
        spread: 'หุ้นตัวเดียวจึงทำพอร์ตของคุณพังไม่ได้',
        inCash: 'คุณถือเงินสดเป็นส่วนใหญ่ วิธีนี้ใช้ได้เมื่อรู้ว่าตลาดจะร่วง ซึ่งไม่มีใครรู้',
        lopsided: 'เมื่อถือบริษัทเดียวเกินหนึ่งในสี่ของพอร์ต ข่าวร้ายของบริษัทก็เป็นข่าวร้ายของคุณ',
        few: 'ควรถือแปดตัวในอย่างน้อยสี่หมวด เพราะหุ้นหมวดเดียวกันมักลงพร้อมกัน',
        fell: 'IVL ลงตามตลาด แล้วยังเจอข่าวร้ายของตัวเอง รวมลงไป {{fall}}',
        lost: 'พอร์ตของคุณลดลง {{lost}}',
      },
      moral: 'การกระจายพอร์ตไม่ได้ทำให้รอดจากตลาดร่วง แต่กันไม่ให้ข่าวร้ายของบริษัทเดียวทำพอร์ตพัง',
    },
  },
};
