import { mergeTexts } from '../mergeTexts.js';
import firstScreen from './firstScreen.js';
import accounts from './accounts.js';
import engine from './engine.js';
import chart from './chart.js';
import market from './market.js';
import news from './news.js';
import trading from './trading.js';
import performance from './performance.js';
import ticket from './ticket.js';
import bots from './bots.js';
import alerts from './alerts.js';
import follows from './follows.js';
import masters from './masters.js';
import tournaments from './tournaments.js';
import practice from './practice.js';
import admin from './admin.js';
import strategies from './strategies.js';

export default mergeTexts([
  firstScreen,
  accounts,
  engine,
  chart,
  market,
  news,
  trading,
  performance,
  ticket,
  alerts,
  follows,
  masters,
  bots,
  tournaments,
  practice,
  admin,
  strategies,
]);
