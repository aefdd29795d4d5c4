import { toBaht } from '../../../rules/money.js';
import {
  atMarket,
  baht,
  exitFor,
  fillsOf,
  HUSH,
  near,
  percent,
  price,
  stopPriceOf,
  stopsOf,
} from '../teaching.js';

const [REPORTING, PAYING] = ['SCGP', 'TISCO'];
const DIVIDEND = 600;
const KEPT = 6000;
const BEARABLE_PART = 0.25;
const BAD_RESULTS = 0.1;

const staked = ({ held, prices }) => (held[REPORTING] ?? 0) * prices[REPORTING];
const partOf = (situation) => staked(situation) / situation.nav;
const exPriceOf = ({ prices }) => prices[PAYING] - DIVIDEND;
const lowerStopOf = (situation) => near(exPriceOf(situation), -3);

const stopInTheWay = (situation) =>
  stopsOf(situation, PAYING).find((order) => stopPriceOf(order, situation) >= exPriceOf(situation));

export default {
  id: 'results-and-xd',
  icon: 'calendar-star',
  minutes: 3,
  days: 3,
  tickMinutes: 5,
  climate: HUSH,
  holdings: { [REPORTING]: 20_000, [PAYING]: 1000 },
  prepare: ({ prices }) => exitFor(PAYING, 1000, { stopLoss: toBaht(near(prices[PAYING], -3)) }),
  events: [
    { at: [2, '10:00'], news: [{ kind: 'results', symbol: REPORTING, movePct: 4 }] },
    { at: [3, '10:00'], dividends: [{ symbol: PAYING, perShare: DIVIDEND }] },
  ],
  steps: [
    {
      id: 'trim',
      screen: ['TickerDetail', { symbol: REPORTING }],
      spots: ['ticker-sell', 'ticket-qty', 'ticket-send'],
      figures: (now) => ({ part: percent(partOf(now), 0) }),
      answer: ({ held }) => atMarket('sell', REPORTING, held[REPORTING] - KEPT),
      done: (now) => partOf(now) <= BEARABLE_PART,
    },
    {
      id: 'results',
      screen: ['TickerDetail', { symbol: REPORTING }],
      speed: 'dayIn5',
      until: [2, '11:00'],
    },
    { id: 'beat' },
    {
      id: 'move',
      screen: ['TickerDetail', { symbol: PAYING }],
      spots: ['ticket-stopLoss', 'ticket-send'],
      figures: (now) => ({ stop: price(lowerStopOf(now)) }),
      answer: (now) => ({
        method: 'patch',
        url: `/orders/${stopInTheWay(now)._id}`,
        data: { stopLoss: toBaht(lowerStopOf(now)) },
      }),
      done: (now) => !stopInTheWay(now),
    },
    {
      id: 'xd',
      screen: ['TickerDetail', { symbol: PAYING }],
      speed: 'dayIn5',
      until: [3, '14:00'],
    },
  ],

  debrief({ after: { trim, move }, end }) {
    const trimmed = partOf(trim) <= BEARABLE_PART;
    const tripped = stopInTheWay(move);
    const sale = tripped && fillsOf(end, 'sell').find(({ orderId }) => orderId === tripped._id);
    const risk = { part: percent(partOf(trim), 0), risk: baht(staked(trim) * BAD_RESULTS) };
    return {
      passed: trimmed && !tripped,
      points: [
        [trimmed ? 'trimmed' : 'gambled', risk],
        sale && ['tripped', { sold: price(sale.price) }],
        !tripped && end.held[PAYING] && ['kept'],
        end.dividends > 0 && ['paid', { paid: baht(end.dividends) }],
      ],
    };
  },

  texts: {
    en: {
      title: 'Results day and XD day',
      goal: 'Get ready for two dates that you can see coming.',
      steps: {
        trim: 'SCGP reports tomorrow, and could jump either way. It is {{part}} of your portfolio. Sell it down to a quarter or less.',
        trimTicket: 'Keeping 6,000 shares is about right.',
        results: 'The results come out at tomorrow’s opening…',
        beat: 'Better than expected, this time. Nobody could have known: the date is public, the outcome is not.',
        move: 'TISCO goes XD tomorrow: it pays ฿6 a share and opens ฿6 lower, under your stop. Edit the stop down to {{stop}}.',
        moveTicket: 'Change the stop to {{stop}}, then tap “$t(ticket.send.edit)”.',
        xd: 'Watch the price at the opening.',
      },
      points: {
        trimmed:
          'You met the results with {{part}} in SCGP, where a 10% fall would have cost {{risk}}. Holding on paid more this time, but that was luck.',
        gambled:
          'You met the results with {{part}} in SCGP. They were good, but that was luck: a 10% fall would have cost {{risk}}.',
        tripped:
          'The XD drop set off your stop and sold TISCO at {{sold}}, though nothing had gone wrong.',
        kept: 'No stop was in the way of the XD drop, so you still hold TISCO.',
        paid: 'You were paid {{paid}} in dividends, and the price fell by as much.',
      },
      moral:
        'Check the calendar. Results are a coin toss, so size for them. A dividend is not free money, and its drop can set off a stop.',
    },
    th: {
      title: 'ผลประกอบการและวัน XD',
      goal: 'เตรียมตัวรับสองวันสำคัญที่รู้ล่วงหน้าได้',
      steps: {
        trim: 'พรุ่งนี้ SCGP ประกาศผลประกอบการ ราคาอาจพุ่งหรือร่วงก็ได้ คุณถืออยู่ {{part}} ของพอร์ต ขายให้เหลือไม่เกินหนึ่งในสี่',
        trimTicket: 'เหลือไว้ราว 6,000 หุ้นกำลังดี',
        results: 'ผลประกอบการจะออกตอนเปิดตลาดพรุ่งนี้…',
        beat: 'ครั้งนี้ออกมาดีกว่าคาด แต่ไม่มีใครรู้ล่วงหน้า ทุกคนรู้แค่วันประกาศ ไม่รู้ผล',
        move: 'พรุ่งนี้ TISCO ขึ้น XD จ่ายปันผลหุ้นละ ฿6 ราคาจะเปิดต่ำลง ฿6 จนชนจุดตัดขาดทุนของคุณ แก้ลงมาที่ {{stop}}',
        moveTicket: 'แก้จุดตัดขาดทุนเป็น {{stop}} แล้วแตะ “$t(ticket.send.edit)”',
        xd: 'จับตาดูราคาตอนเปิดตลาด',
      },
      points: {
        trimmed:
          'คุณถือ SCGP {{part}} ของพอร์ตในวันประกาศ ถ้าร่วง 10% จะเสีย {{risk}} ครั้งนี้ถือไว้ทั้งหมดได้มากกว่า แต่นั่นเป็นแค่ดวง',
        gambled:
          'คุณถือ SCGP ถึง {{part}} ของพอร์ตในวันประกาศ ผลออกมาดีเพราะดวงช่วย ถ้าร่วง 10% จะเสียถึง {{risk}}',
        tripped: 'ราคาที่ลดลงในวัน XD ชนจุดตัดขาดทุน TISCO จึงถูกขายที่ {{sold}} ทั้งที่ไม่มีอะไรผิดปกติ',
        kept: 'ราคาที่ลดลงในวัน XD ไม่ชนจุดตัดขาดทุน คุณจึงยังถือ TISCO อยู่',
        paid: 'คุณได้ปันผล {{paid}} และราคาหุ้นก็ลดลงเท่ากัน',
      },
      moral: 'ดูปฏิทินเสมอ ผลประกอบการเดาไม่ได้จึงควรถือแต่พอดี ปันผลไม่ใช่เงินฟรี และราคาที่ลดลงอาจชนจุดตัดขาดทุน',
    },
  },
};
