import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../calendar.js';
import { toSatang } from '../money.js';
import { periodAround, periodEnd } from './periods.js';
import { rankEntrants } from './ranking.js';
import { checkJoinable, planTournament, reviseTournament } from './schedule.js';
import { openTally, scoreOf, tallyReset, tallyTrade } from './scoring.js';

const inBangkok = (text) => new Date(`${text}+07:00`);
const now = inBangkok('2027-01-13T10:00');
const later = (days) => new Date(+now + days * DAY);
const week = (metric) => ({ metric, ...periodAround('weekly', now) });

test('periods follow the Bangkok calendar, and weeks begin on Monday', () => {
  for (const [period, at, start, end] of [
    ['daily', '2027-01-13T00:30', '2027-01-13', '2027-01-14'],
    ['weekly', '2027-01-17T23:59', '2027-01-11', '2027-01-18'],
    ['weekly', '2027-01-18T00:00', '2027-01-18', '2027-01-25'],
    ['monthly', '2028-02-01T06:00', '2028-02-01', '2028-03-01'],
    ['yearly', '2027-01-01T00:00', '2027-01-01', '2028-01-01'],
  ]) {
    assert.deepEqual(periodAround(period, inBangkok(at)), {
      startAt: inBangkok(`${start}T00:00`),
      endAt: inBangkok(`${end}T00:00`),
    });
  }
  assert.deepEqual(
    periodEnd('monthly', inBangkok('2027-01-31T02:00')),
    inBangkok('2027-02-28T02:00'),
  );
});

test('a plan takes missing times from its period and refuses an impossible window', () => {
  assert.equal(planTournament({ period: 'weekly' }, now).status, 'active');
  assert.deepEqual(planTournament({ period: 'daily', startAt: later(1) }, now), {
    period: 'daily',
    startAt: later(1),
    endAt: later(2),
    status: 'upcoming',
  });
  for (const [window, code] of [
    [{}, 'tournamentEndRequired'],
    [{ startAt: later(2), endAt: later(2) }, 'tournamentEndBeforeStart'],
    [{ startAt: later(-2), endAt: now }, 'tournamentEndPassed'],
    [{ endAt: later(2000) }, 'tournamentTooLong'],
  ]) {
    assert.throws(() => planTournament({ period: 'custom', ...window }, now), { code });
  }
});

test('metric and start lock once a tournament is active, and everything once it ends', () => {
  const active = { ...week('nav'), period: 'weekly', status: 'active', entrants: 3 };
  const revise = (changes, at = now) => reviseTournament(active, changes, at);
  assert.throws(() => revise({ metric: 'winRate' }), { code: 'tournamentLocked', field: 'metric' });
  assert.throws(() => revise({ startAt: later(1) }), { field: 'startAt' });
  assert.throws(() => revise({ name: 'Late' }, active.endAt), { code: 'tournamentFrozen' });
  assert.deepEqual(
    revise({ metric: 'nav', startAt: active.startAt, endAt: later(9) }).endAt,
    later(9),
  );
  assert.deepEqual(revise({ name: 'Renamed' }).endAt, active.endAt);
});

test('an upcoming tournament moves whole, but not into the past once it has entrants', () => {
  const upcoming = { ...planTournament({ period: 'daily', startAt: later(1) }, now), entrants: 0 };
  assert.deepEqual(reviseTournament(upcoming, { startAt: later(3) }, now).endAt, later(4));
  const earlier = { startAt: later(-0.5) };
  assert.equal(reviseTournament(upcoming, earlier, now).status, 'active');
  assert.throws(() => reviseTournament({ ...upcoming, entrants: 1 }, earlier, now), {
    code: 'tournamentStartPassed',
  });
});

test('joining is open up to, not including, the end', () => {
  const tournament = { ...week('nav'), status: 'active' };
  checkJoinable(tournament, new Date(tournament.endAt - 1));
  assert.throws(() => checkJoinable(tournament, tournament.endAt), { code: 'tournamentEnded' });
});

test('the trade metrics count wins, fills and distinct stocks', () => {
  const tally = [
    { symbol: 'PTT', side: 'buy' },
    { symbol: 'AOT', side: 'buy' },
    ...[1, 500, 900, 0].map((realizedPnl) => ({ symbol: 'PTT', side: 'sell', realizedPnl })),
  ].reduce(tallyTrade, openTally(1));
  const twoMonths = { startAt: now, endAt: later(60) };
  assert.equal(scoreOf(week('winRate'), tally), 75);
  assert.equal(scoreOf(week('winRate'), openTally(1)), 0);
  assert.equal(scoreOf({ ...twoMonths, metric: 'tradesPerMonth' }, tally), 3);
  assert.equal(scoreOf({ ...twoMonths, metric: 'stocksPerMonth' }, tally), 1);
});

test('the NAV score is growth, so earlier wealth gives no lead', () => {
  const tally = openTally(toSatang(2_000_000));
  assert.equal(scoreOf(week('nav'), tally, toSatang(2_200_000)), 1_100_000);
  assert.equal(scoreOf(week('nav'), openTally(0), 0), 1_000_000);
});

test('a reset never changes the NAV score', () => {
  const nav = fc.integer({ min: toSatang(1000), max: toSatang(50_000_000) });
  fc.assert(
    fc.property(nav, nav, nav, (base, before, after) => {
      const tally = openTally(base);
      assert.equal(
        scoreOf(week('nav'), tallyReset(tally, before, after), after),
        scoreOf(week('nav'), tally, before),
      );
    }),
    { seed: 16 },
  );
});

test('ties go to the earlier joiner, and the idle come last without a rank', () => {
  const rows = rankEntrants([
    { joinOrder: 1, score: 99, qualifies: false },
    { joinOrder: 4, score: 50, qualifies: true },
    { joinOrder: 2, score: 50, qualifies: true },
    { joinOrder: 3, score: 60, qualifies: true },
  ]);
  assert.deepEqual(
    rows.map(({ joinOrder, rank }) => [joinOrder, rank]),
    [
      [3, 1],
      [2, 2],
      [4, 3],
      [1, null],
    ],
  );
  assert.ok(rows[3].place > rows[2].place);
});
