import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import mongoose from 'mongoose';
import { calendarFor, MINUTE } from '../../../rules/calendar.js';
import { createPriceSource } from '../../../rules/market/priceSource.js';
import { packMarket, unpackMarket } from './packedMarket.js';

const { BSON } = mongoose.mongo;
const AT = new Date('2027-01-11T04:10:30Z');
const restored = (state) => unpackMarket(BSON.deserialize(BSON.serialize(packMarket(state))));

function open(hours) {
  const calendar = calendarFor(hours);
  const source = createPriceSource({ mode: 'live', calendar });
  const { state } = source.create({ seed: 'restart', at: AT, days: 20, intradayDays: 0 });
  return { calendar, source, state };
}

for (const hours of ['always', 'set']) {
  test(`a stored state carries on exactly as it would have, with ${hours} hours`, () => {
    const { calendar, source, state } = open(hours);
    let [running, restarted] = [state, state];
    function both(change) {
      [running, restarted] = [change(running), change(restored(restarted))];
      assert.deepEqual(restarted, running);
    }
    let dayEnd = calendar.dayEnd(AT);
    for (let step = 1; step <= 200; step += 1) {
      const at = new Date(+AT + step * 13 * MINUTE);
      if (at >= dayEnd) both((market) => source.roll(market, dayEnd));
      dayEnd = calendar.dayEnd(at);
      if (calendar.isOpen(at)) both((market) => source.tick(market, at, { step: 13 * MINUTE }));
    }
    assert.ok(running.newsCount > state.newsCount);
  });
}

test('an ordinary tick changes under 5 kB of the document', () => {
  const { source, state } = open('always');
  const before = packMarket(state);
  const after = Object.entries(packMarket(source.tick(state, new Date(+AT + 1000))));
  const changed = after.filter(([field, value]) => !isDeepStrictEqual(value, before[field]));
  assert.ok(BSON.calculateObjectSize(Object.fromEntries(changed)) < 5000);
});
