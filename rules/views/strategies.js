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
  lastError: strategy.lastError && errorText(strategy.lastError),
  errorsInARow: strategy.errorsInARow,
  createdAt: strategy.createdAt,
});

const percent = (share) => Math.round(share * 10_000) / 100;

/** `trained` is missing until the model's training has finished. */
export const modelView = (modelVersion, trained) => ({
  modelVersion,
  status: trained ? 'ready' : 'training',
  ...(trained && {
    trainedAt: trained.trainedAt,
    trainingExamples: trained.trainingExamples,
    heldOutExamples: trained.heldOutExamples,
    accuracyPct: percent(trained.accuracy),
    reach: trained.reach.map(({ threshold, share }) => ({ threshold, pct: percent(share) })),
  }),
});
