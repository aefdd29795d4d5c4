// A style is the whole of a simulated Master:
//   score(sight, symbol)   rates a share, or gives null to leave it; the bot buys the highest
//   picks(ticker)          narrows the shares that it looks at
//   slots, invested        how many shares it holds, with how much of its NAV
//   entry                  how it buys (entries.js); at market unless given
//   stopLoss, takeProfit   an exit attached to each buy, as a fraction of the price
//   holdDays, leaves       when it sells besides: after so long, or when `leaves` gives a reason
//   pieces, piecesAShare   in place of slots, for one that buys or sells a piece on every turn
//   mistake                the classic mistake that it is there to show

import { onABreakout } from './entries.js';
import { READER_STYLES } from './readerStyles.js';
import { LOOKBACK_DAYS } from './sight.js';

const riseOver = (days) => (sight, symbol) => sight.change(symbol, days);
const fallOver = (days) => (sight, symbol) => -sight.change(symbol, days);
const inSector = (word) => (ticker) => ticker.sectorEn.includes(word);

// These go by prices alone, which foretell little.
const CHART_STYLES = {
  momentum: {
    names: { en: 'Momentum Bot', th: 'บอทโมเมนตัม' },
    score: riseOver(40),
    slots: 5,
    invested: 0.9,
    holdDays: 14,
    stopLoss: 0.08,
  },
  breakout: {
    names: { en: 'Breakout Bot', th: 'บอทเบรกเอาต์' },
    score: (sight, symbol) => sight.prices[symbol] / sight.high(symbol, 20),
    entry: onABreakout,
    slots: 4,
    invested: 0.85,
    holdDays: 10,
    stopLoss: 0.04,
  },
  dips: {
    names: { en: 'Dip Buyer Bot', th: 'บอทช้อนหุ้น' },
    score: fallOver(3),
    slots: 6,
    invested: 0.7,
    holdDays: 7,
    takeProfit: 0.04,
  },
  steady: {
    names: { en: 'Steady Bot', th: 'บอทสายนิ่ง' },
    score: (sight, symbol) => -sight.swing(symbol, 30),
    slots: 10,
    invested: 0.5,
    holdDays: 20,
  },
  banks: {
    names: { en: 'Bank Rotation Bot', th: 'บอทหุ้นธนาคาร' },
    picks: inSector('Bank'),
    score: riseOver(10),
    slots: 3,
    invested: 0.8,
    holdDays: 9,
  },
  energy: {
    names: { en: 'Energy Bot', th: 'บอทหุ้นพลังงาน' },
    picks: inSector('Energy'),
    score: riseOver(20),
    slots: 3,
    invested: 0.85,
    holdDays: 10,
    stopLoss: 0.07,
  },
  lowPrice: {
    names: { en: 'Low Price Bot', th: 'บอทหุ้นราคาต่ำ' },
    picks: (ticker) => ticker.price < 15,
    score: fallOver(10),
    slots: 3,
    invested: 0.9,
    holdDays: 10,
    takeProfit: 0.1,
  },
  bargains: {
    names: { en: 'Bargain Bot', th: 'บอทล่าของถูก' },
    score: fallOver(LOOKBACK_DAYS),
    slots: 8,
    invested: 0.8,
    holdDays: 24,
    takeProfit: 0.12,
  },
  cautious: {
    names: { en: 'Cautious Bot', th: 'บอทระวังตัว' },
    score: riseOver(LOOKBACK_DAYS),
    slots: 6,
    invested: 0.3,
    holdDays: 15,
    stopLoss: 0.04,
  },
};

const freshStory = ([story], isGood, days) =>
  story?.good === isGood && story.age <= days ? -story.age : null;

const MISTAKEN_STYLES = {
  rumours: {
    names: { en: 'Rumour Chaser Bot', th: 'บอทไล่ข่าวลือ' },
    mistake: 'rumours',
    score: (sight, symbol) => freshStory(sight.rumours(symbol), true, 2),
    slots: 4,
    invested: 0.9,
    holdDays: 8,
  },
  fallingKnife: {
    names: { en: 'Falling Knife Bot', th: 'บอทรับมีด' },
    mistake: 'badNews',
    score: (sight, symbol) => freshStory(sight.confirmed(symbol), false, 5),
    slots: 6,
    invested: 0.9,
    holdDays: 25,
  },
  smallWins: {
    names: { en: 'Small Wins Bot', th: 'บอทขายหมู' },
    mistake: 'holdingLosers',
    score: (sight, symbol) => sight.swing(symbol, 10),
    slots: 8,
    invested: 0.9,
    holdDays: 35,
    takeProfit: 0.015,
  },
  allIn: {
    names: { en: 'All-In Bot', th: 'บอททุ่มหมดตัว' },
    mistake: 'oneShare',
    score: riseOver(15),
    slots: 1,
    invested: 0.9,
    holdDays: 3,
  },
  dayTrader: {
    names: { en: 'Day Trader Bot', th: 'บอทเดย์เทรด' },
    mistake: 'overtrading',
    score: riseOver(2),
    pieces: 10,
    piecesAShare: 2,
    invested: 0.9,
    whySold: 'weakest',
  },
};

export const STYLES = { ...READER_STYLES, ...CHART_STYLES, ...MISTAKEN_STYLES };

/** The styles that do nothing without news. */
export const NEWS_STYLES = [...Object.keys(READER_STYLES), 'rumours', 'fallingKnife'];
