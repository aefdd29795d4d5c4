import { toBaht } from '../money.js';

/** `errorText(code)` words the last error in the reader's language. */
export const strategyView = (strategy, errorText) => ({
  id: strategy._id,
  ownerId: strategy.ownerId,
  name: strategy.name,
  kind: strategy.kind,
  symbols: strategy.symbols,
  ruleJson: strategy.ruleJson,
  modelVersion: strategy.modelVersion,
  threshold: strategy.threshold,
  maxPositionThb: toBaht(strategy.maxPosition),
  enabled: strategy.enabled,
  lastRunAt: strategy.lastRunAt,
  lastOutcomes: strategy.lastOutcomes,
  recentActions: strategy.recentActions,
  waiting: Boolean(strategy.waiting),
  lastError: strategy.lastError && errorText(strategy.lastError),
  errorsInARow: strategy.errorsInARow,
  createdAt: strategy.createdAt,
});

const percent = (share) => Math.round(share * 10_000) / 100;

/** `trained` is missing until the model's training has finished, which is `waiting` for history. */
export const modelView = (modelVersion, { trained, waiting }) => ({
  modelVersion,
  status: trained ? 'ready' : waiting ? 'waiting' : 'training',
  ...(trained && {
    trainedAt: trained.trainedAt,
    trainingExamples: trained.trainingExamples,
    heldOutExamples: trained.heldOutExamples,
    accuracyPct: percent(trained.accuracy),
    baselinePct: percent(trained.baseline),
    reach: trained.reach.map(({ threshold, share }) => ({ threshold, pct: percent(share) })),
  }),
});
