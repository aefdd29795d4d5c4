import { MINUTE } from '../calendar.js';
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
    lastError: null,
    errorsInARow: 0,
    signals: {},
  };
}

const signalSourceOf = ({ ruleJson, modelVersion }) => JSON.stringify([ruleJson, modelVersion]);

/** The strategy after a PUT. What the request leaves out stays as it was. */
export function reviseStrategy(strategy, { maxPositionThb, ...request }, now) {
  const given = Object.entries({ ...request, maxPosition: maxPositionThb }).filter(
    ([, value]) => value != null,
  );
  const terms = checkedTerms({ ...strategy, ...Object.fromEntries(given) });
  const enabled = request.enabled ?? strategy.enabled;
  const restarted = enabled && !strategy.enabled;
  return {
    ...strategy,
    ...terms,
    enabled,
    revision: strategy.revision + 1,
    nextRunAt: nextRunAfter(now),
    ...(restarted && { lastError: null, errorsInARow: 0 }),
    ...(signalSourceOf(terms) !== signalSourceOf(strategy) && { signals: {} }),
  };
}
