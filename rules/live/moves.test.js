import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyMove, moveBetween } from './moves.js';

const amount = fc.oneof(
  fc.constant(500),
  fc.nat(30).map((lots) => lots * 100),
  fc.nat(1e9),
);
const row = fc.record({ last: amount, high: amount, volume: amount, bidVol: amount });

function boardAt(seconds, [index, ...quotes], market = {}) {
  const at = new Date(seconds * 1000).toISOString();
  return {
    quotes: quotes.map((quote, place) => ({ symbol: `S${place}`, prevClose: 1, at, ...quote })),
    index,
    market: { open: true, at, now: new Date(seconds * 1000 + 7).toISOString(), ...market },
  };
}

test('a move gives exactly the next board', () => {
  const rows = fc.array(row, { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(rows, rows, fc.boolean(), (first, second, open) => {
      const [before, after] = [boardAt(1, first), boardAt(2, second, { open })];
      const move = JSON.parse(JSON.stringify(moveBetween(before, after)));
      assert.deepEqual(applyMove(before, move), JSON.parse(JSON.stringify(after)));
    }),
    { seed: 18 },
  );
});

test('what a move cannot say needs a whole board', () => {
  const before = boardAt(1, [{ last: 1 }, { last: 1, volume: 0 }]);
  for (const quote of [{ prevClose: 2 }, { volume: 2 ** 40 + 1 }, { lastSession: { low: 1 } }]) {
    const after = boardAt(2, [{ last: 1 }, { last: 1, volume: 0, ...quote }]);
    assert.equal(moveBetween(before, after), null);
  }
});
