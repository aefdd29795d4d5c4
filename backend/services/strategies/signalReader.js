import { confidenceOf, modelSignal, ruleSignal } from '../../../rules/strategies/signals.js';
import { LONGEST_PERIOD } from '../../../rules/strategies/terms.js';
import { SYMBOLS } from '../../../rules/tickers.js';
import { isDatabaseAway } from '../../database/connection.js';
import { readCandles } from '../market/candles.js';

// An exponential average needs a few periods to forget where it started.
const CANDLES_READ = 4 * LONGEST_PERIOD;

function remembered(memory, key, compute) {
  if (!memory.has(key)) memory.set(key, compute());
  return memory.get(key);
}

/** {SYMBOL: value}, for the symbols that have one. */
const bySymbol = (symbols, valueOf) =>
  Object.fromEntries(
    symbols.map((symbol) => [symbol, valueOf(symbol)]).filter(([, value]) => value),
  );

/**
 * Returns `read(strategy)` for one round of runs. Each rule and each model is worked out once for
 * a symbol, however many strategies share it.
 */
export async function openSignalReader({ models, log }) {
  const candles = await readCandles({ symbols: SYMBOLS, interval: '5m', limit: CANDLES_READ });
  const candleAt = candles[SYMBOLS[0]].at(-1)?.at;
  const [closes, ruleSignals, predictions] = [new Map(), new Map(), new Map()];

  function signalsOfRule({ ruleJson, symbols }) {
    const rule = JSON.stringify(ruleJson);
    const closesOf = (symbol) =>
      remembered(closes, symbol, () => candles[symbol].map(({ close }) => close));
    return {
      signals: bySymbol(symbols, (symbol) =>
        remembered(ruleSignals, symbol + rule, () => ruleSignal(ruleJson, closesOf(symbol))),
      ),
    };
  }

  async function signalsOfModel({ modelVersion, threshold, symbols }) {
    const chances = await remembered(predictions, modelVersion, () =>
      models.predict(modelVersion, candles),
    );
    if (!chances) return { signals: {}, waiting: true };
    return {
      signals: bySymbol(symbols, (symbol) => modelSignal(chances[symbol], threshold)),
      confidences: bySymbol(symbols, (symbol) => Number(confidenceOf(chances[symbol]).toFixed(3))),
    };
  }

  const reported = new Set();

  return async function read(strategy) {
    const isModel = strategy.kind === 'ai';
    try {
      return { ...(await (isModel ? signalsOfModel : signalsOfRule)(strategy)), candleAt };
    } catch (err) {
      // Not the strategy's fault, so it does not count against it.
      if (isDatabaseAway(err)) throw err;
      if (!reported.has(err)) log.warn({ err, strategyId: strategy._id }, 'A strategy failed');
      reported.add(err);
      return { error: isModel ? 'modelFailed' : 'ruleFailed' };
    }
  };
}
