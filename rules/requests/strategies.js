import { z } from 'zod';
import {
  AVERAGES,
  DEFAULT_MODEL,
  MAX_NAME_LENGTH,
  MODEL_VERSIONS,
  RULE_TYPES,
  THRESHOLD,
} from '../strategies/terms.js';
import { baht, id } from './fields.js';

// These read the shape and describe the ranges. `checkedTerms` enforces them, for the editor too.

const RULE_DESCRIPTIONS = {
  priceCross:
    'Buys when the close crosses above its moving average, and sells when it crosses below',
  averagesCross:
    'Buys when the fast average crosses above the slow one, and sells when it crosses below',
  rsi: 'Buys when RSI falls below `oversold`, and sells when it rises above `overbought`',
};

function ruleSchema([type, { hasAverage, settings }]) {
  const numbers = Object.entries(settings).map(([name, { min, max, usual }]) => [
    name,
    z.number().meta({ multipleOf: 1, minimum: min, maximum: max, default: usual }).optional(),
  ]);
  return z
    .object({
      type: z.literal(type),
      ...(hasAverage && { average: z.enum(AVERAGES).default(AVERAGES[0]) }),
      ...Object.fromEntries(numbers),
    })
    .meta({ description: RULE_DESCRIPTIONS[type] });
}

const ruleJson = z
  .discriminatedUnion('type', Object.entries(RULE_TYPES).map(ruleSchema), 'ruleUnknown')
  .meta({
    description: 'Needed when `kind` is `rule`. A period counts five-minute candles',
    examples: [{ type: 'priceCross', average: 'sma', period: 20 }],
  });

const typedList = z.string().max(1000);

export const strategyBody = z
  .object({
    id: id
      .meta({ description: 'The strategy to update; fields left out stay as they are' })
      .nullable(),
    name: z.string().meta({ maxLength: MAX_NAME_LENGTH }),
    kind: z.enum(['rule', 'ai'], 'strategyKindUnknown'),
    symbols: z
      .union([z.array(typedList).max(200), typedList])
      .meta({ description: 'A list, or text separated by commas, spaces or new lines' }),
    ruleJson: ruleJson.nullable(),
    modelVersion: z
      .enum(MODEL_VERSIONS, 'modelUnknown')
      .meta({ default: DEFAULT_MODEL })
      .nullable(),
    threshold: z
      .number()
      .meta({
        description: 'Needed when `kind` is `ai`',
        minimum: THRESHOLD.min,
        maximum: THRESHOLD.max,
      })
      .nullable(),
    maxPositionThb: baht,
    enabled: z.boolean().meta({ default: true }),
  })
  .partial();
