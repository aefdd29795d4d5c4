import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LENGTHS, MOODS, newRoomCode, readRoomCode } from './roomCode.js';

const markets = fc
  .record({
    mood: fc.constantFrom(...Object.values(MOODS)),
    length: fc.constantFrom(...Object.values(LENGTHS)),
    draws: fc.array(fc.nat(999), { minLength: 4, maxLength: 4 }),
  })
  .map(({ draws: [...draws], ...market }) => ({
    ...market,
    code: newRoomCode(market, () => draws.pop() / 1000),
  }));

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 });

test('a code is read however it is typed or pasted', () =>
  holds(markets, (market) => {
    const { code } = market;
    for (const typed of [
      code,
      ` ${code.toLowerCase()}\n`,
      code.replace('-', ''),
      code.replace('-', ' – '),
      `\u200b${code.replaceAll('0', 'o').replaceAll('1', 'l')}`,
      code.replace(/\d/g, (digit) => '๐๑๒๓๔๕๖๗๘๙'[digit]),
      `Can you beat it?\nhttps://example.com/practice/${code}/ticker/PTT?from=line`,
    ]) {
      assert.deepEqual(readRoomCode(typed), market, typed);
    }
  }));

test('one wrong character, or two that changed places, never opens another market', () =>
  holds(
    markets,
    fc.nat(6),
    fc.constantFrom(...'0123456789ABCDEFGHJKMNPQRSTVWXY'),
    (market, at, char) => {
      const chars = [...market.code.replace('-', '')];
      const next = Math.min(at + 1, 6);
      for (const slip of [
        chars.with(at, char),
        chars.with(at, chars[next]).with(next, chars[at]),
      ]) {
        if (slip.join() !== chars.join()) assert.equal(readRoomCode(slip.join('')), null);
      }
    },
  ));

test('what is no code is refused', () => {
  for (const typed of ['', 'stop-loss', 'ห้องซ้อม', 'RM-', '__proto__']) {
    assert.equal(readRoomCode(typed), null);
  }
});
