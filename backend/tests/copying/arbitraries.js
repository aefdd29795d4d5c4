import fc from 'fast-check';
import { bodyOf } from '../support/index.js';

export const SYMBOLS = ['PTT', 'AOT'];

const sometimes = (value) => fc.option(value, { freq: 2 });
const protections = {
  budgetThb: sometimes(fc.constantFrom(20_000, 200_000)),
  maxPriceMovePct: sometimes(fc.constant(3)),
  lossLimitThb: fc.constantFrom(null, 500, 2000, 8000),
  sellOnLossLimit: fc.boolean(),
};

export const anySettings = fc.oneof(
  fc.record({
    mode: fc.constantFrom('auto', 'auto', 'auto', 'alert'),
    allocationPct: fc.integer({ min: 1, max: 100 }),
    perTradeCapThb: fc.constantFrom(3000, 30_000, 100_000, 1_000_000),
    keepOwnShares: fc.boolean(),
    ...protections,
  }),
  fc.record({
    mode: fc.constant('auto'),
    amountThb: fc.constantFrom(30_000, 200_000),
    ...protections,
  }),
);

export const anyTrade = fc.record({
  symbol: fc.constantFrom(...SYMBOLS),
  side: fc.constantFrom('buy', 'sell'),
  share: fc.constantFrom(0.3, 0.5, 1),
});

export async function trade(user, { symbol, side, share }) {
  const { availableCash, positions } = bodyOf(await user.get('/portfolio'));
  const held = positions.find((position) => position.symbol === symbol)?.availableQty ?? 0;
  const qty = 100 * Math.floor((share * (side === 'buy' ? availableCash / 200 : held)) / 100);
  if (qty > 0) bodyOf(await user.post('/orders', { symbol, side, qty, type: 'market' }));
}

/** FC_SEED and FC_RUNS try other and more scenarios. */
export const seeded = ({ seed, runs }) => ({
  seed: Number(process.env.FC_SEED ?? seed),
  numRuns: Number(process.env.FC_RUNS ?? runs),
  endOnFailure: true,
});
