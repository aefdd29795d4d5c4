// A small run of scripts/studyMarket.js, with room for the luck of so few markets.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outsideRealRanges, statisticsOf } from '../../scripts/marketStudy/realism.js';
import { afterBreakouts, explainedMoves, recordOf } from '../../scripts/marketStudy/record.js';
import { PRICE_RULES, quarterlyLeads, TRADERS } from '../../scripts/marketStudy/slowTraders.js';
import { mean } from '../lists.js';
import { ratiosOf } from './companies.js';

const decades = ['decade one', 'decade two'].map((seed) => recordOf(3650, { seed }));
const shares = decades.flatMap((record) => record.shares);
const leadsOf = (trader) => decades.flatMap((record) => quarterlyLeads(trader, record));

function assertBetween(value, low, high) {
  assert.ok(value >= low && value <= high, `${value} is not from ${low} to ${high}`);
}

test('500 days pass for Thai shares by all nine statistics', () => {
  const candles = decades[0].shares.map((share) => share.candles.slice(0, 500));
  assert.deepEqual(outsideRealRanges(statisticsOf(candles)), []);
});

test('there are three items a day, and two thirds of big moves have one', () => {
  assertBetween(decades[0].news.length / 3650, 3, 5);
  assertBetween(mean(decades.flatMap(explainedMoves)), 2 / 3, 1);
});

test('a reader of good news leads the index, but often trails it', () => {
  const leads = leadsOf(TRADERS['Reads good news']);
  assertBetween(mean(leads), 0.03, 0.06);
  assertBetween(mean(leads.map((lead) => Number(lead < 0))), 0.15, 0.4);
});

test('chasing rumours and capturing dividends lose', () => {
  assertBetween(mean(leadsOf(TRADERS['Chases rumours'])), -1, -0.03);
  assertBetween(mean(leadsOf(TRADERS['Captures dividends'])), -1, -0.03);
});

test('knowing the formula earns under 15% a quarter, and reading only prices under 6%', () => {
  assertBetween(mean(leadsOf(TRADERS['Knows the formula, 1 share'])), 0.06, 0.15);
  for (const rule of Object.values(PRICE_RULES)) assertBetween(mean(leadsOf(rule)), -1, 0.06);
});

test('a breakout on heavy volume beats one without', () => {
  const after = (heavy) => mean(decades.flatMap((record) => afterBreakouts(record, { heavy })));
  assertBetween(after(true) - after(false), 0.003, 0.02);
});

test('after ten years, prices, P/Es and yields are plausible', () => {
  const strayed = shares.filter(
    ({ close, listPrice }) => close.at(-1) < listPrice / 5 || close.at(-1) > listPrice * 6,
  );
  assertBetween(strayed.length, 0, 5);
  for (const { company, close } of shares) {
    const { pe, dividendYieldPct } = ratiosOf(company, close.at(-1));
    assertBetween(pe, 3, 150);
    assertBetween(dividendYieldPct, 0.05, 18);
  }
});
