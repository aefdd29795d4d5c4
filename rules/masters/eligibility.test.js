import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../calendar.js';
import { isMaster, masterProgress, masterSince } from './eligibility.js';

const resetAt = new Date('2027-01-11T03:00:00Z');
const after = (milliseconds) => new Date(+resetAt + milliseconds);
const portfolio = (changes) => ({
  resetAt,
  optedIn: true,
  suspended: false,
  stats: { closingTrades: 20 },
  ...changes,
});

for (const [name, changes, age, expected] of [
  ['30 days and 20 closing trades make a Master', {}, 30 * DAY, true],
  ['a millisecond short of 30 days does not', {}, 30 * DAY - 1, false],
  ['19 closing trades do not', { stats: { closingTrades: 19 } }, 90 * DAY, false],
  ['nobody is a Master without opting in', { optedIn: false }, 90 * DAY, false],
  ['a suspended user is no Master', { suspended: true }, 90 * DAY, false],
]) {
  test(name, () => assert.equal(isMaster(portfolio(changes), after(age)), expected));
}

test('progress counts whole days and closing trades', () => {
  const early = portfolio({ stats: { closingTrades: 7 } });
  assert.deepEqual(masterProgress({ portfolio: early, now: after(12.9 * DAY) }), {
    isMaster: false,
    masterSince: null,
    optedIn: true,
    eligible: false,
    days: 12,
    requiredDays: 30,
    closingTrades: 7,
    requiredClosingTrades: 20,
  });
});

test('someone is a Master since the last condition was met', () => {
  const since = (optedInOn, qualifiedOn) => {
    const times = { optedInAt: after(optedInOn * DAY), qualifiedAt: after(qualifiedOn * DAY) };
    return (masterSince(portfolio(times), after(90 * DAY)) - resetAt) / DAY;
  };
  assert.deepEqual([since(1, 2), since(40, 2), since(40, 50)], [30, 40, 50]);
});
