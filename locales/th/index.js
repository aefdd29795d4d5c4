import { mergeTexts } from '../mergeTexts.js';
import common from './common.js';
import accounts from './accounts.js';
import kit from './kit.js';
import shell from './shell.js';
import engine from './engine.js';
import home from './home.js';
import chart from './chart.js';
import market from './market.js';
import news from './news.js';
import trading from './trading.js';
import orders from './orders.js';
import performance from './performance.js';
import ticket from './ticket.js';
import copying from './copying.js';
import bots from './bots.js';
import follows from './follows.js';
import masters from './masters.js';
import tournaments from './tournaments.js';
import practice from './practice.js';
import admin from './admin.js';
import strategies from './strategies.js';

export default mergeTexts([
  common,
  accounts,
  kit,
  shell,
  engine,
  home,
  chart,
  market,
  news,
  trading,
  orders,
  performance,
  ticket,
  copying,
  follows,
  masters,
  bots,
  tournaments,
  practice,
  admin,
  strategies,
]);
