// Every kind of order is one entry here.
//
//   terms     the optional terms that it takes. Any buy may also carry an exit for its fill to arm
//   checks    of those terms, each given the order and the quote
//   status    'open' holds the cash or shares that it needs, 'waiting' holds nothing
//   trigger   what it waits for: a last price `atMost` or `atLeast`, a day `volume`, or a `trail`
//             under the high-water mark. Any one of them is enough, unless it `needsBoth`
//   price     at which it is checked and totalled before it has a fill price
//   becomes   the kind that its trigger turns it into. With none, its trigger fills it
//   notice    what its owner is told when it fills
//   protects  it sells what is left of its quantity, and cancels the sells in its way

import { mulDivFloor } from '../money.js';
import { checkConditions, checkLimitPrice } from './termChecks.js';

export const BASIS_POINTS = 10_000;
export const CONDITION_TERMS = ['condPriceOp', 'condPrice', 'condVolumeMin', 'condJoin'];

const trailBasisPoints = (order) => Math.round(order.trailPct * 100);

/** The price at or under which a trailing stop sells, given the highest price it has seen. */
export const trailStopOf = (order, highWater) =>
  mulDivFloor(highWater, BASIS_POINTS - trailBasisPoints(order), BASIS_POINTS);

const market = {
  terms: [],
  checks: [],
  status: 'open',
  trigger: () => ({ atLeast: 0 }),
  price: (order, last) => last,
};

const limit = {
  terms: ['limitPrice'],
  checks: [checkLimitPrice],
  status: 'open',
  trigger: ({ side, limitPrice }) => ({ [side === 'buy' ? 'atMost' : 'atLeast']: limitPrice }),
  price: (order, last) => order.limitPrice ?? last,
  notice: 'orderFilled',
};

const conditional = {
  terms: CONDITION_TERMS,
  checks: [checkConditions],
  status: 'waiting',
  trigger: ({ condPriceOp, condPrice, condVolumeMin, condJoin }) => ({
    [condPriceOp === 'lte' ? 'atMost' : 'atLeast']: condPrice,
    volume: condVolumeMin,
    needsBoth: condJoin === 'and' && condPrice != null && condVolumeMin != null,
  }),
  price: (order, last) => order.condPrice || last,
  notice: 'orderTriggered',
};

const exit = { checks: [], status: 'waiting', notice: 'exitSold', protects: true };

export const KINDS = {
  market,
  limit,
  conditional,
  stopLimit: {
    ...conditional,
    terms: [...conditional.terms, ...limit.terms],
    checks: [...conditional.checks, ...limit.checks],
    price: limit.price,
    becomes: 'limit',
  },
  // A take-profit and a stop-loss, or one of them.
  bracket: {
    ...exit,
    terms: ['takeProfit', 'stopLoss', 'untilSold'],
    trigger: (order) => ({ atMost: order.stopLoss, atLeast: order.takeProfit }),
    price: (order) => order.stopLoss ?? order.takeProfit,
  },
  trailing: {
    ...exit,
    terms: ['trailPct', 'untilSold'],
    trigger: (order) => ({ trail: trailBasisPoints(order), markFrom: order.markFrom }),
    price: trailStopOf,
  },
  // A sale that the server has promised, such as a loss limit's. No request can place one.
  promised: { ...market, protects: true },
};

export const hasExitPrices = (order) => order.takeProfit != null || order.stopLoss != null;

/** The kind of exit that these terms describe, or null. On a buy, the one that its fill arms. */
export function exitKindOf(terms) {
  if (terms.trailPct != null) return 'trailing';
  return hasExitPrices(terms) ? 'bracket' : null;
}

/** An order's kind. Only here is a draft's worked out from which of its fields are set. */
export function kindOf(order) {
  if (order.kind) return order.kind;
  if (order.type === 'market' || order.type === 'limit') return order.type;
  const exitKind = order.side === 'sell' && exitKindOf(order);
  return exitKind || (order.limitPrice == null ? 'conditional' : 'stopLimit');
}

export const rulesOf = (order) => KINDS[kindOf(order)];
