import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calendarFor } from '../calendar.js';
import { createDesk } from '../desk/desk.js';
import { openPortfolio } from '../desk/portfolio.js';
import { openStrategy, reviseStrategy } from './lifecycle.js';
import { runStrategy } from './running.js';

function withLastingBuySignal(cash) {
  let count = 0;
  const now = new Date('2027-01-11T03:00:00Z');
  const portfolio = openPortfolio('ann', now, cash);
  const desk = createDesk({
    portfolios: [portfolio],
    now,
    calendar: calendarFor('always'),
    quoteOf: (symbol) => ({ symbol, last: 40_00, prevClose: 40_00, volume: 0 }),
    newId: () => `id${(count += 1)}`,
  });
  let strategy = openStrategy({ id: 'robot', ownerId: 'ann', owned: 0, now });
  const revise = (request) => (strategy = reviseStrategy(desk, strategy, request));
  revise({ name: 'Robot', kind: 'ai', symbols: ['PTT'], threshold: 0.5, maxPositionThb: 8000_00 });

  function run() {
    const reading = { signals: { PTT: 'buy' }, candleAt: new Date((count += 1)) };
    Object.assign(strategy, runStrategy(desk, strategy, reading));
    return strategy.lastOutcomes.map(({ qty, skipped }) => qty ?? skipped).join();
  }
  return { portfolio, revise, run, fill: () => desk.fillAll(desk.unfilledOf('ann')) };
}

test('a signal is tried again until an order for it fills', () => {
  const { portfolio, run, fill } = withLastingBuySignal(100_00);
  assert.deepEqual([run(), run()], ['noCash', 'noCash']);
  portfolio.cash = 100_000_00;
  assert.deepEqual([run(), run()], ['200', '200']);
  fill();
  assert.equal(run(), '');
  assert.equal(portfolio.positions[0].qty, 200);
});

test('new terms, or off and on, act on a used signal again, and a new name does not', () => {
  const { revise, run, fill } = withLastingBuySignal(100_000_00);
  run();
  fill();
  revise({ name: 'Other' });
  assert.equal(run(), '');
  revise({ maxPositionThb: 12_000_00 });
  assert.equal(run(), '100');
  fill();
  revise({ enabled: false });
  revise({ enabled: true });
  assert.equal(run(), 'positionFull');
});
