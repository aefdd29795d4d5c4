// What an owner chooses for a strategy, and the one check that the editor and the server both run.

import { bahtText } from '../money.js';
import { Refusal } from '../refusal.js';
import { normaliseSymbol, tickerOf } from '../tickers.js';

export const ERRORS_TO_SWITCH_OFF = 3;
export const MAX_STRATEGIES = 20;
export const MAX_NAME_LENGTH = 40;
export const MAX_POSITION = { min: 100_00, max: 100_000_000_00 };
export const THRESHOLD = { min: 0.5, max: 0.99 };

export const MODEL_VERSIONS = ['logistic-1', 'gru-1'];
export const DEFAULT_MODEL = MODEL_VERSIONS[0];

export const AVERAGES = ['sma', 'ema'];
export const LONGEST_PERIOD = 100;

const bars = (usual) => ({ min: 2, max: LONGEST_PERIOD, usual });
const level = (usual) => ({ min: 1, max: 99, usual });

/** Each rule's whole-number settings. `ascending` names two of which the first must be lower. */
export const RULE_TYPES = {
  priceCross: { hasAverage: true, settings: { period: bars(20) } },
  averagesCross: {
    hasAverage: true,
    settings: { fast: bars(10), slow: bars(30) },
    ascending: ['fast', 'slow'],
  },
  rsi: {
    settings: { period: bars(14), oversold: level(30), overbought: level(70) },
    ascending: ['oversold', 'overbought'],
  },
};

/** The rule with its own settings only, and the usual value for each that was left out. */
export function completeRule(rule) {
  const { hasAverage, settings } = RULE_TYPES[rule.type];
  const values = Object.entries(settings).map(([name, { usual }]) => [name, rule[name] ?? usual]);
  return {
    type: rule.type,
    ...(hasAverage && { average: rule.average ?? AVERAGES[0] }),
    ...Object.fromEntries(values),
  };
}

/** "ptt, AOT\nptt" or a list of such texts gives ['PTT', 'AOT']. */
export function readSymbols(typed) {
  const words = normaliseSymbol([typed].flat().join(' ')).split(/[\s,;\u200b]+/);
  return [...new Set(words.filter(Boolean))];
}

function refuse(code, field, params) {
  throw new Refusal(code, { field, params });
}

const isWithin = (value, { min, max }) => value >= min && value <= max;

function checkName(name) {
  if (!isWithin([...name].length, { min: 1, max: MAX_NAME_LENGTH })) {
    refuse('strategyNameLength', 'name', { max: MAX_NAME_LENGTH });
  }
}

function checkSymbols(symbols) {
  if (symbols.length === 0) refuse('strategySymbolsMissing', 'symbols');
  const unknown = symbols.find((symbol) => !tickerOf(symbol));
  if (unknown) refuse('strategySymbolUnknown', 'symbols', { symbol: unknown.slice(0, 20) });
}

function checkRule(rule) {
  const { settings, ascending } = RULE_TYPES[rule.type];
  for (const [name, { min, max }] of Object.entries(settings)) {
    if (!Number.isInteger(rule[name]) || !isWithin(rule[name], { min, max })) {
      refuse('ruleSettingRange', `ruleJson.${name}`, { min, max });
    }
  }
  if (!ascending) return;
  const [lower, higher] = ascending;
  if (rule[higher] <= rule[lower]) {
    refuse('ruleSettingOrder', `ruleJson.${higher}`, { lower: rule[lower] });
  }
}

function termsOfKind({ kind, ruleJson, modelVersion, threshold }) {
  if (kind === 'ai') {
    if (!isWithin(threshold, THRESHOLD)) refuse('thresholdRange', 'threshold', THRESHOLD);
    return { ruleJson: null, modelVersion: modelVersion ?? DEFAULT_MODEL, threshold };
  }
  if (kind !== 'rule') refuse('strategyKindUnknown', 'kind');
  if (!ruleJson) refuse('ruleUnknown', 'ruleJson');
  const rule = completeRule(ruleJson);
  checkRule(rule);
  return { ruleJson: rule, modelVersion: null, threshold: null };
}

/** The terms in their stored form, `maxPosition` in satang, or a Refusal that names the field. */
export function checkedTerms(chosen) {
  const { kind, maxPosition } = chosen;
  const name = (chosen.name ?? '').normalize('NFC').replace(/\s+/g, ' ').trim();
  checkName(name);
  const symbols = readSymbols(chosen.symbols ?? []);
  checkSymbols(symbols);
  const ofKind = termsOfKind(chosen);
  if (!isWithin(maxPosition, MAX_POSITION)) {
    refuse('maxPositionRange', 'maxPositionThb', {
      min: bahtText(MAX_POSITION.min),
      max: bahtText(MAX_POSITION.max),
    });
  }
  return { name, kind, symbols, ...ofKind, maxPosition };
}
