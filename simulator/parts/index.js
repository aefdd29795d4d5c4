// A part is one feature's share of the world. Every field is optional:
//   open(world)               returns the collections and helpers that it adds to the world
//   handlers                  { 'get /path': (world, call) => answer }
//   afterChange(world, desk)  after each `change`, before its journal is kept
//   dayEnd(world, day)        after expiries, before the closes are kept and the market rolls
//   beforeTick(world, at)     the clock has moved, and the prices not yet
//   afterTick(world, tick)    tick is { at, fills }; only while the market is open
// Parts are called in the order of this list. The stand-in adds those that a practice room lacks.

import accounts from './accounts.js';
import copying from './copying.js';
import market from './market.js';
import masters from './masters.js';
import priceAlerts from './priceAlerts.js';
import trading from './trading.js';

export default [market, accounts, trading, priceAlerts, copying, masters];
