import { MINIMUM_FEE } from '../../../rules/fees.js';
import { sumOf } from '../../../rules/lists.js';
import { atMarket, baht, count, fillsOf, HUSH, percent, trending } from '../teaching.js';

const symbol = 'CPALL';
const share = ['TickerDetail', { symbol }];
const grossOf = (fill) => fill.qty * fill.price;
const feeFigures = (fill) => ({
  gross: baht(grossOf(fill)),
  fee: baht(fill.fee),
  part: percent(fill.fee / grossOf(fill), 2),
});
const isLarge = ({ fee }) => fee > MINIMUM_FEE;
const bought = (now, before) => fillsOf(now, 'buy').length > fillsOf(before, 'buy').length;

export default {
  id: 'first-trade',
  icon: 'cart-outline',
  minutes: 2,
  days: 2,
  tickMinutes: 2,
  climate: HUSH,
  events: [
    { at: [1, '10:30'], climate: trending({ [symbol]: 2 }) },
    { at: [1, '16:00'], climate: trending({}) },
  ],
  steps: [
    {
      id: 'small',
      screen: share,
      spots: ['ticker-buy', 'ticket-fee', 'ticket-send'],
      answer: () => atMarket('buy', symbol, 100),
      done: bought,
    },
    {
      id: 'fee',
      when: (now) => now.fills.length > 0,
      figures: (now) => feeFigures(now.fills[0]),
    },
    {
      id: 'large',
      screen: share,
      spots: ['ticker-buy', 'ticket-qty', 'ticket-fee'],
      answer: () => atMarket('buy', symbol, 2000),
      done: bought,
    },
    { id: 'watch', screen: share, speed: 'dayIn15', until: [1, '15:30'] },
    {
      id: 'sell',
      screen: share,
      spots: ['ticker-sell', 'ticket-qty', 'ticket-send'],
      figures: ({ held }) => ({ qty: count(held[symbol]) }),
      answer: ({ held }) => atMarket('sell', symbol, held[symbol]),
      done: ({ held }) => !held[symbol],
    },
  ],

  debrief({ end, gains }) {
    if (end.fills.length === 0) return { passed: false, points: [['none']] };
    const fees = sumOf(end.fills, ({ fee }) => fee);
    const [small, large] = [end.fills.find((fill) => !isLarge(fill)), end.fills.find(isLarge)];
    const sold = fillsOf(end, 'sell').length > 0;
    const moved = gains.you + fees;
    return {
      passed: Boolean(large) && sold,
      points: [
        [moved > 0 ? 'made' : 'lost', { moved: baht(moved), fees: baht(fees) }],
        small && ['small', feeFigures(small)],
        large ? ['large', feeFigures(large)] : ['onlySmall'],
        !sold && ['unsold'],
      ],
    };
  },

  texts: {
    en: {
      title: 'Your first trade',
      goal: 'Buy, sell, and see what the fee takes.',
      steps: {
        small: 'Shares come in lots of 100. Tap “$t(common.buy)” to buy one lot of CPALL.',
        smallTicket: 'Find the fee below, then tap “$t(ticket.send.buy)”.',
        fee: 'You own shares! The fee was {{fee}} on {{gross}}, so you start {{part}} down. No fee is less than ฿50.',
        large: 'Now buy 2,000 more, and compare the fee.',
        largeTicket:
          'Set “$t(ticket.fields.qty)” to 2,000. Twenty times the shares, and the fee hardly grows.',
        watch: 'Here goes the rest of the day. Watch the price.',
        sell: 'Time to cash in. Sell all {{qty}} shares.',
      },
      points: {
        none: 'You made no trade, so you paid no fee and gained nothing.',
        made: 'The price made you {{moved}}, and fees took {{fees}}.',
        lost: 'The price cost you {{moved}}, and fees another {{fees}}.',
        small: 'On your {{gross}} order the {{fee}} fee was {{part}}. Selling costs as much again.',
        large: 'On your {{gross}} order the {{fee}} fee was only {{part}}.',
        onlySmall: 'Every order of yours paid the minimum fee. Try one above ฿32,000.',
        unsold: 'You did not sell, so one more fee is still to come.',
      },
      moral:
        'Under about ฿32,000 an order pays the ฿50 minimum. Trade less often, in larger amounts.',
    },
    th: {
      title: 'เทรดครั้งแรก',
      goal: 'ลองซื้อ ลองขาย แล้วดูว่าค่าธรรมเนียมกินไปเท่าไร',
      steps: {
        small: 'หุ้นซื้อขายกันทีละ 100 หุ้น แตะ “$t(common.buy)” เพื่อซื้อ CPALL 100 หุ้น',
        smallTicket: 'ดูค่าธรรมเนียมด้านล่าง แล้วแตะ “$t(ticket.send.buy)”',
        fee: 'คุณมีหุ้นแล้ว! ซื้อ {{gross}} เสียค่าธรรมเนียม {{fee}} จึงติดลบ {{part}} ตั้งแต่เริ่ม ค่าธรรมเนียมขั้นต่ำคือ ฿50',
        large: 'คราวนี้ซื้อเพิ่ม 2,000 หุ้น แล้วเทียบค่าธรรมเนียมดู',
        largeTicket:
          'ใส่ “$t(ticket.fields.qty)” เป็น 2,000 ซื้อมากกว่าเดิม 20 เท่า แต่ค่าธรรมเนียมเพิ่มนิดเดียว',
        watch: 'เร่งเวลาไปจนเกือบปิดตลาด จับตาดูราคาไว้',
        sell: 'ได้เวลาขายแล้ว ขายให้หมดทั้ง {{qty}} หุ้น',
      },
      points: {
        none: 'คุณยังไม่ได้เทรด จึงไม่เสียค่าธรรมเนียมและไม่มีกำไร',
        made: 'คุณได้กำไรจากราคา {{moved}} และเสียค่าธรรมเนียม {{fees}}',
        lost: 'คุณขาดทุนจากราคา {{moved}} และเสียค่าธรรมเนียมอีก {{fees}}',
        small: 'คำสั่ง {{gross}} เสียค่าธรรมเนียม {{fee}} หรือ {{part}} และตอนขายต้องเสียอีกเท่ากัน',
        large: 'คำสั่ง {{gross}} เสียค่าธรรมเนียม {{fee}} หรือเพียง {{part}}',
        onlySmall: 'ทุกคำสั่งของคุณเสียค่าธรรมเนียมขั้นต่ำ ลองส่งคำสั่งที่เกิน ฿32,000 ดู',
        unsold: 'คุณยังไม่ได้ขาย จึงยังมีค่าธรรมเนียมรออยู่อีกหนึ่งครั้ง',
      },
      moral: 'คำสั่งที่ต่ำกว่าราว ฿32,000 ต้องจ่ายขั้นต่ำ ฿50 เทรดให้น้อยครั้งแต่ก้อนใหญ่ขึ้นจะคุ้มกว่า',
    },
  },
};
