import { MINUTE } from '../calendar.js';
import { originOf } from '../desk/origins.js';
import { Refusal } from '../refusal.js';
import { checkedTerms, MAX_STRATEGIES } from './terms.js';

export const RUN_INTERVAL = 5 * MINUTE;

/** Strategies run as each five-minute candle closes. */
export const nextRunAfter = (at) => new Date(+at - (+at % RUN_INTERVAL) + RUN_INTERVAL);

/** A blank for `reviseStrategy` to fill in. `owned` is how many the owner has already. */
export function openStrategy({ id, ownerId, owned, now }) {
  if (owned >= MAX_STRATEGIES) {
    throw new Refusal('tooManyStrategies', { status: 409, params: { max: MAX_STRATEGIES } });
  }
  return {
    _id: id,
    ownerId,
    revision: 0,
    enabled: true,
    createdAt: now,
    lastRunAt: null,
    lastOutcomes: [],
    recentActions: [],
    lastError: null,
    errorsInARow: 0,
    signals: {},
  };
}

/** Cancels the strategy's unfilled buys, and returns their symbols. */
export const withdrawBuys = (desk, strategy, reason) =>
  desk
    .unfilledOf(strategy.ownerId)
    .filter((order) => order.sourceRef === strategy._id && order.side === 'buy')
    .map((order) => desk.cancel(order, reason).symbol);

const tradingTermsOf = ({ enabled, symbols, ruleJson, modelVersion, threshold, maxPosition }) =>
  JSON.stringify([enabled, symbols, ruleJson, modelVersion, threshold, maxPosition]);

/**
 * The strategy after a PUT. What the request leaves out stays as it was. A new name changes nothing
 * else; after any other change it acts as a new strategy on those terms would.
 */
export function reviseStrategy(desk, strategy, { maxPositionThb, ...request }) {
  const given = Object.entries({ ...request, maxPosition: maxPositionThb }).filter(
    ([, value]) => value != null,
  );
  const terms = checkedTerms({ ...strategy, ...Object.fromEntries(given) });
  const enabled = request.enabled ?? strategy.enabled;
  const revised = { ...strategy, ...terms, enabled, revision: strategy.revision + 1 };
  const origin = originOf(desk.touch(strategy.ownerId), strategy._id);
  if (origin) origin.name = revised.name;
  if (tradingTermsOf(revised) === tradingTermsOf(strategy)) return revised;

  withdrawBuys(desk, strategy, 'strategyStopped');
  return {
    ...revised,
    nextRunAt: nextRunAfter(desk.now),
    signals: {},
    ...(enabled && !strategy.enabled && { lastError: null, errorsInARow: 0 }),
  };
}

/** A deleted strategy's buys are cancelled, and its shares become the owner's own. */
export const endStrategy = (desk, { _id, ownerId }) =>
  desk.releaseOrigin(ownerId, _id, { reason: 'strategyStopped' });
