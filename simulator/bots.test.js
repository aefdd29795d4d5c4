import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../rules/calendar.js';
import { addBots, runBots } from './bots.js';
import { step } from './clock.js';
import parts from './parts/index.js';
import { createWorld } from './world.js';

const worldOf = (seed) =>
  createWorld({
    parts,
    config: { marketHours: 'always', mode: 'live', seed, days: 70, intradayDays: 0 },
    translate: (locale, key) => key,
  });

test('no decision changes when the hidden state does', () => {
  function firstOrdersWith(hiddenSeed) {
    const world = worldOf('seen');
    addBots(world, { recordDays: -1 });
    const { hidden } = worldOf(hiddenSeed).market.state;
    const now = new Date(+world.market.now() + 8 * HOUR);
    world.market.state = { ...world.market.state, hidden, now, at: now };
    runBots(world);
    return world.orders;
  }
  const orders = firstOrdersWith('seen');
  assert.ok(new Set(orders.map(({ portfolioId }) => portfolioId)).size >= 23);
  assert.deepEqual(firstOrdersWith('another'), orders);
});

test('the two busy bots trade within any four hours', () => {
  const world = worldOf('evenings');
  const bots = addBots(world, { styles: ['busyReader', 'dayTrader'], recordDays: 20 });
  for (let evening = 0; evening < 12; evening += 1) {
    const before = world.trades.length;
    for (let tick = 0; tick < 16; tick += 1) {
      step(world, { at: new Date(+world.market.now() + HOUR / 4), step: HOUR / 4 });
    }
    const traders = new Set(world.trades.slice(before).map(({ portfolioId }) => portfolioId));
    assert.equal(traders.size, bots.length, `evening ${evening}`);
  }
});
