// The life of a follow, on a desk that holds the Follower's portfolio and unfilled orders.
//
//   active      it gets alerts, and in auto mode copies; otherwise `stopReason` says why not
//   paused      by its owner: alerts go on, and nothing is copied automatically
//   halted      by its loss limit: it buys nothing, and the Master's sells are still copied
//   raising     it is selling shares to pay for funds that were taken out
//   endedAt     it is a past follow; `results` come once its last shares are gone

import { originOf } from '../desk/origins.js';
import { navOf } from '../desk/portfolio.js';
import { Refusal } from '../refusal.js';
import { MAX_FOLLOWS } from './limits.js';
import { withStake, withStartMark } from './marks.js';
import { buyHoldings } from './mirror.js';
import { investedIn } from './protections/budget.js';
import { guardLossLimit, requireRoomForLoss } from './protections/lossLimit.js';
import { copyRefOf, followsOf, keepFollow } from './terms.js';
import { valueOf } from './weights.js';

const DEFAULTS = {
  allocationPct: null,
  perTradeCap: null,
  amount: null,
  lossLimit: null,
  sellOnLossLimit: false,
  budget: null,
  maxPriceMoveBps: null,
  keepOwnShares: true,
};

const RUNNING = { paused: false, halted: false, limitActedOn: false };

// What a follow with an amount cannot change, by the name of its field in a request.
const FIXED_BY_AMOUNT = {
  mode: 'mode',
  allocationPct: 'allocationPct',
  perTradeCap: 'perTradeCapThb',
  keepOwnShares: 'keepOwnShares',
};

export function requireOtherPerson(followerId, masterId) {
  if (followerId === masterId) throw new Refusal('followSelf', { field: 'masterId' });
}

function requireFitsAmount(follow) {
  const fixed = { ...DEFAULTS, mode: 'auto' };
  for (const [name, field] of Object.entries(FIXED_BY_AMOUNT)) {
    if (follow.amount && follow[name] !== fixed[name])
      throw new Refusal('notWithAmount', { field });
  }
}

const starting = (desk) => ({ active: true, stopReason: null, sinceTick: desk.tickSeq });

/** A budget may be set below what is invested. That is kept, so that the audit can tell. */
const notingBudget = (portfolio, follow) => ({
  ...follow,
  investedBeforeBudget: follow.budget ? investedIn(portfolio, follow._id) : 0,
});

/** A Master's record begins anew with a reset, and so does the comparison with it. */
const comparedAfresh = (desk, follow, master, market) =>
  follow.start?.master?.epoch === master.epoch
    ? follow
    : withStartMark(desk, follow, master, market);

/** Sets its amount aside, if it has one. Returns the money that its return is measured on. */
function putToWork(desk, follow, prices) {
  const portfolio = desk.portfolio(follow.followerId);
  if (!follow.amount) {
    desk.freeCash(portfolio._id, follow._id);
    return navOf(portfolio, prices);
  }
  desk.setAside(portfolio._id, copyRefOf(follow), follow.amount, { afresh: true });
  return valueOf(portfolio, follow._id, prices);
}

/**
 * `master` is the Master's portfolio, and `earlier` the Follower's follow on them, if any: a
 * stopped one starts again, with its results.
 */
export function startFollow(desk, { followerId, master, settings, mirror, earlier, market }) {
  const portfolio = desk.portfolio(followerId);
  const { prices } = market;
  if (earlier?.active) throw new Refusal('followExists', { status: 409, field: 'masterId' });
  if (!earlier && followsOf(portfolio).length >= MAX_FOLLOWS) {
    throw new Refusal('tooManyFollows', { status: 409, params: { max: MAX_FOLLOWS } });
  }
  let follow = notingBudget(portfolio, {
    ...(earlier ?? { _id: desk.newId(), createdAt: desk.now, stakes: [] }),
    ...{ followerId, masterId: master._id, mirrored: [] },
    ...DEFAULTS,
    ...settings,
    ...starting(desk),
    ...RUNNING,
  });
  requireFitsAmount(follow);
  requireRoomForLoss(follow, portfolio, prices);

  follow = withStake(desk, follow, { value: putToWork(desk, follow, prices), prices });
  follow = keepFollow(desk, earlier, comparedAfresh(desk, follow, master, market));
  if (mirror || follow.amount) follow.mirrored = buyHoldings(desk, follow, master, prices);
  return follow;
}

/** Returns the follow with the changes made. Only a restart needs `master`. */
export function reviseFollow(desk, follow, { active, paused, settings }, { master, market }) {
  const portfolio = desk.portfolio(follow.followerId);
  let revised = { ...follow, ...settings };
  const changes = (name) => revised[name] !== follow[name];
  requireFitsAmount(revised);

  if (changes('budget')) revised = notingBudget(portfolio, revised);
  if (changes('lossLimit') || changes('sellOnLossLimit')) revised.limitActedOn = false;
  if (paused !== undefined) Object.assign(revised, paused ? { paused } : RUNNING);
  if (active === false && follow.active) Object.assign(revised, { active, stopReason: 'byOwner' });
  if (active && !follow.active) {
    if (follow.amount && originOf(portfolio, follow._id).cash == null) {
      throw new Refusal('amountFreed', { status: 409 });
    }
    revised = comparedAfresh(desk, { ...revised, ...starting(desk) }, master, market);
  }
  if (changes('lossLimit') || changes('halted')) {
    requireRoomForLoss(revised, portfolio, market.prices);
  }
  // Switching the sale on past the limit sells at once.
  return guardLossLimit(desk, keepFollow(desk, follow, revised), market.prices);
}
